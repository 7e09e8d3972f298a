import type { Bookmark } from '@core/types/api/agenda';
import type { BookmarkIntent, BookmarkQueue } from '../types/agenda';

/** The last intent wins, but having seen a session does not stand in for an unsent star. */
export function withIntent(queue: BookmarkQueue, sessionId: string, intent: BookmarkIntent): BookmarkQueue {
  const stillAdding = intent.kind === 'see' && queue[sessionId]?.kind === 'add';
  return { ...queue, [sessionId]: stillAdding ? { ...intent, kind: 'add' } : intent };
}

/** The version seen of each bookmarked session, with the queue laid over what the server confirmed. */
export function seenVersions(confirmed: readonly Bookmark[], queue: BookmarkQueue): Map<string, string> {
  const seen = new Map(confirmed.map(({ sessionId, seenVersion }) => [sessionId, seenVersion]));
  for (const [sessionId, intent] of Object.entries(queue)) {
    const before = seen.get(sessionId);
    if (intent.kind === 'remove') seen.delete(sessionId);
    else if (before ? before < intent.seenVersion : intent.kind === 'add')
      seen.set(sessionId, intent.seenVersion);
  }
  return seen;
}
