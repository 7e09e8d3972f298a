import type { ShownSignIn, ShownSignInState } from '@core/types/api/sign-in';
import { SIGN_IN } from '@core/types/limits/common';
import { appLinks } from '@core/utils/access/app-links';
import { toIso } from '@core/utils/time/forum-time';
import { notSignedIn } from '../../guards/access';
import { requireRegistered } from '../../guards/registered';
import type { Context } from '../../lib/runtime/context';
import { hashSecret, newCode, newSecret } from '../../lib/crypto/ids';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import { toBit } from '../../utils/db/bits';
import { spend } from './counters.service';
import { deleteLinksIssuedBy, insertLink, selectIssuer, selectLink } from './links.queries';
import { selectRegistration, updateUser } from './users.queries';

interface LinkOptions {
  validFor?: number;
  /** Anyone can request a mailed code, so only mailed codes are disabled by the limit on wrong guesses. */
  mailed?: boolean;
  /** The token of the signed-in device that displays this link. */
  issuerTokenHash?: string;
}

export const hashCode = (linkHash: string, code: string): string => hashSecret(linkHash + code);

/** A one-time link and code for a registered address. */
export async function issueSignInLink(
  ctx: Context,
  tx: Tx,
  email: string,
  { validFor = SIGN_IN.validFor, mailed = false, issuerTokenHash }: LinkOptions = {},
): Promise<ShownSignIn> {
  requireRegistered(await selectRegistration(tx, email));
  const [token, code] = [newSecret(), newCode()];
  const hash = hashSecret(token);
  const issuedAt = ctx.clock.now();
  const expiresAt = issuedAt + validFor;
  await insertLink(tx, {
    hash,
    email,
    codeHash: hashCode(hash, code),
    triesLeft: SIGN_IN.triesPerCode,
    issuedAt,
    expiresAt,
    mailed: toBit(mailed),
    issuerTokenHash,
  });
  const link = ctx.settings.publicUrl + appLinks.signIn(token);
  return { id: hash, link, code, expiresAt: toIso(expiresAt) };
}

/** A sign-in for the caller's other device. It replaces the last that this device showed, and ends with its token. */
export function issueDeviceCode(ctx: Context, actor: Actor): Promise<ShownSignIn> {
  return ctx.write(async (tx) => {
    // The lock keeps "Sign out everywhere" from missing this link.
    await updateUser(tx, actor.id, {});
    if (!(await selectIssuer(tx, actor.tokenHash))) throw notSignedIn();
    await spend(ctx, tx, 'device-codes', actor);
    await deleteLinksIssuedBy(tx, actor.tokenHash);
    return issueSignInLink(ctx, tx, actor.email, { issuerTokenHash: actor.tokenHash });
  });
}

/** The id serves as the credential: only the client that displayed the sign-in knows it. */
export async function getShownSignInState(ctx: Context, id: string): Promise<ShownSignInState> {
  const link = await selectLink(ctx.db, id);
  if (link?.spent) return 'used';
  if (!link || link.expiresAt <= ctx.clock.now()) return 'ended';
  return link.triesLeft > 0 ? 'waiting' : 'out_of_tries';
}
