import { expect, it } from 'vitest';
import { HOUR, MINUTE } from '@core/types/limits/common';
import { RefreshTurns } from './refresh-turns';

const waits = (turns: RefreshTurns, length: number, at: (index: number) => number): number[] =>
  Array.from({ length }, (_, index) => turns.take(at(index)));

it('keeps nobody waiting who comes with a hundred others, or in a steady stream', () => {
  expect(new Set(waits(new RefreshTurns(), 101, () => HOUR))).toEqual(new Set([0]));
  expect(new Set(waits(new RefreshTurns(), 5000, (index) => index * 12))).toEqual(new Set([0]));
});

it('spaces a hall evenly, up to three minutes, and forgets it afterwards', () => {
  const turns = new RefreshTurns();
  const hall = waits(turns, 20_000, () => HOUR);
  expect([hall[101], hall[102], hall[10_100], hall.at(-1)]).toEqual([12, 24, 2 * MINUTE, 3 * MINUTE]);
  expect(turns.take(HOUR + MINUTE)).toBe(2 * MINUTE);
  expect(turns.take(HOUR + 4 * MINUTE)).toBe(0);
});
