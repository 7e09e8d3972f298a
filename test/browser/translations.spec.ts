import { setChecked } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

test('an organiser translates a session, and a French reader reads and finds it offline', async ({
  forum,
  open,
}) => {
  const { organiser } = forum;
  const start = forum.clock.now() + 3_600_000;
  const times = { start: new Date(start).toISOString(), end: new Date(start + 1_800_000).toISOString() };
  const { id } = await organiser.call('POST /sessions', {
    body: { title: 'Tides', track: 'Water', description: 'Ebb and flow', type: 'talk', ...times },
  });
  const page = await open(organiser, '/manage/settings');

  await test.step('add French to the forum', async () => {
    await expect(page.getByLabel('Code of conduct')).toBeVisible();
    await expect(page.getByRole('tablist', { name: 'Language of the texts' })).toBeHidden();
    await setChecked(page.getByRole('checkbox', { name: 'French' }));
    await page.getByRole('button', { name: 'Save settings' }).click();
    await expect(page.getByRole('tab', { name: 'French' })).toBeVisible();
  });

  await test.step('a draft keeps a translation, which is saved beside one that someone else made', async () => {
    await page.goto(new URL(`/manage/edit-session/${id}`, page.url()).href);
    const tab = (name: string) => page.locator('ion-segment-button', { hasText: name });
    await tab('French · 3 missing').click();
    await page.locator('app-language-tabs').getByLabel('Title').fill('Marées');
    await expect(tab('French · 2 missing')).toBeVisible();
    await expectAccessible(page);
    await page.reload();
    await tab('French · 2 missing').click();
    await expect(page.locator('app-language-tabs').getByLabel('Title')).toHaveValue('Marées');
    await organiser.call('PATCH /sessions/:id', {
      params: { id },
      body: { translations: { fr: { track: 'Eau' } } },
    });
    await page.getByRole('button', { name: 'Save session' }).click();
    await expect
      .poll(async () => (await organiser.call('GET /sessions/:id', { params: { id } })).translations)
      .toEqual({ fr: { title: 'Marées', track: 'Eau' } });
  });

  await test.step('the reader gets French where there is some, and finds either language', async () => {
    const phone = await open(await forum.addPerson(), '/agenda', { locale: 'fr-FR' });
    const row = phone.getByRole('link', { name: 'Marées' });
    await expect(row).toHaveAttribute('lang', 'fr');
    await row.click();
    await expect(phone.locator('app-rich-text', { hasText: 'Ebb and flow' })).toHaveAttribute('lang', 'en');
    await phone.goBack();
    await phone.getByRole('button', { name: 'Chercher dans le programme' }).click();
    await expect(phone.getByRole('searchbox')).toBeVisible();
    await phone.context().setOffline(true);
    for (const [query, found] of [
      ['tides', 1],
      ['dikes', 0],
      ['marees', 1],
    ] as const) {
      await phone.getByRole('searchbox').fill(query);
      await expect(row).toHaveCount(found);
    }
  });
});
