import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countOf } from './count-of';

test('a count is grouped as English does it, with the noun in its number', () => {
  expect([countOf(1, 'session'), countOf(0, 'person', 'people')]).toEqual(['1 session', '0 people']);
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 1e9 }), (count) => {
      expect(countOf(count, 'vote')).toBe(`${count.toLocaleString('en')} votes`);
    }),
    { seed: 8 },
  );
});
