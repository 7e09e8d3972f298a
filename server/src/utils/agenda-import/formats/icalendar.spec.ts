import { expect, test } from 'vitest';
import { readText, span } from '../../../../../test/support/programmes';

const calendar = (...parts: string[]) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', ''].join('\r\n');
const event = (lines: string, uid = 'a@example.org') =>
  ['BEGIN:VEVENT', `UID:${uid}`, 'SUMMARY:Talk', ...lines.split(' '), 'END:VEVENT'].join('\r\n');

const OUTLOOK_ZONE = [
  ...['BEGIN:VTIMEZONE', 'TZID:Pacific'],
  ...[
    'BEGIN:STANDARD',
    'DTSTART:16011104T020000',
    'RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11',
    'TZOFFSETFROM:-0700',
    'TZOFFSETTO:-0800',
    'END:STANDARD',
  ],
  ...[
    'BEGIN:DAYLIGHT',
    'DTSTART:16010311T020000',
    'RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3',
    'TZOFFSETFROM:-0800',
    'TZOFFSETTO:-0700',
    'END:DAYLIGHT',
  ],
  'END:VTIMEZONE',
];
const NINE = 'DTSTART;TZID=Europe/Brussels:20270504T090000 DURATION:PT1H';

test.each([
  ['UTC', 'DTSTART:20270504T090000Z DTEND:20270504T093000Z', ['05-04 09:00 +30']],
  ['a floating time', 'DTSTART:20270504T090000 DURATION:PT1H30M', ['05-04 07:00 +90']],
  [
    'an IANA zone with no definition',
    'DTSTART;TZID=Asia/Tokyo:20270504T090000 DTEND:20270504T010000Z',
    ['05-04 00:00 +60'],
  ],
  [
    'a prefixed zone',
    'DTSTART;TZID=/mozilla.org/2007/Asia/Tokyo:20270504T090000 DURATION:PT1H',
    ['05-04 00:00 +60'],
  ],
  ['a zone that the file defines', 'DTSTART;TZID=Pacific:20270504T090000 DURATION:PT1H', ['05-04 16:00 +60']],
  ['one whole day', 'DTSTART;VALUE=DATE:20270504', ['05-03 22:00 +1440']],
  ['days across a clock change', 'DTSTART:20270327 DTEND:20270329', ['03-26 23:00 +2820']],
  ['a count of repeats', `${NINE} RRULE:FREQ=DAILY;COUNT=2`, ['05-04 07:00 +60', '05-05 07:00 +60']],
  [
    'repeats until a moment',
    `${NINE} RRULE:FREQ=DAILY;UNTIL=20270505T070000Z`,
    ['05-04 07:00 +60', '05-05 07:00 +60'],
  ],
  [
    'endless repeats, less an exception',
    `${NINE} RRULE:FREQ=DAILY EXDATE:20270505T070000Z`,
    ['05-04 07:00 +60', '05-06 07:00 +60'],
  ],
  ['extra dates', `${NINE} RDATE:20270506T120000Z`, ['05-04 07:00 +60', '05-06 12:00 +60']],
  [
    'repeats that keep their wall time',
    'DTSTART:20270327T090000 DTEND:20270327T100000 RRULE:FREQ=DAILY;COUNT=2',
    ['03-27 08:00 +60', '03-28 07:00 +60'],
  ],
])('%s', async (_name, lines, expected) => {
  const { entries, skipped } = await readText(calendar(...OUTLOOK_ZONE, event(lines)));
  expect([entries.map(span), skipped]).toEqual([expected, []]);
});

test('text, the calendar’s own zone, and replaced and cancelled occurrences', async () => {
  const programme = await readText(
    calendar(
      'X-WR-CALNAME:River Forum',
      'X-WR-TIMEZONE:Europe/London',
      event(
        'DTSTART:20270504T090000 DURATION:PT1H RRULE:FREQ=DAILY;COUNT=3 LOCATION:Aula\\,north CATEGORIES:Water,Soil DESCRIPTION:One\\nT\r\n\two',
      ),
      event('RECURRENCE-ID:20270505T090000 DTSTART:20270505T140000 DURATION:PT1H'),
      event('RECURRENCE-ID:20270506T080000Z DTSTART:20270506T090000 DURATION:PT1H STATUS:CANCELLED'),
    ),
  );
  expect(programme).toMatchObject({ name: 'River Forum', assumedTimezone: null });
  expect(programme.entries[0]).toMatchObject({ room: 'Aula,north', track: 'Water', description: 'One\nTwo' });
  expect(programme.entries.map((entry) => [span(entry), entry.cancelled])).toEqual([
    ['05-04 08:00 +60', false],
    ['05-05 13:00 +60', false],
    ['05-06 08:00 +60', true],
  ]);
});

test('old line ends and trailing spaces', async () => {
  const { entries } = await readText(calendar(event(NINE)).replaceAll('\r\n', '  \r'));
  expect(entries.map(span)).toEqual(['05-04 07:00 +60']);
});

test('what cannot be a session is named, and an unknown zone is noted', async () => {
  const { entries, skipped, notes } = await readText(
    calendar(
      event('DTSTART:20270504T090000Z'),
      event('DTSTART:20270230T090000Z DURATION:PT1H'),
      event(`${NINE} RRULE:FREQ=MINUTELY`),
      event(`${NINE} CLASS:PRIVATE`),
      event(NINE).replaceAll('VEVENT', 'VTODO'),
      event('DTSTART;TZID=Nowhere:20270504T090000 DURATION:PT1H'),
    ),
  );
  expect(skipped.map(({ reason }) => reason)).toEqual([
    'It has no end.',
    'Its start “2027-02-30T09:00:00Z” cannot be read.',
    'It repeats more than 500 times.',
    'The file marks it as “PRIVATE”.',
    'It is not an event.',
  ]);
  expect(entries.map(span)).toEqual(['05-04 07:00 +60']);
  expect(notes).toEqual(['The file does not define its time zone “Nowhere”, so the forum’s is used.']);
});

test.each([
  [
    'a rule that never matches',
    calendar(event(`${NINE} RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30`)),
    /too long to work out/,
  ],
  [
    'repeats that multiply its text',
    calendar(
      event(`${NINE} RRULE:FREQ=DAILY;COUNT=500 DESCRIPTION:${'x'.repeat(50_000)}`)
        .concat('\r\n')
        .repeat(3),
    ),
    /too long in all/,
  ],
  [
    'an endless interval',
    calendar(event(`${NINE} RRULE:FREQ=DAILY;INTERVAL=2000000000`)),
    /too long to work out/,
  ],
  ['a cut-off download', calendar(event(NINE)).slice(0, -20), /cut short or damaged/],
])('refuses %s', (_name, text, message) => expect(readText(text)).rejects.toThrow(message));
