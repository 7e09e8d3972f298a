// A small, valid file of each kind that the server reads.
import sharp from 'sharp';
import writeXlsxFile from 'write-excel-file/node';
import { frabSchedule } from '../../support/frab-schedule';

const file = (name: string, content: string | Uint8Array | object) => ({
  name,
  content:
    content instanceof Uint8Array
      ? content
      : Buffer.from(typeof content === 'string' ? content : JSON.stringify(content)),
});
export const workbook = (rows: unknown[][]) => writeXlsxFile(rows as never).toBuffer();
const csv = (rows: string[][]) => rows.map((row) => row.map((cell) => `"${cell}"`).join(',')).join('\r\n');

const [start, end] = ['2027-05-04T09:00:00+02:00', '2027-05-04T09:45:00+02:00'];
const abstract = '<p>On <a href="/rivers">rivers</a></p><ul><li>One &amp; two</li></ul>';
const person = {
  id: 7,
  code: 'ADA',
  name: 'Ada Lovelace',
  public_name: 'Ada Lovelace',
  biography: 'Counts.',
};
const talk = {
  id: 1,
  title: 'Rivers',
  date: start,
  duration: '00:45',
  room: 'Hall',
  track: 'Water',
  abstract,
};
const sheet = [
  ['ID', 'Title', 'Date', 'Start', 'End', 'Room', 'Speakers', 'Type', 'Description'],
  [
    '1',
    'Rivers',
    '2027-05-04',
    '09:00',
    '09:45',
    'Hall',
    'Ada Lovelace; Bo Li (Port)',
    'keynote',
    'On rivers',
  ],
  ['2', 'Lunch', '4 May 2027', '12:30 PM', '1:30 PM', 'Foyer', '', 'break', ''],
];

export const PROGRAMMES = [
  file(
    'frab.xml',
    frabSchedule([
      { ...talk, speakers: ['Ada Lovelace'] },
      { ...talk, id: 2, title: 'Seas' },
    ]),
  ),
  file('frab.json', {
    schedule: {
      conference: {
        ...{ acronym: 'river27', time_zone_name: 'Europe/Brussels' },
        days: [
          {
            date: '2027-05-04',
            rooms: { Hall: [{ ...talk, start: '09:00', type: 'talk', persons: [person] }] },
          },
        ],
      },
    },
  }),
  file('pretalx.json', {
    results: [
      {
        ...{ code: 'AB12', title: 'Rivers', abstract, state: 'confirmed', duration: 45, speakers: [person] },
        ...{
          submission_type: { en: 'Talk' },
          track: { en: 'Water' },
          slot: { start, end, room: { en: 'Hall' } },
        },
      },
    ],
  }),
  file('sessionize.json', {
    sessions: [
      {
        ...{
          id: '1',
          title: 'Rivers',
          description: abstract,
          speakers: ['s1'],
          categoryItems: [3],
          roomId: 2,
        },
        ...{ startsAt: '2027-05-04T09:00:00', endsAt: '2027-05-04T09:45:00', isServiceSession: false },
      },
    ],
    speakers: [{ id: 's1', fullName: 'Ada Lovelace', bio: 'Counts.', tagLine: 'Engineer' }],
    categories: [{ id: 1, title: 'Track', items: [{ id: 3, name: 'Water' }] }],
    rooms: [{ id: 2, name: 'Hall' }],
  }),
  file(
    'calendar.ics',
    `BEGIN:VCALENDAR VERSION:2.0 X-WR-TIMEZONE:Europe/Brussels
     BEGIN:VTIMEZONE TZID:Own BEGIN:STANDARD DTSTART:19701025T030000 TZOFFSETFROM:+0200 TZOFFSETTO:+0100
     RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU END:STANDARD END:VTIMEZONE
     BEGIN:VEVENT UID:1 SUMMARY:Rivers DTSTART;TZID=Own:20270504T090000 DURATION:PT45M LOCATION:Hall
     RRULE:FREQ=DAILY;COUNT=3;INTERVAL=1;BYDAY=TU,WE,TH EXDATE;TZID=Own:20270505T090000 CATEGORIES:Water END:VEVENT
     BEGIN:VEVENT UID:1 RECURRENCE-ID;TZID=Own:20270506T090000 SUMMARY:Seas DTSTART:20270506T100000Z
     DTEND:20270506T110000Z STATUS:CONFIRMED DESCRIPTION:On\\nseas END:VEVENT END:VCALENDAR`.replace(
      /\s+/g,
      '\r\n',
    ),
  ),
  file('agenda.csv', csv(sheet)),
  file('agenda.xlsx', await workbook(sheet)),
];

const list = [
  ['E-mail', 'First name', 'Last name', 'Company', 'Role', 'Status'],
  ['zoe@example.org', 'Zoë', 'Ødegård', 'Port', 'speaker', 'paid'],
  ['Bo <bo@example.org>', '', 'Li', '', 'organiser', 'paid'],
  ['cy@example.org', 'Cy', 'Young', '', '', 'cancelled'],
];

export const LISTS = [
  file('list.csv', csv(list)),
  file('list.xlsx', await workbook(list)),
  file('list.txt', 'Zoë Ødegård <zoe@example.org>; "Li, Bo" <bo@example.org>\ncy@example.org\n'),
  file('list.utf16', Buffer.from(`\ufeff${csv(list)}`, 'utf16le')),
];

export const svg = (inside: string, prologue = '') =>
  `${prologue}<svg xmlns="http://www.w3.org/2000/svg" width="400" height="300">${inside}</svg>`;
const drawing = svg('<circle cx="90" cy="80" r="70" fill="teal"/><path d="M0 0 L 400 300" stroke="red"/>');
const picture = () =>
  sharp(Buffer.from(drawing))
    .resize(64)
    .withExif({ IFD0: { Artist: 'Ada' } });

export const IMAGES = [
  file('image.svg', drawing),
  ...(await Promise.all(
    (['jpeg', 'png', 'webp', 'gif', 'avif', 'tiff'] as const).map(async (format) =>
      file(`image.${format}`, await picture().toFormat(format).toBuffer()),
    ),
  )),
];
