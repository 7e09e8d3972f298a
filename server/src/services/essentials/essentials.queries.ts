import type { EssentialPage } from '@core/types/api/essentials';
import type { Db, Tables, Tx } from '../../types/database';
import { parseTranslations } from '../../utils/db/translations-column';
import { readGroupIds } from '../../utils/db/group-ids-column';
import { namesGroup } from '../groups/viewers.service';

type PageRow = Tables['essentials'];

export const toPage = (row: PageRow): EssentialPage => ({
  ...parseTranslations(row),
  groupIds: readGroupIds(row.groupIds),
});

export async function selectPages(db: Db, ids: string[] | null): Promise<EssentialPage[]> {
  const all = db.selectFrom('essentials').selectAll().orderBy('order').orderBy('id');
  return (await (ids ? all.where('id', 'in', ids) : all).execute()).map(toPage);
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

export async function selectTitleUsingGroup(db: Db, groupId: string): Promise<string | undefined> {
  const using = db.selectFrom('essentials').select('title').where(namesGroup('groupIds', groupId));
  return (await using.limit(1).executeTakeFirst())?.title;
}
