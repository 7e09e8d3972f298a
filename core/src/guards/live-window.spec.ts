import fc from 'fast-check';
import { expect, it } from 'vitest';
import { inLiveWindow } from './live-window';

it('is open from the start to a quarter of an hour after the end, unless cancelled or switched off', () => {
  const nearEdge = fc.tuple(fc.nat(2), fc.integer({ min: -2, max: 2 }));
  const property = fc.property(
    fc.nat(),
    fc.nat(),
    nearEdge,
    fc.boolean(),
    fc.boolean(),
    (start, length, [edge, offset], cancelled, liveEnabled) => {
      const end = start + length + 1;
      const now = [start, end, end + 900_000][edge]! + offset;
      const expected = !cancelled && liveEnabled && start <= now && now <= end + 900_000;
      expect(inLiveWindow({ start, end, cancelled, liveEnabled }, now)).toBe(expected);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
