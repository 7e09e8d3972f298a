import { expect, it, vi } from 'vitest';
import { useForum } from '../../../../test/support/use-forum';

const forum = useForum();

it('tells only those past the first hundred of a crowd to wait, and frees the turn of one who leaves', async () => {
  const people = await forum.addPeople(104);
  vi.spyOn(forum.clock, 'now').mockReturnValue(forum.clock.now());
  const sockets = await Promise.all(people.map((person) => person.connect()));
  await Promise.all(sockets.map((socket) => socket.emitWithAck('leave', {})));

  const waits = sockets.flatMap((socket) => socket.events('sync:wait').map(({ waitMs }) => waitMs));
  expect(waits.sort((a, b) => a - b)).toEqual([12, 24, 36]);

  sockets.find((socket) => socket.events('sync:wait')[0]?.waitMs === 36)!.disconnect();
  await expect.poll(() => forum.ctx.realtime.io.sockets.sockets.size).toBe(103);
  const late = await people[0]!.connect();
  await expect.poll(() => late.events('sync:wait')).toEqual([{ waitMs: 36 }]);
});
