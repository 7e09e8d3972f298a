import { describe, expect, it } from 'vitest';
import type { Client } from '../../../../test/support/client';
import {
  addLiveSession,
  addOpenPoll,
  ask,
  joined,
  review,
  say,
  voteFor,
} from '../../../../test/support/live';
import { ownForum, useForum } from '../../../../test/support/use-forum';

describe('moderation', () => {
  const forum = useForum();
  const moderates = async (person: Client, sessionId: string) =>
    (await person.try('GET /live/:sessionId/desk', { params: { sessionId } })).status === 200;

  it('gives sessions to moderators by session, room and track, and to linked speakers', async () => {
    const { organiser } = forum;
    const people = await forum.addPeople(4);
    const [bySession, byRoom, byTrack, speaking] = people;
    const room = await organiser.call('POST /rooms', { body: { name: 'Hall' } });
    const speaker = await organiser.call('POST /speakers', { body: { name: 'Sam', email: speaking!.email } });
    const session = await addLiveSession(forum, {
      roomId: room.id,
      track: 'Water',
      speakerIds: [speaker.id],
    });
    const other = await addLiveSession(forum);
    const assign = (body: object) => organiser.call('POST /moderators', { body });
    const first = await assign({ email: bySession!.email, sessionId: session.id });
    expect(await assign({ email: bySession!.email, sessionId: session.id })).toEqual(first);
    await assign({ email: byRoom!.email, roomId: room.id });
    await assign({ email: byTrack!.email, track: 'Water' });
    for (const body of [
      { email: 'no@example.org', track: 'Water' },
      { email: byRoom!.email },
      { email: byRoom!.email, roomId: 'none' },
    ]) {
      await expect(assign(body)).rejects.toThrow('400');
    }
    expect(await organiser.call('GET /moderators')).toHaveLength(3);

    for (const person of people) {
      expect([await moderates(person, session.id), await moderates(person, other.id)]).toEqual([true, false]);
      expect(await person.call('GET /moderation/mine')).toEqual({
        all: false,
        onCall: true,
        sessionIds: [session.id],
      });
      expect(
        await person.refusal('PATCH /sessions/:id', { params: session, body: { title: 'Mine' } }),
      ).toEqual([403, 'forbidden']);
    }
    await organiser.call('DELETE /moderators/:id', { params: first });
    await organiser.call('PATCH /sessions/:id', { params: session, body: { roomId: null, track: 'Air' } });
    expect(await moderates(speaking!, session.id)).toBe(true);
    await organiser.call('PATCH /speakers/:id', { params: speaker, body: { email: null } });
    for (const person of people) expect(await moderates(person, session.id)).toBe(false);
  });

  it('does not let questions come late or moderator rights vanish after a reload', async () => {
    const { id: sessionId } = await addLiveSession(forum);
    const [moderator, ann] = await forum.addPeople(2);
    const assignment = await forum.organiser.call('POST /moderators', {
      body: { email: moderator!.email, sessionId },
    });
    (await joined(moderator!, sessionId)).disconnect();
    await ask(ann!, sessionId, 'While away?');

    const socket = await joined(moderator!, sessionId);
    expect((await moderator!.call('GET /live/:sessionId/me', { params: { sessionId } })).moderator).toBe(
      true,
    );
    expect(await moderator!.call('GET /questions', { query: { sessionId } })).toMatchObject([
      { text: 'While away?' },
    ]);
    await ask(ann!, sessionId, 'After the reload?');
    await expect.poll(() => JSON.stringify(socket.events('question:update'))).toContain('After the reload?');

    await forum.organiser.call('DELETE /moderators/:id', { params: assignment });
    await ask(ann!, sessionId, 'After the rights ended?');
    await addOpenPoll(forum.organiser, sessionId);
    await expect.poll(() => socket.events('poll:state')).toHaveLength(1);
    expect(JSON.stringify(socket.received)).not.toContain('rights ended');
    expect(socket.events('moderation:changed')).toHaveLength(1);
  });

  it("marks a queued message whose author is muted in that message's session", async () => {
    const [here, elsewhere] = [await addLiveSession(forum), await addLiveSession(forum)];
    const [author, reader] = await forum.addPeople(2);
    await say(await joined(author!, here.id), here.id, 'Buy now');
    const [{ id }] = await reader!.call('GET /messages', { query: { sessionId: here.id } });
    await reader!.call('POST /messages/:id/report', { params: { id } });
    const markAfterMuteIn = async (sessionId: string) => {
      await forum.organiser.call('PUT /live/:sessionId/mutes/:userId', {
        params: { sessionId, userId: author!.id },
      });
      const { messages } = await forum.organiser.call('GET /moderation/queue');
      return messages.find((message: any) => message.id === id).authorMuted;
    };
    expect([await markAfterMuteIn(elsewhere.id), await markAfterMuteIn(here.id)]).toEqual([false, true]);
  });

  it('gives organisers one queue, which marks the sessions that nobody watches', async () => {
    const { id: sessionId } = await addLiveSession(forum);
    const [moderator, ann] = await forum.addPeople(2);
    const assignment = await forum.organiser.call('POST /moderators', {
      body: { email: moderator!.email, sessionId },
    });
    const queue = await forum.organiser.connect();
    await queue.emitWithAck('queue:watch');
    const entry = async () =>
      (await forum.organiser.call('GET /moderation/queue')).sessions.find(({ id }: any) => id === sessionId);
    await ask(ann!, sessionId, 'Anyone there?');
    await expect.poll(() => queue.events('queue:changed').length).toBeGreaterThan(0);
    expect(await entry()).toMatchObject({
      live: true,
      watched: false,
      pendingQuestions: 1,
      messagesToReview: 0,
    });
    expect((await (await ann!.connect()).emitWithAck('desk:watch', { sessionId })).error).toBe('forbidden');

    for (const leave of [
      () => moderator!.disconnect(),
      () => forum.organiser.call('DELETE /moderators/:id', { params: assignment }),
    ]) {
      const watcher = await moderator!.connect();
      await watcher.emitWithAck('desk:watch', { sessionId });
      expect((await entry()).watched).toBe(true);
      await moderator!.call('POST /polls', {
        body: { sessionId, question: 'Q', options: [{ text: 'A' }, { text: 'B' }] },
      });
      await expect.poll(() => watcher.events('desk:changed')).toEqual([{ sessionId }]);
      await leave();
      await expect.poll(async () => (await entry()).watched).toBe(false);
    }
  });

  it('keeps a stage screen up to date until its link is revoked', async () => {
    const { organiser } = forum;
    const [{ id: sessionId }, other] = [await addLiveSession(forum), await addLiveSession(forum)];
    const params = { sessionId };
    const ann = await forum.addPerson();
    const link = await organiser.call('POST /live/:sessionId/stage-links', { params });
    expect(link.url).toBe(`${forum.url}/stage#token=${link.token}`);
    expect(await organiser.call('GET /live/:sessionId/stage-links', { params })).toEqual([
      { id: link.id, sessionId, createdAt: link.createdAt },
    ]);
    await expect(ann.connect({ namespace: '/stage' })).rejects.toThrow('unauthorized');
    await expect(forum.client(link.token).connect()).rejects.toThrow('unauthorized');
    const connect = () => forum.client(link.token).connect({ namespace: '/stage' });
    const screen = await connect();
    const shown = () => screen.events('stage:state').at(-1);

    const poll = await addOpenPoll(organiser, sessionId);
    const { counts } = (await voteFor(ann, poll, 1)).body;
    await review(organiser, await ask(ann, sessionId, 'Top?'), 'approved');
    const chosen = await ask(ann, sessionId, 'Chosen?', true);
    const body = { stageQuestionId: chosen.id };
    expect(
      await organiser.refusal('PATCH /live/:sessionId', { params: { sessionId: other.id }, body }),
    ).toEqual([404, 'not_found']);
    await organiser.call('PATCH /live/:sessionId', { params, body });
    await expect.poll(shown).toMatchObject({
      session: { joinUrl: `${forum.url}/live/room/${sessionId}` },
      poll: { counts },
      chosen: { text: 'Chosen?', authorName: null },
      top: [{ text: 'Top?', authorName: ann.displayName }],
    });
    await review(organiser, chosen, 'answered');
    await expect.poll(() => shown().chosen).toBeNull();
    const second = await connect();
    await expect.poll(() => second.events('stage:state')).toEqual([shown()]);

    await organiser.call('DELETE /stage-links/:id', { params: link });
    await expect.poll(() => screen.connected || second.connected).toBe(false);
    await expect(connect()).rejects.toThrow('unauthorized');
  });
});

it('has a running poll, questions and discussion in the sample forum', async () => {
  const forum = await ownForum({ sample: true });
  const { sessions } = await forum.organiser.call('GET /moderation/queue');
  const keynote = sessions.find(({ messagesToReview }: any) => messagesToReview > 0);
  const params = { sessionId: keynote.id };
  const person = await forum.signIn(forum.sample.participants[0].email);
  const { polls, questions, chat } = await person.call('GET /live/:sessionId', { params });
  expect([polls.map(({ state }: any) => state), questions.length, chat.messages.length]).toEqual([
    ['closed', 'open'],
    5,
    10,
  ]);
  expect((await voteFor(person, polls[1], 0)).status).toBe(200);
  const speaker = await forum.signIn(forum.sample.speaker.email);
  expect((await speaker.call('GET /live/:sessionId/me', { params })).moderator).toBe(true);
});
