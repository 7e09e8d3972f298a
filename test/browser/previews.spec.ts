import type { Page } from '@playwright/test';
import { addSession, editSession } from '../support/agenda';
import { invite, listMeetingPoints } from '../support/meetings';
import { setChecked } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

// 12:10 in Brussels.
test.use({
  forumOptions: { now: '2027-05-04T10:10:00Z', forum: { startDate: '2027-05-04', endDate: '2027-05-06' } },
});

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const choose = (page: Page, text: string) =>
  page
    .locator('input[type=file]')
    .setInputFiles({ name: 'file.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
const cameBack = (page: Page) => page.getByRole('alert').filter({ hasText: 'Not applied' });

test('an agenda preview comes back after an edit, and replaces only the edit that is ticked', async ({
  forum,
  open,
}) => {
  const { organiser } = forum;
  const sheet = (title: string, end: string) =>
    `ID,Title,Start,End\n1,${title},2027-05-04 14:00,${end}\n2,Locks,2027-05-04 16:00,17:00\n3,Weirs,2027-05-04 17:00,18:00`;
  await organiser.call('POST /import/agenda', {
    file: { name: 'file.csv', content: sheet('Dikes', '15:00') },
  });
  const page = await open(organiser, '/manage/import-agenda');
  await choose(page, sheet('Dams', '15:30'));
  await expect(button(page, 'Apply 1 change')).toBeEnabled();
  const [{ id }] = await organiser.call('GET /sessions');
  await organiser.call('PATCH /sessions/:id', {
    params: { id },
    body: { title: 'Dikes!', end: '2027-05-04T13:15:00Z' },
  });

  await button(page, 'Apply 1 change').click();
  await expect(cameBack(page)).toContainText(
    'Dikes!: Title was set by hand to “Dikes!”, and the file has “Dams”',
  );
  await expect(button(page, 'Nothing to import')).toBeDisabled();
  await setChecked(page.getByRole('checkbox', { name: 'Dikes!, Time' }));
  await expectAccessible(page);
  await button(page, 'Apply 1 change').click();
  await expect(page.getByRole('group', { name: 'Changed by hand' })).toContainText(
    /Time.*Replaced.*Title.*Kept/s,
  );
  expect((await organiser.call('GET /sessions'))[0]).toMatchObject({
    title: 'Dikes!',
    end: '2027-05-04T13:30:00.000Z',
  });
});

test('a list’s preview comes back after a correction, and a lost answer is not called a failure', async ({
  forum,
  open,
}) => {
  const bo = await forum.addPerson();
  const page = await open(forum.organiser, '/manage/import-participants');
  await choose(page, `email,role\n${bo.email},partner\nnew@example.org,`);
  await expect(button(page, 'Import 2 people')).toBeEnabled();
  await forum.organiser.call('PATCH /desk/people/:id', { params: { id: bo.id }, body: { role: 'speaker' } });
  await button(page, 'Import 2 people').click();
  await expect(cameBack(page)).toContainText('Role was set by hand to “speaker”');

  // Playwright's own fetch leaves out an upload's file, so the page's request goes through and its answer is spoilt.
  await page.evaluate(() => {
    const { open } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (this: XMLHttpRequest, method: string, url: string) {
      if (url.includes('dryRun=false')) Object.defineProperty(this, 'status', { value: 502 });
      open.call(this, method, url, true);
    };
  });
  await button(page, 'Import 2 people').click();
  await expect(page.getByRole('heading', { name: '2 imported, 0 skipped' })).toBeVisible();
  expect(await forum.organiser.call('GET /participants')).toContainEqual({
    email: bo.email,
    role: 'speaker',
  });
});

test('a second organiser’s delay is not added to the first unasked, also after a reload', async ({
  forum,
  open,
}) => {
  const { id: roomId } = await forum.organiser.call('POST /rooms', { body: { name: 'Main Hall' } });
  const { id: sessionId } = await addSession(forum, 'Keynote', { from: -20, roomId });
  const end = async () => (await forum.organiser.call('GET /sessions'))[0].end.slice(11, 16);
  const page = await open(forum.organiser, '/manage/running-late');
  await button(page, /^Keynote/).click();
  await expect(button(page, 'Delay by 10 min')).toBeEnabled();
  await expect(page.locator('ion-modal')).toContainText(/Keynote\s*Tue 4 May/);
  await forum.organiser.call('POST /delays', { body: { sessionId, mode: 'overrun', minutes: 10 } });

  await button(page, 'Delay by 10 min').click();
  await expect(cameBack(page)).toContainText(/Now.*11:50–12:55.*No longer.*11:50–12:45/s);
  await expect(button(page, 'Delay by another 10 min')).toBeDisabled();
  await expectAccessible(page);
  await page.reload();
  await button(page, /^Keynote/).click();
  await expect(page.getByRole('alert').filter({ hasText: 'Already delayed' })).toContainText(
    '“Keynote” ends 10 min later.',
  );
  await expect(button(page, 'Delay by another 10 min')).toBeDisabled();
  expect(await end()).toBe('10:45');

  await setChecked(page.getByRole('checkbox', { name: 'Add to the delay already made' }));
  await button(page, 'Delay by another 10 min').click();
  await expect.poll(end).toBe('10:55');
});

test('a delay whose answer is cut happens once, and Undo names what was retimed by hand since', async ({
  forum,
  open,
}) => {
  const { id: roomId } = await forum.organiser.call('POST /rooms', { body: { name: 'Main Hall' } });
  await addSession(forum, 'Keynote', { from: -20, roomId });
  const next = await addSession(forum, 'Next', { from: 30, roomId });
  const ends = async () =>
    (await forum.organiser.call('GET /sessions')).map(({ end }: any) => end.slice(11, 16));
  const page = await open(forum.organiser, '/manage/running-late');
  await button(page, /^Keynote/).click();
  let cut = false;
  await page.route('**/api/delays', async (route) => {
    if (route.request().method() !== 'POST' || cut) return route.fallback();
    cut = true;
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Delay by 10 min').click();
  await expect(page.getByText('The new times are out.')).toBeVisible();
  expect([cut, await ends()]).toEqual([true, ['10:45', '11:35']]);

  await editSession(forum, next, { end: '2027-05-04T11:50:00Z' });
  await button(page, /^Undo: “Keynote”/).click();
  await expect(page.getByText('Undone, but for “Next”, retimed by hand since.')).toBeVisible();
  expect(await ends()).toEqual(['10:35', '11:50']);
});

test('the questions before shortening the forum and before mailing come back with what changed', async ({
  forum,
  open,
}) => {
  const [ann, bob] = await forum.addPeople(2);
  await listMeetingPoints(forum);
  await invite(ann!, bob!, '10:00', { start: '2027-05-06T08:00:00Z' });
  const page = await open(forum.organiser, '/manage/settings');
  const question = (heading: string) => page.getByRole('alertdialog', { name: heading });
  await page.getByLabel('Last day').fill('2027-05-05');
  await button(page, /^Save/).click();
  await expect(question('Cancel 1 meeting?')).toContainText('Thu 6 May, 10:00 (request)');
  await invite(bob!, await forum.addPerson(), '10:00', { start: '2027-05-06T09:00:00Z' });
  await button(page, 'Save and cancel them').click();
  await expect(question('Cancel 2 meetings?')).toContainText('Now: Thu 6 May, 11:00 (request).');
  await question('Cancel 2 meetings?').getByRole('button', { name: 'Save and cancel them' }).click();
  await expect(page.getByText('Settings saved.')).toBeVisible();
  expect(await bob!.call('GET /meetings')).toMatchObject([{ endedBy: 'forum' }, { endedBy: 'forum' }]);

  await forum.register('first@example.org');
  await page.goto('/manage/invitations');
  await page.locator('app-submit button').click();
  await expect(question('Mail 1 person?')).toBeVisible();
  await forum.register('second@example.org');
  await question('Mail 1 person?').getByRole('button', { name: 'Send' }).click();
  await expect(question('Mail 2 people?')).toContainText('Now: 2 invitations. No longer: 1 invitation.');
  await button(page, 'Cancel').click();
  await expect(page.getByText('Nothing was done')).toBeVisible();
  expect(await forum.organiser.call('GET /invitations')).toMatchObject({ uninvited: 2 });
});

test('on a phone the grid opens on what is on now, in whichever room', async ({ forum, open }) => {
  for (const [name, from] of [
    ['A', -300],
    ['B', 480],
    ['C', 480],
    ['D', 480],
    ['E', -10],
  ] as const) {
    const { id: roomId } = await forum.organiser.call('POST /rooms', { body: { name } });
    await addSession(forum, `Talk ${name}`, { from, roomId });
  }
  const page = await open(forum.organiser, '/manage/grid');
  await expect(page.getByRole('link', { name: /Talk E/ })).toBeInViewport({ ratio: 0.9 });
});
