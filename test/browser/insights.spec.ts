import { readFile } from 'node:fs/promises';
import { HOUR } from '@core/types/limits/common';
import { toIso } from '@core/utils/time/forum-time';
import { setChecked } from './support/controls';
import { expect, expectAccessible, LAPTOP, test } from './support/fixtures';

test('a participant rates a session, and the organiser reads it in the overview and the export', async ({
  forum,
  open,
}) => {
  const times = { start: toIso(forum.clock.now() - 2 * HOUR), end: toIso(forum.clock.now() - HOUR) };
  const session = await forum.organiser.call('POST /sessions', {
    body: { title: 'Tides', type: 'talk', ...times },
  });
  const phone = await open(await forum.addPerson(), `/agenda/session/${session.id}`);
  await phone.getByRole('button', { name: 'Rate this session' }).click();
  await phone.getByRole('button', { name: 'Send rating' }).click();
  await expect(phone.getByText('Choose one to five stars.')).toBeVisible();
  await setChecked(phone.getByRole('radio', { name: '4 stars' }));
  await phone.getByLabel('Comment').fill('Très bien');
  await expectAccessible(phone);
  await phone.getByRole('button', { name: 'Send rating' }).click();
  await expect(phone.getByRole('button', { name: 'You gave it 4 of 5' })).toBeVisible();

  const laptop = await open(forum.organiser, '/manage/overview', { viewport: LAPTOP, locale: 'de-DE' });
  await expect(laptop.getByRole('heading', { name: 'Bewertungen' })).toContainText('4,0 aus 1 Bewertung');
  await expectAccessible(laptop);
  const download = laptop.waitForEvent('download');
  await laptop.getByRole('button', { name: 'Bewertungen' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /\r\nTides;[\d :-]+;4;Très bien\r\n$/,
  );
  await laptop.getByRole('link', { name: 'Tides' }).click();
  await laptop.getByRole('button', { name: 'Bewertungen und Kommentare' }).click();
  await expect(laptop.getByText('Très bien')).toBeVisible();
});
