import type { Bookmark, LostBookmark } from '@core/types/api/agenda';
import { toIso } from '@core/utils/time/forum-time';
import { batchedRead } from '../../lib/db/batched-read';
import { inChunks } from '../../lib/db/bulk';
import type { Db, Tx } from '../../types/database';
import type { ProgrammeTables } from '../../types/tables/programme';
import { readGroupIds } from '../../utils/db/group-ids-column';

type BookmarkRow = ProgrammeTables['bookmarks'];

const toBookmark = ({ userId, sessionId, createdAt, seenVersion }: BookmarkRow): Bookmark => ({
  userId,
  sessionId,
  createdAt: toIso(createdAt),
  seenVersion: toIso(seenVersion),
});

export async function selectBookmarks(db: Db, userId: string, sessionId?: string): Promise<Bookmark[]> {
  const mine = db.selectFrom('bookmarks').selectAll().where('userId', '=', userId).orderBy('sessionId');
  return (await (sessionId ? mine.where('sessionId', '=', sessionId) : mine).execute()).map(toBookmark);
}

const readBookmarks = batchedRead(
  (db, userIds) =>
    db
      .selectFrom('bookmarks')
      .selectAll()
      .where('userId', 'in', userIds)
      .orderBy('userId')
      .orderBy('sessionId')
      .execute(),
  ({ userId }) => [userId],
);

/** Those of hidden sessions are among them. Everyone who asks at once shares the query. */
export async function selectAllBookmarks(db: Db, userId: string): Promise<Bookmark[]> {
  return (await readBookmarks(db, [userId])).map(toBookmark);
}

export async function selectVersion(db: Db, sessionId: string): Promise<number | undefined> {
  return (await db.selectFrom('sessions').select('updatedAt').where('id', '=', sessionId).executeTakeFirst())
    ?.updatedAt;
}

export async function insertBookmarks(tx: Tx, bookmarks: BookmarkRow[]): Promise<void> {
  await inChunks(bookmarks, (chunk) =>
    tx
      .insertInto('bookmarks')
      .values(chunk)
      .onConflict((clash) => clash.doNothing())
      .execute(),
  );
}

export async function raiseSeenVersion(
  tx: Tx,
  userId: string,
  sessionId: string,
  seenVersion: number,
): Promise<void> {
  await tx
    .updateTable('bookmarks')
    .set({ seenVersion })
    .where('userId', '=', userId)
    .where('sessionId', '=', sessionId)
    .where('seenVersion', '<', seenVersion)
    .execute();
}

export async function deleteBookmark(tx: Tx, userId: string, sessionId: string): Promise<void> {
  await tx.deleteFrom('bookmarks').where('userId', '=', userId).where('sessionId', '=', sessionId).execute();
}

export function selectBookmarkers(
  db: Db,
  sessionIds: string[],
): Promise<{ sessionId: string; userId: string }[]> {
  return inChunks(sessionIds, (chunk) =>
    db.selectFrom('bookmarks').select(['sessionId', 'userId']).where('sessionId', 'in', chunk).execute(),
  );
}

export async function countBookmarkers(db: Db, sessionId: string): Promise<number> {
  const { count } = await db
    .selectFrom('bookmarks')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('sessionId', '=', sessionId)
    .executeTakeFirstOrThrow();
  return count;
}

/** Call before the sessions are deleted. */
export async function insertLostBookmarks(tx: Tx, sessionIds: string[]): Promise<void> {
  await inChunks(sessionIds, (chunk) =>
    tx
      .insertInto('lostBookmarks')
      .columns(['userId', 'sessionId', 'title', 'start', 'groupIds'])
      .expression(
        tx
          .selectFrom('bookmarks')
          .innerJoin('sessions', 'sessions.id', 'bookmarks.sessionId')
          .select(['userId', 'sessionId', 'title', 'start', 'groupIds'])
          .where('sessionId', 'in', chunk),
      )
      .execute(),
  );
}

const readLostBookmarks = batchedRead(
  (db, userIds) =>
    db
      .selectFrom('lostBookmarks')
      .selectAll()
      .where('userId', 'in', userIds)
      .orderBy('start')
      .orderBy('sessionId')
      .execute(),
  ({ userId }) => [userId],
);

export async function selectLostBookmarks(
  db: Db,
  userId: string,
): Promise<(LostBookmark & { groupIds: string[] })[]> {
  const rows = await readLostBookmarks(db, [userId]);
  return rows.map(({ sessionId, title, start, groupIds }) => ({
    sessionId,
    title,
    start: toIso(start),
    groupIds: readGroupIds(groupIds),
  }));
}

export async function deleteLostBookmarks(tx: Tx, userId: string): Promise<void> {
  await tx.deleteFrom('lostBookmarks').where('userId', '=', userId).execute();
}
