import type { SignedIn, SignInProof } from '@core/types/api/account';
import { Refusal } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { requireRegistered } from '../../guards/registered';
import { codesToTry, refusalOfCode } from '../../guards/sign-in-code';
import type { Context } from '../../lib/runtime/context';
import { hashSecret } from '../../lib/crypto/ids';
import type { Db, Tx } from '../../types/database';
import { countUse, waitLeft } from './counters.service';
import { lockLinks, selectIssuer, selectLink, spendLink, takeTries, type LinkRow } from './links.queries';
import { issueToken } from './tokens.service';
import { hashCode } from './sign-in-links.service';
import { isAtMailLimit, resetMailLimits } from './sign-in-mail.service';
import { selectRegistration } from './users.queries';
import { signInByCode } from './account.extension-points';

const invalidLink = (): Refusal => new Refusal(400, 'invalid_link', phrase('refusal.linkSpent'));

/** While the mail limit blocks another mail, the newest link stays valid beyond its ten minutes. */
async function isLive(ctx: Context, db: Db, link: LinkRow): Promise<boolean> {
  if (link.expiresAt > ctx.clock.now()) return true;
  const registration = link.newest ? await selectRegistration(db, link.email) : undefined;
  return registration !== undefined && isAtMailLimit(ctx, db, registration);
}

async function findByToken(ctx: Context, tx: Tx, token: string): Promise<LinkRow | Refusal> {
  const link = await selectLink(tx, hashSecret(token));
  return link && (await isLive(ctx, tx, link)) ? link : invalidLink();
}

async function findByCode(ctx: Context, tx: Tx, email: string, code: string): Promise<LinkRow | Refusal> {
  const registration = await selectRegistration(tx, email);
  if (!registration) return refusalOfCode([], undefined, 0);
  const live: LinkRow[] = [];
  for (const link of await lockLinks(tx, email)) if (await isLive(ctx, tx, link)) live.push(link);
  const closedFor = await waitLeft(ctx, tx, 'codes', registration);
  const tried = codesToTry(live, closedFor);
  const guessed = live.find(({ hash, codeHash }) => hashCode(hash, code) === codeHash);
  if (guessed && tried.includes(guessed)) return guessed;
  if (tried.length > 0) {
    await takeTries(tx, tried);
    await countUse(ctx, tx, 'codes', registration);
  }
  return refusalOfCode(live, guessed, closedFor);
}

async function signInBy(ctx: Context, tx: Tx, link: LinkRow): Promise<SignedIn | Refusal> {
  if (!(await spendLink(tx, link.hash))) return invalidLink();
  await resetMailLimits(tx, requireRegistered(await selectRegistration(tx, link.email)));
  if (!link.issuerTokenHash) return issueToken(ctx, tx, link.email);
  // A sign-in from another device keeps that device's sign-in time and expiry.
  const issuer = await selectIssuer(tx, link.issuerTokenHash);
  return issuer ? issueToken(ctx, tx, link.email, issuer.expiresAt, issuer.issuedAt) : invalidLink();
}

export async function verifySignIn(ctx: Context, proof: SignInProof): Promise<SignedIn> {
  for (const signIn of signInByCode.handlers(ctx)) {
    const signedIn = 'code' in proof && (await signIn(ctx, proof.email, proof.code));
    if (signedIn) return signedIn;
  }
  // The refusal is returned, not thrown, so that the transaction commits the failed attempt.
  const outcome = await ctx.write(async (tx) => {
    const link = await ('code' in proof
      ? findByCode(ctx, tx, proof.email, proof.code)
      : findByToken(ctx, tx, proof.token));
    return link instanceof Refusal ? link : signInBy(ctx, tx, link);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
