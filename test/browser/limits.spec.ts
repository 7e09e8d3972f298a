import type { Page } from '@playwright/test';
import { addLiveSession, ask, review } from '../support/live';
import { invite, listMeetingPoints, MEETING_FORUM } from '../support/meetings';
import { signInParts } from '../support/smtp';
import { setChecked } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

test.use({ forumOptions: MEETING_FORUM });

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function enter(page: Page, email: string, action: string) {
  await page.getByLabel('E-mail address').fill(email);
  await button(page, action).click();
}

async function typeShownCode(from: Page, into: Page) {
  await into.getByLabel('Code').fill(await from.getByText(/^\d{4} \d{4}$/).innerText());
  await button(into, 'Sign in').click();
}

test('a signed-in device, and the desk, sign in another device with no mail and see it happen', async ({
  forum,
  open,
}) => {
  const ada = await forum.addPerson({ displayName: 'Ada Lovelace' });
  const phone = await open(ada, '/more');
  await phone.getByRole('link', { name: 'Other device' }).click();
  await button(phone, 'Show a code').click();
  await expect(phone.getByRole('timer')).toBeVisible();
  await expectAccessible(phone);
  const laptop = await open(forum.nobody, '/updates');
  await enter(laptop, ada.email, 'I have a code');
  await expect(heading(laptop, 'Enter your code')).toBeVisible();
  await typeShownCode(phone, laptop);
  await expect(heading(laptop, 'Updates')).toBeVisible();
  await expect(phone.getByRole('status').filter({ hasText: 'Signed in' })).toBeVisible();
  expect(forum.mail.received).toEqual([]);

  const desk = await open(forum.organiser, `/manage/desk?person=${ada.id}`);
  await button(desk, 'Show sign-in QR').click();
  await expect(desk.getByRole('timer')).toBeVisible();
  const tablet = await open(forum.nobody);
  await enter(tablet, ada.email, 'I have a code');
  await typeShownCode(desk, tablet);
  await expect(desk.getByRole('status').filter({ hasText: 'Signed in' })).toBeVisible();
});

test('the sign-in screen says what became of the mail, and always has a way on', async ({ forum, open }) => {
  const { email } = await forum.addPerson();
  const nextMail = async () => signInParts((await forum.mail.next(email)).text);
  const page = await open(forum.nobody);

  await test.step('a refused mail is not called sent', async () => {
    forum.mail.refuse = () => 550;
    await enter(page, email, 'Send sign-in link');
    await expect(heading(page, 'No mail was sent')).toBeVisible();
    forum.mail.refuse = () => undefined;
  });

  await test.step('"Get a new link" sends one', async () => {
    await page.goto('/sign-in#token=spent');
    await button(page, 'Sign in').click();
    await button(page, 'Get a new link').click();
    await nextMail();
    await expect(page.getByText('We sent a link and a code')).toBeVisible();
  });

  await test.step('past the mail limit there is a field, which also takes the link', async () => {
    let link = '';
    for (let sent = 2; sent < 5; sent++) {
      await forum.nobody.call('POST /auth/link', { body: { email } });
      ({ link } = await nextMail());
    }
    await button(page, 'Use another address').click();
    await enter(page, email, 'Send sign-in link');
    await expect(page.getByText('The newest one still works.')).toBeVisible();
    await expectAccessible(page);
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.evaluate((text) => navigator.clipboard.writeText(text), link);
    await page.getByLabel('Code').press('ControlOrMeta+V');
    await expect(page).toHaveURL(/\/agenda/);
  });
});

test('an organiser sees whose invitation bounced', async ({ forum, open }) => {
  await forum.organiser.call('POST /desk/people', { body: { email: 'gil@exmaple.org', name: 'Gil Gone' } });
  forum.mail.refuse = () => 550;
  await forum.organiser.call('POST /invitations', { body: {} });
  const page = await open(forum.organiser, '/manage/invitations');
  await expect(page.getByRole('link', { name: 'Gil Gone' })).toContainText('User unknown');
  await page.getByRole('link', { name: 'Gil Gone' }).click();
  await expect(page.locator('ion-modal').getByText('Mail bounced')).toBeVisible();
});

test('whatever someone sent can be reported or blocked from where it shows', async ({ forum, open }) => {
  await listMeetingPoints(forum);
  const me = await forum.addPerson();
  const hidden = await forum.addPerson({ displayName: 'Hal Hidden', directoryVisible: false });
  const leaver = await forum.addPerson();
  const asker = await forum.addPerson({ displayName: 'Quinn Asker' });
  await invite(hidden, me, '10:00', { note: 'Unwelcome words' });
  await hidden.call('PUT /blocks/:userId', { params: { userId: me.id } });
  await invite(leaver, me, '11:00');
  await leaver.call('DELETE /me');
  await asker.call('POST /connections', { body: { toUserId: me.id } });
  const { id: sessionId } = await addLiveSession(forum);
  for (const anonymous of [false, true])
    await review(
      forum.organiser,
      await ask(asker, sessionId, `Rude, anonymous: ${anonymous}`, anonymous),
      'approved',
    );
  const page = await open(me, '/more/meetings');
  const reported = async () =>
    (await forum.organiser.call('GET /person-reports')).map((one: any) => [one.reported.email, one.quote]);
  async function sendReport() {
    await setChecked(page.getByRole('radio').first());
    await button(page, 'Send report').click();
    await expect(button(page, 'Send report')).toBeHidden();
  }

  await test.step('a meeting note from a hidden person who has blocked me', async () => {
    const card = page.getByRole('article').filter({ hasText: 'Unwelcome words' });
    await card.getByRole('button', { name: 'Report or block' }).click();
    await page.getByRole('button', { name: /^Report (?!or block)/ }).click();
    await sendReport();
    expect(await reported()).toEqual([[hidden.email, 'Unwelcome words']]);
  });

  await test.step('a request from a deleted account', async () => {
    await button(page, 'Report or block Deleted account').click();
    await page.getByRole('button', { name: /^Block Deleted account/ }).click();
    await button(page, 'Block').click();
    await expect.poll(() => me.call('GET /blocks')).toMatchObject([{ displayName: 'Deleted account' }]);
  });

  await test.step('a profile that is not available', async () => {
    await page.goto(`/people/person/${hidden.id}`);
    await expect(page.getByText('This profile is not available')).toBeVisible();
    await button(page, 'Report to the organisers').click();
    await sendReport();
    expect((await reported()).at(-1)).toEqual([hidden.email, null]);
  });

  await test.step('a connection request, and named and anonymous questions', async () => {
    await page.goto('/people/requests');
    await expect(button(page, 'Report or block Quinn Asker')).toBeVisible();
    await page.goto(`/live/room/${sessionId}`);
    await page.getByRole('tab', { name: 'Questions' }).click();
    await expect(button(page, 'Report or block Quinn Asker')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Report this anonymous question' }).click();
    await button(page, 'Report').click();
    await expect.poll(async () => (await reported()).at(-1)).toEqual([asker.email, 'Rude, anonymous: true']);
  });
});
