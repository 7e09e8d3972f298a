import { HOUR } from '@core/types/limits/common';
import { phrase, type Text } from '@core/types/messages/phrase';
import type { TableRow } from '@core/types/table';
import type { Timing } from '../../../types/programme-file';
import { groupBy } from '../../collections/group-by';
import { cellAt } from '../../tables/read-table';
import type { Notes } from './notes';
import { settleAfternoons } from './sheet-afternoons';
import { readClocks } from './sheet-clocks';
import type { AgendaTable } from './sheet-columns';
import type { DateReader } from './sheet-dates';
import type { SheetField } from './sheet-fields';
import { readTimes, startOf, timingOf, type WrittenTimes } from './sheet-timing';
import { zoneInHeader } from './sheet-zone';
import { isRealDate, type TimeReader } from './time-reader';

/** A row of a table with its times. In a grid it holds a session for each room. */
export interface Slot {
  table: AgendaTable;
  row: TableRow;
  timing: Timing;
}

interface WrittenSlot extends Omit<Slot, 'timing'> {
  written: WrittenTimes | { problem: Text };
}

const MOST_DAYS_OFFERED = 31;

export function loneCell({ cells, merged }: TableRow): string {
  const filled = cells.filter((cell, column) => cell && !merged?.includes(column));
  return filled.length === 1 ? filled.join() : '';
}

/** A row that holds only a date heads the rows under it. */
function dayHeading(row: TableRow, { columns }: AgendaTable, dates: DateReader): string | undefined {
  const text = loneCell(row);
  const isTitle = columns.date !== undefined && text === cellAt(row, columns.title) && columns.title !== 0;
  if (!text || isTitle) return undefined;
  const { date, rest } = dates.read(text);
  return isRealDate(date) && readClocks(rest)?.length === 0 ? date : undefined;
}

/** The day of a sheet with no dates: the one in its name, the forum's only one, or the organiser's answer. */
function dayOfSheet({ sheet }: AgendaTable, dates: DateReader, times: TimeReader): string {
  const named = dates.read(sheet).date;
  if (isRealDate(named)) return named;
  if (dates.forumDates.length === 1) return dates.forumDates.join();
  const days = dates.forumDates.slice(0, MOST_DAYS_OFFERED).map((date): [string, Text] => [date, { date }]);
  const question = {
    text: sheet ? phrase('sheetQuestion.dayOfSheet', { sheet }) : phrase('sheetQuestion.day'),
    options: [...days, ['skip', phrase('sheetQuestion.skip')] satisfies [string, Text]],
  };
  return times.step.ask(`day:${sheet}`, question, 'skip').replace('skip', '');
}

function takesDateAbove(example: string, times: TimeReader): boolean {
  const question = {
    text: phrase('sheetQuestion.blankDate'),
    options: { above: phrase('sheetQuestion.dateAbove'), skip: phrase('sheetQuestion.skip') },
    examples: [example],
  };
  return times.step.ask('blankDate', question, 'above') === 'above';
}

