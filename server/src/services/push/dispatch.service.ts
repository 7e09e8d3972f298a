import { SECOND } from '@core/types/limits/common';
import type { Context } from '../../lib/runtime/context';
import { takeLock } from '../../lib/db/meta';
import { jobKind } from '../../lib/outbox/job';
import type { Tx } from '../../types/database';
import type { StoredNotice } from '../../types/notices';
import type { PushMessage, PushQueue } from '../../types/push';
import { messagesOf } from '../../utils/push/push-messages';
import { emptyQueue, enqueue, release } from '../../utils/push/push-queue';
import { getForum } from '../forum/forum.service';
import { queueDeliveries, type Delivery } from './delivery.service';
import { selectRecipients, type Recipient } from './devices.queries';
import * as queues from './queues.queries';

/** Outside the push queue, so that a slow vendor does not hold up the merging. */
export const dispatchJob = jobKind<null>('push-dispatch', { priority: 1, longestPause: 10 * SECOND });

/** Sends what these queues allow now, and stores the rest. What is due to someone not among `people` is dropped. */
async function releaseQueues(
  ctx: Context,
  tx: Tx,
  waiting: Map<string, PushQueue>,
  people: Recipient[],
): Promise<void> {
  const now = ctx.clock.now();
  const released = new Map(
    [...waiting].map(([userId, queue]) => [userId, { userId, ...release(queue, now) }]),
  );
  await queues.saveQueues(tx, [...released.values()]);
  const deliveries = people.flatMap((to): Delivery[] =>
    (released.get(to.id)?.pushes ?? []).map((message) => ({ to, message })),
  );
  await queueDeliveries(ctx, tx, deliveries, { native: true });
}

async function shareOut(
  ctx: Context,
  tx: Tx,
  notice: StoredNotice,
  serial: number,
  zone: string,
): Promise<void> {
  const now = ctx.clock.now();
  const addressed = messagesOf(notice, { serial, now, zone });
  const messages = addressed.map(({ message }) => message);
  if (notice.kind === 'sessions') await queues.saveSubjects(tx, messages);

  const byUser = new Map<string, PushMessage[]>();
  for (const { message, userIds } of addressed) {
    for (const id of userIds ?? []) if (!byUser.get(id)?.push(message)) byUser.set(id, [message]);
  }
  const people = await selectRecipients(tx, notice.kind === 'everyone' ? null : [...byUser.keys()]);
  const ids = people.map(({ id }) => id);
  const stored = await queues.selectQueues(tx, ids);
  const kind = notice.sender ? 'participants' : notice.kind;
  const filled = (id: string): PushQueue =>
    enqueue(stored.get(id) ?? emptyQueue(), kind, byUser.get(id) ?? messages, now, notice.sender);
  await releaseQueues(ctx, tx, new Map(ids.map((id) => [id, filled(id)])), people);
}

async function releaseHeld(ctx: Context, tx: Tx, dueBy = ctx.clock.now()): Promise<void> {
  const ids = await queues.selectDueUserIds(tx, dueBy);
  await releaseQueues(ctx, tx, await queues.selectQueues(tx, ids), await selectRecipients(tx, ids));
  const dueAt = await queues.selectNextDueAt(tx);
  if (dueAt !== null) await ctx.outbox.add(tx, dispatchJob, null, { dueAt, key: 'held' });
}

/** Works out anew when each waiting push may go. */
export async function rescheduleHeld(ctx: Context, tx: Tx): Promise<void> {
  await takeLock(tx, 'push');
  await releaseHeld(ctx, tx, Number.MAX_SAFE_INTEGER);
}

/**
 * Turns notices into deliveries, oldest first. Taking a notice and queueing its deliveries is one
 * transaction under one lock, so neither a crash nor a second node loses or repeats one.
 */
export async function dispatch(ctx: Context): Promise<void> {
  const { timezone } = await getForum(ctx);
  const step = async (tx: Tx): Promise<boolean> => {
    await takeLock(tx, 'push');
    const oldest = await queues.takeOldestNotice(tx);
    await (oldest ? shareOut(ctx, tx, oldest.notice, oldest.serial, timezone) : releaseHeld(ctx, tx));
    return oldest !== undefined;
  };
  while (await ctx.write(step));
}
