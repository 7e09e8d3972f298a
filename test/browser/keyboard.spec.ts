import type { Locator, Page } from '@playwright/test';
import { signInParts } from '../support/smtp';
import { expect, LAPTOP, test } from './support/fixtures';
import { reach } from './support/keyboard';

const title = (page: Page, name: string | RegExp) => page.getByRole('heading', { level: 1, name });

async function switchTo(page: Page, name: string) {
  await reach(page.locator('ion-tab-bar').getByRole('tab', { name }), 'Enter', 'Shift+Tab');
  await expect(title(page, name)).toBeFocused();
  await expect(page).toHaveTitle(`${name} · Harbour Cities Forum`);
}

test.use({ forumOptions: { sample: true } });

test('the main flows work by keyboard alone, and the focus follows screens and sheets', async ({
  forum,
  open,
}) => {
  const { email } = forum.sample.participants[0];
  // With motion, since the focus moves when a transition ends.
  const page = await open(forum.nobody, '/', { viewport: LAPTOP, reducedMotion: 'no-preference' });
  const { keyboard } = page;
  const button = (name: string | RegExp) => page.getByRole('button', { name }).first();
  const link = (name: string | RegExp) => page.getByRole('link', { name }).first();
  const enter = async (field: Locator, text: string) => {
    await reach(field);
    await keyboard.insertText(text);
    await keyboard.press('Enter');
  };

  await test.step('sign in', async () => {
    await enter(page.getByLabel('E-mail address'), email);
    await expect(page.getByLabel('Code')).toBeFocused();
    await enter(page.getByLabel('Code'), signInParts((await forum.mail.next(email)).text).code);
    await expect(title(page, 'Agenda')).toBeFocused();
  });

  await test.step('star a session, open it, and come back to the same row', async () => {
    await reach(button('Bookmark Build an air-quality sensor'), 'Space');
    await expect(button('Bookmark Build an air-quality sensor')).toHaveAttribute('aria-pressed', 'true');
    const row = link('Build an air-quality sensor');
    await reach(row, 'Enter', 'Shift+Tab');
    await expect(title(page, 'Session')).toBeFocused();
    await reach(button('Back'), 'Enter', 'Shift+Tab');
    await expect(row).toBeFocused();
    await keyboard.press('Tab');
    await keyboard.press('Shift+Tab');
    await expect(row).toBeFocused();
  });

  await test.step('vote, ask and write', async () => {
    await switchTo(page, 'Live');
    await reach(link('Living with the water'), 'Enter');
    await expect(title(page, 'Living with the water')).toBeFocused();
    await reach(page.getByRole('radio').first(), 'Space');
    await expect(page.getByText('Your vote is counted.')).toBeVisible();
    await reach(page.getByRole('tab', { name: 'Poll' }), 'ArrowRight', 'Shift+Tab');
    await enter(page.getByLabel('Ask a question'), 'Who pays for the pumps?');
    await expect(page.getByText('Awaiting review', { exact: true })).toBeVisible();
    await expect(page.locator('app-root > [aria-live]')).toHaveText('Your question is awaiting review.');
    await reach(page.getByRole('tab', { name: 'Questions' }), 'ArrowRight', 'Shift+Tab');
    await enter(page.getByLabel('Write a message'), 'Hello from the back row');
    await expect(page.getByRole('log')).toContainText('Hello from the back row');
  });

  await test.step('find a person, connect, and ask to meet', async () => {
    const { displayName } = forum.sample.speaker;
    await switchTo(page, 'People');
    await enter(page.getByRole('searchbox'), displayName);
    await expect(page.locator('app-person-row')).toHaveCount(1);
    await reach(link(displayName), 'Enter');
    await expect(title(page, 'Profile')).toBeFocused();
    await reach(button(/^Connect/), 'Enter');
    await expect(page.getByText('Pending', { exact: true })).toBeVisible();

    const sheet = page.locator('ion-modal');
    await reach(button('Request meeting'), 'Enter');
    await reach(sheet.getByRole('button', { name: 'Close' }), 'Escape');
    await expect(sheet).toHaveCount(0);
    await expect(button('Request meeting')).toBeFocused();
    await keyboard.press('Enter');
    await reach(sheet.getByRole('radio').first(), 'Space');
    await reach(button('Send request'), 'Enter');
    await expect(sheet).toHaveCount(0);
  });

  await test.step('from My meetings to the person, and to My day', async () => {
    await switchTo(page, 'More');
    await reach(link(/^My meetings/), 'Enter');
    await expect(title(page, 'My meetings')).toBeFocused();
    const name = forum.sample.speaker.displayName;
    const person = page.getByRole('article').getByRole('link', { name }).first();
    await reach(person, 'Enter');
    await expect(title(page, 'Profile')).toBeFocused();
    await reach(button('Back'), 'Enter', 'Shift+Tab');
    await expect(person).toBeFocused();
    await reach(link('My day'), 'Enter', 'Shift+Tab');
    await expect(title(page, 'Agenda')).toBeFocused();
    await expect(button('My agenda')).toHaveAttribute('aria-pressed', 'true');
    await reach(page.getByRole('tab', { name: 'More' }), 'Enter', 'Shift+Tab');
    await expect(link('My day')).toBeFocused();
    await reach(button('Back'), 'Enter', 'Shift+Tab');
    await expect(link(/^My meetings/)).toBeFocused();
  });

  await test.step('find a room, and sign out', async () => {
    await reach(link(/^Map/), 'Enter', 'Shift+Tab');
    await expect(title(page, 'Map')).toBeFocused();
    await reach(page.getByRole('button', { name: 'Main Hall', exact: true }), 'Enter');
    await expect(page.getByRole('heading', { name: 'Main Hall' })).toBeVisible();
    await reach(button('Back'), 'Enter', 'Shift+Tab');
    await expect(link(/^Map/)).toBeFocused();
    await reach(button(/^Sign out$/), 'Enter');
    await reach(page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }), 'Enter');
    await expect(title(page, 'Sign in')).toBeVisible();
  });
});

