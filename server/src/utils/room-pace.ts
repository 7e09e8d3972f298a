import { SECOND } from '@core/types/limits';

const SMALL_ROOM = 200;
const TICK_PER_LISTENER = 0.025;

/**
 * Milliseconds from one broadcast to the next. A small room does not wait. A large one waits in
 * proportion to the work: a quarter of a second for one event to 10,000, and half for three.
 */
export function tickInterval(listeners: number, events: number): number {
  if (listeners <= SMALL_ROOM || events === 0) return 0;
  return Math.min(SECOND, (listeners * TICK_PER_LISTENER * (1 + events)) / 2);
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
