import type { SelectQueryBuilder } from 'kysely';
import type { BlocksBetween } from '../../guards/not-blocked';
import type { Db, Tables, Tx } from '../../types/database';
import type { PeopleTables } from '../../types/tables/people';

/** A block names an address, so that it outlasts the account. This joins the account that has it now. */
const blocksOfUsers = (db: Db): SelectQueryBuilder<Tables, 'blocks' | 'users', object> =>
  db.selectFrom('blocks').innerJoin('users', 'users.email', 'blocks.blockedEmail');

export async function selectBlocksBetween(db: Db, myId: string, theirId: string): Promise<BlocksBetween> {
  const rows = await blocksOfUsers(db)
    .select('blockerId')
    .where('blockerId', 'in', [myId, theirId])
    .where('users.id', 'in', [myId, theirId])
    .execute();
  return {
    byMe: rows.some(({ blockerId }) => blockerId === myId),
    byThem: rows.some(({ blockerId }) => blockerId === theirId),
  };
}

/** Those of `ids` who have blocked this person. */
export async function selectBlockers(db: Db, blockedId: string, ids: string[]): Promise<string[]> {
  const rows = await blocksOfUsers(db)
    .select('blockerId')
    .where('blockerId', 'in', ids)
    .where('users.id', '=', blockedId)
    .execute();
  return rows.map(({ blockerId }) => blockerId);
}

export const selectBlocked = (
  db: Db,
  blockerId: string,
): Promise<{ id: string; displayName: string; createdAt: number }[]> =>
  blocksOfUsers(db)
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
