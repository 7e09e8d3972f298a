import fc from 'fast-check';
import { expect, it } from 'vitest';
import { messageCost, restAfterBroadcast } from './room-pace';

it('makes no small room wait, and leaves a large one most of its time for votes', () => {
  const property = fc.property(
    fc.nat(20_000),
    fc.integer({ min: 1, max: 5 }),
    fc.nat(1000),
    (listeners, events, spent) => {
      const rest = restAfterBroadcast(listeners, events, spent);
      if (listeners <= 200) expect(rest).toBe(0);
      else expect(rest).toBeGreaterThanOrEqual(2 * spent);
      expect(restAfterBroadcast(listeners + 1000, events, spent)).toBeGreaterThanOrEqual(rest);
    },
  );
  fc.assert(property, { seed: 1, examples: [[50, 3, 900]] });
});

it('gives a hall room for twenty ordinary messages a second, and a smaller room for more', () => {
  expect(20 * messageCost(150, 10_000)).toBeLessThan(1000);
  expect(200 * messageCost(150, 1000)).toBeLessThanOrEqual(1000);
  expect(messageCost(500, 0)).toBeLessThan(messageCost(500, 10_000));
});
