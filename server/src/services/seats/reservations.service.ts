import type { Seat } from '@core/types/api/seats';
import { notFound, Refusal } from '@core/types/errors';
import { requireBookingOpen, requireSwapAgreed, seatsLeft } from '../../guards/capacity';
import { Batches } from '../../lib/concurrency/batches';
import { perContext, type Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import type { SeatKey, SeatRequest } from '../../types/seats';
import type { SeatRow } from '../../types/tables/seats';
import { groupBy } from '../../utils/collections/group-by';
import { getForum } from '../forum/forum.service';
import { lockAgenda } from '../programme/agenda-access.service';
import { admitted } from '../programme/audience.service';
import { canSee, requireSeen, viewOf } from '../programme/visibility.service';
import { selectHeldSeats } from './held-seats.queries';
import { selectSuspended } from './holders.queries';
import { markChanged, withPosition } from './seat-counts.service';
import { selectBookings, selectOwnSeats, selectSeatsOf, upsertSeats } from './seats.queries';
import { releaseSeats, usersOf } from './waiting-list.service';

/** `position` is set for someone who has just joined the list. `changed` is false for a repeated request. */
export type Reservation = SeatRow & { changed: boolean; position?: number };

const keyOf = ({ sessionId, userId }: SeatKey): string => `${sessionId} ${userId}`;

/** Decides requests of different people in their order, with one set of queries. */
export async function takeSeats(
  ctx: Context,
  tx: Tx,
  requests: SeatRequest[],
  zone: string,
): Promise<(Reservation | Refusal)[]> {
  await lockAgenda(tx);
  const [now, userIds] = [ctx.clock.now(), usersOf(requests)];
  const sessions = await selectBookings(
    tx,
    requests.map(({ sessionId }) => sessionId),
  );
  const bookings = new Map(sessions.map((booking) => [booking.id, booking]));
  const existing = new Map((await selectSeatsOf(tx, userIds)).map((seat) => [keyOf(seat), seat]));
  const held = groupBy(await selectHeldSeats(tx, userIds), ({ userId }) => userId);
  const suspended = new Set(await selectSuspended(tx, userIds));
  const allowed = new Set(
    await admitted(
      tx,
      requests.filter(({ userId }) => !suspended.has(userId)),
    ),
  );
  const written: SeatRow[] = [];
  const givenUp: SeatKey[] = [];

  function decide(request: SeatRequest): Reservation {
    const { sessionId, userId } = request;
    const booking = bookings.get(sessionId);
    if (!booking || !allowed.has(request)) throw notFound('session');
    const own = existing.get(keyOf(request));
    const seatable = request.byOrganiser || seatsLeft(booking) > 0;
    const movesUp = own?.state === 'waiting' && seatable && (request.byOrganiser || request.giveUp);
    if (own && !movesUp) return { ...own, changed: false };

    requireBookingOpen(booking, request, now, zone);
    if (seatable) givenUp.push(...requireSwapAgreed(booking, request, held.get(userId) ?? []));
    const row: SeatRow = {
      ...(own ?? { sessionId, userId, turn: ++booking.lastTurn, createdAt: now }),
      state: seatable ? 'seated' : 'waiting',
    };
    written.push(row);
    if (!seatable) return { ...row, changed: true, position: ++booking.waiting };
    booking.taken++;
    if (own) booking.waiting--;
    return { ...row, changed: true };
  }

  const outcomes = requests.map((request) => {
    try {
      return decide(request);
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  });
  await upsertSeats(tx, written);
  await markChanged(ctx, tx, written);
  if (givenUp.length === 0) return outcomes;
  await releaseSeats(ctx, tx, givenUp);
  // A swap moves lists up, so the positions that were counted above may be too high.
  return outcomes.map((outcome) =>
    outcome instanceof Refusal ? outcome : { ...outcome, position: undefined },
  );
}

/** Splits requests, in order, into runs in which nobody appears twice. */
function withoutRepeats(requests: SeatRequest[]): SeatRequest[][] {
  const runs: Map<string, SeatRequest>[] = [];
  for (const request of requests) {
    const run = runs.at(-1);
    if (run && !run.has(request.userId)) run.set(request.userId, request);
    else runs.push(new Map([[request.userId, request]]));
  }
  return runs.map((run) => [...run.values()]);
}

/** Everyone asks in the second in which booking opens, so requests share their queries and their commit. */
const batches = perContext((ctx) => ({
  reserving: new Batches<SeatRequest, Reservation>(async (_key, requests) => {
    const { timezone } = await getForum(ctx);
    return ctx.write(async (tx) => {
      const outcomes = [];
      for (const run of withoutRepeats(requests)) outcomes.push(...(await takeSeats(ctx, tx, run, timezone)));
      return outcomes;
    });
  }),
  releasing: new Batches<SeatKey, null>((_key, seats) =>
    ctx.write(async (tx) => {
      await lockAgenda(tx);
      await releaseSeats(ctx, tx, seats);
      return seats.map(() => null);
    }),
  ),
}));

export async function reserveSeat(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  giveUp?: string[],
): Promise<Seat> {
  await requireSeen(ctx, actor, sessionId);
  const taken = await batches(ctx).reserving.add('', { sessionId, userId: actor.id, giveUp });
  return taken.position
    ? { sessionId, state: taken.state, position: taken.position }
    : withPosition(ctx, taken);
}

export async function giveUpSeat(ctx: Context, actor: Actor, sessionId: string): Promise<void> {
  await requireSeen(ctx, actor, sessionId);
  await batches(ctx).releasing.add('', { sessionId, userId: actor.id });
}

export async function listSeats(ctx: Context, actor: Actor): Promise<Seat[]> {
  const [view, seats] = await Promise.all([viewOf(ctx, actor), selectOwnSeats(ctx.db, [actor.id])]);
  const rows = seats.filter(({ sessionId }) => canSee(view, sessionId));
  return Promise.all(rows.map((row) => withPosition(ctx, row)));
}
