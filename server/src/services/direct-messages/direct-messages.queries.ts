import { sql } from 'kysely';
import { batchedRead } from '../../lib/db/batched-read';
import { inChunks } from '../../lib/db/bulk';
import type { Db, Tx } from '../../types/database';
import type { DirectMessageRow } from '../../types/tables/direct-messages';
import { pairOf } from '../../utils/directory/pair';

export const selectMessage = (db: Db, id: string): Promise<DirectMessageRow | undefined> =>
  db.selectFrom('directMessages').selectAll().where('id', '=', id).executeTakeFirst();

export async function hasSent(db: Db, fromUserId: string, toUserId: string, text: string): Promise<boolean> {
  const found = await db
    .selectFrom('directMessages')
    .select('id')
    .where('pair', '=', pairOf(fromUserId, toUserId))
    .where('fromUserId', '=', fromUserId)
    .where('text', '=', text)
    .limit(1)
    .execute();
  return found.length > 0;
}

/** Newest first. */
export function selectPage(
  db: Db,
  pair: string,
  before: number | undefined,
  limit: number,
): Promise<DirectMessageRow[]> {
  const page = db
    .selectFrom('directMessages')
    .selectAll()
    .where('pair', '=', pair)
    .orderBy('seq', 'desc')
    .limit(limit);
  return (before ? page.where('seq', '<', before) : page).execute();
}

/** Each conversation's last message, the latest first. */
export const selectInbox = batchedRead(
  (db, userIds) =>
    db
      .selectFrom('conversations')
      .innerJoin('directMessages as last', (join) =>
        join.onRef('last.pair', '=', 'conversations.pair').onRef('last.seq', '=', 'conversations.lastSeq'),
      )
      .selectAll('last')
      .select(['userId', 'otherId'])
      .select(({ selectFrom }) =>
        selectFrom('directMessages as unread')
          .select(sql<number>`count(*)`.as('count'))
          .whereRef('unread.pair', '=', 'conversations.pair')
          .whereRef('unread.seq', '>', 'conversations.readSeq')
          .whereRef('unread.fromUserId', '!=', 'conversations.userId')
          .as('unread'),
      )
      .where('userId', 'in', userIds)
      .orderBy('last.createdAt', 'desc')
      .orderBy('last.id')
      .execute(),
  ({ userId }) => [userId],
);

/** The last `seq` of each of these people's conversations, by pair. */
export async function selectLastSeqs(db: Db, userIds: string[]): Promise<Map<string, number>> {
  const rows = await inChunks(userIds, (chunk) =>
    db.selectFrom('conversations').select(['pair', 'lastSeq']).where('userId', 'in', chunk).execute(),
  );
  return new Map(rows.map(({ pair, lastSeq }) => [pair, lastSeq]));
}

/** Each conversation's messages must be in order. */
export async function insertMessages(tx: Tx, messages: DirectMessageRow[]): Promise<void> {
  await inChunks(messages, (chunk) => tx.insertInto('directMessages').values(chunk).execute());
  const latest = new Map(messages.map((message) => [message.pair, message]));
  const sides = [...latest.values()].flatMap(({ pair, seq: lastSeq, fromUserId, toUserId }) => [
    { userId: fromUserId, otherId: toUserId, pair, lastSeq },
    { userId: toUserId, otherId: fromUserId, pair, lastSeq },
  ]);
  await inChunks(sides, (chunk) =>
    tx
      .insertInto('conversations')
      .values(chunk)
      .onConflict((clash) =>
        clash.columns(['userId', 'otherId']).doUpdateSet(({ ref }) => ({ lastSeq: ref('excluded.lastSeq') })),
      )
      .execute(),
  );
}

/** The mark never moves back, or past the last message. */
export async function raiseReadSeq(tx: Tx, userId: string, otherId: string, upTo: number): Promise<void> {
  await tx
    .updateTable('conversations')
    .set({ readSeq: sql`case when "lastSeq" < ${upTo} then "lastSeq" else ${upTo} end` })
    .where('userId', '=', userId)
    .where('otherId', '=', otherId)
    .where('readSeq', '<', upTo)
    .execute();
}

/** Those of these messages that are unread, and that no other unread one came before within `quiet` ms. */
export const selectFirstUnread = (
  db: Db,
  ids: string[],
  quiet: number,
): Promise<Pick<DirectMessageRow, 'fromUserId' | 'toUserId'>[]> =>
  inChunks(ids, (chunk) =>
    db
      .selectFrom('directMessages as message')
      .innerJoin('conversations', (join) =>
        join.onRef('userId', '=', 'message.toUserId').onRef('otherId', '=', 'message.fromUserId'),
      )
      .select(['message.fromUserId', 'message.toUserId'])
      .where('message.id', 'in', chunk)
      .whereRef('message.seq', '>', 'readSeq')
      .where(({ eb, exists, not, selectFrom }) =>
        not(
          exists(
            selectFrom('directMessages as earlier')
              .select('earlier.id')
              .whereRef('earlier.pair', '=', 'message.pair')
              .whereRef('earlier.seq', '>', 'readSeq')
              .whereRef('earlier.seq', '<', 'message.seq')
              .whereRef('earlier.fromUserId', '!=', 'message.toUserId')
              .where('earlier.createdAt', '>', eb('message.createdAt', '-', quiet)),
          ),
        ),
      )
      .execute(),
  );
