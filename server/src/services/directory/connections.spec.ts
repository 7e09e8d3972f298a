import { describe, expect, it } from 'vitest';
import { HOUR } from '@core/types/limits/common';
import { PEOPLE_LIMITS } from '@core/types/limits/people';
import type { Person } from '../../../../test/support/forum';
import { useForum } from '../../../../test/support/use-forum';
import { insertConnection } from './connections.queries';

const forum = useForum({ push: true });
const two = async () => (await forum.addPeople(2)) as [Person, Person];
const to = (person: Person) => ({ body: { toUserId: person.id } });
const at = ({ id }: { id: string }) => ({ params: { id } });
const ask = (from: Person, person: Person) => from.call('POST /connections', to(person));

describe('connections', () => {
  it('arrive live, are answered by the person asked alone, and can be removed by either', async () => {
    const [a, b] = await two();
    const [socketA, socketB] = await Promise.all([a.connect(), b.connect()]);
    const request = await ask(a, b);
    expect(request).toMatchObject({ fromUserId: a.id, toUserId: b.id, state: 'pending', respondedAt: null });
    await expect.poll(() => socketB.events('connections:changed')).toEqual([{ news: 'requested' }]);
    expect(await forum.pushesTo(b)).toEqual([
      {
        title: 'New connection request',
        body: 'Someone at the forum would like to connect.',
        path: '/people/requests',
      },
    ]);
    expect(await a.refusal('POST /connections', to(b))).toEqual([409, 'already_requested']);
    expect(await a.refusal('POST /connections/:id/accept', at(request))).toEqual([403, 'forbidden']);

    await b.call('POST /connections/:id/accept', at(request));
    expect(await b.call('POST /connections/:id/accept', at(request))).toMatchObject({ state: 'accepted' });
    await expect.poll(() => socketA.events('connections:changed')).toContainEqual({ news: 'accepted' });
    expect(await b.refusal('POST /connections/:id/decline', at(request))).toEqual([409, 'already_answered']);
    expect(await b.refusal('POST /connections', to(a))).toEqual([409, 'already_connected']);
    for (const [me, other] of [
      [a, b],
      [b, a],
    ] as const) {
      expect(await me.call('GET /connections')).toMatchObject([
        { state: 'accepted', person: { id: other.id } },
      ]);
      const { items } = await me.call('GET /users', { query: { filter: 'connections' } });
      expect(items).toMatchObject([{ id: other.id }]);
    }

    await b.call('DELETE /connections/:id', at(request));
    expect(await a.call('GET /connections')).toEqual([]);
    await ask(a, b);
    // The second request of the day arrives, but alerts nobody.
    await expect.poll(() => socketB.events('connections:changed')).toHaveLength(4);
    expect(socketB.events('connections:changed').filter(({ news }) => news)).toHaveLength(1);
    expect(await a.refusal('POST /connections', to(a))).toEqual([400, 'invalid']);
    expect(await a.refusal('POST /connections', { body: { toUserId: 'nobody' } })).toEqual([
      404,
      'not_found',
    ]);
  });

  it('make the sender wait 24 hours after a decline, even once the request is deleted', async () => {
    const [a, b] = await two();
    const request = await ask(a, b);
    expect(await b.call('POST /connections/:id/decline', at(request))).toMatchObject({ state: 'declined' });
    expect(await a.refusal('POST /connections', to(b))).toEqual([429, 'cooldown']);
    await a.call('DELETE /connections/:id', at(request));
    forum.clock.advance(23 * HOUR);
    const refused = await a.try('POST /connections', to(b));
    expect([refused.status, Math.round(refused.body.retryAfter / 3600)]).toEqual([429, 1]);
    expect((await a.call('GET /users/:id', at(b))).connectAgainAt).not.toBeNull();
    forum.clock.advance(HOUR);

    await b.call('DELETE /connections/:id', at(await ask(a, b)));
    expect(await a.refusal('POST /connections', to(b))).toEqual([429, 'cooldown']);
    // The one who declined may ask, and the wait does not keep the other from agreeing.
    await ask(b, a);
    expect(await ask(a, b)).toMatchObject({ state: 'accepted', fromUserId: b.id });
  });

  it('are capped for each sender, also when requests race', async () => {
    const [me, ...others] = await forum.addPeople(PEOPLE_LIMITS.openRequests + 6);
    const [asked, racing] = [others.slice(0, -10), others.slice(-10)];
    await forum.ctx.write(async (tx) => {
      for (const { id } of asked) {
        await insertConnection(tx, {
          id,
          fromUserId: me!.id,
          toUserId: id,
          state: 'pending',
          createdAt: 0,
          respondedAt: null,
        });
      }
    });
    const outcomes = await Promise.all(racing.map((other) => me!.refusal('POST /connections', to(other))));
    expect(outcomes.filter(([status]) => status !== 201)).toEqual(Array(5).fill([409, 'too_many_requests']));
  });
});

describe('races', () => {
  it('leave one connection where many requests cross', async () => {
    const [a, b] = await two();
    const outcomes = await Promise.all(
      Array.from({ length: 30 }, (_, turn) =>
        turn % 2 ? a.try('POST /connections', to(b)) : b.try('POST /connections', to(a)),
      ),
    );
    expect(outcomes.map(({ status }) => status).sort()).toEqual([201, 201, ...Array(28).fill(409)]);
    expect(await a.call('GET /connections')).toMatchObject([{ state: 'accepted' }]);
  });

  it('let either the accept or the decline win, never both', async () => {
    for (let round = 0; round < 5; round++) {
      const [a, b] = await two();
      const request = await ask(a, b);
      const [accept, decline] = await Promise.all([
        b.try('POST /connections/:id/accept', at(request)),
        b.try('POST /connections/:id/decline', at(request)),
      ]);
      expect([accept.status, decline.status].sort()).toEqual([200, 409]);
      const state = accept.status === 200 ? 'accepted' : 'declined';
      expect(await a.call('GET /connections')).toMatchObject([{ state }]);
    }
  });

  it('let no request outlive a block or a deletion', async () => {
    for (let round = 0; round < 10; round++) {
      const [a, b] = await two();
      const [request, ending] = await Promise.all([
        a.try('POST /connections', to(b)),
        round % 2 ? b.try('DELETE /me') : b.try('PUT /blocks/:userId', { params: { userId: a.id } }),
      ]);
      expect(request.status).toBeLessThan(500);
      expect(ending.status).toBe(204);
      expect(await a.call('GET /connections')).toEqual([]);
    }
  });
});
