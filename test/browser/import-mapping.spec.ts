import { awkwardFile } from '../support/awkward-files';
import { setChecked } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

test.use({
  forumOptions: { now: '2027-05-01T10:00:00Z', forum: { startDate: '2027-05-04', endDate: '2027-05-05' } },
});

test('an organiser answers what their files leave open', async ({ forum, open }) => {
  const page = await open(forum.organiser, '/manage/import-agenda');
  const tap = (name: string) => page.getByRole('button', { name }).click();
  const choose = ({ name, buffer }: { name: string; buffer: Buffer }) =>
    page.locator('input[type=file]').setInputFiles({ name, mimeType: 'text/plain', buffer });
  const added = page.getByRole('group', { name: 'Added', exact: true });

  for (const [name, answer, result] of [
    ['sheet-afternoon-without-pm.csv', 'Yes, 1:00 is 13:00', /12:00.*Lunch.*13:00.*Knots/s],
    ['sheet-grid.csv', 'Yes, each cell is a session', /Knots\s*Hall B.*11:00.*Sails/s],
    ['sheet-speaker-comma-affiliation.csv', 'unless it reads like an institution', /Ada Ek, Bo Lind\s*$/],
    ['sheet-starts-only.csv', 'When the next one in the room starts', /Tide tables.*Knots.*Sails/s],
    ['xml-date-disagrees-with-start.xml', 'The time in “start”', /10:00/],
    ['xml-early-session-no-date.xml', 'Early on that day', /08:00\s*Tue 4 May\s*Breakfast/],
  ] as const) {
    await choose(awkwardFile(name));
    await expect(page.getByRole('radio', { name: answer })).toBeChecked();
    await expect(added).toContainText(result);
    await tap('Another file');
  }

  await test.step('maps unknown headers once', async () => {
    const file = (end: string) => ({
      name: 'ohjelma.csv',
      buffer: Buffer.from(`Aihe;Alku;Loppu;Huom\nKnots;4.5.2027 12:00;${end};Bring rope`),
    });
    await choose(file('1:00'));
    await expect(page.getByRole('heading', { name: 'This file needs your help' })).toBeVisible();
    await expectAccessible(page);
    for (const [column, field] of Object.entries({ Aihe: 'Title', Alku: 'Start', Loppu: 'End' })) {
      await page.getByLabel(column, { exact: true }).selectOption({ label: field });
      await expect(page.getByText(/^Not used: /)).not.toContainText(column);
    }
    await expect(page.getByText('Not used: Huom')).toBeVisible();
    await setChecked(page.getByRole('radio', { name: 'No, they are at night' }));
    await expect(page.getByText('It ends before it starts.')).toBeVisible();
    await setChecked(page.getByRole('radio', { name: 'Yes, 1:00 is 13:00' }));
    await tap('Import 1 session');
    await expect(page.getByRole('heading', { name: 'Imported', exact: true })).toBeVisible();
    await tap('Another file');
    await choose(file('1:30'));
    await expect(page.getByText('Your choices for an earlier file')).toBeVisible();
    await expect(page.getByText('12:00–13:00 → 12:00–13:30')).toBeVisible();
  });

  await page.goto('/manage/import-participants');
  for (const [name, encoding, person] of [
    ['list-cp1251-russian.csv', 'windows-1251', 'Анна Морская'],
    ['list-cp1250-polish.csv', 'windows-1250', 'Łucja Żółć'],
  ]) {
    await choose(awkwardFile(name!));
    await page.getByRole('combobox', { name: 'not in Unicode' }).selectOption(encoding!);
    await expect(
      page.getByRole('group', { name: 'not in Unicode' }).getByRole('listitem').first(),
    ).toHaveText(person!);
    await tap('Import 1 person');
    await expect(page.getByRole('heading', { name: '1 imported, 0 skipped' })).toBeVisible();
    expect((await forum.organiser.call('GET /desk/people', { query: { q: 'ada@' } })).items).toMatchObject([
      { name: person },
    ]);
    await tap('Another file');
  }
});
