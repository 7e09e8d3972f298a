import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import type { ListedSession } from '../../types/agenda';
import { planDelay } from './delay-plan';

const MINUTE = 60_000;

// The eve of an ordinary night, and of nights in which the clocks go forward or back.
const EVES = [
  ['Asia/Kolkata', '2027-05-04'],
  ['Europe/Brussels', '2027-03-27'],
  ['Europe/Brussels', '2027-10-30'],
  ['America/Santiago', '2027-09-04'],
  ['Australia/Lord_Howe', '2027-04-03'],
] as const;

test('a delay moves what follows until five in the morning, by the same minutes, and nothing of another day', () => {
  const slot = fc.tuple(fc.nat(4 * 48), fc.integer({ min: 1, max: 4 * 26 }));
  fc.assert(
    fc.property(
      fc.constantFrom(...EVES),
      fc.array(slot, { minLength: 1, maxLength: 12 }),
      fc.constantFrom('extend', 'overrun', 'shift'),
      fc.integer({ min: 1, max: 240 }),
      ([zone, date], slots, mode, minutes) => {
        const dawns = [0, 1, 2, 3].map((days) =>
          DateTime.fromISO(`${date}T05:00`, { zone }).plus({ days }).toMillis(),
        );
        const room = slots.map(([at, length], index) => {
          const start = dawns[0]! + at * 15 * MINUTE;
          return {
            id: `${index}`,
            start,
            end: start + length * 15 * MINUTE,
            cancelled: false,
          } as ListedSession;
        });
        const late = room[0]!;
        const nextDawn = dawns.find((dawn) => dawn > late.start)!;
        const following = room.filter(
          ({ start }) => mode !== 'extend' && start > late.start && start < nextDawn,
        );

        const moves = planDelay(late, room, { mode, minutes }, zone);
        expect(moves.map(({ sessionId }) => sessionId).sort()).toEqual(
          [late, ...following].map(({ id }) => id).sort(),
        );
        for (const { sessionId, from, to } of moves) {
          expect(to.end - from.end).toBe(minutes * MINUTE);
          expect(to.start - from.start).toBe(
            sessionId === late.id && mode !== 'shift' ? 0 : minutes * MINUTE,
          );
        }
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
