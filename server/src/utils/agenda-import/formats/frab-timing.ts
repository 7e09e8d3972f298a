import { MINUTE } from '@core/types/limits/common';
import { addDays } from '@core/utils/time/forum-time';
import type { Timing } from '../../../types/programme-file';
import { isRealDate, type TimeReader, unreadable } from './time-reader';

/** The time fields of an event in frab's XML or JSON; any may be empty. */
interface FrabTimes {
  date: string;
  start: string;
  duration: string;
  end: string;
}

export interface FrabDay {
  date: string;
  /** The clock time at which the conference day begins. */
  changesAt: string;
  zone: string | undefined;
}

const hasDateAndTime = (text: string): boolean => /^\d{4}-\d\d-\d\d[T ]/.test(text);
const clockOf = (text: string): string => /\d\d?:\d\d/.exec(text.slice(0, 40))?.[0].padStart(5, '0') ?? '';

/** Pentabarf gives only a clock time, and lists the small hours under the evening's day. */
function startStamp({ date, start }: FrabTimes, day: FrabDay): string {
  if (hasDateAndTime(date)) return date;
  if (!start || hasDateAndTime(start)) return start;
  if (date) return `${date} ${start}`;
  const afterMidnight = isRealDate(day.date) && clockOf(start) < clockOf(day.changesAt);
  return `${afterMidnight ? addDays(day.date, 1) : day.date} ${start}`.trim();
}

/** `HH:MM`; Pentabarf's `HH:MM:SS`; or `D:HH:MM`, which pretalx writes for a day or more. */
function durationMinutes({ duration, date }: FrabTimes): number {
  if (/^\d{1,4}$/.test(duration)) return Number(duration);
  const [, first = 'x', second, third] = /^(\d{1,4}):([0-5]\d)(?::([0-5]\d))?$/.exec(duration) ?? [];
  const countsDays =
    third !== undefined && /^[1-9]$/.test(first) && Number(second) < 24 && hasDateAndTime(date);
  const minutes = Number(first) * 60 + Number(second);
  return countsDays ? (Number(first) * 24 + Number(second)) * 60 + Number(third) : minutes;
}

export function frabTiming(
  field: (name: keyof FrabTimes) => string,
  day: FrabDay,
  times: TimeReader,
): Timing {
  const fields = {
    date: field('date'),
    start: field('start'),
    duration: field('duration'),
    end: field('end'),
  };
  const startText = startStamp(fields, day);
  if (!fields.duration && fields.end) {
    if (hasDateAndTime(fields.end)) return times.between(startText, fields.end, day.zone);
    const date = startText.slice(0, 10);
    const nextDay = isRealDate(date) && clockOf(fields.end) < clockOf(startText);
    return times.between(startText, `${nextDay ? addDays(date, 1) : date} ${fields.end}`, day.zone);
  }
  const start = times.stamp(startText, day.zone);
  if (Number.isNaN(start)) return unreadable('start', startText);
  const minutes = durationMinutes(fields);
  return Number.isNaN(minutes)
    ? unreadable('length', fields.duration)
    : { start, end: start + minutes * MINUTE };
}
