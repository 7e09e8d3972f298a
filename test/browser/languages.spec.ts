import { expect, SMALL_PHONE, test, waitUntilSavedForOffline } from './support/fixtures';
import { axeFindings } from './support/helpers';
import { sampleScreens, screenOpener } from './support/screens';
import { overflows } from './support/overflows';
import { watchForUntranslated } from './support/untranslated';

/** The stage, and the preview of the invitation mail. */
const IN_FORUM_LANGUAGE = /^\/(stage|manage\/invitations)/;

test.use({ forumOptions: { sample: true } });

test('the switch changes the running app, is kept, and reaches the server', async ({ forum, open }) => {
  const person = await forum.signIn(forum.sample.participants[0].email);
  const page = await open(person, '/more', { locale: 'fr-CH' });
  const stored = async () => (await person.call('GET /me')).locale;
  await expect.poll(stored).toBe('fr-CH');

  await page.getByRole('combobox', { name: 'Langue' }).selectOption('ar');
  await expect(page.getByRole('heading', { name: 'المزيد' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect.poll(stored).toBe('ar-CH');
  expect(await axeFindings(page)).toEqual([]);

  await page.reload();
  await expect(page.getByRole('heading', { name: 'المزيد' })).toBeVisible();
});

test('a phone downloads its own language only, and no messages of Manage', async ({ forum, open }) => {
  const scripts: Promise<string>[] = [];
  const page = await open(await forum.signIn(forum.sample.participants[0].email), '/more', {
    locale: 'de-DE',
    prepare: (page) =>
      page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.text())),
  });
  await expect(page.getByRole('button', { name: 'Überall abmelden' })).toBeVisible();
  const code = (await Promise.all(scripts)).join();
  expect(code).toContain('Eine neue Version der App ist bereit');
  for (const other of ['Restart to update', 'Reiniciar para actualizar', 'Drei Schritte bis zur Eröffnung'])
    expect(code.includes(other), other).toBe(false);
});

test('the switch works offline', async ({ forum, open }) => {
  const person = await forum.signIn(forum.sample.participants[0].email);
  const page = await open(person, '/more', { serviceWorkers: 'allow' });
  await waitUntilSavedForOffline(page);
  await page.context().setOffline(true);
  await page.getByRole('combobox', { name: 'Language' }).selectOption('es');
  await expect(page.getByRole('heading', { name: 'Más' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Más' })).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => (await person.call('GET /me')).locale).toMatch(/^es/);
});

for (const [locale, title] of [
  ['en-XA', 'is translated, and fits a small phone with text that is 40% longer'],
  ['ar', 'passes axe in Arabic'],
] as const) {
  test(`every screen ${title}`, { tag: '@slow' }, async ({ forum, open }) => {
    test.setTimeout(600_000);
    const findings: string[] = [];
    for (const { person, screens } of Object.values(await sampleScreens(forum))) {
      let untranslated: () => Promise<string[]>;
      const page = await open(person, screens[0][0], {
        ...{ viewport: SMALL_PHONE, locale },
        prepare: (page) => (untranslated = watchForUntranslated(page)),
      });
      const check = async (path: string) => {
        if (locale === 'ar') return axeFindings(page);
        return [...(await overflows(page)), ...(IN_FORUM_LANGUAGE.test(path) ? [] : await untranslated())];
      };
      const show = screenOpener(page);
      // Taps are left out, because they name English labels.
      for (const path of new Set(screens.map(([path]) => path))) {
        await show([path]);
        findings.push(...(await check(path)).map((finding) => `${path}: ${finding}`));
      }
      await page.close();
    }
    expect(findings).toEqual([]);
  });
}
