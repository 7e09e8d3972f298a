import { buffer } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import { badFile, Refusal, tooLarge } from '@core/types/errors';
import { TABLE_LIMITS, type TableRow } from '@core/types/table';
import { tableTooLarge } from '@core/utils/tables/parse-csv';
import { phrase } from '@core/types/messages/phrase';
import type { Sheet } from '../../types/import-mapping';
import { columnNumber, fillMerged, sheetLayouts } from './workbook-layout';

const ROW_OR_CELL = /<(?:\w{1,20}:)?(c|row)\s([^<>]*)>/g;
const REFERENCE = /(?:^|\s)r\s*=\s*["']([A-Z]*)([^"']*)/;

/** The reader fills the whole rectangle up to the last value, so two far-apart cells cost millions. */
function cellsSpanned(xml: string): number {
  let rows = 0;
  let columns = 0;
  for (const [, tag, attributes = ''] of xml.matchAll(ROW_OR_CELL)) {
    const [, letters = '', digits = '0'] = REFERENCE.exec(attributes) ?? [];
    if (!(Number(digits) <= TABLE_LIMITS.sheetRows)) throw tableTooLarge();
    if (attributes.endsWith('/')) continue;
    rows = Math.max(rows, Number(digits));
    if (tag === 'c') columns = Math.max(columns, columnNumber(letters));
  }
  if (columns > TABLE_LIMITS.columns) throw tableTooLarge();
  return rows * Math.max(columns, 1);
}

/** The reader keeps every open element, so a part that only opens them takes gigabytes. */
function countElements(xml: string): number {
  let elements = 0;
  let depth = 0;
  for (let at = xml.indexOf('<'); at >= 0; at = xml.indexOf('<', at + 1)) {
    if (xml[at + 1] === '/') depth = Math.max(0, depth - 1);
    else if (++elements > TABLE_LIMITS.elements) break;
    else if (!'!?'.includes(xml[at + 1] ?? '')) {
      at = xml.indexOf('>', at);
      if (at < 0) break;
      if (xml[at - 1] !== '/' && ++depth > TABLE_LIMITS.nesting) throw tableTooLarge();
    }
  }
  return elements;
}

/** The workbook's XML parts. yauzl stops an entry that unpacks to more than it declared. */
async function unpackWithinLimits(bytes: Uint8Array): Promise<Record<string, Buffer>> {
  const archive = await yauzl.fromBufferPromise(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  if (archive.entryCount > TABLE_LIMITS.archiveEntries) throw tableTooLarge();
  const parts: Record<string, Buffer> = {};
  let size = 0;
  let cells = 0;
  let elements = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    size += entry.uncompressedSize;
    if (size > TABLE_LIMITS.unpackedBytes) throw tooLarge(phrase('tableFile.workbookTooLarge'));
    const part = await buffer(await archive.openReadStreamPromise(entry));
    const xml = part.toString('latin1');
    elements += countElements(xml);
    if (elements > TABLE_LIMITS.elements) throw tableTooLarge();
    cells += cellsSpanned(xml);
    if (cells > TABLE_LIMITS.cells) throw tableTooLarge();
    parts[entry.fileName] = part;
  }
  return parts;
}

/** A date cell has no zone. It becomes `2027-05-04`, `2027-05-04 09:30:00`, or `09:30:00` for a time alone. */
function cellText(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '').trim();
  const stamp = new Date(Math.round(value.getTime() / 1000) * 1000).toISOString();
  const [day, time] = [stamp.slice(0, 10), stamp.slice(11, 19)];
  if (day < '1905') return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

function sheetRows(data: unknown[][]): TableRow[] {
  const rows = data
    .map((values, index) => ({ number: index + 1, cells: values.map(cellText) }))
    .filter(({ cells }) => cells.some(Boolean));
  if (rows.length > TABLE_LIMITS.rows) throw tableTooLarge();
  return rows;
}

/** The rows of each sheet of an xlsx file. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = await unpackWithinLimits(bytes);
    // Packed again, so that the reader sees only what was measured.
    const checked = zipSync(parts, { level: 0 });
    const sheets = await readXlsxFile(Buffer.from(checked.buffer, checked.byteOffset, checked.length));
    const layouts = sheetLayouts(parts);
    return sheets.map(({ sheet: name, data }) => {
      const { hidden = false, merges = [] } = layouts.get(name) ?? {};
      const rows = sheetRows(data);
      fillMerged(rows, merges);
      return { name, hidden, rows };
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw badFile(phrase('tableFile.workbookDamaged'));
  }
}
