import type { Page } from '@playwright/test';
import { MINUTE } from '@core/types/limits/common';
import { newId } from '../../server/src/lib/crypto/ids';
import { changeSessions } from '../../server/src/services/programme/session-changes.service';
import { addSession, editSession, star } from '../support/agenda';
import { expect, expectAccessible, openTab, test, waitUntilSavedForOffline } from './support/fixtures';
import { NativePhone } from './support/native-phone';

// 12:10 in Brussels.
test.use({ forumOptions: { now: '2027-05-04T10:10:00Z' } });

const starOf = (page: Page, title: string) =>
  page.getByRole('button', { name: `Bookmark ${title}`, exact: true });
const link = (page: Page, name: string) => page.getByRole('link', { name, exact: true });
const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true });
const back = (page: Page) => page.getByRole('button', { name: 'Back' }).click();
const bookmarked = async (person: any) =>
  (await person.call('GET /bookmarks')).map(({ sessionId }: any) => sessionId).sort();

test('Acceptance check 2: empty agenda', async ({ forum, open }) => {
  const page = await open(await forum.addPerson(), '/agenda');
  await expect(page.getByText('The agenda has not been published yet.')).toBeVisible();
  await page.getByRole('button', { name: 'My agenda' }).click();
  await expect(page.getByText('My agenda is empty')).toBeVisible();
  await expect(page.locator('app-session-row')).toHaveCount(0);
});

test('Acceptance check 3: bookmark and reminder', async ({ forum, open }) => {
  const soon = await addSession(forum, 'Soon', { from: 30 });
  await addSession(forum, 'Over', { from: -90 });
  const phone = new NativePhone('android');
  const page = await open(await forum.addPerson(), '/agenda', { prepare: phone.prepare });
  /** By the server's clock, which the phone's is far from. */
  const minutesBefore = () =>
    phone
      .reminders()
      .map(({ at }) => Math.round((Date.parse(soon.start) - at - (forum.clock.now() - Date.now())) / MINUTE));

  await test.step('starring in the list sets a reminder; starring a past session fires none', async () => {
    await starOf(page, 'Over').click();
    await starOf(page, 'Soon').click();
    await expect.poll(minutesBefore).toEqual([10]);
    expect([...phone.alarms.values()]).toMatchObject([{ title: 'Soon', body: 'Starts at 12:40' }]);
    expect([phone.firedAtOnce, phone.settingsOpened]).toEqual([[], 0]);
  });

  await test.step('reminders and bookmarks do not vanish when the programme is refreshed', async () => {
    await addSession(forum, 'Added');
    await page.reload();
    await expect(link(page, 'Added')).toBeVisible();
    await expect(starOf(page, 'Soon')).toHaveAttribute('aria-pressed', 'true');
    await expect.poll(() => phone.callsTo('LocalNotifications.schedule').length).toBeGreaterThan(1);
    await expect.poll(minutesBefore).toEqual([10]);
  });

  for (const cancelled of [true, false]) {
    await editSession(forum, soon, { cancelled });
    await expect.poll(minutesBefore).toEqual(cancelled ? [] : [10]);
  }
  await starOf(page, 'Soon').click();
  await expect.poll(minutesBefore).toEqual([]);
});

