import type { Client } from './client';

/** The `Cookie` header of a browser that has kept this person's sign-in. */
export async function signInCookies(person: Client): Promise<string> {
  const { headers } = await person.try('PUT /auth/cookie');
  return headers
    .getSetCookie()
    .map((cookie) => cookie.split(';')[0])
    .join('; ');
}
