import { batchedRead } from '../../lib/db/batched-read';
import type { Db, Tx } from '../../types/database';
import type { ConnectionRow } from '../../types/tables/directory';
import { pairOf } from '../../utils/directory/pair';

export const selectBetween = (db: Db, one: string, other: string): Promise<ConnectionRow | undefined> =>
  db.selectFrom('connections').selectAll().where('pair', '=', pairOf(one, other)).executeTakeFirst();

export const selectConnection = (db: Db, id: string): Promise<ConnectionRow | undefined> =>
  db.selectFrom('connections').selectAll().where('id', '=', id).executeTakeFirst();

const readConnections = batchedRead(
  (db, userIds) =>
    db
      .selectFrom('connections')
      .selectAll()
      .where((row) => row.or([row('fromUserId', 'in', userIds), row('toUserId', 'in', userIds)]))
      .orderBy('createdAt', 'desc')
      .orderBy('id')
      .execute(),
  ({ fromUserId, toUserId }) => [fromUserId, toUserId],
);

export const selectConnectionsOf = (db: Db, userId: string): Promise<ConnectionRow[]> =>
  readConnections(db, [userId]);

const readPairs = batchedRead(
  (db, pairs) =>
    db
      .selectFrom('connections')
      .select(['pair', 'fromUserId', 'toUserId', 'state'])
      .where('pair', 'in', pairs)
      .execute(),
  ({ pair }) => [pair],
);

/** Those of `ids` who are connected to the viewer or sent them a request. The viewer's own requests do not count. */
export async function selectAcquainted(db: Db, viewerId: string, ids: string[]): Promise<string[]> {
  const rows = await readPairs(
    db,
    ids.map((id) => pairOf(viewerId, id)),
  );
  return rows
    .filter(({ state, toUserId }) => state === 'accepted' || (state === 'pending' && toUserId === viewerId))
    .map((row) => otherOf(row, viewerId));
}

export const otherOf = (row: Pick<ConnectionRow, 'fromUserId' | 'toUserId'>, userId: string): string =>
  row.fromUserId === userId ? row.toUserId : row.fromUserId;

export async function countOpenRequests(db: Db, fromUserId: string): Promise<number> {
  const { total } = await db
    .selectFrom('connections')
    .select(({ fn }) => fn.countAll().as('total'))
    .where('fromUserId', '=', fromUserId)
    .where('state', '=', 'pending')
    .executeTakeFirstOrThrow();
  return Number(total);
}

export const insertConnection = (tx: Tx, row: Omit<ConnectionRow, 'pair'>): Promise<ConnectionRow> =>
  tx
    .insertInto('connections')
    .values({ ...row, pair: pairOf(row.fromUserId, row.toUserId) })
    .returningAll()
    .executeTakeFirstOrThrow();

export const updateState = (
  tx: Tx,
  id: string,
  state: ConnectionRow['state'],
  respondedAt: number,
): Promise<ConnectionRow> =>
  tx
    .updateTable('connections')
    .set({ state, respondedAt })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Returns whether a row was deleted. */
export async function deleteBetween(tx: Tx, one: string, other: string): Promise<boolean> {
  const result = await tx.deleteFrom('connections').where('pair', '=', pairOf(one, other)).executeTakeFirst();
  return result.numDeletedRows > 0;
}
