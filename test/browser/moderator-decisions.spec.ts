import { ask, review, say } from '../support/live';
import { PICTURE, Scene, SCENE_TIME } from '../support/scene';
import { setChecked } from './support/controls';
import { expect, expectAccessible, LAPTOP, test } from './support/fixtures';
import { button, segment, shown } from './support/live-screens';
import { centreOf, settled } from './support/taps';

test.use({ forumOptions: { now: SCENE_TIME } });

test('each decision can be undone, and a key pressed twice decides one question', async ({ forum, open }) => {
  const scene = await Scene.create(forum);
  const { host, sessionId } = scene;
  const live = { params: { sessionId } };
  const onStage = await ask(scene.owner, sessionId, 'On stage before');
  await host.call('PATCH /live/:sessionId', { ...live, body: { stageQuestionId: onStage.id } });
  for (const text of ['One', 'Two']) await ask(scene.owner, sessionId, text);
  await host.call('PUT /moderation/words', { body: { words: ['casino'] } });
  await say(await scene.owner.connect(), sessionId, 'casino');
  await scene.draftPoll();
  const stored = async () => {
    const { polls, toReview, mutes } = await host.call('GET /live/:sessionId/desk', live);
    const questions = await host.call('GET /questions', { query: { sessionId } });
    const states = (rows: any[]) => rows.map(({ state }) => state).sort();
    const { stageQuestionId } = await host.call('GET /live/:sessionId', live);
    return {
      polls: states(polls),
      questions: states(questions),
      messages: states(toReview),
      mutes,
      stageQuestionId,
    };
  };
  const before = await stored();
  const page = await open(scene.moderator, `/live/moderate/${sessionId}`, { viewport: LAPTOP });
  const undo = async (name: string, done: string | RegExp) => {
    await button(page, name).first().click();
    const toast = page.locator('ion-toast', { hasText: done });
    await expect(toast).toBeVisible();
    expect(await stored(), name).not.toEqual(before);
    await button(toast, 'Undo').click();
    await expect.poll(stored, name).toEqual(before);
    await expect(toast).toHaveCount(0);
  };

  await test.step('each decision is undone', async () => {
    await undo('Approve', 'Question approved.');
    await undo('Put on stage', 'Question put on stage.');
    await undo('Show', 'Message shown.');
    await undo('Mute author', /is muted/);
    await undo('Open poll', 'Poll opened.');
    await button(page, /^Approved/).click();
    await undo('Take off stage', 'Question taken off stage.');
    await undo('Mark answered', 'Question marked as answered.');
  });

  await test.step('a double press decides one question', async () => {
    const questions = page.getByRole('region', { name: 'Questions' });
    await button(questions, /^To review/).click();
    await expect(questions.getByRole('article')).toHaveCount(2);
    await settled(page);
    await page.keyboard.press('2');
    // The second press comes as soon as the next question has the focus.
    await questions.evaluate((pane) => {
      const again = ({ target }: Event) =>
        setTimeout(
          () => target!.dispatchEvent(new KeyboardEvent('keydown', { key: 'a', bubbles: true })),
          100,
        );
      pane.addEventListener('focusin', again, { once: true });
    });
    await page.keyboard.press('a');
    await expect(shown(page, 'Question approved.')).toBeVisible();
    await settled(page);
    await expect(questions.getByRole('article')).toBeFocused();
    expect((await stored()).questions).toEqual(['approved', 'approved', 'pending']);
  });
});

