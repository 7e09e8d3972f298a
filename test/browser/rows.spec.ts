import type { Locator } from '@playwright/test';
import { Scene, SCENE_TIME } from '../support/scene';
import { listsWithActions } from './support/action-lists';
import { expect, test } from './support/fixtures';
import { CHOICE_LISTS, FIXED_LISTS, ROW_CASES } from './support/row-table';
import { screenOpener } from './support/screens';
import { centreOf, doubleTap, settled, tapAgain } from './support/taps';

test.use({ forumOptions: { now: SCENE_TIME } });

test('the table has every list with actions', () => {
  const covered = Object.values(ROW_CASES).flatMap(({ lists }) => lists);
  expect([...covered, ...CHOICE_LISTS, ...FIXED_LISTS].sort()).toEqual(listsWithActions());
});

/** The number in the "Row 2" that is nearest to a control. */
const rowNumber = (control: Locator) =>
  control.evaluate((element: Element | null) => {
    while (element && !/Row \d/.test(element.textContent ?? ''))
      element = element.parentElement ?? (element.getRootNode() as ShadowRoot).host;
    return Number(/Row (\d)/.exec(element?.textContent ?? '')?.[1] ?? 0);
  });

for (const [title, { add, screen, byOwner, reveal, control, role, does, decide, moves }] of Object.entries(
  ROW_CASES,
)) {
  test(`a tap acts on the row that was seen, once: ${title}`, { tag: '@slow' }, async ({ forum, open }) => {
    const scene = await Scene.create(forum);
    const rows: unknown[] = [];
    for (let index = 0; index < (decide ? 4 : 3); index++) rows.push(await add(scene, `Row ${index}`));
    const shown = screen(scene, rows);
    const page = await open(byOwner ? scene.owner : scene.host, shown[0]);
    await screenOpener(page)(shown);
    await reveal?.(page);

    const controls = page.getByRole(role ?? 'button', { name: control });
    const first = controls.first();
    await expect(first).toBeVisible();
    const overlays = page.locator('ion-alert, ion-modal');
    const overlaysBefore = await overlays.count();
    const requests: string[] = [];
    page.on('request', (request) => {
      const line = `${request.method()} ${new URL(request.url()).pathname}`;
      if (does instanceof RegExp && !line.startsWith('GET') && does.test(line)) requests.push(line);
    });
    const effects = async () => requests.length + (await overlays.count()) - overlaysBefore;

    if (decide) {
      await test.step('someone else decides the row just before the tap', async () => {
        await page.mouse.move(0, 0);
        const row = rows[await rowNumber(first)];
        await tapAgain(first, 'leaving', () => decide(scene, row));
        expect(await effects()).toBe(0);
      });
    }
    if (decide && !moves) {
      await test.step('the list holds still under the pointer', async () => {
        const { x, y } = await centreOf(first);
        const next = (await controls.nth(1).elementHandle())!;
        const place = await next.boundingBox();
        await page.mouse.move(x, y);
        await decide(scene, rows[await rowNumber(first)]);
        await expect(page.locator('[data-gone]')).toHaveCount(1);
        await settled(page);
        await page.mouse.click(x, y);
        expect(await next.boundingBox()).toEqual(place);
        await page.mouse.move(0, 0);
        await expect(page.locator('[data-gone]')).toHaveCount(0);
        expect(await effects()).toBe(0);
      });
    }

    const count = await controls.count();
    await doubleTap(first);
    if (does === 'removes') await expect(controls).toHaveCount(count - 1);
    else if (does === 'picks') await expect(page.getByRole('button', { name: /^Remove Row/ })).toHaveCount(1);
    else await expect.poll(effects).toBe(1);
    if (does === 'opens') await expect(overlays.last()).toBeVisible();
  });
}
