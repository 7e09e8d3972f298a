import { addSession, star } from '../support/agenda';
import { APP_REFRESH } from '../support/app-refresh';
import { expect, openTab, test } from './support/fixtures';

test('after a dropped connection the app refreshes every list in one request', async ({ forum, open }) => {
  const person = await forum.addPerson();
  await addSession(forum, 'First', { from: 0 });
  const asked: URL[] = [];
  const pending = new Set<unknown>();
  const page = await open(person, '/live', {
    prepare(page) {
      page.on('request', (request) => {
        const url = new URL(request.url());
        if (!url.pathname.startsWith('/api/') || url.pathname === '/api/health') return;
        asked.push(url);
        pending.add(request);
      });
      page.on('requestfinished', (request) => pending.delete(request));
      page.on('requestfailed', (request) => pending.delete(request));
    },
  });
  // Someone in a keynote has seen both tabs, and each opens lists of its own.
  await expect.poll(() => asked.some(({ pathname }) => pathname === '/api/moderation/mine')).toBe(true);
  await openTab(page, 'Agenda');
  const { sockets } = forum.ctx.realtime.io.sockets;
  const starOf = (title: string) => page.getByRole('button', { name: `Bookmark ${title}`, exact: true });
  await expect(starOf('First')).toBeVisible();
  await expect.poll(() => asked.some(({ pathname }) => pathname === '/api/refresh') && pending.size).toBe(0);

  for (const [title, offline] of [
    ['Missed by the socket', false],
    ['Missed while offline', true],
  ] as const) {
    await test.step(title, async () => {
      // The socket must not come back before the writes are done.
      let refusing = true;
      forum.ctx.realtime.io.use((socket, next) => (refusing ? socket.conn.close() : next()));
      await page.context().setOffline(offline);
      for (const socket of sockets.values()) socket.conn.close();
      await expect.poll(() => sockets.size).toBe(0);
      await star(person, await addSession(forum, title, { from: 0 }));
      asked.length = 0;
      refusing = false;
      await page.context().setOffline(false);

      await expect(starOf(title)).toHaveAttribute('aria-pressed', 'true', { timeout: 30_000 });
      await expect.poll(() => sockets.size === 1 && pending.size).toBe(0);
      expect(asked.map(({ pathname }) => pathname)).toEqual(['/api/refresh']);
      expect([...asked[0]!.searchParams.keys()].sort()).toEqual(APP_REFRESH.toSorted());
    });
  }

  await test.step('unchanged lists are left out of the answer', async () => {
    const answer = page.waitForResponse('**/api/refresh?*');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    expect(await (await answer).json()).toEqual({ collections: {}, lists: {} });
  });
});
