import type { TableRow } from '@core/types/table';
import { parseCsv } from '@core/utils/tables/parse-csv';
import type { ColumnFields, Sheet } from '../../types/import-mapping';
import type { MappingStep } from '../mapping/mapping-step';
import { decodeText } from '../text/decode-text';
import { headerKey } from './header-key';

/** The headers that each field goes by, best first. */
export type HeaderSynonyms<Field extends string> = Record<Field, readonly string[]>;

/** A list of synonyms, written as one string to keep it short. */
export const names = (list: string): string[] => list.split(', ');

/** An xlsx file is a zip archive. */
export const isWorkbook = (bytes: Uint8Array): boolean =>
  [0x50, 0x4b, 0x03, 0x04].every((byte, index) => bytes[index] === byte);

export const csvSheet = (text: string): Sheet => ({ name: '', hidden: false, rows: parseCsv(text) });

/** The sheets of an xlsx file, or a CSV file as one sheet. */
export async function readSheets(bytes: Uint8Array, step: MappingStep): Promise<Sheet[]> {
  if (!isWorkbook(bytes)) return [csvSheet(decodeText(bytes, step))];
  const { readWorkbook } = await import('./read-workbook');
  return readWorkbook(bytes);
}

const synonymKeys = new Map<string, string>();

function synonymKey(name: string): string {
  if (!synonymKeys.has(name)) synonymKeys.set(name, headerKey(name));
  return synonymKeys.get(name) ?? '';
}

/** The index of the header that names each field. */
export function matchColumns<Field extends string>(
  cells: string[],
  synonyms: HeaderSynonyms<Field>,
): Partial<Record<Field, number>> {
  const keys = cells.map(headerKey);
  const columns: Partial<Record<Field, number>> = {};
  for (const field of Object.keys(synonyms) as Field[]) {
    const index = synonyms[field]
      .map((name) => keys.indexOf(synonymKey(name)))
      .find((found) => found >= 0 && !Object.values(columns).includes(found));
    if (index !== undefined) columns[field] = index;
  }
  return columns;
}

/** The rows below a header row. Files joined end to end repeat their header. */
export function rowsUnder(header: TableRow, sheet: TableRow[]): TableRow[] {
  const repeats = ({ cells, merged }: TableRow): boolean =>
    header.cells.every((cell, index) => cell === cells[index]) ||
    (merged !== undefined && merged.every((column) => cells[column] === header.cells[column]));
  return sheet.filter((row) => row.number > header.number && !repeats(row));
}

/** The indexes of the columns that fill a field. */
export const columnsOf = (fields: ColumnFields, field: string): number[] =>
  fields.flatMap((each, column) => (each === field ? [column] : []));

/** The cell of a row in a column that the table may not have. */
export const cellAt = (row: TableRow, column: number | null | undefined): string =>
  row.cells[column ?? -1] ?? '';
