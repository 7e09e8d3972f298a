import type { Page } from '@playwright/test';
import { MINUTE } from '@core/types/limits/common';
import { editSession } from '../support/agenda';
import { addHistory } from '../support/discussion';
import { addLiveSession, addOpenPoll, ask, draftPoll, joined, review, say } from '../support/live';
import { signInParts } from '../support/smtp';
import { setChecked } from './support/controls';
import { expect, expectAccessible, LAPTOP, test } from './support/fixtures';
import { button, confirm, segment, shown, write } from './support/live-screens';

// The keynote benchmark holds this to its 2 seconds.
test('Acceptance check 5: two votes for A and one for B show 67%, 33% and 0% to everyone', async ({
  forum,
  open,
}) => {
  const [ann, ...others] = await forum.addPeople(3);
  const start = forum.clock.now() + 3_600_000;
  await addLiveSession(forum, {
    title: 'Later talk',
    start: new Date(start),
    end: new Date(start + 600_000),
  });
  const first = await open(ann!, '/live');
  await expect(shown(first, 'No session is live right now')).toBeVisible();
  await expect(shown(first, 'Later talk')).toBeVisible();

  const { id } = await addLiveSession(forum);
  await first.getByRole('link', { name: 'Keynote' }).click();
  await expect(shown(first, 'No poll is open')).toBeVisible();
  const poll = await addOpenPoll(forum.organiser, id);
  const phones = [first, ...(await Promise.all(others.map((person) => open(person, `/live/room/${id}`))))];
  const option = (page: Page, text: string) => page.getByRole('radio', { name: new RegExp(`^${text}`) });
  const expectShares = (...shares: string[]) =>
    Promise.all(phones.map((page) => expect(shown(page, /^\d+%$/)).toHaveText(shares)));

  await setChecked(option(phones[1]!, 'A'));
  await expect(shown(first, '1 vote')).toBeVisible();
  await expect(shown(first, /%/), 'no results before voting').toHaveCount(0);
  await setChecked(option(first, 'A'));
  await setChecked(option(phones[2]!, 'B'));
  await expectShares('67%', '33%', '0%');
  await expectAccessible(first);

  await setChecked(option(first, 'C'));
  await expectShares('33%', '33%', '33%');
  await forum.organiser.call('POST /polls/:id/close', { params: { id: poll.id } });
  await expect(first.getByRole('listitem').filter({ hasText: 'Your vote' })).toContainText('C');
  await expect(first.getByRole('radio')).toHaveCount(0);
});

test("Acceptance check 6: a question is its author's alone until approved, and an upvote counts once", async ({
  forum,
  open,
}) => {
  const { id } = await addLiveSession(forum);
  const [ann, bob, cy] = await forum.addPeople(3, (index) => ({ displayName: ['Ann', 'Bob', 'Cy'][index] }));
  const [author, other, moderation] = await Promise.all([
    open(ann!, `/live/room/${id}`),
    open(bob!, `/live/room/${id}`),
    open(forum.organiser, `/live/moderate/${id}`),
  ]);
  await Promise.all([segment(author, 'Questions'), segment(other, 'Questions')]);
  const rows = (page: Page) => page.getByRole('listitem');

  await write(author, 'Ask a question', 'x'.repeat(281));
  await expect(shown(author, 'This is 1 character too long.')).toBeVisible();
  await write(author, 'Ask a question', 'Never mind');
  await button(author, /^Delete your question/).click();
  await confirm(author, 'Delete');
  await setChecked(author.getByRole('checkbox', { name: 'Ask anonymously' }));
  await write(author, 'Ask a question', 'Who <b>pays</b>?');
  await expect(rows(author)).toHaveText([/Who <b>pays<\/b>\?\s*Awaiting review/]);
  await expect(moderation.getByRole('article')).toHaveText([/Who <b>pays.*Anonymous \(Ann\)/]);
  await expect(shown(other, 'No questions yet')).toBeVisible();

  await button(moderation, 'Approve').click();
  await expect(rows(other)).toHaveText([/Who <b>pays<\/b>\?\s*Anonymous/]);
  await expect(rows(author)).not.toContainText('Awaiting review');

  await button(other, /^Upvote/).click();
  await expect(button(author, /^Upvote/)).toHaveText('1');
  const [question] = await bob!.call('GET /questions', { query: { sessionId: id } });
  expect(await bob!.call('PUT /questions/:id/upvote', { params: { id: question.id } })).toMatchObject({
    upvoteCount: 1,
  });
  await expect(button(other, /^Upvote/)).toHaveText('1');
  await expect(button(other, /^Upvote/)).toHaveAttribute('aria-pressed', 'true');
  await expectAccessible(other);

  await test.step('the list holds still under a finger', async () => {
    await rows(other).dispatchEvent('touchstart');
    const rival = await review(forum.organiser, await ask(cy!, id, 'And when?'), 'approved');
    for (const voter of [ann!, cy!])
      await voter.call('PUT /questions/:id/upvote', { params: { id: rival.id } });
    await expect(button(other, /^Upvote/)).toHaveText(['1', '2']);
    await rows(other).first().dispatchEvent('touchend');
    await expect(button(other, /^Upvote/)).toHaveText(['2', '1']);
    await review(forum.organiser, rival, 'answered');
    await expect(rows(other)).toHaveText([/Who/, /And when\?\s*Answered/]);
  });
});

