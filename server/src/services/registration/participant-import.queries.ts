import { newId } from '../../lib/crypto/ids';
import type { Db, Tx } from '../../types/database';
import type { ListField, StoredEntry } from '../../types/participant-list';
import { searchTextOf } from '../../utils/registration/desk-text';

export async function selectEntries(db: Db, emails: string[]): Promise<Map<string, StoredEntry>> {
  const rows = await db
    .selectFrom('participants')
    .select(['email', 'role', 'name', 'title', 'organisation', 'byHand'])
    .where('email', 'in', emails)
    .execute();
  return new Map(rows.map((row) => [row.email, { ...row, byHand: JSON.parse(row.byHand) as ListField[] }]));
}

export async function upsertEntries(tx: Tx, entries: StoredEntry[], importedAt: number): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map((entry) => ({
    ...entry,
    importedAt,
    byHand: JSON.stringify(entry.byHand),
    deskId: newId(),
    searchText: searchTextOf(entry.email, [entry.name], [entry.organisation]),
  }));
  await tx
    .insertInto('participants')
    .values(rows)
    .onConflict((clash) =>
      clash.column('email').doUpdateSet(({ ref }) => ({
        byHand: ref('excluded.byHand'),
        role: ref('excluded.role'),
        name: ref('excluded.name'),
        title: ref('excluded.title'),
        organisation: ref('excluded.organisation'),
      })),
    )
    .execute();
}
