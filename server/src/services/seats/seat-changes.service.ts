// What happens to seats when their session or their holder changes.
import { overlaps } from '@core/utils/time/intervals';
import type { Context } from '../../lib/runtime/context';
import type { ChangedSessions, SessionRevision, StoredSession } from '../../types/agenda';
import type { Tx } from '../../types/database';
import { groupBy } from '../../utils/collections/group-by';
import { idsOf } from '../../utils/collections/patches';
import { lockAgenda } from '../programme/agenda-access.service';
import { admitted } from '../programme/audience.service';
import { selectSuspended } from './holders.queries';
import { tellOfLoss, tellOfSeat } from './seat-news.service';
import { selectOverlaps, selectSeatsIn, selectSeatsOf, selectSessionsWithWaitingList } from './seats.queries';
import { fillSeats, releaseSeats, usersOf } from './waiting-list.service';

const isMoved = ({ before, after }: SessionRevision): boolean =>
  before.start !== after.start || before.end !== after.end || before.cancelled !== after.cancelled;

async function tellOfCancellations(ctx: Context, tx: Tx, sessions: StoredSession[]): Promise<void> {
  const ahead = sessions.filter(({ end }) => end > ctx.clock.now());
  const seated = (await selectSeatsIn(tx, idsOf(ahead))).filter(({ state }) => state === 'seated');
  const bySession = groupBy(seated, ({ sessionId }) => sessionId);
  for (const session of ahead)
    await tellOfSeat(ctx, tx, 'cancelled', session, usersOf(bySession.get(session.id) ?? []));
}

/** Both seats stay, because only their holder knows which matters more. Each person is told once. */
async function tellOfOverlaps(ctx: Context, tx: Tx, moved: SessionRevision[]): Promise<void> {
  const earlier = new Map(moved.map(({ before }) => [before.id, before]));
  const booked = new Set((await selectSeatsIn(tx, [...earlier.keys()])).map(({ sessionId }) => sessionId));
  const told = new Set<string>();
  for (const { before, after } of moved) {
    if (!booked.has(after.id) || after.cancelled || after.end <= ctx.clock.now()) continue;
    const fresh = (await selectOverlaps(tx, after)).filter((seat) => {
      const other = earlier.get(seat.sessionId);
      const overlapped = !before.cancelled && !other?.cancelled && overlaps(before, other ?? seat);
      return !overlapped && !told.has(seat.userId);
    });
    for (const { userId } of fresh) told.add(userId);
    await tellOfSeat(ctx, tx, 'overlap', after, usersOf(fresh));
  }
}

/** A cancelled session keeps its seats and its list, so that restoring it gives them back. */
export async function followSessions(
  ctx: Context,
  tx: Tx,
  { revised, removed }: ChangedSessions,
): Promise<void> {
  const moved = revised.filter(isMoved);
  const cancelled = moved.filter(({ before, after }) => after.cancelled && !before.cancelled);
  await tellOfCancellations(ctx, tx, [
    ...cancelled.map(({ after }) => after),
    ...removed.filter((session) => !session.cancelled),
  ]);
  await releaseSeats(ctx, tx, await selectSeatsIn(tx, idsOf(removed)));
  await tellOfOverlaps(ctx, tx, moved);
  const resized = revised.some(({ before, after }) => before.capacity !== after.capacity);
  if (resized || moved.length > 0) await fillSeats(ctx, tx, await selectSessionsWithWaitingList(tx));
}

/** Releases the seats, in these sessions or of these people, whose holders may no longer see the session. */
export async function followAccess(
  ctx: Context,
  tx: Tx,
  { sessionIds = [], userIds = [] }: { sessionIds?: string[]; userIds?: string[] },
): Promise<void> {
  await lockAgenda(tx);
  const seats = [...(await selectSeatsIn(tx, sessionIds)), ...(await selectSeatsOf(tx, userIds))];
  const kept = new Set(await admitted(tx, seats));
  const lost = await releaseSeats(
    ctx,
    tx,
    seats.filter((seat) => !kept.has(seat)),
  );
  await tellOfLoss(ctx, tx, 'lostAccess', usersOf(lost));
}

/** Releases all that these people hold, and gives those who held anything. */
export async function releaseSeatsOf(ctx: Context, tx: Tx, userIds: string[]): Promise<string[]> {
  await lockAgenda(tx);
  return usersOf(await releaseSeats(ctx, tx, await selectSeatsOf(tx, userIds)));
}

export async function followSuspensions(ctx: Context, tx: Tx, userIds: string[]): Promise<void> {
  const suspended = await selectSuspended(tx, userIds);
  if (suspended.length > 0) await tellOfLoss(ctx, tx, 'suspended', await releaseSeatsOf(ctx, tx, suspended));
}
