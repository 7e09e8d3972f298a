import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BroadcastPace, chatBurst, messageCost } from './channel-pace';

it('rests a hall by its size, and keeps no small channel waiting for it', () => {
  const pace = new BroadcastPace();
  expect(pace.restAfter({ listeners: 10_000, events: 1, started: 0, ended: 10 })).toBe(150);
  expect(pace.restAfter({ listeners: 10_000, events: 1, started: 200, ended: 600 })).toBe(800);
  expect(pace.restAfter({ listeners: 50, events: 3, started: 600, ended: 600.5 })).toBe(1);
});

it('leaves most of the time to votes, however many channels are busy', () => {
  const busy = fc.record({
    channels: fc.integer({ min: 1, max: 60 }),
    listeners: fc.nat(2000),
    spent: fc.integer({ min: 1, max: 10 }),
  });
  const property = fc.property(busy, ({ channels, listeners, spent }) => {
    const pace = new BroadcastPace();
    const dueAt: number[] = Array(channels).fill(0);
    let now = 0;
    for (let tick = 0; tick < 1000; tick++) {
      const channel = dueAt.indexOf(Math.min(...dueAt));
      const started = Math.max(now, dueAt[channel]!);
      now = started + spent;
      dueAt[channel] = now + pace.restAfter({ listeners, events: 1, started, ended: now });
    }
    expect((1000 * spent) / now).toBeLessThan(0.4);
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});

it('lets a hall send twenty ordinary messages a second, and a smaller channel more', () => {
  expect(20 * messageCost(150, 10_000)).toBeLessThan(1000);
  expect(200 * messageCost(150, 1000)).toBeLessThanOrEqual(1000);
  expect(messageCost(500, 0)).toBeLessThan(messageCost(500, 10_000));
});

it('lets a small channel take three seconds of messages at once, and a hall one', () => {
  expect([0, 300, 500, 1000, 10_000].map(chatBurst)).toEqual([3000, 3000, 2000, 1000, 1000]);
});
