// A backup is gzip over lines of JSON: a header, batches of rows, and the SHA-256 of the lines before.
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import type { BackupHeader, Row, RowBatch } from '../../types/backup';
import { newId } from '../crypto/ids';
import { CommandError } from '../../types/command-error';

const KIND = 'conference-backup';
const FORMAT = 1;

type Line = Partial<BackupHeader> & {
  kind?: string;
  format?: number;
  table?: string;
  columns?: string[];
  values?: unknown[][];
  sha256?: string;
};

const encodeValue = (value: unknown): unknown =>
  Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value;

const decodeValue = (value: unknown): unknown =>
  value && typeof value === 'object' ? Buffer.from((value as { base64: string }).base64, 'base64') : value;

/** Newer versions of Node also end a line at U+2028 and U+2029, which JSON does not escape. */
const toLine = (line: Line): string =>
  `${JSON.stringify(line).replace(/[\u2028\u2029]/g, (mark) => `\\u${mark.charCodeAt(0).toString(16)}`)}\n`;

async function* encode(header: BackupHeader, batches: AsyncIterable<RowBatch>): AsyncGenerator<string> {
  const hash = createHash('sha256');
  const hashed = (line: Line): string => {
    const text = toLine(line);
    hash.update(text);
    return text;
  };
  yield hashed({ kind: KIND, format: FORMAT, ...header });
  for await (const { table, rows } of batches) {
    const values = rows.map((row) => Object.values(row).map(encodeValue));
    yield hashed({ table, columns: Object.keys(rows[0] ?? {}), values });
  }
  yield toLine({ sha256: hash.digest('hex') });
}

/** The file is written atomically, and only its owner can read it. */
export async function writeBackup(
  file: string,
  header: BackupHeader,
  batches: AsyncIterable<RowBatch>,
): Promise<void> {
  const partial = `${file}.${newId()}.partial`;
  try {
    const output = createWriteStream(partial, { flags: 'wx', mode: 0o600, flush: true });
    await pipeline(encode(header, batches), createGzip({ level: 3 }), output);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

const damaged = (file: string): CommandError =>
  new CommandError(`${file} is not a backup, or it is damaged or cut short. Nothing was changed.`);

/** Every line but the checksum. It throws at the end unless the file is whole. */
async function* readLines(file: string): AsyncGenerator<Line> {
  const input = createGunzip();
  const hash = createHash('sha256');
  let whole = false;
  // A failure to read destroys `input` with its error, so it surfaces in the loop.
  pipeline(createReadStream(file), input).catch(() => undefined);
  try {
    for await (const text of createInterface({ input })) {
      const line = JSON.parse(text) as Line;
      whole = line.sha256 === hash.copy().digest('hex');
      hash.update(`${text}\n`);
      if (!line.sha256) yield line;
    }
  } catch (error) {
    throw (error as NodeJS.ErrnoException).syscall ? error : damaged(file);
  } finally {
    input.destroy();
  }
  if (!whole) throw damaged(file);
}

async function readHeader(file: string): Promise<Line> {
  for await (const line of readLines(file)) {
    if (line.kind === KIND) return line;
    break;
  }
  throw damaged(file);
}

/** Whether the file is empty or begins as a backup, so that writing over it loses nothing else. */
export async function isReplaceable(file: string): Promise<boolean> {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats || (stats.isFile() && stats.size === 0)) return true;
  return stats.isFile() && readHeader(file).then(Boolean, () => false);
}

export async function* readBatches(file: string): AsyncGenerator<RowBatch> {
  for await (const { table, columns = [], values = [] } of readLines(file)) {
    const toRow = (row: unknown[]): Row =>
      Object.fromEntries(columns.map((column, index) => [column, decodeValue(row[index])]));
    if (table) yield { table, rows: values.map(toRow) };
  }
}

/** Reads the whole file, and gives its header if every byte is as it was written. */
export async function checkBackup(file: string): Promise<BackupHeader> {
  const header = await readHeader(file);
  if (header.format !== FORMAT) {
    throw new CommandError('This backup is from a newer version. Install that version to restore it.');
  }
  const lines = readLines(file);
  while (!(await lines.next()).done);
  return header as BackupHeader;
}
