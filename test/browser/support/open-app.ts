import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { Client } from '../../support/client';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };
export const LAPTOP = { width: 1440, height: 900 };

const IPHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Mobile/15E148 Safari/604.1';

export interface OpenOptions extends BrowserContextOptions {
  /** Ionic's mode, which it tells from the user agent. */
  mode?: 'ios' | 'md';
  /** Runs before the app loads, to add routes, init scripts or a clock. */
  prepare?: (page: Page) => unknown;
}

async function savedCredentials(person: Client) {
  const value = JSON.stringify({ token: person.token, user: await person.call('GET /me') });
  return {
    cookies: [],
    origins: [{ origin: person.url, localStorage: [{ name: 'CapacitorStorage.credentials', value }] }],
  };
}

/** A device of its own, signed in if the client has a token. Its zone is far from any test forum's. */
export async function newDevice(
  browser: Browser,
  person: Client,
  { mode, prepare, ...options }: OpenOptions = {},
) {
  const context = await browser.newContext({
    baseURL: person.url,
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'Pacific/Honolulu',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    storageState: person.token ? await savedCredentials(person) : undefined,
    ...(mode === 'ios' && { userAgent: IPHONE }),
    ...options,
  });
  const problems: string[] = [];
  context.on('weberror', (error) => problems.push(error.error().stack ?? String(error.error())));
  context.on('console', (message) => {
    // Angular reports what it catches as `ERROR`, and the browser reports what the policy blocks.
    if (message.type() === 'error' && /^ERROR|Content Security Policy/.test(message.text()))
      problems.push(message.text());
  });
  await context.addInitScript(`addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
    console.error('Content Security Policy', violatedDirective, blockedURI))`);
  const page = await context.newPage();
  await prepare?.(page);
  return { page, problems };
}
