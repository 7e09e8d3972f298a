import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { MAY_FORUM, readText, span } from '../../../../../test/support/programmes';
import { MappingStep } from '../../mapping/mapping-step';
import { readProgramme } from './read-programme';
import { agendaTemplate } from './template';

const outcome = async (csv: string) => {
  const { entries, skipped } = await readText(csv);
  return [...entries.map(span), ...skipped.map(({ reason }) => reason)];
};

test.each([
  '2027-05-04',
  '2027/5/4',
  '20270504',
  '4.5.2027',
  '04.05.27',
  '4 May 2027',
  '04-May-27',
  'Tuesday, May 4th, 2027',
  'Di., 4. Mai 2027',
  'mardi 4 mai 2027',
  '4 de mayo de 2027',
  '2027年5月4日',
  'Tue 4 May',
  'May 4',
  'Tuesday',
  'Day 1',
  '46511',
  '2027-05-04 00:00:00',
])('the date %s', async (date) => {
  expect(await outcome(`Title,Date,Start,End\nTalk,"${date}",14:00,15:30`)).toEqual(['05-04 12:00 +90']);
});

test.each([
  ['2:00 PM', '3:30 p.m.'],
  ['14.00', '15.30'],
  ['14h', '15h30'],
  ['14:00 Uhr', '1530'],
  ['2pm', '15:30:00'],
  ['14:00-15:30', ''],
  ['2–3:30 pm', ''],
  ['14:00 to 15:30', ''],
  ['0.583333', '0.645833'],
  ['12:00Z', '13:30'],
  ['2027-05-04T08:00:00-04:00', '2027-05-04T13:30:00.000Z'],
  ['May 4, 2027 at 2:00 PM', '2027-05-04 15:30'],
  ['13:00 UTC+1', '14:30'],
  ['46511.583333', '46511.645833'],
])('from %s to %s', async (start, end) => {
  expect(await outcome(`Title,Date,Start,End\nTalk,2027-05-04,"${start}","${end}"`)).toEqual([
    '05-04 12:00 +90',
  ]);
});

test.each([
  ['Duration', '90'],
  ['Length (min)', '90 min'],
  ['Duration', '1:30'],
  ['Dauer', '1h30'],
  ['Duration', '1,5 hours'],
  ['Duration (hours)', '1.5'],
])('%s %s', async (header, length) => {
  expect(await outcome(`Session;When;${header}\nTalk;2027-05-04 14:00;${length}`)).toEqual([
    '05-04 12:00 +90',
  ]);
});

test('nights, and times that cannot be used', async () => {
  const rows = [
    '2027-05-04,23:00,01:00',
    '2027-05-04,22:00,24:00',
    ',46512,46512.0625',
    '2027-05-04,11:30,1:00',
    '2027-05-04,TBA,TBA',
    '2027-02-30,9:00,10:00',
    ',9:00,10:00',
    '2027-05-04,,',
    '2027-05-04,9:00,',
  ];
  expect(await outcome(['Title,Date,Start,End', ...rows.map((row) => `Talk,${row}`)].join('\n'))).toEqual([
    '05-04 21:00 +120',
    '05-04 20:00 +120',
    '05-04 22:00 +90',
    'It ends before it starts.',
    'Its start “2027-05-04 TBA” cannot be read.',
    'Its start “2027-02-30 9:00” cannot be read.',
    'It has no date.',
    'It has no start time.',
    'It has no end time or length.',
  ]);
});

test('ambiguous dates get a question, never a guess', async () => {
  const csv = 'Title,Start,End\nTalk,04/05/2027 09:00,10:00';
  await expect(readText(csv)).rejects.toMatchObject({
    code: 'ambiguous_dates',
    details: { fields: { dateOrder: 'Row 2: is “04/05/2027 09:00” 4 May or 5 Apr?' } },
  });
  expect((await readText(csv, { dateOrder: 'dmy' })).entries.map(span)).toEqual(['05-04 07:00 +60']);
  expect((await readText(csv, { dateOrder: 'mdy' })).entries.map(span)).toEqual(['04-05 07:00 +60']);
  expect(await outcome(`${csv}\nLater,04/13/2027 09:00,10:00`)).toEqual([
    '04-05 07:00 +60',
    '04-13 07:00 +60',
  ]);
  await expect(readText(`${csv}\nA,04/13/2027 09:00,10:00\nB,13/04/2027 09:00,10:00`)).rejects.toThrow(
    /Row 2/,
  );
});

