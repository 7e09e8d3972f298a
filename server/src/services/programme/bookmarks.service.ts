import type { Bookmark, LostBookmark } from '@core/types/api/agenda';
import { notFound, Refusal } from '@core/types/errors';
import { toIso } from '@core/utils/time/forum-time';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import { seesAgenda } from './agenda-access.service';
import {
  deleteBookmark,
  insertBookmarks,
  raiseSeenVersion,
  selectBookmarks,
  selectLostBookmarks,
  selectVersion,
} from './bookmarks.queries';
import { selectListedSessions, selectRestrictedAudience } from './sessions.queries';

export { selectBookmarkers as readBookmarkers } from './bookmarks.queries';

export async function listBookmarks(ctx: Context, actor: Actor): Promise<Bookmark[]> {
  return (await seesAgenda(ctx, actor)) ? selectBookmarks(ctx.db, actor.id) : [];
}

export async function listLostBookmarks(ctx: Context, actor: Actor): Promise<LostBookmark[]> {
  return (await seesAgenda(ctx, actor)) ? selectLostBookmarks(ctx.db, actor.id) : [];
}

/** With `retryAfter`, so that a phone keeps its star until the agenda is back. */
const heldBack = (): Refusal =>
  new Refusal(404, 'not_found', 'The agenda is not published at the moment.', { retryAfter: 60 });

const tellDevices = (
  ctx: Context,
  tx: Tx,
  actor: Actor,
  sessionId: string,
  bookmark: Bookmark | null,
): void =>
  tx.afterCommit(() => ctx.realtime.toUsers([actor.id], 'bookmark:changed', { sessionId, bookmark }));

/** What was seen never goes back, nor past the session's own version, so a queue may be replayed in any order. */
export async function saveBookmark(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  { seenVersion, add }: { seenVersion?: number; add: boolean },
): Promise<Bookmark> {
  if (!(await seesAgenda(ctx, actor))) throw heldBack();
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
  const audience = await selectRestrictedAudience(ctx.db);
  if (audience && !audience.includes(userId)) return bookmarks;
  const listed = await selectListedSessions(
    ctx.db,
    bookmarks.map(({ sessionId }) => sessionId),
  );
  const sessions = new Map(listed.map(({ id, title, start }) => [id, { title, start: toIso(start) }]));
  return bookmarks.map((bookmark) => ({ ...bookmark, ...sessions.get(bookmark.sessionId) }));
}
