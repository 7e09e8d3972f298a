import { email as emailSchema } from '@core/types/fields';
import { TABLE_LIMITS, type TableRow } from '@core/types/table';
import { requireFewLines, tableTooLarge } from '@core/utils/tables/parse-csv';

const LONGEST_ENTRY = 1000;
// Copying from mail and web pages brings these along.
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const NAMED = /^([^<>]*)<([^<>]*)>[\s,;]*$/;
const BETWEEN_SEMICOLONS = /(?:"[^"]{0,200}"|[^;\t]){1,1000}/g;
const BETWEEN_COMMAS = /(?:"[^"]{0,200}"|[^,]){1,1000}/g;

/** Reads `address`, `mailto:address` or `Name <address>`. */
export function parseAddress(cell: string): { email: string; name: string } | undefined {
  if (cell.length > LONGEST_ENTRY || !cell.includes('@')) return undefined;
  const plain = cell.replace(INVISIBLE, '');
  const [, name = '', address = plain] = NAMED.exec(plain) ?? [];
  const { data } = emailSchema.safeParse(address.trim().replace(/^mailto:|[,;]$/gi, ''));
  return data ? { email: data, name: name.trim().replace(/^(["'])(.*)\1$/, '$2') } : undefined;
}

const holdsSeveral = (text: string): boolean => text.indexOf('@') !== text.lastIndexOf('@');

// Outlook writes `Doe, Jo <jo@example.org>; …`, so a comma parts addresses only where there are several.
function splitAddresses(line: string): string[] {
  return (line.match(BETWEEN_SEMICOLONS) ?? [])
    .flatMap((part) => (holdsSeveral(part) ? (part.match(BETWEEN_COMMAS) ?? []) : [part]))
    .flatMap((part) => (holdsSeveral(part) ? part.split(part.includes('>') ? /(?<=>)/ : /\s+/) : [part]))
    .map((part) => part.trim())
    .filter(Boolean);
}

/** Whether text is addresses as a mail program writes them, and not the cells of a table. */
export function isAddressList(text: string): boolean {
  const lines = text.trimStart().split(/[\r\n]+/, TABLE_LIMITS.headerSearchRows);
  const [first = ''] = lines;
  const hasHeader = lines.some((line) => !line.includes('@') && /(?<![a-z])e?mail\b(?!\.)/i.test(line));
  if (hasHeader || !first.includes('@')) return false;
  return !/[,;\t|]/.test(first) || lines.some((line) => line.includes('<') || holdsSeveral(line));
}

/** One row for each address, numbered by its line. */
export function readAddressList(text: string): TableRow[] {
  requireFewLines(text);
  const rows: TableRow[] = [];
  for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
    for (const entry of splitAddresses(line)) rows.push({ number: index + 1, cells: [entry] });
    if (rows.length > TABLE_LIMITS.rows) throw tableTooLarge();
  }
  return rows;
}
