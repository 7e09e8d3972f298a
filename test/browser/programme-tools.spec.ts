import { MINUTE } from '@core/types/limits/common';
import { addSession, PDF, star } from '../support/agenda';
import { expect, expectAccessible, test, waitUntilSavedForOffline } from './support/fixtures';

// 12:10 in Brussels.
test.use({ forumOptions: { now: '2027-05-04T10:10:00Z' } });
const LAPTOP = { width: 1280, height: 800 };

test('a speaker adds a link and a file, and Watch follows the clock', async ({ forum, open }) => {
  const ada = await forum.addPerson();
  const add = (body: any) => forum.organiser.call('POST /speakers', { body });
  const people = [await add({ name: 'Ada', email: ada.email }), await add({ name: 'Bo' })].map(
    ({ id }) => id,
  );
  const links = ['stream', 'recording'].map((kind) => ({ kind, url: `https://example.org/${kind}` }));
  const live = await addSession(forum, 'Tides', {
    from: -5,
    links,
    speakerIds: people,
    chairIds: [people[1]],
  });
  const over = await addSession(forum, 'Over', { from: -90, links });

  const page = await open(ada, `/agenda/session/${over.id}`);
  await expect(page.getByRole('link', { name: 'Watch recording' })).toHaveAttribute('href', links[1]!.url);
  await expect(page.getByRole('link', { name: /Live stream|Edit links/ })).toHaveCount(0);

  await page.goto(`/agenda/session/${live.id}`);
  await expect(page.getByRole('link', { name: 'Watch', exact: true })).toHaveAttribute('href', links[0]!.url);
  await expect(page.locator('section', { has: page.getByRole('heading', { name: 'Chair' }) })).toContainText(
    'Bo',
  );
  await page.getByRole('link', { name: 'Edit links and files' }).click();
  await page.getByRole('button', { name: 'New link' }).click();
  await page.getByLabel('Web address').fill('example.org/deck');
  await page.getByLabel('Kind').selectOption('Slides');
  await page.getByRole('button', { name: 'Add link' }).click();
  await expect(page.getByRole('button', { name: 'Remove Slides' })).toBeVisible();
  await page
    .getByLabel('Add a PDF file')
    .setInputFiles({ name: 'Harbour tides.pdf', mimeType: 'application/pdf', buffer: PDF.content });
  await expect(page.getByRole('button', { name: 'Remove Harbour tides.pdf' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('link', { name: /^Slides/ })).toHaveAttribute(
    'href',
    'https://example.org/deck',
  );
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /^Harbour tides/ }).click(),
  ]);
  expect(download.suggestedFilename()).toBe('Harbour tides.pdf');

  await page.goto('/more/line-up');
  await expect(page.locator('app-line-up .row-title')).toHaveText(['Ada', 'Bo']);
});

test('search finds descriptions and their translations offline, after the titles', async ({
  forum,
  open,
}) => {
  await forum.organiser.call('PATCH /forum', { body: { locales: ['en', 'fr'] } });
  const translations = { fr: { description: 'Les marées' } };
  await addSession(forum, 'Walls', { from: 30, description: 'Of tides and Node.js', translations });
  await addSession(forum, 'Tides', { from: 90 });
  const page = await open(await forum.addPerson(), '/agenda', { serviceWorkers: 'allow' });
  await waitUntilSavedForOffline(page);
  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('button', { name: 'Search the agenda' }).click();
  for (const [query, titles] of Object.entries({
    tides: ['Tides', 'Walls'],
    marees: ['Walls'],
    'tides ': ['Tides', 'Walls'],
    nodejs: ['Walls'],
  })) {
    await page.locator('app-agenda input').fill(query);
    await expect(page.locator('app-session-row .row-title')).toHaveText(titles);
  }
});

test('the grid moves sessions by drag and by keys, and changes several at once', async ({ forum, open }) => {
  const room = async (name: string) => (await forum.organiser.call('POST /rooms', { body: { name } })).id;
  const [dock, hall] = [await room('Dock'), await room('Hall')];
  const tides = await addSession(forum, 'Tides', { from: 50, minutes: 60, roomId: dock });
  const walls = await addSession(forum, 'Walls', { from: 170, minutes: 60, roomId: hall });
  await addSession(forum, 'Ferries', { from: 290, minutes: 60, roomId: dock });
  await star(await forum.addPerson(), tides);
  const place = async ({ id, start }: typeof tides) => {
    const now = await forum.organiser.call('GET /sessions/:id', { params: { id } });
    return [now.roomId, (Date.parse(now.start) - Date.parse(start)) / MINUTE];
  };
  const page = await open(forum.organiser, '/manage/grid', { viewport: LAPTOP });
  const block = (title: string) => page.locator('.slot', { hasText: title });
  async function apply(name = 'Apply to 1 session') {
    await page.getByRole('button', { name }).click();
    await expect(page.locator('ion-modal')).toHaveCount(0);
  }

  await test.step('a drag is previewed with its new clash', async () => {
    await block('Tides').hover();
    await page.mouse.down();
    await block('Walls').hover();
    await page.mouse.up();
    await expect(page.getByText('Hall is needed for both')).toBeVisible();
    await expect(page.getByText('1 person gets one push.')).toBeVisible();
    expect(await place(tides)).toEqual([dock, 0]);
    await expectAccessible(page);
    await apply();
    expect(await place(tides)).toEqual([hall, 120]);
  });

  await test.step('Shift and the arrows move, and Escape cancels', async () => {
    await block('Tides').focus();
    for (const key of ['Shift+ArrowUp', 'Escape', 'Shift+ArrowLeft', 'Shift+ArrowDown', 'Enter'])
      await page.keyboard.press(key);
    await apply();
    expect(await place(tides)).toEqual([dock, 125]);
  });

  await test.step('ticked sessions change together', async () => {
    await page.getByRole('button', { name: 'Select', exact: true }).click();
    for (const name of [/Tides/, /Walls/]) await page.getByRole('checkbox', { name }).click();
    await page.getByRole('button', { name: 'Change (2)' }).click();
    await page.getByLabel('Move by minutes').fill('-30');
    await apply('Apply to 2 sessions');
    expect([await place(tides), await place(walls)]).toEqual([
      [dock, 95],
      [hall, -30],
    ]);
  });

  await test.step('in Arabic the left arrow leads to the next room', async () => {
    const organiser = await forum.addPerson({ role: 'organiser' });
    await organiser.call('PATCH /me', { body: { locale: 'ar' } });
    const arabic = await open(organiser, '/manage/grid', { viewport: LAPTOP, locale: 'ar' });
    await arabic.locator('.slot', { hasText: 'Tides' }).press('Shift+ArrowLeft');
    await expect(arabic.locator('.target')).toContainText('Hall');
  });
});
