import type { Page } from '@playwright/test';
import { HOUR, MINUTE } from '@core/types/limits/common';
import { hasPush } from '../../server/src/services/push/push.service';
import { sendDueReminders } from '../../server/src/services/push/reminders.service';
import { addSession } from '../support/starred-sessions';
import { setChecked } from './support/controls';
import { expect, expectAccessible, openTab, test } from './support/fixtures';
import { newDevice } from './support/open-app';

test.use({
  forumOptions: {
    push: true,
    now: '2031-05-06T07:00:00Z',
  },
});

/** Chromium cannot reach a push service here, so subscribing leads to the stand-in. The user allows notifications. */
const SUBSCRIBE_AT_STAND_IN = `
  let subscription = null;
  PushManager.prototype.getSubscription = async () => subscription;
  PushManager.prototype.subscribe = async ({ applicationServerKey }) => {
    if (subscription) return subscription;
    const device = await subscribeAtStandIn([...applicationServerKey]);
    return (subscription = { options: { applicationServerKey }, toJSON: () => device, unsubscribe: unsubscribeAtStandIn });
  };
  let answer = 'default';
  Object.defineProperty(Notification, 'permission', { get: () => answer });
  Notification.requestPermission = () => allow().then(() => (answer = 'granted'));
  window.pageReminders = 0;
  window.Notification = new Proxy(Notification, { construct: (_, [title]) => {
    if (!title) throw new TypeError('Illegal constructor, as in Chrome on Android');
    window.pageReminders++;
    return new EventTarget();
  } });`;

async function deliverToServiceWorker(page: Page, payload: unknown) {
  const devtools = await page.context().newCDPSession(page);
  const updated = new Promise<any>((resolve) =>
    devtools.once('ServiceWorker.workerRegistrationUpdated', resolve),
  );
  await devtools.send('ServiceWorker.enable');
  const [{ registrationId, scopeURL }] = (await updated).registrations;
  await devtools.send('ServiceWorker.deliverPushMessage', {
    origin: scopeURL,
    registrationId,
    data: JSON.stringify(payload),
  });
  await devtools.detach();
}

test('a browser gets its reminder from the server, by one path, and the service worker shows it', async ({
  forum,
  open,
}) => {
  const ada = await forum.addPerson();
  await addSession(forum, 'Opening keynote', Date.parse('2031-05-06T09:00:00Z'), ada);
  let browser!: ReturnType<typeof forum.pushService.subscribe>;
  let unsubscribed = false;
  const page = await open(ada, '/more/notifications', {
    serviceWorkers: 'allow',
    async prepare(page) {
      await page.clock.install();
      await page.exposeFunction('subscribeAtStandIn', (key: number[]) => {
        browser = forum.pushService.subscribe(Buffer.from(key).toString('base64url'));
        return browser.device;
      });
      await page.exposeFunction('unsubscribeAtStandIn', () => (unsubscribed = true));
      await page.exposeFunction('allow', () => page.context().grantPermissions(['notifications']));
      await page.addInitScript(SUBSCRIBE_AT_STAND_IN);
    },
  });
  await expect(page.getByRole('heading', { name: 'Reminders are off' })).toBeVisible();
  await page.getByRole('button', { name: 'Allow notifications' }).click();
  await expect(page.getByText(/Pushes reach this device/)).toBeVisible({ timeout: 60_000 });
  await expectAccessible(page);

  forum.clock.advance(HOUR + 51 * MINUTE);
  await page.clock.fastForward(HOUR + 51 * MINUTE);
  await sendDueReminders(forum.ctx);
  await expect
    .poll(() => browser.shown())
    .toMatchObject([{ title: 'Opening keynote', body: 'Starts at 11:00' }]);
  expect(await page.evaluate('pageReminders')).toBe(0);

  await deliverToServiceWorker(page, browser.payloads[0]);
  const shown = () =>
    page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title }) => title),
    );
  await expect.poll(shown).toEqual(['Opening keynote']);

  await page.evaluate(
    `dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt: async () => (window.asked = true) }))`,
  );
  await page.getByRole('button', { name: 'Install the app' }).click();
  expect(await page.evaluate('window.asked')).toBe(true);

  await setChecked(page.getByRole('switch', { name: 'Push notifications' }), false);
  await expect(page.getByText('No pushes reach this device')).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'Reminders come only while the app is open' }),
  ).toBeVisible();
  expect(await hasPush(forum.ctx, ada.id)).toBe(false);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('textbox', { name: /mail/i })).toBeVisible();
  expect(unsubscribed).toBe(true);
});

test('after the first star, Safari on an iPhone is shown how to install, and a dismissal lasts', async ({
  forum,
  open,
}) => {
  await addSession(forum, 'Opening keynote', forum.clock.now() + HOUR);
  const page = await open(await forum.addPerson(), '/agenda', {
    mode: 'ios',
    hasTouch: true,
    prepare: (page) =>
      page.addInitScript(
        'navigator.standalone = false; delete window.Notification; delete window.PushManager',
      ),
  });
  const nudge = page.getByRole('complementary', { name: 'Reminders' });
  await expect(page.locator('app-notification-nudge')).toBeAttached();
  await expect(nudge).toBeHidden();
  await page.getByRole('button', { name: 'Bookmark' }).click();
  await nudge.getByRole('button', { name: 'Show me' }).click();
  await expect(page.getByText('Choose Add to Home Screen.', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'Agenda');
  await nudge.getByRole('button', { name: 'Not now' }).click();
  await page.reload();
  await expect(page.locator('app-notification-nudge')).toBeAttached();
  await expect(nudge).toBeHidden();
});

for (const [key, host] of [
  ['c9d60ae4c7e70c4b6c4ebd3e8056d2b8', 'notify.bugsnag.com'],
  ['00000ae4c7e70c4b6c4ebd3e8056d2b8', 'notify.bugsnag.smartbear.com'],
] as const) {
  test.describe(host, () => {
    test.use({ forumOptions: { env: { BUGSNAG_API_KEY: key } } });

    test('a crash report holds the error and the user id, and nothing else of the user', async ({
      forum,
      browser,
    }) => {
      const ada = await forum.addPerson({ displayName: 'Ada Lovelace' });
      const { page, problems } = await newDevice(browser, ada);
      const reports: any[] = [];
      await page.route(`https://${host}/**`, (route) => {
        reports.push(route.request().postDataJSON());
        return route.abort();
      });
      await page.goto('/more/notifications?from=private#token=secret-123');
      await expect(page.getByRole('heading', { name: 'Notification settings' })).toBeVisible();
      await page.evaluate(`setTimeout(() => { throw new Error('Broke at /sign-in#token=secret-123'); })`);

      await expect.poll(() => reports).toHaveLength(1);
      const [event] = reports[0].events;
      expect(event.exceptions[0].errorMessage).toBe('Broke at /sign-in#token=…');
      expect(event).toMatchObject({
        user: { id: ada.id },
        breadcrumbs: [],
        app: { releaseStage: 'production' },
      });
      expect(JSON.stringify(reports)).not.toMatch(/secret-123|Lovelace|example\.org|private|Mozilla|en-US/);
      expect(problems.filter((problem) => !problem.includes('Broke at'))).toEqual([]);
      await page.context().close();
    });
  });
}
