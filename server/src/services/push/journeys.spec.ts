// Each test acts through the API, and reads what OneSignal and a browser's push service then hold.
import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '@core/types/limits/common';
import type { Person, TestForum } from '../../../../test/support/forum';
import { frabSchedule } from '../../../../test/support/frab-schedule';
import * as meetings from '../../../../test/support/meetings';
import { addSession, moveSession } from '../../../../test/support/starred-sessions';
import { ownForum, useForum } from '../../../../test/support/use-forum';
import { deleteAccount } from '../account/profile.service';
import { sendDueReminders } from './reminders.service';

const { at, invite, listMeetingPoints, on, terms } = meetings;
const OPTIONS = { ...meetings.MEETING_FORUM, push: true };

/** A person with the native app and a browser. `pushes()` also checks that both show the same. */
async function addReachable(forum: TestForum) {
  const person = await forum.addPerson();
  const browser = await forum.subscribe(person);
  const pushes = async () => {
    const native = await forum.pushesTo(person);
    expect(browser.shown()).toEqual(native);
    return native;
  };
  const titles = async () => (await pushes()).map(({ title }) => title);
  return Object.assign(person, { browser, pushes, titles });
}

const star = (person: Person, { id }: { id: string }) =>
  person.call('PUT /bookmarks/:sessionId', { params: { sessionId: id } });

async function announce(forum: TestForum, title: string, pushed = true) {
  const post = await forum.organiser.call('POST /announcements', { body: { title, body: 'Hall A', pushed } });
  await forum.ctx.outbox.flush();
  return post;
}

