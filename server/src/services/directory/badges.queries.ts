import { batchedRead } from '../../lib/db/batched-read';
import type { Db, Tx } from '../../types/database';

const readBadges = batchedRead(
  (db, userIds) => db.selectFrom('badges').selectAll().where('userId', 'in', userIds).execute(),
  ({ userId }) => [userId],
);

export async function selectCode(db: Db, userId: string): Promise<string | undefined> {
  return (await readBadges(db, [userId]))[0]?.code;
}

/** Stores `code` unless the person has one, and gives the stored one. */
export async function keepCode(tx: Tx, userId: string, code: string): Promise<string> {
  const badge = await tx
    .insertInto('badges')
    .values({ userId, code })
    .onConflict((clash) => clash.column('userId').doUpdateSet({ userId }))
    .returning('code')
    .executeTakeFirstOrThrow();
  return badge.code;
}

export async function deleteBadge(tx: Tx, userId: string): Promise<void> {
  await tx.deleteFrom('badges').where('userId', '=', userId).execute();
  await tx.deleteFrom('badgeScans').where('ownerId', '=', userId).execute();
}

export async function selectOwner(db: Db, code: string): Promise<string | undefined> {
  return (await db.selectFrom('badges').select('userId').where('code', '=', code).executeTakeFirst())?.userId;
}

export async function insertScan(tx: Tx, viewerId: string, ownerId: string): Promise<void> {
  await tx
    .insertInto('badgeScans')
    .values({ viewerId, ownerId })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

const readScans = batchedRead(
  (db, viewerIds) => db.selectFrom('badgeScans').selectAll().where('viewerId', 'in', viewerIds).execute(),
  ({ viewerId }) => [viewerId],
);

/** Those of `ids` whose badge the viewer scanned. */
export async function selectScanned(db: Db, viewerId: string, ids: string[]): Promise<string[]> {
  const scanned = new Set((await readScans(db, [viewerId])).map(({ ownerId }) => ownerId));
  return ids.filter((id) => scanned.has(id));
}
