import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { HOUR } from '@core/types/limits/common';
import { toIso } from '@core/utils/time/forum-time';
import { issueSetupLink } from '../../server/src/services/runtime/setup.service';
import { addSession, star } from '../support/agenda';
import { signInParts } from '../support/smtp';
import { setChecked } from './support/controls';
import { expect, expectAccessible, LAPTOP, openTab, test } from './support/fixtures';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const pathOf = (link: string) => link.replace(/^https?:\/\/[^/]+/, '');
const savedKeys = (page: Page) => page.evaluate(() => Object.keys(localStorage).join(' '));

async function askForMail(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send sign-in link').click();
}

async function choose(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles({ name: 'picture.png', mimeType: 'image/png', buffer });
}

const picture = () =>
  sharp({ create: { width: 64, height: 64, channels: 3, background: '#c84' } })
    .png()
    .toBuffer();

test('Acceptance check 1: unregistered sign-in', async ({ forum, open }) => {
  const page = await open(forum.nobody, '/', {
    // As on a phone that tries the app over plain http.
    prepare: (page) => page.addInitScript('delete Crypto.prototype.randomUUID'),
  });
  await askForMail(page, 'stranger');
  await expect(page.getByLabel('E-mail address')).toHaveAccessibleDescription(/Enter an e-mail address/);

  await askForMail(page, 'stranger@example.org');
  await expect(page.getByText('Not registered for this forum')).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toHaveValue('stranger@example.org');
  await expectAccessible(page);
  expect(await forum.ctx.db.selectFrom('users').select('id').execute()).toEqual([{ id: forum.organiser.id }]);
  expect(forum.mail.received).toEqual([]);
});

