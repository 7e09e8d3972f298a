import { decodeHTMLStrict } from 'entities';
import { badFile } from '@core/types/errors';
import type { TableRow } from '@core/types/table';
import { phrase, type Text } from '@core/types/messages/phrase';
import type { RawEntry, RawProgramme, RawSpeaker, ReadSettings } from '../../../types/programme-file';
import { cellAt } from '../../tables/read-table';
import { checkEntryCount } from './entry-count';
import { entryStatus } from './entry-status';
import { typeOfKind } from './session-type';
import { readClocks } from './sheet-clocks';
import { type AgendaTable, findAgendaTable, type SheetField } from './sheet-columns';
import { dateOrderOf, DateReader } from './sheet-dates';
import { sheetSpeakers } from './sheet-speakers';
import { sheetTiming } from './sheet-timing';
import { isRealDate, type TimeReader } from './time-reader';

const YES = /^(y|yes|true|1|x|ja|oui|si|wahr|vrai)$/i;
const NO = /^(n|no|false|0|nein|non|falsch|faux)$/i;

interface Sheet {
  table: AgendaTable;
  /** Rows above the header, whose title may name the day. */
  above: TableRow[];
  where: (row: TableRow) => Text;
  isWorkbook: boolean;
}

function statusOf(cell: (field: SheetField) => string): Pick<RawEntry, 'cancelled' | 'withheld'> {
  if (NO.test(cell('published'))) return { withheld: phrase('agendaFile.notPublished') };
  if (YES.test(cell('private'))) return { withheld: phrase('agendaFile.private') };
  return YES.test(cell('cancelled')) ? { cancelled: true } : entryStatus(cell('status'));
}

function loneCell({ cells }: TableRow): string {
  const filled = cells.filter(Boolean);
  return filled.length === 1 ? filled.join() : '';
}

function speakersIn(row: TableRow, table: AgendaTable, columns: AgendaTable['columns']): RawSpeaker[] {
  return sheetSpeakers(
    table.speakerColumns.map((column) => cellAt(row, column)),
    {
      email: cellAt(row, table.columns.email),
      organisation: decodeHTMLStrict(cellAt(row, columns.organisation)),
      title: decodeHTMLStrict(cellAt(row, columns.jobTitle)),
      bio: cellAt(row, columns.bio),
    },
  );
}

/** The row's speakers, and its texts in each other language. */
function translatedParts(row: TableRow, table: AgendaTable): Pick<RawEntry, 'speakers' | 'translations'> {
  const speakers = speakersIn(row, table, table.columns);
  const translations: RawEntry['translations'] = {};
  for (const [locale, columns] of table.translatedColumns) {
    const cell = (field: SheetField): string => cellAt(row, columns[field]);
    translations[locale] = {
      title: decodeHTMLStrict(cell('title')),
      texts: [cell('subtitle'), cell('abstract'), cell('description')],
      track: decodeHTMLStrict(cell('track')),
      room: decodeHTMLStrict(cell('room')),
    };
    const translated = speakersIn(row, table, columns);
    for (const [index, speaker] of speakers.entries())
      (speaker.translations ??= {})[locale] = translated[index] ?? {};
  }
  return { speakers, translations };
}

function entriesOf(
  { table, above, where, isWorkbook }: Sheet,
  dates: DateReader,
  times: TimeReader,
): RawEntry[] {
  const { columns, header } = table;
  const durationUnit = /hour|\bh(rs?)?\b/i.test(cellAt(header, columns.duration)) ? 'hours' : 'minutes';
  /** A row that holds only a date heads the rows under it, in sheets with no date column. */
  function dayHeading(row: TableRow): string | undefined {
    if (columns.date !== undefined) return undefined;
    const { date, rest } = dates.read(loneCell(row));
    return isRealDate(date) && readClocks(rest)?.length === 0 ? date : undefined;
  }
  let day = above.map(dayHeading).findLast(Boolean) ?? '';

  return table.rows.flatMap((row): RawEntry[] => {
    const heading = dayHeading(row);
    day = heading ?? day;
    if (heading) return [];

    const cell = (field: SheetField): string => cellAt(row, columns[field]);
    const label = (field: SheetField): string => decodeHTMLStrict(cell(field));
    const timeCells = {
      start: cell('start'),
      endDate: cell('endDate'),
      end: cell('end'),
      duration: cell('duration'),
    };
    // Sched has no track column: organisers put their tracks under "type".
    const typeIsTrack = columns.track === undefined && !typeOfKind(cell('type'));
    return [
      {
        where: where(row),
        // Some tools write the number 12 as 12.0.
        id: cell('id').replace(/^(\d+)[.,]0$/, '$1'),
        title: label('title'),
        texts: [cell('subtitle'), cell('abstract'), cell('description')],
        kind: typeOfKind(cell('type')) ? cell('type') : cell('subtype'),
        track: label(typeIsTrack ? 'type' : 'track'),
        room: label('room'),
        ...translatedParts(row, table),
        timing: sheetTiming(
          {
            ...timeCells,
            date: cell('date') || day,
            durationUnit,
            timezone: cell('timezone'),
            hidesMidnight: isWorkbook,
          },
          dates,
          times,
        ),
        ...statusOf(cell),
      },
    ];
  });
}

const dateCells = ({ table: { rows, columns }, above, where }: Sheet): { where: Text; text: string }[] =>
  [...(columns.date === undefined ? above : []), ...rows].flatMap((row) =>
    [
      ...[columns.date, columns.start, columns.endDate, columns.end].map((column) => cellAt(row, column)),
      loneCell(row),
    ]
      .filter(Boolean)
      .map((text) => ({ where: where(row), text })),
  );

/** Each row is one session. Every sheet that has such a table is read, since organisers often keep one for each day. */
export function readSheet(
  workbook: TableRow[][],
  settings: ReadSettings,
  times: TimeReader,
  { isWorkbook = false } = {},
): RawProgramme {
  const notes: Text[] = [];
  const sheets = workbook.flatMap((rows, index): Sheet[] => {
    const table = findAgendaTable(rows, settings.locales);
    const sheet = String(index + 1);
    if (!table && rows.length) notes.push(phrase('agendaFile.sheetNotRead', { sheet }));
    const where = ({ number }: TableRow): Text =>
      workbook.length > 1
        ? phrase('agendaFile.sheetRow', { sheet, row: String(number) })
        : phrase('agendaFile.row', { row: String(number) });
    const above = rows.slice(0, table ? rows.indexOf(table.header) : 0);
    return table ? [{ table, above, isWorkbook, where }] : [];
  });
  if (sheets.length === 0) throw badFile(phrase('agendaFile.noProgramme'));
  checkEntryCount(sheets.reduce((sum, { table }) => sum + table.rows.length, 0));

  const dates = new DateReader(settings.dateOrder ?? dateOrderOf(sheets.flatMap(dateCells)), settings);
  const entries = sheets.flatMap((sheet) => entriesOf(sheet, dates, times));
  if (dates.usedForumDates) notes.push(phrase('agendaFile.noYear'));
  return { format: 'spreadsheet', entries, notes };
}
