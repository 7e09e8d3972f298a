import { expect, it } from 'vitest';
import { HOUR, SECOND } from '@core/types/limits/common';
import { DIRECT_MESSAGE_LIMITS } from '@core/types/limits/direct-messages';
import { connect, textsBetween, write } from '../../../../test/support/direct-messages';
import type { Person } from '../../../../test/support/forum';
import { invite, listMeetingPoints, MEETING_FORUM, on } from '../../../../test/support/meetings';
import { onPostgres, useForum } from '../../../../test/support/use-forum';

const forum = useForum({ ...MEETING_FORUM, push: true });
const people = (count: number) => forum.addPeople(count) as Promise<[Person, Person, Person]>;
const attempt = async (from: Person, to: { id: string }, text = 'Hello') =>
  (await from.refusal('POST /direct-messages', { body: { toUserId: to.id, text } })).join();
const unread = async (person: Person) => (await person.call('GET /conversations')).map((one) => one.unread);
const read = (me: Person, other: Person, upTo: number) =>
  me.call('POST /direct-messages/read', { body: { withUserId: other.id, upTo } });

async function pair() {
  const [ana, ben] = await people(2);
  return { ana, ben, connection: await connect(ana, ben) };
}

it('only connections and people with an accepted meeting may write', async () => {
  const [{ ana, ben, connection }, [cy]] = [await pair(), await people(1)];
  for (const stranger of [cy, ana, forum.organiser, { id: 'unknown' }])
    expect(await attempt(ana, stranger)).toBe('403,not_connected');
  expect(await attempt(forum.organiser, ana)).toBe('403,not_connected');

  await listMeetingPoints(forum);
  const meeting = await invite(cy, ana, '10:00');
  expect(await attempt(cy, ana)).toBe('403,not_connected');
  await ana.call('POST /meetings/:id/accept', on(meeting));
  expect([await attempt(cy, ana), await attempt(ana, cy), await attempt(ben, ana)]).toEqual([
    '201,',
    '201,',
    '201,',
  ]);

  await ana.call('DELETE /connections/:id', on(connection));
  expect(await attempt(ben, ana)).toBe('403,not_connected');
  expect(await ana.call('GET /direct-messages', { query: { withUserId: ben.id } })).toMatchObject({
    items: [{ text: 'Hello' }],
    mayWrite: false,
  });
  await ana.call('PUT /blocks/:userId', { params: { userId: cy.id } });
  expect([await attempt(ana, cy), await attempt(cy, ana)]).toEqual(['403,blocked', '403,not_connected']);
});

it('delivers live, numbers racing messages without gaps, pages, and counts the unread', async () => {
  const { ana, ben } = await pair();
  const socket = await ben.connect();
  const elsewhere = Object.assign(
    forum.client(ben.token, onPostgres ? (await forum.spawn()).url : forum.url),
    { id: ben.id },
  ) as Person;
  await Promise.all(
    Array.from({ length: 54 }, (_, index) =>
      index % 3 ? write(ana, ben, `${index}`, `c${index}`) : write(elsewhere, ana, `${index}`),
    ),
  );
  const latest = await ben.call('GET /direct-messages', { query: { withUserId: ana.id } });
  const earlier = await ben.call('GET /direct-messages', {
    query: { withUserId: ana.id, cursor: latest.next },
  });
  expect([...latest.items, ...earlier.items].map(({ seq }) => seq)).toEqual(
    Array.from({ length: 54 }, (_, index) => 54 - index),
  );
  expect([latest.items.length, earlier.next]).toEqual([50, null]);
  expect(latest.items.filter(({ clientId }) => clientId)).toEqual([]);
  await expect.poll(() => socket.events('direct-message').length, { timeout: 10_000 }).toBe(54);

  expect([await unread(ben), await unread(ana)]).toEqual([[36], [18]]);
  await read(ben, ana, 1000);
  await read(ben, ana, 1);
  await write(ana, ben, 'Last');
  expect(await ben.call('GET /conversations')).toMatchObject([
    { person: { id: ana.id }, last: { text: 'Last' }, unread: 1 },
  ]);
});

it('pushes once for unread messages, without text or name, and not for read ones', async () => {
  const { ana, ben } = await pair();
  const pushed = async () => {
    forum.clock.advance(10 * SECOND);
    await forum.ctx.outbox.flush();
    return JSON.stringify(await forum.pushesTo(ben));
  };
  await pushed();
  await read(ben, ana, (await write(ana, ben, 'Seen at once')).seq);
  expect(await pushed()).not.toContain('New message');
  await write(ana, ben, 'Planted one');
  const first = await pushed();
  expect(first).toContain('New message');
  expect(first).not.toMatch(new RegExp(`Planted|${ana.displayName}`));
  await write(ana, ben, 'Planted two');
  expect(await pushed()).toBe(first);
});

