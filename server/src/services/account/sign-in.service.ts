import type { SignedIn, SignInProof } from '@core/types/api/account';
import { Refusal, tooSoon } from '@core/types/errors';
import { DAY, HOUR, MINUTE, SECOND, SIGN_IN } from '@core/types/limits';
import { appLinks } from '@core/utils/app-links';
import { requireRegistered } from '../../guards/registered';
import type { Context } from '../../lib/context';
import { count, resetCounters, waitFor, type Rate } from '../../lib/db/rate-counters';
import { hashSecret, newCode, newSecret } from '../../lib/ids';
import { jobKind } from '../../lib/outbox/job';
import type { Tx } from '../../types/database';
import { isReviewer } from '../../utils/desk-text';
import { signInMail } from '../../utils/sign-in-mail';
import { getForum } from '../forum/forum.service';
import { startSession } from './sessions.service';
import { insertLink, spendLink, tryCodes } from './tokens.queries';
import { selectRegistration } from './users.queries';

export interface SignInLink {
  link: string;
  code: string;
  expiresAt: number;
}

/** The link is made when the mail is sent, so the outbox holds no secret and a queue uses none of its minutes. */
export const signInMailJob = jobKind<string>('sign-in-mail', {
  lane: 'mail',
  priority: 0,
  longestPause: 15 * SECOND,
  giveUpAfter: HOUR,
});

const RECENT_MAILS: Rate = { limit: SIGN_IN.mailsPerWindow, window: SIGN_IN.mailWindow };
const DAILY_MAILS: Rate = { limit: SIGN_IN.mailsPerDay, window: DAY };
const WRONG_CODES: Rate = { limit: SIGN_IN.wrongCodesPerDay, window: DAY };
/** Per client address, which a whole venue shares. It never stands in the way of a registered person. */
const UNREGISTERED: Rate = { limit: 3000, window: 10 * MINUTE };

const mailCounters = (email: string): [string, Rate][] => [
  [`mails:${email}`, RECENT_MAILS],
  [`daily-mails:${email}`, DAILY_MAILS],
];

/** A one-time link and code for a registered address. */
export async function issueSignInLink(
  ctx: Context,
  tx: Tx,
  email: string,
  validFor: number = SIGN_IN.validFor,
): Promise<SignInLink> {
  requireRegistered(await selectRegistration(tx, email));
  const token = newSecret();
  const code = newCode();
  const hash = hashSecret(token);
  const expiresAt = ctx.clock.now() + validFor;
  await insertLink(tx, {
    hash,
    email,
    codeHash: hashSecret(hash + code),
    triesLeft: SIGN_IN.triesPerCode,
    expiresAt,
  });
  return { link: ctx.settings.publicUrl + appLinks.signIn(token), code, expiresAt };
}

export async function requestSignInMail(ctx: Context, email: string, ip: string): Promise<void> {
  const now = ctx.clock.now();
  const registration = await selectRegistration(ctx.db, email);
  if (!registration) {
    const key = `unregistered:${ip}`;
    const wait =
      (await waitFor(ctx.db, key, UNREGISTERED, now)) ||
      (await ctx.write((tx) => count(tx, key, UNREGISTERED, now)));
    if (wait) throw tooSoon('Too many unknown addresses were tried from here. Check the spelling.', wait);
  }
  requireRegistered(registration);
  if (isReviewer(email)) return;
  await ctx.write(async (tx) => {
    for (const [key, rate] of mailCounters(email)) {
      const wait = await count(tx, key, rate, now);
      if (wait)
        throw tooSoon('Several e-mails are on their way. Use the newest, or ask at the help desk.', wait);
    }
    await ctx.outbox.add(tx, signInMailJob, email, { key: email });
  });
}

export async function sendSignInMail(ctx: Context, email: string): Promise<void> {
  if ((await selectRegistration(ctx.db, email))?.suspendedAt !== null) return;
  const { name } = await getForum(ctx);
  await ctx.mailer.send(signInMail(email, name, await ctx.write((tx) => issueSignInLink(ctx, tx, email))));
}

/** A refusal is returned and not thrown, so that the spent try is committed. */
async function spendCode(tx: Tx, email: string, code: string, now: number): Promise<string | Refusal> {
  // Taking the tries locks the codes, so racing guesses are counted one after another.
  const live = await tryCodes(tx, email, now);
  const wait = await waitFor(tx, `codes:${email}`, WRONG_CODES, now);
  if (wait) return tooSoon('Too many wrong codes today. Use the link in the e-mail.', wait, 'links_only');
  const match = live.find(({ hash, codeHash }) => hashSecret(hash + code) === codeHash);
  if (match && (await spendLink(tx, match.hash, now))) return email;
  if (live.length > 0) await count(tx, `codes:${email}`, WRONG_CODES, now);
  return new Refusal(
    400,
    'invalid_code',
    'That code is wrong or has expired. Check it, or ask for a new one.',
  );
}

async function spendProof(tx: Tx, proof: SignInProof, now: number): Promise<string | Refusal> {
  if ('code' in proof) return spendCode(tx, proof.email, proof.code, now);
  const email = await spendLink(tx, hashSecret(proof.token), now);
  return (
    email ?? new Refusal(400, 'invalid_link', 'This link was used already or has expired. Ask for a new one.')
  );
}

export async function verifySignIn(ctx: Context, proof: SignInProof): Promise<SignedIn> {
  for (const feature of ctx.features) {
    const signedIn = 'code' in proof && (await feature.signInByCode?.(ctx, proof.email, proof.code));
    if (signedIn) return signedIn;
  }
  const outcome = await ctx.write(async (tx) => {
    const email = await spendProof(tx, proof, ctx.clock.now());
    if (email instanceof Refusal) return email;
    // The owner reads these mails, so they were no flood.
    await resetCounters(
      tx,
      mailCounters(email).map(([key]) => key),
    );
    return startSession(ctx, tx, email);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
