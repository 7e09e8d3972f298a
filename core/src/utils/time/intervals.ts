import type { Interval } from '../../types/interval';

export const overlaps = (a: Interval, b: Interval): boolean => a.start < b.end && b.start < a.end;
