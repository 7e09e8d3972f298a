import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { MINUTE } from '@core/types/limits/common';
import {
  addSession,
  addTalk,
  agree,
  at,
  invite,
  listMeetingPoints,
  MEETING_FORUM,
  on,
} from '../support/meetings';
import { setChecked } from './support/controls';
import { expect, expectAccessible, openTab, test } from './support/fixtures';
import { NativePhone } from './support/native-phone';

test.use({ forumOptions: MEETING_FORUM });
test.beforeEach(({ forum }) => listMeetingPoints(forum));

const card = (page: Page, section: string, name: string) =>
  page.getByRole('region', { name: section }).getByRole('article', { name });
const button = (within: Pick<Page, 'getByRole'>, name: string) =>
  within.getByRole('button', { name, exact: true });

test('Acceptance check 9: the second acceptance of one slot fails with "This time is no longer free"', async ({
  forum,
  open,
}) => {
  const [ana, ben, cy] = await forum.addPeople(3, (index) => ({ displayName: ['Ana', 'Ben', 'Cy'][index] }));
  const phone = new NativePhone('android', { permission: 'granted' });
  const page = await open(ben!, '/more', phone);
  const first = await invite(ana!, ben!, '10:00', { note: '<b>About</b> ferries' });
  await invite(cy!, ben!, '10:00');
  await expect(page.locator('ion-tab-button', { hasText: 'More' })).toContainText('2');
  await page.getByRole('link', { name: 'My meetings' }).click();
  await expect(card(page, 'Incoming', 'Ana')).toContainText('<b>About</b> ferries');

  await button(card(page, 'Incoming', 'Ana'), 'Accept').click();
  await expect(card(page, 'Upcoming', 'Ana')).toContainText('Wed 7 May · Lobby');
  const second = card(page, 'Incoming', 'Cy');
  await button(second, 'Accept').click();
  await expect(second.getByRole('alert')).toHaveText('This time is no longer free');
  expect(await cy!.call('GET /meetings')).toMatchObject([{ state: 'pending' }]);
  await expectAccessible(page);

  await test.step('the accepted meeting has a reminder ten minutes before', async () => {
    await expect.poll(() => phone.reminders()).toMatchObject([{ title: 'Meeting with Ana' }]);
    const due = phone.reminders()[0]!.at - Date.now() + forum.clock.now();
    expect(Math.round((Date.parse(at('10:00')) - due) / MINUTE)).toBe(10);
  });

  await test.step('another time is proposed and accepted', async () => {
    await button(second, 'Propose another time').click();
    const sheet = page.locator('app-sheet');
    await setChecked(sheet.getByRole('radio', { name: '10:30' }));
    await expect(sheet.getByRole('radio', { name: /09:45|10:00|10:15/ })).toHaveCount(0);
    await button(sheet, 'Send proposal').click();
    await expect(card(page, 'Sent', 'Cy')).toContainText('10:30');
    await cy!.call('POST /meetings/:id/accept', on((await cy!.call('GET /meetings'))[1]));
    await expect(card(page, 'Upcoming', 'Cy')).toContainText('10:30');
  });

  await test.step('a cancellation arrives, counts as seen, and takes its reminder along', async () => {
    await ana!.call('POST /meetings/:id/cancel', on(first));
    await expect(card(page, 'Called off', 'Ana')).toContainText('Cancelled');
    await expect.poll(() => phone.reminders()).toMatchObject([{ title: 'Meeting with Cy' }]);
    await expect
      .poll(async () => (await ben!.call('GET /meetings')).filter(({ unseen }: any) => unseen))
      .toEqual([]);
  });

  await test.step('offline it stays readable, with its actions off', async () => {
    const cancel = button(card(page, 'Upcoming', 'Cy'), 'Cancel');
    await cancel.click();
    await button(page.getByRole('alertdialog'), 'Keep it').click();
    await page.route('**/api/**', (route) => route.abort());
    await page.reload();
    await expect(
      page.getByText('Answering, moving and cancelling meetings need a connection.'),
    ).toBeVisible();
    await expect(cancel).toBeDisabled();
    await page.unrouteAll();
    await page.reload();
    await cancel.click();
    await button(page.getByRole('alertdialog'), 'Cancel meeting').click();
    await expect(card(page, 'Past', 'Cy')).toContainText('You cancelled');
    await expect.poll(() => phone.reminders()).toEqual([]);
  });
});

