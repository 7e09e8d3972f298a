import { batchedRead } from '../../lib/db/batched-read';
import type { Db, Tx } from '../../types/database';
import type { PartnersTables } from '../../types/tables/partners';

type Post = PartnersTables['partnerStaff'];

export interface StaffRow extends Post {
  email: string;
  listedName: string | null;
  /** These two are null before the first sign-in. */
  userId: string | null;
  displayName: string | null;
}

export const selectStaff = batchedRead<StaffRow>(
  (db, partnerIds) =>
    db
      .selectFrom('partnerStaff')
      .innerJoin('participants', 'participants.registrationId', 'partnerStaff.registrationId')
      .leftJoin('users', 'users.email', 'participants.email')
      .selectAll('partnerStaff')
      .select(['participants.email', 'name as listedName', 'users.id as userId', 'displayName'])
      .where('partnerId', 'in', partnerIds)
      .orderBy('participants.email')
      .execute(),
  ({ partnerId }) => [partnerId],
);

const readPosts = batchedRead<Post>(
  (db, ids) =>
    db
      .selectFrom('partnerStaff')
      .selectAll()
      .where('registrationId', 'in', ids)
      .orderBy('partnerId')
      .execute(),
  ({ registrationId }) => [registrationId],
);

/** The ids of the partners whose staff this person is on. */
export const selectStaffOf = async (db: Db, registrationId: string): Promise<string[]> =>
  (await readPosts(db, [registrationId])).map(({ partnerId }) => partnerId);

export async function selectRegistrationId(db: Db, email: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('participants')
    .select('registrationId')
    .where('email', '=', email)
    .executeTakeFirst();
  return row?.registrationId;
}

export async function insertPost(tx: Tx, post: Post): Promise<void> {
  await tx.insertInto('partnerStaff').values(post).execute();
}

export async function deletePost(tx: Tx, { partnerId, registrationId }: Post): Promise<void> {
  await tx
    .deleteFrom('partnerStaff')
    .where('partnerId', '=', partnerId)
    .where('registrationId', '=', registrationId)
    .execute();
}

export function selectEmployers(db: Db, userId: string): Promise<{ partner: string }[]> {
  return db
    .selectFrom('users')
    .innerJoin('participants', 'participants.email', 'users.email')
    .innerJoin('partnerStaff', 'partnerStaff.registrationId', 'participants.registrationId')
    .innerJoin('partners', 'partners.id', 'partnerId')
    .select('partners.name as partner')
    .where('users.id', '=', userId)
    .execute();
}