test('a first sign-in by code leads through profile set-up to the screen being opened', async ({
  forum,
  open,
}) => {
  await forum.register('ada@example.org');
  await forum.organiser.call('PATCH /forum', {
    body: { codeOfConduct: 'Be kind.', contactEmail: 'help@example.org' },
  });
  const page = await open(forum.nobody, '/more/conduct');
  await askForMail(page, 'Ada@Example.org');
  const { code } = signInParts((await forum.mail.next('ada@example.org')).text);

  await test.step('the code still works after the phone closed the app', async () => {
    await expect(heading(page, 'Check your mail')).toBeVisible();
    await page.reload();
    await page.getByLabel('Code').fill(code === '00000000' ? '11111111' : '00000000');
    await button(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toContainText('That code is wrong');
    await expectAccessible(page);
    await page.getByLabel('Code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);
    await page.keyboard.press('Enter');
  });

  await test.step('set-up returns until it is finished', async () => {
    await expect(heading(page, 'Set up your profile')).toBeVisible();
    await page.goto('/more/conduct');
    await page.getByLabel('Display name').fill('Ada Lovelace');
    await expect(page.locator('app-avatar')).toHaveText('AL');
    await page.getByLabel('Bio').fill('x'.repeat(501));
    await button(page, 'Save and continue').click();
    await expect(page.getByLabel('Bio')).toBeFocused();
    await expect(page.getByText('Use at most 500 characters.')).toBeVisible();
    await expect(page.getByText('Accept the code of conduct to go on.')).toBeVisible();
    await expectAccessible(page);

    await choose(page, 'Choose a photo', await picture());
    await expect(page.locator('app-avatar img')).toHaveJSProperty('complete', true);
    await page.getByLabel('Bio').fill('Engines.');
    await setChecked(page.getByRole('switch', { name: 'Visible in directory' }), false);
    await setChecked(page.getByRole('checkbox', { name: 'I accept the code of conduct' }));
    await button(page, 'Save and continue').click();
    await expect(heading(page, 'Code of conduct')).toBeVisible();
    await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
  });

  await test.step('an edit survives a failed save and a stray Back', async () => {
    await button(page, 'Back').click();
    await expect(page.getByRole('link', { name: 'Contact the organisers' })).toHaveAttribute(
      'href',
      'mailto:help@example.org',
    );
    await expect(page.getByRole('tab', { name: 'Manage' })).toHaveCount(0);
    await expectAccessible(page);
    await page.getByRole('link', { name: /^Profile/ }).click();
    await expect(page.locator('app-photo img')).toHaveAttribute('src');
    const firstPhoto = await page.locator('app-photo img').getAttribute('src');
    await page.context().grantPermissions(['camera']);
    await button(page, 'Take a photo').click();
    await expect(page.locator('pwa-camera video')).toHaveJSProperty('readyState', 4);
    await page.locator('pwa-camera .shutter').click();
    await page.locator('pwa-camera .accept-use').click();
    await expect(page.locator('app-photo img')).not.toHaveAttribute('src', firstPhoto!);

    await page.getByLabel('Job title').fill('Analyst');
    await page.route('**/api/me', (route) =>
      route.request().method() === 'PATCH' ? route.fulfill({ status: 500 }) : route.continue(),
    );
    await button(page, 'Save').click();
    await expect(page.getByText("Couldn't load — retry")).toBeVisible();
    await page.unroute('**/api/me');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Save').click();
    await expect(heading(page, 'More')).toBeVisible();
    await expect(page.getByText('Analyst')).toBeVisible();
  });

  expect(await (await forum.signIn('ada@example.org')).call('GET /me')).toMatchObject({
    displayName: 'Ada Lovelace',
    title: 'Analyst',
    bio: 'Engines.',
    photoUrl: expect.stringContaining('/api/images/'),
    directoryVisible: false,
    conductAccepted: true,
  });
});

test('a link is spent by its button, a 401 keeps the queue for that user only, and signing out clears the device', async ({
  forum,
  open,
}) => {
  const [ada, bob] = [await forum.addPerson(), await forum.addPerson()];
  const linkFor = async (email: string) => pathOf(signInParts((await forum.mail.next(email)).text).link);
  const page = await open(forum.nobody, '/more');
  await askForMail(page, ada.email);
  const link = await linkFor(ada.email);
  await expect(heading(page, 'Check your mail')).toBeVisible();

  await page.goto(link);
  await expect(heading(page, 'Finish signing in')).toBeVisible();
  await page.reload();
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL('/more');
  await expect(page.getByText(ada.email)).toBeVisible();

  await page.evaluate((id) => localStorage.setItem(`CapacitorStorage.queue:${id}:unsent`, '[]'), ada.id);
  await ada.call('POST /auth/sign-out', { body: { everywhere: true } });
  await expect(page.getByText('You were signed out.')).toBeVisible();
  expect(await savedKeys(page)).toContain(`queue:${ada.id}:unsent`);
  expect(await savedKeys(page)).not.toMatch(/credentials|list:/);

  await page.goto(link);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('used already');
  await button(page, 'Get a new link').click();
  await star(bob, await addSession(forum, 'Tides', { from: 0 }));
  await askForMail(page, bob.email);
  await page.goto(await linkFor(bob.email));
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL('/agenda');
  expect(await savedKeys(page)).not.toContain(ada.id);
  await test.step('bookmarks are not stale after sign-in', () =>
    expect(button(page, 'Bookmark Tides')).toHaveAttribute('aria-pressed', 'true'));

  const token = await page.evaluate(() => JSON.parse(localStorage['CapacitorStorage.credentials']).token);
  await openTab(page, 'More');
  await button(page, 'Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await savedKeys(page)).not.toMatch(/credentials|list:|queue:/);
  expect((await forum.client(token).try('GET /me')).status).toBe(401);
  expect((await bob.try('GET /me')).status).toBe(200);
});

test.describe('with no mail server', () => {
  test.use({ forumOptions: { env: { SMTP_URL: '' } } });

  test('the code is in the terminal, Sign out everywhere reaches another device, and the next user sees nothing of the last', async ({
    forum,
    open,
  }) => {
    const [ada, bob] = [await forum.addPerson(), await forum.addPerson()];
    const [start, end] = [1, 2].map((hours) => toIso(forum.clock.now() + hours * HOUR));
    const { id } = await forum.organiser.call('POST /sessions', {
      body: { title: 'Tides', type: 'talk', start, end },
    });
    await ada.call('PUT /bookmarks/:sessionId', { params: { sessionId: id }, body: {} });
    const lost = await open(ada, `/agenda/session/${id}`);
    await expect(lost.getByRole('button', { name: /^Bookmark/, pressed: true })).toBeVisible();

    const home = await open(await forum.signIn(ada.email), '/more');
    await home.getByRole('button', { name: 'Sign out everywhere' }).click();
    await home.getByRole('alertdialog').getByRole('button', { name: 'Sign out everywhere' }).click();
    await expect(heading(home, 'Sign in')).toBeVisible();
    await expect(lost.getByText('You were signed out.')).toBeVisible();

    await expect(lost.getByText('The link and code are printed in the terminal')).toBeVisible();
    await askForMail(lost, bob.email);
    await expect.poll(() => forum.printed.join()).toContain(bob.email);
    await lost.getByLabel('Code').fill(signInParts(forum.printed.join('\n')).code);
    await button(lost, 'Sign in').click();
    await expect(lost.locator('ion-tab-bar')).toBeVisible();
    await lost.goto(`/agenda/session/${id}`);
    await expect(lost.getByRole('button', { name: /^Bookmark/, pressed: false })).toBeVisible();
    expect(await savedKeys(lost)).not.toContain(ada.id);
  });
});

test.describe('on an empty server', () => {
  test.use({ forumOptions: { forum: null } });

  test('the set-up link creates the forum, and its settings brand the app', async ({ forum, open }) => {
    const page = await open(forum.nobody, '/', { viewport: LAPTOP });
    await expect(heading(page, 'This forum is not set up yet')).toBeVisible();

    await page.goto(pathOf(await issueSetupLink(forum.ctx)));
    await page.getByLabel('Forum name').fill('Harbour Days');
    await page.getByLabel('First day').fill('2031-05-06');
    await page.getByLabel('Last day').fill('2031-05-04');
    await page.getByLabel('Time zone').selectOption('Europe/Lisbon');
    await page.getByLabel('Your e-mail address').fill('olive@example.org');
    await button(page, 'Create the forum').click();
    await expect(page.getByLabel('Last day')).toHaveAttribute('aria-invalid', 'true');
    await expectAccessible(page);
    await page.getByLabel('Last day').fill('2031-05-08');
    await button(page, 'Create the forum').click();
    await page.getByLabel('Display name').fill('Olive');
    await button(page, 'Save and continue').click();

    await page
      .getByRole('navigation', { name: 'Manage' })
      .getByRole('link', { name: 'Forum settings' })
      .click();
    await page.getByLabel('Meeting points').fill('Lobby\n\n Terrace \nLobby');
    await page.getByLabel('Accent colour').fill('#ffee00');
    await choose(page, 'Choose a logo', await picture());
    await expect(button(page, 'Remove the logo')).toBeVisible();
    await button(page, 'Save settings').click();
    await expect(page.getByText('Settings saved.')).toBeVisible();
    await expect(page).toHaveTitle('Forum settings · Harbour Days');
    // Yellow is unreadable on white, so this passes only if the accent is corrected.
    await expectAccessible(page);
    expect(await (await forum.signIn('olive@example.org')).call('GET /forum')).toMatchObject({
      timezone: 'Europe/Lisbon',
      meetingPoints: ['Lobby', 'Terrace'],
      accentColor: '#ffee00',
      logoUrl: expect.stringContaining('/api/images/'),
    });
  });
});
