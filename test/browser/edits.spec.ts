import type { Page } from '@playwright/test';
import { HOUR } from '@core/types/limits/common';
import { addLiveSession } from '../support/live';
import { PICTURE } from '../support/scene';
import { signInParts } from '../support/smtp';
import { setChecked } from './support/controls';
import { button, field, storedDrafts } from './support/edit-forms';
import { expect, expectAccessible, openTab, SMALL_PHONE, test } from './support/fixtures';
import { LostAnswers } from './support/lost-answers';

const DRAWING = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><path d="M0 0h8v8z"/></svg>';

/** A form fetches its record when the app comes back to the front. */
const resume = (page: Page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('set-up that was finished on another device is not shown again, and undoes nothing', async ({
  forum,
  open,
}) => {
  const person = await forum.addPerson({ profileComplete: false });
  const page = await open(person, '/agenda');
  await expect(button(page, 'Save and continue')).toBeVisible();
  const profile = { displayName: 'Ada', title: 'Chair', bio: 'Tides', directoryVisible: false };
  await person.call('PATCH /me', { body: profile });
  await page.reload();
  await expect(page).toHaveURL(/\/agenda$/);
  expect(await person.call('GET /me')).toMatchObject(profile);
});

test('the profile form follows Privacy, and its photo changes only with a save', async ({ forum, open }) => {
  const person = await forum.addPerson();
  const { photoUrl } = await person.call('PUT /me/photo', { file: PICTURE });
  const page = await open(person, '/agenda/profile');
  await expect(field(page, 'Job title')).toBeVisible();
  await openTab(page, 'More');
  await page.getByRole('link', { name: /^Privacy/ }).click();
  await setChecked(page.getByRole('switch', { name: /Visible in directory/ }), false);
  await openTab(page, 'Agenda');
  await expect(field(page, 'Job title')).toBeVisible();
  await expect(page.getByRole('switch', { name: /Visible in directory/ })).not.toBeChecked();
  await field(page, 'Job title').fill('Chair');
  await button(page, 'Save').click();
  await expect.poll(() => person.call('GET /me')).toMatchObject({ title: 'Chair', directoryVisible: false });

  await page.goto('/more/profile');
  await button(page, 'Remove photo').click();
  await field(page, 'Bio').fill('Thrown away');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/\/more$/);
  expect(await person.call('GET /me')).toMatchObject({ photoUrl, bio: null });
  expect(await storedDrafts(page)).toEqual([]);

  await page.getByRole('link', { name: /^Profile/ }).click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect.poll(() => person.call('GET /me')).toMatchObject({ photoUrl: null });
});

test('typed text is the same in two tabs, and outlives a 401 for its writer alone', async ({
  forum,
  open,
}) => {
  const [ada, bob] = await forum.addPeople(2);
  const page = await open(ada!, '/more/profile');
  const signIn = async (email: string) => {
    await page.getByLabel('E-mail').fill(email);
    await page.keyboard.press('Enter');
    await page.getByLabel('Code').fill(signInParts((await forum.mail.next(email)).text).code);
    await page.keyboard.press('Enter');
  };
  const expire = async () => {
    const { token } = await page.evaluate(() => JSON.parse(localStorage['CapacitorStorage.credentials']));
    await forum.client(token).call('POST /auth/sign-out', { body: { everywhere: true } });
    await expect(page).toHaveURL(/sign-in/);
  };
  const tab = await page.context().newPage();
  await tab.goto('/more/profile');
  await field(tab, 'Bio').fill('Half a thought');
  await expect(field(page, 'Bio')).toHaveValue('Half a thought');
  await tab.close();

  await expire();
  await signIn(ada!.email);
  await expect(field(page, 'Bio')).toHaveValue('Half a thought');

  await expire();
  await signIn(bob!.email);
  await expect(field(page, 'Display name')).toHaveValue(bob!.displayName);
  await expect(field(page, 'Bio')).toHaveValue('');
  expect(await storedDrafts(page)).toEqual([]);
});

