import type { SessionStatus } from '../../types/api/agenda';

/** A session's place in time, in epoch milliseconds. */
export interface SessionTiming {
  start: number;
  end: number;
  cancelled: boolean;
}

export function sessionStatusAt({ start, end, cancelled }: SessionTiming, now: number): SessionStatus {
  if (cancelled) return 'cancelled';
  if (now < start) return 'scheduled';
  return now < end ? 'live' : 'ended';
}
