import { badFile, invalid } from '@core/types/errors';
import { PARTICIPANT_FIELDS, type ParticipantColumns } from '@core/types/participant-columns';
import { TABLE_LIMITS, type TableRow } from '@core/types/table';
import { phrase } from '@core/types/messages/phrase';
import type { ColumnFields, Sheet } from '../../types/import-mapping';
import type { ParticipantTable } from '../../types/participant-list';
import { columnKeys, excerptOf, filledIn, widthOf } from '../mapping/describe-columns';
import { type MappingStep, NeedsChoice } from '../mapping/mapping-step';
import { decodeText } from '../text/decode-text';
import { LIST_FIELDS } from './participant-fields';
import { recogniseHeaders } from './participant-headers';
import { isAddressList, parseAddress, readAddressList } from './read-addresses';
import { columnsOf, csvSheet, isWorkbook, readSheets, rowsUnder } from '../tables/read-table';
import { statusWordsIn } from './ticket-status';

const ROWS_SAMPLED = 200;

interface Layout {
  headers: string[];
  rows: TableRow[];
  fields: ColumnFields;
}

const countNamed = (fields: ColumnFields): number => fields.filter(Boolean).length;

function columnWithMostAddresses(rows: TableRow[]): number | undefined {
  const counts = new Map<number, number>();
  for (const { cells } of rows.slice(0, ROWS_SAMPLED)) {
    for (const [column, cell] of cells.entries()) {
      if (parseAddress(cell)) counts.set(column, (counts.get(column) ?? 0) + 1);
    }
  }
  return [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0]?.[0];
}

/** The row that names an address and the most other fields, under any title rows. */
function namedHeader(sheet: TableRow[]): TableRow | undefined {
  return sheet
    .slice(0, TABLE_LIMITS.headerSearchRows)
    .map((row) => ({ row, fields: recogniseHeaders(row.cells) }))
    .filter(({ fields }) => fields.includes('email'))
    .sort((a, b) => countNamed(b.fields) - countNamed(a.fields))[0]?.row;
}

/** A header in the organiser's own words, such as a form's questions. */
function rowAboveAddresses(sheet: TableRow[], email: number): TableRow | undefined {
  const firstPerson = sheet.findIndex(({ cells }) => cells[email]?.includes('@'));
  return sheet
    .slice(0, Math.min(firstPerson, TABLE_LIMITS.headerSearchRows))
    .find(({ cells }) => cells[email] && cells.filter(Boolean).length > 1);
}

function layoutOf(sheet: TableRow[]): Layout | undefined {
  const byContent = columnWithMostAddresses(sheet);
  const header =
    namedHeader(sheet) ?? (byContent === undefined ? undefined : rowAboveAddresses(sheet, byContent));
  if (!header && byContent === undefined) return undefined;
  const [headers, rows] = header ? [header.cells, rowsUnder(header, sheet)] : [[], sheet];
  const fields = recogniseHeaders(headers, rows);

  const named = fields.indexOf('email');
  const hasAddresses = rows.some(({ cells }) => cells[named]?.includes('@'));
  const isAnothersAddress = /order|buyer|purchaser/i.test(headers[byContent ?? -1] ?? '');
  if (byContent !== undefined && !hasAddresses && !(named >= 0 && isAnothersAddress)) {
    if (named >= 0) fields[named] = null;
    fields[byContent] = 'email';
  }
  return { headers, rows, fields };
}

/** Asks about each unused column whose values read like "Confirmed" and "Withdrawn". */
function withStatusColumns({ headers, rows }: Layout, fields: ColumnFields, step: MappingStep): ColumnFields {
  const keys = columnKeys(headers, fields.length);
  return fields.map((field, column) => {
    if (field || step.hasChosen(keys[column])) return field;
    const words = statusWordsIn(headers[column] ?? '', filledIn(rows, column, Infinity));
    if (!words) return null;
    const question = {
      text: phrase('listQuestion.status', {
        column: excerptOf(headers[column] ?? '') || phrase('participantFile.column', { number: column + 1 }),
      }),
      options: { status: phrase('listQuestion.isStatus'), other: phrase('listQuestion.isOther') },
      examples: words.all,
    };
    const assumed = words.someCancelled && !fields.includes('status') ? 'status' : 'other';
    return step.ask(`status:${keys[column]}`, question, assumed) === 'status' ? 'status' : null;
  });
}

