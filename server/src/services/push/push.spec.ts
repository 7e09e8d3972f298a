import { describe, expect, test } from 'vitest';
import { MINUTE, SECOND } from '@core/types/limits/common';
import { useForum } from '../../../../test/support/use-forum';
import type { Notice, SessionNotice } from '../../types/notices';
import { deleteAccount } from '../account/profile.service';
import { checkPush } from './push-check.service';
import { hasPush, queueNotice } from './push.service';

const forum = useForum({ push: true, now: '2027-05-04T07:00:00Z', env: { PUSH_TIMEOUT: '3' } });

async function notify(notice: Notice) {
  await forum.ctx.write((tx) => queueNotice(forum.ctx, tx, notice));
  await forum.ctx.outbox.flush();
}
async function wait(time: number) {
  forum.clock.advance(time);
  await forum.ctx.outbox.flush();
}
const tell = ({ id }: { id: string }, title: string, body = 'Open the app.', senderId?: string) =>
  notify({ kind: 'personal', userIds: [id], senderId, title, body, path: '/more/meetings' });
const change = (people: { id: string }[], ...sessions: Partial<SessionNotice>[]) =>
  notify({
    kind: 'sessions',
    sessions: sessions.map(({ title = 'Keynote', ...session }) => ({
      sessionId: `${title}-${people[0]!.id}`,
      title,
      change: 'changed',
      start: Date.parse('2027-05-04T09:00:00Z'),
      roomName: 'Hall A',
      userIds: people.map(({ id }) => id),
      ...session,
    })),
  });
const titles = (pushes: { title: string }[]) => pushes.map(({ title }) => title);

describe('merging', () => {
  test('a first change goes at once, and further ones within two minutes make one push', async () => {
    const ada = await forum.addPerson();
    await change([ada], {});
    await change([ada], { roomName: 'Hall B' });
    await change([ada], { roomName: 'Hall C' });
    const path = `/agenda/session/Keynote-${ada.id}`;
    const first = { title: 'Session changed: Keynote', body: 'Now Tue 4 May, 11:00 · Hall A', path };
    expect(await forum.pushesTo(ada)).toEqual([first]);
    await wait(2 * MINUTE);
    expect(await forum.pushesTo(ada)).toEqual([first, { ...first, body: 'Now Tue 4 May, 11:00 · Hall C' }]);
  });

  test('one bulk action makes one push for each person', async () => {
    const [ada, bo] = await forum.addPeople(2);
    const others = ['B', 'C', 'D'].map((title) => ({ title }));
    await change([ada!], { title: 'A', change: 'deleted', userIds: [ada!.id, bo!.id] }, ...others);
    expect(await forum.pushesTo(ada!)).toEqual([
      {
        title: '4 of your sessions changed',
        body: expect.stringMatching(
          /^A: This session was removed.*\nB: Now Tue 4 May, 11:00 · Hall A\n.*\nand 1 more$/,
        ),
        path: '/agenda?mine=1',
      },
    ]);
    expect(await forum.pushesTo(bo!)).toMatchObject([
      { title: 'Session changed: A', path: '/agenda?mine=1' },
    ]);
  });

  test('nobody gets more than eight in 15 minutes, and the rest follows as a summary', async () => {
    const ada = await forum.addPerson();
    for (const [index, { id }] of (await forum.addPeople(7)).entries())
      await tell(ada, `Request ${index + 1}`, 'Open the app.', id);
    for (let n = 1; n <= 5; n++)
      await notify({ kind: 'everyone', title: `News ${n}`, body: '', path: '/updates' });
    await wait(14 * MINUTE);
    expect(titles(await forum.pushesTo(ada)).slice(4)).toEqual(['Request 5', 'News 1', 'News 2', 'News 3']);
    await wait(MINUTE);
    expect(
      titles(await forum.pushesTo(ada))
        .slice(8)
        .sort(),
    ).toEqual(['2 new announcements', '2 updates for you']);
  });

  test('a push that waits in the format of 1.0.0 is sent', async () => {
    const ada = await forum.addPerson();
    const now = forum.clock.now();
    const message = {
      title: 'Held',
      body: 'Text',
      path: '/',
      tag: 'notice:1',
      serial: 1,
      expiresAt: now + 60 * MINUTE,
    };
    const waiting = { personal: { since: now, latest: [message], tags: [message.tag] } };
    const queue = JSON.stringify({ sentAt: Array(6).fill(now), waiting });
    await forum.ctx.write((tx) =>
      tx.insertInto('pushQueues').values({ userId: ada.id, queue, dueAt: now }).execute(),
    );
    await tell(await forum.addPerson(), 'Other news');
    expect(titles(await forum.pushesTo(ada))).toEqual(['Held']);
  });

  test('nothing goes to someone who switched pushes off, signed out or is suspended, even what was held', async () => {
    const people = await forum.addPeople(4);
    const [off, out, suspended] = people;
    const aliases = await Promise.all(people.map(async (person) => (await person.call('GET /me')).pushAlias));
    await change(people, {});
    await change(people, { change: 'cancelled' });
    await off!.call('PATCH /me', { body: { pushEnabled: false } });
    await out!.call('POST /auth/sign-out');
    await forum.ctx.write((tx) =>
      tx.insertInto('suspensions').values({ email: suspended!.email, createdAt: 0 }).execute(),
    );
    await wait(2 * MINUTE);
    await notify({ kind: 'everyone', title: 'Lunch', body: 'Served', path: '/updates' });
    expect(aliases.map((alias) => forum.oneSignal.shownTo(alias).length)).toEqual([1, 1, 1, 3]);
    expect(JSON.stringify(forum.oneSignal.sent.map((body) => body.include_aliases))).not.toContain(off!.id);
  });
});

