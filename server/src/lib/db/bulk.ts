import { sql, type Insertable } from 'kysely';
import type { Tables, Tx } from '../../types/database';
import { chunks } from '../../utils/collections/chunks';

/** Runs a query for each piece of a long list, and joins the answers. */
export async function inChunks<Item, Row>(
  items: readonly Item[],
  run: (chunk: Item[]) => Promise<Row[]>,
): Promise<Row[]> {
  const answers: Row[][] = [];
  for (const chunk of chunks(items)) answers.push(await run(chunk));
  return answers.flat();
}

/** The rows of a query that have these ids, or with `null` all. */
export const withIds = <Row>(
  ids: readonly string[] | null,
  all: { execute(): Promise<Row[]> },
  only: (chunk: string[]) => { execute(): Promise<Row[]> },
): Promise<Row[]> => (ids ? inChunks([...new Set(ids)], (chunk) => only(chunk).execute()) : all.execute());

/** Adds whole rows, or overwrites those with the same id: the portable way to update many in one statement. */
export async function upsertRows<Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  rows: (Insertable<Tables[Table]> & { id: string })[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== 'id');
  const incoming = Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]));
  await inChunks(rows, (chunk) =>
    tx
      .insertInto(table)
      .values(chunk)
      .onConflict((clash) => clash.column('id' as never).doUpdateSet(incoming as never))
      .execute(),
  );
}
