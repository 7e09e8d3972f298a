import { afterAll, beforeAll, expect, it } from 'vitest';
import { startForum, type TestForum } from '../../../../test/support/forum';
import {
  addLiveSession,
  addOpenPoll,
  ask,
  draftPoll,
  joined,
  review,
  say,
  voteFor,
} from '../../../../test/support/live';

const STALE = [409, 'already_decided'];
let forum: TestForum;
beforeAll(async () => void (forum = await startForum()));
afterAll(() => forum.stop());

async function scene() {
  const { id: sessionId } = await addLiveSession(forum);
  const [author, reader, moderator] = [
    await forum.addPerson(),
    await forum.addPerson(),
    await forum.addPerson(),
  ];
  const { organiser } = forum;
  await organiser.call('POST /moderators', { body: { email: moderator.email, sessionId } });
  const inSession = { params: { sessionId } };
  const texts = async () =>
    (await reader.call('GET /messages', { query: { sessionId } })).map(({ text }: any) => text);
  const toReview = async () => (await organiser.call('GET /live/:sessionId/desk', inSession)).toReview;
  async function post(by = author, text = 'Hello') {
    const socket = await joined(by, sessionId);
    await say(socket, sessionId, text);
    const [{ id }] = [...(await toReview()), ...(await by.call('GET /messages', { query: { sessionId } }))];
    return { params: { id }, socket };
  }
  return { sessionId, author, reader, moderator, organiser, inSession, texts, toReview, post };
}

it('neither approves nor stages a question that was hidden after the moderator saw it', async () => {
  const { sessionId, author, reader, moderator, organiser, inSession } = await scene();
  const question = await ask(author, sessionId, 'Rude');
  const params = { id: question.id };
  await review(organiser, question, 'hidden');
  const seenState = 'pending';
  expect(
    await moderator.refusal('PATCH /questions/:id', { params, body: { state: 'approved', seenState } }),
  ).toEqual(STALE);
  expect(
    await moderator.refusal('PATCH /live/:sessionId', {
      ...inSession,
      body: { stageQuestionId: question.id, seenState },
    }),
  ).toEqual(STALE);
  expect(await reader.call('GET /live/:sessionId', inSession)).toMatchObject({
    questions: [],
    stageQuestionId: null,
  });
  expect(
    (await moderator.call('PATCH /questions/:id', { params, body: { state: 'hidden', seenState } })).state,
  ).toBe('hidden');
});

it('takes off the stage only the question that the moderator saw there', async () => {
  const { sessionId, author, reader, moderator, inSession } = await scene();
  const [first, second] = [await ask(author, sessionId, 'One'), await ask(author, sessionId, 'Two')];
  const stage = ({ id }: any) =>
    moderator.call('PATCH /live/:sessionId', { ...inSession, body: { stageQuestionId: id } });
  await stage(first);
  expect((await stage(second)).replacedQuestionId).toBe(first.id);
  const body = { stageQuestionId: null, seenStageQuestionId: first.id };
  expect(await moderator.refusal('PATCH /live/:sessionId', { ...inSession, body })).toEqual(STALE);
  expect((await reader.call('GET /live/:sessionId', inSession)).stageQuestionId).toBe(second.id);
});

it('neither keeps a message that was hidden meanwhile nor hides one that was kept', async () => {
  const { reader, moderator, organiser, texts, post } = await scene();
  const { params } = await post();
  await reader.call('POST /messages/:id/report', { params });
  const body = { seenState: 'visible', seenNeedsReview: true };
  await organiser.call('POST /messages/:id/restore', { params });
  expect(await moderator.refusal('POST /messages/:id/hide', { params, body })).toEqual(STALE);
  expect(await texts()).toEqual(['Hello']);
  await organiser.call('POST /messages/:id/hide', { params });
  expect(await moderator.refusal('POST /messages/:id/restore', { params, body })).toEqual(STALE);
  expect(await texts()).toEqual([]);
});

it.each(['hide', 'restore'] as const)('undoes a %s of a held message', async (verb) => {
  const { author, moderator, organiser, inSession, texts, toReview, post } = await scene();
  await organiser.call('PUT /moderation/words', { body: { words: ['casino'] } });
  const { params } = await post(author, 'casino');
  const held = await toReview();
  const { state, before } = await moderator.call(`POST /messages/:id/${verb}`, { params });
  await moderator.call('POST /messages/:id/undo', { params, body: { seenState: state, before } });
  expect(await texts()).toEqual([]);
  expect(await toReview()).toEqual([{ ...held[0], seq: expect.any(Number) }]);
  expect(await author.call('GET /live/:sessionId/me', inSession)).toMatchObject({
    heldMessages: [params],
    hiddenMessages: [],
  });
});