describe('OneSignal', () => {
  test('a 429, a 5xx and a timeout are retried with one key, and show once', async () => {
    const ada = await forum.addPerson();
    const { requests, trouble } = forum.oneSignal;
    requests.length = 0;
    trouble({ status: 429, headers: { 'retry-after': '600' } }, { status: 503 }, 'hang');
    await tell(ada, 'Hello');
    await wait(5 * MINUTE);
    expect(requests).toHaveLength(1);
    for (const pause of [5 * MINUTE, MINUTE, MINUTE, MINUTE]) await wait(pause);
    expect(requests).toHaveLength(4);
    expect(new Set(requests.map(({ body }) => JSON.parse(String(body)).idempotency_key)).size).toBe(1);
    expect(titles(await forum.pushesTo(ada))).toEqual(['Hello']);
  });

  test('a 200 that sent nothing or only some, and a refusal, are not retried', async () => {
    const ada = await forum.addPerson();
    forum.oneSignal.requests.length = 0;
    forum.oneSignal.trouble(
      { status: 200, body: { id: '', errors: ['All included players are not subscribed'] } },
      { status: 200, body: { id: 'x', errors: { invalid_aliases: { external_id: ['a'] } } } },
      { status: 400, body: { errors: ['app_id not found'] } },
    );
    for (const title of ['One', 'Two', 'Three']) await tell(ada, title);
    await wait(5 * MINUTE);
    expect(forum.oneSignal.requests).toHaveLength(3);
  });

  test('a late retry does not replace a newer change of the session', async () => {
    const ada = await forum.addPerson();
    forum.oneSignal.trouble({ status: 429, headers: { 'retry-after': '600' } });
    await change([ada], { roomName: 'Old room' });
    await change([ada], { roomName: 'New room' });
    await wait(2 * MINUTE);
    await wait(10 * MINUTE);
    expect(await forum.pushesTo(ada)).toMatchObject([{ body: expect.stringContaining('New room') }]);
  });

  test('template code stays text, and a deleted account is erased there', async () => {
    const ada = await forum.addPerson();
    await tell(ada, '{{{ user.email }}}', '{% if x %}');
    const [{ title, body }] = (await forum.pushesTo(ada)) as [any];
    expect(title + body).not.toMatch(/\{[{%]/);
    expect(title.replaceAll('\u200b', '')).toBe('{{{ user.email }}}');

    const { pushAlias } = await ada.call('GET /me');
    await forum.ctx.write((tx) => deleteAccount(forum.ctx, tx, ada.id));
    await wait(SECOND);
    expect(forum.oneSignal.erased).toEqual([pushAlias]);
  });

  test('the doctor tells a wrong key from a good one', async () => {
    const { settings } = forum.ctx;
    expect((await checkPush(settings)).every(({ verdict }) => verdict === 'ok')).toBe(true);
    const wrong = await checkPush({ ...settings, oneSignal: { ...settings.oneSignal!, apiKey: 'wrong' } });
    expect(wrong.at(-1)).toEqual({ verdict: 'fail', text: expect.stringContaining('ONESIGNAL_API_KEY') });
  });
});

describe('Web Push', () => {
  test('a payload decrypts to what the service worker shows, also after a restart and a 429', async () => {
    const ada = await forum.addPerson();
    const browser = await forum.subscribe(ada);
    forum.pushService.trouble({ status: 429, headers: { 'retry-after': '60' } }, { status: 500 });
    await change([ada], { title: 'Größe', change: 'cancelled', sessionId: 's1' });
    await forum.restart();
    await wait(MINUTE);
    await wait(MINUTE);
    expect(browser.payloads).toMatchObject([
      {
        notification: {
          title: 'Session changed: Größe',
          body: 'This session is cancelled.',
          tag: 'session:s1',
          data: {
            onActionClick: { default: { operation: 'navigateLastFocusedOrOpen', url: '/agenda/session/s1' } },
          },
        },
      },
    ]);
    await tell(ada, '会'.repeat(500), '😀'.repeat(20_000));
    expect(browser.shown()[1]!.body).toMatch(/^(😀)+…$/u);
    expect(forum.pushService.requests.at(-1)!.body.length).toBeLessThan(3000);
  });

  test('a 410, a sign-out or another sign-in on the browser ends a subscription', async () => {
    const [ada, bo, cy, di] = (await forum.addPeople(4)) as any[];
    const [gone, signedOut, shared] = await Promise.all(
      [ada, bo, cy].map((person) => forum.subscribe(person)),
    );
    const reachable = () => Promise.all([ada, bo, cy, di].map(({ id }) => hasPush(forum.ctx, id)));
    expect(await reachable()).toEqual([true, true, true, false]);
    gone!.unsubscribe();
    await bo.call('POST /auth/sign-out');
    await di.call('PUT /push/device', { body: shared!.device });
    for (const person of [ada, bo, cy, di]) await tell(person, person.id);
    expect(await reachable()).toEqual([false, false, false, true]);
    expect([signedOut!.shown(), titles(shared!.shown())]).toEqual([[], [di.id]]);
  });

  test('only listed hosts and real keys are taken', async () => {
    const ada = await forum.addPerson();
    const { device } = forum.pushService.subscribe('');
    const refusal = (body: object) => ada.refusal('PUT /push/device', { body: { ...device, ...body } });
    for (const endpoint of [`${forum.url}/api/me`, 'not an address', `${device.endpoint}/é`]) {
      expect(await refusal({ endpoint })).toEqual([400, 'invalid']);
    }
    expect(await refusal({ keys: { ...device.keys, p256dh: `B${'A'.repeat(86)}` } })).toEqual([
      400,
      'invalid',
    ]);
    expect(await hasPush(forum.ctx, ada.id)).toBe(false);
  });
});

test('a native device has push only while it says so and the switch is on', async () => {
  const ada = await forum.addPerson();
  await ada.call('PUT /push/device', { body: { channel: 'native' } });
  expect(await hasPush(forum.ctx, ada.id)).toBe(true);
  await ada.call('PATCH /me', { body: { pushEnabled: false } });
  expect(await hasPush(forum.ctx, ada.id)).toBe(false);
  await ada.call('PATCH /me', { body: { pushEnabled: true } });
  await ada.call('DELETE /push/device');
  expect(await hasPush(forum.ctx, ada.id)).toBe(false);
});

test('a crowd goes to OneSignal in batches of 2,000, each person once, and a large reshuffle in few calls', async () => {
  const userIds = (await forum.addPeople(2100)).map(({ id }) => id);
  forum.oneSignal.sent.length = 0;
  await notify({ kind: 'personal', userIds, title: 'Doors open', body: 'Come in.', path: '/updates' });
  const batches = forum.oneSignal.sent.map((body) => body.include_aliases.external_id);
  expect(batches.map(({ length }) => length).sort((a, b) => a - b)).toEqual([100, 2000]);
  expect(new Set(batches.flat()).size).toBe(2100);

  forum.oneSignal.sent.length = 0;
  const talks = Array.from({ length: 60 }, (_, talk) => ({
    title: `Talk ${talk}`,
    userIds: userIds.slice(0, 900).filter((_, at) => talk === at % 30 || talk === 30 + Math.floor(at / 30)),
  }));
  await change([{ id: 'crowd' }], ...talks);
  expect(forum.oneSignal.sent).toMatchObject([{ headings: { en: '2 of your sessions changed' } }]);
  expect(forum.oneSignal.sent[0].include_aliases.external_id).toHaveLength(900);
});
