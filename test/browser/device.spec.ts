// What the app asks of a phone and its browser, beyond the journeys of native.spec.ts and web-push.spec.ts.
import type { Page } from '@playwright/test';
import { HOUR } from '@core/types/limits/common';
import { addSession } from '../support/starred-sessions';
import { setChecked } from './support/controls';
import { expect, expectAccessible, openTab, SMALL_PHONE, test } from './support/fixtures';
import { NativePhone } from './support/native-phone';

test.use({ forumOptions: { push: true, now: '2031-05-06T07:00:00Z' } });

const ANDROID =
  'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36';
const NOTICEABLE = { sound: true, vibration: true, banner: true };
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function signOut(page: Page) {
  await openTab(page, 'More');
  await button(page, 'Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('textbox', { name: /mail/i })).toBeVisible();
}

test('reminders sound, vibrate and show a banner on iOS, on Android 7, and on an Android that ran 1.0.0', async ({
  forum,
  open,
}) => {
  const ada = await forum.addPerson();
  const session = await addSession(forum, 'Keynote', forum.clock.now() + HOUR, ada);
  const upgraded = new NativePhone('android', { permission: 'granted' });
  upgraded.channels.set('reminders', { importance: 4 });
  const phones = [
    new NativePhone('ios', { permission: 'granted' }),
    new NativePhone('android', { permission: 'granted', androidApi: 24, exactAlarms: true }),
    upgraded,
  ];
  let page!: Page;
  for (const phone of phones) {
    page = await open(ada, '/agenda', phone);
    await expect.poll(() => phone.reminderAlerts()).toEqual([NOTICEABLE]);
    await expect.poll(() => phone.oneSignal.alias).not.toBeNull();
  }
  expect(upgraded.channels.has('reminders')).toBe(false);

  await forum.organiser.call('POST /announcements', { body: { title: 'Lunch', pushed: true } });
  await forum.ctx.outbox.flush();
  await expect.poll(() => upgraded.pushAlert(forum.oneSignal.sent[0])).toEqual(NOTICEABLE);

  await upgraded.tapReminder([...upgraded.alarms.keys()][0]!);
  await expect(page).toHaveURL(`/agenda/session/${session.id}`);
});

test('on a shared Android phone, a used sign-in link stays away, and each person is offered reminders', async ({
  forum,
  open,
}) => {
  const people = await forum.addPeople(2);
  for (const person of people) await addSession(forum, 'Keynote', forum.clock.now() + HOUR, person);
  const phone = new NativePhone('android');
  const page = await open(forum.nobody, '/', phone);
  const nudge = page.getByRole('complementary', { name: 'Reminders' });

  for (const [index, { email }] of people.entries()) {
    await forum.nobody.call('POST /auth/link', { body: { email } });
    await expect.poll(() => forum.mail.received).toHaveLength(index + 1);
    await phone.launch(`${forum.url}/sign-in${/#token=[\w-]+/.exec(forum.mail.received[index]!.text!)![0]}`);
    await expect(button(page, 'Sign in')).toBeVisible();
    // A link that has not been used yet still opens.
    await phone.recreate();
    await button(page, 'Sign in').click();
    await nudge.getByRole('button', { name: 'Not now' }).click();

    await phone.recreate();
    await page.waitForLoadState('networkidle');
    await expect(page).toHaveURL('/agenda');
    await expect(nudge).toBeHidden();
    await signOut(page);
  }
});

test('Chrome on Android with no push is told that no reminders come, and copies its calendar address', async ({
  forum,
  open,
}) => {
  const ada = await forum.addPerson();
  await addSession(forum, 'Keynote', forum.clock.now() + HOUR, ada);
  const page = await open(ada, '/more/notifications', {
    userAgent: ANDROID,
    permissions: ['notifications'],
    prepare: (page) => page.addInitScript('delete window.PushManager'),
  });
  await expect(page.getByRole('heading', { name: 'Reminders are off' })).toBeVisible();
  await expect(page.getByText('This browser could not turn on pushes')).toBeVisible();
  await expect(page.getByText('You are reminded')).toBeHidden();
  await expectAccessible(page);
  await setChecked(page.getByRole('switch', { name: 'Push notifications' }), false);
  await expect(page.getByText('Turn on Push notifications below')).toBeVisible();

  await page.goto('/agenda?mine=1');
  await button(page, 'Add to calendar').click();
  await button(page, 'Make a private address').click();
  await expect(page.locator('ion-button', { hasText: 'Copy address' })).toHaveAttribute('fill', 'solid');
  await expect(page.locator('a[href^="webcal:"]')).toHaveCount(0);
});

test('profile set-up and its camera keep clear of the status bar, and name a denied camera and a wrong file', async ({
  forum,
  open,
}) => {
  const STATUS_BAR = 47;
  const page = await open(await forum.addPerson({ profileComplete: false }), '/', {
    viewport: SMALL_PHONE,
    prepare: (page) =>
      page.addInitScript(
        `navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Permission denied', 'NotAllowedError'))`,
      ),
  });
  await page.addStyleTag({ content: `html { --ion-safe-area-top: ${STATUS_BAR}px !important }` });
  await button(page, 'Save and continue').scrollIntoViewIfNeeded();
  const underStatusBar = (y: number) => document.elementFromPoint(180, y)!.localName;
  expect(await page.evaluate(underStatusBar, STATUS_BAR - 2)).toBe('app-door');

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (
    await chooser
  ).setFiles({ name: 'plan.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') });
  await expect(page.getByRole('alert').filter({ hasText: 'This file is not a picture' })).toBeVisible();

  await button(page, 'Take a photo').click();
  await expect(page.locator('pwa-camera')).toContainText('The camera is not allowed');
  const close = page.locator('pwa-camera .close img');
  expect((await close.boundingBox())!.y).toBeGreaterThanOrEqual(STATUS_BAR);
  await close.click();
  await expect(page.locator('pwa-camera')).toHaveCount(0);
});

test('a browser below the minimum version gets a plain message, and a newer one does not', async ({
  forum,
  open,
}) => {
  const page = await open(forum.nobody);
  const message = page.getByRole('heading', { name: 'This device needs an update' });
  await expect(page.getByRole('textbox', { name: /mail/i })).toBeVisible();
  await expect(message).toBeHidden();

  // Chrome 110 does not know the first, and Safari 16.3 the second.
  const html = await (await fetch(forum.url)).text();
  for (const feature of ['color-mix(', '1lh']) {
    await page.route('/', (route) =>
      route.fulfill({ contentType: 'text/html', body: html.replace(feature, `x${feature}`) }),
    );
    await page.goto('/');
    await expect(message).toBeVisible();
    await expect(page.getByText('iOS 16.4')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
  }
});
