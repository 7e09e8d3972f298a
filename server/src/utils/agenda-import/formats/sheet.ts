import { SOURCE_LANGUAGE } from '@core/types/messages/languages';
import { phrase, type Text } from '@core/types/messages/phrase';
import type { Sheet } from '../../../types/import-mapping';
import type { RawProgramme, ReadSettings } from '../../../types/programme-file';
import { cellAt } from '../../tables/read-table';
import { checkEntryCount } from './entry-count';
import { AudienceReader } from './sheet-audience';
import { type AgendaTable, findAgendaTables } from './sheet-columns';
import { dateOrderOf, DateReader } from './sheet-dates';
import { entriesOf, whereIs } from './sheet-entries';
import { Notes } from './notes';
import { loneCell, slotsOf } from './sheet-slots';
import type { TimeReader } from './time-reader';

/** Every text that may be a date of the table's sessions. */
function dateCells(table: AgendaTable, namesSheet: boolean): { where: Text; text: string }[] {
  const { rows, above, columns, sheet } = table;
  const hasNoDates = columns.date === undefined;
  const inRows = [...(hasNoDates ? above : []), ...rows].flatMap((row) =>
    [
      ...[columns.date, columns.start, columns.endDate, columns.end].map((column) => cellAt(row, column)),
      loneCell(row),
    ]
      .filter(Boolean)
      .map((text) => ({ where: whereIs(table, row, namesSheet), text })),
  );
  return hasNoDates && sheet ? [...inRows, { where: sheet, text: sheet }] : inRows;
}

/** A CSV file or a workbook, with a session on each row or as a grid of rooms and times. */
export function readSheet(sheets: Sheet[], settings: ReadSettings, times: TimeReader): RawProgramme {
  const { step } = times;
  const tables = findAgendaTables(sheets, settings.locales ?? [SOURCE_LANGUAGE], step);
  checkEntryCount(tables.reduce((sum, { rows }) => sum + rows.length, 0));
  const namesSheet = sheets.length > 1;

  const order =
    settings.dateOrder ??
    dateOrderOf(
      tables.flatMap((table) => dateCells(table, namesSheet)),
      tables.flatMap(({ headers }) => headers),
      step,
    );
  const dates = new DateReader(order, settings);
  const notes = new Notes();
  const audiences = new AudienceReader(settings.groups, step);
  const entries = entriesOf(slotsOf(tables, dates, times, notes), namesSheet, step, audiences);
  audiences.requireAnswers();
  if (dates.usedForumDates) notes.add(phrase('agendaFile.noYear'));
  return { format: 'spreadsheet', entries, notes: notes.all };
}
