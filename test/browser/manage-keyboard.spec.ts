import type { Page } from '@playwright/test';
import { frabSchedule } from '../support/frab-schedule';
import { ask } from '../support/live';
import { expect, expectAccessible, LAPTOP, test } from './support/fixtures';
import { reach } from './support/keyboard';
import { button } from './support/live-screens';

test.use({ forumOptions: { sample: true, now: '2027-05-04T10:10:00Z' } });

/** Two five-minute talks in each of twenty rooms, which come first in the grid. */
const LIGHTNING_TALKS = frabSchedule(
  Array.from({ length: 40 }, (_, id) => ({
    ...{ id, room: `A${id >> 1}`, date: `2027-05-04T10:1${5 * (id % 2)}:00+00:00`, duration: '00:05' },
    title: `Lightning talk ${id}: a title far too long for the block that it is given`,
  })),
);

async function goTo(page: Page, name: string) {
  const menu = page.getByRole('navigation', { name: 'Manage' });
  await menu.getByRole('link', { name }).press('Enter');
  await expect(page.getByRole('heading', { level: 1, name })).toBeFocused();
}

test("an organiser's flows work by keyboard alone, and never drop the focus", async ({ forum, open }) => {
  const { organiser } = forum;
  const page = await open(organiser, '/manage/import-agenda', { viewport: LAPTOP });
  const press = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  const focused = page.locator(':focus').first();
  const spoken = page.locator('app-root > [aria-live]');

  await test.step('import a programme', async () => {
    const chooser = page.waitForEvent('filechooser');
    await reach(page.getByLabel('Choose a programme file'), 'Space');
    await (
      await chooser
    ).setFiles({ name: 'talks.xml', mimeType: 'text/xml', buffer: Buffer.from(LIGHTNING_TALKS) });
    await expect(focused).toHaveText(/^Preview/);
    await reach(button(page, 'Import 40 sessions'), 'Enter');
    await expect(focused).toHaveText(/^Imported/);
  });

  await test.step('cross a grid that draws only the rooms in view', async () => {
    const talk = (id: number) => page.getByRole('link', { name: `Lightning talk ${id}:` });
    await goTo(page, 'Grid');
    await reach(talk(0), 'ArrowDown');
    await expect(talk(1)).toBeFocused();
    await expect(talk(39)).toHaveCount(0);
    const clipped = await talk(1).evaluate(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight);
    expect(clipped, 'pixels of text cut off').toBe(0);
    await expectAccessible(page);
    for (let id = 3; id < 40; id += 2) {
      await page.keyboard.press('ArrowRight', { delay: 20 });
      await expect(talk(id)).toBeFocused();
    }
    await expect(talk(39)).toBeInViewport();
    await expect(talk(1)).toHaveCount(0);
    await press('Enter');
    await expect(page.getByRole('heading', { name: 'Edit session' })).toBeFocused();
    await reach(button(page, 'Back'), 'Enter', 'Shift+Tab');
    await expect(talk(39)).toBeFocused();
    await expect(talk(39)).toBeInViewport();
  });

  await test.step('move a page down three places, and the top one no further', async () => {
    const titles = page.locator('app-manage-essentials .row-title');
    await goTo(page, 'Essentials');
    await reach(button(page, 'Move Wi-Fi down'));
    for (const place of [1, 2, 3]) {
      await press('Enter');
      await expect(titles.nth(place)).toHaveText('Wi-Fi');
    }
    await expect(spoken).toHaveText('Now 4 of 7.');
    await reach(button(page, 'Move Getting here up'), 'Enter', 'Shift+Tab');
    await expect(button(page, 'Move Getting here up')).toBeFocused();
    await page.reload();
    await expect(titles.nth(3)).toHaveText('Wi-Fi');
  });

  await test.step('pin a room and nudge it', async () => {
    await goTo(page, 'Floor plans');
    await reach(page.getByRole('link', { name: 'Ground floor' }), 'Enter');
    await reach(page.getByRole('radio', { name: /^A0/ }), 'Space');
    await reach(button(page, 'Pin in the middle'), 'Enter');
    await expect(button(page, 'A0')).toBeFocused();
    await press('Shift+ArrowUp', ...Array<string>(12).fill('ArrowRight'));
    await expect
      .poll(() => organiser.call('GET /rooms'))
      .toContainEqual(expect.objectContaining({ name: 'A0', x: 0.62, y: 0.4 }));
  });

  await test.step('suspend someone at the desk', async () => {
    await page
      .getByRole('navigation', { name: 'Manage' })
      .getByRole('link', { name: 'Help desk' })
      .press('Enter');
    await reach(page.locator('app-desk-list').getByRole('button').first(), 'Enter');
    await reach(button(page, 'Suspend'), 'Enter');
    await expect(button(page, 'Suspend now')).toBeInViewport();
    await reach(button(page, 'Suspend now'), 'Enter');
    await expect(button(page, 'Lift suspension')).toBeFocused();
    await press('Escape');
    await expect(page.locator('ion-modal')).toHaveCount(0);
  });

  await test.step('approve with Enter, and hear a burst of questions as a count', async () => {
    const questions = page.getByRole('region', { name: 'Questions' }).getByRole('article');
    await goTo(page, 'Moderation queue');
    await expect(questions).toHaveCount(3);
    await reach(button(questions.first(), 'Approve'), 'Enter');
    await expect(questions).toHaveCount(2);
    await expect(questions.first()).toBeFocused();
    const [{ sessionId }] = (await organiser.call('GET /moderation/queue')).questions;
    for (const person of await forum.addPeople(8))
      await ask(person, sessionId, `Why, asks ${person.displayName}?`);
    await expect(spoken).toHaveText('12 items to review');
  });

  await test.step('close one poll and open the next', async () => {
    await page.getByRole('link', { name: /^Living with the water/ }).press('Enter');
    await reach(button(page, 'Close poll'), 'Enter');
    await expect(focused).toHaveText(/^\s*Closed.*Where should the next million go/s);
    await press('1');
    await reach(button(page, 'Open poll'), 'Enter');
    await expect(focused).toHaveText(/^\s*Open.*After this talk/s);
  });
});
