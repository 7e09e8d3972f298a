import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import type { ImportMapping } from '@core/types/import-mapping';
import { LANGUAGES } from '@core/types/messages/languages';
import { awkwardFiles } from '../../../../test/support/awkward-files';
import { phrasesInEnglish } from '../../../../test/support/in-english';
import { MAY_FORUM, span } from '../../../../test/support/programmes';
import { implausibleTimes } from '../agenda-import/formats/implausible-times';
import { readProgramme } from '../agenda-import/formats/read-programme';
import { english, wordingFor } from '../i18n/wording-for';
import { readParticipantList } from '../registration/read-participant-list';
import { writeCsv } from '../tables/write-csv';
import { withoutAddress } from '../text/public-name';
import type { MappingStep } from './mapping-step';
import { tryReading } from './read-mapped';
import { wordUnderstood } from './word-understood';

async function reading<Result>(read: (step: MappingStep) => Promise<Result>, mapping?: ImportMapping) {
  const { result, understood } = await tryReading(read, mapping);
  const asked = understood.questions.map(({ id, answer }) => `${id}=${answer}`);
  return { ...(result && phrasesInEnglish(result)), ...wordUnderstood(understood, english), asked };
}
const agenda = (file: string | Buffer, mapping?: ImportMapping, forum = {}) =>
  reading((step) => readProgramme(Buffer.from(file), { ...MAY_FORUM, ...forum }, step), mapping);
const list = (file: string | Buffer, mapping?: ImportMapping) =>
  reading((step) => readParticipantList(Buffer.from(file), undefined, step, ['Rivers']), mapping);
const iso = (at: number) => new Date(at).toISOString().replace('.000', '');

const ENCODINGS = { 'list-cp1250-polish.csv': 'windows-1250', 'list-cp1251-russian.csv': 'windows-1251' };

test.each(awkwardFiles)('$name', async ({ name, kind, buffer, lastDay, mayAsk, expect: expected }) => {
  const mapping = { answers: { encoding: ENCODINGS[name] ?? '' } };
  const read = await (kind === 'agenda' ? agenda(buffer, {}, { endDate: lastDay }) : list(buffer, mapping));
  const sessions = read.entries?.map(({ title, start, end, room, speakers }) => ({
    ...{ title, room, start: iso(start), end: iso(end) },
    speakers: speakers.map((speaker) => speaker.name),
  }));
  expect(sessions ?? read.people).toMatchObject(expected);
  if (!mayAsk) expect(read.asked).toEqual([]);
});

