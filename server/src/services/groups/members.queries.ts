import type { GroupMember } from '@core/types/api/groups';
import { inChunks, withIds } from '../../lib/db/bulk';
import { contains } from '../../lib/db/contains';
import type { Db, Tx } from '../../types/database';
import type { Member, Membership, NewMembership } from '../../types/groups';
import { chunks } from '../../utils/collections/chunks';
import { groupBy } from '../../utils/collections/group-by';
import { toBit } from '../../utils/db/bits';

/** The sorted group ids of these registrations, or with `null` of all. Someone in no group is left out. */
export async function selectGroupsOfPeople(
  db: Db,
  registrationIds: string[] | null,
): Promise<Map<string, string[]>> {
  const all = db.selectFrom('groupMembers').selectAll();
  const rows = await withIds(registrationIds, all, (chunk) => all.where('registrationId', 'in', chunk));
  return sortedGroupIds(groupBy(rows, ({ registrationId }) => registrationId));
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the joined tables.
const members = (db: Db) =>
  db
    .selectFrom('groupMembers')
    .innerJoin('participants', 'participants.registrationId', 'groupMembers.registrationId')
    .leftJoin('users', 'users.email', 'participants.email');

const sortedGroupIds = (people: Map<string, { groupId: string }[]>): Map<string, string[]> =>
  new Map([...people].map(([id, rows]) => [id, rows.map(({ groupId }) => groupId).sort()]));

/** The same by user id. */
export async function selectGroupsOfUsers(db: Db, userIds: string[] | null): Promise<Map<string, string[]>> {
  const all = members(db).select(['groupId', 'users.id']).where('users.id', 'is not', null);
  const rows = await withIds(userIds, all, (chunk) => all.where('users.id', 'in', chunk));
  return sortedGroupIds(groupBy(rows, ({ id }) => id));
}

export const selectMembershipsOf = (db: Db, email: string): Promise<Membership[]> =>
  members(db).selectAll('groupMembers').where('participants.email', '=', email).execute();

/** By registration id, for those who have signed in. */
export async function selectUserIds(db: Db, registrationIds: string[]): Promise<Map<string, string>> {
  const rows = await inChunks([...new Set(registrationIds)], (chunk) =>
    db
      .selectFrom('participants')
      .innerJoin('users', 'users.email', 'participants.email')
      .select(['registrationId', 'users.id'])
      .where('registrationId', 'in', chunk)
      .execute(),
  );
  return new Map(rows.map(({ registrationId, id }) => [registrationId, id]));
}

/** One row for each membership, so someone in two of the groups comes twice. */
export const selectMembers = (db: Db, groupIds: string[]): Promise<Member[]> =>
  inChunks(groupIds, (chunk) =>
    members(db)
      .select(['groupId', 'groupMembers.registrationId', 'participants.email', 'users.id as userId'])
      .where('groupId', 'in', chunk)
      .execute(),
  );

export function selectMemberPage(
  db: Db,
  groupId: string,
  { q, after, limit }: { q?: string; after?: string; limit: number },
): Promise<GroupMember[]> {
  let query = members(db)
    .select('participants.email')
    .select((row) =>
      row.fn
        .coalesce(row.fn<string | null>('nullif', ['displayName', row.val('')]), 'participants.name')
        .as('name'),
    )
    .where('groupId', '=', groupId);
  if (after) query = query.where('participants.email', '>', after);
  if (q) {
    const columns = ['participants.email', 'participants.name', 'displayName'] as const;
    query = query.where((row) =>
      row.or(columns.map((column) => contains(row.fn<string>('lower', [column]), q.toLowerCase()))),
    );
  }
  return query.orderBy('participants.email').limit(limit).execute();
}

export async function selectRegistrationIds(db: Db, emails: string[]): Promise<Map<string, string>> {
  const rows = await inChunks([...new Set(emails)], (chunk) =>
    db.selectFrom('participants').select(['email', 'registrationId']).where('email', 'in', chunk).execute(),
  );
  return new Map(rows.map(({ email, registrationId }) => [email, registrationId]));
}

/** The memberships of these registrations that only a participant list gave. */
export const selectListedMemberships = (db: Db, registrationIds: string[]): Promise<Membership[]> =>
  inChunks(registrationIds, (chunk) =>
    db
      .selectFrom('groupMembers')
      .select(['groupId', 'registrationId'])
      .where('listed', '=', 1)
      .where('registrationId', 'in', chunk)
      .execute(),
  );

/** Keeps a later participant list from ending these memberships. */
export async function markUnlisted(tx: Tx, rows: Membership[]): Promise<void> {
  for (const [groupId, kept] of groupBy(rows, (row) => row.groupId))
    for (const ids of chunks(kept.map(({ registrationId }) => registrationId)))
      await tx
        .updateTable('groupMembers')
        .set({ listed: 0 })
        .where('groupId', '=', groupId)
        .where('registrationId', 'in', ids)
        .where('listed', '=', 1)
        .execute();
}

/** Gives those that were new. */
export const insertMemberships = (tx: Tx, rows: NewMembership[]): Promise<Membership[]> =>
  inChunks(rows, (chunk) =>
    tx
      .insertInto('groupMembers')
      .values(
        chunk.map(({ groupId, registrationId, listed = false }) => ({
          groupId,
          registrationId,
          listed: toBit(listed),
        })),
      )
      .onConflict((clash) => clash.doNothing())
      .returningAll()
      .execute(),
  );

/** Gives those that were there. */
export async function deleteMemberships(tx: Tx, rows: Membership[]): Promise<Membership[]> {
  const deleted: Membership[][] = [];
  for (const [groupId, leaving] of groupBy(rows, (row) => row.groupId)) {
    const ids = leaving.map(({ registrationId }) => registrationId);
    deleted.push(
      await inChunks(ids, (chunk) =>
        tx
          .deleteFrom('groupMembers')
          .where('groupId', '=', groupId)
          .where('registrationId', 'in', chunk)
          .returningAll()
          .execute(),
      ),
    );
  }
  return deleted.flat();
}
