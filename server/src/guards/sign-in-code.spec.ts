import { refusalData } from '@core/types/errors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { codesToTry, refusalOfCode } from './sign-in-code';

const codes = fc.array(fc.record({ mailed: fc.constantFrom(0 as const, 1 as const), triesLeft: fc.nat(5) }));

test('closing mailed codes closes no other, and its refusal does not show whether a guess was right', () => {
  fc.assert(
    fc.property(codes, fc.integer({ min: 1 }), (live, closedFor) => {
      const tried = codesToTry(live, closedFor);
      expect(tried).toEqual(codesToTry(live, 0).filter(({ mailed }) => !mailed));
      for (const guessed of live.filter((code) => !tried.includes(code)))
        expect(refusalData(refusalOfCode(live, guessed, closedFor))).toEqual(
          refusalData(refusalOfCode(live, undefined, closedFor)),
        );
    }),
    { seed: 1 },
  );
});
