import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '@core/types/limits/common';
import { BROWSER_PUSH_HOSTS, isPushService } from './push-hosts';
import { emptyQueue, enqueue, release } from './push-queue';

const arrivals = fc.array(
  fc.record({
    kind: fc.constantFrom('sessions', 'everyone', 'personal', 'participants' as const),
    sender: fc.constantFrom('a', 'b', 'c'),
    gap: fc.nat(3 * MINUTE),
  }),
  { maxLength: 80, size: 'max' },
);

test('whatever arrives, nobody gets more than eight pushes in 15 minutes, and every message is in one', () => {
  const property = fc.property(arrivals, (arrivals) => {
    let state = release(emptyQueue(), 0);
    const sent: { at: number; count: number }[] = [];
    const step = (queue: typeof state.queue, at: number) => {
      state = release(queue, at);
      sent.push(...state.pushes.map(({ count }) => ({ at, count })));
    };
    const runUntil = (time: number) => {
      while (state.dueAt !== null && state.dueAt <= time) step(state.queue, state.dueAt);
    };
    let now = 0;
    arrivals.forEach(({ kind, sender, gap }, serial) => {
      runUntil((now += gap));
      const message = { title: 'News', body: '', path: '/', tag: `t${serial}`, serial, expiresAt: 0 };
      step(enqueue(state.queue, kind, [message], now, kind === 'participants' ? sender : undefined), now);
    });
    runUntil(now + 30 * MINUTE);

    expect(sent.reduce((sum, { count }) => sum + count, 0)).toBe(arrivals.length);
    expect(sent.filter(({ at }, index) => index >= 8 && at - sent[index - 8]!.at < 15 * MINUTE)).toEqual([]);
  });
  fc.assert(property, { seed: 5, numRuns: 200 });
});

test('whatever one participant sends, another’s news and four pushes of the organisers go at once', () => {
  const message = (serial: number) => ({
    title: 'News',
    body: '',
    path: '/',
    tag: `t${serial}`,
    serial,
    expiresAt: 0,
  });
  const property = fc.property(fc.array(fc.nat(4 * MINUTE), { maxLength: 40, size: 'max' }), (gaps) => {
    let [queue, now, serial] = [emptyQueue(), 0, 0];
    const send = (kind: 'participants' | 'everyone', sender?: string) => {
      const state = release(enqueue(queue, kind, [message(++serial)], now, sender), now);
      queue = state.queue;
      return state.pushes.some(({ latest }) => latest[0]!.serial === serial);
    };
    for (const gap of gaps) {
      now += gap;
      send('participants', 'pest');
    }
    expect([send('participants', 'friend'), ...[1, 2, 3, 4].map(() => send('everyone'))]).not.toContain(
      false,
    );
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
