// Live counts and places. A write only marks its session, and each node tells its own sockets once a second.
import type { Seat, SeatCount } from '@core/types/api/seats';
import { SECOND } from '@core/types/limits/common';
import { Pacer } from '../../lib/concurrency/pacer';
import { SharedReads } from '../../lib/concurrency/shared-reads';
import { broadcast } from '../../lib/realtime/broadcast';
import { topic } from '../../lib/realtime/bus';
import type { UserSocket } from '../../lib/realtime/realtime';
import { perContext, type Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import type { SeatRow } from '../../types/tables/seats';
import { groupBy } from '../../utils/collections/group-by';
import { audienceOf } from '../programme/audience.service';
import { canSee, viewOf } from '../programme/visibility.service';
import { selectSeatsIn } from './seats.queries';

const CHANNEL = 'seats:';
/** After a round that took long, a node rests this many times as long. */
const REST_FACTOR = 4;

/** The seats of this session changed, and with them the places from this turn on. */
const seatsChanged = topic<{ sessionId: string; fromTurn: number }>('seats-changed');

interface Line {
  count: SeatCount;
  /** By user id. */
  places: Map<string, { turn: number; seat: Seat }>;
}

const lines = perContext((ctx) => {
  const reads = new SharedReads(ctx, async (sessionId): Promise<Line> => {
    const count = { sessionId, taken: 0, waiting: 0 };
    const places: Line['places'] = new Map();
    for (const { userId, state, turn } of await selectSeatsIn(ctx.db, [sessionId])) {
      if (state === 'seated') count.taken++;
      const position = state === 'waiting' ? ++count.waiting : null;
      places.set(userId, { turn, seat: { sessionId, state, position } });
    }
    return { count, places };
  });
  ctx.bus.on(seatsChanged, ({ sessionId }) => reads.drop(sessionId));
  return reads;
});

/** A row that this node's cache does not hold yet has just joined the end of the list. */
export async function withPosition(ctx: Context, { sessionId, userId, state }: SeatRow): Promise<Seat> {
  if (state === 'seated') return { sessionId, state, position: null };
  const { places, count } = await lines(ctx).get(sessionId);
  return places.get(userId)?.seat ?? { sessionId, state, position: count.waiting + 1 };
}

/** Call it with every row that was added, changed or deleted. */
export async function markChanged(ctx: Context, tx: Tx, rows: SeatRow[]): Promise<void> {
  for (const [sessionId, seats] of groupBy(rows, (row) => row.sessionId)) {
    const fromTurn = seats.reduce((first, { turn }) => Math.min(first, turn), Infinity);
    await ctx.bus.publish(tx, seatsChanged, { sessionId, fromTurn });
  }
}

export async function watchSeats(
  ctx: Context,
  socket: UserSocket,
  sessionIds: string[],
): Promise<{ counts: SeatCount[] }> {
  const view = await viewOf(ctx, socket.data.actor);
  const seen = [...new Set(sessionIds)].filter((id) => canSee(view, id));
  for (const channel of [...socket.rooms]) if (channel.startsWith(CHANNEL)) void socket.leave(channel);
  void socket.join(seen.map((id) => CHANNEL + id));
  return { counts: await Promise.all(seen.map(async (id) => (await lines(ctx).get(id)).count)) };
}

async function tellSockets(ctx: Context, sessionId: string, fromTurn: number): Promise<void> {
  if (ctx.realtime.io.sockets.sockets.size === 0) return;
  const { count, places } = await lines(ctx).get(sessionId);
  const audience = await audienceOf(ctx, sessionId);
  broadcast(audience(ctx.realtime.localSocketsIn(CHANNEL + sessionId)), [['seats:counted', count]]);
  for (const [userId, { turn, seat }] of places)
    if (turn >= fromTurn) broadcast(audience(ctx.realtime.localSocketsOf(userId)), [['seat:placed', seat]]);
}

export function startSeatCounts(ctx: Context): void {
  const marked = new Map<string, number>();
  const pacer = new Pacer(async () => {
    const [started, round] = [performance.now(), [...marked]];
    marked.clear();
    for (const [sessionId, fromTurn] of round) await tellSockets(ctx, sessionId, fromTurn).catch(ctx.report);
    return Math.max(SECOND, REST_FACTOR * (performance.now() - started));
  });
  ctx.bus.on(seatsChanged, ({ sessionId, fromTurn }) => {
    marked.set(sessionId, Math.min(fromTurn, marked.get(sessionId) ?? Infinity));
    pacer.request();
  });
  ctx.onStop(() => marked.clear());
}