test('a participant searches, stars, reads a session and follows its changes', async ({ forum, open }) => {
  const room = await forum.organiser.call('POST /rooms', { body: { name: 'Main Hall' } });
  const speaker = await forum.organiser.call('POST /speakers', {
    body: { name: 'Zoë Novák', bio: 'Builds dykes.' },
  });
  const description =
    'Intro <img src=x onerror=alert(1)>\n\n- one\n- see [the slides](https://example.org/s)';
  const keynote = await addSession(forum, 'Tides', {
    from: -10,
    type: 'keynote',
    track: 'Climate',
    roomId: room.id,
    speakerIds: [speaker.id],
    description,
  });
  const talk = await addSession(forum, 'Ferries', { from: 15, track: 'Mobility' });
  await addSession(forum, 'Café talk', { from: 24 * 60 });
  const person = await forum.addPerson();
  await star(person, keynote);
  const page = await open(person, '/agenda');
  const row = (title: string) =>
    page.locator('app-session-row', { hasText: title }).filter({ visible: true });

  await test.step('bookmarks are not stale after sign-in', () =>
    expect(starOf(page, 'Tides')).toHaveAttribute('aria-pressed', 'true'));
  await expect(row('Tides')).toContainText(/12:00.*12:45.*Zoë Novák.*Main Hall.*Live/s);
  await expect(shown(page, 'Brussels time (UTC+2)')).toBeVisible();
  await expectAccessible(page);
  await starOf(page, 'Ferries').click();
  await expect(page.getByText('Clashes with “Tides”')).toBeVisible();

  await page.getByRole('button', { name: 'Search the agenda' }).click();
  for (const [query, title] of [
    ['CAFE', 'Café talk'],
    ['novak zoe', 'Tides'],
  ] as const) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.locator('app-session-row .row-title')).toHaveText([title]);
  }
  await link(page, 'Tides').click();
  await expect(shown(page, 'Intro <img src=x onerror=alert(1)>')).toBeVisible();
  await expect(page.getByRole('listitem').getByRole('link', { name: 'the slides' })).toHaveAttribute(
    'href',
    'https://example.org/s',
  );
  await expect(page.getByRole('link', { name: 'Main Hall' })).toHaveAttribute(
    'href',
    `/agenda/map?room=${room.id}`,
  );
  await expect(link(page, 'Join live')).toHaveAttribute('href', `/agenda/room/${keynote.id}`);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Zoë Novák' }).click();
  await expect(shown(page, 'Builds dykes.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Request meeting' })).toBeDisabled();
  await expectAccessible(page);
  await back(page);
  await expect(link(page, 'Join live')).toBeVisible();
  await back(page);
  await page.getByRole('button', { name: 'Close search' }).click();

  await editSession(forum, talk, { roomId: room.id });
  await expect(row('Ferries')).toContainText('Changed');
  await link(page, 'Ferries').click();
  await expect(shown(page, 'Room: now Main Hall, was none.')).toBeVisible();
  await back(page);
  await expect(row('Ferries')).not.toContainText('Changed');

  await test.step('a bookmarked session is removed: neither a crash nor silence', async () => {
    await link(page, 'Ferries').click();
    await forum.organiser.call('DELETE /sessions/:id', { params: { id: talk.id } });
    await expect(shown(page, 'This session is not on the agenda')).toBeVisible();
    await back(page);
    await expect(page.locator('app-lost-bookmarks')).toContainText(/Removed from the programme.*Ferries/s);
  });

  await test.step('Join live stays for 15 minutes after the end', async () => {
    for (const [minutes, links] of [
      [14, 1],
      [16, 0],
    ] as const) {
      forum.clock.set(Date.parse(keynote.end) + minutes * MINUTE);
      await page.goto(`/agenda/session/${keynote.id}`);
      await expect(shown(page, 'Ended')).toBeVisible();
      await expect(link(page, 'Join live')).toHaveCount(links);
    }
  });
});

