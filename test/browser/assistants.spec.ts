import type { Page } from '@playwright/test';
import { agree, MEETING_FORUM } from '../support/meetings';
import { setChecked } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

test.use({ forumOptions: MEETING_FORUM });

const button = (within: Pick<Page, 'getByRole'>, name: string) =>
  within.getByRole('button', { name, exact: true });
const card = (page: Page, section: string) =>
  page.getByRole('region', { name: section }).getByRole('article');

test('an assistant arranges a meeting at a table, and the host sees it without the note', async ({
  forum,
  open,
}) => {
  const names = ['Amara Diallo', 'Jonas Aide', 'Ben Okafor', 'Hana Host', 'Cy', 'Di'];
  const [guest, aide, ben, host, cy, di] = await forum.addPeople(6, (index) => ({
    displayName: names[index],
  }));
  const body = { name: 'Lounge', tables: 1, opens: '10:00', closes: '12:00', hostEmails: [host!.email] };
  await forum.organiser.call('POST /meeting-areas', { body });
  await agree(cy!, di!, '10:00', { meetingPoint: 'Lounge' });

  const guests = await open(guest!, '/more/assistants');
  await button(guests, 'Name an assistant').click();
  await guests.getByRole('button', { name: 'Jonas Aide' }).click();
  await button(guests, 'Name as assistant').click();
  await expect(guests.getByText('Named by you')).toBeVisible();

  const hosts = await open(host!, '/more/meetings');
  await hosts.getByRole('link', { name: 'Lounge' }).click();
  await hosts.getByRole('tab', { name: 'Wed 7 May' }).click();
  await expect(hosts.getByRole('row')).toHaveCount(2);

  const aides = await open(aide!, '/more/meetings');
  await aides.getByRole('link', { name: 'Amara Diallo' }).click();
  await button(aides, 'Request meeting').click();
  await aides.getByRole('button', { name: 'Ben Okafor' }).click();
  const sheet = aides.getByRole('dialog', { name: 'Meet Ben Okafor' });
  await aides.getByLabel('Meeting point').selectOption('Lounge');
  await expect(
    aides.getByText("The area's hosts see the time, table and names, never the note."),
  ).toBeVisible();
  await aides.getByRole('tab', { name: 'Wed 7 May' }).click();
  await expect(aides.getByRole('radio')).toHaveText(['10:30', '10:45', '11:00', '11:15', '11:30', '11:45']);
  await setChecked(aides.getByRole('radio', { name: '10:30' }));
  await aides.getByLabel('Note', { exact: true }).fill('About the tariffs');
  await button(aides, 'Send request').click();
  await expect(sheet).toHaveCount(0);
  await expect(card(aides, 'Sent')).toContainText('Requested by Jonas Aide.');

  const bens = await open(ben!, '/more/meetings');
  await expect(card(bens, 'Incoming')).toContainText('About the tariffs');
  await expect(card(bens, 'Incoming')).toContainText('Requested for Amara Diallo by Jonas Aide.');
  await button(bens, 'Accept').click();
  for (const page of [bens, aides]) await expect(card(page, 'Upcoming')).toContainText('Lounge, table 1');
  await expectAccessible(aides);

  await expect(hosts.getByRole('row').last()).toContainText(/10:30.*1.*Amara Diallo.*Ben Okafor/);
  await hosts.evaluate(() => (window.print = () => undefined));
  await button(hosts, 'Print').click();
  await hosts.emulateMedia({ media: 'print' });
  await expect(hosts.locator('#print-copy caption')).toBeVisible();
  await expect(hosts.locator('#print-copy')).toContainText('Amara Diallo');
  for (const page of [hosts, aides]) await expect(page.locator('body')).not.toContainText('tariffs');

  await aides.getByRole('tab', { name: 'Their day' }).click();
  await expect(aides.getByText('Meeting with Ben Okafor')).toBeVisible();

  await button(guests, 'Revoke Jonas Aide').click();
  await expect(aides.getByText('Meeting with Ben Okafor')).toHaveCount(0);
  await guests.goto('/more/meetings');
  await expect(card(guests, 'Upcoming')).toContainText('Requested for you by Jonas Aide.');

  await guests.getByRole('link', { name: 'Unavailable times' }).click();
  await guests.getByLabel('From', { exact: true }).selectOption('18:00');
  await button(guests, 'Mark as unavailable').click();
  await expect(guests.getByText('18:00–20:00')).toBeVisible();
});

test('an organiser limits who may ask a group', async ({ forum, open }) => {
  const { organiser } = forum;
  const [ministers, envoys] = await Promise.all(
    ['Ministers', 'Envoys'].map((name) => organiser.call('POST /groups', { body: { name } })),
  );
  const page = await open(organiser, '/manage/meeting-areas');
  await page.getByRole('button', { name: 'Ministers' }).click();
  await setChecked(page.getByRole('checkbox', { name: 'Only some groups may ask' }));
  await button(page, 'Envoys').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Only from Envoys and Ministers')).toBeVisible();
  expect((await organiser.call('GET /meeting-rules'))[1]!.fromGroupIds).toEqual(
    [ministers!.id, envoys!.id].sort(),
  );
});