it('tells an author, and nobody else, that their message was hidden', async () => {
  const { sessionId, author, reader, moderator, inSession, post } = await scene();
  const { params, socket } = await post();
  await moderator.call('POST /messages/:id/hide', { params });
  await expect.poll(() => socket.events('live:me')).toEqual([{ sessionId }]);
  expect((await author.call('GET /live/:sessionId/me', inSession)).hiddenMessages).toMatchObject([
    { text: 'Hello' },
  ]);
  expect((await reader.call('GET /live/:sessionId/me', inSession)).hiddenMessages).toEqual([]);
});

it('lets a linked speaker neither lift their own mute, mute an organiser, nor restore their own message', async () => {
  const speaker = await forum.addPerson();
  const { organiser } = forum;
  const record = await organiser.call('POST /speakers', { body: { name: 'Sam', email: speaker.email } });
  const { id: sessionId } = await addLiveSession(forum, { type: 'talk', speakerIds: [record.id] });
  const mute = ({ id }: { id: string }) => ({ params: { sessionId, userId: id } });
  await say(await joined(speaker, sessionId), sessionId, 'Rude');
  const [{ id }] = await speaker.call('GET /messages', { query: { sessionId } });
  await organiser.call('POST /messages/:id/hide', { params: { id } });
  await organiser.call('PUT /live/:sessionId/mutes/:userId', mute(speaker));
  const listener = await forum.addPerson();
  await speaker.call('PUT /live/:sessionId/mutes/:userId', mute(listener));

  const refusals = await Promise.all([
    speaker.refusal('DELETE /live/:sessionId/mutes/:userId', mute(speaker)),
    speaker.refusal('PUT /live/:sessionId/mutes/:userId', mute(organiser)),
    speaker.refusal('POST /messages/:id/restore', { params: { id } }),
  ]);
  expect(refusals).toEqual(Array(3).fill([403, 'forbidden']));
  const { mutes } = await organiser.call('GET /live/:sessionId/desk', { params: { sessionId } });
  expect(mutes.map(({ userId }: any) => userId).sort()).toEqual([speaker.id, listener.id].sort());
});

it('returns an opened poll to a draft until someone votes, and spares one that is no longer the draft seen', async () => {
  const { sessionId, reader, moderator, inSession } = await scene();
  const undo = ({ id }: any) =>
    moderator.call('POST /polls/:id/close', { params: { id }, body: { toDraft: true } });
  expect(await undo(await addOpenPoll(moderator, sessionId))).toMatchObject({
    state: 'draft',
    openedAt: null,
  });
  expect((await reader.call('GET /live/:sessionId', inSession)).polls).toEqual([]);

  const poll = await draftPoll(moderator, sessionId);
  const params = { id: poll.id };
  await moderator.call('POST /polls/:id/open', { params });
  await voteFor(reader, poll, 0);
  expect((await undo(poll)).state).toBe('closed');
  const seen = { seenState: 'draft' };
  expect(await moderator.refusal('DELETE /polls/:id', { params, query: seen })).toEqual(STALE);
  expect(await moderator.refusal('POST /polls/:id/open', { params, body: seen })).toEqual(STALE);
});

it('opens a draft poll only with the wording that the moderator saw', async () => {
  const { sessionId, moderator } = await scene();
  const { id, question, options } = await draftPoll(moderator, sessionId);
  const texts = options.map(({ text }: any) => text);
  const opening = (seenWording: string[]) => ({ params: { id }, body: { seenWording } });
  await moderator.call('PATCH /polls/:id', { params: { id }, body: { question: 'Reworded?' } });
  expect(await moderator.refusal('POST /polls/:id/open', opening([question, ...texts]))).toEqual(STALE);
  expect((await moderator.call('POST /polls/:id/open', opening(['Reworded?', ...texts]))).state).toBe('open');
});

it('reopens a closed report of a person, and refuses to close it another way from an outdated screen', async () => {
  const [reporter, rude] = [await forum.addPerson(), await forum.addPerson()];
  const { organiser } = forum;
  await reporter.call('POST /users/:id/report', { params: { id: rude.id }, body: { reason: 'spam' } });
  const report = async () =>
    (await organiser.call('GET /person-reports')).find(({ reported }: any) => reported.userId === rude.id);
  const ids = [(await report()).id];
  const as = (outcome: string) => ({ body: { ids, outcome, seenState: 'open' } });
  await organiser.call('POST /person-reports/handle', as('warned'));
  await organiser.call('POST /person-reports/handle', as('warned'));
  expect(await organiser.refusal('POST /person-reports/handle', as('dismissed'))).toEqual(STALE);
  await organiser.call('POST /person-reports/reopen', { body: { ids, outcome: 'dismissed' } });
  expect((await report()).outcome).toBe('warned');
  await organiser.call('POST /person-reports/reopen', { body: { ids, outcome: 'warned' } });
  expect(await report()).toMatchObject({ outcome: null, handledAt: null });
});
