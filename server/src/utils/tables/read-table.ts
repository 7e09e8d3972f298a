import { TABLE_LIMITS, type TableRow } from '@core/types/table';
import { foldText } from '@core/utils/text/fold-text';
import { parseCsv } from '@core/utils/tables/parse-csv';
import { decodeText } from '../text/decode-text';

/** The headers that each field goes by, best first. */
export type HeaderSynonyms<Field extends string> = Record<Field, readonly string[]>;

/** A list of synonyms, written as one string to keep it short. */
export const names = (list: string): string[] => list.split(', ');

export interface HeadedTable<Field extends string> {
  header: TableRow;
  /** The index of each field's column. */
  columns: Partial<Record<Field, number>>;
  /** The rows under the header, without repeats of it. */
  rows: TableRow[];
}

/** An xlsx file is a zip archive. */
export const isWorkbook = (bytes: Uint8Array): boolean =>
  [0x50, 0x4b, 0x03, 0x04].every((byte, index) => bytes[index] === byte);

/** The rows of each sheet of an xlsx file, or of a CSV file as one sheet. */
export async function readSheets(bytes: Uint8Array): Promise<TableRow[][]> {
  if (!isWorkbook(bytes)) return [parseCsv(decodeText(bytes))];
  const { readWorkbook } = await import('./read-workbook');
  return readWorkbook(bytes);
}

/** A header without case, accents, spaces or punctuation: `E-Mail Address` is `emailaddress`. */
export const headerKey = (header: string): string =>
  foldText(header.slice(0, 200)).replace(/[^\p{L}\p{N}]/gu, '');

function matchColumns<Field extends string>(
  cells: string[],
  synonyms: HeaderSynonyms<Field>,
): Partial<Record<Field, number>> {
  const keys = cells.map(headerKey);
  const columns: Partial<Record<Field, number>> = {};
  for (const field of Object.keys(synonyms) as Field[]) {
    const index = synonyms[field]
      .map((name) => keys.indexOf(headerKey(name)))
      .find((found) => found >= 0 && !Object.values(columns).includes(found));
    if (index !== undefined) columns[field] = index;
  }
  return columns;
}

/** The rows below a header row. Files joined end to end repeat their header. */
export function rowsUnder(header: TableRow, sheet: TableRow[]): TableRow[] {
  const repeats = ({ cells }: TableRow): boolean =>
    header.cells.every((cell, index) => cell === cells[index]);
  return sheet.filter((row) => row.number > header.number && !repeats(row));
}

/** The table whose header names the most fields, `required` among them, on any sheet and under any title rows. */
export function findTable<Field extends string>(
  sheets: TableRow[][],
  synonyms: HeaderSynonyms<Field>,
  required: readonly NoInfer<Field>[] = [],
): HeadedTable<Field> | undefined {
  let best: HeadedTable<Field> | undefined;
  for (const sheet of sheets) {
    for (const header of sheet.slice(0, TABLE_LIMITS.headerSearchRows)) {
      const columns = matchColumns(header.cells, synonyms);
      const namesMore = Object.keys(columns).length > Object.keys(best?.columns ?? {}).length;
      if (namesMore && required.every((field) => field in columns)) best = { header, columns, rows: sheet };
    }
  }
  return best && { ...best, rows: rowsUnder(best.header, best.rows) };
}

/** The cell of a row in a column that the table may not have. */
export const cellAt = (row: TableRow, column: number | null | undefined): string =>
  row.cells[column ?? -1] ?? '';