it('reaches no third person, assistant or organiser until it is reported, is exported, and goes with the account', async () => {
  const [{ ana, ben }, [cy, assistant]] = [await pair(), await people(2)];
  await connect(cy, ana);
  await ana.call('POST /assistants', { body: { userId: assistant.id } });
  const outsiders = [cy, assistant, forum.organiser];
  const sockets = await Promise.all(outsiders.map((person) => person.connect()));
  await write(ana, ben, 'Zyzzyva one');
  await write(ben, ana, 'Zyzzyva two');
  await write(ana, cy, 'Marker');
  await expect.poll(() => sockets[0]!.events('direct-message').length).toBe(1);
  for (const person of outsiders) {
    const answers = [
      await textsBetween(person, ana),
      await textsBetween(person, ben),
      await person.call('GET /conversations'),
      await person.call('GET /me/export'),
    ];
    expect(JSON.stringify([answers, await forum.pushesTo(person)])).not.toContain('Zyzzyva');
  }
  const acting = { query: { forUserId: ana.id, withUserId: ben.id } };
  for (const key of ['GET /conversations', 'GET /direct-messages'] as const)
    expect(JSON.stringify((await assistant.try(key, acting)).body)).not.toContain('Zyzzyva');
  const log = await forum.organiser.call('GET /log');
  expect(JSON.stringify([log, sockets.map(({ received }) => received), forum.mail.received])).not.toContain(
    'Zyzzyva',
  );

  await ben.call('POST /users/:id/report', on(ana, { reason: 'spam', quote: 'Zyzzyva one' }) as any);
  expect(JSON.stringify(await forum.organiser.call('GET /person-reports')).match(/Zyzzyva \w+/g)).toEqual([
    'Zyzzyva one',
  ]);
  expect(await ben.call('GET /me/export')).toMatchObject({
    sentMessages: [{ text: 'Zyzzyva two' }],
    receivedMessages: [{ text: 'Zyzzyva one' }],
  });

  await ana.call('DELETE /me');
  expect([await ben.call('GET /conversations'), await textsBetween(ben, ana)]).toEqual([[], []]);
});

it('marks a reported quote as checked only if that person sent it to the reporter', async () => {
  const [{ ana, ben }, [cy]] = [await pair(), await people(1)];
  await connect(ana, cy);
  await write(ana, ben, 'Really\nsent');
  await write(ben, ana, 'My own');
  await write(ana, cy, 'To another');
  const checked = {
    'Really\nsent': true,
    Really: false,
    'My own': false,
    'To another': false,
    Forged: false,
  };
  for (const quote of Object.keys(checked))
    await ben.call('POST /users/:id/report', on(ana, { reason: 'spam', quote }) as any);
  const reports = (await forum.organiser.call('GET /person-reports')).filter(
    ({ reported }) => reported.userId === ana.id,
  );
  expect(Object.fromEntries(reports.map((one) => [one.quote, one.quoteChecked]))).toEqual(checked);
});

it('lets through only what is left of the limit when messages come at once', async () => {
  const { ana, ben } = await pair();
  await write(ana, ben, 'First');
  await forum.ctx.write((tx) =>
    tx
      .updateTable('rateCounters')
      .set({ count: DIRECT_MESSAGE_LIMITS.perHour - 3 })
      .where('key', 'like', 'direct-messages:%')
      .execute(),
  );
  const answers = await Promise.all(Array.from({ length: 8 }, () => attempt(ana, ben)));
  expect(answers.sort()).toEqual([...Array(3).fill('201,'), ...Array(5).fill('429,rate_limited')]);
  expect(await textsBetween(ben, ana)).toHaveLength(4);
});

it('refuses blank and overlong texts, and more than the hourly limit', async () => {
  const { ana, ben } = await pair();
  const { text, perHour } = DIRECT_MESSAGE_LIMITS;
  expect([await attempt(ana, ben, ' '), await attempt(ana, ben, 'x'.repeat(text + 1))]).toEqual([
    '400,invalid',
    '400,invalid',
  ]);
  await write(ana, ben, 'x'.repeat(text));
  await forum.ctx.write((tx) =>
    tx
      .updateTable('rateCounters')
      .set({ count: perHour })
      .where('key', 'like', 'direct-messages:%')
      .execute(),
  );
  expect(await attempt(ana, ben)).toBe('429,rate_limited');
  forum.clock.advance(HOUR);
  expect(await attempt(ana, ben)).toBe('201,');
});
