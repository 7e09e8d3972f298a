import type { Bookmark, LostBookmark } from '@core/types/api/agenda';
import { notFound } from '@core/types/errors';
import { toIso } from '@core/utils/time/forum-time';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import { groupBy } from '../../utils/collections/group-by';
import { notifiable } from './audience.service';
import {
  deleteBookmark,
  insertBookmarks,
  raiseSeenVersion,
  selectAllBookmarks,
  selectBookmarkers,
  selectBookmarks,
  selectLostBookmarks,
  selectVersion,
} from './bookmarks.queries';
import { sessionFollowers } from './programme.extension-points';
import { selectListedSessions } from './sessions.queries';
import { canSee, canSeeRow, requireSeenOrWait, viewOf, viewOfUser } from './visibility.service';
import { plannedBookmarks } from './planned-bookmarks.service';

/** The bookmarkers and other followers who are told of a change, for each session that has any. */
export async function bookmarkersToNotify(
  ctx: Context,
  db: Db,
  sessionIds: string[],
): Promise<Map<string, string[]>> {
  let pairs = await selectBookmarkers(db, sessionIds);
  for (const find of sessionFollowers.handlers(ctx)) pairs = pairs.concat(await find(db, sessionIds));
  const bySession = groupBy(await notifiable(db, pairs), ({ sessionId }) => sessionId);
  return new Map(
    [...bySession].map(([id, people]) => [id, [...new Set(people.map(({ userId }) => userId))]]),
  );
}

export async function listBookmarks(ctx: Context, actor: Actor): Promise<Bookmark[]> {
  const { id, viewingAs } = actor;
  const [view, bookmarks] = await Promise.all([
    viewOf(ctx, actor),
    viewingAs ? plannedBookmarks(ctx.db, id, viewingAs) : selectAllBookmarks(ctx.db, id),
  ]);
  return bookmarks.filter(({ sessionId }) => canSee(view, sessionId));
}

export async function listLostBookmarks(ctx: Context, actor: Actor): Promise<LostBookmark[]> {
  const view = await viewOf(ctx, actor);
  return (await selectLostBookmarks(ctx.db, actor.id)).filter(({ sessionId, groupIds }) =>
    canSeeRow(view, sessionId, groupIds),
  );
}

const tellDevices = (
  ctx: Context,
  tx: Tx,
  actor: Actor,
  sessionId: string,
  bookmark: Bookmark | null,
): void =>
  tx.afterCommit(() => ctx.realtime.toUsers([actor.id], 'bookmark:changed', { sessionId, bookmark }));

/** The seen version never decreases or exceeds the session's version, so queued writes can arrive in any order. */
export async function saveBookmark(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  { seenVersion, add }: { seenVersion?: number; add: boolean },
): Promise<Bookmark> {
  await requireSeenOrWait(ctx, actor, sessionId);
  return ctx.write(async (tx) => {
    const version = await selectVersion(tx, sessionId);
    if (version === undefined) throw notFound('session');
    const seen = Math.min(seenVersion ?? version, version);
    if (add)
      await insertBookmarks(tx, [
        { userId: actor.id, sessionId, createdAt: ctx.clock.now(), seenVersion: seen },
      ]);
    if (seenVersion !== undefined) await raiseSeenVersion(tx, actor.id, sessionId, seen);
    const [bookmark] = await selectBookmarks(tx, actor.id, sessionId);
    if (!bookmark) throw notFound('bookmark');
    tellDevices(ctx, tx, actor, sessionId, bookmark);
    return bookmark;
  });
}

export function removeBookmark(ctx: Context, actor: Actor, sessionId: string): Promise<void> {
  return ctx.write(async (tx) => {
    await deleteBookmark(tx, actor.id, sessionId);
    tellDevices(ctx, tx, actor, sessionId, null);
  });
}

export async function exportBookmarks(ctx: Context, userId: string): Promise<object[]> {
  const bookmarks = await selectBookmarks(ctx.db, userId);
  const listed = await selectListedSessions(
    ctx.db,
    bookmarks.map(({ sessionId }) => sessionId),
    await viewOfUser(ctx, userId),
  );
  const sessions = new Map(listed.map(({ id, title, start }) => [id, { title, start: toIso(start) }]));
  return bookmarks.map((bookmark) => ({ ...bookmark, ...sessions.get(bookmark.sessionId) }));
}
