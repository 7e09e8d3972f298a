import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { MappingStep } from '../mapping/mapping-step';
import { decodeText as decode } from '../text/decode-text';
import { readParticipantTables } from '../registration/participant-table';
import { readInEnglish } from '../../../../test/support/in-english';
import { readSheets as read } from './read-table';

const decodeText = (bytes: Uint8Array) => decode(bytes, new MappingStep());
const readSheets = (bytes: Uint8Array) => read(bytes, new MappingStep());
const SHEET = 'xl/worksheets/sheet1.xml';
const workbook = (rows: Parameters<typeof writeXlsxFile>[0]) => writeXlsxFile(rows as never).toBuffer();
const withSheet = async (xml: string) =>
  zipSync({ ...unzipSync(await workbook([['a']] as never)), [SHEET]: strToU8(xml) });

describe('decodeText', () => {
  it.each(['utf8', 'win1252', 'utf16'])('reads short lists in %s', (encoding) => {
    for (const name of ['Zoë', 'José Muñoz', 'Søren Ødegård', 'Hélène O’Brien', 'Åsa Öberg']) {
      const text = `email;name\r\na@example.org;${name}\r\n`;
      expect(decodeText(iconv.encode(text, encoding))).toBe(text);
    }
  });

  it('drops a byte-order mark, and reads an accent that comes late', () => {
    expect(decodeText(Buffer.from('\ufeffemail'))).toBe('email');
    expect(decodeText(Buffer.from(`${'plain\n'.repeat(60_000)}Zoë`)).slice(-3)).toBe('Zoë');
  });

  it('refuses empty and binary files', () => {
    expect(() => decodeText(Buffer.alloc(0))).toThrow('tableFile.empty');
    expect(() => decodeText(Buffer.from('89504e470d0a1a0a00000000', 'hex'))).toThrow('tableFile.unreadable');
  });
});

describe('reading a table', () => {
  it.each([',', ';', '\t', '|'])(
    'finds the header under titles, with %j between cells',
    async (separator) => {
      const lines = [
        'Guests, May 2027',
        '',
        'Name~E-Mail Address',
        '"Doe, Jo"~ jo@example.org ',
        '~',
        'Al~al@example.org',
      ];
      const file = Buffer.from(lines.join('\r\n').replaceAll('~', separator));
      const [table] = await readParticipantTables(file, new MappingStep());
      expect(table.fields).toEqual(['name', 'email']);
      expect(table?.rows).toEqual([
        { number: 4, cells: ['Doe, Jo', 'jo@example.org'] },
        { number: 6, cells: ['Al', 'al@example.org'] },
      ]);
    },
  );

  it('marks the row of a quotation mark that would swallow the rest, and refuses a file full of them', async () => {
    const [sheet] = await readSheets(Buffer.from('email,name\na@example.org,"Al\nb@example.org,Bo'));
    expect(sheet?.rows.slice(1)).toEqual([
      { number: 2, cells: ['a@example.org', 'Al'], broken: true },
      { number: 3, cells: ['b@example.org', 'Bo'] },
    ]);
    await expect(readInEnglish(readSheets(Buffer.from('a,"b" c\n'.repeat(30))))).rejects.toThrow('Row 21');
  });

  it('reads a workbook with its row numbers and dates', async () => {
    const when = { value: new Date('2027-05-04T09:30:00Z'), format: 'dd/mm/yyyy hh:mm' };
    const [sheet] = await readSheets(await workbook([['Title'], [], ['Zoë', 7, when]] as never));
    expect(sheet?.rows[1]).toEqual({ number: 3, cells: ['Zoë', '7', '2027-05-04 09:30:00'] });
  });

  it('refuses far-apart cells, too many rows, and damaged workbooks', async () => {
    const far =
      '<worksheet><sheetData><row r="900000"><c r="ZZ900000"><v>1</v></c></row></sheetData></worksheet>';
    await expect(readInEnglish(readSheets(await withSheet(far)))).rejects.toMatchObject({ status: 413 });
    await expect(readInEnglish(readSheets(Buffer.from('a\n'.repeat(250_001))))).rejects.toMatchObject({
      status: 413,
    });
    await expect(readInEnglish(readSheets((await withSheet(far)).slice(0, 200)))).rejects.toMatchObject({
      status: 422,
    });
  });

  it('refuses a part that unpacks to too much, whatever size it declares', async () => {
    const declaring = (size: number) => {
      const archive = Buffer.from(zipSync({ [SHEET]: new Uint8Array(1_000_000) }));
      archive.writeUInt32LE(size, archive.lastIndexOf('PK\x01\x02') + 24);
      return archive;
    };
    await expect(readInEnglish(readSheets(declaring(2 ** 31)))).rejects.toMatchObject({ status: 413 });
    await expect(readInEnglish(readSheets(declaring(10)))).rejects.toMatchObject({ status: 422 });
  });
});
