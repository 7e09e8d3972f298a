import type { Page } from '@playwright/test';
import { expect, LAPTOP, SMALL_PHONE, test } from './support/fixtures';
import { axeFindings } from './support/helpers';
import { overflows } from './support/overflows';
import { declaredRoutes, sampleScreens, screenOpener } from './support/screens';

/** What is wider than its frame when the browser's text size is doubled. */
async function overflowsInLargeText(page: Page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await expect(page.locator('html')).toHaveCSS('font-size', '32px');
  const found = await overflows(page);
  found.push(...(await page.evaluate(brokenTimes)));
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 } });
  await browser.detach();
  return found;
}

/** Runs in the page: the times, such as 18:30, that are split over two lines. */
function brokenTimes() {
  const broken: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    for (const { 0: time, index } of texts.currentNode.textContent!.matchAll(/\d\d?:\d\d/g)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + time.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1) broken.push(`${time} is split in ${texts.currentNode.parentElement!.outerHTML}`);
    }
  }
  return broken;
}

const isAt = (route: string, path: string) =>
  new RegExp(`/${route.replace('**', 'no-such-screen').replace(/:\w+/g, '[^/]+')}(#|$)`).test(path);

test.use({ forumOptions: { sample: true } });

test(
  'every screen passes axe on a phone, in the dark and on a laptop, and fits a small phone with text at 200%',
  { tag: '@slow' },
  async ({ forum, open }) => {
    test.setTimeout(600_000);
    const visitors = Object.values(await sampleScreens(forum));
    const paths = visitors.flatMap(({ screens }) => screens.map(([path]) => path));
    const missed = declaredRoutes().filter((route) => route && !paths.some((path) => isAt(route, path)));
    expect(missed, 'routes that support/screens.ts does not list').toEqual([]);

    const findings: string[] = [];
    for (const { person, screens } of visitors) {
      const page = await open(person, screens[0][0], { viewport: SMALL_PHONE });
      const show = screenOpener(page);
      for (const screen of screens) {
        await show(screen);
        const lost = await page.getByRole('heading', { name: 'There is no such screen' }).isVisible();
        expect([new URL(page.url()).pathname, lost]).toEqual([
          screen[0].split('#')[0],
          screen[0].endsWith('no-such-screen'),
        ]);
        const found = await axeFindings(page);
        await page.emulateMedia({ colorScheme: 'dark' });
        found.push(...(await axeFindings(page, 'color-contrast')), ...(await overflowsInLargeText(page)));
        await page.emulateMedia({ colorScheme: 'light' });
        await page.setViewportSize(LAPTOP);
        found.push(...(await axeFindings(page)).map((finding) => `on a laptop, ${finding}`));
        await page.setViewportSize(SMALL_PHONE);
        findings.push(...found.map((finding) => `${screen.join(' > ')}: ${finding}`));
      }
      await page.close();
    }
    expect(findings).toEqual([]);
  },
);
