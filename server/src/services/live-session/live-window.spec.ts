import { describe, expect, it, vi } from 'vitest';
import {
  addLiveSession,
  addOpenPoll,
  ask,
  draftPoll,
  heard,
  joined,
  review,
  say,
  voteFor,
} from '../../../../test/support/live';
import { useForum } from '../../../../test/support/use-forum';

const GRACE = 15 * 60_000;
const ACCEPTED = Array(4).fill(undefined);
const CLOSED = Array(4).fill('closed');

describe('the live window', () => {
  const forum = useForum();

  /** A session, and a way to try a vote, a question, an upvote and a message in it. */
  async function prepared() {
    const session = await addLiveSession(forum);
    const sessionId = session.id;
    const poll = await addOpenPoll(forum.organiser, sessionId);
    const question = await review(forum.organiser, await ask(forum.organiser, sessionId, 'Why?'), 'approved');
    async function errors() {
      const person = await forum.addPerson();
      return [
        (await voteFor(person, poll, 0)).body.error,
        (await person.try('POST /questions', { body: { sessionId, text: 'Now?' } })).body.error,
        (await person.try('PUT /questions/:id/upvote', { params: question })).body.error,
        (await say(await person.connect(), sessionId, 'Now')).error,
      ];
    }
    const change = (body: object) =>
      forum.organiser.call('PATCH /sessions/:id', { params: { id: sessionId }, body });
    return { session, sessionId, errors, change };
  }

  it('runs from the start to fifteen minutes after the end, to the millisecond', async () => {
    const { session, sessionId, errors } = await prepared();
    const [start, end] = [Date.parse(session.start), Date.parse(session.end)];
    const now = vi.spyOn(forum.clock, 'now');
    for (const [at, expected] of [
      [start - 1, CLOSED],
      [start, ACCEPTED],
      [end, ACCEPTED],
      [end + GRACE, ACCEPTED],
      [end + GRACE + 1, CLOSED],
    ] as const) {
      now.mockReturnValue(at);
      expect(await errors()).toEqual(expected);
    }
    const { chat } = await forum.organiser.call('GET /live/:sessionId', { params: { sessionId } });
    expect(chat.messages).toHaveLength(3);
    now.mockRestore();
  });

  it('closes at once when the session is cancelled, switched off, moved or deleted', async () => {
    const { session, sessionId, errors, change } = await prepared();
    expect(await errors()).toEqual(ACCEPTED);
    await change({ status: 'cancelled' });
    expect(await errors()).toEqual(CLOSED);
    const draft = await draftPoll(forum.organiser, sessionId);
    expect(await forum.organiser.refusal('POST /polls/:id/open', { params: draft })).toEqual([409, 'closed']);
    await change({ status: 'scheduled', liveEnabled: false });
    expect(await errors()).toEqual(CLOSED);
    await change({ liveEnabled: true });
    expect(await errors()).toEqual(ACCEPTED);
    await change({ start: new Date(Date.parse(session.end) - 60_000).toISOString() });
    expect(await errors()).toEqual(CLOSED);
    await forum.organiser.call('DELETE /sessions/:id', { params: { id: sessionId } });
    expect(await errors()).toEqual(Array(4).fill('not_found'));
  });

  it('exists for organisers alone while the agenda is held back', async () => {
    const { sessionId, errors } = await prepared();
    const ann = await forum.addPerson();
    const [early, organiser] = [await joined(ann, sessionId), await joined(forum.organiser, sessionId)];
    const { token } = await forum.organiser.call('POST /live/:sessionId/stage-links', {
      params: { sessionId },
    });
    await forum.organiser.call('PATCH /forum', { body: { agendaPublished: false } });

    expect(await errors()).toEqual(Array(4).fill('not_found'));
    expect(await ann.refusal('GET /live/:sessionId', { params: { sessionId } })).toEqual([404, 'not_found']);
    await say(organiser, sessionId, 'Rehearsal');
    await expect.poll(() => heard(organiser)).toHaveLength(1);
    expect((await early.emitWithAck('join', { sessionId })).error).toBe('not_found');
    expect(heard(early)).toEqual([]);

    const stage = await forum.client(token).connect({ namespace: '/stage' });
    await expect
      .poll(() => stage.events('stage:state'))
      .toMatchObject([{ session: null, poll: null, top: [] }]);
    await forum.organiser.call('PATCH /forum', { body: { agendaPublished: true } });
    await expect.poll(() => stage.events('stage:state').at(-1).session?.title).toBe('Keynote');
  });
});