test('Acceptance check 7: a second message within five seconds gets a wait notice', async ({
  forum,
  open,
}) => {
  const { id } = await addLiveSession(forum);
  const [ann, bob] = await forum.addPeople(2, (index) => ({ displayName: ['Ann', 'Bob'][index] }));
  const frames: string[] = [];
  const recordFrames = (page: Page) =>
    page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => frames.push(String(payload))));
  const [sender, reader, moderation] = await Promise.all([
    open(ann!, `/live/room/${id}`, { prepare: recordFrames }),
    open(bob!, `/live/room/${id}`),
    open(forum.organiser, `/live/moderate/${id}`, { viewport: LAPTOP }),
  ]);
  await Promise.all([segment(sender, 'Discussion'), segment(reader, 'Discussion')]);
  // Its stopwatch stands still, so that a slow machine cannot use up the five seconds.
  await sender.evaluate('{ const now = performance.now(); performance.now = () => now; }');
  const messages = (page: Page) => page.getByRole('log').getByRole('article');

  await write(sender, 'Write a message', 'First');
  await expect(sender.getByLabel('Write a message')).toHaveValue('');
  await write(sender, 'Write a message', 'Second');
  await expect(sender.getByRole('alert').filter({ hasText: 'Please wait' })).toBeVisible();
  await expect(sender.getByLabel('Write a message')).toHaveValue('Second');
  await expect(messages(reader)).toHaveText([/Ann.*First/]);
  expect(
    frames.filter((frame) => frame.includes('chat:send')),
    'the app keeps the limit itself',
  ).toHaveLength(1);
  expect(await bob!.call('GET /messages', { query: { sessionId: id } })).toHaveLength(1);
  await expectAccessible(reader);

  await test.step('report, hide, restore, mute and pause', async () => {
    await button(reader, 'Report message from Ann').click();
    await button(reader, /^Report this message/).click();
    const column = moderation.getByRole('region', { name: 'Discussion' });
    await button(column, 'To review 1').click();
    await expect(column).toContainText('1 report');
    await expectAccessible(moderation);
    await moderation.keyboard.press('3');
    await moderation.keyboard.press('m');
    await expect(shown(sender, 'You have been muted in this session.')).toBeVisible();
    await moderation.keyboard.press('h');
    await expect(messages(reader)).toHaveCount(0);
    await button(column, 'Hidden 1').click();
    await button(column, 'Restore').click();
    await expect(messages(reader)).toHaveCount(1);
    await button(column, 'Muted 1').click();
    await button(column, 'Unmute Ann').click();
    await expect(button(sender, 'Send')).toBeEnabled();
    await moderation.keyboard.press('p');
    await expect(shown(sender, 'A moderator has paused the discussion.')).toBeVisible();
    await expect(button(sender, 'Send')).toBeDisabled();
  });

  await test.step('blocking hides a message from one reader, and deleting from all', async () => {
    await button(reader, 'Report message from Ann').click();
    await button(reader, /^Block Ann/).click();
    await confirm(reader, 'Block');
    await expect(shown(reader, 'No messages yet')).toBeVisible();
    await button(moderation, 'All').click();
    await expect(messages(moderation)).toHaveCount(1);
    await button(sender, 'Delete your message').click();
    await confirm(sender, 'Delete');
    await expect(messages(moderation)).toHaveCount(0);
  });
});

