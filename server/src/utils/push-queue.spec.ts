import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '@core/types/limits';
import { BROWSER_PUSH_HOSTS, isPushService } from './push-hosts';
import { emptyQueue, enqueue, release } from './push-queue';

const arrivals = fc.array(
  fc.record({ kind: fc.constantFrom('sessions', 'everyone', 'personal' as const), gap: fc.nat(3 * MINUTE) }),
  { maxLength: 80, size: 'max' },
);

test('whatever arrives, nobody gets more than eight pushes in 15 minutes, and every message is in one', () => {
  const property = fc.property(arrivals, (arrivals) => {
    let state = release(emptyQueue(), 0);
    const sent: { at: number; count: number }[] = [];
    const step = (queue: typeof state.queue, at: number) => {
      state = release(queue, at);
      sent.push(...state.pushes.map(({ title }) => ({ at, count: parseInt(title) || 1 })));
    };
    const runUntil = (time: number) => {
      while (state.dueAt !== null && state.dueAt <= time) step(state.queue, state.dueAt);
    };
    let now = 0;
    arrivals.forEach(({ kind, gap }, serial) => {
      runUntil((now += gap));
      const message = { title: 'News', body: '', path: '/', tag: `t${serial}`, serial, expiresAt: 0 };
      step(enqueue(state.queue, kind, [message], now), now);
    });
    runUntil(now + 30 * MINUTE);

    expect(sent.reduce((sum, { count }) => sum + count, 0)).toBe(arrivals.length);
    expect(sent.filter(({ at }, index) => index >= 8 && at - sent[index - 8]!.at < 15 * MINUTE)).toEqual([]);
  });
  fc.assert(property, { seed: 5, numRuns: 200 });
});

test.each([
  ['https://fcm.googleapis.com/fcm/send/abc', true],
  ['https://web.push.apple.com:443/abc', true],
  ['https://wns2-par02p.notify.windows.com/w/?token=abc', true],
  ['http://fcm.googleapis.com/abc', false],
  ['https://fcm.googleapis.com:8443/abc', false],
  ['https://web.push.apple.com:8443/abc', false],
  ['https://fcm.googleapis.com.example.org/abc', false],
  ['https://fcm.googleapis.com@example.org/abc', false],
  ['https://notpush.apple.com/abc', false],
  ['https://127.0.0.1/abc', false],
  ['http://localhost:8080/abc', false],
])('by default, Web Push to %s is allowed: %s', (endpoint, allowed) => {
  expect(isPushService(endpoint, BROWSER_PUSH_HOSTS)).toBe(allowed);
});
