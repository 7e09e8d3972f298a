import type { Page } from '@playwright/test';
import { addSession } from '../support/agenda';
import { addLiveSession } from '../support/live';
import { expect, openTab, test } from './support/fixtures';
import { button, segment } from './support/live-screens';

const signInHeading = (page: Page) => page.getByRole('heading', { name: 'Sign in', exact: true });
const savedKeys = (page: Page) => page.evaluate(() => Object.keys(localStorage).join());
const cookiesAreSet = (page: Page) => expect.poll(() => page.context().cookies()).toHaveLength(2);
const question = (page: Page) => page.getByRole('alertdialog');

/** As Safari does after a week: everything goes but the cookies that the server set. */
async function eraseStorageAndOpen(page: Page, path: string) {
  await page.goto('/api/health');
  await page.evaluate(() => localStorage.clear());
  await page.goto(path);
}

test('signing out on a hanging network names what is unsent, clears the phone, and revokes later', async ({
  forum,
  open,
}) => {
  await addSession(forum, 'Tides', { from: 240 });
  const { id } = await addLiveSession(forum);
  const person = await forum.addPerson();
  const page = await open(person, `/live/room/${id}`);
  await segment(page, 'Questions');
  await page.getByLabel('Ask a question').fill('Half a thought');
  await openTab(page, 'Agenda');
  await expect(button(page, 'Bookmark Tides')).toBeVisible();
  await cookiesAreSet(page);

  await page.route('**/api/**', () => undefined);
  await button(page, 'Bookmark Tides').click();
  await openTab(page, 'More');
  await button(page, 'Sign out').dblclick();
  await expect(question(page)).toContainText('Your star on “Tides”');
  await expect(question(page)).toContainText('• A question');
  await expect(question(page)).not.toContainText('stay in your account');
  await expect(page.locator('ion-alert')).toHaveCount(1);
  await button(question(page), 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  expect(await savedKeys(page)).not.toMatch(/credentials|list:|queue:/);
  expect((await person.try('GET /me')).status).toBe(200);

  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/');
  await expect.poll(async () => (await person.try('GET /me')).status).toBe(401);
  await expect.poll(() => savedKeys(page)).not.toContain('to-revoke');
  await expect(signInHeading(page)).toBeVisible();
});

test('a sign-in survives erased storage, but not a sign-out that the server never heard of', async ({
  forum,
  open,
}) => {
  const person = await forum.addPerson();
  const page = await open(person, '/more');
  const restores: string[] = [];
  page.on('request', (request) => request.url().endsWith('/auth/restore') && restores.push(request.url()));
  await cookiesAreSet(page);
  await page.reload();
  await expect(page.getByText(person.email)).toBeVisible();
  expect(restores, 'a signed-in start asks nothing').toHaveLength(0);

  await eraseStorageAndOpen(page, '/more');
  await expect(page.getByText(person.email)).toBeVisible();
  await expect(page).toHaveURL('/more');

  await test.step('also when the first try fails', async () => {
    await page.route('**/auth/restore', (route) => route.abort(), { times: 1 });
    await eraseStorageAndOpen(page, '/more');
    await expect(page.getByText(person.email)).toBeVisible();
  });

  await page.route('**/auth/sign-out', (route) => route.abort());
  await button(page, 'Sign out').click();
  await button(question(page), 'Sign out').click();
  await expect(signInHeading(page)).toBeVisible();
  restores.length = 0;
  await eraseStorageAndOpen(page, '/more');
  await expect(signInHeading(page)).toBeVisible();
  expect(restores, 'a signed-out start asks nothing').toHaveLength(0);
  expect((await person.try('GET /me')).status, 'the token itself still works').toBe(200);
  expect((await page.request.post('/api/auth/restore')).status()).toBe(400);
});

test('signing out everywhere reaches a browser whose storage was erased', async ({ forum, open }) => {
  const person = await forum.addPerson();
  const page = await open(person, '/more');
  await cookiesAreSet(page);
  await page.goto('/api/health');
  await (await forum.signIn(person.email)).call('POST /auth/sign-out', { body: { everywhere: true } });
  await eraseStorageAndOpen(page, '/more');
  await expect(signInHeading(page)).toBeVisible();
  expect(await page.evaluate(() => document.cookie)).toBe('');
});
