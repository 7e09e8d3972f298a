import { MINUTE } from '@core/types/limits/common';
import { addDays } from '@core/utils/time/forum-time';
import { phrase } from '@core/types/messages/phrase';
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

const NIGHT_ENDS = '06:00';
const IN_UTC = /(?:Z|[+-]00:?00)$/i;

/** `<date>`, unless `<start>` has another time on the same clock and is believed instead. */
function agreedStamp({ date, start }: FrabTimes, day: FrabDay, times: TimeReader): string {
  const clock = hasDateAndTime(start) ? '' : clockOf(start);
  if (!clock || clock === clockOf(date) || !times.isLocal(date, day.zone)) return date;
  const question = {
    text: phrase('sheetQuestion.dateOrStart'),
    options: { start: phrase('sheetQuestion.useStart'), date: phrase('sheetQuestion.useDate') },
    examples: [`${date} / ${start}`],
  };
  // Some systems write `<date>` in UTC and `<start>` in a zone that the file does not name.
  const answer = times.step.ask('dateOrStart', question, IN_UTC.test(date) ? 'date' : 'start');
  return answer === 'date'
    ? date
    : `${date.slice(0, 11)}${clock}${/(?:Z|[+-]\d\d:?\d\d)$/i.exec(date)?.[0] ?? ''}`;
}

/** Pentabarf lists the small hours under the evening's day. A later hour before the day begins may be either. */
function isNextDay(start: string, day: FrabDay, times: TimeReader): boolean {
  if (!isRealDate(day.date) || clockOf(start) >= clockOf(day.changesAt)) return false;
  if (clockOf(start) < NIGHT_ENDS) return true;
  const question = {
    text: phrase('sheetQuestion.beforeDay'),
    options: { same: phrase('sheetQuestion.sameDay'), next: phrase('sheetQuestion.nextDay') },
    examples: [`${day.date} ${start}`],
  };
  return times.step.ask('beforeDay', question, 'same') === 'next';
}

function startStamp(fields: FrabTimes, day: FrabDay, times: TimeReader): string {
  const { date, start } = fields;
  if (hasDateAndTime(date)) return agreedStamp(fields, day, times);
  if (!start || hasDateAndTime(start)) return start;
  if (date) return `${date} ${start}`;
  return `${isNextDay(start, day, times) ? addDays(day.date, 1) : day.date} ${start}`.trim();
}

/** Tells pretalx's `D:HH:MM`, which it writes for a day or more, from Pentabarf's `HH:MM:SS`. */
function countsDays({ duration, date, start }: FrabTimes, times: TimeReader): boolean {
  if (!/^[1-9]\d?:(?:[01]\d|2[0-3]):\d\d$/.test(duration) || !hasDateAndTime(date)) return false;
  if (/^\d:/.test(duration)) return true;
  if (/^\d\d?:\d\d:\d\d$/.test(start)) return false;
  if (!/:(?:00|15):00$/.test(duration)) return true;
  const question = {
    text: phrase('sheetQuestion.daysOrHours'),
    options: { hours: phrase('sheetQuestion.inHours'), days: phrase('sheetQuestion.inDays') },
    examples: [duration],
  };
  return times.step.ask('daysOrHours', question, 'hours') === 'days';
}

/** Minutes alone, `HH:MM` (where the minutes may pass 59), or three parts. */
function durationMinutes(fields: FrabTimes, times: TimeReader): number {
  if (/^\d{1,4}$/.test(fields.duration)) return Number(fields.duration);
  const [, first = NaN, second = 0, third = 0] =
    /^(\d{1,4}):(\d{2,4})(?::([0-5]\d))?$/.exec(fields.duration)?.map(Number) ?? [];
  return countsDays(fields, times) ? (first * 24 + second) * 60 + third : first * 60 + second;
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
  const startText = startStamp(fields, day, times);
  if (!fields.duration && fields.end) {
    if (hasDateAndTime(fields.end)) return times.between(startText, fields.end, day.zone);
    const date = startText.slice(0, 10);
    const nextDay = isRealDate(date) && clockOf(fields.end) < clockOf(startText);
    return times.between(startText, `${nextDay ? addDays(date, 1) : date} ${fields.end}`, day.zone);
  }
  const start = times.stamp(startText, day.zone);
  if (Number.isNaN(start)) return unreadable('start', startText);
  const minutes = durationMinutes(fields, times);
  return Number.isNaN(minutes)
    ? unreadable('length', fields.duration)
    : { start, end: start + minutes * MINUTE };
}
