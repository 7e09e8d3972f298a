import ICAL from 'ical.js';
import { beforeAll, expect, it } from 'vitest';
import { DAY } from '@core/types/limits/common';
import type { Person } from '../../../../test/support/forum';
import {
  addSession,
  addTalk,
  agree,
  at,
  invite,
  listMeetingPoints,
  MEETING_FORUM,
  on,
} from '../../../../test/support/meetings';
import { useForum } from '../../../../test/support/use-forum';

const forum = useForum(MEETING_FORUM);
beforeAll(() => listMeetingPoints(forum));

/** Read by ical.js, which shares no code with the writer. */
const eventsIn = (file: Buffer) =>
  new ICAL.Component(ICAL.parse(file.toString())).getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, description, location, sequence, startDate, endDate } = new ICAL.Event(component);
    const [start, end] = [startDate, endDate].map((time) => time.toJSDate().toISOString());
    return {
      uid,
      summary,
      description,
      location,
      sequence,
      start,
      end,
      status: component.getFirstPropertyValue('status'),
    };
  });

async function follow(person: Person) {
  const { url } = await person.call('POST /me/calendar-feed');
  const secret = /\/api\/calendars\/([\w-]{43})\/my-day\.ics$/.exec(url)![1]!;
  return () => forum.nobody.try('GET /calendars/:secret/my-day.ics', { params: { secret } });
}

it('holds bookmarks, own talks and accepted meetings, which a separate parser reads back', async () => {
  const [ana, cy] = (await forum.addPeople(2)) as [Person, Person];
  const ben = await forum.addPerson({ displayName: 'Ben; "李", O\\Neil' });
  const note = `Line one\nEND:VEVENT\nBEGIN:VEVENT\n${'🚢é'.repeat(60)}`;
  const room = await forum.organiser.call('POST /rooms', { body: { name: 'Hall A, east; upper' } });
  const starred = await addSession(forum, 'Ports, people; and: more', '09:00', '09:45', {
    roomId: room.id,
    description: 'About\nports',
  });
  await addSession(forum, 'Not starred', '09:00', '09:45');
  const talk = await addTalk(forum, ana, 'My talk', '11:00', '11:30');
  for (const { id } of [starred, talk])
    await ana.call('PUT /bookmarks/:sessionId', { params: { sessionId: id } });
  await agree(ben, ana, '12:15', { note });
  await invite(cy, ana, '13:00');
  await agree(ben, cy, '14:00');

  const feed = await follow(ana);
  const { body, headers } = await feed();
  expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(await ana.call('GET /me/calendar')).toEqual(body);
  const before = eventsIn(body);
  expect(before).toMatchObject([
    {
      summary: starred.title,
      description: 'About\nports',
      location: room.name,
      start: at('09:00'),
      end: at('09:45'),
    },
    { summary: 'My talk', start: at('11:00'), end: at('11:30'), status: 'CONFIRMED' },
    {
      summary: `Meeting with ${ben.displayName}`,
      description: note,
      location: 'Lobby',
      start: at('12:15'),
      end: at('12:45'),
    },
  ]);

  forum.clock.advance(5000);
  await forum.organiser.call('PATCH /sessions/:id', on(starred, { status: 'cancelled' }));
  const [changed] = eventsIn((await feed()).body);
  expect(changed).toMatchObject({ uid: before[0]!.uid, status: 'CANCELLED' });
  expect(changed!.sequence).toBeGreaterThan(before[0]!.sequence);

  await forum.organiser.call('PATCH /forum', { body: { agendaPublished: false } });
  expect(eventsIn((await feed()).body)).toEqual([before[2]]);
});

it('ends an address on renewal, revocation, signing out everywhere, suspension, deletion and expiry', async () => {
  const endings: ((person: Person) => Promise<unknown>)[] = [
    follow,
    (person) => person.call('DELETE /me/calendar-feed'),
    (person) => person.call('POST /auth/sign-out', { body: { everywhere: true } }),
    (person) => forum.organiser.call('PUT /desk/people/:id/suspension', on(person, {})),
    (person) => person.call('DELETE /me'),
    async () => forum.clock.advance(40 * DAY),
  ];
  for (const end of endings) {
    const person = await forum.addPerson();
    expect(await person.call('GET /me/calendar-feed')).toEqual({ createdAt: null });
    const feed = await follow(person);
    expect(await person.call('GET /me/calendar-feed')).toEqual({ createdAt: expect.any(String) });
    expect((await feed()).status).toBe(200);
    await end(person);
    expect((await feed()).status).toBe(404);
  }
});