test('a reconnection catches up with no gap or duplicate, keeps typed text, and leaves a reader in place', async ({
  forum,
  open,
}) => {
  const { id } = await addLiveSession(forum);
  const [reader, ...writers] = await forum.addPeople(6);
  await addHistory(forum, id, writers, 120);
  const send = async (text: string) =>
    expect(await say(await joined(writers.pop()!, id), id, text)).toEqual({ ok: true });
  const page = await open(reader!, `/live/room/${id}`);
  await segment(page, 'Discussion');
  const log = page.getByRole('log');
  const texts = log.locator('.said');
  await send('Before');
  await expect(log.getByText('Before')).toBeInViewport();
  await page.getByLabel('Write a message').fill('Half a thought');

  await test.step('offline, nothing can be sent', async () => {
    await page.context().setOffline(true);
    await expect(shown(page, 'Live features need a connection')).toBeVisible();
    await expect(button(page, 'Send')).toBeDisabled();
  });

  await test.step('what was missed arrives in order', async () => {
    // The browser's offline switch leaves an open WebSocket alone, so the server drops it.
    await forum.restart();
    await send('Missed one');
    await send('Missed two');
    const [last] = await reader!.call('GET /messages', { query: { sessionId: id, before: 121, limit: 1 } });
    await forum.organiser.call('POST /messages/:id/hide', { params: { id: last.id } });
    const poll = await draftPoll(forum.organiser, id, 'Missed poll');
    await forum.organiser.call('POST /polls/:id/open', { params: { id: poll.id } });
    await page.context().setOffline(false);
    await expect(log.getByText('Missed two')).toBeVisible();
    await send('After');
    await expect(log.getByText('After')).toBeInViewport();
    expect((await texts.allTextContents()).slice(-5).map((text) => text.split('.')[0])).toEqual([
      'Message 119',
      'Before',
      'Missed one',
      'Missed two',
      'After',
    ]);
    await expect(page.getByLabel('Write a message')).toHaveValue('Half a thought');
  });

  await test.step('a new message leaves a reader in place', async () => {
    await expect(async () => {
      await log.evaluate((list) => list.scrollTo(0, 0));
      await expect(log.getByText('Message 1.')).toBeInViewport({ timeout: 500 });
    }).toPass();
    await send('While reading');
    await expect(button(page, '1 new message')).toBeVisible();
    await expect(log.getByText('Message 1.')).toBeInViewport();
    await button(page, '1 new message').click();
    await expect(log.getByText('While reading')).toBeInViewport();
  });

  await test.step('a reload keeps the poll and the typed text', async () => {
    await page.reload();
    await expect(shown(page, 'Missed poll').first()).toBeVisible();
    await expect(page.getByLabel('Write a message')).toHaveValue('Half a thought');
  });
});

