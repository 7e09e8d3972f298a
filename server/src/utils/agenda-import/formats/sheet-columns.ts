import { badFile } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { TABLE_LIMITS, type TableRow } from '@core/types/table';
import { foldText } from '@core/utils/text/fold-text';
import type { ColumnFields, Sheet } from '../../../types/import-mapping';
import { columnKeys, filledIn } from '../../mapping/describe-columns';
import { type MappingStep, NeedsChoice } from '../../mapping/mapping-step';
import { columnsOf, rowsUnder } from '../../tables/read-table';
import { fieldChoices, languagesIn, type SheetField } from './sheet-fields';
import { recogniseHeaders } from './sheet-headers';
import { isClock, turnGrid } from './sheet-turned-grid';

export type Columns = Partial<Record<SheetField, number>>;

export interface AgendaTable {
  sheet: string;
  headers: string[];
  /** Rows above the header, whose title may name the day. */
  above: TableRow[];
  rows: TableRow[];
  fields: ColumnFields;
  columns: Columns;
  /** Columns such as `Title (fr)`, by language. */
  translatedColumns: Map<string, Columns>;
}

type Layout = Pick<AgendaTable, 'headers' | 'above' | 'rows' | 'fields'>;

const TIME_FIELDS: ColumnFields = ['date', 'start', 'end', 'endDate', 'duration', 'timezone'];
const ROOM_NAME =
  /room|hall|stage|track|theat|auditori|studio|foyer|plenar|raum|saal|buhne|salle|sala|aula|zaal|зал|قاعة|厅|室|会场|\d|\s\p{L}$/u;
const SAMPLED = 20;

const hasTime = (fields: ColumnFields): boolean => fields.includes('start') || fields.includes('date');
const hasTitle = (fields: ColumnFields): boolean =>
  fields.some((field) => field === 'gridRoom' || field?.split(':')[0] === 'title');
const isComplete = (fields: ColumnFields): boolean => hasTime(fields) && hasTitle(fields);
const countFilled = (cells: (string | null)[]): number => cells.filter(Boolean).length;

/** The row that names the most fields is the header. Where none names two, it is the first wide row, unless that holds times. */
function layoutOf(sheet: TableRow[], locales: string[]): Layout {
  const top = sheet.slice(0, TABLE_LIMITS.headerSearchRows);
  const ranked = top.map((row) => {
    const fields = recogniseHeaders(row.cells, locales);
    const named = new Set(fields.filter(Boolean)).size;
    const score = isComplete(fields) ? named + TABLE_LIMITS.columns : row.cells.some(isClock) ? 0 : named;
    return { row, fields, score };
  });
  const widest = Math.max(...top.map(({ cells }) => countFilled(cells)));
  const firstWide = ranked.find(({ row }) => countFilled(row.cells) > Math.max(1, widest / 2));
  const best = ranked.toSorted((a, b) => b.score - a.score).find(({ score }) => score > 1) ?? firstWide;
  if (!best) return { headers: [], above: [], rows: [], fields: [] };

  const above = sheet.slice(0, sheet.indexOf(best.row));
  if (best.score === 0 && best.row.cells.some(isClock))
    return { headers: [], above, rows: sheet.slice(above.length), fields: [] };
  return { headers: best.row.cells, above, rows: rowsUnder(best.row, sheet), fields: best.fields };
}

/** The columns as a grid has them, with times down the side and a room at the head of each other column. */
function asGrid({ headers, rows, fields }: Layout): ColumnFields | undefined {
  // A room may be named just "Hall". Any other field makes the table a list.
  if (fields.some((field) => field && field !== 'room' && !TIME_FIELDS.includes(field))) return undefined;
  const holdsClocks = (column: number): boolean => {
    const cells = filledIn(rows, column, SAMPLED);
    return cells.filter(isClock).length * 2 > cells.length;
  };
  const grid = headers.map((header, column) => {
    if (TIME_FIELDS.includes(fields[column] ?? null)) return fields[column] ?? null;
    return header && !holdsClocks(column) ? 'gridRoom' : null;
  });
  if (!grid.includes('start') && holdsClocks(0)) grid[0] = 'start';
  const isGrid = grid.includes('start') && columnsOf(grid, 'gridRoom').length > 1;
  return isGrid && grid.indexOf('start') < grid.indexOf('gridRoom') ? grid : undefined;
}

