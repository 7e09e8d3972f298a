import { describe, expect, it } from 'vitest';
import type { Client, TestSocket } from '../../../../test/support/client';
import {
  addLiveSession,
  addOpenPoll,
  ask,
  draftPoll,
  heard,
  joined,
  review,
  say,
} from '../../../../test/support/live';
import { useForum } from '../../../../test/support/use-forum';

describe('what each audience is sent', () => {
  const forum = useForum();
  const traffic = (client: Client, socket: TestSocket) => JSON.stringify([client.answers, socket.received]);

  it('holds no pending text, hidden message or anonymous author where it does not belong', async () => {
    const { organiser } = forum;
    const [{ id: sessionId }, other] = [
      await addLiveSession(forum),
      await addLiveSession(forum, { title: 'PLANT-other' }),
    ];
    const params = { sessionId };
    const shy = await forum.addPerson({ displayName: 'Shy Plantwood' });
    const [participant, moderator, talker] = (await forum.addPeople(3)) as [
      typeof shy,
      typeof shy,
      typeof shy,
    ];
    await organiser.call('POST /moderators', { body: { email: moderator.email, sessionId } });
    await organiser.call('PUT /moderation/words', { body: { words: ['held'] } });
    const talking = await joined(talker, sessionId);
    await say(talking, sessionId, 'PLANT-hidden-message');
    await expect.poll(() => heard(talking)).toHaveLength(1);
    await moderator.call('POST /messages/:id/hide', { params: heard(talking)[0] });

    const projector = forum.client(
      (await organiser.call('POST /live/:sessionId/stage-links', { params })).token,
    );
    const sockets = {
      stage: await projector.connect({ namespace: '/stage' }),
      participant: await joined(participant, sessionId),
      moderator: await joined(moderator, sessionId),
      organiser: await joined(organiser, sessionId),
    };
    await sockets.moderator.emitWithAck('desk:watch', params);
    const draft = await draftPoll(moderator, sessionId, 'PLANT-draft');
    const poll = await addOpenPoll(moderator, sessionId);
    const pending = await ask(shy, sessionId, 'PLANT-pending', true);
    const rejected = await review(moderator, await ask(shy, sessionId, 'PLANT-rejected', true), 'hidden');
    const shown = await review(
      moderator,
      await ask(shy, sessionId, 'Public and anonymous', true),
      'approved',
    );
    await moderator.call('PATCH /live/:sessionId', { params, body: { stageQuestionId: shown.id } });
    await review(organiser, await ask(talker, other.id, 'PLANT-other question'), 'approved');
    await organiser.call('POST /announcements', { body: { title: 'For those signed in', body: 'Wi-Fi' } });
    forum.clock.advance(5000);
    await say(talking, sessionId, 'PLANT held message');
    const [held] = (await organiser.call('GET /live/:sessionId/desk', { params })).toReview;

    for (const client of [participant, moderator, projector]) {
      for (const query of [undefined, { since: 0 }])
        await client.try('GET /live/:sessionId', { params, query });
      for (const key of [
        'GET /live/:sessionId/me',
        'GET /live/:sessionId/desk',
        'GET /moderation/queue',
      ] as const)
        await client.try(key, { params });
      for (const key of ['GET /questions', 'GET /polls', 'GET /messages'] as const)
        await client.try(key, { query: params });
      for (const { id } of [draft, poll]) await client.try('GET /polls/:id', { params: { id } });
      for (const question of [pending, rejected, shown]) {
        await client.try('PUT /questions/:id/upvote', { params: question });
        await client.try('DELETE /questions/:id', { params: question });
        await client.try('PATCH /questions/:id', { params: question, body: { state: question.state } });
      }
      await client.try('POST /messages/:id/report', { params: held });
    }
    await organiser.call('POST /polls/:id/close', { params: poll });
    for (const socket of Object.values(sockets))
      await expect.poll(() => JSON.stringify(socket.received)).toContain('"closed"');

    const identity = [shy.id, shy.displayName, shy.email];
    for (const seen of [traffic(participant, sockets.participant), traffic(projector, sockets.stage)]) {
      expect(seen).toContain('Public and anonymous');
      for (const secret of ['PLANT', ...identity]) expect(seen).not.toContain(secret);
    }
    expect(new Set(sockets.stage.received.map(([name]) => name))).toEqual(new Set(['stage:state']));
    expect(projector.answers.every(({ error }: any) => error === 'unauthorized')).toBe(true);
    expect(JSON.stringify(sockets.moderator.received)).toContain('PLANT-pending');
    expect(JSON.stringify(moderator.answers)).toContain('PLANT held message');
    for (const secret of ['PLANT-other', ...identity])
      expect(traffic(moderator, sockets.moderator)).not.toContain(secret);
    expect(JSON.stringify(sockets.organiser.received)).toContain(shy.displayName);
    expect(await organiser.call('GET /questions', { query: params })).toMatchObject(
      Array(3).fill({ userId: shy.id }),
    );
  });

  it('exports and erases what a person did, but for a reported message that awaits review', async () => {
    const { organiser } = forum;
    const { id: sessionId } = await addLiveSession(forum);
    const params = { sessionId };
    const [leaver, witness] = await forum.addPeople(2);
    const [socket, listener] = [await leaver!.connect(), await joined(witness!, sessionId)];
    const poll = await addOpenPoll(organiser, sessionId);
    await leaver!.call('PUT /polls/:id/vote', { params: poll, body: { optionId: poll.options[1].id } });
    const question = await ask(leaver!, sessionId, 'Mine?');
    await organiser.call('PATCH /live/:sessionId', { params, body: { stageQuestionId: question.id } });
    await say(socket, sessionId, 'Harmless');
    forum.clock.advance(5000);
    await say(socket, sessionId, 'Abusive');
    await expect.poll(() => heard(listener)).toHaveLength(2);
    await witness!.call('POST /messages/:id/report', { params: heard(listener)[1] });
    expect(await leaver!.call('GET /me/export')).toMatchObject({
      votes: [{ question: 'Which?', answer: 'B' }],
      questions: [{ text: 'Mine?' }],
      messages: [{ text: 'Harmless' }, { text: 'Abusive' }],
    });

    await leaver!.call('DELETE /me');
    await expect
      .poll(() => listener.events('chat:hidden').flatMap(({ messageIds }) => messageIds))
      .toHaveLength(2);
    const snapshot = await witness!.call('GET /live/:sessionId', { params });
    expect(snapshot).toMatchObject({ questions: [], stageQuestionId: null, chat: { messages: [] } });
    expect(Object.values(snapshot.polls[0].counts)).toEqual([0, 0, 0]);
    const { toReview } = await organiser.call('GET /live/:sessionId/desk', { params });
    expect(toReview).toMatchObject([{ text: 'Abusive', userId: null, authorName: 'Deleted account' }]);
    await organiser.call('POST /messages/:id/hide', { params: toReview[0] });
    const left = await forum.ctx.db
      .selectFrom('chatMessages')
      .select('text')
      .where('sessionId', '=', sessionId)
      .execute();
    expect(left).toEqual([{ text: '' }, { text: '' }]);
  });
});
