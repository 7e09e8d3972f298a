import { sql } from 'kysely';
import { conflict } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { Tx } from '../../types/database';
import { takeLock } from './meta';

/** Short lists that organisers put in order. */
type Arranged = 'essentials' | 'floors' | 'partners';

async function lockedRows(tx: Tx, table: Arranged): Promise<{ id: string; order: number }[]> {
  await takeLock(tx, table);
  return tx.selectFrom(table).select(['id', 'order']).orderBy('order').orderBy('id').execute();
}

/** The position after the last row. Refuses if the list is full. */
export async function nextPlace(tx: Tx, table: Arranged, limit: number): Promise<number> {
  const rows = await lockedRows(tx, table);
  if (rows.length >= limit) throw conflict('too_many', phrase('refusal.listFull', { max: limit }));
  return (rows.at(-1)?.order ?? -1) + 1;
}

/** Puts these ids first, in this order, and gives the ids whose place changed. */
export async function arrange(tx: Tx, table: Arranged, ids: string[]): Promise<string[]> {
  const places = new Map((await lockedRows(tx, table)).map(({ id, order }) => [id, order]));
  const moved = [...new Set([...ids.filter((id) => places.has(id)), ...places.keys()])]
    .map((id, order) => ({ id, order }))
    .filter(({ id, order }) => places.get(id) !== order);
  const movedIds = moved.map(({ id }) => id);
  if (moved.length === 0) return movedIds;
  const cases = moved.map(({ id, order }) => sql`when ${id} then ${sql.lit(order)}`);
  await tx
    .updateTable(table)
    .set({ order: sql`case id ${sql.join(cases, sql` `)} end` })
    .where('id', 'in', movedIds)
    .execute();
  return movedIds;
}
