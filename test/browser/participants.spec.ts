import type { Page } from '@playwright/test';
import { DAY } from '@core/types/limits/common';
import { signInParts } from '../support/smtp';
import { setChecked } from './support/controls';
import { expect, expectAccessible, LAPTOP, test } from './support/fixtures';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const visible = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();
const confirm = (page: Page, name: string) =>
  page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
const go = (page: Page, name: string) => page.getByRole('link', { name }).first().click();
const choose = (page: Page, text: string) =>
  page
    .getByLabel('Choose a file')
    .setInputFiles({ name: 'guests.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

test('Acceptance check 11: CSV import', async ({ forum, open }) => {
  const page = await open(forum.organiser, '/manage/import-participants');
  await choose(
    page,
    'email,role\nada@example.org,participant\nbo@example.org,speaker\nnot-an-address,\ncy@example.org,partner\n',
  );
  await button(page, 'Import 3 people').click();

  await expect(page.getByRole('heading', { name: '3 imported, 1 skipped' })).toBeVisible();
  await expect(page.getByRole('list', { name: 'Skipped rows' })).toContainText(
    /Row 4.*not-an-address.*not an e-mail address/,
  );
  await expectAccessible(page);
  expect(await forum.organiser.call('GET /participants')).toHaveLength(4);
});

test('an organiser previews an export, removes a cancellation, invites, and finds it all in the log', async ({
  forum,
  open,
}) => {
  await forum.register('gone@example.org');
  const page = await open(forum.organiser, '/manage/import-participants', { viewport: LAPTOP });
  await page.getByLabel('Or paste addresses').fill('nobody here');
  await button(page, 'Preview addresses').click();
  await expect(page.getByRole('alert')).toContainText('No e-mail addresses were found');
  await button(page, 'Choose another file').click();
  await expect(page.getByLabel('Or paste addresses')).toHaveValue('nobody here');

  await test.step('previews and imports the export', async () => {
    await choose(
      page,
      'Guests\n\nName;E-Mail;Works for;Role;Status\nZoë Ek;zoe@example.org;Ek & Co;organiser;paid\nGo Ne;gone@example.org;;;refunded',
    );
    await expect(page.getByRole('region', { name: 'How the file starts' }).getByRole('row')).toHaveText([
      /1\s*Guests/,
      /3\s*Name\s*E-Mail\s*Works for/,
      /4\s*Zoë Ek\s*zoe@example.org\s*Ek & Co/,
      /5\s*Go Ne/,
    ]);
    await page.getByLabel('Works for', { exact: true }).selectOption('Organisation');
    await expect(visible(page, 'zoe@example.org · Ek & Co')).toBeVisible();
    await setChecked(page.getByRole('checkbox', { name: 'Make this person an organiser' }));
    await expectAccessible(page);
    await button(page, 'Import 1 person').click();
    await expect(visible(page, '1 imported, 1 skipped')).toBeVisible();
    await button(page, 'Remove 1 person').click();
    await confirm(page, 'Remove');
    await expect(visible(page, 'Removed 1 person.')).toBeVisible();
    expect(await forum.organiser.call('GET /participants')).toEqual([
      { email: forum.organiser.email, role: 'organiser' },
      { email: 'zoe@example.org', role: 'organiser' },
    ]);
  });

  await test.step('invites the people', async () => {
    await go(page, 'Invite them');
    await page.getByLabel('Your own words').fill('Bring boots.');
    await expect(page.getByRole('region', { name: 'The mail' })).toContainText('Bring boots.');
    await expectAccessible(page);
    await button(page, 'Invite 1 person').click();
    await confirm(page, 'Send');
    expect((await forum.mail.next('zoe@example.org')).text).toContain('Bring boots.');
    await expect(button(page, 'Nobody to invite now')).toBeDisabled();
  });

  await test.step('finds it in the log', async () => {
    await go(page, 'Log');
    await expect(page.getByRole('cell', { name: 'Invited 1 person.' })).toBeVisible();
    await page.getByRole('searchbox').fill('gone@');
    await expect(page.getByRole('row')).toHaveText([/When/, /Removed gone@example.org/]);
    await expectAccessible(page);
  });
});

test('a door volunteer signs a walk-in in by QR, and an organiser then corrects, suspends and removes them', async ({
  forum,
  open,
}) => {
  const door = await open(await forum.addPerson({ doorVolunteer: true }), '/manage/desk');
  await door.getByRole('searchbox').fill('Søren Ødegård');
  await button(door, 'Add as a walk-in').click();
  await door.getByLabel('E-mail address').fill('soren@exmaple.org');
  await expectAccessible(door);
  await button(door, 'Add and show sign-in').click();
  const link = await door.getByRole('img', { name: 'One-time sign-in QR code' }).getAttribute('data-value');
  await expectAccessible(door);

  const phone = await open(forum.nobody, link!.slice(link!.indexOf('/sign-in')));
  await phone.getByRole('button', { name: /^Sign in/ }).click();
  await expect(phone.getByLabel(/name/i).first()).toHaveValue('Søren Ødegård');
  await expect(door.locator('app-sheet').getByText('Signed in')).toBeVisible();
  await button(door, 'Next person').click();
  await expect(door.getByRole('searchbox')).toBeFocused();
  await door.keyboard.type('odegard');
  await expect(visible(door, 'so•••@exmaple.org')).toBeVisible();
  await expectAccessible(door);
  await door.context().setOffline(true);
  await door.getByRole('searchbox').fill('someone else');
  await expect(visible(door, 'The help desk needs a connection')).toBeVisible();

  const desk = await open(forum.organiser, '/manage/desk', { viewport: LAPTOP });
  await button(desk, 'Søren Ødegård').click();
  await desk.getByLabel('E-mail address').fill(forum.organiser.email);
  await button(desk, 'Save changes').click();
  await expect(visible(desk, 'has this address already')).toBeVisible();
  await desk.getByLabel('E-mail address').fill('soren@example.org');
  await desk.getByLabel('Role').selectOption('Speaker');
  await button(desk, 'Save changes').click();
  await expect(desk.locator('app-sheet').locator('app-standing')).toContainText('Speaker');
  await button(desk, 'Suspend').click();
  await expectAccessible(desk);
  await button(desk, 'Suspend now').click();
  await expect(button(desk, 'Lift suspension')).toBeVisible();
  await button(desk, 'Close').click();
  await expect(desk.getByRole('row', { name: /Søren/ })).toContainText(/soren@example.org.*Suspended/);
  await expectAccessible(desk);
  await button(desk, 'Søren Ødegård').click();
  await button(desk, 'Remove').click();
  await confirm(desk, 'Remove');
  await expect(visible(desk, 'was removed')).toBeVisible();
  await expect(desk.getByRole('row', { name: /Søren/ })).toHaveCount(0);
});

test('a store reviewer gets in by code, and after the forum a fresh sign-in erases everyone', async ({
  forum,
  open,
}) => {
  const page = await open(forum.organiser, '/manage/reviewers');
  await button(page, 'Issue a sign-in').click();
  await expect(page.getByRole('definition')).toHaveCount(2);
  const [email, code] = await page.getByRole('definition').allInnerTexts();
  await expectAccessible(page);
  const reviewer = await open(forum.nobody);
  await reviewer.getByLabel('E-mail address').fill(email!);
  await button(reviewer, 'Send sign-in link').click();
  await reviewer.getByLabel('Code').fill(code!);
  await button(reviewer, 'Sign in').click();
  await expect(reviewer.getByLabel(/name/i).first()).toHaveValue('Store review');
  await button(page, /^Revoke/).click();
  await confirm(page, 'Revoke');
  await expect(page.getByRole('definition')).toHaveCount(0);

  await forum.organiser.call('POST /speakers', { body: { name: 'Kept Speaker' } });
  forum.clock.advance(3 * DAY);
  await page.goto('/manage/erase');
  await button(page, 'Mail me a code').click();
  await page.getByLabel('Code').fill(signInParts((await forum.mail.next(forum.organiser.email)).text).code);
  await button(page, 'Sign in').click();
  await page.getByLabel('The forum’s name').fill('Test');
  await button(page, 'Erase all personal data').click();
  await expect(visible(page, 'This is not the forum’s name.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('The forum’s name').fill('Test Forum');
  await setChecked(page.getByRole('checkbox', { name: 'Keep speakers’ names' }));
  await button(page, 'Erase all personal data').click();
  await confirm(page, 'Erase');
  await expect(button(page, 'Send sign-in link')).toBeVisible();
  expect(await forum.ctx.db.selectFrom('users').select('id').execute()).toEqual([]);
  expect(await forum.ctx.db.selectFrom('speakers').select('name').execute()).toEqual([
    { name: 'Kept Speaker' },
  ]);
});
