import type { EssentialInput, EssentialPage } from '@core/types/api/essentials';
import type { Db, Tx } from '../../types/database';

export function selectPages(db: Db, ids: string[] | null): Promise<EssentialPage[]> {
  const all = db.selectFrom('essentials').selectAll().orderBy('order').orderBy('id');
  return (ids ? all.where('id', 'in', ids) : all).execute();
}

export async function insertPage(tx: Tx, page: EssentialPage): Promise<void> {
  await tx.insertInto('essentials').values(page).execute();
}

export function updatePage(
  tx: Tx,
  id: string,
  patch: Partial<EssentialInput>,
): Promise<EssentialPage | undefined> {
  return tx
    .updateTable('essentials')
    .set({ ...patch, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export function deletePage(tx: Tx, id: string): Promise<{ id: string } | undefined> {
  return tx.deleteFrom('essentials').where('id', '=', id).returning('id').executeTakeFirst();
}
