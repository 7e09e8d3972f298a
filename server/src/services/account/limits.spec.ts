import { expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE, SECOND } from '@core/types/limits/common';
import { STAGE_NAMESPACE } from '@core/types/limits/live';
import type { Client, Outcome, TestSocket } from '../../../../test/support/client';
import { addLiveSession } from '../../../../test/support/live';
import { useForum } from '../../../../test/support/use-forum';

const forum = useForum();

/** Stops the server's clock, so that no allowance grows back by itself. Gives the way to move it. */
function holdClock(): (milliseconds: number) => void {
  let now = forum.clock.now();
  const held = vi.spyOn(forum.clock, 'now').mockImplementation(() => now);
  onTestFinished(() => held.mockRestore());
  return (milliseconds) => void (now += milliseconds);
}

async function answered(tries: number, call: () => Promise<Outcome>): Promise<number> {
  let count = 0;
  for (let tried = 0; tried < tries; tried++) if ((await call()).status === 200) count++;
  return count;
}

/** Opens them all at once. */
async function openSockets(count: number, connect: () => Promise<TestSocket>) {
  const outcomes = await Promise.allSettled(Array.from({ length: count }, connect));
  return {
    sockets: outcomes.flatMap((one) => (one.status === 'fulfilled' ? [one.value] : [])),
    refusals: outcomes.flatMap((one) => (one.status === 'rejected' ? [one.reason.data] : [])),
  };
}

const connects = (client: Client): Promise<boolean> => client.connect().then(Boolean, () => false);

it('refuses reads past one person’s allowance on all their devices, and nobody else’s reads nor their writes', async () => {
  const [greedy, other] = await forum.addPeople(2);
  const laptop = await forum.signIn(greedy!.email);
  const advance = holdClock();

  expect(await answered(119, () => greedy!.try('GET /users'))).toBe(119);
  expect(await answered(7, () => laptop.try('GET /me'))).toBe(5);
  const { status, headers, body } = await greedy!.try('GET /me');
  expect([status, headers.get('retry-after'), body.error]).toEqual([429, '1', 'rate_limited']);
  expect(headers.get('connection')).toBe('close');
  expect(await greedy!.refusal('GET /log')).toEqual([429, 'rate_limited']);
  expect(await answered(1, () => other!.try('GET /users'))).toBe(1);
  expect(await answered(1, () => greedy!.try('PATCH /me', { body: { bio: 'Still writing' } }))).toBe(1);

  advance(SECOND);
  expect(await answered(22, () => greedy!.try('GET /me'))).toBe(20);
  advance(-60 * MINUTE);
  expect(await answered(30, () => greedy!.try('GET /me'))).toBe(30);
  expect(await answered(125, () => forum.organiser.try('GET /sessions'))).toBe(125);
});

it('counts a private calendar address towards its owner’s reads', async () => {
  const owner = await forum.addPerson();
  const secret = (await owner.call('POST /me/calendar-feed')).url.split('/').at(-2);
  holdClock();
  expect(await answered(118, () => owner.try('GET /sessions'))).toBe(118);
  const feed = () => forum.nobody.try('GET /calendars/:secret/my-day.ics', { params: { secret } });
  expect(await answered(3, feed)).toBe(2);
});

it('counts writes, socket events and new sockets together, and hangs up on a socket past the limit', async () => {
  const person = await forum.addPerson();
  const advance = holdClock();
  const socket = await person.connect();
  await person.call('PATCH /me', { body: { bio: 'Busy' } });

  const acks = await Promise.all(Array.from({ length: 1198 }, () => socket.emitWithAck('leave', {})));
  expect(acks.filter(({ ok }) => ok)).toHaveLength(1198);
  expect(await socket.emitWithAck('leave', {})).toMatchObject({ error: 'rate_limited', retryAfter: 1 });
  await expect.poll(() => socket.connected).toBe(false);
  expect(await person.refusal('PATCH /me', { body: { bio: 'Busier' } })).toEqual([429, 'rate_limited']);
  await expect(person.connect()).rejects.toThrow('rate_limited');
  advance(SECOND);
  expect(await connects(person)).toBe(true);
});

it('gives one person 30 sockets, and frees a place when its connection closes', async () => {
  const [greedy, other] = await forum.addPeople(2);
  const { sockets, refusals } = await openSockets(32, () => greedy!.connect());
  const refusal = { error: 'too_many_sockets', message: expect.stringContaining('30'), retryAfter: 5 };
  expect([sockets.length, refusals]).toEqual([30, [refusal, refusal]]);
  expect(await connects(other!)).toBe(true);

  // Socket.IO's packet for leaving the namespace, which keeps the connection.
  sockets[0]!.io.engine.write('1');
  await expect.poll(() => forum.ctx.realtime.localSocketsOf(greedy!.id).length).toBe(29);
  expect(await connects(greedy!)).toBe(false);
  sockets[0]!.io.engine.close();
  await expect.poll(() => connects(greedy!)).toBe(true);
  expect(await connects(greedy!)).toBe(false);
});

it('gives one stage link 30 screens', async () => {
  const { id: sessionId } = await addLiveSession(forum);
  const link = await forum.organiser.call('POST /live/:sessionId/stage-links', {
    params: { sessionId },
    body: {},
  });
  const screens = forum.client(link.token);
  const { sockets, refusals } = await openSockets(31, () => screens.connect({ namespace: STAGE_NAMESPACE }));
  expect([sockets.length, refusals.map(({ error }) => error)]).toEqual([30, ['too_many_sockets']]);
});
