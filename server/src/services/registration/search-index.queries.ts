import { newId } from '../../lib/crypto/ids';
import type { Db, Tx } from '../../types/database';
import { chunks } from '../../utils/collections/chunks';
import { searchTextOf } from '../../utils/registration/desk-text';

const ROWS_AT_ONCE = 1000;

export async function markUnindexed(tx: Tx, emails: string[]): Promise<void> {
  for (const chunk of chunks(emails)) {
    await tx
      .updateTable('participants')
      .set({ searchText: null })
      .where('email', 'in', chunk)
      .where('searchText', 'is not', null)
      .execute();
  }
}

export async function hasUnindexed(db: Db): Promise<boolean> {
  const row = await db
    .selectFrom('participants')
    .select('email')
    .where('searchText', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function indexSome(tx: Tx): Promise<void> {
  const rows = await tx
    .selectFrom('participants')
    .leftJoin('users', 'users.email', 'participants.email')
    .select(['participants.email', 'role', 'importedAt', 'deskId', 'name', 'participants.organisation'])
    .select(['displayName', 'users.organisation as ownOrganisation'])
    .where('searchText', 'is', null)
    .limit(ROWS_AT_ONCE)
    .execute();
  if (rows.length === 0) return;
  const indexed = rows.map(({ email, role, importedAt, ...row }) => ({
    ...{ email, role, importedAt },
    deskId: row.deskId ?? newId(),
    searchText: searchTextOf(email, [row.name, row.displayName], [row.organisation, row.ownOrganisation]),
  }));
  // An upsert is the only bulk update with the same SQL on both databases. Under the list's lock it never inserts.
  await tx
    .insertInto('participants')
    .values(indexed)
    .onConflict((clash) =>
      clash.column('email').doUpdateSet(({ ref }) => ({
        deskId: ref('excluded.deskId'),
        searchText: ref('excluded.searchText'),
      })),
    )
    .execute();
}
