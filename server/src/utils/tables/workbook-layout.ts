import { posix } from 'node:path';
import { Parser } from 'htmlparser2';
import { TABLE_LIMITS, type TableRow } from '@core/types/table';
import { tableTooLarge } from '@core/utils/tables/parse-csv';

/** Cells that are merged into one. Rows count from 1, and columns from 0. */
interface Merge {
  column: number;
  lastColumn: number;
  from: number;
  to: number;
}

/** What the reader of cell values does not report. */
export interface SheetLayout {
  hidden: boolean;
  merges: Merge[];
}

const MERGE = /<(?:\w{1,20}:)?mergeCell\s[^<>]{0,200}?ref=["']([A-Z]{1,3})(\d+):([A-Z]{1,3})(\d+)/g;

export const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The attributes of each element with this name, without their namespace prefixes. */
function elementsIn(part: Buffer | undefined, tag: string): Record<string, string | undefined>[] {
  const local = (name: string): string => name.slice(name.indexOf(':') + 1);
  const found: Record<string, string>[] = [];
  const onopentag = (name: string, attributes: Record<string, string>): void => {
    if (local(name) !== tag) return;
    found.push(Object.fromEntries(Object.entries(attributes).map(([key, value]) => [local(key), value])));
  };
  new Parser({ onopentag }, { xmlMode: true }).end(part?.toString() ?? '');
  return found;
}

const mergesIn = (part: Buffer | undefined): Merge[] =>
  [...(part?.toString('latin1') ?? '').matchAll(MERGE)].map(
    ([, letters = '', from, lastLetters = '', to]) => ({
      column: columnNumber(letters) - 1,
      lastColumn: Math.min(columnNumber(lastLetters), TABLE_LIMITS.columns) - 1,
      from: Number(from),
      to: Number(to),
    }),
  );

/** By the sheet's name. */
export function sheetLayouts(parts: Record<string, Buffer>): Map<string, SheetLayout> {
  const paths = new Map(
    elementsIn(parts['xl/_rels/workbook.xml.rels'], 'Relationship').map(({ Id, Target = '' }) => [
      Id,
      posix.resolve('/xl', Target).slice(1),
    ]),
  );
  return new Map(
    elementsIn(parts['xl/workbook.xml'], 'sheet').map(({ name = '', state = 'visible', id }) => [
      name,
      { hidden: state !== 'visible', merges: mergesIn(parts[paths.get(id) ?? '']) },
    ]),
  );
}

/** A cell that is merged down counts for each of its rows. One merged across stays in its first column. */
export function fillMerged(rows: TableRow[], merges: Merge[]): void {
  if (merges.length === 0) return;
  const indexOf = new Map(rows.map(({ number }, index) => [number, index]));
  let filled = 0;
  for (const { column, lastColumn, from, to } of merges) {
    const first = indexOf.get(from) ?? rows.length;
    const top = rows[first];
    const value = top?.cells[column];
    if (!top || !value) continue;
    for (let next = column + 1; next <= lastColumn; next++) {
      if (++filled > TABLE_LIMITS.cells) throw tableTooLarge();
      (top.mergedAcross ??= []).push(next);
    }
    for (let index = first + 1, row = rows[index]; row && row.number <= to; row = rows[++index]) {
      if (++filled > TABLE_LIMITS.cells) throw tableTooLarge();
      row.cells[column] = value;
      (row.merged ??= []).push(column);
    }
  }
}
