import type { Db, Tx } from '../../types/database';

export async function readMeta(db: Db, key: string): Promise<string | undefined> {
  return (await db.selectFrom('meta').select('value').where('key', '=', key).executeTakeFirst())?.value;
}

/** Stores `value` unless the key has one, and returns the stored value, so that racing nodes get the same one. */
export async function keepMeta(tx: Tx, key: string, value: string): Promise<string> {
  const row = await tx
    .insertInto('meta')
    .values({ key, value })
    .onConflict((clash) => clash.column('key').doUpdateSet({ key }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return row.value;
}

export async function dropMeta(db: Db, key: string): Promise<void> {
  await db.deleteFrom('meta').where('key', '=', key).execute();
}

/** Transactions that take the same named lock run one after another. */
export async function takeLock(tx: Tx, name: string): Promise<void> {
  await keepMeta(tx, `lock:${name}`, '');
}
