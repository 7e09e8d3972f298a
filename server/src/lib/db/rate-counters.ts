import { sql, type RawBuilder } from 'kysely';
import type { Db, Tx } from '../../types/database';
import { latestEnd } from '../../utils/db/clock-slack';

/** At most `limit` uses in a window that starts at the first use. Counters are shared by all nodes. */
export interface Rate {
  limit: number;
  window: number;
}

/** Whether the stored window has ended, or was opened before the clock was set back. */
const isOver = (window: number, now: number): RawBuilder<boolean> =>
  sql`("rateCounters"."resetAt" <= ${now} or "rateCounters"."resetAt" > ${latestEnd(window, now)})`;

/** How long until the counter allows another use, or 0 if it does now. Writes nothing. */
export async function waitFor(db: Db, key: string, { limit, window }: Rate, now: number): Promise<number> {
  const row = await db
    .selectFrom('rateCounters')
    .selectAll()
    .where('key', '=', key)
    .where(({ not }) => not(isOver(window, now)))
    .executeTakeFirst();
  return row && row.count >= limit ? row.resetAt - now : 0;
}

/**
 * Counts one use for each entry of `keys`, in one statement. A key may come several times. Gives, for each entry,
 * how long to wait if it was one too many, or else 0.
 */
export async function countEach(
  tx: Tx,
  keys: string[],
  { limit, window }: Rate,
  now: number,
): Promise<number[]> {
  if (keys.length === 0) return [];
  const uses = new Map<string, number>();
  for (const key of keys) uses.set(key, (uses.get(key) ?? 0) + 1);
  const over = isOver(window, now);
  const rows = await tx
    .insertInto('rateCounters')
    .values([...uses.keys()].sort().map((key) => ({ key, count: uses.get(key) ?? 0, resetAt: now + window })))
    .onConflict((clash) =>
      clash.column('key').doUpdateSet({
        count: sql`case when ${over} then 0 else "rateCounters"."count" end + excluded."count"`,
        resetAt: sql`case when ${over} then excluded."resetAt" else "rateCounters"."resetAt" end`,
      }),
    )
    .returningAll()
    .execute();
  const counters = new Map(rows.map((row) => [row.key, row]));
  return keys.map((key) => {
    const counter = counters.get(key) as (typeof rows)[number];
    const later = (uses.get(key) ?? 0) - 1;
    uses.set(key, later);
    return counter.count - later > limit ? counter.resetAt - now : 0;
  });
}

/** Counts one, and gives how long to wait if that was one too many, or else 0. */
export const count = async (tx: Tx, key: string, rate: Rate, now: number): Promise<number> =>
  (await countEach(tx, [key], rate, now))[0] as number;

/**
 * Allows one use per window, for many keys at once. Returns the keys that were allowed, and leaves the others
 * unchanged.
 */
export async function takeTurns(tx: Tx, keys: string[], window: number, now: number): Promise<Set<string>> {
  if (keys.length === 0) return new Set();
  const rows = await tx
    .insertInto('rateCounters')
    .values([...keys].sort().map((key) => ({ key, count: 1, resetAt: now + window })))
    .onConflict((clash) =>
      clash
        .column('key')
        .doUpdateSet({ resetAt: now + window })
        .where(isOver(window, now)),
    )
    .returning('key')
    .execute();
  return new Set(rows.map(({ key }) => key));
}

/** When the current window of each of these counters ends. */
export async function resetTimes(
  db: Db,
  keys: string[],
  window: number,
  now: number,
): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('rateCounters')
    .select(['key', 'resetAt'])
    .where('key', 'in', keys)
    .where(({ not }) => not(isOver(window, now)))
    .execute();
  return new Map(rows.map(({ key, resetAt }) => [key, resetAt]));
}

export async function resetCounters(tx: Tx, keys: string[]): Promise<void> {
  await tx.deleteFrom('rateCounters').where('key', 'in', keys).execute();
}

export async function dropSpentCounters(tx: Tx, now: number): Promise<void> {
  await tx.deleteFrom('rateCounters').where('resetAt', '<', now).execute();
}

/** Reserves up to `wanted` evenly spaced times within the next second, after those that any node has reserved. */
export async function bookTurns(
  tx: Tx,
  key: string,
  perSecond: number,
  wanted: number,
  now: number,
): Promise<number[]> {
  const { resetAt: firstFree } = await tx
    .insertInto('rateCounters')
    .values({ key, count: 0, resetAt: now })
    .onConflict((clash) => clash.column('key').doUpdateSet({ count: 0 }))
    .returning('resetAt')
    .executeTakeFirstOrThrow();
  const gap = Math.ceil(1000 / perSecond);
  const first = firstFree > latestEnd(gap, now) ? now : Math.max(firstFree, now);
  const turns = Array.from({ length: wanted }, (_, turn) => first + turn * gap).filter(
    (at) => at <= now + 1000,
  );
  await tx
    .updateTable('rateCounters')
    .set({ resetAt: first + turns.length * gap })
    .where('key', '=', key)
    .execute();
  return turns;
}