test('a session’s form keeps a typed end, follows others, offers both versions and outlives a deletion', async ({
  forum,
  open,
}) => {
  const { organiser } = forum;
  await organiser.call('PATCH /forum', { body: { timezone: 'UTC' } });
  const { id } = await addLiveSession(forum, { start: '2031-05-06T10:30:00Z', end: '2031-05-06T10:55:00Z' });
  const params = { id };
  const page = await open(organiser, `/manage/edit-session/${id}`);
  await field(page, 'Starts').fill('2031-05-06T10:40');
  await expect(field(page, 'Ends')).toHaveValue('2031-05-06T11:05');
  await field(page, 'Ends').fill('2031-05-06T11:55');
  await field(page, 'Starts').fill('2031-05-06T11:30');
  await expect(field(page, 'Ends')).toHaveValue('2031-05-06T11:55');

  await field(page, 'Title').fill('My title');
  await organiser.call('PATCH /sessions/:id', {
    params,
    body: { title: 'Their title', description: 'Their text' },
  });
  await resume(page);
  await expect(field(page, 'Description')).toHaveValue('Their text');
  await expect(field(page, 'Title')).toHaveValue('My title');
  await button(page, 'Save session').click();
  await expect(page.getByRole('region', { name: 'Two versions of Title' })).toBeFocused();
  await expectAccessible(page);
  await button(page, 'Use the saved one').click();
  await expect(field(page, 'Title')).toHaveValue('Their title');

  await organiser.call('DELETE /sessions/:id', { params });
  await button(page, 'Save session').click();
  await expect(page.getByText('This was deleted while you had it open.')).toBeVisible();
  await button(page, 'Add it again').click();
  await expect
    .poll(() => organiser.call('GET /sessions'))
    .toMatchObject([
      { title: 'Their title', start: '2031-05-06T11:30:00.000Z', end: '2031-05-06T11:55:00.000Z' },
    ]);
});

test('deleting a session from its own page leads back to the agenda', async ({ forum, open }) => {
  await addLiveSession(forum);
  const page = await open(forum.organiser, '/agenda');
  await page.getByRole('link', { name: 'Keynote' }).first().click();
  await page.getByRole('link', { name: 'Edit session' }).click();
  await button(page, 'Delete session').click();
  await page.evaluate(() => {
    const look = () => {
      const notice = document.querySelector('app-session app-empty');
      if (notice?.checkVisibility({ opacityProperty: true })) Object.assign(window, { flashed: true });
      requestAnimationFrame(look);
    };
    look();
  });
  await button(page, 'Delete').click();
  await expect(page).toHaveURL(/\/agenda$/);
  await expect(page.locator('app-session')).toHaveCount(0);
  expect(await page.evaluate(() => 'flashed' in window)).toBe(false);
});

