import { inChunks } from '../../lib/db/bulk';
import type { Db } from '../../types/database';
import type { SeatAddressee } from '../../types/seats';
import type { SeatRow } from '../../types/tables/seats';

type HolderRow = SeatRow & { email: string; displayName: string; organisation: string | null };

/** The seated first, each part in the order in which people asked. */
export const selectHolders = (db: Db, sessionId: string): Promise<HolderRow[]> =>
  db
    .selectFrom('seats')
    .innerJoin('users', 'users.id', 'seats.userId')
    .selectAll('seats')
    .select(['email', 'displayName', 'organisation'])
    .where('sessionId', '=', sessionId)
    .orderBy('state')
    .orderBy('turn')
    .execute();

export async function selectUserId(db: Db, email: string): Promise<string | undefined> {
  return (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())?.id;
}

export const selectAddressees = (db: Db, userIds: string[]): Promise<SeatAddressee[]> =>
  inChunks(userIds, (chunk) =>
    db.selectFrom('users').select(['id', 'email', 'locale']).where('id', 'in', chunk).execute(),
  );

export async function selectSuspended(db: Db, userIds: string[]): Promise<string[]> {
  const suspended = db
    .selectFrom('users')
    .innerJoin('suspensions', 'suspensions.email', 'users.email')
    .select('users.id');
  const rows = await inChunks(userIds, (chunk) => suspended.where('users.id', 'in', chunk).execute());
  return rows.map(({ id }) => id);
}
