import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { setChecked } from './support/controls';
import { expect, expectAccessible, LAPTOP, openTab, test } from './support/fixtures';

const button = (page: Page | Locator, name: string) => page.getByRole('button', { name, exact: true });
const text = (page: Page, words: string) => page.getByText(words, { exact: true }).filter({ visible: true });
const rows = (page: Page) => page.getByRole('list', { name: 'People' }).getByRole('link');
const confirm = (page: Page, verb: string) => button(page.getByRole('alertdialog'), verb).click();

async function download(page: Page, name: string) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name }).click(),
  ]);
  return readFile(await file.path(), 'utf8');
}

test('Acceptance check 8: connection request', async ({ forum, open }) => {
  const ada = await forum.addPerson({ displayName: 'Ada Lindqvist' });
  const bela = await forum.addPerson({ displayName: 'Béla Novák', organisation: 'Port of Alder Bay' });
  await bela.call('PATCH /me', { body: { shareContact: true } });
  const [a, b] = await Promise.all([open(ada, '/people'), open(bela, '/people')]);
  await button(b, 'My connections').click();
  await expect(text(b, 'No connections yet')).toBeVisible();

  await a.getByRole('searchbox').fill('BELA alder');
  await expect(rows(a)).toHaveText([/Béla Novák/]);
  await rows(a).click();
  await button(a, 'Connect').click();
  await expect(text(a, 'Pending')).toBeVisible();

  await expect(b.locator('ion-tab-bar').getByRole('tab', { name: 'People 1 new' })).toBeVisible();
  await b.getByRole('link', { name: '1 connection request' }).click();
  await expect(button(b, 'Decline')).toBeVisible();
  await expectAccessible(b);
  await b.getByRole('link', { name: 'Ada Lindqvist' }).click();
  await expect(text(b, 'Ada Lindqvist would like to connect.')).toBeVisible();
  await expect(button(b, 'Decline')).toHaveCount(1);
  await button(b, 'Accept').click();
  for (const page of [a, b]) await expect(text(page, 'Connected')).toBeVisible();

  expect(await download(a, 'Save contact')).toContain(`EMAIL;TYPE=INTERNET:${bela.email}`);
  await expect(text(b, 'This person has not shared their contact details.')).toBeVisible();
  await expectAccessible(a);

  await button(a, 'Back').click();
  await button(a, 'Clear search').click();
  await button(a, 'My connections').click();
  await expect(rows(a)).toHaveText([/Béla Novák.*Connected/]);
  await openTab(b, 'People');
  await expect(rows(b)).toHaveText([/Ada Lindqvist.*Connected/]);

  await a.context().setOffline(true);
  await button(a, 'All').click({ force: true });
  await expect(a.getByText('Search needs a connection')).toBeVisible();
  await expect(a.getByRole('searchbox')).toBeDisabled();
  await expect(rows(a)).toHaveText([/Béla Novák/]);
});

