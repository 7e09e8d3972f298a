import { expect, it } from 'vitest';
import { DAY } from '@core/types/limits/common';
import { signInCookies } from '../../../../test/support/sign-in-cookies';
import type { Client } from '../../../../test/support/client';
import { ownForum, useForum } from '../../../../test/support/use-forum';

const forum = useForum();
const restore = (cookie: string, nobody = forum.nobody) =>
  nobody.try('POST /auth/restore', { headers: { cookie } });
const REFUSED = { status: 400, body: { error: 'no_sign_in' } };

it('restores the same token from both cookies, and they are good for nothing else', async () => {
  const person = await forum.addPerson();
  const cookie = await signInCookies(person);
  expect((await restore(cookie)).body).toMatchObject({ accessToken: person.token, user: { id: person.id } });

  expect(cookie).not.toContain(person.token);
  expect((await forum.nobody.try('GET /me', { headers: { cookie } })).status).toBe(401);
  const [, otherKey] = (await signInCookies(person)).split('; ');
  for (const half of cookie.split('; ')) {
    expect(await restore(half)).toMatchObject(REFUSED);
    expect((await forum.client(half.split('=')[1]).try('GET /me')).status).toBe(401);
  }
  for (const wrong of [
    '',
    `${cookie.split('; ')[0]}; ${otherKey}`,
    'conference-sign-in=%; conference-sign-in-key=é',
  ])
    expect(await restore(wrong)).toMatchObject(REFUSED);
});

it('hides the token from scripts and from other sites, and sends it over https only', async () => {
  const secure = await ownForum({ env: { PUBLIC_URL: 'https://forum.example.org' } });
  const { headers } = await secure.organiser.try('PUT /auth/cookie');
  expect(headers.getSetCookie().map((cookie) => cookie.replace(/=[\w-]+/, ''))).toEqual([
    'conference-sign-in; Max-Age=34560000; Path=/api/auth; HttpOnly; Secure; SameSite=Strict',
    'conference-sign-in-key; Max-Age=34560000; Path=/; Secure; SameSite=Lax',
  ]);
});

it.each<[string, (person: Client & { id: string; email: string }) => Promise<unknown>]>([
  ['a sign-out', (person) => person.call('POST /auth/sign-out')],
  [
    'a sign-out everywhere from another device',
    async ({ email }) =>
      (await forum.signIn(email)).call('POST /auth/sign-out', { body: { everywhere: true } }),
  ],
  ['a suspension', ({ id }) => forum.organiser.call('PUT /desk/people/:id/suspension', { params: { id } })],
  ['deleting the account', (person) => person.call('DELETE /me')],
])('restores nothing after %s', async (_name, end) => {
  const person = await forum.addPerson();
  const cookie = await signInCookies(person);
  await end(person);
  expect(await restore(cookie)).toMatchObject(REFUSED);
});

it('restores nothing once the token has expired', async () => {
  const own = await ownForum();
  const cookie = await signInCookies(own.organiser);
  await own.clock.advance(200 * DAY);
  expect(await restore(cookie, own.nobody)).toMatchObject(REFUSED);
});

it('drops the cookies of the token that signs out, and not those of whoever signed in since', async () => {
  const [earlier, later] = [await forum.addPerson(), await forum.addPerson()];
  const headers = { cookie: await signInCookies(later) };
  const dropped = async (person: Client) =>
    (await person.try('POST /auth/sign-out', { headers })).headers.getSetCookie();
  expect(await dropped(earlier)).toEqual([]);
  expect(await dropped(later)).toEqual(Array(2).fill(expect.stringContaining('=; Max-Age=0')));
});
