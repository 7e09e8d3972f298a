import { existsSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { Refusal } from '@core/types/errors';
import { readInEnglish } from '../../../../test/support/in-english';
import { readParticipantList } from './read-participant-list';

const read = (...lines: string[]) => readInEnglish(readParticipantList(Buffer.from(lines.join('\n'))));
const emailsOf = (list: { people: { email: string }[] }) => list.people.map(({ email }) => email);

describe('a participant list', () => {
  it('tidies addresses, and names each skipped row with its reason', async () => {
    const list = await read(
      'Email,Role,Name',
      ' Ada@Example.ORG ,,',
      'Bo Ek <bo@example.org>,Sponsor,',
      'mailto:cy@example.org\u200b,wizard,Cy',
      'nobody,,',
      ',,Di',
      'ada@example.org,speaker,Ada',
    );
    expect(list.people).toMatchObject([
      { email: 'ada@example.org', role: 'speaker', name: 'Ada' },
      { email: 'bo@example.org', role: 'partner', name: 'Bo Ek' },
      { email: 'cy@example.org', role: null },
    ]);
    expect(list.problems).toEqual([
      { row: 5, value: 'nobody', reason: 'This is not an e-mail address.' },
      { row: 6, value: 'Di', reason: 'The row has no e-mail address.' },
      { row: 7, value: 'ada@example.org', reason: 'The same address is in row 2.' },
    ]);
    expect(list.notes).toMatchObject([{ row: 4, reason: expect.stringContaining('"wizard" is not a role') }]);
  });

  it("reads a German Excel's CSV under a title that holds an address", async () => {
    const text =
      'Export von jo@example.org\r\n\r\nVorname;Name;E-Mail;Firma\r\nJürgen;Weiß;j@example.org;Bär, Sohn\r\n';
    const list = await readParticipantList(iconv.encode(text, 'win1252'));
    expect(list.people).toMatchObject([{ row: 4, name: 'Jürgen Weiß', organisation: 'Bär, Sohn' }]);
  });

  it('finds the list on the second sheet of a workbook', async () => {
    const sheets = [
      { sheet: 'Notes', data: [['Read me']] },
      {
        sheet: 'Guests',
        data: [
          ['Full name', 'E-mail address'],
          ['Zoë', 'zoe@example.org'],
        ],
      },
    ];
    const list = await readParticipantList(await writeXlsxFile(sheets).toBuffer());
    expect(list.people).toMatchObject([{ email: 'zoe@example.org', name: 'Zoë' }]);
  });

  it.each([
    'a@example.org\nb@example.org\n\nc@example.org',
    'a@example.org, b@example.org c@example.org',
    '"Ek, Al" <a@example.org>, Bo <b@example.org>,\nc@example.org',
    'Ek, Al <a@example.org>; Ek, Bo <b@example.org>; c@example.org;',
    'Al\ta@example.org\nBo\tb@example.org\nCy\tc@example.org',
  ])('reads pasted addresses: %j', async (text) => {
    const list = await read(text);
    expect(emailsOf(list)).toEqual(['a@example.org', 'b@example.org', 'c@example.org']);
    expect(list.problems).toEqual([]);
  });

  it('gives a pretix ticket without an address to its buyer, and leaves a Tito one unassigned', async () => {
    const pretix = await read(
      'Order code,Position ID,Status,Email,Attendee name,Attendee email',
      'A,1,paid,buyer@example.org,Al,al@example.org',
      'A,2,paid,buyer@example.org,Bo,',
      'B,1,expired,cy@example.org,Cy,',
      'C,1,pending,di@example.org,Di,',
    );
    expect([pretix.source, emailsOf(pretix), pretix.cancelled]).toEqual([
      'pretix',
      ['al@example.org', 'buyer@example.org'],
      ['cy@example.org'],
    ]);
    const tito = await read(
      'Order Email,Ticket Email,Void Status',
      'buyer@example.org,,',
      'buyer@example.org,al@example.org,',
      'buyer@example.org,bo@example.org,true',
    );
    expect([tito.source, emailsOf(tito), tito.cancelled]).toEqual([
      'Tito',
      ['al@example.org'],
      ['bo@example.org'],
    ]);
  });

  it('does not call someone cancelled who holds another ticket', async () => {
    const list = await read(
      'Order #,First Name,Last Name,Email,Attendee Status,Job Title',
      '1,Al,Ek,al@example.org,Not Attending,',
      '2,Al,Ek,al@example.org,Checked In,Chef',
    );
    expect(list).toMatchObject({
      source: 'Eventbrite',
      cancelled: [],
      people: [{ name: 'Al Ek', title: 'Chef' }],
    });
  });

  it('takes only approved Luma guests', async () => {
    const rows = ['approved', 'waitlist', 'invited', 'something_new'].map(
      (word) => `,${word}@example.org,${word}`,
    );
    expect(emailsOf(await read('api_id,email,approval_status', ...rows))).toEqual(['approved@example.org']);
  });

  it("finds addresses under a form's own question, and makes no organiser from an answer", async () => {
    const form = Buffer.from(
      'Timestamp,Where can we write?,Your role\n1/4/2027,a@example.org,Organiser\n,b@example.org,Speaker',
    );
    expect((await readParticipantList(form)).people.map(({ role }) => role)).toEqual([null, null]);
    const chosen = await readInEnglish(readParticipantList(form, { role: 2 }));
    expect(chosen.people.map(({ role }) => role)).toEqual([null, 'speaker']);
    expect(chosen.notes[0]?.reason).toContain('Only a column named "role"');
  });

  it('refuses a chosen column that the file does not have', async () => {
    const file = Buffer.from('email,kind\nada@example.org,speaker\n');
    expect((await readParticipantList(file, { role: 1 })).people).toMatchObject([{ role: 'speaker' }]);
    await expect(readInEnglish(readParticipantList(file, { role: 2 }))).rejects.toThrow(
      "the file's are 0 to 1",
    );
  });

  it('stores a name the same however its accents are encoded', async () => {
    const list = await read('email,name', 'zoe@example.org,Zoe\u0308\u200b  Ek');
    expect(list.people[0]?.name).toBe('Zo\u00eb Ek');
  });

  it('refuses a file without addresses', async () => {
    await expect(read('name,role', 'Al,speaker')).rejects.toMatchObject({
      text: expect.stringContaining('needs a column named "email"'),
    });
  });

  it('gives storable text or a refusal for any input', async () => {
    const piece = fc.oneof(
      fc.constantFrom(',', ';', '\n', '"', '<', '>', '\0', 'a@example.org', 'email,name\n'),
      fc.string({ unit: 'binary' }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece, { maxLength: 30 }), async (pieces) => {
        const result = await read(pieces.join('')).catch((error: unknown) => error);
        if (result instanceof Error) expect(result).toBeInstanceOf(Refusal);
        else expect(JSON.stringify(result)).not.toMatch(/\\u0000|\\ud[89a-f]/);
      }),
      { seed: 11, numRuns: 150 },
    );
  });
});

const EXPORTS = '../shared/participants';

describe.skipIf(!existsSync(EXPORTS))('exports of registration services', () => {
  it('import to their expected results', async () => {
    const expected = JSON.parse(readFileSync(`${EXPORTS}/expected.json`, 'utf8'));
    for (const file of Object.keys(expected)) {
      const list = await readParticipantList(readFileSync(`${EXPORTS}/${file}`));
      expect({ emails: emailsOf(list), skipped: list.problems.length }, file).toEqual(expected[file]);
    }
  });
});
