import { describe, expect, it } from 'vitest';
import { LIVE_LIMITS } from '@core/types/limits/live';
import { addLiveSession, ask, follow, joined, review } from '../../../../test/support/live';
import { useForum } from '../../../../test/support/use-forum';

describe('questions', () => {
  const forum = useForum();

  it('shows a question to its author until it is approved, and counts an upvote once', async () => {
    const { id: sessionId } = await addLiveSession(forum);
    const [ann, ben] = await forum.addPeople(2);
    const [author, other] = [await joined(ann!, sessionId), await follow(ben!, sessionId)];
    const query = { sessionId };
    const first = await ask(ann!, sessionId, 'First?');
    const second = await ask(ann!, sessionId, 'Second?');
    const params = { id: second.id };
    expect(await ann!.call('GET /questions', { query })).toMatchObject(
      Array(2).fill({ state: 'pending', mine: true }),
    );
    expect(await ben!.call('GET /questions', { query })).toEqual([]);
    expect(await ben!.refusal('PUT /questions/:id/upvote', { params })).toEqual([404, 'not_found']);
    await expect(review(ann!, first, 'approved')).rejects.toThrow('403');

    for (const question of [first, second]) await review(forum.organiser, question, 'approved');
    await expect.poll(() => author.events('live:me').length).toBe(4);
    await Promise.all(
      [ben!, ben!, ann!].map((person) => person.call('PUT /questions/:id/upvote', { params })),
    );
    expect(await ben!.call('PUT /questions/:id/upvote', { params })).toMatchObject({
      upvoteCount: 2,
      upvoted: true,
    });
    expect(await ben!.call('GET /questions', { query })).toMatchObject([
      { id: second.id, upvoted: true, mine: false, authorName: ann!.displayName },
      { id: first.id, upvoted: false },
    ]);
    expect((await ben!.call('GET /live/:sessionId/me', { params: query })).upvotedIds).toEqual([second.id]);
    expect(await ben!.call('DELETE /questions/:id/upvote', { params })).toMatchObject({
      upvoteCount: 1,
      upvoted: false,
    });

    await review(forum.organiser, first, 'hidden');
    await review(forum.organiser, second, 'answered');
    await expect
      .poll(() => other.state().questions)
      .toMatchObject([{ id: second.id, state: 'answered', upvoteCount: 1 }]);
  });

  it('lets only its author delete a question, and only while it is pending', async () => {
    const { id: sessionId } = await addLiveSession(forum);
    const [ann, ben] = await forum.addPeople(2);
    const watcher = await joined(forum.organiser, sessionId);
    const [pending, approved] = [await ask(ann!, sessionId, 'One?'), await ask(ann!, sessionId, 'Two?')];
    await review(forum.organiser, approved, 'approved');
    expect(await ben!.refusal('DELETE /questions/:id', { params: pending })).toEqual([403, 'forbidden']);
    expect(await ann!.refusal('DELETE /questions/:id', { params: approved })).toEqual([409, 'not_pending']);
    await ann!.call('DELETE /questions/:id', { params: pending });
    await expect
      .poll(() => watcher.events('question:update').flatMap(({ removedIds }) => removedIds))
      .toContain(pending.id);
  });

  it('stores a retried question once, and limits length and number', async () => {
    const { id: sessionId } = await addLiveSession(forum);
    const ann = await forum.addPerson();
    const body = { sessionId, text: 'x'.repeat(280), clientId: 'again' };
    expect((await ann.call('POST /questions', { body })).id).toBe(
      (await ann.call('POST /questions', { body })).id,
    );
    await expect(ask(ann, sessionId, 'x'.repeat(281))).rejects.toThrow('400');
    await expect(ask(ann, sessionId, '  ')).rejects.toThrow('400');
    for (let asked = 1; asked < LIVE_LIMITS.pendingQuestions; asked++) await ask(ann, sessionId, 'More?');
    await expect(ask(ann, sessionId, 'Too many?')).rejects.toThrow('too_many');
  });
});