describe('a programme’s questions', () => {
  const day = (rows: string, head = 'Start,End') =>
    [`Date,Title,${head}`, ...rows.split('|').map((row) => `2027-05-04,Talk,${row}`)].join('\n');

  test.each([
    [
      day('11:30,1:00|4:00,5:00|7:00,9:00'),
      'afternoon=pm',
      '09:30 +90,14:00 +60,17:00 +120',
      'am',
      '02:00 +60,05:00 +120',
    ],
    [day('14:00,15:00|2:00,3:00'), 'afternoon=am', '12:00 +60,00:00 +60', 'pm', '12:00 +60,12:00 +60'],
    [day('9:00,10:00,30', 'Start,End,Length'), 'endOrLength=end', '07:00 +60', 'length', '07:00 +30'],
    [day('9:00|9:20', 'Start'), 'missingEnd=next', '07:00 +20', 'nextOrHour', '07:00 +20,07:20 +60'],
    [day('9:00,|9:20,9:30'), 'missingEnd=skip', '07:20 +10', 'next', '07:00 +20,07:20 +10'],
    [`${day('9:00,9:30')}\n,Next,10:00,10:30`, 'blankDate=above', '07:00 +30,08:00 +30', 'skip', '07:00 +30'],
    ['Title,Start,End\nTalk,9:00,9:30', 'day:=skip', '', '2027-05-04', '07:00 +30'],
  ])('%j', async (file, asked, assumed, answer, answered) => {
    const times = ({ entries = [] }) => entries.map((entry) => span(entry).slice(6)).join();
    const first = await agenda(file);
    expect([first.asked, times(first)]).toEqual([[asked], assumed]);
    expect(first.remarks[0]).toContain('Assumed: ');
    const second = await agenda(file, { answers: { [asked.split('=')[0]]: answer } });
    expect([times(second), second.remarks]).toEqual([answered, []]);
  });

  test.each([
    ['Ada Ek, TU Delft, Bo Lind, Harbour Institute', '', 'Ada Ek/TU Delft,Bo Lind/Harbour Institute'],
    ['Ada Ek, Harbour Institute, Oslo; Bo Lind', '', 'Ada Ek/Harbour Institute, Oslo,Bo Lind/null'],
    ['Ada Ek, Bo Lind', '', 'Ada Ek/null,Bo Lind/null'],
    ['Ada Ek, Ek Marine', 'organisation', 'Ada Ek/Ek Marine'],
    ['Ek, Ada; Lind, Bo', 'surname', 'Ada Ek/null,Bo Lind/null'],
  ])('the speakers %j', async (cell, speakerCommas, expected) => {
    const file = day(`9:00,9:30,"${cell}"`, 'Start,End,Speakers');
    const { entries, questions } = await agenda(file, { answers: { speakerCommas } });
    expect(entries[0].speakers.map(({ name, organisation }) => `${name}/${organisation}`).join()).toBe(
      expected,
    );
    expect(questions).toMatchObject([{ id: 'speakerCommas' }]);
  });

  test.each([
    ['Start UTC+1', '08:00'],
    ['Start (CEST)', '07:00'],
    ['Start (PT)', '16:00'],
    ['Start (Asia/Tokyo)', '00:00'],
  ])('the zone in %s', async (header, start) => {
    const { entries } = await agenda(day('9:00,9:30', `${header},End`));
    expect(entries.map(span)).toEqual([`05-04 ${start} +30`]);
  });

  test('an odd hour or length is imported with a remark', async () => {
    const programme = await agenda(day('03:00,04:00|07:00,22:00'));
    expect(phrasesInEnglish(implausibleTimes(programme, MAY_FORUM), MAY_FORUM.timezone)).toEqual([
      expect.stringMatching(/at night: 1, such as “Talk” at 03:00/),
      expect.stringMatching(/unusual length: 1, such as “Talk” with 15/),
    ]);
  });

  test('unknown headers wait for the organiser, and are not taken for a grid', async () => {
    const file = 'Date;Time;Aihe;Puhuja\n2027-05-04;9:00-9:30;Knots;Ada Ek';
    expect(await agenda(file)).toMatchObject({
      needs: expect.stringContaining('title'),
      asked: ['layout=null'],
    });
    expect(await agenda('Start,End,Room,Track\n9:00,9:30,Hall A,Water')).toMatchObject({
      needs: expect.stringContaining('title'),
      asked: [],
    });
    const { entries, remarks } = await agenda(file, {
      columns: { aihe: 'title' },
      answers: { layout: 'list' },
    });
    expect([entries[0].title, remarks]).toEqual(['Knots', ['Columns that are not used: Puhuja.']]);
  });

  test('a grid with a blank corner, a day in the sheet’s name and a merged cell', async () => {
    const data = [
      [null, 'Room 1', 'Room 2'],
      ['9:00-10:00', { value: 'Knots\nBring rope.', rowSpan: 2 }, 'Sails'],
      ['10:00-11:00', null, '-'],
    ];
    const { entries } = await agenda(await writeXlsxFile([{ sheet: 'Day 2', data }]).toBuffer());
    expect(
      entries.map((entry) => `${entry.title} ${entry.room} ${span(entry)} ${entry.description}`),
    ).toEqual(['Knots Room 1 05-05 07:00 +120 Bring rope.', 'Sails Room 2 05-05 07:00 +60 ']);
  });

  test('a grid with times across the top, on two days or with a merged cell', async () => {
    const sessions = ({ entries = [] }) =>
      entries.map((entry) => `${entry.title} ${entry.room} ${span(entry)}`);
    const file = [
      '2027-05-04\nRoom,9:00-10:00,10:00-10:30\nHall A,Knots,Tides\nHall B,,Sails',
      '2027-05-05\nRoom,11:00-12:00,12:00-13:00\nHall B,Ropes,-',
    ].join('\n');
    const read = await agenda(file);
    expect(read.asked).toEqual(['layout=grid']);
    expect(sessions(read)).toEqual([
      'Knots Hall A 05-04 07:00 +60',
      'Tides Hall A 05-04 08:00 +30',
      'Sails Hall B 05-04 08:00 +30',
      'Ropes Hall B 05-05 09:00 +60',
    ]);
    expect((await agenda(file, { answers: { layout: 'list' } })).needs).toContain('title');
    expect((await agenda('Knots,9:00,10:00\nSails,10:00,11:00')).asked).toEqual([]);

    const data = [
      [null, '9:00-10:00', '10:00-11:00'],
      ['Room 1', { value: 'Knots', columnSpan: 2 }, null],
      ['Room 2', null, 'Sails'],
    ];
    expect(sessions(await agenda(await writeXlsxFile([{ sheet: 'Day 2', data }]).toBuffer()))).toEqual([
      'Knots Room 1 05-05 07:00 +120',
      'Sails Room 2 05-05 08:00 +60',
    ]);
  });

  test('an export with a row for each speaker gives one session', async () => {
    const { entries } = await agenda(
      day('9:00,9:30,Ada,Ek|9:00,9:30,Bo,Lind', 'Start,End,FirstName,LastName'),
    );
    expect(entries).toMatchObject([{ speakers: [{ name: 'Ada Ek' }, { name: 'Bo Lind' }] }]);
  });
});