function writtenSlots(table: AgendaTable, dates: DateReader, times: TimeReader, notes: Notes): WrittenSlot[] {
  const { columns, headers } = table;
  const headerOf = (field: SheetField): string => headers[columns[field] ?? -1] ?? '';
  const durationUnit = /hour|\bh(rs?)?\b/i.test(headerOf('duration')) ? 'hours' : 'minutes';
  const headerZone = zoneInHeader(`${headerOf('start')} ${headerOf('end')} ${headerOf('date')}`, times);
  if (headerZone.note) notes.add(headerZone.note);
  const spellDay = dates.dayNumbers(
    table.rows.map((row) => cellAt(row, columns.date)),
    times.step,
  );
  let heading: string | undefined;
  /** Empty where the last date above is not a real one. */
  let dateAbove: string | undefined;

  return table.rows.flatMap((row): WrittenSlot[] => {
    const day = dayHeading(row, table, dates);
    if (day) {
      [heading, dateAbove] = [day, undefined];
      return [];
    }
    const cell = (field: SheetField): string => cellAt(row, columns[field]);
    const dayOf = (): string => {
      if (dateAbove !== undefined)
        return dateAbove && takesDateAbove(cell('title') || cell('start'), times) ? dateAbove : '';
      heading ??= table.above.map((above) => dayHeading(above, table, dates)).findLast(Boolean);
      return heading ?? dayOfSheet(table, dates, times);
    };
    const cells = {
      date: spellDay(cell('date')),
      start: cell('start'),
      endDate: cell('endDate'),
      end: cell('end'),
      duration: cell('duration'),
      durationUnit,
      timezone: cell('timezone'),
      headerZone,
      hidesMidnight: table.sheet !== '',
    } as const;
    const written = readTimes(cells, dayOf, dates, times);
    if (cells.date) {
      const date = 'date' in written ? written.date : dates.read(cells.date).date;
      dateAbove = isRealDate(date) ? date : '';
    }
    return [{ table, row, written }];
  });
}

/** A table with no column for it is meant to be read so. A blank cell in such a column is more often an oversight. */
function askMissingEnd({ table, row }: WrittenSlot, times: TimeReader): 'next' | 'nextOrHour' | 'skip' {
  const { end, duration, title, start } = table.columns;
  const question = {
    text: phrase('sheetQuestion.missingEnd'),
    options: {
      next: phrase('sheetQuestion.untilNext'),
      nextOrHour: phrase('sheetQuestion.untilNextOrHour'),
      skip: phrase('sheetQuestion.skip'),
    },
    examples: [cellAt(row, title ?? start)],
  };
  return times.step.ask('missingEnd', question, (end ?? duration) === undefined ? 'next' : 'skip');
}

/** For each row, the next start on its day in its room, or of a session for all rooms, such as lunch. */
function nextStarts(
  rows: WrittenTimes[],
  roomOf: (row: WrittenTimes) => string,
  times: TimeReader,
): Map<WrittenTimes, number | undefined> {
  const next = new Map<WrittenTimes, number | undefined>();
  for (const day of groupBy(rows, ({ date }) => date).values()) {
    const earliest = new Map<string, number>();
    let ofAnyRoom: number | undefined;
    const byStart = [...groupBy(day, (row) => String(startOf(row, times)))].sort(([a], [b]) => +b - +a);
    for (const [start, together] of byStart) {
      for (const row of together) {
        const ends = roomOf(row) ? [earliest.get(roomOf(row)), earliest.get('')] : [ofAnyRoom];
        next.set(row, ends.filter((end) => end !== undefined).sort((a, b) => a - b)[0]);
      }
      for (const row of together) earliest.set(roomOf(row), Number(start));
      ofAnyRoom = Number(start);
    }
  }
  return next;
}

/** The times of every row but the day headings. Doubts are settled once for the whole file. */
export function slotsOf(tables: AgendaTable[], dates: DateReader, times: TimeReader, notes: Notes): Slot[] {
  const slots = tables.flatMap((table) => writtenSlots(table, dates, times, notes));
  const rooms = new Map<WrittenTimes, string>();
  for (const { table, row, written } of slots)
    if ('date' in written) rooms.set(written, cellAt(row, table.columns.room).toLowerCase());
  const roomOf = (row: WrittenTimes): string => rooms.get(row) ?? '';
  settleAfternoons([...rooms.keys()], roomOf, times.step);

  let next: ReturnType<typeof nextStarts> | undefined;
  return slots.map((slot) => {
    const { table, row, written } = slot;
    if ('problem' in written) return { table, row, timing: written };
    const missingEnd = (start: number): number | undefined => {
      const answer = askMissingEnd(slot, times);
      if (answer === 'skip') return undefined;
      next ??= nextStarts([...rooms.keys()], roomOf, times);
      return next.get(written) ?? (answer === 'nextOrHour' ? start + HOUR : undefined);
    };
    return { table, row, timing: timingOf(written, missingEnd, times) };
  });
}
