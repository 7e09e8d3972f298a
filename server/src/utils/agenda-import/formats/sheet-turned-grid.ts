import { TABLE_LIMITS, type TableRow } from '@core/types/table';
import { tableTooLarge } from '@core/utils/tables/parse-csv';
import { foldText } from '@core/utils/text/fold-text';
import { cellAt } from '../../tables/read-table';
import { readClocks } from './sheet-clocks';

export const isClock = (cell: string): boolean =>
  /\d[:.h]\d\d|\d ?[ap]m/i.test(cell) && !!readClocks(foldText(cell))?.length;

function holdsTimes({ cells }: TableRow): boolean {
  const filled = cells.slice(1).filter(Boolean);
  const clocks = filled.filter(isClock).length;
  return clocks > 1 && clocks * 2 > filled.length;
}

/** Copies a room's sessions into its column of the rows in `slots`, which has one for each column of times. */
function fillRoom(row: TableRow, room: number, slots: Map<number, TableRow>): void {
  const continued = new Set(row.mergedAcross);
  let text = '';
  for (const [column, slot] of slots) {
    if (continued.has(column)) (slot.merged ??= []).push(room);
    else text = row.merged?.includes(column) ? '' : cellAt(row, column);
    slot.cells[room] = text;
  }
}

/**
 * Turns a grid with times across the top and rooms down the side into one with a row for each time.
 * Further days may follow, each with its date and its own row of times.
 */
export function turnGrid(
  sheet: TableRow[],
): { headers: string[]; above: TableRow[]; rows: TableRow[] } | undefined {
  const first = sheet.slice(0, TABLE_LIMITS.headerSearchRows).findIndex(holdsTimes);
  if (first < 0) return undefined;
  const headers = [''];
  const rows: TableRow[] = [];
  let slots = new Map<number, TableRow>();
  let used: number[] = [];

  for (const [index, row] of sheet.entries()) {
    if (index < first) continue;
    const [name, next, { number }] = [cellAt(row, 0), sheet[index + 1], row];
    if (holdsTimes(row)) {
      // In a list with no header, every row holds times.
      if (!next || holdsTimes(next)) return undefined;
      if (/\d/.test(name)) rows.push({ number, cells: [name] });
      slots = new Map(
        row.cells.flatMap((time, column) => (column && time ? [[column, { number, cells: [time] }]] : [])),
      );
      rows.push(...slots.values());
      used = [];
    } else if (
      next &&
      holdsTimes(next) &&
      row.cells.filter(Boolean).length === 1 &&
      !headers.includes(name, 1)
    ) {
      rows.push(row);
    } else {
      let room = headers.findIndex(
        (header, column) => column > 0 && header === name && !used.includes(column),
      );
      if (room < 0) room = headers.push(name) - 1;
      if (headers.length > TABLE_LIMITS.columns) return undefined;
      used.push(room);
      fillRoom(row, room, slots);
    }
    if (rows.length * headers.length > TABLE_LIMITS.cells) throw tableTooLarge();
  }
  for (const row of rows) row.cells = Array.from(row.cells, (cell?: string) => cell ?? '');
  return { headers, above: sheet.slice(0, first), rows };
}
