import type { BlocksBetween } from '../../guards/not-blocked';
import { batchedRead } from '../../lib/db/batched-read';
import type { Db, Tx } from '../../types/database';
import type { DirectoryTables } from '../../types/tables/directory';

export interface BlockedRow {
  email: string;
  /** Their account's id, or else that of the last one that they deleted. */
  id: string | null;
  /** `null` while they have no account. */
  displayName: string | null;
  createdAt: number;
}

export async function selectBlocksBetween(db: Db, mine: string, theirs: string): Promise<BlocksBetween> {
  const rows = await db
    .selectFrom('blocks')
    .select('blockerEmail')
    .where('blockerEmail', 'in', [mine, theirs])
    .where('blockedEmail', 'in', [mine, theirs])
    .execute();
  return {
    byMe: rows.some(({ blockerEmail }) => blockerEmail === mine),
    byThem: rows.some(({ blockerEmail }) => blockerEmail === theirs),
  };
}

const readBlockers = batchedRead(
  (db, blockedIds) =>
    db
      .selectFrom('users as blocked')
      .innerJoin('blocks', 'blockedEmail', 'blocked.email')
      .innerJoin('users as blocker', 'blocker.email', 'blockerEmail')
      .select(['blocker.id', 'blocked.id as blockedId'])
      .where('blocked.id', 'in', blockedIds)
      .execute(),
  ({ blockedId }) => [blockedId],
);

/** Those of `ids` who have blocked this person. */
export async function selectBlockers(db: Db, blockedId: string, ids: string[]): Promise<string[]> {
  const blockerIds = new Set(await selectBlockersOfAny(db, [blockedId]));
  return ids.filter((id) => blockerIds.has(id));
}

/** The users who have blocked any of these. */
export async function selectBlockersOfAny(db: Db, blockedIds: string[]): Promise<string[]> {
  const rows = await readBlockers(db, blockedIds);
  return [...new Set(rows.map(({ id }) => id))];
}

const readBlocked = batchedRead(
  (db, blockerEmails) =>
    db
      .selectFrom('blocks')
      .leftJoin('users', 'users.email', 'blockedEmail')
      .select(['blockerEmail', 'blockedEmail as email', 'displayName', 'blocks.createdAt'])
      .select(({ fn, selectFrom }) => {
        const lastDeleted = selectFrom('deletedAccounts')
          .select('deletedAccounts.id')
          .whereRef('deletedAccounts.email', '=', 'blockedEmail')
          .orderBy('deletedAt', 'desc')
          .limit(1);
        return fn.coalesce('users.id', lastDeleted).as('id');
      })
      .where('blockerEmail', 'in', blockerEmails)
      .orderBy('blocks.createdAt', 'desc')
      .orderBy('blockedEmail')
      .execute(),
  ({ blockerEmail }) => [blockerEmail],
);

export const selectBlocked = (db: Db, blockerEmail: string): Promise<BlockedRow[]> =>
  readBlocked(db, [blockerEmail]);

export async function insertBlock(tx: Tx, block: DirectoryTables['blocks']): Promise<void> {
  await tx.insertInto('blocks').values(block).execute();
}

export async function deleteBlock(tx: Tx, blockerEmail: string, blockedEmail: string): Promise<void> {
  await tx
    .deleteFrom('blocks')
    .where('blockerEmail', '=', blockerEmail)
    .where('blockedEmail', '=', blockedEmail)
    .execute();
}
