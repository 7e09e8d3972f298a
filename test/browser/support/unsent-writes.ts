import type { Page } from '@playwright/test';

/** The subjects of the writes that the device has stored. */
export const unsentWrites = (page: Page): Promise<string[]> =>
  page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => /queue:[^:]+:write:/.test(key))
      .map((key) => JSON.parse(localStorage[key]).subject),
  );
