import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import type { LiveState } from '@core/utils/live/live-state';
import {
  addLiveSession,
  addOpenPoll,
  ask,
  follow,
  heard,
  joined,
  review,
  say,
  voteFor,
} from '../../../../test/support/live';
import { onPostgres, useForum } from '../../../../test/support/use-forum';
import { signalsLost } from '../../lib/realtime/bus';

const comparable = ({ chat, questions, ...rest }: LiveState) => ({
  ...rest,
  messages: chat.messages,
  questions: [...questions].sort((a, b) => (a.id < b.id ? -1 : 1)),
});

describe('catching up', () => {
  const forum = useForum();

  it('leaves no gap and no duplicate, whatever happens while a device drops and rejoins', async () => {
    const { organiser } = forum;
    const people = await forum.addPeople(5);
    const sockets = await Promise.all(people.map((person) => person.connect()));
    const ACTIONS = [
      'say',
      'say',
      'hide',
      'restore',
      'vote',
      'close',
      'open',
      'approve',
      'reject',
      'upvote',
      'pause',
    ] as const;
    const action = fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(4));
    const rounds = fc.array(fc.array(action, { minLength: 4, maxLength: 8 }), { minLength: 5, maxLength: 5 });

    const property = fc.asyncProperty(rounds, async (script) => {
      const { id: sessionId } = await addLiveSession(forum);
      const params = { sessionId };
      const poll = await addOpenPoll(organiser, sessionId);
      const questions = await Promise.all(people.map((person) => ask(person, sessionId, 'Why?')));
      const message = async (index: number) => {
        const rows = await forum.ctx.db
          .selectFrom('chatMessages')
          .select('id')
          .where('sessionId', '=', sessionId)
          .execute();
        return { params: rows[index % rows.length] ?? { id: 'none' } };
      };
      const act: Record<(typeof ACTIONS)[number], (n: number) => Promise<unknown>> = {
        say: (n) => say(sockets[n]!, sessionId, 'Hello'),
        hide: async (n) => organiser.try('POST /messages/:id/hide', await message(n)),
        restore: async (n) => organiser.try('POST /messages/:id/restore', await message(n)),
        vote: (n) => voteFor(people[n]!, poll, n % 3),
        close: () => organiser.call('POST /polls/:id/close', { params: poll }),
        open: () => organiser.call('POST /polls/:id/open', { params: poll }),
        approve: (n) => review(organiser, questions[n % 2], 'approved'),
        reject: (n) => review(organiser, questions[n % 2], 'hidden'),
        upvote: (n) => people[n]!.try('PUT /questions/:id/upvote', { params: questions[n % 2] }),
        pause: (n) => organiser.call('PATCH /live/:sessionId', { params, body: { chatPaused: n === 0 } }),
      };

      const steady = await follow(people[1]!, sessionId);
      let flaky = await follow(people[0]!, sessionId);
      for (const round of script) {
        forum.clock.advance(5000);
        flaky.socket.disconnect();
        const work = Promise.all(round.map(([name, n]) => act[name](n)));
        [flaky] = await Promise.all([follow(people[0]!, sessionId, flaky.state()), work]);
      }
      const truth = async () => comparable(await people[2]!.call('GET /live/:sessionId', { params }));
      for (const { state, socket } of [flaky, steady]) {
        await vi.waitFor(async () => expect(comparable(state())).toEqual(await truth()), { timeout: 15_000 });
        socket.disconnect();
      }
    });
    await fc.assert(property, { seed: 7, numRuns: 5, endOnFailure: true });
  });

  it('has the right counts after signals were lost', async () => {
    const { id: sessionId } = await addLiveSession(forum);
    const [ann, ben] = await forum.addPeople(2);
    const poll = await addOpenPoll(forum.organiser, sessionId);
    const before = await follow(ann!, sessionId);
    const unheard = { pollId: poll.id, userId: ben!.id, optionId: poll.options[0].id, at: 0 };
    await forum.ctx.write((tx) => tx.insertInto('votes').values(unheard).execute());
    forum.ctx.bus.announce(signalsLost, null);
    await expect.poll(() => before.socket.connected).toBe(false);

    const after = await follow(ann!, sessionId, before.state());
    expect(Object.values(after.state().polls[0]!.counts)).toEqual([1, 0, 0]);
    await voteFor(ann!, poll, 0);
    await expect.poll(() => Object.values(after.state().polls[0]!.counts)).toEqual([2, 0, 0]);
  });

  it.runIf(onPostgres)(
    'has two server processes agree on counts, the chat limit, watchers and a revoked token',
    async () => {
      const { organiser } = forum;
      forum.clock.set(Date.now());
      const { id: sessionId } = await addLiveSession(forum);
      const params = { sessionId };
      const people = await forum.addPeople(40);
      const ann = people[0]!;
      await (await organiser.connect()).emitWithAck('desk:watch', params);
      const { url } = await forum.spawn();
      const there = ({ token }: { token: string }) => forum.client(token, url);
      const sockets = [await joined(ann, sessionId), await joined(there(ann), sessionId)] as const;
      const queue = async () => (await there(organiser).call('GET /moderation/queue')).sessions;
      await expect.poll(queue).toContainEqual(expect.objectContaining({ id: sessionId, watched: true }));

      const poll = await addOpenPoll(there(organiser), sessionId);
      await Promise.all(people.map((person, index) => voteFor(index % 2 ? person : there(person), poll, 0)));
      await Promise.all(
        people.slice(10).map((person, index) => voteFor(index % 2 ? there(person) : person, poll, 1)),
      );
      for (const socket of sockets) {
        await expect
          .poll(() => Object.values(socket.events('poll:update').at(-1).counts))
          .toEqual([10, 30, 0]);
      }
      expect(Object.values((await there(ann).call('GET /polls/:id', { params: poll })).counts)).toEqual([
        10, 30, 0,
      ]);

      const acks = await Promise.all(sockets.map((socket) => say(socket, sessionId, 'Once')));
      expect(acks.map(({ error }) => error).sort()).toEqual(['rate_limited', undefined]);
      await organiser.call('PUT /live/:sessionId/mutes/:userId', { params: { sessionId, userId: ann.id } });
      for (const socket of sockets)
        await expect.poll(() => [heard(socket).length, socket.events('muted').length]).toEqual([1, 1]);

      const link = await organiser.call('POST /live/:sessionId/stage-links', { params });
      const screen = await there(link).connect({ namespace: '/stage' });
      await organiser.call('DELETE /stage-links/:id', { params: link });
      await ann.call('POST /auth/sign-out');
      await expect.poll(() => sockets[1].connected || screen.connected).toBe(false);
      expect((await voteFor(there(ann), poll, 2)).status).toBe(401);
    },
  );
});