test('a running discussion stops under the pointer, shows a tall message, and tells an author what was hidden', async ({
  forum,
  open,
}) => {
  const scene = await Scene.create(forum);
  const { host, sessionId } = scene;
  const write = async (displayName: string) => scene.message(await scene.person({ displayName }));
  for (let index = 0; index < 12; index++) await write(`Early ${index}`);
  const own = await scene.message(scene.owner);
  // As 1.0.0 stored it.
  await forum.ctx.write((tx) =>
    tx
      .updateTable('chatMessages')
      .set({ text: `Top${'\n'.repeat(490)}Foot` })
      .where('id', '=', own.id)
      .execute(),
  );
  await write('Loud');
  const [moderation, phone] = await Promise.all([
    open(host, `/manage/moderate/${sessionId}`, { viewport: LAPTOP }),
    open(scene.owner, `/live/room/${sessionId}`),
  ]);
  await segment(phone, 'Discussion');
  const tall = phone.getByRole('article').filter({ hasText: 'Foot' });
  await expect(tall).toBeInViewport({ ratio: 0.99 });

  const { x, y } = await centreOf(button(moderation, 'Mute Loud'));
  await moderation.mouse.move(x, y);
  await write('Innocent');
  await expect(button(moderation, '1 new message')).toBeVisible();
  await settled(moderation);
  await moderation.mouse.click(x, y);
  const muted = async () => (await host.call('GET /live/:sessionId/desk', { params: { sessionId } })).mutes;
  await expect.poll(muted).toMatchObject([{ displayName: 'Loud' }]);
  await moderation.mouse.move(0, 0);
  await expect(button(moderation, 'Mute Innocent')).toBeInViewport();

  await host.call('POST /messages/:id/hide', { params: { id: own.id } });
  await expect(shown(phone, 'One of your messages was hidden')).toBeVisible();
  await expect(tall).toContainText('Hidden from others');
  await expectAccessible(phone);
});

test('the stage fits a tall question, and no screen invites what the session refuses', async ({
  forum,
  open,
}) => {
  const scene = await Scene.create(forum);
  const { host, sessionId } = scene;
  const { id } = await review(host, await scene.question(), 'approved');
  // As 1.0.0 stored it.
  await forum.ctx.write((tx) =>
    tx
      .updateTable('questions')
      .set({ text: 'Why?\n'.repeat(56) })
      .where('id', '=', id)
      .execute(),
  );
  await scene.openPoll();
  const { token } = await host.call('POST /live/:sessionId/stage-links', { params: { sessionId } });
  const [stage, moderation, phone] = await Promise.all([
    open(forum.nobody, `/stage#token=${token}`, { viewport: LAPTOP }),
    open(host, `/manage/moderate/${sessionId}`, { viewport: LAPTOP }),
    open(scene.owner, `/live/room/${sessionId}`),
  ]);
  await expect(stage.getByRole('heading', { name: /^Why/ })).toBeInViewport({ ratio: 0.99 });
  const invitations = shown(stage, /^(Vote now|Scan to .*)$/);
  await expect(invitations).toHaveText(['Vote now', 'Scan to vote and ask']);
  const standing = moderation.getByRole('region', { name: 'Polls' }).locator('.badge');
  const change = (body: object) => host.call('PATCH /sessions/:id', { params: { id: sessionId }, body });

  await change({ liveEnabled: false });
  await expect(invitations).toHaveText([]);
  await expect(phone.locator('app-live-status')).toHaveText(/Closed\s*Live features are off/);
  await expect(standing).toHaveText('Closed');
  await change({ liveEnabled: true, start: '2027-05-04T12:00:00Z', end: '2027-05-04T13:00:00Z' });
  await expect(invitations).toHaveText(['Scan to be ready']);
  await expect(standing).toHaveText('Waiting');
  await change({ start: '2027-05-04T06:00:00Z', end: '2027-05-04T07:00:00Z' });
  await expect(invitations).toHaveText(['Scan to look back']);
  await expect(standing).toHaveText('Closed');
  await expect(phone.locator('app-polls .badge')).toHaveText('Closed');
});

test("a tap beside another room's pin places the chosen room", async ({ forum, open }) => {
  const { organiser } = forum;
  const floor = await organiser.call('POST /floors', { body: { name: 'Ground' } });
  await organiser.call('PUT /floors/:id/image', { params: { id: floor.id }, file: PICTURE });
  await organiser.call('POST /rooms', { body: { name: 'Attic' } });
  await organiser.call('POST /rooms', { body: { name: 'Hall', floorId: floor.id, x: 0.5, y: 0.5 } });
  const page = await open(organiser, `/manage/floors/${floor.id}`, { viewport: LAPTOP });
  await setChecked(page.getByRole('radio', { name: /Attic/ }));
  const { x, y } = await centreOf(button(page, 'Hall'));
  await page.mouse.click(x + 20, y);
  await page.mouse.click(x + 20, y + 150);
  const rooms = async () =>
    (await organiser.call('GET /rooms')).sort((a: any, b: any) => a.name.localeCompare(b.name));
  await expect.poll(async () => (await rooms())[0].y).toBeGreaterThan(0.6);
  expect((await rooms())[1]).toMatchObject({ name: 'Hall', x: 0.5, y: 0.5 });
});
