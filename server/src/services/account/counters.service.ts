// Per-person limits that all nodes share. Each is counted by registration, so a new account or address resets none.
import {
  limitKey,
  LIMITS,
  requireWithinLimit,
  type Holder,
  type LimitName,
  type RefusingLimit,
} from '../../guards/limits';
import type { Context } from '../../lib/runtime/context';
import { count, countEach, resetCounters, waitFor } from '../../lib/db/rate-counters';
import type { Db, Tx } from '../../types/database';

/** Counts one use. Returns the time to wait if the limit is exceeded, or else 0. */
export const countUse = (ctx: Context, tx: Tx, name: LimitName, ...holders: Holder[]): Promise<number> =>
  count(tx, limitKey(name, ...holders), LIMITS[name], ctx.clock.now());

/** Counts one use for each holder, in one statement. Returns each one's time to wait, as `countUse` does. */
export const countUses = (ctx: Context, tx: Tx, name: LimitName, holders: Holder[]): Promise<number[]> =>
  countEach(
    tx,
    holders.map((holder) => limitKey(name, holder)),
    LIMITS[name],
    ctx.clock.now(),
  );

/** Counts one use, and throws a refusal if the limit is exceeded. */
export async function spend(ctx: Context, tx: Tx, name: RefusingLimit, holder: Holder): Promise<void> {
  requireWithinLimit(name, await countUse(ctx, tx, name, holder));
}

/** How long until the limit allows another use, or 0 if it does now. */
export const waitLeft = (ctx: Context, db: Db, name: LimitName, ...holders: Holder[]): Promise<number> =>
  waitFor(db, limitKey(name, ...holders), LIMITS[name], ctx.clock.now());

export const resetLimit = (tx: Tx, name: LimitName, ...holders: Holder[]): Promise<void> =>
  resetCounters(tx, [limitKey(name, ...holders)]);
