import type { Db, Tables, Tx } from '../../types/database';

export type KeyRow = Tables['apiKeys'];

export const selectKeys = (db: Db): Promise<KeyRow[]> =>
  db.selectFrom('apiKeys').selectAll().orderBy('createdAt', 'desc').execute();

export const selectKeyByHash = (db: Db, hash: string): Promise<KeyRow | undefined> =>
  db.selectFrom('apiKeys').selectAll().where('hash', '=', hash).executeTakeFirst();

export async function insertKey(tx: Tx, row: KeyRow): Promise<void> {
  await tx.insertInto('apiKeys').values(row).execute();
}

export const updateKey = (tx: Tx, id: string, patch: Partial<KeyRow>): Promise<KeyRow | undefined> =>
  tx.updateTable('apiKeys').set(patch).where('id', '=', id).returningAll().executeTakeFirst();

export async function deleteKeys(tx: Tx, ids: string[]): Promise<void> {
  await tx.deleteFrom('apiKeys').where('id', 'in', ids).execute();
}
