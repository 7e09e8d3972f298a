import type { Tx } from '../../types/database';

/** Makes other writers of the row wait until `tx` ends, so that what is read next stays true. */
export async function lockRow(tx: Tx, table: 'users', id: string): Promise<void> {
  await tx.updateTable(table).set({ id }).where('id', '=', id).execute();
}