test('a request from a speaker’s profile becomes part of My day and its calendar', async ({
  forum,
  open,
}) => {
  const [ana, ben, cy] = await forum.addPeople(3, (index) => ({ displayName: ['Ana', 'Ben', 'Cy'][index] }));
  const { speakerIds } = await addTalk(forum, ben!, 'Tides', '09:00', '10:00');
  await addTalk(forum, ana!, 'Dredging', '14:00', '14:30');
  const starred = await addSession(forum, 'Shore power', '11:00', '12:00');
  await ana!.call('PUT /bookmarks/:sessionId', { params: { sessionId: starred.id } });
  await cy!.call('PATCH /me', { body: { meetingsEnabled: false } });
  const page = await open(ana!, `/agenda/speaker/${speakerIds[0]}`);

  await button(page, 'Request meeting').click();
  const sheet = page.locator('app-sheet');
  await sheet.getByRole('tab', { name: 'Wed 7 May' }).click();
  await button(sheet, '30 min').click();
  await setChecked(sheet.getByRole('radio', { name: '11:00' }));
  await expect(sheet.getByRole('radio', { name: /08:45|09:|14:00/ })).toHaveCount(0);
  await expect(sheet.getByRole('status')).toContainText('Overlaps “Shore power”, which you starred.');
  await sheet.getByLabel('Meeting point').selectOption('Terrace');
  await sheet.getByLabel('Note').fill('About your talk');
  await expectAccessible(page);

  await test.step('a slot taken meanwhile is refused and leaves the list, and the note stays', async () => {
    await agree(cy!, ben!, '11:00');
    await button(sheet, 'Send request').click();
    await expect(sheet.getByRole('alert')).toHaveText('This time is no longer free');
    await expect(sheet.getByRole('radio', { name: '11:00' })).toHaveCount(0);
    await setChecked(sheet.getByRole('radio', { name: '11:30' }));
    await button(sheet, 'Send request').click();
    await expect(page.getByRole('link', { name: /Wed 7 May, 11:30 · Terrace/ })).toContainText(
      'Awaiting answer',
    );
    const [, request] = await ben!.call('GET /meetings');
    expect(request).toMatchObject({ start: at('11:30'), durationMin: 30, note: 'About your talk' });
    await ben!.call('POST /meetings/:id/accept', on(request));
    await expect(page.getByRole('link', { name: /11:30 · Terrace/ })).toContainText('Accepted');
  });

  await test.step('My agenda shows one timeline, with clashes and what is next', async () => {
    await openTab(page, 'Agenda');
    await button(page, 'My agenda').click();
    await page.getByRole('tab', { name: 'Wed 7 May' }).click();
    await expect(page.locator('app-up-next')).toContainText(/Next\s*Shore power\s*Wed 7 May, 11:00/);
    await expect(page.locator('app-my-day').locator('app-session-row, app-meeting-row, .free')).toHaveText([
      /11:00.*Shore power.*Clash/,
      /11:30.*Meeting with Ben.*Terrace.*Clash/,
      'Free for 2 hrs',
      /14:00.*Dredging.*Ana\s*You speak/,
    ]);
    await expectAccessible(page);
  });

  await test.step('it is saved as a file, and followed until the address is ended', async () => {
    await button(page, 'Add to calendar').click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Save .ics file').click(),
    ]);
    const file = await readFile(await download.path(), 'utf8');
    expect(file).toContain('SUMMARY:Meeting with Ben');
    await button(page, 'Make a private address').click();
    const url = await page.getByText(/my-day\.ics$/).innerText();
    await expect(page.getByRole('link', { name: 'Open in calendar' })).toHaveAttribute('href', /^webcal:/);
    const feed = () => fetch(forum.url + new URL(url).pathname);
    expect(await (await feed()).text()).toBe(file);
    await expectAccessible(page);
    await button(page, 'End this address').click();
    await button(page.getByRole('alertdialog'), 'End it').click();
    await expect(button(page, 'Make a private address')).toBeVisible();
    expect((await feed()).status).toBe(404);
  });

  await test.step('a profile offers a meeting unless its owner turned requests off', async () => {
    await ben!.call('PATCH /me', { body: { meetingsEnabled: false } });
    for (const path of [`agenda/speaker/${speakerIds[0]}`, `people/person/${cy!.id}`]) {
      await page.goto(`${forum.url}/${path}`);
      await expect(page.getByText('This person is not taking meeting requests.')).toBeVisible();
      await expect(button(page, 'Request meeting')).toBeDisabled();
    }
    await cy!.call('PATCH /me', { body: { meetingsEnabled: true } });
    await page.reload();
    await button(page, 'Request meeting').click();
    await expect(page.locator('app-sheet').getByRole('radio').first()).toHaveAccessibleName('09:15');
  });
});
