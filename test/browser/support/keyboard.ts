import { expect, type Locator } from '@playwright/test';

/** Walks there with Tab alone, and presses a key on it. */
export async function reach(target: Locator, key?: string, step = 'Tab') {
  await expect(target).toBeVisible();
  const { keyboard } = target.page();
  for (let presses = 0; !(await target.evaluate((element) => element.matches(':focus'))); presses++) {
    expect(presses, `presses of ${step} on the way to ${String(target)}`).toBeLessThan(40);
    await keyboard.press(step);
  }
  if (key) await keyboard.press(key);
}
