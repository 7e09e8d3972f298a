import sharp from 'sharp';
import { HOUR, MINUTE } from '@core/types/limits/common';
import { hasPush } from '../../server/src/services/push/push.service';
import { addSession, moveSession } from '../support/starred-sessions';
import { expect, expectAccessible, openTab, test } from './support/fixtures';
import { NativePhone } from './support/native-phone';

test.use({ forumOptions: { push: true, now: '2031-05-06T07:00:00Z' } });

/** The alarms by the phone's clock, which is not the server's: in whole minutes from the server's now. */
const minutesAhead = (phone: NativePhone) =>
  phone.reminders().map(({ at }) => Math.round((at - Date.now()) / MINUTE));
const exactness = (phone: NativePhone) => () =>
  [...phone.alarms.values()].map((alarm) => alarm.isExactNotification);

test('Acceptance check 4: a moved session gives a push and a Changed badge, and its reminder moves', async ({
  forum,
  open,
}) => {
  const ada = await forum.addPerson();
  const start = Date.parse('2031-05-06T09:00:00Z');
  const session = await addSession(forum, 'Opening keynote', start);
  const phone = new NativePhone('android');
  const page = await open(ada, '/agenda', phone);
  const row = page.locator('app-session-row', { hasText: 'Opening keynote' });

  await row.getByRole('button', { name: 'Bookmark' }).click();
  await expect.poll(() => phone.reminders()).toHaveLength(1);
  await expect.poll(() => hasPush(forum.ctx, ada.id)).toBe(true);
  await expect.poll(() => ada.call('GET /bookmarks')).toHaveLength(1);
  const before = phone.reminders()[0]!.at;
  await expect(row.getByText('Changed')).toBeHidden();

  await moveSession(forum, session.id, start + HOUR);

  await expect
    .poll(() => forum.oneSignal.shownTo(phone.oneSignal.alias!))
    .toEqual([
      {
        title: 'Session changed: Opening keynote',
        body: 'Now Tue 6 May, 12:00',
        path: `/agenda/session/${session.id}`,
      },
    ]);
  await expect(row.getByText('Changed')).toBeVisible();
  await expect
    .poll(() => phone.reminders().map(({ at }) => Math.round((at - before) / MINUTE)))
    .toEqual([60]);

  await test.step('exact alarms are offered, and never forced', async () => {
    expect(phone.settingsOpened).toBe(0);
    await expectAccessible(page);
    await page
      .getByRole('complementary', { name: 'Reminders' })
      .getByRole('button', { name: 'Allow' })
      .click();
    await expect.poll(exactness(phone)).toEqual([true]);
  });

  await test.step('a tap on the push opens the session, and Back leads out', async () => {
    await phone.tapPush(forum.oneSignal.sent[0].data);
    await expect(page).toHaveURL(`/agenda/session/${session.id}`);
    await expect(page.getByRole('heading', { name: 'Opening keynote' })).toBeVisible();
    await phone.pressBack();
    await expect(row).toBeVisible();
    await expect(row.getByText('Changed')).toBeHidden();
    await openTab(page, 'More');
    await expect(page).toHaveURL('/more');
    await phone.pressBack();
    await expect(page).toHaveURL('/agenda');
    expect(phone.callsTo('App.minimizeApp')).toEqual([]);
    await phone.pressBack();
    await expect.poll(() => phone.callsTo('App.minimizeApp')).toHaveLength(1);
  });
});