describe('from an action to both kinds of device', () => {
  const forum = useForum(OPTIONS);

  test('a re-import tells the bookmarkers of what moved, and one that changes nothing tells nobody', async () => {
    const [ada, bo] = [await addReachable(forum), await addReachable(forum)];
    const upload = (time: string, room: string) => {
      const content = frabSchedule([
        { id: 1, title: 'Rivers', date: `2031-05-07T${time}:00+05:30`, room },
        { id: 2, title: 'Lakes', date: '2031-05-07T16:00:00+05:30' },
      ]);
      return forum.organiser.call('POST /import/agenda', { file: { name: 'schedule.xml', content } });
    };
    await upload('10:00', 'Hall A');
    const sessions = await ada.call('GET /sessions');
    const [rivers, lakes] = ['Rivers', 'Lakes'].map((name) =>
      sessions.find((one: any) => one.title === name),
    );
    await star(ada, rivers);
    await star(bo, lakes);

    await upload('10:00', 'Hall A');
    expect(await ada.pushes()).toEqual([]);
    await upload('11:30', 'Hall B');
    expect(await ada.pushes()).toEqual([
      {
        title: 'Session changed: Rivers',
        body: 'Now Wed 7 May, 11:30 · Hall B',
        path: `/agenda/session/${rivers.id}`,
      },
    ]);
    expect(await bo.pushes()).toEqual([]);
  });

  test('a delay makes one push for all the sessions that a person starred in the room', async () => {
    const ada = await addReachable(forum);
    const { id: roomId } = await forum.organiser.call('POST /rooms', { body: { name: 'Studio' } });
    const first = await meetings.addSession(forum, 'First', '13:00', '14:00', { roomId });
    await star(ada, first);
    await star(ada, await meetings.addSession(forum, 'Second', '14:00', '15:00', { roomId }));
    await forum.organiser.call('POST /delays', { body: { sessionId: first.id, minutes: 15, mode: 'shift' } });
    expect(await ada.pushes()).toEqual([
      {
        title: '2 of your sessions changed',
        body: 'First: Now Wed 7 May, 13:15 · Studio\nSecond: Now Wed 7 May, 14:15 · Studio',
        path: '/agenda?mine=1',
      },
    ]);
  });

  test('an announcement arrives only if it is pushed, and Android shows it as a banner', async () => {
    const ada = await addReachable(forum);
    await announce(forum, 'Quiet news', false);
    const post = await announce(forum, 'Lunch is served');
    expect(await ada.pushes()).toEqual([
      { title: 'Lunch is served', body: 'Hall A', path: `/updates/post/${post.id}` },
    ]);
    expect(forum.oneSignal.sent.at(-1).existing_android_channel_id).toBe('news');
  });

  test('a meeting’s request, proposal and cancellation reach the other person, with nothing private', async () => {
    await listMeetingPoints(forum);
    const [ada, bo] = [await addReachable(forum), await addReachable(forum)];
    const request = await invite(ada, bo, '17:00', { note: 'About the merger' });
    expect([await ada.titles(), await bo.titles()]).toEqual([[], ['New meeting request']]);
    const proposal = await bo.call('POST /meetings/:id/propose', on(request, terms('18:00')));
    expect(await ada.titles()).toEqual(['Another time was proposed']);
    await ada.call('POST /meetings/:id/accept', on(proposal));
    await bo.pushes();
    await ada.call('POST /meetings/:id/cancel', on(proposal));
    expect(await bo.titles()).toEqual(['New meeting request', 'Meeting accepted', 'Meeting cancelled']);

    const all = [...(await ada.pushes()), ...(await bo.pushes())];
    expect(new Set(all.map(({ path }) => path))).toEqual(new Set(['/more/meetings']));
    expect(JSON.stringify(all)).not.toMatch(/merger|Lobby|Person/);
  });

  test('a phone that was offline gets every announcement, and the last change of a session', async () => {
    const ada = await addReachable(forum);
    const session = await addSession(forum, 'Keynote', Date.parse(at('10:00')), ada);
    const news = ['One', 'Two', 'Three', 'Four', 'Five'];
    for (const title of news) await announce(forum, title);
    for (const time of ['11:00', '12:00']) {
      await moveSession(forum, session.id, Date.parse(at(time)));
      await forum.ctx.outbox.flush();
      forum.clock.advance(2 * MINUTE);
    }
    const kept = [...news, 'Session changed: Keynote'].map((title) => ({ title }));
    const { pushAlias } = await ada.call('GET /me');
    for (const held of [forum.oneSignal.shownAfterOffline(pushAlias), ada.browser.shownAfterOffline()]) {
      expect(held).toMatchObject(kept);
      expect(held.at(-1)!.body).toBe('Now Wed 7 May, 12:00');
    }
  });

  test('signing out everywhere erases the old alias at OneSignal', async () => {
    const ada = await forum.addPerson();
    const { pushAlias } = await ada.call('GET /me');
    await ada.call('POST /auth/sign-out', { body: { everywhere: true } });
    await forum.ctx.outbox.flush();
    expect(forum.oneSignal.erased).toEqual([pushAlias]);
    expect((await (await forum.signIn(ada.email)).call('GET /me')).pushAlias).not.toBe(pushAlias);
  });

  test('one participant, even with a new account each time, holds up neither another nor an organiser', async () => {
    await listMeetingPoints(forum);
    const ada = await addReachable(forum);
    const { email } = await forum.addPerson();
    for (const time of ['10:00', '11:00', '12:00']) {
      const pest = await forum.signIn(email);
      await pest.call('PATCH /me', { body: { displayName: 'Pest' } });
      await invite(pest, ada, time);
      await pest.call('POST /connections', { body: { toUserId: ada.id } });
      await forum.ctx.write((tx) => deleteAccount(forum.ctx, tx, pest.id));
      await forum.ctx.outbox.flush();
    }
    expect(await ada.titles()).toHaveLength(3);

    await invite(await forum.addPerson(), ada, '15:00');
    expect((await ada.pushes())[3]!.body).toMatch(/^New meeting request/);
    const news = ['One', 'Two', 'Three', 'Four'];
    for (const title of news) await announce(forum, title);
    expect((await ada.titles()).slice(4)).toEqual(news);
  });
});

test('once a fast clock is corrected, a waiting push and a reminder that went early come in their time', async () => {
  const forum = await ownForum(OPTIONS);
  const ada = await forum.addPerson();
  const bo = await forum.addPerson();
  const browser = await forum.subscribe(bo);
  const session = await addSession(forum, 'Keynote', Date.parse(at('10:00')), ada);
  await addSession(forum, 'Soon', forum.clock.now() + HOUR + 5 * MINUTE, bo);
  forum.clock.advance(HOUR);
  await sendDueReminders(forum.ctx);
  await moveSession(forum, session.id, Date.parse(at('11:00')));
  await moveSession(forum, session.id, Date.parse(at('12:00')));
  expect(await forum.pushesTo(ada)).toHaveLength(1);

  forum.clock.advance(-HOUR);
  const dueIn = async () =>
    (await forum.ctx.db.selectFrom('pushQueues').select('dueAt').executeTakeFirstOrThrow()).dueAt! -
    forum.clock.now();
  await expect.poll(dueIn, { timeout: 15_000 }).toBeLessThanOrEqual(2 * MINUTE);
  forum.clock.advance(2 * MINUTE);
  expect(await forum.pushesTo(ada)).toMatchObject([{}, { body: 'Now Wed 7 May, 12:00' }]);

  forum.clock.advance(55 * MINUTE);
  await sendDueReminders(forum.ctx);
  await forum.ctx.outbox.flush();
  expect(browser.shown()).toMatchObject([{ title: 'Soon' }, { title: 'Soon' }]);
});
