import type { Interval } from '@core/types/interval';
import { overlaps } from '@core/utils/time/intervals';
import type { Booking, Sitting } from '../../types/meetings';

function takenDuring(bookings: readonly Booking[], span: Interval): Set<number> {
  const taken = new Set<number>();
  for (const booking of bookings) {
    if (overlaps(booking, span)) for (const table of booking.tables) taken.add(table);
  }
  return taken;
}

/**
 * A table, counted from 1, that is free for the whole span: the first such of `preferred`, or else the lowest.
 * `undefined` if there is none.
 */
export function chooseTable(
  tables: number,
  bookings: readonly Booking[],
  span: Interval,
  preferred: readonly number[] = [],
): number | undefined {
  const taken = takenDuring(bookings, span);
  const kept = preferred.find((table) => table <= tables && !taken.has(table));
  if (kept) return kept;
  for (let table = 1; table <= tables; table++) if (!taken.has(table)) return table;
  return undefined;
}

/**
 * The tables at which these people sit just before or after a span. The one that spares the most moves comes
 * first, and of two equal ones the earlier meeting's.
 */
export function tablesInARow(
  sittings: readonly Sitting[],
  people: readonly string[],
  span: Interval,
): number[] {
  const before = sittings.filter(({ end }) => end === span.start);
  const after = sittings.filter(({ start }) => start === span.end);
  const spared = new Map<number, number>();
  for (const sitting of [...before, ...after]) {
    const staying = sitting.people.filter((person) => people.includes(person)).length;
    if (sitting.table && staying > 0) spared.set(sitting.table, (spared.get(sitting.table) ?? 0) + staying);
  }
  return [...spared].sort((a, b) => b[1] - a[1]).map(([table]) => table);
}

/**
 * New tables for an area's meetings after its tables or hours changed, by meeting id. A meeting that has begun,
 * or whose table still exists and is open, keeps it and is left out. `null` means that no table is left for it.
 * Earlier entries of `sittings` are served first.
 */
export function reseat(
  sittings: readonly Sitting[],
  tables: number,
  isOpen: (span: Interval) => boolean,
  now: number,
): Map<string, number | null> {
  // Keyed by span, so that the work grows with the meetings and not with their square.
  const seated = new Map<string, Booking & { sittings: Sitting[] }>();
  const seat = (sitting: Sitting, table: number): void => {
    const { start, end } = sitting;
    const booking = seated.get(`${start} ${end}`) ?? { start, end, tables: [], sittings: [] };
    seated.set(`${start} ${end}`, booking);
    booking.tables.push(table);
    booking.sittings.push({ ...sitting, table });
  };

  const homeless: Sitting[] = [];
  for (const sitting of sittings) {
    const { table, start } = sitting;
    if (table && (start <= now || (table <= tables && isOpen(sitting)))) seat(sitting, table);
    else if (start > now) homeless.push(sitting);
  }

  const changes = new Map<string, number | null>();
  for (const sitting of homeless) {
    const near = [...seated.values()].filter(
      ({ start, end }) => start <= sitting.end && end >= sitting.start,
    );
    const neighbours = near.filter((booking) => !overlaps(booking, sitting)).flatMap((one) => one.sittings);
    const inARow = tablesInARow(neighbours, sitting.people, sitting);
    const table = (isOpen(sitting) && chooseTable(tables, near, sitting, inARow)) || null;
    if (table) seat(sitting, table);
    if (table !== sitting.table) changes.set(sitting.id, table);
  }
  return changes;
}
