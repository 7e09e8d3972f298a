import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** A sticky bar covers part of whatever happens to lie under it, until the user scrolls on. */
const SCROLLED_UNDER_A_BAR = /^target-size:.*partially obscured/s;

/** No serious or critical axe finding on what the page shows now. */
export async function expectAccessible(page: Page) {
  expect(await axeFindings(page), `axe findings at ${page.url()}`).toEqual([]);
}

/** By all of WCAG 2.2 AA, or by one rule. */
export async function axeFindings(page: Page, rule?: string) {
  await expect(page.locator('.ion-page-invisible')).toHaveCount(0);
  const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode();
  const { violations } = await (rule ? axe.withRules(rule) : axe.withTags(WCAG)).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`))
    .filter((finding) => !SCROLLED_UNDER_A_BAR.test(finding));
}

export const openTab = (page: Page, name: 'Agenda' | 'Live' | 'People' | 'Updates' | 'More' | 'Manage') =>
  page.locator('ion-tab-bar').getByRole('tab', { name }).click();

/** For a device opened with `serviceWorkers: 'allow'`: resolves once the app can start with no network. */
export async function waitUntilSavedForOffline(page: Page) {
  const missing = () =>
    page.evaluate(async () => {
      if (!navigator.serviceWorker.controller) return ['the service worker'];
      const manifest = await (await fetch('/ngsw.json?ngsw-bypass')).json();
      const urls: string[] = manifest.assetGroups[0].urls;
      const saved = await Promise.all(urls.map((url) => caches.match(url, { ignoreVary: true })));
      return urls.filter((_, index) => !saved[index]);
    });
  await expect.poll(missing, { timeout: 60_000, intervals: [300] }).toEqual([]);
}