test('an iPhone signs in by a deep link, keeps the soonest 60 of 70 reminders and none in the past, and logs out', async ({
  forum,
  open,
}) => {
  const ada = await forum.addPerson();
  const now = forum.clock.now();
  await addSession(forum, 'Over', now - 2 * HOUR, ada);
  await addSession(forum, 'Running', now - 10 * MINUTE, ada);
  await addSession(forum, 'In five minutes', now + 5 * MINUTE, ada);
  const talks = await Promise.all(
    Array.from({ length: 70 }, (_, n) => addSession(forum, `Talk ${n + 1}`, now + (n + 1) * HOUR, ada)),
  );
  const phone = new NativePhone('ios', { permission: 'granted' });
  const page = await open(forum.nobody, '/', { mode: 'ios', prepare: phone.prepare });

  await forum.nobody.call('POST /auth/link', { body: { email: ada.email } });
  await expect.poll(() => forum.mail.received).toHaveLength(1);
  const token = /#token=[\w-]+/.exec(forum.mail.received[0]!.text!)![0];
  await phone.openLink(`${forum.url}/sign-in${token}`);
  expect(phone.oneSignal.appId).toBe('');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  const { pushAlias } = await ada.call('GET /me');
  await expect
    .poll(() => phone.oneSignal)
    .toEqual({ appId: forum.env['ONESIGNAL_APP_ID'], alias: pushAlias });
  expect(JSON.stringify(phone.callsTo('OneSignalPush.login'))).not.toContain(ada.id);
  expect(phone.callsTo('StatusBar.setStyle')).toContainEqual({ style: 'DARK' });

  // The session that is about to start holds one of the 60 places until it has.
  const titles = () => phone.reminders().map(({ title }) => title);
  await expect.poll(titles).toEqual(talks.slice(0, 59).map(({ title }) => title));
  expect(minutesAhead(phone)[0]).toBeGreaterThan(45);
  expect(minutesAhead(phone)[0]).toBeLessThanOrEqual(50);
  expect(phone.firedAtOnce).toEqual([]);

  forum.clock.advance(10.5 * HOUR);
  await page.reload();
  await expect.poll(titles).toEqual(talks.slice(10).map(({ title }) => title));

  await phone.openLink('https://elsewhere.example/more/profile');
  await phone.openLink(`${forum.url}/agenda/session/${talks[20].id}`);
  await expect(page.getByRole('heading', { name: 'Talk 21' })).toBeVisible();
  await expect(page.locator('app-profile')).toHaveCount(0);

  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/sign-in/);
  await expect.poll(() => [phone.oneSignal.alias, phone.reminders()]).toEqual([null, []]);
  expect(await hasPush(forum.ctx, ada.id)).toBe(false);
});

test('with notifications and the gallery denied, the app says so and keeps its badges and initials', async ({
  forum,
  open,
}) => {
  const ada = await forum.addPerson({ displayName: 'Ada Lovelace' });
  const session = await addSession(forum, 'Keynote', forum.clock.now() + HOUR, ada);
  const phone = new NativePhone('android', { permission: 'denied' });
  const page = await open(ada, '/agenda', phone);
  await expect(page.getByText('Keynote', { exact: true })).toBeVisible();
  await moveSession(forum, session.id, forum.clock.now() + 2 * HOUR);
  await expect(page.locator('app-session-row').getByText('Changed')).toBeVisible();

  await openTab(page, 'More');
  await page.getByRole('link', { name: 'Notification settings' }).click();
  await expect(page.getByRole('heading', { name: 'Reminders are off' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Open system settings' }).click();
  await expect
    .poll(() => phone.callsTo('NativeSettings.open'))
    .toEqual([{ optionAndroid: 'app_notification', optionIOS: 'app' }]);
  expect([phone.callsTo('LocalNotifications.schedule'), await hasPush(forum.ctx, ada.id)]).toEqual([
    [],
    false,
  ]);

  phone.permission = 'granted';
  await phone.resume();
  await expect(page.getByRole('heading', { name: 'Reminders are on' })).toBeVisible();
  await expect(page.getByText(/Pushes reach this device/)).toBeVisible();
  await expect.poll(() => phone.reminders()).toHaveLength(1);
  await page.getByRole('button', { name: 'Allow exact alarms' }).click();
  await expect(page.getByText('Reminders may come late', { exact: true })).toBeHidden();
  await expect.poll(exactness(phone)).toEqual([true]);

  phone.permission = 'denied';
  await phone.resume();
  await expect.poll(() => hasPush(forum.ctx, ada.id)).toBe(false);

  await phone.openLink(`${forum.url}/more/profile`);
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await expect(page.getByRole('alert').filter({ hasText: 'may not use your photos' })).toBeVisible();
  await expect(page.locator('app-photo app-avatar')).toHaveText('AL');

  await test.step('once allowed, the gallery gives a photo; and a file goes to the share sheet', async () => {
    const photo = await sharp({ create: { width: 40, height: 40, channels: 3, background: 'teal' } })
      .webp()
      .toBuffer();
    phone.photo = `data:image/webp;base64,${photo.toString('base64')}`;
    await page.getByRole('button', { name: 'Choose a photo' }).click();
    await expect(page.locator('app-photo img')).toBeVisible();
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page).toHaveURL('/more/notifications');
    expect((await ada.call('GET /me')).photoUrl).toBeTruthy();

    await phone.openLink(`${forum.url}/more/privacy`);
    await page.getByRole('button', { name: 'Download my data' }).click();
    await expect
      .poll(() => phone.callsTo('Share.share'))
      .toMatchObject([{ files: [expect.stringMatching(/^file:/)] }]);
    expect(atob(phone.callsTo('Filesystem.writeFile')[0].data)).toContain(ada.email);
  });
});
