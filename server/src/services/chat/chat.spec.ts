import { describe, expect, it } from 'vitest';
import { addLiveSession, follow, heard, joined, say } from '../../../../test/support/live';
import { useForum } from '../../../../test/support/use-forum';
import { refusalBody } from '@core/utils/i18n/refusal-body';
import { english } from '../../utils/i18n/wording-for';
import { sendMessage } from './send-message.service';

describe('discussion', () => {
  const forum = useForum();
  const moderationOf = (sessionId: string) =>
    forum.organiser.call('GET /live/:sessionId/desk', { params: { sessionId } });
  const texts = async (sessionId: string, query = {}) =>
    (await forum.organiser.call('GET /messages', { query: { sessionId, ...query } })).map(
      ({ text }: any) => text,
    );

  /** A session with one message in it. */
  async function posted(text = 'Hello') {
    const { id: sessionId } = await addLiveSession(forum);
    const [author, ...others] = await forum.addPeople(6);
    const socket = await joined(author!, sessionId);
    expect(await say(socket, sessionId, text, 'first')).toEqual({ ok: true });
    await expect.poll(() => heard(socket)).toMatchObject([{ text, userId: author!.id, clientId: 'first' }]);
    return { sessionId, author: author!, others, socket, params: { id: heard(socket)[0].id } };
  }

  it('takes one message in five seconds from a person, across sockets and sessions, and a resent one once', async () => {
    const { sessionId, author, socket } = await posted();
    const [second, elsewhere] = [await author.connect(), await addLiveSession(forum)];
    forum.clock.advance(5000);
    const acks = await Promise.all([
      say(socket, sessionId, 'A'),
      say(second, sessionId, 'B'),
      say(second, elsewhere.id, 'C'),
    ]);
    expect(acks.filter(({ ok }) => ok)).toHaveLength(1);
    expect(acks.filter(({ error, retryAfter }) => error === 'rate_limited' && retryAfter > 0)).toHaveLength(
      2,
    );

    expect(await say(second, sessionId, 'Hello', 'first')).toEqual({ ok: true });
    forum.clock.advance(5000);
    const twice = await Promise.all([
      say(socket, sessionId, 'Twice', 'same'),
      say(socket, sessionId, 'Twice', 'same'),
    ]);
    expect(twice).toEqual([{ ok: true }, { ok: true }]);
    expect((await texts(sessionId)).filter((text: string) => text.length > 1)).toEqual(['Hello', 'Twice']);
    expect((await say(socket, sessionId, 'x'.repeat(501))).error).toBe('invalid');
  });

  it('hides a message at its third reporter, and keeps a restored one visible while new reports reach the queue', async () => {
    const { sessionId, author, others, socket, params } = await posted();
    const report = (index: number) => others[index]!.call('POST /messages/:id/report', { params });
    expect(await author.refusal('POST /messages/:id/report', { params })).toEqual([400, 'invalid']);
    await Promise.all([0, 0, 0, 1].map(report));
    expect(await texts(sessionId)).toEqual(['Hello']);
    expect((await moderationOf(sessionId)).toReview).toMatchObject([{ reportCount: 2, hidden: false }]);
    await report(2);
    expect(await texts(sessionId)).toEqual([]);
    await expect.poll(() => socket.events('chat:hidden')).toEqual([{ sessionId, messageIds: [params.id] }]);

    await forum.organiser.call('POST /messages/:id/restore', { params });
    await Promise.all([3, 4].map(report));
    expect(await texts(sessionId)).toEqual(['Hello']);
    await expect.poll(() => heard(socket)).toHaveLength(2);
    expect((await moderationOf(sessionId)).toReview).toMatchObject([{ reportCount: 5, hidden: false }]);
    await forum.organiser.call('POST /messages/:id/hide', { params });
    expect((await moderationOf(sessionId)).hidden).toMatchObject([
      { text: 'Hello', hidden: true, reportCount: 5 },
    ]);
  });

  it('deletes a message for its author alone, and keeps a reported one until it is reviewed', async () => {
    const { sessionId, author, others, params } = await posted('Rude');
    expect(await others[0]!.refusal('DELETE /messages/:id', { params })).toEqual([403, 'forbidden']);
    await others[0]!.call('POST /messages/:id/report', { params });
    await author.call('DELETE /messages/:id', { params });
    expect((await moderationOf(sessionId)).toReview).toMatchObject([{ text: 'Rude', state: 'deleted' }]);
    expect(await forum.organiser.call('POST /messages/:id/restore', { params })).toMatchObject({
      text: '',
      state: 'deleted',
    });
    expect(await texts(sessionId)).toEqual([]);
  });

  it('mutes and unmutes a person in one session, and pauses its discussion', async () => {
    const { sessionId, author, socket } = await posted();
    const params = { sessionId, userId: author.id };
    forum.clock.advance(5000);
    await forum.organiser.call('PUT /live/:sessionId/mutes/:userId', { params });
    expect(await say(socket, sessionId, 'Hm')).toEqual({
      error: 'muted',
      message: 'You have been muted in this session.',
    });
    expect((await author.call('GET /live/:sessionId/me', { params })).muted).toBe(true);
    expect((await moderationOf(sessionId)).mutes).toMatchObject([{ userId: author.id }]);
    expect(await say(socket, (await addLiveSession(forum)).id, 'Elsewhere')).toEqual({ ok: true });
    await forum.organiser.call('DELETE /live/:sessionId/mutes/:userId', { params });
    await expect
      .poll(() => socket.events('muted'))
      .toEqual([true, false].map((muted) => ({ sessionId, muted })));

    forum.clock.advance(5000);
    await forum.organiser.call('PATCH /live/:sessionId', { params, body: { chatPaused: true } });
    expect((await say(socket, sessionId, 'Hm')).error).toBe('closed');
    await expect.poll(() => socket.events('live:room')).toMatchObject([{ chatPaused: true }]);
    await forum.organiser.call('PATCH /live/:sessionId', { params, body: { chatPaused: false } });
    expect(await say(socket, sessionId, 'Back')).toEqual({ ok: true });
  });

  it('holds a message with a listed word until a moderator lets it through, at the end', async () => {
    const { sessionId, author, others, socket } = await posted();
    await forum.organiser.call('PUT /moderation/words', { body: { words: ['casino*', 'casino*'] } });
    expect(await forum.organiser.call('GET /moderation/words')).toEqual({ words: ['casino*'] });
    forum.clock.advance(5000);
    expect(await say(socket, sessionId, 'CASÍNOS!')).toEqual({ ok: true, held: true });
    await say(await others[0]!.connect(), sessionId, 'Meanwhile');
    expect(
      (await author.call('GET /live/:sessionId/me', { params: { sessionId } })).heldMessages,
    ).toHaveLength(1);
    expect(await texts(sessionId)).toEqual(['Hello', 'Meanwhile']);
    await forum.organiser.call('POST /messages/:id/restore', {
      params: (await moderationOf(sessionId)).toReview[0],
    });
    expect(await texts(sessionId)).toEqual(['Hello', 'Meanwhile', 'CASÍNOS!']);
  });

  it("gives a wait notice past the channel's capacity, pages history, and starts afresh after a long absence", async () => {
    const { id: sessionId } = await addLiveSession(forum);
    const people = await forum.addPeople(600);
    const before = await follow(people[0]!, sessionId);
    const held = before.state();
    const flood = (text: string) =>
      Promise.allSettled(
        people.map(({ id }) =>
          sendMessage(forum.ctx, { id, registrationId: id, role: 'participant' } as never, {
            sessionId,
            text,
          }),
        ),
      );

    const outcomes = await flood('x'.repeat(500));
    const refused = outcomes.flatMap((outcome) =>
      outcome.status === 'rejected' ? refusalBody(outcome.reason, english) : [],
    );
    expect(refused.length).toBeGreaterThan(0);
    for (const body of refused)
      expect(body).toMatchObject({ error: 'rate_limited', message: expect.stringContaining('busy') });
    // One tick of these is a frame of over 64 kB.
    await expect.poll(() => heard(before.socket).length).toBe(600 - refused.length);

    for (const text of ['second', 'third']) {
      forum.clock.advance(5000);
      expect((await flood(text)).every(({ status }) => status === 'fulfilled')).toBe(true);
    }
    const { chat } = (await follow(people[1]!, sessionId, held)).state();
    expect([chat.messages.length, chat.hasEarlier]).toEqual([50, true]);
    const earlier = await people[1]!.call('GET /messages', {
      query: { sessionId, before: chat.messages[0]!.seq, limit: 2 },
    });
    expect(earlier.map(({ seq }: any) => chat.messages[0]!.seq - seq)).toEqual([2, 1]);
  });
});
