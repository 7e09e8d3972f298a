import type { Group, GroupBadge } from '@core/types/api/groups';
import type { Db, Tables, Tx } from '../../types/database';

export type GroupRow = Tables['groups'];

export const selectGroupRows = (db: Db): Promise<GroupRow[]> => db.selectFrom('groups').selectAll().execute();

export async function selectGroups(db: Db, only: { id?: string; member?: string } = {}): Promise<Group[]> {
  let query = db
    .selectFrom('groups')
    .selectAll()
    .select((row) =>
      row
        .selectFrom('groupMembers')
        .select((members) => members.fn.countAll<number>().as('count'))
        .whereRef('groupId', '=', 'groups.id')
        .as('memberCount'),
    );
  if (only.id !== undefined) query = query.where('id', '=', only.id);
  if (only.member !== undefined) {
    const own = db
      .selectFrom('groupMembers')
      .innerJoin('participants', 'participants.registrationId', 'groupMembers.registrationId')
      .select('groupId')
      .where('email', '=', only.member);
    query = query.where('id', 'in', own);
  }
  const rows = await query.execute();
  return rows.map((row) => ({ ...row, badge: row.badge === 1, memberCount: Number(row.memberCount) }));
}

export async function insertGroups(tx: Tx, rows: GroupRow[]): Promise<void> {
  if (rows.length > 0) await tx.insertInto('groups').values(rows).execute();
}

export async function updateGroup(tx: Tx, row: GroupRow): Promise<void> {
  await tx.updateTable('groups').set(row).where('id', '=', row.id).execute();
}

export async function deleteGroupRow(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('groups').where('id', '=', id).execute();
}

export const hasGroups = async (db: Db): Promise<boolean> =>
  !!(await db.selectFrom('groups').select('id').limit(1).executeTakeFirst());

/** The groups of a person that other people see. */
export const selectBadges = (db: Db, registrationId: string): Promise<GroupBadge[]> =>
  db
    .selectFrom('groupMembers')
    .innerJoin('groups', 'groups.id', 'groupMembers.groupId')
    .select(['id', 'name', 'colour'])
    .where('registrationId', '=', registrationId)
    .where('badge', '=', 1)
    .orderBy('name')
    .execute();