test('Sched’s export', async () => {
  const { entries, skipped } = await readText(
    [
      'event_key,active,name,event_start,event_end,event_type,event_subtype,description,invite_only,venue,id,speakers,moderators',
      '7,Y,Q&amp;A,2027-05-04 20:00:00,2027-05-06 01:00:00,Tech,Panel,<p>Ask.</p>,N,Aula,9f,"Al &quot;Fish&quot; Po, Bo Hill, Jr.",Cy Dee',
      '8,N,Secret,2027-05-04 20:00:00,2027-05-04 21:00:00,Tech,,,N,,a0,,',
      '9,Y,Staff dinner,2027-05-04 20:00:00,2027-05-04 21:00:00,Food,,,Y,,a1,,',
    ].join('\n'),
  );
  expect(entries).toMatchObject([
    { key: '7', title: 'Q&A', track: 'Tech', type: 'panel', room: 'Aula', description: 'Ask.' },
  ]);
  expect(entries.map(span)).toEqual(['05-04 18:00 +1740']);
  expect(entries[0]?.speakers.map(({ name }) => name)).toEqual(['Al "Fish" Po', 'Bo Hill, Jr.', 'Cy Dee']);
  expect(skipped).toMatchObject([
    { where: 'Row 3', faulty: false },
    { where: 'Row 4', reason: 'The file marks it as private.' },
  ]);
});

test('ids and tracks have one spelling, and no length or time is made up', async () => {
  const rows = [
    '12.0;A;2027-05-04 9:00;30;Water',
    '13;B;2027-05-04 9:00;30;WATER',
    '14;C;2027-05-04 9:00;1.000;',
    '15;D;2027-05-04;30;',
  ];
  const { entries, skipped } = await readText(['ID;Title;Start;Duration;Track', ...rows].join('\n'));
  expect(entries.map(({ key, track }) => `${key} ${track}`)).toEqual(['12 Water', '13 Water']);
  expect(skipped.map(({ reason }) => reason)).toEqual([
    'Its length “1.000” cannot be read.',
    'It has no start time.',
  ]);
});

test('our template', async () => {
  const { entries, skipped } = await readText(agendaTemplate('2027-05-04'));
  expect(entries.map(({ type }) => type)).toEqual(['keynote', 'break', 'panel']);
  expect(entries[2]?.speakers).toMatchObject([{ email: 'ada@example.org' }, { email: 'ben@example.org' }]);
  expect(skipped).toMatchObject([{ reason: 'The file marks it as “draft”.' }]);
});

test('the template is written like the exports: marked as UTF-8, with semicolons inside quotation marks', () => {
  const lines = agendaTemplate('2027-05-04').split('\r\n');
  expect(lines[0]).toMatch(/^\ufeffID,Title,Date,/);
  expect(lines[3]).toContain(
    '3,Example: panel,2027-05-04,10:15,11:00,Main hall,Policy,panel,"Ada Example; Ben Example","ada@example.org; ben@example.org",',
  );
});

test('a sheet as people type it: a title, day headings, empty rows and Excel’s encoding', async () => {
  const text =
    'Programm;;;\r\n4. Mai 2027;;;\r\nUhrzeit;Titel*;Raum;Referent 1;Referent 2\r\n9:00 - 9:45;Grüße aus Köln;Säulenhalle;Jörg Öz <JO@example.org>;Li Wei and Al Po\r\n;;;\r\nMittwoch, 5. Mai;;;\r\n12:00 - 13:00;Lunch;;TBA';
  const { entries, skipped } = await readText(Buffer.from(text, 'latin1'));
  expect([entries.map(span), skipped]).toEqual([['05-04 07:00 +45', '05-05 10:00 +60'], []]);
  expect(entries).toMatchObject([
    {
      title: 'Grüße aus Köln',
      room: 'Säulenhalle',
      speakers: [{ name: 'Jörg Öz', email: 'jo@example.org' }, { name: 'Li Wei' }, { name: 'Al Po' }],
    },
    { type: 'break', speakers: [] },
  ]);
});

test('a workbook with real dates, a sheet for each day and one of notes', async () => {
  const moment = (iso: string) => ({ value: new Date(`${iso}Z`), format: 'dd/mm/yyyy hh:mm' });
  const day = (start: string, end: string) => ({
    data: [
      ['Title', 'Start', 'End'],
      ['Talk', moment(start), moment(end)],
    ],
  });
  const bytes = await writeXlsxFile([
    { data: [['Read me']] },
    day('2027-05-04T23:00', '2027-05-05T00:00'),
    day('2027-05-06T00:00', '2027-05-06T00:30'),
  ]).toBuffer();
  const step = new MappingStep();
  const { entries } = await readProgramme(bytes, MAY_FORUM, step);
  expect(entries.map(span)).toEqual(['05-04 21:00 +60', '05-05 22:00 +30']);
  expect(step.understood.sheets.map(({ used }) => used)).toEqual([false, true, true]);
});

test('a participant list is not taken for a programme', () =>
  expect(readText('Name,Email\nLi Wei,li@example.org')).rejects.toThrow(
    /needs a header row with Title, Start and End/,
  ));