test('the directory pages without end, draws few rows, and Back keeps its place', async ({ forum, open }) => {
  const people = await forum.addPeople(160, (index) => ({
    displayName: `Guest ${String(index).padStart(3, '0')}`,
    role: index === 150 ? 'partner' : 'participant',
  }));
  const [me, far] = [people[0]!, people[150]!];
  const { id } = await me.call('POST /connections', { body: { toUserId: far.id } });
  await far.call('POST /connections/:id/decline', { params: { id } });
  let failing = true;
  const page = await open(me, '/people', {
    prepare: (page) =>
      page.route(/\/api\/users\?.*after=/, (route) =>
        failing
          ? route.fulfill({ status: 500, headers: { 'x-server-time': String(Date.now()) } })
          : route.continue(),
      ),
  });
  const list = page.getByRole('list', { name: 'People' });
  await expect(rows(page).first()).toHaveText(/Guest 000.*You/);
  await expectAccessible(page);

  const toEnd = () => list.evaluate((element) => element.scrollTo(0, element.scrollHeight));
  await toEnd();
  await expect(text(page, "Couldn't load — retry")).toBeVisible();
  failing = false;
  await button(page, 'Retry').click();
  const target = page.getByRole('link', { name: 'Guest 159' });
  await expect.poll(() => toEnd().then(() => target.count())).toBe(1);
  expect(await rows(page).count()).toBeLessThan(25);

  await page.getByRole('link', { name: 'Guest 155' }).click();
  await expect(page.getByRole('heading', { name: 'Guest 155' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(target).toBeInViewport();

  await button(page, 'Partners').click();
  await expect(rows(page)).toHaveText([/Guest 150.*Partner/]);
  await rows(page).click();
  await expect(page.getByText('Your last request was declined. You can ask again from')).toBeVisible();
  await expect(button(page, 'Connect')).toBeDisabled();
});

test('a person is reported, blocked and suspended; my data is downloaded and deleted', async ({
  forum,
  open,
}) => {
  const me = await forum.addPerson({ displayName: 'Mira Holt' });
  const pest = await forum.addPerson({ displayName: 'Percy Pest' });
  const [page, desk] = await Promise.all([
    open(me, `/people/person/${pest.id}`),
    open(forum.organiser, '/manage/reports', { viewport: LAPTOP, colorScheme: 'dark' }),
  ]);
  await expect(text(desk, 'Nothing to review')).toBeVisible();

  await button(page, 'Report to the organisers').click();
  await page.getByLabel('What happened?').fill('Follows me <b>everywhere</b>');
  await button(page, 'Send report').click();
  await expect(text(page, 'Choose a reason.')).toBeVisible();
  await setChecked(page.getByRole('radio', { name: 'Harassment or threats' }));
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await button(page, 'Block too').click();
  await confirm(page, 'Block');
  await expect(button(page, 'Unblock')).toBeVisible();
  expect(await pest.refusal('POST /connections', { body: { toUserId: me.id } })).toEqual([
    403,
    'not_available',
  ]);

  await expect(text(desk, 'Follows me <b>everywhere</b>')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Dismiss').click();
  await expect(text(desk, 'Nothing to review')).toBeVisible();
  await button(desk, 'Undo').click();
  await button(desk, 'Suspend').click();
  await confirm(desk, 'Suspend');
  await expect(text(desk, 'Nothing to review')).toBeVisible();
  expect((await pest.try('GET /me')).status).toBe(401);

  await test.step('a report about the only organiser says that nobody can read it yet', async () => {
    await page.goto(`/people/person/${forum.organiser.id}`);
    await button(page, 'Report to the organisers').click();
    await setChecked(page.getByRole('radio', { name: 'Harassment or threats' }));
    await page.getByLabel('What happened?').fill('Shouted at me');
    await button(page, 'Send report').click();
    await expect(page.locator('app-report-sheet').getByRole('alert')).toHaveText(
      'Nobody can read your report yet.',
    );
    await expect(button(page, 'Done')).toBeFocused();
    await button(page, 'Done').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByText('Reported to the organisers')).toHaveCount(0);
  });

  await openTab(page, 'More');
  await page.getByRole('link', { name: 'Privacy' }).click();
  await setChecked(page.getByRole('switch', { name: 'Visible in directory' }), false);
  await expect.poll(async () => (await me.call('GET /me')).directoryVisible).toBe(false);
  expect(JSON.parse(await download(page, 'Download my data'))).toMatchObject({
    profile: { email: me.email },
    blockedPeople: [{ displayName: 'Percy Pest' }],
  });
  await expectAccessible(page);
  await button(page, 'Unblock Percy Pest').click();
  await expect(page.getByText('Nobody. You can block')).toBeVisible();

  await page.goto('/delete-account');
  await button(page, 'Delete my account').waitFor();
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await confirm(page, 'Delete');
  await expect(page).toHaveURL(/sign-in/);
  expect((await forum.organiser.try('GET /users/:id', { params: { id: me.id } })).status).toBe(404);
});
