import type { Overview } from '@core/types/api/insights';
import { HOUR, MINUTE } from '@core/types/limits/common';
import { addDays, datesBetween, wallTime } from '@core/utils/time/forum-time';

/** Every zone's hours and days begin on one of these. */
export const QUARTER = 15 * MINUTE;
const DAYS = 14;
const HOURS = 24;

/** Sums counts by quarter hour since 1970 into the last days and hours of a zone. */
export function signInSeries(
  quarters: { quarter: number; count: number }[],
  now: number,
  zone: string,
): Overview['signIns'] {
  const { date: today, time } = wallTime(now, zone);
  const thisHour = now - (now % MINUTE) - Number(time.slice(3)) * MINUTE;
  const firstHour = thisHour - (HOURS - 1) * HOUR;
  const byDay = datesBetween(addDays(today, 1 - DAYS), today).map((date) => ({ date, count: 0 }));
  const byHour = Array.from({ length: HOURS }, (_, hour) => ({
    time: wallTime(firstHour + hour * HOUR, zone).time,
    count: 0,
  }));
  for (const { quarter, count } of quarters) {
    const { date } = wallTime(quarter * QUARTER, zone);
    const buckets = [
      byDay.find((day) => day.date === date),
      byHour[Math.floor((quarter * QUARTER - firstHour) / HOUR)],
    ];
    for (const bucket of buckets) if (bucket) bucket.count += count;
  }
  return { byDay, byHour };
}
