import fc from 'fast-check';
import { expect, it } from 'vitest';
import { percentages, totalVotes } from './percentages';

it('rounds each share to a whole number, and shows 0 with no votes', () => {
  expect(percentages({ a: 2, b: 1, c: 0 })).toEqual({ a: 67, b: 33, c: 0 });
  expect(percentages({ a: 0, b: 0 })).toEqual({ a: 0, b: 0 });
  expect(percentages({ a: 29, b: 171 })).toEqual({ a: 15, b: 86 });
});

it('keeps every share within half a point of the truth', () => {
  const property = fc.property(fc.array(fc.nat(100_000), { minLength: 2, maxLength: 6 }), (votes) => {
    const counts = Object.fromEntries(votes.entries());
    const total = totalVotes(counts) || 1;
    for (const [id, share] of Object.entries(percentages(counts))) {
      expect(Number.isInteger(share)).toBe(true);
      expect(Math.abs(share * total - 100 * counts[id]!)).toBeLessThanOrEqual(total / 2);
    }
  });
  fc.assert(property, { seed: 1 });
});
