import { addLiveSession, addOpenPoll, ask, joined, review, say, voteFor } from '../support/live';
import { expect, expectAccessible, LAPTOP, test } from './support/fixtures';
import { button, confirm, segment, shown } from './support/live-screens';

test('venueless fault: questions and moderator rights survive a reload', async ({ forum, open }) => {
  const { id } = await addLiveSession(forum, { track: 'Water' });
  const start = forum.clock.now() + 3_600_000;
  await addLiveSession(forum, {
    title: 'Later talk',
    track: 'Water',
    start: new Date(start),
    end: new Date(start + 600_000),
  });
  const [mo, ann] = await forum.addPeople(2, (index) => ({ displayName: ['Mo Derator', 'Ann'][index] }));
  const [laptop, phone] = await Promise.all([
    open(forum.organiser, '/manage/moderators', { viewport: LAPTOP }),
    open(mo!, '/live'),
  ]);

  await test.step('an organiser assigns a track', async () => {
    await button(laptop, 'New moderator').click();
    await laptop.getByLabel('Person', { exact: true }).fill('Derator');
    await button(laptop, /^Mo Derator/).click();
    await segment(laptop, 'Track');
    await laptop.getByRole('combobox').selectOption('Water');
    await expectAccessible(laptop);
    await button(laptop, 'Add moderator').click();
  });

  await test.step('a moderator with no Manage tab writes a poll before its session starts', async () => {
    await phone
      .locator('app-session-row', { hasText: 'Moderate' })
      .getByRole('link', { name: 'Later talk' })
      .click();
    await expect(phone.getByRole('tab', { name: 'Manage' })).toHaveCount(0);
    await button(phone, 'New poll').click();
    await phone.getByLabel('Question', { exact: true }).fill('Tea or coffee?');
    await phone.getByLabel('Option 1').fill('Tea');
    await button(phone, 'Add poll').click();
    await expect(phone.getByLabel('Option 2')).toBeFocused();
    await phone.getByLabel('Option 2').fill('Coffee');
    await expectAccessible(phone);
    await button(phone, 'Add poll').click();
    await expect(phone.getByRole('article')).toHaveText([/Draft.*Tea or coffee\?.*Tea.*Coffee/]);
    await button(phone, 'Edit').click();
    await phone.getByLabel('Option 2').fill('Cocoa');
    await button(phone, 'Save poll').click();
    await expect(phone.getByRole('article')).toHaveText([/Draft.*Tea.*Cocoa/]);
    await button(phone, 'Delete poll: Tea or coffee?').click();
    await confirm(phone, 'Delete');
    await expect(shown(phone, 'No polls yet')).toBeVisible();
    await button(phone, 'Back').click();
  });

  await test.step('questions survive a reload', async () => {
    await ask(ann!, id, 'Before the reload', true);
    await phone
      .locator('app-session-row', { hasText: 'Join' })
      .getByRole('link', { name: 'Keynote' })
      .click();
    await phone.getByRole('link', { name: 'Moderate' }).click();
    await expect(phone.getByRole('article')).toHaveText([/Before the reload.*Anonymous/]);
    await phone.reload();
    await expect(phone.getByRole('article')).toHaveText([/Before the reload/]);
    await ask(ann!, id, 'After the reload');
    await expect(phone.getByRole('article')).toHaveText([/Before the reload/, /After the reload/]);
    await button(phone, 'Put on stage').first().click();
    await button(phone, 'Approved 1').click();
    await expect(phone.getByRole('article')).toHaveText([/Before the reload.*On stage/]);
  });

  await test.step('a removed moderator loses the screen', async () => {
    await button(laptop, 'Remove Mo Derator from Water').click();
    await confirm(laptop, 'Remove');
    await expect(shown(phone, 'Not available')).toBeVisible();
    await expect(phone.getByText('After the reload')).toHaveCount(0);
  });
});

test('one queue holds every session, marks those that nobody watches, and is worked by keyboard', async ({
  forum,
  open,
}) => {
  const [keynote, panel] = [await addLiveSession(forum), await addLiveSession(forum, { title: 'Panel' })];
  const ann = await forum.addPerson();
  const page = await open(forum.organiser, '/manage/word-list', { viewport: LAPTOP });
  await page.getByLabel('Words and phrases').fill('casino*\n\nfree money');
  await button(page, 'Save word list').click();
  await expect(shown(page, 'Word list saved')).toBeVisible();
  await page.getByRole('link', { name: 'Moderation queue' }).click();

  const sessions = page.getByRole('region', { name: 'Sessions' }).getByRole('link');
  await expect(sessions).toHaveText([/Nobody watching/, /Nobody watching/]);
  await (await forum.organiser.connect()).emitWithAck('desk:watch', { sessionId: panel.id });
  await expect(sessions.filter({ hasText: 'Watched' })).toHaveText([/Panel/]);

  await ask(ann, keynote.id, 'One');
  forum.clock.advance(1000);
  await ask(ann, panel.id, 'Two');
  await say(await joined(ann, panel.id), panel.id, 'Best casinos in town');
  const questions = page.getByRole('region', { name: 'Questions' }).getByRole('article');
  await expect(questions).toHaveText([/Keynote\s*One/, /Panel\s*Two/]);
  await expect(shown(page, 'Held by the word list')).toBeVisible();
  await expectAccessible(page);

  await page.keyboard.press('j');
  await page.keyboard.press('a');
  await expect(questions.filter({ hasText: 'Two' })).toBeFocused();
  await expect(button(questions, 'Hide')).toBeEnabled();
  await page.keyboard.press('h');
  await button(page, 'Undo').click();
  await expect(questions).toHaveText([/Panel\s*Two/]);
  await button(questions, 'Hide').click();
  await button(page, 'Mute author').click();
  await expect(shown(page, 'Author muted')).toBeVisible();
  await button(page, 'Unmute author').click();
  await expect(button(page, 'Mute author')).toBeVisible();
  await expect(button(page, 'Show')).toBeEnabled();
  await page.keyboard.press('2');
  await page.keyboard.press('r');
  const seen = async (key: 'GET /questions' | 'GET /messages', sessionId: string) =>
    (await ann.call(key, { query: { sessionId } })).map(({ state, text }: any) => state ?? text);
  await expect.poll(() => seen('GET /questions', keynote.id)).toEqual(['approved']);
  await expect.poll(() => seen('GET /questions', panel.id)).toEqual(['hidden']);
  await expect.poll(() => seen('GET /messages', panel.id)).toEqual(['Best casinos in town']);
});

