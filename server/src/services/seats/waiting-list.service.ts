// Every write to seats holds the agenda's lock, and leaves no seat free while someone who could take it waits.
import { seatsLeft } from '../../guards/capacity';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import type { SeatKey } from '../../types/seats';
import type { SeatRow } from '../../types/tables/seats';
import { groupBy } from '../../utils/collections/group-by';
import { markChanged } from './seat-counts.service';
import { refreshSeats, tellOfSeat } from './seat-news.service';
import { deleteSeats, selectBookings, selectNextInLine, selectSeatsOf, upsertSeats } from './seats.queries';

export const usersOf = (seats: SeatKey[]): string[] => [...new Set(seats.map(({ userId }) => userId))];

/** Gives each free seat to the first in line who is not seated elsewhere then, and tells them. */
export async function fillSeats(ctx: Context, tx: Tx, sessionIds: string[]): Promise<void> {
  for (const booking of await selectBookings(tx, sessionIds)) {
    const wanted = Math.min(seatsLeft(booking), booking.waiting);
    if (wanted === 0 || booking.cancelled || booking.end <= ctx.clock.now()) continue;
    const next = await selectNextInLine(tx, booking, wanted);
    await upsertSeats(
      tx,
      next.map((seat) => ({ ...seat, state: 'seated' })),
    );
    await markChanged(ctx, tx, next);
    await tellOfSeat(ctx, tx, 'promoted', booking, usersOf(next));
  }
}

/** Deletes seats and places on waiting lists, passes the seats on, and gives the rows that were there. */
export async function releaseSeats(ctx: Context, tx: Tx, seats: SeatKey[]): Promise<SeatRow[]> {
  let released: SeatRow[] = [];
  for (const [sessionId, keys] of groupBy(seats, (seat) => seat.sessionId))
    released = released.concat(await deleteSeats(tx, sessionId, keys));
  await markChanged(ctx, tx, released);
  refreshSeats(ctx, tx, usersOf(released));

  const freed = released.filter(({ state }) => state === 'seated');
  // These people may have been passed over elsewhere because of the seat that they held.
  const awaited = (await selectSeatsOf(tx, usersOf(freed))).filter(({ state }) => state === 'waiting');
  await fillSeats(
    ctx,
    tx,
    [...freed, ...awaited].map(({ sessionId }) => sessionId),
  );
  return released;
}