test("a form stays usable above a phone's keyboard, Back keeps the scroll position, and reduced motion stills the app", async ({
  forum,
  open,
}) => {
  const page = await open(await forum.signIn(forum.sample.speaker.email), '/live', {
    viewport: { width: 360, height: 640 },
  });
  await expect(page.locator('.badge.live').first()).toBeVisible();
  const moving = () => page.evaluate(() => document.getAnimations().length);
  expect(await moving()).toBe(0);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect.poll(moving).toBeGreaterThan(0);
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await page.getByRole('tab', { name: 'More' }).click();
  const scrolled = () => page.locator('app-more .page-body').evaluate(({ scrollTop }) => scrollTop);
  await page.locator('app-more .page-body').evaluate((body) => body.scrollTo(0, 200));
  await page.getByRole('link', { name: /^Profile/ }).click();

  await page.getByLabel('Bio').focus();
  await page.setViewportSize({ width: 360, height: 330 });
  await page.keyboard.type('More.');
  await expect(page.locator('ion-tab-bar')).toBeHidden();
  await expect(page.getByLabel('Bio')).toBeInViewport({ ratio: 0.3 });
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Save' }).click();
  await page.setViewportSize({ width: 360, height: 640 });
  await expect(title(page, 'More')).toBeVisible();
  expect(await scrolled()).toBe(200);
});

test('a link across tabs does not lose the back button, nor does a link from outside', async ({
  forum,
  open,
}) => {
  const { participants, speaker } = forum.sample;
  const page = await open(await forum.signIn(participants[0].email), `/people/person/${speaker.id}`);
  for (const name of ['Sessions by this speaker', 'Living with the water', 'Show on the map'])
    await page.getByRole('link', { name }).click();
  await expect(title(page, 'Map')).toBeFocused();
  await expect(page.getByRole('tab', { name: 'People' })).toHaveAttribute('aria-selected', 'true');
  for (const name of ['Session', 'Speaker', 'Profile', 'People']) {
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(title(page, name)).toBeVisible();
    await expect(page.locator('app-page').filter({ visible: true })).toHaveCount(1);
  }
});
