import { HOUR, MINUTE } from '@core/types/limits/common';
import { addDays } from '@core/utils/time/forum-time';
import { phrase } from '@core/types/messages/phrase';
import type { Timing } from '../../../types/programme-file';
import { type Clock, lengthInMinutes, readClocks } from './sheet-clocks';
import type { DateReader } from './sheet-dates';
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
  /** A workbook's date cell reads as a date alone when its time is midnight. */
  hidesMidnight: boolean;
}

/** An end without a date that is earlier than its start is after midnight, unless that makes the session this long. */
const LONGEST_NIGHT = 12 * HOUR;
const MIDNIGHT: Clock = { minutes: 0, offset: '' };

function stampOf(date: string, { minutes, offset }: Clock): string {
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

export function sheetTiming(cells: TimeCells, dates: DateReader, times: TimeReader): Timing {
  const zone = times.knownZone(cells.timezone);
  if (cells.timezone && !zone)
    return { problem: phrase('agendaFile.badZone', { zone: excerpt(cells.timezone) }) };

  const startText = `${cells.date} ${cells.start}`.trim();
  const from = readPair(cells.date, cells.start, dates);
  if (!from) return unreadable('start', startText);
  const endText = `${cells.endDate} ${cells.end}`.trim();
  const to = readPair(cells.endDate, cells.end, dates);

  const isSerialNumber = /^\d{5}$/.test(cells.start);
  const startsAtMidnight =
    (cells.hidesMidnight || isSerialNumber) && cells.start && to?.date && to.clocks.length > 0;
  const startClock = from.clocks[0] ?? (startsAtMidnight ? MIDNIGHT : undefined);
  if (!startClock) return { problem: phrase('agendaFile.noStartTime') };
  if (!from.date) return { problem: phrase('agendaFile.noDate') };
  const start = times.stamp(stampOf(from.date, startClock), zone);
  if (Number.isNaN(start)) return unreadable('start', startText);
  if (!to) return unreadable('end', endText);

  const endClock = to.clocks[0] ?? from.clocks[1] ?? (cells.end && to.date ? MIDNIGHT : undefined);
  if (!endClock) {
    if (!cells.duration) return { problem: phrase('agendaFile.noEndTime') };
    const minutes = lengthInMinutes(cells.duration, cells.durationUnit);
    return Number.isNaN(minutes)
      ? unreadable('length', cells.duration)
      : { start, end: start + minutes * MINUTE };
  }
  const endOn = (date: string): number =>
    times.stamp(stampOf(date, { ...endClock, offset: endClock.offset || startClock.offset }), zone);
  const end = endOn(to.date || from.date);
  if (Number.isNaN(end)) return unreadable('end', endText);
  const nextDay = !to.date && end < start ? endOn(addDays(from.date, 1)) : Infinity;
  return { start, end: nextDay - start <= LONGEST_NIGHT ? nextDay : end };
}
