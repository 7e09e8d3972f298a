import type { Page } from '@playwright/test';
import { HOUR } from '@core/types/limits/common';
import { toIso } from '@core/utils/time/forum-time';
import { expect, expectAccessible, test } from './support/fixtures';

/** A finger dragged down the middle of the screen. */
async function pull(page: Page) {
  const input = await page.context().newCDPSession(page);
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 200, y: 300 }] });
  for (let y = 340; y <= 620; y += 40) {
    await input.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 200, y }] });
  }
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Ionic's gesture starts listening some frames after the screen shows, so the first pull may be too early. */
async function pullUntilAsked(page: Page, path: RegExp) {
  await expect(async () => {
    const asked = page.waitForRequest(path, { timeout: 4000 });
    await Promise.all([asked, pull(page)]);
  }).toPass();
}

test("the agenda works before Ionic's code arrives, and keeps its place and focus when it does", async ({
  forum,
  open,
}) => {
  const room = await forum.organiser.call('POST /rooms', { body: { name: 'Attic' } });
  for (let index = 0; index < 16; index++) {
    const start = forum.clock.now() + (index * HOUR) / 60;
    const body = { title: `Talk ${index}`, type: 'talk' as const, roomId: room.id };
    await forum.organiser.call('POST /sessions', {
      body: { ...body, start: toIso(start), end: toIso(start + HOUR / 60) },
    });
  }
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const page = await open(await forum.addPerson(), '/agenda', {
    prepare: async (opening) => {
      await opening.route('**/*.js', async (route) => {
        const response = await route.fetch();
        if (/ion-refresher-content["'`]\s*:/.test(await response.text())) await released;
        await route.fulfill({ response });
      });
    },
  });
  const list = page.locator('app-virtual-list');
  const heading = page.getByRole('heading', { name: 'Agenda' });
  const places = () =>
    Promise.all([heading, page.locator('ion-segment'), list].map((part) => part.boundingBox()));
  await expect(heading).toBeFocused();
  await expect(page.getByRole('tab', { selected: true }).first()).toBeVisible();
  await expect(page.getByText('Talk 1', { exact: true })).toBeVisible();
  await list.evaluate((element) => element.scrollTo(0, 300));
  await expect(page.locator('ion-content:defined')).toHaveCount(0);
  const before = await places();

  release();
  await expect(page.locator('ion-segment-button button').first()).toBeVisible();
  await expect.poll(places).toEqual(before);
  await expect(heading).toBeFocused();
  expect(await list.evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(200);
  await expectAccessible(page);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

for (const mode of ['md', 'ios'] as const) {
  test(`pulling a list down asks the server again, in ${mode} mode`, async ({ forum, open }) => {
    const page = await open(forum.organiser, '/people', { hasTouch: true, mode });
    await expect(page.getByRole('list', { name: 'People' })).toBeVisible();
    await expect(page.locator('ion-refresher')).toBeAttached();
    await pullUntilAsked(page, /\/api\/users(\?|$)/);
    await expect(page.locator('ion-refresher')).not.toHaveClass(/refresher-active/);

    await page.goto('/manage/log');
    await expect(page.locator('ion-refresher')).toBeAttached();
    await expect(page.getByRole('status', { name: 'Loading' })).toBeHidden();
    await pullUntilAsked(page, /\/api\/log/);
  });
}

test('a row is dragged to a new place, and a long list grows as it scrolls', async ({ forum, open }) => {
  const { organiser } = forum;
  for (const title of ['Travel', 'Food', 'Wi-Fi'])
    await organiser.call('POST /essentials', { body: { title, body: 'Text' } });
  for (let index = 0; index < 70; index++)
    await organiser.call('POST /speakers', { body: { name: `Speaker ${index}` } });

  const page = await open(organiser, '/manage/essentials');
  const handles = page.locator('ion-reorder');
  await handles.first().hover();
  await page.mouse.down();
  const last = (await handles.last().boundingBox())!;
  await page.mouse.move(last.x + 20, last.y + 30, { steps: 8 });
  await page.mouse.up();
  const titles = page.locator('app-arrange-list .row-title');
  await expect(titles).toHaveText(['Food', 'Wi-Fi', 'Travel']);
  await page.reload();
  await expect(titles).toHaveText(['Food', 'Wi-Fi', 'Travel']);

  await page.goto('/manage/speakers');
  const speakers = page.getByRole('link', { name: /Speaker \d/ });
  await expect(speakers).toHaveCount(60);
  await speakers.last().scrollIntoViewIfNeeded();
  await expect(speakers).toHaveCount(70);
});
