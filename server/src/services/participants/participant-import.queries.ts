import { newId } from '../../lib/ids';
import type { Db, Tx } from '../../types/database';
import type { ListEntry } from '../../types/participant-list';
import { searchTextOf } from '../../utils/desk-text';

export async function selectEntries(db: Db, emails: string[]): Promise<Map<string, ListEntry>> {
  const rows = await db
    .selectFrom('participants')
    .select(['email', 'role', 'name', 'title', 'organisation'])
    .where('email', 'in', emails)
    .execute();
  return new Map(rows.map((row) => [row.email, row]));
}

export async function upsertEntries(tx: Tx, entries: ListEntry[], importedAt: number): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map((entry) => ({
    ...entry,
    importedAt,
    deskId: newId(),
    searchText: searchTextOf(entry.email, [entry.name], [entry.organisation]),
  }));
  await tx
    .insertInto('participants')
    .values(rows)
    .onConflict((clash) =>
      clash.column('email').doUpdateSet(({ ref }) => ({
        role: ref('excluded.role'),
        name: ref('excluded.name'),
        title: ref('excluded.title'),
        organisation: ref('excluded.organisation'),
      })),
    )
    .execute();
}
