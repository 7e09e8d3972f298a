import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** No serious or critical axe finding on what the page shows now. */
export async function expectAccessible(page: Page) {
  await expect(page.locator('.ion-page-invisible')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG)
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  expect(findings, `axe findings at ${page.url()}`).toEqual([]);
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
