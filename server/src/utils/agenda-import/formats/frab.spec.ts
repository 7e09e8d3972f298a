import { describe, expect, test } from 'vitest';
import { readText, span } from '../../../../../test/support/programmes';

const schedule = (events: string, conference = '', day = 'date="2027-05-04"') =>
  `<?xml version="1.0"?><schedule><conference><title>River Forum</title>${conference}</conference>
   <day ${day}><room name="Hall A">${events}</room></day></schedule>`;
const event = (fields: string, title = 'Talk') => `<event id="1"><title>${title}</title>${fields}</event>`;
const at = (start: string, duration = '00:30') => `<start>${start}</start><duration>${duration}</duration>`;

describe('XML', () => {
  test('a pretalx export, with biographies listed apart', async () => {
    const programme = await readText(`<schedule>
      <conference><acronym>River-27</acronym><title>River Forum</title><base_url>https://river.example/</base_url></conference>
      <persons><person id="7"><name>Zoë Ruiz</name><biography>&lt;p&gt;Builds dikes.&lt;/p&gt;</biography></person></persons>
      <day date="2027-05-04"><room name="Hall A"><event guid="abc" id="1">
        <date>2027-05-04T09:00:00+02:00</date>${at('09:00', '01:30')}<title>  Dikes &amp;
          dams </title><subtitle>A tour</subtitle><track slug="w">Water</track><type>Workshop (2h)</type>
        <abstract>Short.</abstract><description><![CDATA[<p>Short.</p><p>See <a href="/maps">the maps</a>.</p>]]></description>
        <logo/><persons><person id="7">Zoë Ruiz</person><person id="7">Zoë Ruiz</person><person id="8">Li Wei</person></persons>
      </event></room></day></schedule>`);

    expect(programme).toMatchObject({
      format: 'frab-xml',
      code: 'river-27',
      name: 'River Forum',
      assumedTimezone: null,
    });
    expect(programme.entries).toMatchObject([
      {
        key: 'abc',
        title: 'Dikes & dams',
        description: 'A tour\n\nShort.\n\nSee [the maps](https://river.example/maps).',
        type: 'workshop',
        track: 'Water',
        room: 'Hall A',
        speakers: [{ name: 'Zoë Ruiz', bio: 'Builds dikes.' }, { name: 'Li Wei' }],
      },
    ]);
    expect(span(programme.entries[0]!)).toBe('05-04 07:00 +90');
  });

  test.each([
    ['no zone means the forum’s', at('09:00'), '', '05-04 07:00 +30', 'Europe/Brussels'],
    ['the file’s zone', at('9:00'), '<time_zone_name>Asia/Kolkata</time_zone_name>', '05-04 03:30 +30', null],
    [
      'a date that is not its day’s',
      `<date>2027-05-05T05:00:00+00:00</date>${at('10:30')}`,
      '',
      '05-05 05:00 +30',
      null,
    ],
    ['Pentabarf’s seconds', at('09:00:00', '01:15:00'), '', '05-04 07:00 +75', 'Europe/Brussels'],
    [
      'an end in place of a length',
      '<start>23:30</start><end>00:30</end>',
      '',
      '05-04 21:30 +60',
      'Europe/Brussels',
    ],
  ])('%s', async (_name, fields, conference, times, assumed) => {
    const { entries, assumedTimezone } = await readText(schedule(event(fields), conference));
    expect([entries.map(span), assumedTimezone]).toEqual([[times], assumed]);
  });

  test('sessions past midnight, before 06:00 or over 24 hours long land on the right day', async () => {
    const events = [
      event(at('23:30', '02:00')),
      event(at('01:00')),
      event(at('05:00')),
      event(at('10:00', '30:00')),
      event(`<date>2027-05-04T10:00:00+02:00</date><duration>1:06:00</duration>`),
    ];
    const { entries } = await readText(schedule(events.join(''), '<day_change>04:00:00</day_change>'));
    expect(entries.map(span)).toEqual([
      '05-04 21:30 +120',
      '05-04 23:00 +30',
      '05-04 03:00 +30',
      '05-04 08:00 +1800',
      '05-04 08:00 +1800',
    ]);
  });

  test('times are not an hour off on the day that the clocks change', async () => {
    const { entries } = await readText(
      schedule(event(at('01:00')) + event(at('09:00')), '', 'date="2027-03-28"'),
    );
    expect(entries.map(span)).toEqual(['03-28 00:00 +30', '03-28 07:00 +30']);
  });

  test('every entry is imported or named with a reason', async () => {
    const events = [
      event(at('09:00', '00:00'), 'Empty'),
      event('', 'Unplanned'),
      event(at('25:61'), 'Odd'),
      event(at('09:00'), ' '),
      event(at('09:00', 'long'), 'Vague'),
      event(at('09:00'), 'x'.repeat(600)),
    ];
    const { entries, skipped, notes } = await readText(schedule(events.join('')));
    expect(skipped.map(({ where, title, reason }) => `${where} ${title}: ${reason}`)).toEqual([
      'Entry 1 Empty: It has no length: it ends when it starts.',
      'Entry 2 Unplanned: It has no start.',
      'Entry 3 Odd: Its start “2027-05-04 25:61” cannot be read.',
      'Entry 4 : It has no title.',
      'Entry 5 Vague: Its length “long” cannot be read.',
    ]);
    expect(entries.map(({ title }) => title.length)).toEqual([500]);
    expect(notes).toEqual(['Entry 6: the title was cut to 500 characters.']);
  });

  test('Latin-1 and UTF-16 files', async () => {
    const xml = schedule(event(at('09:00'), 'Café für Señor Müller'));
    for (const bytes of [Buffer.from(xml, 'latin1'), Buffer.from(`\ufeff${xml}`, 'utf16le')])
      expect((await readText(bytes)).entries[0]?.title).toBe('Café für Señor Müller');
  });

  const whole = schedule(event(at('09:00')));
  test.each([
    [
      'entities',
      `<!DOCTYPE s [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]><schedule>&b;</schedule>`,
      /declares entities/,
    ],
    ['deep nesting', `<schedule>${'<a>'.repeat(100_000)}`, /nested more than 32/],
    ['a cut-off download', whole.slice(0, whole.indexOf('</room>')), /“room” on line 2 is never closed/],
    ['one cut off after an empty element', '<schedule><day/>', /never closed/],
    ['a web page', '<!DOCTYPE html><html></html>', /not a frab/],
    ['no events', schedule(''), /holds no sessions/],
    ['too many events', schedule('<event/>'.repeat(20_001)), /at most 20,000 entries/],
  ])('refuses %s', (_name, xml, message) => expect(readText(xml)).rejects.toThrow(message));
});

