import type { ErasureRequest, ErasureStatus } from '@core/types/api/erasure';
import { DAY, MINUTE, SECOND, SIGN_IN } from '@core/types/limits/common';
import { toIso } from '@core/utils/time/forum-time';
import { phrase } from '@core/types/messages/phrase';
import { isForumOver, requireErasureAllowed } from '../../guards/erasure-allowed';
import { erasePersonalRows } from '../../lib/db/personal-rows';
import { signalsLost } from '../../lib/realtime/bus';
import type { Context } from '../../lib/runtime/context';
import { jobKind, RetryLater } from '../../lib/outbox/job';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import { announcePeople } from '../account/people-changes.service';
import { beforeErasure } from '../account/personal-data.extension-points';
import { recordAction } from '../audit/audit.service';
import { getForum } from '../forum/forum.service';
import { countPeople, selectEveryone } from './erasure.queries';
import { lockList } from '../registration/list-changes.service';
import { addRegistrants } from '../registration/registrants.service';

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
    await announcePeople(ctx, tx, everyone);
    for (const handler of beforeErasure.handlers(ctx)) await handler(ctx, tx, { keepSpeakers });
    await erasePersonalRows(tx);
    // Every node drops its caches, and every device starts afresh.
    await ctx.bus.publish(tx, signalsLost, null);
    await addRegistrants(tx, [{ email: actor.email, role: 'organiser', importedAt: ctx.clock.now() }]);
    await recordAction(
      ctx,
      tx,
      actor,
      'forum.erased',
      phrase('log.erased', { count: everyone.emails.length }),
    );
    await scrubLater(ctx, tx, MINUTE);
  });
  const scrubbed = await ctx.store.scrub().catch(ctx.report);
  await ctx.write((tx) =>
    scrubbed ? ctx.outbox.cancel(tx, scrubJob, SCRUB_KEY) : scrubLater(ctx, tx, SCRUB_AGAIN_AFTER),
  );
}