function requireColumns({ headers, rows }: Layout, chosen: Partial<ParticipantColumns>): void {
  const width = Math.max(headers.length, widthOf(headers, rows));
  for (const [field, column] of Object.entries(chosen)) {
    if ((column ?? 0) >= width)
      throw invalid(
        phrase('participantFile.noSuchColumn', { column: column ?? 0, last: width - 1 }),
        `columns.${field}`,
      );
  }
}

function tableOf(
  sheet: string,
  layout: Layout,
  byIndex: Partial<ParticipantColumns>,
  step: MappingStep,
): ParticipantTable {
  requireColumns(layout, byIndex);
  const { headers, rows } = layout;
  const chosen = step.choose(headers, rows, layout.fields, LIST_FIELDS);
  const fields = ('status' in byIndex ? chosen : withStatusColumns(layout, chosen, step)).map(
    (field, column) =>
      PARTICIPANT_FIELDS.find((each) => byIndex[each] === column) ??
      (field && field in byIndex ? null : field),
  );
  step.show(sheet, headers, rows, fields);
  const first = PARTICIPANT_FIELDS.map((field) => [field, columnsOf(fields, field)[0] ?? null]);
  return {
    headers,
    rows,
    fields,
    columns: { ...(Object.fromEntries(first) as ParticipantColumns), ...byIndex },
  };
}

async function sheetsIn(bytes: Uint8Array, step: MappingStep): Promise<{ sheet: Sheet; layout?: Layout }[]> {
  const withLayout = (sheet: Sheet): { sheet: Sheet; layout?: Layout } => ({
    sheet,
    layout: layoutOf(sheet.rows),
  });
  if (isWorkbook(bytes)) return (await readSheets(bytes, step)).map(withLayout);
  const text = decodeText(bytes, step);
  if (!isAddressList(text)) return [withLayout(csvSheet(text))];
  const rows = readAddressList(text);
  return [{ sheet: { name: '', hidden: false, rows }, layout: { headers: [], rows, fields: ['email'] } }];
}

/**
 * Finds the people in a file. Of a workbook, the visible sheet whose header names the most fields is read, since
 * another may be a waiting list. Columns given `byIndex` replace all others.
 */
export async function readParticipantTables(
  bytes: Uint8Array,
  step: MappingStep,
  byIndex: Partial<ParticipantColumns> = {},
): Promise<[ParticipantTable, ...ParticipantTable[]]> {
  const sheets = await sheetsIn(bytes, step);
  const lists = sheets.filter(({ layout }) => layout);
  if (lists.length === 0) throw badFile(phrase('participantFile.noAddresses'));
  const [main] = lists
    .filter(({ sheet }) => !sheet.hidden)
    .sort((a, b) => countNamed(b.layout?.fields ?? []) - countNamed(a.layout?.fields ?? []));

  const [first, ...more] = sheets.flatMap(({ sheet, layout }) => {
    const reason = sheet.hidden
      ? 'mapping.hiddenSheet'
      : layout
        ? 'mapping.furtherList'
        : 'mapping.noAddresses';
    if (!step.usesSheet(sheet, sheet === main?.sheet ? undefined : phrase(reason))) return [];
    return [tableOf(sheet.name, layout ?? { headers: [], rows: sheet.rows, fields: [] }, byIndex, step)];
  });
  const chooseSheet = phrase('mapping.chooseSheet');
  if (!first) throw new NeedsChoice(badFile(chooseSheet), chooseSheet);
  const chooseEmail = phrase('participantFile.chooseEmail');
  if ([first, ...more].some(({ columns }) => columns.email === null))
    throw new NeedsChoice(invalid(chooseEmail, 'columns.email'), chooseEmail);
  return [first, ...more];
}
