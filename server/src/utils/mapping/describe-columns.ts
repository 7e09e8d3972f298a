import type { TableRow } from '@core/types/table';
import { headerKey } from '../tables/header-key';
import { oneLine, shortened } from '../text/storable-text';

const EXAMPLES = { shown: 3, length: 80, triedValues: 50 };

/** A value from the file, on one line and short enough to show. */
export const excerptOf = (value: string): string =>
  shortened(oneLine(value.slice(0, EXAMPLES.length * 2)), EXAMPLES.length);

export const widthOf = (headers: string[], rows: TableRow[]): number =>
  rows.reduce(
    (widest, { cells }) =>
      cells.length > widest ? Math.max(widest, cells.findLastIndex(Boolean) + 1) : widest,
    headers.findLastIndex(Boolean) + 1,
  );

/** Names each column by its header, so that a choice still holds when columns move. One with none is `#1`, `#2`, … */
export function columnKeys(headers: string[], width = headers.length): string[] {
  const seen = new Map<string, number>();
  return Array.from({ length: width }, (_, column) => {
    const key = headerKey(headers[column] ?? '').slice(0, 200) || `#${column + 1}`;
    const count = (seen.get(key) ?? 0) + 1;
    seen.set(key, count);
    return count === 1 ? key : `${key}#${count}`;
  });
}

/** The first `most` cells of a column that are not blank. */
export function filledIn(rows: TableRow[], column: number, most: number): string[] {
  const values: string[] = [];
  for (const { cells } of rows) if (cells[column] && values.push(cells[column]) === most) break;
  return values;
}

export const examplesIn = (rows: TableRow[], column: number): string[] =>
  [...new Set(filledIn(rows, column, EXAMPLES.triedValues).map(excerptOf))].slice(0, EXAMPLES.shown);
