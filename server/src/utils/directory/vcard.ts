export interface Contact {
  displayName: string;
  title: string | null;
  organisation: string | null;
  email: string;
  note: string;
}

const LINE_BYTES = 75;

const escaped = (text: string): string =>
  text
    .replace(/[\\,;]/g, '\\$&')
    .replace(/\r\n|[\r\n\u0085\u2028\u2029]/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');

/** Breaks a long line between characters, never inside one. */
function folded(line: string): string {
  let result = '';
  let bytes = 0;
  for (const character of line) {
    const size = Buffer.byteLength(character);
    if (bytes + size > LINE_BYTES) {
      result += '\r\n ';
      bytes = 1;
    }
    result += character;
    bytes += size;
  }
  return result;
}

/** vCard 3.0 (RFC 2426), which phones' address books and Outlook all read. */
export function toVcard({ displayName, title, organisation, email, note }: Contact): string {
  // Address books need a structured name. With the last word as the family name, it reads as it was typed.
  const lastSpace = displayName.lastIndexOf(' ');
  const given = lastSpace < 0 ? displayName : displayName.slice(0, lastSpace);
  const family = lastSpace < 0 ? '' : displayName.slice(lastSpace + 1);
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `FN:${escaped(displayName)}`,
    `N:${escaped(family)};${escaped(given)};;;`,
    ...(title ? [`TITLE:${escaped(title)}`] : []),
    ...(organisation ? [`ORG:${escaped(organisation)}`] : []),
    `EMAIL;TYPE=INTERNET:${escaped(email)}`,
    `NOTE:${escaped(note)}`,
    'END:VCARD',
  ]
    .map((line) => `${folded(line)}\r\n`)
    .join('');
}
