import type { SignedIn } from '@core/types/api/account';
import { Refusal } from '@core/types/errors';
import { DAY, SECOND } from '@core/types/limits/common';
import { SIGN_IN_COOKIES } from '@core/types/sign-in-cookies';
import { phrase } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import type { CookieJar } from '../../lib/http/cookie-jar';
import { seal, unseal } from '../../lib/crypto/seal';
import { authenticate } from './authenticate.service';
import { getMe } from './profile.service';

/** The longest cookie lifetime that browsers allow. The token's expiry is checked when it is restored. */
const MAX_AGE = (400 * DAY) / SECOND;

function setCookies(
  ctx: Context,
  jar: CookieJar,
  values: { sealed: string; key: string },
  maxAge: number,
): void {
  const shared = { maxAge, secure: ctx.settings.publicUrl.startsWith('https:') };
  const { sealed, key } = SIGN_IN_COOKIES;
  jar.set({
    ...shared,
    name: sealed,
    value: values.sealed,
    path: '/api/auth',
    httpOnly: true,
    sameSite: 'strict',
  });
  // Lax, so that a page that was opened from a mail can read it.
  jar.set({ ...shared, name: key, value: values.key, path: '/', sameSite: 'lax' });
}

const tokenIn = (jar: CookieJar): string | undefined =>
  unseal(jar.get(SIGN_IN_COOKIES.sealed) ?? '', jar.get(SIGN_IN_COOKIES.key) ?? '');

export const keepSignIn = (ctx: Context, jar: CookieJar, token: string): void =>
  setCookies(ctx, jar, seal(token), MAX_AGE);

/** Returns the original token, so revoking it also invalidates its cookies, and restoring never extends it. */
export async function restoreSignIn(ctx: Context, jar: CookieJar): Promise<SignedIn> {
  const accessToken = tokenIn(jar);
  const actor = await authenticate(ctx, accessToken);
  if (!accessToken || !actor) throw new Refusal(400, 'no_sign_in', phrase('refusal.nothingToRestore'));
  return { accessToken, user: await getMe(ctx.db, actor.id), firstSignIn: false };
}

/** Keeps cookies that belong to a later sign-in, since a token may be revoked long after its user signed out. */
export function dropCookiesOf(ctx: Context, jar: CookieJar, token: string): void {
  if (jar.get(SIGN_IN_COOKIES.sealed) && (tokenIn(jar) ?? token) === token)
    setCookies(ctx, jar, { sealed: '', key: '' }, 0);
}
