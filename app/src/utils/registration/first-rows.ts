import type { TableRow } from '@core/types/table';
import { parseCsv } from '@core/utils/tables/parse-csv';

export const FIRST_ROWS = { rows: 5, columns: 40, bytes: 64 * 1024 } as const;

/** The first rows of a CSV file, from its first bytes. None for a workbook or anything else that is no table. */
export function firstRows(start: Uint8Array, encoding = 'windows-1252'): TableRow[] {
  try {
    const text = decode(start, encoding);
    if (text.includes('\0')) return [];
    return parseCsv(text, FIRST_ROWS.rows).map(({ number, cells }) => ({
      number,
      cells: cells.slice(0, FIRST_ROWS.columns),
    }));
  } catch {
    // The server reads the whole file, and says what is wrong with it.
    return [];
  }
}

/** As a stream, since the bytes may end in the middle of a character. */
function decode(start: Uint8Array, encoding: string): string {
  const marked = { 0xff: 'utf-16le', 0xfe: 'utf-16be' }[start[0] ?? 0];
  try {
    return new TextDecoder(marked ?? 'utf-8', { fatal: true }).decode(start, { stream: true });
  } catch {
    return new TextDecoder(encoding).decode(start);
  }
}
