import { existsSync, readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { issueSetupLink } from '../../server/src/services/runtime/setup.service';
import { frabSchedule } from '../support/frab-schedule';
import { signInParts } from '../support/smtp';
import { setChecked } from './support/controls';
import { expect, LAPTOP, test, waitUntilSavedForOffline } from './support/fixtures';

const FOSDEM = '../shared/agendas/fosdem26-jan.xml';
const TITLE = 'Welcome to FOSDEM 2026';

/** The published programme where it lies beside the checkout, and else its opening session alone. */
const programme = existsSync(FOSDEM)
  ? { sessions: '1,070 sessions', xml: readFileSync(FOSDEM) }
  : {
      sessions: '1 session',
      xml: Buffer.from(
        frabSchedule([
          { id: 1, title: TITLE, date: '2026-01-31T09:30:00+01:00', duration: '00:20', room: 'Janson' },
        ]),
      ),
    };

const RECORD_NOTIFICATIONS = `
  window.reminders = [];
  window.Notification = new Proxy(Notification, { construct: (_, [title, options]) => {
    if (title) window.reminders.push(title + ' | ' + options.body);
    return new EventTarget();
  } });`;

const tap = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

async function finishProfile(page: Page, name: string) {
  await page.getByLabel('Display name').fill(name);
  await tap(page, 'Save and continue');
}

test.use({ forumOptions: { forum: null, now: '2026-01-31T09:00:00+01:00' } });

test('from an empty server, through set-up and both imports, to a delay as a participant sees it', async ({
  forum,
  open,
}) => {
  const desk = await open(forum.nobody, await issueSetupLink(forum.ctx), { viewport: LAPTOP });
  await desk.getByLabel('Forum name').fill('Winter Forum');
  await desk.getByLabel('First day').fill('2026-01-31');
  await desk.getByLabel('Last day').fill('2026-02-01');
  await desk.getByLabel('Time zone').selectOption('Europe/Brussels');
  await desk.getByLabel('Your e-mail address').fill('olive@example.org');
  await tap(desk, 'Create the forum');
  await finishProfile(desk, 'Olive');
  const manage = (path: string) => desk.locator(`app-side-menu a[href="/manage/${path}"]`).click();

  await test.step('import the agenda and the participants', async () => {
    await manage('import-agenda');
    await desk
      .getByLabel('Choose a programme file')
      .setInputFiles({ name: 'schedule.xml', mimeType: 'text/xml', buffer: programme.xml });
    await tap(desk, `Import ${programme.sessions}`);
    await expect(desk.getByRole('heading', { name: 'Imported', exact: true })).toBeVisible();
    await manage('import-participants');
    const buffer = Buffer.from('Name;E-Mail\r\nAda Byron;Ada@example.org\r\nBo Lind;bo@example.org\r\n');
    await desk
      .getByLabel('Choose a file')
      .setInputFiles({ name: 'guests.csv', mimeType: 'text/csv', buffer });
    await tap(desk, 'Import 2 people');
    await expect(desk.getByRole('heading', { name: '2 imported, 0 skipped' })).toBeVisible();
  });

  const { phone, row } = await test.step('a participant signs in and bookmarks a session', async () => {
    const phone = await open(forum.nobody, '/', {
      serviceWorkers: 'allow',
      permissions: ['notifications'],
      async prepare(page) {
        await page.clock.install();
        await page.addInitScript(`delete window.PushManager; ${RECORD_NOTIFICATIONS}`);
      },
    });
    await phone.getByLabel('E-mail address').fill('ada@example.org');
    await tap(phone, 'Send sign-in link');
    await phone.goto(signInParts((await forum.mail.next('ada@example.org')).text).link);
    await tap(phone, 'Sign in');
    await expect(phone.getByLabel('Display name')).toHaveValue('Ada Byron');
    await finishProfile(phone, 'Ada');
    await tap(phone, `Bookmark ${TITLE}`);
    await tap(phone, 'My agenda');
    const row = phone.locator('app-session-row', { hasText: TITLE }).filter({ visible: true }).last();
    await expect(row).toContainText(/09:30.*09:50/);
    await waitUntilSavedForOffline(phone);
    return { phone, row };
  });

  await test.step('the organiser delays the session', async () => {
    await manage('running-late');
    await desk.getByRole('searchbox', { name: 'Find a session or room' }).fill(TITLE);
    await tap(desk, new RegExp(`^${TITLE}`));
    await tap(desk, '15 minutes');
    await setChecked(desk.getByRole('radio', { name: /starts late/i }));
    await expect(desk.getByText('1 person with a bookmark will be told.')).toBeVisible();
    await tap(desk, 'Delay by 15 min');
    await expect(row).toContainText(/09:45.*10:05.*Changed/);
  });

  await test.step('the reminder follows the delay', async () => {
    const passUntil = async (time: string) => {
      const wait = Date.parse(`2026-01-31T${time}:00+01:00`) - forum.clock.now();
      forum.clock.advance(wait);
      await phone.clock.fastForward(wait);
    };
    await passUntil('09:30');
    expect(await phone.evaluate('reminders')).toEqual([]);
    await passUntil('09:36');
    await expect
      .poll(() => phone.evaluate('reminders'))
      .toEqual([expect.stringMatching(`^${TITLE} .*09:45.*Janson`)]);
  });

  await test.step('the change is still shown offline', async () => {
    await forum.halt();
    await phone.context().setOffline(true);
    await phone.goto('/agenda?mine=1');
    await expect(phone.getByText('Offline — showing saved info')).toBeVisible();
    await expect(row).toContainText(/09:45.*10:05.*Changed/);
  });
});