test('a 401 keeps a typed question and message for the same person, and for nobody else', async ({
  forum,
  open,
}) => {
  const { id } = await addLiveSession(forum);
  const [ann, bob] = [await forum.addPerson(), await forum.addPerson()];
  const page = await open(ann, `/live/room/${id}`);
  const [question, message] = [page.getByLabel('Ask a question'), page.getByLabel('Write a message')];
  const endAnnsTokenAndSignIn = async (email: string) => {
    await (await forum.signIn(ann.email)).call('POST /auth/sign-out', { body: { everywhere: true } });
    await expect(shown(page, 'You were signed out.')).toBeVisible();
    await page.getByLabel('E-mail address').fill(email);
    await button(page, 'Send sign-in link').click();
    await page.getByLabel('Code').fill(signInParts((await forum.mail.next(email)).text).code);
    await button(page, 'Sign in').click();
    await segment(page, 'Questions');
  };
  await segment(page, 'Discussion');
  await message.fill('Half a thought');
  await segment(page, 'Questions');
  await setChecked(page.getByRole('checkbox', { name: 'Ask anonymously' }));
  await question.fill('Who pays?');

  await endAnnsTokenAndSignIn(ann.email);
  await expect(question).toHaveValue('Who pays?');
  await expect(page.getByRole('checkbox', { name: 'Ask anonymously' })).toBeChecked();
  await expect(message).toHaveValue('Half a thought');

  await endAnnsTokenAndSignIn(bob.email);
  await expect(question).toHaveValue('');
  await expect(page.getByRole('checkbox', { name: 'Ask anonymously' })).not.toBeChecked();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Who pays|Half a thought/);
});

test('open live screens follow a session that is given to a speaker, held back, cancelled, ended and deleted', async ({
  forum,
  open,
}) => {
  const { organiser } = forum;
  const session = await addLiveSession(forum);
  await addOpenPoll(organiser, session.id);
  const sam = await forum.addPerson();
  const link = await organiser.call('POST /live/:sessionId/stage-links', {
    params: { sessionId: session.id },
  });
  const [phone, moderation, stage] = await Promise.all([
    open(await forum.addPerson(), `/live/room/${session.id}`),
    open(sam, `/live/moderate/${session.id}`),
    open(forum.nobody, `/stage#token=${link.token}`),
  ]);
  const expectOnBoth = async (text: string) => {
    for (const page of [phone, moderation]) await expect(shown(page, text).first()).toBeVisible();
  };
  const publish = (agendaPublished: boolean) => organiser.call('PATCH /forum', { body: { agendaPublished } });

  await test.step('a speaker who is given the session moderates it', async () => {
    await expect(shown(moderation, "Only this session's moderators can do this.")).toBeVisible();
    // The answer that Sam is a speaker is still on its way when the session becomes theirs.
    await moderation.waitForLoadState('networkidle');
    let answered = false;
    await moderation.route(
      '**/api/moderation/mine',
      async (route) => {
        const response = await route.fetch();
        answered = true;
        await expect(moderation.getByRole('heading', { name: 'Sam’s keynote' })).toBeVisible();
        await route.fulfill({ response });
      },
      { times: 1 },
    );
    const speaker = await organiser.call('POST /speakers', { body: { name: 'Sam', email: sam.email } });
    await expect.poll(() => answered).toBe(true);
    await editSession(forum, session, { title: 'Sam’s keynote', speakerIds: [speaker.id] });
    await segment(moderation, 'Polls');
    await expectOnBoth('Which?');
  });

  await test.step('the agenda is held back and published again', async () => {
    await publish(false);
    await expectOnBoth('This session does not exist, or was removed.');
    await publish(true);
    await expectOnBoth('Which?');
  });

  await test.step('the session is cancelled, restored and ended', async () => {
    await editSession(forum, session, { cancelled: true });
    await expect(shown(phone, /^Closed$/)).toBeVisible();
    await expect(shown(phone, /Poll open$|Choose one/)).toHaveCount(0);
    await editSession(forum, session, { cancelled: false });
    await expect(shown(stage, 'Vote now')).toBeVisible();
    const [start, end] = [-60, -16].map((minutes) => new Date(forum.clock.now() + minutes * MINUTE));
    await editSession(forum, session, { start, end });
    await expect(shown(stage, 'Result')).toBeVisible();
    await expect(shown(stage, 'Vote now')).toHaveCount(0);
  });

  await test.step('the session is deleted', async () => {
    await organiser.call('DELETE /sessions/:id', { params: { id: session.id } });
    await expectOnBoth('This session does not exist, or was removed.');
  });
});
