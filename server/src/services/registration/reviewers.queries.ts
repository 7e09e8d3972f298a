import type { Db, Tables, Tx } from '../../types/database';

export type StoredPass = Tables['reviewerPasses'];

/** There are at most ten. */
export const selectPasses = (db: Db): Promise<StoredPass[]> =>
  db.selectFrom('reviewerPasses').selectAll().orderBy('expiresAt', 'desc').execute();

export async function insertPass(tx: Tx, pass: StoredPass): Promise<void> {
  await tx.insertInto('reviewerPasses').values(pass).execute();
}

export async function updateCodeHash(tx: Tx, id: string, codeHash: string): Promise<void> {
  await tx.updateTable('reviewerPasses').set({ codeHash }).where('id', '=', id).execute();
}
