import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

type Finding = Awaited<ReturnType<AxeBuilder['analyze']>>['violations'][number]['nodes'][number];

/** A sticky bar covers what lies under it until the user scrolls on, and a toast until it goes. Any other cover is a fault. */
async function isCoveredInPassing(page: Page, { target, any }: Finding) {
  const size = any.find(({ id }) => id === 'target-size');
  if (!/^partiallyObscured/.test(size?.data?.messageKey ?? '')) return false;
  const covers = size?.relatedNodes?.map((node) => String(node.target.flat()[0])) ?? [];
  // A control that has left the page since the check, such as a passing offer, covers nothing.
  return page.locator(String(target.flat()[0])).evaluateAll(([control], covers) => {
    if (!control) return true;
    const passes = (element: Element | null): boolean =>
      !!element &&
      !element.contains(control) &&
      (element.matches('ion-toast') ||
        getComputedStyle(element).position === 'sticky' ||
        passes(element.parentElement));
    return covers.length > 0 && covers.every((cover) => passes(document.querySelector(cover)));
  }, covers);
}

/** No serious or critical axe finding on what the page shows now. */
export async function expectAccessible(page: Page) {
  expect(await axeFindings(page), `axe findings at ${page.url()}`).toEqual([]);
}

/** By all of WCAG 2.2 AA, or by one rule. */
export async function axeFindings(page: Page, rule?: string) {
  // Axe reads a page in several steps, so Ionic must not upgrade the first frame between them.
  await expect(page.locator('.ion-page-invisible, .tap-shield, ion-segment-button[role=tab]')).toHaveCount(0);
  // Sending axe's source takes longer than most checks, so a page gets it once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const axe = new AxeBuilder({ page, axeSource }).options({ resultTypes: ['violations'] }).setLegacyMode();
  const { violations } = await (rule ? axe.withRules(rule) : axe.withTags(WCAG)).analyze();
  const findings: string[] = [];
  for (const { id, nodes } of violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  )) {
    for (const node of nodes)
      if (!(await isCoveredInPassing(page, node)))
        findings.push(`${id}: ${node.html}\n${node.failureSummary}`);
  }
  return findings;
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
