import { SECOND } from '@core/types/limits/common';

const SMALL_CHANNEL = 200;
const REST_PER_LISTENER = 0.015;
const REST_PER_MILLISECOND_SPENT = 2;
const LONGEST_REST = 2 * SECOND;

export interface Broadcast {
  listeners: number;
  events: number;
  started: number;
  ended: number;
}

/**
 * Throttles a node's broadcasts so that it has time left to accept votes. Each broadcast is followed by a
 * pause of twice its duration, and the pauses of all channels add up. Small channels are counted separately,
 * so that they never wait for a large one.
 */
export class BroadcastPace {
  private readonly restedAt = { small: 0, large: 0 };

  /**
   * Milliseconds until this channel's next broadcast. A large channel's pause also grows with its listeners
   * and events.
   */
  restAfter({ listeners, events, started, ended }: Broadcast): number {
    if (events === 0) return 0;
    const size = listeners <= SMALL_CHANNEL ? 'small' : 'large';
    const owed = Math.max(0, this.restedAt[size] - started) + REST_PER_MILLISECOND_SPENT * (ended - started);
    this.restedAt[size] = ended + Math.min(LONGEST_REST, owed);
    const bySize = size === 'small' ? 0 : (listeners * REST_PER_LISTENER * (1 + events)) / 2;
    return Math.min(LONGEST_REST, Math.max(owed, bySize));
  }
}

const NODE_BYTES_PER_SECOND = 80_000_000;
const CHANNEL_BYTES_PER_SECOND = { least: 8000, most: 80_000 };
const MESSAGE_OVERHEAD_BYTES = 200;
export const CHAT_BURST = { shortest: SECOND, longest: 3 * SECOND };

/**
 * The burst of chat that an idle channel accepts, in milliseconds of its capacity. One tick sends the whole
 * burst and delays the vote counts, so it is at most what the node can send in a second.
 */
export function chatBurst(listeners: number): number {
  const affordable = (SECOND * NODE_BYTES_PER_SECOND) / (listeners * CHANNEL_BYTES_PER_SECOND.most);
  return Math.min(CHAT_BURST.longest, Math.max(CHAT_BURST.shortest, affordable));
}

/**
 * The milliseconds of a channel's capacity that a message uses. With 10,000 listeners, that allows about 30
 * short or 11 long messages a second.
 */
export function messageCost(textBytes: number, listeners: number): number {
  const { least, most } = CHANNEL_BYTES_PER_SECOND;
  const rate = Math.min(most, Math.max(least, NODE_BYTES_PER_SECOND / listeners));
  return Math.ceil(((MESSAGE_OVERHEAD_BYTES + textBytes) * SECOND) / rate);
}
