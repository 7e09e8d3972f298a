import { expect, test } from 'vitest';
import { HOUR } from '@core/types/limits/common';
import { addSession, moveSession } from '../support/starred-sessions';
import { ownForum } from '../support/use-forum';

test('a server killed in the middle of sending loses no push, and none shows twice', async () => {
  const forum = await ownForum({ push: true, serve: false });
  const first = await forum.spawn({ PUSH_TIMEOUT: '120' });
  const ada = Object.assign(forum.client((await forum.addPerson()).token, first.url));
  forum.organiser = Object.assign(forum.client(forum.organiser.token, first.url));
  const { pushAlias } = await ada.call('GET /me');
  const browser = await forum.subscribe(ada);
  const session = await addSession(forum, 'Keynote', Date.now() + HOUR, ada);

  forum.oneSignal.trouble('hang');
  forum.pushService.trouble('hang');
  await moveSession(forum, session.id, Date.now() + 2 * HOUR);
  const requests = () => [forum.oneSignal.requests.length, forum.pushService.requests.length];
  await expect.poll(requests).toEqual([1, 1]);
  await first.stop('SIGKILL');

  await forum.spawn();
  await expect.poll(requests, { timeout: 60_000 }).toEqual([2, 2]);
  expect(forum.oneSignal.shownTo(pushAlias)).toMatchObject([{ title: 'Session changed: Keynote' }]);
  // The browser got it twice, under one tag, so the second replaces the first.
  expect(browser.payloads.map(({ notification }) => notification.tag)).toEqual(
    Array(2).fill(`session:${session.id}`),
  );
});
