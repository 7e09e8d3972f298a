import type { Bookmark } from '@core/types/api/agenda';
import type { BookmarkIntent } from '../../types/agenda';

/** Marking a session as seen keeps its unsent bookmark. */
export const seenIntent = (unsent: BookmarkIntent | undefined, seenVersion: string): BookmarkIntent => ({
  kind: unsent?.kind === 'add' ? 'add' : 'see',
  seenVersion,
});

/** The version seen of each bookmarked session, with unsent intents laid over what the server confirmed. */
export function seenVersions(
  confirmed: readonly Bookmark[],
  unsent: ReadonlyMap<string, BookmarkIntent>,
): Map<string, string> {
  const seen = new Map(confirmed.map(({ sessionId, seenVersion }) => [sessionId, seenVersion]));
  for (const [sessionId, intent] of unsent) {
    const before = seen.get(sessionId);
    if (intent.kind === 'remove') seen.delete(sessionId);
    else if (before ? before < intent.seenVersion : intent.kind === 'add')
      seen.set(sessionId, intent.seenVersion);
  }
  return seen;
}
