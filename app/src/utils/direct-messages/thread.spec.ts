import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isCurrent, mergeMessages } from './thread';

const numbered = (seqs: number[]) => seqs.map((seq) => ({ seq }));

it('keeps the longest unbroken run that ends at the newest message', () => {
  const seqs = fc.array(fc.integer({ min: 1, max: 12 }));
  fc.assert(
    fc.property(seqs, seqs, (known, fresh) => {
      const all = new Set([...known, ...fresh]);
      const run: number[] = [];
      for (let seq = Math.max(...all); all.has(seq); seq--) run.unshift(seq);
      expect(mergeMessages(numbered(known), numbered(fresh))).toEqual(numbered(run));
    }),
    { seed: 17 },
  );
});

it('is not current after a missed message', () => {
  expect(isCurrent(numbered([1, 2]), 2)).toBe(true);
  expect(isCurrent(numbered([1, 2]), 3)).toBe(false);
  expect(isCurrent(mergeMessages(numbered([1, 2]), numbered([4])), 4)).toBe(false);
});
