import { HOUR, MINUTE } from '@core/types/limits/common';
import { addDays } from '@core/utils/time/forum-time';
import { phrase, type Text } from '@core/types/messages/phrase';
import type { Timing } from '../../../types/programme-file';
import { type Clock, lengthInMinutes, readClocks } from './sheet-clocks';
import type { DateReader } from './sheet-dates';
import type { HeaderZone } from './sheet-zone';
import { isRealDate, excerpt, type TimeReader, unreadable } from './time-reader';

/** The time cells of a row; any may be empty. */
export interface TimeCells {
  date: string;
  start: string;
  endDate: string;
  end: string;
  duration: string;
  durationUnit: 'hours' | 'minutes';
  timezone: string;
  headerZone: HeaderZone;
  /** A workbook's date cell reads as a date alone when its time is midnight. */
  hidesMidnight: boolean;
}

/** A row's times as they are written, before the file's doubts are settled. */
export interface WrittenTimes {
  cells: TimeCells;
  date: string;
  start: Clock;
  endDate: string;
  end: Clock | undefined;
  zone: string | undefined;
}

/** An end without a date that is earlier than its start is after midnight, unless that makes the session this long. */
const LONGEST_NIGHT = 12 * HOUR;
const MIDNIGHT: Clock = { minutes: 0, offset: '', bare: false, padded: true };

function stampOf(date: string, { minutes }: Clock, offset: string): string {
  const two = (value: number): string => String(Math.floor(value)).padStart(2, '0');
  return `${addDays(date, Math.floor(minutes / 1440))}T${two((minutes % 1440) / 60)}:${two(minutes % 60)}${offset}`;
}

/** A date and times that may be in one cell or two. Where both cells have one, the time cell's wins. */
function readPair(
  dateCell: string,
  timeCell: string,
  dates: DateReader,
): { date: string; clocks: Clock[] } | undefined {
  const [day, time] = [dates.read(dateCell), dates.read(timeCell)];
  const date = time.date || day.date;
  const clocks = readClocks(timeCell ? time.rest : day.rest);
  return clocks && (!date || isRealDate(date)) ? { date, clocks } : undefined;
}

const startText = ({ date, start }: TimeCells): string => `${date} ${start}`.trim();
const endText = ({ endDate, end }: TimeCells): string => `${endDate} ${end}`.trim();

/** `dayOf` gives the date of a row that has none. */
export function readTimes(
  cells: TimeCells,
  dayOf: () => string,
  dates: DateReader,
  times: TimeReader,
): WrittenTimes | { problem: Text } {
  const ownZone = times.knownZone(cells.timezone);
  if (cells.timezone && !ownZone)
    return { problem: phrase('agendaFile.badZone', { zone: excerpt(cells.timezone) }) };

  const from = readPair(cells.date, cells.start, dates);
  if (!from) return unreadable('start', startText(cells));
  const to = readPair(cells.endDate, cells.end, dates);

  const isSerialNumber = /^\d{5}$/.test(cells.start);
  const startsAtMidnight =
    (cells.hidesMidnight || isSerialNumber) && cells.start && to?.date && to.clocks.length > 0;
  const start = from.clocks[0] ?? (startsAtMidnight ? MIDNIGHT : undefined);
  if (!start) return { problem: phrase('agendaFile.noStartTime') };
  const date = from.date || dayOf();
  if (!date) return { problem: phrase('agendaFile.noDate') };
  if (!to) return unreadable('end', endText(cells));

  const end = to.clocks[0] ?? from.clocks[1] ?? (cells.end && to.date ? MIDNIGHT : undefined);
  const offset = start.offset || (ownZone ? '' : (cells.headerZone.offset ?? ''));
  return {
    cells,
    date,
    start: { ...start, offset },
    endDate: to.date,
    end: end && { ...end, offset: end.offset || offset },
    zone: ownZone ?? cells.headerZone.zone,
  };
}

export const startOf = ({ date, start, zone }: WrittenTimes, times: TimeReader): number =>
  times.stamp(stampOf(date, start, start.offset), zone);

function endOf(
  { date, endDate, zone }: WrittenTimes,
  clock: Clock,
  start: number,
  times: TimeReader,
): number {
  const on = (day: string): number => times.stamp(stampOf(day, clock, clock.offset), zone);
  const end = on(endDate || date);
  const nextDay = !endDate && end < start ? on(addDays(date, 1)) : Infinity;
  return nextDay - start <= LONGEST_NIGHT ? nextDay : end;
}

function believesLength({ start, end, duration }: TimeCells, times: TimeReader): boolean {
  const question = {
    text: phrase('sheetQuestion.endOrLength'),
    options: { end: phrase('sheetQuestion.useEnd'), length: phrase('sheetQuestion.useLength') },
    examples: [`${[start, end].filter(Boolean).join(' – ')} (${duration})`],
  };
  return times.step.ask('endOrLength', question, 'end') === 'length';
}

/** `missingEnd` gives the end of a row that has neither an end nor a length. */
export function timingOf(
  written: WrittenTimes,
  missingEnd: (start: number) => number | undefined,
  times: TimeReader,
): Timing {
  const { cells } = written;
  const start = startOf(written, times);
  if (Number.isNaN(start)) return unreadable('start', startText(cells));
  const byLength = cells.duration
    ? start + lengthInMinutes(cells.duration, cells.durationUnit) * MINUTE
    : NaN;

  if (written.end) {
    const end = endOf(written, written.end, start, times);
    if (Number.isNaN(end)) return unreadable('end', endText(cells));
    const disagree = byLength > start && byLength !== end;
    return { start, end: disagree && believesLength(cells, times) ? byLength : end };
  }
  if (cells.duration)
    return Number.isNaN(byLength) ? unreadable('length', cells.duration) : { start, end: byLength };
  const end = missingEnd(start);
  return end === undefined ? { problem: phrase('agendaFile.noEndTime') } : { start, end };
}
