import { expect, it } from 'vitest';
import { readText } from '../../../../../test/support/programmes';

const [start, end] = ['2027-05-04T10:00:00Z', '2027-05-04T11:00:00Z'];
const url = 'https://example.org/a';
const event = [
  'UID:1',
  'SUMMARY:Tides',
  'DTSTART:20270504T100000Z',
  'DURATION:PT1H',
  `CONFERENCE;VALUE=URI:${url}`,
];
const calendar = ['BEGIN:VCALENDAR', 'BEGIN:VEVENT', ...event, 'URL:tel:123', 'END:VEVENT', 'END:VCALENDAR'];
const frab = `<schedule><conference/><day date="2027-05-04"><room name="A"><event id="1"><title>Tides</title>
  <date>${start}</date><duration>01:00</duration>
  <attachments><attachment type="paper" href="${url}"/></attachments><links><link href="${url}">Again</link></links>
  </event></room></day></schedule>`;
const sessionize = {
  sessions: [{ id: 1, title: 'Tides', startsAt: start, endsAt: end, liveUrl: null, recordingUrl: url }],
};
const pretalx = {
  results: [{ code: 'A', title: 'Tides', slot: { start, end }, resources: [{ resource: url }] }],
};

it.each([
  ['stream', calendar.join('\r\n')],
  ['paper', frab],
  ['recording', sessionize],
  ['web', pretalx],
  ['slides', `Title,Start,End,Slides\nTides,${start},${end},${url}`],
  ['stream', `Title,Start,End,Stream URL\nTides,${start},${end},${url}`],
])('reads a link of the kind %s', async (kind, file) => {
  expect((await readText(file)).entries[0]!.links).toEqual([{ kind, title: '', url }]);
});

it('gives each portrait in a sheet to its own speaker, beside a chair who has none', async () => {
  const rows = [
    'Title,Start,End,Chair,Speakers,Speaker photo',
    `Tides,${start},${end},Cy Dahl,Ada Ek,${url}`,
  ];
  const [{ speakers, chairs }] = (await readText(rows.join('\n'))).entries;
  expect(speakers.map(({ name, key, photoUrl }) => [name, chairs?.includes(key), photoUrl])).toEqual([
    ['Cy Dahl', true, undefined],
    ['Ada Ek', false, url],
  ]);
});
