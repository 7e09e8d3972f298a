import type { EssentialPage } from '@core/types/api/essentials';
import type { Db, Tables, Tx } from '../../types/database';
import { parseTranslations } from '../../utils/db/translations-column';

type PageRow = Tables['essentials'];

export async function selectPages(db: Db, ids: string[] | null): Promise<EssentialPage[]> {
  const all = db.selectFrom('essentials').selectAll().orderBy('order').orderBy('id');
  return (await (ids ? all.where('id', 'in', ids) : all).execute()).map(parseTranslations);
}

export async function insertPage(tx: Tx, page: PageRow): Promise<void> {
  await tx.insertInto('essentials').values(page).execute();
}

export function updatePage(tx: Tx, id: string, patch: Partial<PageRow>): Promise<PageRow | undefined> {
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
