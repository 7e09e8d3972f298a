import type { Bit } from '../../types/tables/columns';

/** A boolean for the database. `undefined` stays so, which leaves a column out of an update. */
export function toBit(value: boolean): Bit;
export function toBit(value: boolean | undefined): Bit | undefined;
export function toBit(value: boolean | undefined): Bit | undefined {
  return value === undefined ? undefined : value ? 1 : 0;
}
