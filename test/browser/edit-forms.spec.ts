import { readdirSync, readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { FORM_NAMES } from '../../app/src/types/form-names';
import { button, field, FORMS, openForm, storedDrafts } from './support/edit-forms';
import { expect, test } from './support/fixtures';

/** Forms that edit nothing stored, and have no text worth keeping. */
const NOT_EDITS = [
  'staff-list.component',
  'erasure.page',
  'setup.page',
  'sign-in-code.component',
  'sign-in-email.component',
];

/** Forms of lists and boxes alone, which have no typed text for the table's tests to fill in. */
const CHOICES_ONLY = ['meeting-rule.sheet', 'unavailable.page'];

// Each is an address, so that every field takes it.
const [MINE, MINE_AGAIN, THEIRS] = ['mine@example.org', 'again@example.org', 'theirs@example.org'];

test('the table holds every form', () => {
  const sources = readdirSync('app/src/services', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts'))
    .map((file) => ({ file, text: readFileSync(`app/src/services/${file}`, 'utf8') }));
  const declared = sources.flatMap(({ text }) =>
    [...text.matchAll(/new Editing\(\{\s*name: '([\w-]+)'/g)].map(([, name]) => name),
  );
  expect(declared.sort()).toEqual([...FORM_NAMES]);
  expect([...new Set(FORMS.map(({ name }) => name))].sort()).toEqual([...FORM_NAMES]);

  const editing = sources.filter(({ text }) => /^ +existing: \{/m.test(text));
  expect(FORMS.filter(({ edits }) => edits)).toHaveLength(editing.length);
  const others = sources
    .filter(({ text }) => /\bsubmission\(\{/.test(text))
    .map(({ file, text }) => ({ name: file.replace(/^.*\/|\.ts$/g, ''), text }))
    .filter(({ name }) => !NOT_EDITS.includes(name));
  expect(others.map(({ name }) => name).sort()).toEqual(CHOICES_ONLY);
  for (const { name, text } of others) {
    expect(text, name).not.toMatch(/<(ion-)?(input|textarea)\b|templateUrl/);
    if (/'(PATCH|PUT) /.test(text)) expect(text, name).toMatch(/\bbase: /);
  }
});

/** Saves, with `meanwhile` done after the request has left the form, so that only the server can settle it. */
async function saveAfter(page: Page, name: string, meanwhile: () => Promise<unknown>) {
  let sent: object | undefined;
  await page.route('**/api/**', async (route) => {
    if (!sent && route.request().postData()?.includes('"base"')) {
      const body = route.request().postDataJSON();
      await meanwhile();
      sent = body;
    }
    await route.continue();
  });
  await button(page, name).click();
  await expect.poll(() => sent).toBeDefined();
  await page.unrouteAll({ behavior: 'wait' });
  return sent!;
}

for (const { name, prepare, label, edits } of FORMS) {
  if (!edits) continue;
  test(
    `${name}: text survives a reload, another field's change is kept, and the same field's is a choice`,
    { tag: '@slow' },
    async ({ forum, open }) => {
      const place = await prepare(forum);
      const params = { id: place.id ?? '' };
      const value = (typed: string) => ({ [edits.field]: edits.stored?.(typed) ?? typed });
      const change = (body: object) =>
        forum.organiser.call(edits.write, { params, body: { ...edits.alongside, ...body } });
      const stored = async () => [await forum.organiser.call(edits.read, { params })].flat()[0];
      const page = await open(forum.organiser, '/api/health');

      await openForm(page, place);
      await field(page, label).fill(MINE);
      await openForm(page, place);
      await expect(field(page, label)).toHaveValue(MINE);
      await expect(page.getByText('Your unsaved changes were restored.')).toBeVisible();

      const sent = await saveAfter(page, edits.button, async () => edits.other && change(edits.other));
      expect(Object.keys(sent).sort()).toEqual(
        ['base', edits.field, ...Object.keys(edits.alongside ?? {})].sort(),
      );
      await expect.poll(stored).toMatchObject({ ...edits.other, ...value(MINE) });
      await expect.poll(() => storedDrafts(page)).toEqual([]);

      await openForm(page, place);
      await expect(field(page, label)).toHaveValue(MINE);
      await field(page, label).fill(MINE_AGAIN);
      await saveAfter(page, edits.button, () => change(value(THEIRS)));
      const versions = page.getByRole('region', { name: /^Two versions of/ });
      await expect(versions.locator('.version')).toHaveText([THEIRS, MINE_AGAIN]);
      expect(await stored()).toMatchObject(value(THEIRS));
      await button(page, 'Keep mine').click();
      await button(page, edits.button).click();
      await expect.poll(stored).toMatchObject({ ...edits.other, ...value(MINE_AGAIN) });
    },
  );
}

test('every form for something new keeps its text through a reload, until it is dropped', async ({
  forum,
  open,
}) => {
  test.slow();
  const own = await open(forum.organiser, '/api/health');
  for (const { name, variant = '', prepare, label } of FORMS.filter(({ edits }) => !edits)) {
    await test.step(`${name} ${variant}`, async () => {
      const place = await prepare(forum);
      const page = place.person ? await open(place.person, '/api/health') : own;
      await openForm(page, place);
      await field(page, label).fill(MINE);
      // A suspension's reason opens by itself.
      await openForm(page, name === 'suspension' ? { at: ['/manage/desk', 'Loud Guest'] } : place);
      await expect(field(page, label)).toHaveValue(MINE);
      const inSheet = place.at.length > 1;
      await button(page, inSheet ? 'Close' : 'Start again').click();
      await button(page, 'Discard').click();
      if (!inSheet) await expect(field(page, label)).not.toHaveValue(MINE);
      await expect.poll(() => storedDrafts(page)).toEqual([]);
    });
  }
});
