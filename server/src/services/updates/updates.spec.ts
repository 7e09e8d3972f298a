import sharp from 'sharp';
import { expect, test } from 'vitest';
import { HOUR } from '@core/types/limits/common';
import { toIso } from '@core/utils/time/forum-time';
import { ownForum } from '../../../../test/support/use-forum';

const titles = (rows) => rows.map(({ title }) => title);
const picture = async () => ({
  name: 'a.png',
  content: await sharp({ create: { width: 30, height: 20, channels: 3, background: 'red' } })
    .png()
    .toBuffer(),
});

test('a device that refreshes by changes always holds the pinned and the newest, 50 in all', async () => {
  const forum = await ownForum();
  const { organiser } = forum;
  const reader = await forum.addPerson();
  const post = (title, more = {}) =>
    organiser.call('POST /announcements', { body: { title, body: 'Text', ...more } });
  const device = { cursor: '', rows: new Map() };
  async function refresh() {
    const { announcements: delta } = await reader.call('GET /sync', {
      query: { announcements: device.cursor },
    });
    for (const id of delta.removed) device.rows.delete(id);
    for (const row of delta.rows) device.rows.set(row.id, row);
    device.cursor = delta.cursor;
    const feed = await reader.call('GET /announcements', { query: { limit: 50 } });
    expect(device.rows).toEqual(new Map(feed.map((row) => [row.id, row])));
    return { sent: titles(delta.rows), feed: titles(feed) };
  }

  const oldest = await post('Oldest', { pinned: true });
  for (let n = 1; n <= 51; n++) await post(`News ${n}`);
  const { feed } = await refresh();
  expect([feed.length, feed[0], feed[1], feed[49]]).toEqual([50, 'Oldest', 'News 51', 'News 3']);
  expect(titles(await reader.call('GET /announcements', { query: { offset: 50 } }))).toEqual([
    'News 2',
    'News 1',
  ]);
  expect(await reader.call('GET /sync', { query: { announcements: device.cursor } })).toEqual({});

  const newest = await post('Newest');
  expect((await refresh()).sent).toEqual(['Newest']);
  await organiser.call('DELETE /announcements/:id', { params: newest });
  expect((await refresh()).sent).toEqual(['News 3']);
  await organiser.call('PATCH /announcements/:id', { params: oldest, body: { pinned: false } });
  expect((await refresh()).sent).toEqual(['News 2']);

  const pins = await Promise.all(
    Array.from({ length: 22 }, () =>
      organiser.refusal('POST /announcements', { body: { title: 'Pin', pinned: true } }),
    ),
  );
  expect(pins.filter(([, code]) => code === 'too_many_pinned')).toHaveLength(2);
});

test('a scheduled announcement stays secret, survives a restart, and is published and pushed once', async () => {
  const forum = await ownForum({ push: true });
  const { organiser, clock } = forum;
  const reader = await forum.addPerson();
  const body = { title: 'Surprise guest', pushed: true, publishedAt: toIso(clock.now() + HOUR) };
  const created = await organiser.call('POST /announcements/with-image', { body, file: await picture() });
  const params = { id: created.id };
  await organiser.call('PATCH /announcements/:id', {
    params,
    body: { publishedAt: toIso(clock.now() + 2 * HOUR) },
  });
  await forum.restart();
  const socket = await reader.connect();

  clock.advance(HOUR + 1000);
  await forum.ctx.outbox.flush();
  expect(await reader.refusal('GET /announcements/:id', { params })).toEqual([404, 'not_found']);
  await reader.call('GET /announcements');
  await reader.call('GET /sync', { query: { announcements: '' } });
  expect(JSON.stringify([reader.answers, socket.received])).not.toContain('Surprise');
  expect(titles(await organiser.call('GET /announcements/scheduled'))).toEqual(['Surprise guest']);

  clock.advance(HOUR);
  await expect
    .poll(() => socket.events('announcement:new'))
    .toMatchObject([{ title: 'Surprise guest', imageUrl: created.imageUrl, scheduled: false }]);
  for (const pushed of [false, true])
    await organiser.call('PATCH /announcements/:id', { params, body: { pushed, body: 'Edited' } });
  expect(await forum.pushesTo(reader)).toMatchObject([
    { title: 'Surprise guest', path: `/updates/post/${created.id}` },
  ]);
  const later = { publishedAt: toIso(clock.now() + HOUR) };
  expect(await organiser.refusal('PATCH /announcements/:id', { params, body: later })).toEqual([
    409,
    'already_published',
  ]);

  expect((await fetch(forum.url + created.imageUrl)).status).toBe(200);
  await organiser.call('DELETE /announcements/:id', { params });
  expect((await fetch(forum.url + created.imageUrl)).status).toBe(404);
});

test('an announcement sent again after a lost answer is published and pushed once', async () => {
  const forum = await ownForum({ push: true });
  const reader = await forum.addPerson();
  const post = (title) =>
    forum.organiser.call('POST /announcements', { body: { title, pushed: true, clientId: 'one-form' } });
  const first = await post('Doors opne');
  await post('Doors open');
  expect(await reader.call('GET /announcements')).toEqual([{ ...first, title: 'Doors open' }]);
  expect(await forum.pushesTo(reader)).toHaveLength(1);
});
