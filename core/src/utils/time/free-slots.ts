import { MINUTE } from '../../types/limits/common';
import { MEETING_HOURS, MEETING_LENGTHS, SLOT_STEP, type MeetingLength } from '../../types/limits/meeting';
import { datesBetween } from './forum-time';
import type { Interval } from '../../types/interval';
import { overlaps } from './intervals';
import { zonedInstant } from './zoned-instant';

export interface ForumDates {
  timezone: string;
  startDate: string;
  endDate: string;
}

export interface DaySlots {
  date: string;
  slots: { start: number; longestMin: MeetingLength }[];
}

/** When meetings may be held on a date. Each day is worked out apart, since a clock change shifts it. */
export const meetingHours = (
  date: string,
  zone: string,
  { opens, closes }: { opens: string; closes: string } = MEETING_HOURS,
): Interval => ({
  start: zonedInstant({ date, time: opens }, zone),
  end: zonedInstant({ date, time: closes }, zone),
});

export const meetingSpan = (start: number, minutes: number): Interval => ({
  start,
  end: start + minutes * MINUTE,
});

type SpanTest = (span: Interval) => boolean;

function slotsWithin(
  hours: Interval,
  busy: readonly Interval[],
  now: number,
  hasRoom: SpanTest,
): DaySlots['slots'] {
  const busyThen = busy.filter((interval) => overlaps(interval, hours));
  const fits = (span: Interval): boolean =>
    span.start > now &&
    span.end <= hours.end &&
    !busyThen.some((interval) => overlaps(interval, span)) &&
    hasRoom(span);
  const slots: DaySlots['slots'] = [];
  for (let start = hours.start; start < hours.end; start += SLOT_STEP) {
    const longestMin = MEETING_LENGTHS.filter((minutes) => fits(meetingSpan(start, minutes))).at(-1);
    if (longestMin) slots.push({ start, longestMin });
  }
  return slots;
}

/** Each day on which a meeting could still start, with its starts that nothing in `busy` overlaps and `hasRoom` allows. */
export function freeSlots(
  forum: ForumDates,
  busy: readonly Interval[],
  now: number,
  hasRoom: SpanTest = () => true,
): DaySlots[] {
  return datesBetween(forum.startDate, forum.endDate).flatMap((date) => {
    const hours = meetingHours(date, forum.timezone);
    return hours.end - SLOT_STEP > now ? { date, slots: slotsWithin(hours, busy, now, hasRoom) } : [];
  });
}
