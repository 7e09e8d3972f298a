import Papa from 'papaparse';
import { badFile, type Refusal, tooLarge } from '../../types/errors';
import { TABLE_LIMITS, type TableRow } from '../../types/table';
import { phrase } from '../../types/messages/phrase';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE = { rows: 60, characters: 200_000 };
const MOST_BROKEN_ROWS = 20;
const EXCEL_SEPARATOR_LINE = /^"?sep=([,;\t|])"?\n/i;

export const tableTooLarge = (): Refusal =>
  tooLarge(
    phrase('tableFile.tooLarge', {
      rows: TABLE_LIMITS.rows,
      columns: TABLE_LIMITS.columns,
      cells: TABLE_LIMITS.cells,
    }),
  );

function requireAtMost(most: number, character: string, text: string): void {
  let count = 0;
  for (let at = text.indexOf(character); at >= 0; at = text.indexOf(character, at + 1)) {
    if (++count > most) throw tableTooLarge();
  }
}

/** Call before splitting or replacing, which cost many times the one byte of each line break. */
export function requireFewLines(text: string): void {
  for (const lineBreak of '\r\n') requireAtMost(TABLE_LIMITS.lineBreaks, lineBreak, text);
}

/** How many sample rows agree on a width, with the width to break ties. */
function separatorScore(sample: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: SAMPLE.rows });
  const rowsOfWidth = new Map<number, number>();
  for (const { length } of data) if (length > 1) rowsOfWidth.set(length, (rowsOfWidth.get(length) ?? 0) + 1);
  return Math.max(0, ...[...rowsOfWidth].map(([width, rows]) => rows * rows * Math.log2(width)));
}

// papaparse's own guess averages over the first rows, so a title above the header defeats it.
function bestSeparator(text: string): string {
  const sample = text.trimStart().slice(0, SAMPLE.characters);
  const scored = SEPARATORS.map((separator) => ({ separator, score: separatorScore(sample, separator) }));
  return scored.reduce((best, next) => (next.score > best.score ? next : best)).separator;
}

/**
 * The rows of text separated by commas, semicolons, tabs or bars. What follows `mostRows` is not read.
 * A stray quotation mark would swallow the rows after it, so its line is marked and reading goes on below it.
 * One that is open on the last line means that the file was cut short, and refuses it.
 */
export function parseCsv(source: string, mostRows = Infinity): TableRow[] {
  requireFewLines(source);
  const lines = source.replace(/\r\n?/g, '\n');
  const declared = EXCEL_SEPARATOR_LINE.exec(lines);
  const text = lines.slice(declared?.[0].length ?? 0);
  const delimiter = declared?.[1] ?? bestSeparator(text);
  // A row is built whole before its cells can be counted.
  requireAtMost(TABLE_LIMITS.cells, delimiter, text);
  const rows: TableRow[] = [];
  let number = 0;
  let cellCount = 0;
  let broken = 0;

  function add(data: string[], marks?: Pick<TableRow, 'broken'>): void {
    number += 1;
    cellCount += data.length;
    if (number > TABLE_LIMITS.sheetRows || cellCount > TABLE_LIMITS.cells) throw tableTooLarge();
    const cells = data.map((cell) => cell.trim());
    const width = cells.findLastIndex(Boolean) + 1;
    if (width > 0) rows.push({ number, cells, ...marks });
    if (rows.length > TABLE_LIMITS.rows || width > TABLE_LIMITS.columns) throw tableTooLarge();
  }

  /** Gives back the text after the first broken line. */
  function readUntilBroken(part: string): string {
    let rowStart = 0;
    let rest = '';
    Papa.parse<string[]>(part, {
      delimiter,
      newline: '\n',
      // Fast mode splits the whole text into lines before the limits can stop it.
      fastMode: false,
      step: ({ data, errors, meta }, parser) => {
        if (errors.length > 0) {
          const [line = ''] = part.slice(rowStart).split('\n', 1);
          rest = part.slice(rowStart + line.length + 1);
          const isCutShort = !rest.trim() && errors.every(({ code }) => code === 'MissingQuotes');
          if (isCutShort || ++broken > MOST_BROKEN_ROWS)
            throw badFile(phrase('tableFile.strayQuote', { row: String(number + 1) }));
          add(line.replaceAll('"', '').split(delimiter), { broken: true });
        } else add(data);
        rowStart = meta.cursor;
        if (errors.length > 0 || rows.length === mostRows) parser.abort();
      },
    });
    return rest;
  }

  for (let rest = text; rest && rows.length < mostRows;) rest = readUntilBroken(rest);
  return rows;
}
