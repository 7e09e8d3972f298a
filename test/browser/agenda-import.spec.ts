import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { setChecked } from './support/controls';
import { expect, expectAccessible, LAPTOP, test } from './support/fixtures';

test.use({
  forumOptions: { now: '2027-05-01T10:00:00Z', forum: { startDate: '2027-05-04', endDate: '2027-05-06' } },
});

const sheet = (...rows: string[]) =>
  ['ID;Title;Date;Start;End;Room;Speakers;Speaker emails', ...rows].join('\r\n');
const DIKES = '1;Dikes <b>& dams</b>;04/05/2027;09:00;10:00;Aula;Zoë Müller;zoe@example.org';
const OTHERS = [
  '2;Locks;04/05/2027;10:00;11:00;Aula;Li Wei;',
  '3;Weirs;04/05/2027;11:00;12:00;Aula;Sam Lee;',
];

const choose = (page: Page, name: string, content: string) =>
  page
    .getByLabel('Choose a programme file')
    .setInputFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
const tap = (page: Page, name: string) => page.getByRole('button', { name }).click();

test('an organiser imports a spreadsheet, links its speakers, and imports it again', async ({
  forum,
  open,
}) => {
  const page = await open(forum.organiser, '/manage/import-agenda', { viewport: LAPTOP });
  const group = (name: string) => page.getByRole('group', { name, exact: true });
  await test.step('downloads the template', async () => {
    const download = page.waitForEvent('download');
    await tap(page, 'Template');
    expect(await readFile(await (await download).path(), 'utf8')).toContain('ID,Title,Date,Start,End');
    await expectAccessible(page);
  });

  await test.step('is told why a file is refused', async () => {
    await choose(page, 'broken.xml', '<schedule><day>');
    await expect(page.getByRole('alert')).toContainText('cut short or damaged');
    await tap(page, 'Choose another file');
  });

  await test.step('previews and imports a spreadsheet', async () => {
    await choose(page, 'draft.csv', sheet(DIKES, ...OTHERS, '4;Canals;04/05/2027;TBA;;;;'));
    await expect(page.getByText('Row 2: is “04/05/2027” 4 May or 5 Apr?')).toBeVisible();
    await setChecked(page.getByRole('radio', { name: 'Month first' }));
    await expect(page.getByText('3 sessions start outside the forum’s dates.')).toBeVisible();
    await setChecked(page.getByRole('radio', { name: 'Day first' }));
    await expect(group('Added')).toContainText(/09:00\s*Tue 4 May\s*Dikes <b>& dams<\/b>/);
    await expect(group('Skipped')).toContainText('Row 5: Its start “04/05/2027 TBA” cannot be read.');
    await expect(page.getByText('read as Europe/Brussels')).toBeVisible();
    expect(await forum.organiser.call('GET /sessions')).toEqual([]);
    await tap(page, 'Import 3 sessions');
    await expect(page.getByRole('heading', { name: 'Imported', exact: true })).toBeVisible();
  });

  const zoe = await forum.addPerson({ email: 'zoe@example.org' });
  const [li, , sam] = await forum.addPeople(3, (index) => ({ displayName: index ? 'Sam Lee' : 'Wei Li' }));
  await test.step('links the speakers', async () => {
    await page.getByRole('link', { name: 'Link speakers', exact: true }).last().click();
    await expect(page.getByRole('checkbox', { name: zoe.email })).toBeChecked();
    await expect(page.getByRole('checkbox', { name: li!.email })).not.toBeChecked();
    await page.getByRole('button', { name: 'Tick all', exact: true }).click();
    await setChecked(page.getByRole('checkbox', { name: sam!.email }));
    await expectAccessible(page);
    await tap(page, 'Link 3 speakers');
    await expect(page.locator('[data-landing]:focus')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Every speaker is linked' })).toBeVisible();
    const speakers: { userId: string }[] = await zoe.call('GET /speakers');
    expect(speakers.map(({ userId }) => userId).sort()).toEqual([zoe.id, li!.id, sam!.id].sort());
  });

  await test.step('imports a changed file', async () => {
    for (const { id } of await zoe.call('GET /sessions'))
      await zoe.call('PUT /bookmarks/:sessionId', { params: { sessionId: id } });
    await page.goto('/manage/import-agenda');
    await choose(page, 'final.csv', sheet(DIKES.replace('04/05/2027;09:00', '2027-05-04;08:30')));
    await expect(group('Moved')).toContainText('09:00–10:00 → 08:30–10:00');
    await expect(page.getByText('This touches 3 bookmarks of 1 person.')).toBeVisible();
    await expectAccessible(page);
    await page.getByLabel('This file is').selectOption('A separate programme');
    await expect(page.getByRole('button', { name: 'Import 1 session' })).toBeVisible();
    await page.getByLabel('This file is').selectOption({ index: 0 });
    await tap(page, 'Apply 3 changes');
    await expect(page.getByRole('alertdialog')).toContainText('Cancel 2 sessions?');
    await tap(page, 'Cancel them and import');
    await expect(page.getByRole('heading', { name: 'Imported', exact: true })).toBeVisible();
    const sessions: { status: string }[] = await zoe.call('GET /sessions');
    expect(sessions.map(({ status }) => status).sort()).toEqual(['cancelled', 'cancelled', 'scheduled']);
  });
});
