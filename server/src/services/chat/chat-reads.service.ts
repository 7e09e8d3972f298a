import type { ChatMessage, ModeratedMessage } from '@core/types/api/chat';
import type { ChatCatchUp, MyLive } from '@core/types/api/live';
import type { ModerationView, ModerationQueue } from '@core/types/api/moderation';
import { LIVE_LIMITS } from '@core/types/limits/live';
import { toIso } from '@core/utils/time/forum-time';
import { Batches } from '../../lib/concurrency/batches';
import type { Outgoing } from '../../lib/realtime/broadcast';
import { perContext, type Context } from '../../lib/runtime/context';
import type { Db } from '../../types/database';
import { authorName } from '../../utils/live/author-name';
import { groupBy } from '../../utils/collections/group-by';
import { selectByMuted, selectMuted, selectMutes } from './chat-rules.queries';
import {
  selectChanged,
  selectHidden,
  selectReports,
  selectSentBy,
  selectToReview,
  selectUnshown,
  selectVisible,
  type MessageRow,
} from './messages.queries';

export { countToReview } from './messages.queries';

type OwnChat = Pick<MyLive, 'muted' | 'heldMessages' | 'hiddenMessages' | 'reportedIds'>;

function toMessage({
  id,
  sessionId,
  seq,
  userId,
  displayName,
  text,
  clientId,
  createdAt,
}: MessageRow): ChatMessage {
  return {
    ...{ id, sessionId, seq, userId: userId ?? '', authorName: authorName(displayName) },
    ...{ text, clientId, createdAt: toIso(createdAt) },
  };
}

export function toModerated(row: MessageRow): ModeratedMessage {
  const { userId, state, reportCount, needsReview } = row;
  return {
    ...toMessage(row),
    userId,
    state,
    hidden: state !== 'visible',
    reportCount,
    needsReview: needsReview === 1,
    kept: row.restored === 1,
  };
}

export async function messagePage(
  db: Db,
  sessionId: string,
  limit: number,
  before?: number,
): Promise<ChatMessage[]> {
  return (await selectVisible(db, sessionId, limit, before)).reverse().map(toMessage);
}

/** Revisions are given under the lock on the live settings, so none that is committed later can be smaller. */
async function changesSince(
  db: Db,
  sessionId: string,
  since: number,
): Promise<Pick<ChatCatchUp, 'rev' | 'messages' | 'hiddenIds'>> {
  const rows = await selectChanged(db, sessionId, since);
  return {
    rev: rows.at(-1)?.rev ?? since,
    messages: rows.filter(({ state }) => state === 'visible').map(toMessage),
    hiddenIds: rows.filter(({ state }) => state !== 'visible').map(({ id }) => id),
  };
}

/** `rev` is the discussion's revision, read before this call. */
export async function catchUp(db: Db, sessionId: string, rev: number, since?: number): Promise<ChatCatchUp> {
  const { missedMessages, messagesPerPage } = LIVE_LIMITS;
  if (since !== undefined && since <= rev && rev - since <= missedMessages) {
    return { ...(await changesSince(db, sessionId, since)), reset: false, hasEarlier: false };
  }
  const page = await messagePage(db, sessionId, messagesPerPage + 1);
  return {
    rev,
    reset: true,
    messages: page.slice(-messagesPerPage),
    hasEarlier: page.length > messagesPerPage,
    hiddenIds: [],
  };
}

export async function chatEvents(
  db: Db,
  sessionId: string,
  since: number,
): Promise<{ rev: number; events: Outgoing[] }> {
  const { rev, messages, hiddenIds } = await changesSince(db, sessionId, since);
  const events: Outgoing[] = [];
  // The event with the cursor is sent last, so a device that has the cursor has received both events.
  if (hiddenIds.length > 0) events.push(['chat:hidden', { sessionId, messageIds: hiddenIds }]);
  if (messages.length > 0) events.push(['chat:message', { sessionId, messages, rev }]);
  return { rev, events };
}

const ownReads = perContext(
  ({ db }) =>
    new Batches(async (sessionId, userIds: string[]): Promise<OwnChat[]> => {
      const [muted, unshown, reports] = await Promise.all([
        selectMuted(db, sessionId, userIds),
        selectUnshown(db, sessionId, userIds),
        selectReports(db, userIds, sessionId),
      ]);
      const unshownBy = groupBy(unshown, ({ userId, state }) => `${state} ${userId}`);
      const reportsBy = groupBy(reports, ({ userId }) => userId);
      return userIds.map((id) => ({
        muted: muted.has(id),
        heldMessages: (unshownBy.get(`held ${id}`) ?? []).map(toMessage),
        hiddenMessages: (unshownBy.get(`hidden ${id}`) ?? []).map(toMessage),
        reportedIds: (reportsBy.get(id) ?? []).map(({ messageId }) => messageId),
      }));
    }),
);

export const chatOf = (ctx: Context, sessionId: string, userId: string): Promise<OwnChat> =>
  ownReads(ctx).add(sessionId, userId);

/** The oldest of one session, or of all. */
const messagesToReview = async (db: Db, sessionId?: string): Promise<ModeratedMessage[]> =>
  (await selectToReview(db, LIVE_LIMITS.queueItems, sessionId)).map(toModerated);

export async function queuedMessages(db: Db): Promise<ModerationQueue['messages']> {
  const messages = await messagesToReview(db);
  const byMuted = await selectByMuted(
    db,
    messages.map(({ id }) => id),
  );
  return messages.map((message) => ({ ...message, authorMuted: byMuted.has(message.id) }));
}

export async function chatModeration(db: Db, sessionId: string): Promise<Omit<ModerationView, 'polls'>> {
  return {
    toReview: await messagesToReview(db, sessionId),
    hidden: (await selectHidden(db, LIVE_LIMITS.queueItems, sessionId)).map(toModerated),
    mutes: await selectMutes(db, sessionId),
  };
}

export async function exportChat(db: Db, userId: string): Promise<Record<string, unknown>> {
  const sent = (await selectSentBy(db, userId)).filter(({ text }) => text !== '');
  return {
    messages: sent.map(({ sessionId, text, state, createdAt }) => ({
      sessionId,
      text,
      state,
      createdAt: toIso(createdAt),
    })),
  };
}