test('a chosen image outlives a reload, and a corrected resend keeps it', async ({ forum, open }) => {
  const network = new LostAnswers(true);
  const page = await open(forum.organiser, '/manage/announcements/new', { prepare: network.prepare });
  await field(page, 'Title').fill('Lunch');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add an image').click();
  await (await chooser).setFiles({ name: 'a.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(DRAWING) });
  await expect(button(page, 'Replace the image')).toBeVisible();
  network.loses = 'answer';
  await button(page, 'Publish').click();
  await expect(page.getByText('No answer came')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Replace the image')).toBeVisible();
  await field(page, 'Title').fill('Late lunch');
  await network.pressInReach(button(page, 'Publish'));
  await expect
    .poll(() => forum.organiser.call('GET /announcements'))
    .toMatchObject([{ title: 'Late lunch', imageUrl: expect.any(String) }]);
  await expect.poll(() => storedDrafts(page)).toEqual([]);
});

test('a draft whose subject is gone can be read, and one that was delivered is not called unsent', async ({
  forum,
  open,
}) => {
  const { organiser } = forum;
  const { id } = await addLiveSession(forum);
  const network = new LostAnswers(true);
  const page = await open(organiser, `/manage/edit-session/${id}`, { prepare: network.prepare });
  await field(page, 'Description').fill('An hour of writing');
  await organiser.call('DELETE /sessions/:id', { params: { id } });
  await page.goto('/manage/announcements/new');
  await field(page, 'Title').fill('Lunch');
  network.loses = 'answer';
  await button(page, 'Publish').click();
  await expect(page.getByText('No answer came')).toBeVisible();

  await page.goto('/more');
  const question = page.getByRole('alertdialog');
  await button(page, 'Sign out').click();
  await expect(question).toContainText('“Lunch” (may have been sent)');
  await question.getByRole('button', { name: 'Cancel' }).click();
  await expect(question).toBeHidden();
  await network.restoreReach();
  await button(page, 'Sign out').click();
  await expect(question).toContainText('Changes to the session');
  await expect(question).not.toContainText('Lunch');
  await question.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('link', { name: /^Drafts/ }).click();
  await expect(page.getByText('An hour of writing')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Discard').click();
  await question.getByRole('button', { name: 'Discard' }).click();
  await expect.poll(() => storedDrafts(page)).toEqual([]);
});

test('a scheduled announcement that goes out while it is edited can be saved', async ({ forum, open }) => {
  const { organiser } = forum;
  const publishedAt = new Date(forum.clock.now() + HOUR).toISOString();
  const { id } = await organiser.call('POST /announcements', { body: { title: 'Lunch', publishedAt } });
  const read = () => organiser.call('GET /announcements/:id', { params: { id } });
  const page = await open(organiser, `/manage/announcements/${id}`);
  await field(page, 'Text').fill('In the garden');
  forum.clock.advance(2 * HOUR);
  await expect.poll(read).toMatchObject({ scheduled: false });
  await resume(page);
  await expect(page.getByText('It went out while you were editing.')).toBeVisible();
  await button(page, 'Save announcement').click();
  await expect.poll(read).toMatchObject({ body: 'In the garden', scheduled: false });
});

test('a docked button covers no error, and nothing shows beneath it', async ({ forum, open }) => {
  const { id: sessionId } = await addLiveSession(forum);
  const page = await open(forum.organiser, '/manage/new-speaker', { viewport: SMALL_PHONE });
  const bar = page.locator('.docked:visible');
  const expectErrorClear = async () => {
    const error = page.locator('.field-notes .error').first();
    await expect(error).toBeInViewport({ ratio: 1 });
    const { y, height } = (await error.boundingBox())!;
    expect(y + height).toBeLessThanOrEqual((await bar.boundingBox())!.y);
  };
  await field(page, 'Participant’s e-mail').fill('no address');
  await field(page, 'Name').fill('Ada');
  await button(page, 'Add speaker').click();
  await expectErrorClear();

  await page.goto(`/manage/moderate/${sessionId}`);
  await page.addStyleTag({ content: ':root { --ion-safe-area-bottom: 34px !important }' });
  await page.getByRole('tab', { name: 'Polls' }).click();
  await button(page, 'New poll').click();
  for (let count = 0; count < 4; count++) await button(page, 'Add an option').click();
  for (const option of [1, 2, 3, 4, 6]) await field(page, `Option ${option}`).fill(`Choice ${option}`);
  await field(page, 'Question').fill('Which?');
  await button(page, 'Add poll').click();
  await expectErrorClear();
  const beneath = await bar.evaluate((docked) => {
    const sheet = docked.closest('.sheet-body')!;
    sheet.scrollTop = 0;
    return sheet.getBoundingClientRect().bottom - docked.getBoundingClientRect().bottom;
  });
  expect(beneath).toBeLessThan(1);
});
