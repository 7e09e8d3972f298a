import type { Server } from 'socket.io';
import { connectionsOf, tcpStreamOf, unsentBytes } from './engine-internals';

/** About 25 seconds of the busiest discussion, on top of what the operating system buffers. */
export const MOST_UNSENT_BYTES = 2 * 1024 * 1024;

/**
 * Closes the connections whose client has stopped reading, so that their output cannot fill the memory.
 * The app then reconnects and reloads what it missed.
 */
export function closeSlowReaders(engine: Server['engine']): void {
  for (const connection of connectionsOf(engine)) {
    if (unsentBytes(connection) <= MOST_UNSENT_BYTES) continue;
    // An orderly close would wait for the client to read everything first.
    tcpStreamOf(connection)?.destroy();
    connection.close(true);
  }
}
