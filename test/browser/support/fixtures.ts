import { test as base, expect, type Page } from '@playwright/test';
import type { Client } from '../../support/client';
import { type ForumOptions, startForum, type TestForum } from '../../support/forum';
import { newDevice, type OpenOptions } from './open-app';

export { expect } from '@playwright/test';
export { expectAccessible, openTab, waitUntilSavedForOffline } from './helpers';
export { LAPTOP, SMALL_PHONE } from './open-app';

interface Fixtures {
  /** Set with `test.use({ forumOptions })`. */
  forumOptions: ForumOptions;
  /** This test's own server, database and SMTP server. */
  forum: TestForum;
  /** Opens a path on a new device, as a person or as `forum.nobody`. A page error there fails the test. */
  open: (person: Client, path?: string, options?: OpenOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  forumOptions: [{}, { option: true }],

  forum: async ({ forumOptions }, use) => {
    const forum = await startForum(forumOptions);
    await use(forum);
    await forum.stop();
  },

  // It names `forum` so that the devices close before their server does.
  open: async ({ browser, forum: _forum }, use, testInfo) => {
    const devices: Awaited<ReturnType<typeof newDevice>>[] = [];
    await use(async (person, path = '/', options = {}) => {
      const device = await newDevice(browser, person, options);
      devices.push(device);
      await device.page.goto(path);
      return device.page;
    });

    const problems = devices.flatMap((device) => device.problems);
    for (const [index, { page }] of devices.entries()) {
      if (testInfo.status !== testInfo.expectedStatus) {
        await page
          .screenshot({ path: testInfo.outputPath(`device-${index + 1}.png`), timeout: 5000 })
          .catch(() => undefined);
      }
      await page.context().close();
    }
    expect(problems, 'page errors and policy violations').toEqual([]);
  },
});
