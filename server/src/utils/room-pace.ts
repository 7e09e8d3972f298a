import { SECOND } from '@core/types/limits';

const SMALL_ROOM = 200;
const REST_PER_LISTENER = 0.015;
const REST_PER_MILLISECOND_SPENT = 2;

/**
 * Milliseconds from the end of one broadcast to the next. A small room does not wait. A large one waits
 * in proportion to its size and its events, and at least twice as long as the broadcast took: on a slow
 * or busy machine, broadcasts would otherwise leave no time to take in the votes that they report.
 */
export function restAfterBroadcast(listeners: number, events: number, spent: number): number {
  if (listeners <= SMALL_ROOM || events === 0) return 0;
  const bySize = (listeners * REST_PER_LISTENER * (1 + events)) / 2;
  return Math.min(2 * SECOND, Math.max(bySize, REST_PER_MILLISECOND_SPENT * spent));
}

const NODE_BYTES_PER_SECOND = 80_000_000;
const ROOM_BYTES_PER_SECOND = { least: 8000, most: 80_000 };
const MESSAGE_OVERHEAD_BYTES = 200;
/** A quiet room takes this much of its capacity at once. */
export const CHAT_BURST = 3 * SECOND;

/** How long a message keeps a room busy: a hall of 10,000 takes about 30 short ones a second, or 11 long ones. */
export function messageCost(textBytes: number, listeners: number): number {
  const { least, most } = ROOM_BYTES_PER_SECOND;
  const rate = Math.min(most, Math.max(least, NODE_BYTES_PER_SECOND / listeners));
  return Math.ceil(((MESSAGE_OVERHEAD_BYTES + textBytes) * SECOND) / rate);
}
