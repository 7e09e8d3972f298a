import { MINUTE } from '@core/types/limits/common';

/** How far nodes' clocks may differ. A stored time that is further ahead than it can be is from a clock that ran fast. */
const CLOCK_SLACK = MINUTE;

/** The latest moment at which a wait of this length can end, if it has begun by now. */
export const latestEnd = (length: number, now: number): number => now + length + CLOCK_SLACK;
