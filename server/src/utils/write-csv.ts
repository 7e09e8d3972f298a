import Papa from 'papaparse';
import { chunks } from './chunks';

export type Cell = string | number | null;

// papaparse's own pattern misses a formula that has a line break in it or white space before it.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** CSV in pieces. The byte order mark makes Excel read UTF-8, and a cell that looks like a formula stays text. */
export function* writeCsv(rows: Cell[][], delimiter = ','): Generator<string> {
  yield Papa.BYTE_ORDER_MARK;
  for (const chunk of chunks(rows)) {
    yield `${Papa.unparse(chunk, { delimiter, escapeFormulae: FORMULA, quotes: (cell) => /[,;\t]/.test(String(cell)) })}\r\n`;
  }
}
