import type { ErasureRequest, ErasureStatus } from '@core/types/api/erasure';
import { DAY, MINUTE, SECOND, SIGN_IN } from '@core/types/limits/common';
import { countOf } from '@core/utils/text/count-of';
import { toIso } from '@core/utils/time/forum-time';
import { isForumOver, requireErasureAllowed } from '../../guards/erasure-allowed';
import type { Context } from '../../lib/runtime/context';
import { jobKind, RetryLater } from '../../lib/outbox/job';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import { announcePeople } from '../account/people-changes.service';
import { publishSpeakers } from '../programme/speakers.service';
import { recordAction } from '../audit/audit.service';
import { getForum } from '../forum/forum.service';
import { recordChanges } from '../sync/changes.service';
import {
  countPeople,
  deleteEveryone,
  deleteOutgoing,
  deleteSpeakers,
  forgetImportedSpeakers,
  selectEveryone,
} from './erasure.queries';
import { lockList } from '../registration/list-changes.service';
import { insertRegistrant } from '../registration/registrants.queries';

/** Rewrites the database's files if the erasure itself could not, because of a backup or a crash. */
export const scrubJob = jobKind<null>('scrub', { giveUpAfter: 30 * DAY });
const SCRUB_KEY = 'erasure';
const SCRUB_AGAIN_AFTER = 5 * SECOND;

export async function finishErasure(ctx: Context): Promise<void> {
  if (!(await ctx.store.scrub()))
    throw new RetryLater('A backup is still reading the erased data.', SCRUB_AGAIN_AFTER);
}

const scrubLater = (ctx: Context, tx: Tx, delay: number): Promise<void> =>
  ctx.outbox.add(tx, scrubJob, null, { key: SCRUB_KEY, dueAt: ctx.clock.now() + delay });

export async function getErasureStatus(ctx: Context, actor: Actor): Promise<ErasureStatus> {
  return {
    ...(await countPeople(ctx.store.scans)),
    forumOver: isForumOver(await getForum(ctx), ctx.clock.now()),
    freshUntil: toIso(actor.signedInAt + SIGN_IN.freshFor),
  };
}

async function eraseSpeakers(ctx: Context, tx: Tx): Promise<void> {
  const { speakerIds, sessionIds } = await deleteSpeakers(tx);
  await forgetImportedSpeakers(tx);
  await publishSpeakers(ctx, tx, speakerIds);
  await recordChanges(ctx, tx, 'sessions', sessionIds);
}

/** Only the caller's address is left, with no account, so that the forum still has an organiser. */
export async function erasePersonalData(
  ctx: Context,
  actor: Actor,
  { forumName, keepSpeakers = false }: ErasureRequest,
): Promise<void> {
  requireErasureAllowed(actor, await getForum(ctx), forumName, ctx.clock.now());
  await ctx.store.longWrite(async (tx) => {
    await lockList(tx);
    const everyone = await selectEveryone(tx);
    // First, since the features below queue requests for vendors to forget people too.
    await deleteOutgoing(tx);
    await announcePeople(ctx, tx, everyone);
    for (const feature of ctx.features) await feature.eraseEveryone?.(ctx, tx);
    if (!keepSpeakers) await eraseSpeakers(ctx, tx);
    await deleteEveryone(tx);
    await insertRegistrant(tx, { email: actor.email, role: 'organiser', importedAt: ctx.clock.now() });
    await recordAction(
      ctx,
      tx,
      actor,
      'forum.erased',
      `Erased the personal data of ${countOf(everyone.emails.length, 'person', 'people')}.`,
    );
    await scrubLater(ctx, tx, MINUTE);
  });
  const scrubbed = await ctx.store.scrub().catch(ctx.report);
  await ctx.write((tx) =>
    scrubbed ? ctx.outbox.cancel(tx, scrubJob, SCRUB_KEY) : scrubLater(ctx, tx, SCRUB_AGAIN_AFTER),
  );
}
