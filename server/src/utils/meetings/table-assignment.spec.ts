import fc from 'fast-check';
import { expect, it } from 'vitest';
import { overlaps } from '@core/utils/time/intervals';
import type { Sitting } from '../../types/meetings';
import { chooseTable, reseat, tablesInARow } from './table-assignment';

const wishes = fc.array(
  fc.record({
    start: fc.integer({ min: 1, max: 6 }),
    length: fc.integer({ min: 1, max: 2 }),
    who: fc.nat(4),
  }),
  { maxLength: 30 },
);
const tableCount = fc.integer({ min: 1, max: 5 });
const options = { seed: 17, numRuns: 300 };

const isFree = (seated: Sitting[], table: number, span: Sitting) =>
  !seated.some((other) => other.id !== span.id && other.table === table && overlaps(other, span));
const upTo = (tables: number) => Array.from({ length: tables }, (_, index) => index + 1);

function seatAll(tables: number, all: { start: number; length: number; who: number }[]) {
  const seated: Sitting[] = [];
  for (const [index, { start, length, who }] of all.entries()) {
    const wish = {
      id: `m${index}`,
      start,
      end: start + length,
      people: [`p${who}`, `q${index}`],
      table: null,
    };
    const bookings = seated.map((one) => ({ ...one, tables: [one.table!] }));
    const table = chooseTable(tables, bookings, wish, tablesInARow(seated, wish.people, wish));
    const free = upTo(tables).filter((each) => isFree(seated, each, wish));
    const inARow = seated
      .filter((one) => one.people[0] === wish.people[0] && (one.end === start || one.start === wish.end))
      .map((one) => one.table!)
      .filter((each) => free.includes(each));
    if (free.length === 0) expect(table).toBeUndefined();
    else expect(inARow.length > 0 ? inARow : free).toContain(table);
    if (table) seated.push({ ...wish, table });
  }
  return seated;
}

it('gives a free table whenever there is one, and the same one for meetings in a row if it is free', () => {
  fc.assert(
    fc.property(tableCount, wishes, (tables, all) => void seatAll(tables, all)),
    options,
  );
});

it('after a change moves only what must move, seats nobody twice, and leaves out only what cannot fit', () => {
  fc.assert(
    fc.property(tableCount, wishes, tableCount, fc.nat(8), fc.nat(3), (tables, all, left, closes, now) => {
      const before = seatAll(tables, all);
      const isOpen = ({ end }: { end: number }) => end <= closes;
      const changes = reseat(before, left, isOpen, now);
      const after = before.map((one) =>
        changes.has(one.id) ? { ...one, table: changes.get(one.id)! } : one,
      );
      for (const [index, one] of after.entries()) {
        const stays = one.start <= now || (before[index]!.table! <= left && isOpen(one));
        expect(changes.has(one.id)).toBe(!stays);
        if (one.table) expect(isFree(after, one.table, one)).toBe(true);
        if (one.table && !stays) expect(one.table <= left && isOpen(one)).toBe(true);
        if (!one.table && isOpen(one))
          expect(upTo(left).filter((each) => isFree(after, each, one))).toEqual([]);
      }
    }),
    options,
  );
});
