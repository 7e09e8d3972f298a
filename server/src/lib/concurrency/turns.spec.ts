import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { Turns } from './turns';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'performance'] }));
afterEach(() => void vi.useRealTimers());

it('rests a busy key in proportion to its work, up to a limit, and keeps no other key waiting', async () => {
  const turns = new Turns({ atOnce: 1, restFactor: 2 });
  const [zero, starts] = [performance.now(), {}];
  const call = (key, name, takes) =>
    turns.run(key, () => {
      starts[name] = performance.now() - zero;
      return new Promise((done) => setTimeout(done, takes));
    });
  void [call('ada', 'a', 100), call('ada', 'b', 1000), call('ada', 'c', 10), call('ben', 'd', 10)];
  await vi.runAllTimersAsync();
  expect(starts).toEqual({ a: 0, b: 300, c: 1550, d: 0 });
});

it('passes the place on after a failure', async () => {
  const turns = new Turns({ atOnce: 1, restFactor: 2 });
  const outcomes = Promise.allSettled([
    turns.run('ada', () => Promise.reject(new Error('refused'))),
    turns.run('ada', () => 'done'),
  ]);
  await vi.runAllTimersAsync();
  expect(await outcomes).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});
