import type { Db, Tx } from '../../types/database';
import type { RequestRule } from '../../types/meetings';
import type { MeetingsTables } from '../../types/tables/meetings';

type UnavailableRow = MeetingsTables['unavailableTimes'];
type RuleRow = MeetingsTables['meetingRules'];

export const selectUnavailable = (db: Db, userIds: string[]): Promise<UnavailableRow[]> =>
  db
    .selectFrom('unavailableTimes')
    .selectAll()
    .where('userId', 'in', userIds)
    .orderBy('start')
    .orderBy('end')
    .execute();

export async function insertUnavailable(tx: Tx, row: UnavailableRow): Promise<void> {
  await tx.insertInto('unavailableTimes').values(row).execute();
}

export async function deleteUnavailable(tx: Tx, userId: string, id: string): Promise<boolean> {
  const deletion = tx.deleteFrom('unavailableTimes').where('id', '=', id).where('userId', '=', userId);
  return (await deletion.returning('id').execute()).length > 0;
}

/** The rules of the restricted groups that a registration is in. */
export async function selectRulesOver(db: Db, registrationId: string): Promise<RequestRule[]> {
  const rows = await db
    .selectFrom('groupMembers')
    .innerJoin('meetingRules', 'meetingRules.groupId', 'groupMembers.groupId')
    .select(['meetingRules.groupId', 'fromGroupIds'])
    .where('registrationId', '=', registrationId)
    .where('restricted', '=', 1)
    .execute();
  return rows.map((row) => ({ ...row, fromGroupIds: JSON.parse(row.fromGroupIds) as string[] }));
}

/** Every group, with its rule if it has one. */
export const selectGroupRules = (
  db: Db,
): Promise<{ id: string; name: string; restricted: number | null; fromGroupIds: string | null }[]> =>
  db
    .selectFrom('groups')
    .leftJoin('meetingRules', 'meetingRules.groupId', 'groups.id')
    .select(['id', 'name', 'restricted', 'fromGroupIds'])
    .orderBy('name')
    .execute();

export async function upsertRule(tx: Tx, { groupId, ...rule }: RuleRow): Promise<void> {
  await tx
    .insertInto('meetingRules')
    .values({ groupId, ...rule })
    .onConflict((clash) => clash.column('groupId').doUpdateSet(rule))
    .execute();
}