/** The sheet as a grid with a row for each time, whichever way round it is written. */
function gridOf(sheet: TableRow[], layout: Layout): Layout | undefined {
  const fields = asGrid(layout);
  if (fields) return { ...layout, fields };
  const turned = isComplete(layout.fields) ? undefined : turnGrid(sheet);
  return turned && { ...turned, fields: turned.headers.map((_, column) => (column ? 'gridRoom' : 'start')) };
}

function namesRooms({ headers, fields: grid }: Layout): boolean {
  const rooms = columnsOf(grid, 'gridRoom').map((column) => foldText(headers[column] ?? ''));
  return rooms.filter((room) => ROOM_NAME.test(room)).length * 2 > rooms.length;
}

/** A list whose headers are unknown looks like a grid too, so a grid is assumed only if its headers sound like rooms. */
function askLayout(list: Layout, asRooms: Layout, step: MappingStep): Layout {
  const { headers, fields: grid } = asRooms;
  const question = {
    text: phrase('sheetQuestion.layout'),
    options: { grid: phrase('sheetQuestion.grid'), list: phrase('sheetQuestion.list') },
    examples: columnsOf(grid, 'gridRoom').map((column) => headers[column] ?? ''),
  };
  const keys = columnKeys(list.headers);
  const isMapped = columnsOf(grid, 'gridRoom').some((column) => step.hasChosen(keys[column]));
  const assumed = namesRooms(asRooms) ? 'grid' : isMapped ? 'list' : undefined;
  const layout = assumed ? step.ask('layout', question, assumed) : step.ask('layout', question);
  return layout === 'grid' ? asRooms : list;
}

function columnsIn(fields: ColumnFields, language?: string): Columns {
  const columns: Columns = {};
  for (const [column, value] of fields.entries()) {
    const [field, itsLanguage] = value?.split(':') ?? [];
    if (field && itsLanguage === language) columns[field as SheetField] ??= column;
  }
  return columns;
}

function tableOf(sheet: string, layout: Layout): AgendaTable {
  const translatedColumns = new Map(
    languagesIn(layout.fields).map((language) => [language, columnsIn(layout.fields, language)]),
  );
  // A field that the file has in another language only is read from there.
  const columns = Object.assign(
    {},
    ...[...translatedColumns.values()].reverse(),
    columnsIn(layout.fields),
  ) as Columns;
  // "Start date" and "End date" with no time columns beside them hold the times as well.
  if (columns.start === undefined) [columns.start, columns.date] = [columns.date, undefined];
  if (columns.end === undefined && columns.date === undefined)
    [columns.end, columns.endDate] = [columns.endDate, undefined];
  return { ...layout, sheet, columns, translatedColumns };
}

/** The table of sessions on each sheet that is read. Organisers often keep a sheet for each day. */
export function findAgendaTables(sheets: Sheet[], locales: string[], step: MappingStep): AgendaTable[] {
  const candidates = sheets.map((sheet) => {
    const layout = layoutOf(sheet.rows, locales);
    const grid = gridOf(sheet.rows, layout);
    const isGrid = grid !== undefined && namesRooms(grid);
    return { sheet, layout, grid, rank: isComplete(layout.fields) ? 2 : Number(isGrid) };
  });
  const refusal = badFile(phrase('agendaFile.noProgramme'));
  if (!candidates.some(({ layout }) => layout.rows.length > 0 || isComplete(layout.fields))) throw refusal;
  // Beside a list of sessions, a grid is usually an overview of the same ones.
  const best = Math.max(0, ...candidates.map(({ sheet, rank }) => (sheet.hidden ? 0 : rank)));
  const languages = [...locales.slice(1), ...candidates.flatMap(({ layout }) => languagesIn(layout.fields))];

  const tables = candidates.flatMap(({ sheet, layout, grid, rank }) => {
    const isOther = rank < best || (rank === 0 && layout.rows.length === 0);
    const notProgramme = isOther ? phrase('mapping.noProgrammeHeader') : undefined;
    if (!step.usesSheet(sheet, sheet.hidden ? phrase('mapping.hiddenSheet') : notProgramme)) return [];
    const read = grid ? askLayout(layout, grid, step) : layout;
    const fields = step.choose(read.headers, read.rows, read.fields, fieldChoices(languages));
    step.show(sheet.name, read.headers, read.rows, fields);
    return [tableOf(sheet.name, { ...read, fields })];
  });
  if (tables.length === 0) throw new NeedsChoice(refusal, phrase('mapping.chooseSheet'));
  if (!tables.every(({ fields }) => isComplete(fields)))
    throw new NeedsChoice(refusal, phrase('mapping.chooseTitleAndStart'));
  return tables;
}
