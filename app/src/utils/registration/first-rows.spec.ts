import { expect, test } from 'vitest';
import { firstRows } from './first-rows';

const LIST = 'Guests\n\nName;Mail\nZoë;zoe@example.org\n';
const cellsOf = (bytes: Uint8Array) => firstRows(bytes).map(({ cells }) => cells);

test.each([
  ['UTF-8', Buffer.from(`\ufeff${LIST}`)],
  ['UTF-16', Buffer.from(`\ufeff${LIST}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\ufeff${LIST}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(LIST, 'latin1')],
])('reads %s, with the row numbers that Excel shows', (_, bytes) => {
  expect(firstRows(bytes)).toEqual([
    { number: 1, cells: ['Guests'] },
    { number: 3, cells: ['Name', 'Mail'] },
    { number: 4, cells: ['Zoë', 'zoe@example.org'] },
  ]);
});

test('stops after five rows, so a cut in a later cell or character does no harm', () => {
  const bytes = Buffer.from(`${'é,b\n'.repeat(6)}"cut é`).subarray(0, -1);
  expect(cellsOf(bytes)).toEqual(Array(5).fill(['é', 'b']));
});

test('gives nothing for a workbook, and shows a row whose quotation mark is never closed', () => {
  expect(cellsOf(Buffer.from('PK\x03\x04\x14\0\0\0'))).toEqual([]);
  expect(cellsOf(Buffer.from('a,"b\nc,d'))).toEqual([
    ['a', 'b'],
    ['c', 'd'],
  ]);
});
