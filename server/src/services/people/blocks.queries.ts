import type { BlocksBetween } from '../../guards/not-blocked';
import type { Db, Tx } from '../../types/database';
import type { PeopleTables } from '../../types/tables/people';

export async function selectBlocksBetween(db: Db, myId: string, theirId: string): Promise<BlocksBetween> {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.email', 'blocks.blockedEmail')
    .select('blockerId')
    .where('blockerId', 'in', [myId, theirId])
    .where('users.id', 'in', [myId, theirId])
    .execute();
  return {
    byMe: rows.some(({ blockerId }) => blockerId === myId),
    byThem: rows.some(({ blockerId }) => blockerId === theirId),
  };
}

export const selectBlocked = (
  db: Db,
  blockerId: string,
): Promise<{ id: string; displayName: string; createdAt: number }[]> =>
  db
    .selectFrom('blocks')
    .innerJoin('users', 'users.email', 'blocks.blockedEmail')
    .select(['users.id', 'displayName', 'blocks.createdAt'])
    .where('blockerId', '=', blockerId)
    .orderBy('blocks.createdAt', 'desc')
    .execute();

export async function insertBlock(tx: Tx, block: PeopleTables['blocks']): Promise<void> {
  await tx.insertInto('blocks').values(block).execute();
}

export async function deleteBlock(tx: Tx, blockerId: string, blockedId: string): Promise<void> {
  await tx
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedEmail', 'in', tx.selectFrom('users').select('email').where('id', '=', blockedId))
    .execute();
}