test('a long day opens at now, and Back keeps the day, the filters and the scroll position', async ({
  forum,
  open,
}) => {
  const create = Array.from({ length: 1200 }, (_, n) => {
    const start =
      Date.parse('2027-05-04T06:00Z') +
      Math.floor((n % 600) / 30) * 30 * MINUTE +
      (n < 600 ? 0 : 1440 * MINUTE);
    const title = `No. ${n} ${'and a longer title '.repeat(n % 4)}`.trim();
    return {
      id: newId(),
      title,
      type: 'talk' as const,
      track: n % 2 ? 'Odd' : 'Even',
      start,
      end: start + 25 * MINUTE,
    };
  });
  await forum.ctx.write((tx) => changeSessions(forum.ctx, tx, { create }));
  const page = await open(await forum.addPerson(), '/agenda');
  const list = page.locator('app-virtual-list');
  /** What is drawn at a distance from the list's top edge, and where. */
  const at = (y: number) =>
    list.evaluate((element, y) => {
      const cell = document
        .elementFromPoint(150, element.getBoundingClientRect().top + y)
        ?.closest<HTMLElement>('[data-key]');
      return { text: cell?.innerText.replace(/\s+/g, ' '), top: cell?.getBoundingClientRect().top ?? NaN };
    }, y);
  const header = async () => (await at(10)).text;

  await test.step('the day opens at now', async () => {
    await expect.poll(header).toMatch(/^12:00 ON NOW/);
    expect(await page.locator('app-session-row').count()).toBeLessThan(25);
  });

  const place = await test.step('choose a day and a filter, and scroll', async () => {
    await page.getByRole('tab', { name: 'Wed 5 May' }).click();
    await page.getByLabel('Track').selectOption('Odd');
    await expect(page.getByText('300 sessions')).toBeVisible();
    await list.evaluate((element) => element.scrollBy(0, 5000));
    await expect.poll(header).toMatch(/^(09:30|10:00)/);
    const { text, top } = await at(200);
    return { text, top: expect.closeTo(top, -0.6) };
  });

  await test.step('Back keeps the place after a session is inserted above', async () => {
    await addSession(forum, 'Inserted above', {
      track: 'Odd',
      start: '2027-05-05T05:00:00Z',
      end: '2027-05-05T05:30:00Z',
    });
    await expect(page.getByText('301 sessions')).toBeVisible();
    await expect.poll(() => at(200)).toEqual(place);
    await list.click({ position: { x: 150, y: 200 } });
    await expect(page.getByRole('heading', { name: 'Session', exact: true })).toBeVisible();
    await openTab(page, 'More');
    await openTab(page, 'Agenda');
    await back(page);
    await expect(page.getByRole('tab', { name: 'Wed 5 May' })).toHaveAttribute('aria-selected', 'true');
    await expect(page.getByLabel('Track')).toHaveValue('Odd');
    await expect.poll(() => at(200)).toEqual(place);
  });

  await test.step('Jump to now works with large text', async () => {
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    await page.getByRole('button', { name: 'Jump to now' }).click();
    await expect.poll(header).toMatch(/^12:00 ON NOW/);
    const overflowing = await list.evaluate(
      (element) =>
        [...element.querySelectorAll('app-session-row')].filter(
          (row) => row.scrollWidth > row.clientWidth || row.scrollHeight > row.clientHeight + 1,
        ).length,
    );
    expect(overflowing).toBe(0);
  });
});

test('stars made offline survive a restart with no network, and reach the server when it is back', async ({
  forum,
  open,
}) => {
  const kept = await addSession(forum, 'Kept', { description: 'Readable offline.' });
  const dropped = await addSession(forum, 'Dropped', { from: 120 });
  const deleted = await addSession(forum, 'Deleted', { from: 180 });
  const person = await forum.addPerson();
  await star(person, dropped);
  const page = await open(person, '/agenda', { serviceWorkers: 'allow' });
  await waitUntilSavedForOffline(page);

  await page.context().setOffline(true);
  for (const title of ['Deleted', 'Kept', 'Dropped']) await starOf(page, title).click();
  await forum.organiser.call('DELETE /sessions/:id', { params: { id: deleted.id } });
  await page.reload();
  await expect(shown(page, 'Offline — showing saved info')).toBeVisible();
  await expect(starOf(page, 'Kept')).toHaveAttribute('aria-pressed', 'true');
  await expect(starOf(page, 'Dropped')).toHaveAttribute('aria-pressed', 'false');
  await link(page, 'Kept').click();
  await expect(shown(page, 'Readable offline.')).toBeVisible();
  expect(await bookmarked(person)).toEqual([dropped.id]);

  await page.context().setOffline(false);
  await expect(page.getByText('A session that you starred is no longer on the agenda.')).toBeVisible();
  await expect.poll(() => bookmarked(person)).toEqual([kept.id]);
});
