import { SECOND } from '@core/types/limits/common';
import { translationLocale } from '@core/utils/i18n/own-texts';
import type { Context } from '../../lib/runtime/context';
import { takeLock } from '../../lib/db/meta';
import { jobKind } from '../../lib/outbox/job';
import type { Tx } from '../../types/database';
import type { StoredNotice } from '../../types/notices';
import type { PushDraft, PushQueue } from '../../types/push';
import type { ForumLanguages } from '../../utils/i18n/reader';
import { addresseesOf, draftsOf } from '../../utils/push/push-messages';
import { emptyQueue, enqueue, release } from '../../utils/push/push-queue';
import { pushWorder } from '../../utils/push/word-push';
import { getForum } from '../forum/forum.service';
import { queueDeliveries, type Delivery } from './delivery.service';
import { selectRecipients, type Recipient } from './devices.queries';
import * as queues from './queues.queries';
import { dropWithdrawn } from './withdrawal.service';

/** Outside the push queue, so that a slow vendor does not hold up the merging. */
export const dispatchJob = jobKind<null>('push-dispatch', { priority: 1, longestPause: 10 * SECOND });

/** Sends what these queues allow now, and stores the rest. What is due to someone not among `people` is dropped. */
async function releaseQueues(
  ctx: Context,
  tx: Tx,
  forum: ForumLanguages,
  waiting: Map<string, PushQueue>,
  people: Recipient[],
): Promise<void> {
  const now = ctx.clock.now();
  await dropWithdrawn(ctx, tx, waiting);
  const released = new Map(
    [...waiting].map(([userId, queue]) => [userId, { userId, ...release(queue, now) }]),
  );
  await queues.saveQueues(tx, [...released.values()]);
  const word = pushWorder(forum);
  const deliveries = people.flatMap((to): Delivery[] =>
    (released.get(to.id)?.pushes ?? []).map((push) => ({ to, message: word(to.locale, push) })),
  );
  await queueDeliveries(ctx, tx, deliveries, { native: true });
}

async function shareOut(
  ctx: Context,
  tx: Tx,
  forum: ForumLanguages,
  { notice, serial }: { notice: StoredNotice; serial: number },
): Promise<void> {
  const now = ctx.clock.now();
  const plain = draftsOf(notice, { serial, now });
  if (notice.kind === 'sessions') await queues.saveSubjects(tx, plain);

  const addressees = addresseesOf(notice);
  const byLocale = new Map<string | null, PushDraft[]>();
  const draftsFor = ({ id, locale }: Recipient): PushDraft[] => {
    const translated = (translation?: string): PushDraft[] =>
      translation ? draftsOf(notice, { serial, now }, translation) : plain;
    const drafts = byLocale.get(locale) ?? translated(translationLocale(forum.locales, locale));
    byLocale.set(locale, drafts);
    return addressees.get(id)?.map((index) => drafts[index] as PushDraft) ?? drafts;
  };
  const people = await selectRecipients(
    tx,
    notice.kind === 'everyone' ? (notice.userIds ?? null) : [...addressees.keys()],
  );
  const ids = people.map(({ id }) => id);
  const stored = await queues.selectQueues(tx, ids);
  const kind = notice.sender ? 'participants' : notice.kind;
  const filled = (to: Recipient): PushQueue =>
    enqueue(stored.get(to.id) ?? emptyQueue(), kind, draftsFor(to), now, notice.sender);
  await releaseQueues(ctx, tx, forum, new Map(people.map((to) => [to.id, filled(to)])), people);
}

async function releaseHeld(
  ctx: Context,
  tx: Tx,
  forum: ForumLanguages,
  dueBy = ctx.clock.now(),
): Promise<void> {
  const ids = await queues.selectDueUserIds(tx, dueBy);
  await releaseQueues(ctx, tx, forum, await queues.selectQueues(tx, ids), await selectRecipients(tx, ids));
  const dueAt = await queues.selectNextDueAt(tx);
  if (dueAt !== null) await ctx.outbox.add(tx, dispatchJob, null, { dueAt, key: 'held' });
}

/** Recomputes the earliest send time of each waiting push. */
export async function rescheduleHeld(ctx: Context, tx: Tx, forum: ForumLanguages): Promise<void> {
  await takeLock(tx, 'push');
  await releaseHeld(ctx, tx, forum, Number.MAX_SAFE_INTEGER);
}

/**
 * Turns notices into deliveries, oldest first. Taking a notice and queueing its deliveries is one
 * transaction under one lock, so neither a crash nor a second node loses or repeats one.
 */
export async function dispatch(ctx: Context): Promise<void> {
  const forum = await getForum(ctx);
  const step = async (tx: Tx): Promise<boolean> => {
    await takeLock(tx, 'push');
    const oldest = await queues.takeOldestNotice(tx);
    await (oldest ? shareOut(ctx, tx, forum, oldest) : releaseHeld(ctx, tx, forum));
    return oldest !== undefined;
  };
  while (await ctx.write(step));
}