describe('JSON', () => {
  const talk = {
    guid: 'abc',
    date: '2027-05-04T23:30:00+02:00',
    duration: '01:00',
    title: 'Night walk',
    type: 'lecture',
  };

  test('frab and pretalx schedules', async () => {
    const persons = [
      { id: 1, public_name: 'jinx' },
      { code: 'AB', name: 'Li Wei', biography: 'Walks.' },
    ];
    const rooms = { Tent: [{ ...talk, subtitle: null, track: null, persons }, null] };
    const programme = await readText({
      schedule: { conference: { acronym: 'camp', days: [{ date: '2027-05-04', rooms }] } },
    });
    expect(programme).toMatchObject({ format: 'frab-json', code: 'camp', skipped: [{ where: 'Entry 2' }] });
    expect(programme.entries).toMatchObject([
      {
        key: 'abc',
        room: 'Tent',
        type: 'talk',
        track: null,
        speakers: [{ name: 'jinx' }, { name: 'Li Wei', bio: 'Walks.' }],
      },
    ]);
    expect(programme.entries.map(span)).toEqual(['05-04 21:30 +60']);
  });

  const slot = { start: '2027-05-04T09:00:00+02:00', end: '2027-05-04T09:30:00+02:00' };
  const title = 'Dikes';
  const speakers = [{ code: 'S', name: 'Li Wei' }];
  test.each([
    [
      'API',
      {
        next: null,
        results: [
          { code: 'A', title, speakers, track: { en: 'Water' }, slot: { ...slot, room: { de: 'Aula' } } },
        ],
      },
    ],
    [
      'newer API',
      {
        results: [
          {
            code: 'A',
            title,
            speakers,
            track: { name: { en: 'Water' } },
            slots: [{ ...slot, room: { name: { en: 'Aula' } } }],
          },
        ],
      },
    ],
    [
      'widget',
      {
        talks: [{ code: 'A', title, ...slot, room: 3, track: 4, speakers: ['S'] }],
        speakers,
        rooms: [{ id: 3, name: { en: 'Aula' } }],
        tracks: [{ id: 4, name: 'Water' }],
      },
    ],
    [
      'session export',
      [
        {
          ID: 'A',
          'Proposal title': title,
          'Speaker names': ['Li Wei'],
          Track: { en: 'Water' },
          Room: { en: 'Aula' },
          Start: slot.start,
          End: slot.end,
        },
      ],
    ],
  ])('pretalx’s %s', async (_name, json) => {
    const { format, entries } = await readText(json);
    expect([format, entries.map(span)]).toEqual(['pretalx-json', ['05-04 07:00 +30']]);
    expect(entries).toMatchObject([
      { key: 'A', title, room: 'Aula', track: 'Water', speakers: [{ name: 'Li Wei' }] },
    ]);
  });

  test.each([
    [['Ek, Ada'], ['ada@example.org']],
    [['Ada Ek and the Harbour Choir'], ['ada@example.org']],
    [
      ['Ek, Ada', 'Li Wei'],
      ['ada@example.org', 'li@example.org'],
    ],
  ])('pretalx’s session export keeps the names %j whole', async (names, emails) => {
    const record = { 'Proposal title': title, 'Speaker names': names, 'Speaker emails': emails };
    const { entries } = await readText([{ ...record, Start: slot.start, End: slot.end }]);
    expect(entries[0]?.speakers).toMatchObject(names.map((name, index) => ({ name, email: emails[index] })));
  });

  test.each([
    ['one page of several', '{"next":"https://pretalx.example/?page=2","results":[{}]}', /one page/],
    ['deep nesting', '['.repeat(1_000_000), /nested more than 32/],
    ['a cut-off download', '{"schedule":{"conference":', /cut short or damaged/],
    ['other JSON', '{"name":"package"}', /not a frab or pretalx schedule/],
  ])('refuses %s', (_name, json, message) => expect(readText(json)).rejects.toThrow(message));
});
