import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, openTab, test, waitUntilSavedForOffline } from './support/fixtures';

test.use({ forumOptions: { sample: true } });

const savedKeys = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const opening = indexedDB.open('keyval-store');
        opening.onsuccess = () => {
          const keys = opening.result.transaction('keyval').objectStore('keyval').getAllKeys();
          keys.onsuccess = () => resolve(keys.result.join(' '));
        };
      }),
  );

test('Acceptance check 10: offline mode', async ({ forum, open }) => {
  const person = await forum.signIn(forum.sample.participants[0].email);
  const keynote = (await person.call('GET /sessions')).find(
    ({ type, status }) => type === 'keynote' && status === 'live',
  );
  const { description } = await person.call('GET /sessions/:id', { params: keynote });
  const content = await sharp({ create: { width: 90, height: 90, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const speaker = await forum.signIn(forum.sample.speaker.email);
  const { photoUrl } = await speaker.call('PUT /me/photo', { file: { name: 'me.png', content } });
  const images = [
    ...(await person.call('GET /floors')),
    ...(await person.call('GET /announcements')),
  ].flatMap(({ imageUrl }) => imageUrl ?? []);
  const page = await open(person, '/agenda', { serviceWorkers: 'allow' });
  await waitUntilSavedForOffline(page);
  for (const key of ['sessionTexts', 'speakerTexts', 'essentials', 'announcements', photoUrl, ...images]) {
    await expect.poll(() => savedKeys(page)).toContain(key);
  }

  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await forum.halt();
  await page.context().setOffline(true);
  await page.reload();
  const shown = (text: string) => page.getByText(text).filter({ visible: true }).first();
  const banner = shown('Offline — showing saved info');
  await expect(banner).toBeVisible();
  await page.getByRole('link', { name: keynote.title }).click();
  await expect(shown(description.slice(0, 40))).toBeVisible();

  await expect(page.locator('app-avatar img').filter({ visible: true })).toHaveJSProperty('naturalWidth', 90);

  await page.getByRole('link', { name: 'Show on the map' }).click();
  await expect(page.getByRole('button', { name: 'Main Hall', pressed: true })).toBeVisible();
  await page.getByRole('tab', { name: 'First floor' }).click();
  await expect(page.getByRole('img', { name: 'First floor' })).toHaveJSProperty('naturalWidth', 1400);
  await expect(banner).toBeVisible();

  await openTab(page, 'Live');
  await expect(shown("You're offline")).toBeVisible();
  await openTab(page, 'Updates');
  await page.getByRole('link', { name: 'Tonight: reception' }).click();
  await expect(page.getByRole('article').locator('img')).toHaveJSProperty('naturalWidth', 1200);
  await openTab(page, 'More');
  await page.getByRole('link', { name: 'Essentials' }).click();
  await page.getByRole('link', { name: 'Wi-Fi Network' }).click();
  await expect(page.getByRole('article')).toContainText('high-tide-27');
});
