import sharp from 'sharp';
import type { Page } from '@playwright/test';
import { DAY } from '@core/types/limits/common';
import { toIso } from '@core/utils/time/forum-time';
import { addSession, editSession, star } from '../support/agenda';
import { expect, openTab, test } from './support/fixtures';
import { button } from './support/live-screens';

const setHidden = (page: Page, hidden: boolean) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

test('a change is not seen in the background, and a move to another day is named', async ({
  forum,
  open,
}) => {
  const person = await forum.addPerson();
  const talk = await addSession(forum, 'Tides', { from: 1 });
  const { seenVersion } = await star(person, talk);
  const phone = await open(person, `/agenda/session/${talk.id}`);
  await expect(phone.getByRole('heading', { name: 'Tides' })).toBeVisible();

  await setHidden(phone, true);
  const later = (time) => toIso(Date.parse(time) + DAY);
  await editSession(forum, talk, { title: 'High tides', start: later(talk.start), end: later(talk.end) });
  await expect(phone.getByRole('heading', { name: 'High tides' })).toBeVisible();
  await phone.goto('/agenda');
  await expect(phone.locator('app-moved-bookmarks')).toContainText(/Moved to another day\s*High tides · now/);
  expect(await person.call('GET /bookmarks')).toMatchObject([{ seenVersion }]);
  await button(phone, 'Dismiss').click();
  await expect(phone.locator('app-moved-bookmarks')).toHaveText('');
});

test.describe(() => {
  test.use({ forumOptions: { now: '2027-05-04T05:00:00Z' } });

  test('search blames a filter that hides its matches, and closes where the list stood', async ({
    forum,
    open,
  }) => {
    for (let n = 0; n < 30; n++) await addSession(forum, `Talk ${n}`, { from: 10 * n + 10, track: 'Main' });
    await addSession(forum, 'Booting RISC-V', { from: 400, track: 'Chips' });
    const phone = await open(await forum.addPerson(), '/agenda');
    await phone.getByLabel('Track').selectOption('Main');
    const list = phone.locator('app-virtual-list');
    const talk = phone.getByRole('link', { name: 'Talk 18', exact: true });
    await list.evaluate((element) => element.scrollTo(0, 1700));
    await expect(talk).toBeInViewport();

    await button(phone, 'Search the agenda').click();
    await phone.getByRole('searchbox').fill('riscv');
    await expect(phone.getByText('Your filters hide what the search found.')).toBeVisible();
    await button(phone, 'Close search').click();
    await expect(talk).toBeInViewport();

    await button(phone, 'Search the agenda').click();
    await phone.getByRole('searchbox').fill('riscv');
    await button(phone, 'Clear filters').click();
    await expect(phone.getByRole('searchbox')).toHaveValue('riscv');
    await expect(phone.locator('app-session-row .row-title')).toHaveText(['Booting RISC-V']);
  });
});

test('long lists follow the server without losing their place', async ({ forum, open }) => {
  const { organiser } = forum;
  const people = await forum.addPeople(120, (n) => ({ displayName: `Guest ${String(n).padStart(3, '0')}` }));
  for (let n = 0; n < 55; n++)
    await organiser.call('POST /announcements', { body: { title: `Post ${n}`, body: '' } });
  const phone = await open(people[0]!, '/people');
  const guest = phone.getByRole('link', { name: /Guest 070/ });
  await expect(async () => {
    await phone.locator('cdk-virtual-scroll-viewport').evaluate((list) => {
      list.scrollTo(0, 68 * list.querySelector('app-person-row')!.getBoundingClientRect().height);
    });
    await expect(guest).toBeInViewport({ timeout: 500 });
  }).toPass();

  await openTab(phone, 'Updates');
  await expect(phone.locator('app-post-row')).toHaveCount(50);
  await button(phone, 'Show older updates').scrollIntoViewIfNeeded();
  await expect(phone.locator('app-post-row')).toHaveCount(55);
  await organiser.call('POST /announcements', { body: { title: 'Newest', body: '' } });
  await expect(phone.locator('app-post-row')).toHaveCount(56);

  await people[70]!.call('PATCH /me', { body: { displayName: 'Guest 070 Renamed' } });
  await openTab(phone, 'People');
  await expect(phone.getByRole('link', { name: /Guest 070 Renamed/ })).toBeInViewport();
});

test('the map keeps the chosen room in view, and names every pin when there is room', async ({
  forum,
  open,
}) => {
  const { organiser } = forum;
  const floor = await organiser.call('POST /floors', { body: { name: 'Ground' } });
  const content = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  await organiser.call('PUT /floors/:id/image', { params: floor, file: { name: 'plan.png', content } });
  for (let n = 0; n < 16; n++) {
    const spot = { x: 0.01 + (0.98 * (n % 8)) / 7, y: n < 8 ? 0.02 : 0.98 };
    await organiser.call('POST /rooms', { body: { name: `Seminar room ${n}`, floorId: floor.id, ...spot } });
  }
  const phone = await open(await forum.addPerson(), '/more/map');
  const label = (n) => phone.locator('.pin').getByText(`Seminar room ${n}`, { exact: true });
  const choose = (n) => phone.locator('.panel').getByText(`Seminar room ${n}`, { exact: true }).click();

  await choose(0);
  await expect(label(0)).toBeInViewport({ ratio: 1 });
  for (let step = 0; step < 3; step++) await button(phone, 'Zoom in').click();
  await expect(phone.locator('.pin span')).toHaveCount(16);
  await expect(label(0)).toBeInViewport({ ratio: 1 });
  await expect(label(15)).not.toBeInViewport();
  await button(phone, 'Show all rooms').click();
  await choose(15);
  await expect(label(15)).toBeInViewport({ ratio: 1 });
});
