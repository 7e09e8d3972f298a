import type { LinkedSource } from '@core/types/api/sources';
import { SECOND } from '@core/types/limits/common';
import { SOURCE_LIMITS } from '@core/types/limits/sources';
import type { SourceRow } from '../../types/sources';

export function stateOf({ paused, error, review, succeededAt }: SourceRow): LinkedSource['state'] {
  if (paused) return 'paused';
  if (error) return 'failing';
  if (review) return 'review';
  return succeededAt === null ? 'new' : 'current';
}

/** When to check again after this many failures in a row. `retryAfter` is the service's wish, in seconds. */
export function nextTry(
  failures: number,
  retryAfter: number | undefined,
  now: number,
): Pick<SourceRow, 'dueAt' | 'retryAt'> {
  const { checkEvery, longestPause, longestRetryAfter } = SOURCE_LIMITS;
  const pause = Math.min(checkEvery * 2 ** Math.max(0, failures - 2), longestPause);
  const retryAt = retryAfter ? now + Math.min(retryAfter * SECOND, longestRetryAfter) : null;
  return { dueAt: Math.max(now + pause, retryAt ?? 0), retryAt };
}

/** Whether a time is still to come. One that is more than `furthest` away was stored before the clock was set back. */
export const isAhead = (time: number | null, furthest: number, now: number): boolean =>
  time !== null && time > now && time <= now + furthest + 5 * SECOND;
