import { badFile, invalid } from '@core/types/errors';
import { PARTICIPANT_FIELDS, type ParticipantColumns } from '@core/types/participant-columns';
import { TABLE_LIMITS, type TableRow } from '@core/types/table';
import { parseCsv } from '@core/utils/tables/parse-csv';
import { phrase } from '@core/types/messages/phrase';
import type { ParticipantTable } from '../../types/participant-list';
import { decodeText } from '../text/decode-text';
import { PARTICIPANT_HEADERS, sourceOf } from './participant-headers';
import { isAddressList, parseAddress, readAddressList } from './read-addresses';
import { findTable, isWorkbook, readSheets, rowsUnder } from '../tables/read-table';

const NO_COLUMNS = Object.fromEntries(PARTICIPANT_FIELDS.map((field) => [field, null])) as ParticipantColumns;
const ROWS_SAMPLED = 200;

/** pretix has two columns named Company, the attendee's and the invoice's, and a shop may ask for either. */
function firstFilled(column: number | null, headers: string[], rows: TableRow[]): number | null {
  if (column === null) return null;
  const sample = rows.slice(0, ROWS_SAMPLED);
  const filled = headers.findIndex(
    (name, index) => name === headers[column] && sample.some(({ cells }) => cells[index]),
  );
  return filled < 0 ? column : filled;
}

function tableByHeader(sheets: TableRow[][]): ParticipantTable | undefined {
  const table = findTable(sheets, PARTICIPANT_HEADERS, ['email']);
  if (!table) return undefined;
  const headers = table.header.cells;
  const columns = { ...NO_COLUMNS, ...table.columns };
  columns.organisation = firstFilled(columns.organisation, headers, table.rows);
  // A Tito ticket without an address is unassigned, and does not belong to its buyer.
  if (sourceOf(headers) === 'Tito') columns.buyerEmail = null;
  return { headers, columns, rows: table.rows };
}

function columnWithMostAddresses(sheet: TableRow[]): number | undefined {
  const counts = new Map<number, number>();
  for (const { cells } of sheet.slice(0, ROWS_SAMPLED)) {
    for (const [column, cell] of cells.entries()) {
      if (parseAddress(cell)) counts.set(column, (counts.get(column) ?? 0) + 1);
    }
  }
  return [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0]?.[0];
}

/** For a header in the organiser's own words, such as a form's question, or no header at all. */
function tableByContent(sheet: TableRow[]): ParticipantTable | undefined {
  const email = columnWithMostAddresses(sheet);
  if (email === undefined) return undefined;
  const firstPerson = sheet.findIndex(({ cells }) => cells[email]?.includes('@'));
  const header = sheet
    .slice(0, Math.min(firstPerson, TABLE_LIMITS.headerSearchRows))
    .find(({ cells }) => cells[email] && cells.filter(Boolean).length > 1);
  if (!header) return { headers: [], columns: { ...NO_COLUMNS, email }, rows: sheet };
  const others = findTable([[header]], PARTICIPANT_HEADERS)?.columns;
  return {
    headers: header.cells,
    columns: { ...NO_COLUMNS, ...others, email },
    rows: rowsUnder(header, sheet),
  };
}

const tableIn = (sheets: TableRow[][]): ParticipantTable | undefined =>
  tableByHeader(sheets) ?? sheets.map(tableByContent).find(Boolean);

function tableInText(text: string): ParticipantTable | undefined {
  if (!isAddressList(text)) return tableIn([parseCsv(text)]);
  return { headers: [], columns: { ...NO_COLUMNS, email: 0 }, rows: readAddressList(text) };
}

function requireColumns({ headers, rows }: ParticipantTable, chosen: Partial<ParticipantColumns>): void {
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), headers.length);
  for (const [field, column] of Object.entries(chosen)) {
    if ((column ?? 0) >= width)
      throw invalid(
        phrase('participantFile.noSuchColumn', { column: column ?? 0, last: width - 1 }),
        `columns.${field}`,
      );
  }
}

/** Finds the people in a file. `chosen` columns replace the recognised ones. */
export async function readParticipantTable(
  bytes: Uint8Array,
  chosen: Partial<ParticipantColumns> = {},
): Promise<ParticipantTable> {
  const table = isWorkbook(bytes) ? tableIn(await readSheets(bytes)) : tableInText(decodeText(bytes));
  if (!table) throw badFile(phrase('participantFile.noAddresses'));
  requireColumns(table, chosen);
  const columns = { ...table.columns, ...chosen };
  if (columns.email === null) throw invalid(phrase('participantFile.chooseEmail'), 'columns.email');
  return { ...table, columns };
}