test('one bad line costs one entry at most', async () => {
  const event = (title: string, line: string) =>
    `BEGIN:VEVENT\nSUMMARY:${title}\n${line}\nDTSTART:20270504T090000Z\nDURATION:PT1H\nEND:VEVENT\n`;
  const calendar = await agenda(
    `BEGIN:VCALENDAR\nX-BAD;\n${event('A', 'stray words')}${event('B', 'BEGIN:VALARM')}${event('C', 'X-A;B="c')}${event('D', 'UID:d')}END:VCALENDAR`,
  );
  expect(calendar).toMatchObject({
    entries: [{ title: 'A' }, { title: 'D' }],
    skipped: [
      { title: 'B', faulty: true },
      { title: 'C', faulty: true },
    ],
  });
  expect(calendar.notes).toContain('The line “stray words” cannot be read, and was passed over.');
  expect(await list('email,name\na@example.org,"Al\nb@example.org,"Bo"')).toMatchObject({
    people: [{ row: 3, name: 'Bo' }],
    problems: [{ row: 2, reason: expect.stringContaining('quotation mark') }],
  });
});

test('an e-mail address never becomes a public name', async () => {
  const { entries, notes } = await agenda(
    'Title,Start,End,Speakers\nTalk,2027-05-04 9:00,9:30,al@example.org; Bo Lind (bo@example.org)',
  );
  expect(entries[0].speakers).toMatchObject([{ name: 'Bo Lind', email: 'bo@example.org' }]);
  expect(notes).toEqual(['Row 2: a speaker has an e-mail address but no name, and was left out.']);
  expect((await list('email,name\na@example.org,a@example.org')).people).toMatchObject([{ name: null }]);
  fc.assert(
    fc.property(
      fc.string(),
      fc.emailAddress(),
      fc.constantFrom('<_>', '(_)', ' _'),
      (name, address, form) => {
        expect(withoutAddress(`${name} ${form.replace('_', () => address)}`).name).not.toContain(address);
      },
    ),
    { seed: 16, numRuns: 200 },
  );
});

describe('a list', () => {
  test('names its encoding and the names that it affects', async () => {
    const { questions, remarks } = await list(iconv.encode('email;name\na@example.org;张伟', 'gbk'));
    expect(questions[0].options).toContainEqual({ value: 'gb18030', label: 'Chinese (gb18030): 张伟' });
    expect(questions[0]).toMatchObject({ answer: 'windows-1252', examples: ['ÕÅÎ°'] });
    expect(remarks[0]).toContain('Assumed: Western European (windows-1252)');
  });

  test.each([
    ['Stand', 'Confirmed', 'Withdrawn', 'status', 1],
    ['Cancelled', 'no', 'yes', 'status', 1],
    ['Visa', 'Approved', 'Pending', 'other', 2],
  ])('asks whether %s is a ticket status', async (header, first, second, answer, count) => {
    const { people, questions } = await list(
      `email,${header}\na@example.org,${first}\nb@example.org,${second}`,
    );
    expect([questions[0].answer, people.length]).toEqual([answer, count]);
  });

  test('names a second sheet, and reads it when it is chosen', async () => {
    const file = await writeXlsxFile([
      { sheet: 'Guests', data: [['Email', 'Name'], ['a@example.org']] },
      { sheet: 'Late', data: [['Email'], ['b@example.org']] },
    ]).toBuffer();
    expect((await list(file)).remarks).toEqual(['Sheets that are not read: Late.']);
    expect((await list(file, { sheets: { Late: true } })).people).toHaveLength(2);
  });

  test.each(Object.keys(LANGUAGES))('exported by the app in %s imports again', async (language) => {
    const { t } = wordingFor(language);
    const head = ['email', 'role', 'name', 'jobTitle', 'organisation'].map((name) => t(`csv.${name}`));
    const roles = ['participant', 'speaker', 'partner', 'organiser'];
    const rows = roles.map((role) => [
      `${role}@example.org`,
      t('log.role', { role }),
      'Ada Ek',
      'Pilot',
      '+Plus',
    ]);
    const { people, notes } = await list([...writeCsv(head, [rows], ';')].join(''));
    expect([people, notes]).toMatchObject([
      roles.map((role) => ({ role, name: 'Ada Ek', title: 'Pilot', organisation: '+Plus' })),
      [],
    ]);
  });
});
