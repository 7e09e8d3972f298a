import type { Locator, Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const segment = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const confirm = async (page: Page, name: string) => {
  await button(page.getByRole('alertdialog'), name).click();
  await page.getByRole('alertdialog').waitFor({ state: 'detached' });
};

export async function write(page: Page, label: 'Ask a question' | 'Write a message', text: string) {
  await page.getByLabel(label).fill(text);
  await button(page, label === 'Ask a question' ? 'Ask' : 'Send').click();
}
