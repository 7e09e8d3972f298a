import { batchedRead } from '../../lib/db/batched-read';
import type { Db, Tx } from '../../types/database';
import { chunks } from '../../utils/collections/chunks';

/** The head that counts for all collections. Its row lock makes revisions commit in order. */
const ALL = '*';

export async function insertChanges(tx: Tx, collection: string, ids: string[]): Promise<number> {
  const { rev } = await tx
    .insertInto('syncHeads')
    .values({ collection: ALL, rev: 1 })
    .onConflict((clash) =>
      clash.column('collection').doUpdateSet((row) => ({ rev: row('syncHeads.rev', '+', 1) })),
    )
    .returning('rev')
    .executeTakeFirstOrThrow();
  await tx
    .insertInto('syncHeads')
    .values({ collection, rev })
    .onConflict((clash) => clash.column('collection').doUpdateSet({ rev }))
    .execute();
  for (const chunk of chunks([...new Set(ids)])) {
    await tx
      .insertInto('syncChanges')
      .values(chunk.map((id) => ({ collection, id, rev })))
      .onConflict((clash) => clash.columns(['collection', 'id']).doUpdateSet({ rev }))
      .execute();
  }
  return rev;
}

const readHeads = batchedRead(
  (db) => db.selectFrom('syncHeads').selectAll().execute(),
  () => [ALL],
);

export async function selectHeads(db: Db): Promise<Map<string, number>> {
  const heads = await readHeads(db, [ALL]);
  return new Map(heads.map(({ collection, rev }) => [collection, rev]));
}

export async function selectChangedIds(db: Db, collection: string, afterRev: number): Promise<string[]> {
  const changes = await db
    .selectFrom('syncChanges')
    .select('id')
    .where('collection', '=', collection)
    .where('rev', '>', afterRev)
    .execute();
  return changes.map(({ id }) => id);
}
