import { describe, expect, it } from 'vitest';
import { percentages } from '@core/utils/live/percentages';
import { addLiveSession, addOpenPoll, draftPoll, joined, voteFor } from '../../../../test/support/live';
import { useForum } from '../../../../test/support/use-forum';
import { deleteAccount } from '../account/profile.service';
import { vote } from './votes.service';

describe('polls', () => {
  const forum = useForum();
  const stored = (pollId: string) =>
    forum.ctx.db.selectFrom('votes').selectAll().where('pollId', '=', pollId).execute();

  it('shows every client 67, 33 and 0 per cent, over either transport, and lets a vote change', async () => {
    const { id: sessionId } = await addLiveSession(forum);
    const [ann, ben, cy, watcher] = await forum.addPeople(4);
    const sockets = [
      await joined(ann!, sessionId),
      await joined(watcher!, sessionId, { transports: ['polling'] }),
    ];
    const poll = await addOpenPoll(forum.organiser, sessionId);
    const params = { id: poll.id };
    expect(Object.values(percentages(poll.counts))).toEqual([0, 0, 0]);

    await Promise.all([voteFor(ann!, poll, 0), voteFor(ben!, poll, 0), voteFor(cy!, poll, 1)]);
    for (const socket of sockets) {
      await expect
        .poll(() => Object.values(percentages(socket.events('poll:update').at(-1)?.counts ?? {})))
        .toEqual([67, 33, 0]);
      expect(socket.events('poll:state')[0].polls).toMatchObject([{ id: poll.id, state: 'open' }]);
    }
    const changed = (await voteFor(ann!, poll, 2)).body;
    expect(Object.values(changed.counts)).toEqual([1, 1, 1]);
    expect(await watcher!.call('GET /polls/:id', { params })).toMatchObject({
      counts: changed.counts,
      myOptionId: null,
    });
    expect(await ann!.call('GET /polls', { query: { sessionId } })).toMatchObject([
      { myOptionId: poll.options[2].id },
    ]);
    await expect
      .poll(() => sockets[0]!.events('poll:update').at(-1))
      .toEqual({ pollId: poll.id, counts: changed.counts });
    expect(await ann!.refusal('PUT /polls/:id/vote', { params, body: { optionId: 'other' } })).toEqual([
      400,
      'invalid',
    ]);

    expect(await sockets[0]!.emitWithAck('leave', { sessionId })).toEqual({ ok: true });
    await forum.organiser.call('DELETE /polls/:id', { params });
    await expect.poll(() => sockets[1]!.events('poll:state').at(-1).removedIds).toEqual([poll.id]);
    expect(sockets[0]!.events('poll:state')).toHaveLength(1);
    expect((await voteFor(ann!, poll, 0)).status).toBe(404);
  });

  it('keeps drafts from participants, and freezes a poll once it opens', async () => {
    const { id: sessionId } = await addLiveSession(forum);
    const ann = await forum.addPerson();
    const { organiser } = forum;
    await expect(draftPoll(organiser, sessionId, 'Few?', ['A'])).rejects.toThrow('400');
    await expect(draftPoll(organiser, sessionId, 'Many?', [...'ABCDEFG'])).rejects.toThrow('400');
    await expect(draftPoll(organiser, sessionId, 'Twice?', ['A', 'B', 'A '])).rejects.toThrow(
      'same as option 1',
    );
    await expect(draftPoll(ann, sessionId)).rejects.toThrow('403');
    const draft = await draftPoll(organiser, sessionId);
    const params = { id: draft.id };
    expect(await ann.refusal('GET /polls/:id', { params })).toEqual([404, 'not_found']);
    expect((await voteFor(ann, draft, 0)).body.error).toBe('closed');
    expect(await organiser.refusal('POST /polls/:id/close', { params })).toEqual([409, 'not_open']);

    const body = { options: [{ text: 'Yes' }, { text: 'No' }] };
    expect(await organiser.call('PATCH /polls/:id', { params, body })).toMatchObject({
      question: 'Which?',
      ...body,
    });
    expect(await organiser.call('GET /polls', { query: { sessionId } })).toMatchObject([body]);
    await organiser.call('POST /polls/:id/open', { params });
    expect(await organiser.refusal('PATCH /polls/:id', { params, body })).toEqual([409, 'poll_frozen']);
  });

  it('opens exactly one of several polls opened at once', async () => {
    const { id: sessionId } = await addLiveSession(forum);
    const drafts = await Promise.all([1, 2, 3, 4, 5, 6].map(() => draftPoll(forum.organiser, sessionId)));
    const outcomes = await Promise.all(
      drafts.map(({ id }) => forum.organiser.refusal('POST /polls/:id/open', { params: { id } })),
    );
    expect(outcomes.sort()).toEqual([[200, undefined], ...Array(5).fill([409, 'another_poll_open'])]);
  });

  it('counts exactly the acknowledged votes when they race a close', async () => {
    const { id: sessionId } = await addLiveSession(forum);
    const [early, late, ...people] = await forum.addPeople(62);
    const poll = await addOpenPoll(forum.organiser, sessionId);
    await voteFor(early!, poll, 0);
    const votes = people.slice(0, 30).map((person) => voteFor(person, poll, 0));
    const closing = forum.organiser.call('POST /polls/:id/close', { params: { id: poll.id } });
    votes.push(...people.slice(30).map((person) => voteFor(person, poll, 0)));

    const statuses = (await Promise.all(votes)).map(({ status }) => status);
    expect(statuses.filter((status) => status !== 200 && status !== 409)).toEqual([]);
    const accepted = [early!, ...people.filter((_, index) => statuses[index] === 200)].map(({ id }) => id);
    expect((await stored(poll.id)).map(({ userId }) => userId).sort()).toEqual(accepted.sort());
    expect((await closing).counts[poll.options[0].id]).toBe(accepted.length);
    expect((await voteFor(late!, poll, 0)).body.error).toBe('closed');
  });

  it("keeps a group's other votes when one voter's account has just gone", async () => {
    const { id: sessionId } = await addLiveSession(forum);
    const people = await forum.addPeople(5);
    const poll = await addOpenPoll(forum.organiser, sessionId);
    await forum.ctx.write((tx) => deleteAccount(forum.ctx, tx, people[3]!.id));
    const outcomes = await Promise.allSettled(
      people.map(({ id }) =>
        vote(forum.ctx, { id, role: 'participant' } as never, poll.id, { optionId: poll.options[0].id }),
      ),
    );
    expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual([true, true, true, false, true]);
    expect(await stored(poll.id)).toHaveLength(4);
  });
});
