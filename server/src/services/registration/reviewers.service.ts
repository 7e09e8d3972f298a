import { randomBytes } from 'node:crypto';
import type { SignedIn } from '@core/types/api/account';
import type { IssuedPass, PassRequest, ReviewerPass } from '@core/types/api/reviewers';
import { conflict, notFound, Refusal, tooSoon } from '@core/types/errors';
import { DAY, HOUR } from '@core/types/limits/common';
import { DESK_LIMITS } from '@core/types/limits/participant';
import { toIso } from '@core/utils/time/forum-time';
import { phrase } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import { count, type Rate, waitFor } from '../../lib/db/rate-counters';
import { hashSecret, newCode } from '../../lib/crypto/ids';
import { type Claim, sendOnce } from '../../lib/sends/send-once';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import { isReviewer, REVIEWER_DOMAIN } from '../../utils/registration/desk-text';
import { issueToken } from '../account/tokens.service';
import { recordAction } from '../audit/audit.service';
import { changeList } from './list-changes.service';
import { insertRegistrant, selectRegistrants } from './registrants.queries';
import { removeRegistrants } from './removal.service';
import { insertPass, selectPasses, type StoredPass, updateCodeHash } from './reviewers.queries';

const WRONG_CODES: Rate = { limit: 10, window: HOUR };

const shown = ({ id, label, email, expiresAt }: StoredPass): ReviewerPass => ({
  id,
  label,
  email,
  expiresAt: toIso(expiresAt),
});

export const listPasses = async (ctx: Context): Promise<ReviewerPass[]> =>
  (await selectPasses(ctx.db)).map(shown);

/** A reviewer cannot read our mail, so they get an unguessable address with a code that works many times. */
export const issuePass = (
  ctx: Context,
  actor: Actor,
  body: PassRequest & { clientId?: string },
): Promise<IssuedPass> =>
  sendOnce(
    ctx,
    'reviewer',
    { actor, body },
    {
      create: (claim, request) => createPass(ctx, actor, claim, request),
      // Only the hash of the first code is stored, so a repeat gets a new code in its place.
      repeat: (id) =>
        changeList(ctx, async (tx) => {
          const [pass, code] = [await getPass(tx, id), newCode()];
          await updateCodeHash(tx, id, hashSecret(id + code));
          return { ...shown(pass), code };
        }),
      describe: async (id) => phrase('refusal.passIssued', { label: (await getPass(ctx.db, id)).label }),
    },
  );

async function getPass(db: Db, id: string): Promise<StoredPass> {
  const pass = (await selectPasses(db)).find((stored) => stored.id === id);
  if (!pass) throw notFound('sign-in');
  return pass;
}

function createPass(
  ctx: Context,
  actor: Actor,
  claim: Claim,
  { label, days }: PassRequest,
): Promise<IssuedPass> {
  return changeList(ctx, async (tx) => {
    if ((await selectPasses(tx)).length >= DESK_LIMITS.reviewerPasses) {
      throw conflict(
        'too_many_reviewers',
        phrase('refusal.manyPasses', { count: DESK_LIMITS.reviewerPasses }),
      );
    }
    const [id, code, now] = [await claim(tx), newCode(), ctx.clock.now()];
    const email = randomBytes(6).toString('hex') + REVIEWER_DOMAIN;
    const pass = { id, email, label, codeHash: hashSecret(id + code), expiresAt: now + days * DAY };
    await insertRegistrant(tx, { email, role: 'participant', name: label, importedAt: now });
    await insertPass(tx, pass);
    await recordAction(ctx, tx, actor, 'reviewer.issued', phrase('log.passIssued', { label, email }));
    return { ...shown(pass), code };
  });
}

export const revokePass = (ctx: Context, actor: Actor, id: string): Promise<void> =>
  changeList(ctx, async (tx) => {
    const pass = await getPass(tx, id);
    await removeRegistrants(ctx, tx, actor, await selectRegistrants(tx, [pass.email]));
  });

/** Signs in reviewers' addresses only. The token expires with the reviewer's pass. */
export async function signInReviewer(
  ctx: Context,
  email: string,
  code: string,
): Promise<SignedIn | undefined> {
  if (!isReviewer(email) || !(await selectPasses(ctx.db)).some((pass) => pass.email === email))
    return undefined;
  // The refusal is returned, not thrown, so that the transaction commits the failed attempt.
  const outcome = await changeList(ctx, async (tx) => {
    const [now, counter] = [ctx.clock.now(), `reviewer-codes:${email}`];
    const wait = await waitFor(tx, counter, WRONG_CODES, now);
    if (wait) return tooSoon(phrase('refusal.manyWrongCodes'), wait);
    const pass = (await selectPasses(tx)).find((stored) => stored.email === email && stored.expiresAt > now);
    if (pass?.codeHash === hashSecret(pass?.id + code)) return issueToken(ctx, tx, email, pass.expiresAt);
    await count(tx, counter, WRONG_CODES, now);
    return new Refusal(400, 'invalid_code', phrase('refusal.wrongPass'));
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
