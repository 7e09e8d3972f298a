import type { Clock } from '../../lib/runtime/clock';
import type { Io } from '../../lib/realtime/realtime';
import { RefreshTurns } from './refresh-turns';

/** Tells each socket that connects in a crowd how long its app should wait before it refreshes. */
export function giveRefreshTurns(io: Io, clock: Pick<Clock, 'now'>): void {
  const turns = new RefreshTurns();
  io.on('connection', (socket) => {
    const waitMs = turns.take(clock.now());
    if (waitMs === 0) return;
    const turnAt = clock.now() + waitMs;
    socket.emit('sync:wait', { waitMs });
    socket.on('disconnect', () => clock.now() < turnAt && turns.giveBack());
  });
}
