import fc from 'fast-check';
import { expect, it } from 'vitest';
import { overlaps } from '@core/utils/time/intervals';
import type { Session } from '../../types/agenda';
import type { Meeting } from '../../types/meeting';
import { nowAndNext, planOf, takesTime } from './day-plan';

const session = (id: string, start: number, end: number, rest = {}) =>
  ({ id, start, end, type: 'talk', cancelled: false, ...rest }) as Session;
const meeting = (id: string, start: number, end: number) => ({ id, start, end }) as Meeting;

it('marks exactly the entries that overlap another, leaving breaks and cancellations out', () => {
  const span = fc.tuple(fc.nat(100), fc.integer({ min: 1, max: 30 }));
  const kind = fc.constantFrom({}, {}, { type: 'break' }, { cancelled: true });
  fc.assert(
    fc.property(fc.array(fc.tuple(span, kind)), fc.array(span), (sessions, meetings) => {
      const plan = planOf(
        sessions.map(([[start, length], rest], index) => session(`s${index}`, start, start + length, rest)),
        [],
        meetings.map(([start, length], index) => meeting(`m${index}`, start, start + length)),
      );
      const binding = plan.filter(takesTime);
      expect(plan.filter(({ clashing }) => clashing)).toEqual(
        binding.filter((entry) => binding.some((other) => other !== entry && overlaps(entry, other))),
      );
    }),
    { seed: 4 },
  );
});

it('lists a starred talk once, measures free time, and finds now and next', () => {
  const talk = session('talk', 10, 20);
  const starred = [talk, session('off', 22, 30, { cancelled: true }), session('starred', 40, 60)];
  const plan = planOf(starred, [talk], [meeting('meeting', 40, 50)]);
  expect(plan.map(({ key, freeBefore }) => `${key} ${freeBefore}`)).toEqual([
    'talk 0',
    'off 0',
    'meeting 20',
    'starred 0',
  ]);
  expect(nowAndNext(plan, 15).map(({ key }) => key)).toEqual(['talk', 'meeting']);
  expect(nowAndNext(plan, 60)).toEqual([]);
});
