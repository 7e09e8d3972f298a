import { newId } from '../../lib/crypto/ids';
import type { Db, Tx } from '../../types/database';
import type { ListField, StoredEntry } from '../../types/participant-list';
import { DETAILS_COLUMNS } from '../../utils/account/details-columns';
import { searchTextOf } from '../../utils/registration/desk-text';

export async function selectEntries(db: Db, emails: string[]): Promise<Map<string, StoredEntry>> {
  const rows = await db
    .selectFrom('participants')
    .select(['email', 'role', 'name', 'title', 'organisation', 'byHand', ...DETAILS_COLUMNS])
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
      clash.column('email').doUpdateSet(({ ref, fn }) => ({
        byHand: ref('excluded.byHand'),
        role: ref('excluded.role'),
        name: ref('excluded.name'),
        title: ref('excluded.title'),
        organisation: ref('excluded.organisation'),
        country: fn.coalesce('excluded.country', 'participants.country'),
        languages: fn.coalesce('excluded.languages', 'participants.languages'),
        link: fn.coalesce('excluded.link', 'participants.link'),
        interests: fn.coalesce('excluded.interests', 'participants.interests'),
      })),
    )
    .execute();
}

export async function selectGroupNames(db: Db): Promise<string[]> {
  return (await db.selectFrom('groups').select('name').execute()).map(({ name }) => name);
}

/** The name of each group that these people are in. */
export const selectMemberships = (
  db: Db,
  emails: string[],
): Promise<{ email: string; name: string; listed: number }[]> =>
  db
    .selectFrom('participants')
    .innerJoin('groupMembers', 'groupMembers.registrationId', 'participants.registrationId')
    .innerJoin('groups', 'groups.id', 'groupMembers.groupId')
    .select(['participants.email', 'groups.name', 'groupMembers.listed'])
    .where('participants.email', 'in', emails)
    .execute();
