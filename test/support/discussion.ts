import { newId } from '../../server/src/lib/crypto/ids';
import { insertMessages, type NewMessageRow } from '../../server/src/services/chat/messages.queries';
import { lockLiveSettings } from '../../server/src/services/live-session/live-sessions.service';
import { chunks } from '../../server/src/utils/collections/chunks';
import type { Person, TestForum } from './forum';

/** A discussion's history, `Message 1.` onwards in varied lengths. Add it before anyone joins the session. */
export function addHistory(forum: TestForum, sessionId: string, authors: Person[], count: number) {
  const rows = Array.from({ length: count }, (_, index): NewMessageRow => {
    const seq = index + 1;
    const text = `Message ${seq}.${' And some more words to wrap.'.repeat((seq * 7) % 5)}`;
    const [userId, createdAt] = [
      authors[index % authors.length]!.id,
      forum.clock.now() - (count - index) * 100,
    ];
    return {
      id: newId(),
      sessionId,
      userId,
      text,
      seq,
      rev: seq,
      state: 'visible',
      needsReview: 0,
      createdAt,
    };
  });
  return forum.ctx.write(async (tx) => {
    for (const chunk of chunks(rows)) await insertMessages(tx, chunk);
    await lockLiveSettings(tx, sessionId, { chatRev: count });
  });
}
