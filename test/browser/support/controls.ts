import { expect, type Locator } from '@playwright/test';

/**
 * Sets a checkbox, switch or radio. Playwright's `check()` reads the state right after its click, which
 * is a frame before Ionic has drawn it.
 */
export async function setChecked(control: Locator, checked = true): Promise<void> {
  if ((await control.isChecked()) === checked) return;
  const element = await control.elementHandle();
  await control.click();
  // Some controls leave the screen once they are set.
  const settled = () =>
    element!.evaluate((one, state) => !one.isConnected || one.ariaChecked === state, String(checked));
  await expect.poll(settled).toBe(true);
}
