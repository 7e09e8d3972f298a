import Papa from 'papaparse';

export type Cell = string | number | null;

// papaparse's own pattern misses a formula that has a line break in it or white space before it.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** CSV in pieces. The byte order mark makes Excel read UTF-8, and a cell that looks like a formula stays text. */
export function* writeCsv(head: string[], pieces: Iterable<Cell[][]>, delimiter: string): Generator<string> {
  const lines = (rows: Cell[][]): string =>
    `${Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA, quotes: (cell) => /[,;\t]/.test(String(cell)) })}\r\n`;
  yield Papa.BYTE_ORDER_MARK + lines([head]);
  for (const rows of pieces) yield lines(rows);
}