test('the stage screen fits the longest poll, recovers by itself, and goes blank when its link is revoked', async ({
  forum,
  open,
}) => {
  const { id } = await addLiveSession(forum);
  const ann = await forum.addPerson();
  const poll = await addOpenPoll(forum.organiser, id);
  const words = (length: number) => 'Many long words '.repeat(20).slice(0, length);
  const options = Array.from({ length: 6 }, (_, index) => ({ text: `${index} ${words(118)}` }));
  await forum.organiser.call('POST /polls', { body: { sessionId: id, question: words(280), options } });
  const moderation = await open(forum.organiser, '/manage/polls', {
    viewport: LAPTOP,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await moderation.getByLabel('Find a session').fill('keyn');
  await button(moderation, /^Keynote/).click();
  await button(moderation, 'Stage screen').click();
  await button(moderation, 'Create a stage link').click();
  await button(moderation, 'Copy link').click();
  await expect(shown(moderation, 'Copied.')).toBeVisible();
  const url = new URL(await moderation.evaluate(() => navigator.clipboard.readText()));
  await button(moderation, 'Close').click();

  const stage = await open(forum.nobody, url.pathname + url.hash, { viewport: { width: 1024, height: 768 } });
  await test.step('the longest poll and question fit', async () => {
    await expect(stage.getByRole('img', { name: 'QR code' })).toHaveAttribute(
      'data-value',
      new RegExp(`/live/room/${id}$`),
    );
    await voteFor(ann, poll, 1);
    await expect(shown(stage, /^\d+%$/)).toHaveText(['0%', '100%', '0%']);
    await review(forum.organiser, await ask(ann, id, words(280), true), 'approved');
    await button(moderation, 'Open poll').click();
    await confirm(moderation, 'Close and open');
    await expect(shown(stage, /^\d+%$/)).toHaveCount(6);
    await expect(stage.getByRole('heading', { level: 2 })).toHaveCount(2);
    for (const heading of await stage.getByRole('heading').all())
      await expect(heading).toBeInViewport({ ratio: 0.99 });
    await expectAccessible(stage);
    await button(moderation, 'Close poll').click();
    await expect(shown(stage, 'Result')).toBeVisible();
  });

  await test.step('it catches up after a restart', async () => {
    await forum.halt();
    await expect(shown(stage, 'Reconnecting')).toBeVisible();
    await forum.restart();
    const chosen = await ask(ann, id, 'Chosen while it was away');
    await forum.organiser.call('PATCH /live/:sessionId', {
      params: { sessionId: id },
      body: { stageQuestionId: chosen.id },
    });
    await expect(stage.getByRole('heading', { level: 2 })).toHaveText(['Chosen while it was away'], {
      timeout: 40_000,
    });
  });

  await test.step('revoking the link clears it', async () => {
    await button(moderation, 'Stage screen').click();
    await button(moderation, 'Revoke').click({ timeout: 40_000 });
    await confirm(moderation, 'Revoke');
    await expect(shown(stage, 'This stage link no longer works')).toBeVisible();
    await expect(stage.getByText('Chosen while it was away')).toHaveCount(0);
  });

  await test.step('once it has ended, a participant looks back at its results', async () => {
    forum.clock.advance(3 * 3_600_000);
    const phone = await open(ann, `/agenda/session/${id}`);
    await phone.getByRole('link', { name: 'Look back' }).click();
    await segment(phone, 'Poll');
    await expect(shown(phone, '100%')).toBeVisible();
  });
});

test("the stage speaks the forum's first language, or that of its link", async ({ forum, open }) => {
  const { id } = await addLiveSession(forum);
  await addOpenPoll(forum.organiser, id);
  await forum.organiser.call('PATCH /forum', { body: { locales: ['de', 'en'] } });
  const moderation = await open(forum.organiser, `/live/moderate/${id}`);
  await button(moderation, 'Stage screen').click();
  await button(moderation, 'Create a stage link').click();
  const openStage = async () => {
    const url = new URL(await moderation.getByLabel('New link').inputValue());
    return open(forum.nobody, url.pathname + url.search + url.hash);
  };

  await expect(shown(await openStage(), 'Jetzt abstimmen')).toBeVisible();
  await moderation.getByLabel('Language of the screen').selectOption('ar');
  await expect(moderation.getByLabel('New link')).toHaveValue(/\?lang=ar#/);
  const arabic = await openStage();
  await expect(shown(arabic, 'صوّتوا الآن')).toBeVisible();
  await expect(arabic.locator('html')).toHaveAttribute('dir', 'rtl');
});
