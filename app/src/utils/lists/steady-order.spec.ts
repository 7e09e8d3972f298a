import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inSamePlaces } from './steady-order';

const list = fc.uniqueArray(fc.record({ id: fc.constantFrom(...'abcdefgh'), votes: fc.nat(9) }), {
  selector: ({ id }) => id,
});

test('nothing that was shown moves, and every present item is shown once as it is now', () => {
  fc.assert(
    fc.property(list, list, (before, now) => {
      const places = inSamePlaces(before, now);
      expect(places.slice(0, before.length).map(({ item }) => item.id)).toEqual(before.map(({ id }) => id));
      const present = places.filter(({ gone }) => !gone).map(({ item }) => item);
      expect(present).toHaveLength(now.length);
      expect(present).toEqual(expect.arrayContaining(now));
    }),
    { seed: 3 },
  );
});
