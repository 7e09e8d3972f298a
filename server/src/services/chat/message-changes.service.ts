import type { ReviewedMessage, SeenMessage } from '@core/types/api/chat';
import { forbidden, invalid, notFound } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { requireAsSeen, requireMayReview } from '../../guards/moderation';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import { groupBy } from '../../utils/collections/group-by';
import { reportedBy, withdrawn, type Transition } from '../../utils/live/message-states';
import {
  lockLiveSettings,
  moderatedSession,
  signalLive,
  tellPerson,
  visibleSession,
} from '../live-session/live-sessions.service';
import { toModerated } from './chat-reads.service';
import {
  countReporters,
  insertReport,
  selectMessage,
  selectSentBy,
  updateMessage,
  type MessageRow,
} from './messages.queries';

async function getMessage(db: Db, id: string): Promise<MessageRow> {
  const message = await selectMessage(db, id);
  if (!message) throw notFound('message');
  return message;
}

/** Changes the state of one session's messages. Each that is shown or hidden gets the discussion's next revision. */
async function move(
  ctx: Context,
  tx: Tx,
  sessionId: string,
  ids: string[],
  transition: Transition,
): Promise<void> {
  const settings = await lockLiveSettings(tx, sessionId);
  let { chatRev } = settings;
  for (const id of ids) {
    const before = await getMessage(tx, id);
    const columns = transition(before);
    const flips = (before.state === 'visible') !== ((columns.state ?? before.state) === 'visible');
    const rev = flips ? ++chatRev : before.rev;
    // A held message joins the discussion at its end, where people are reading.
    await updateMessage(tx, id, { ...columns, rev, seq: before.rev === null && rev ? rev : before.seq });
    if ([before.state, columns.state].some((state) => state === 'held' || state === 'hidden'))
      tellPerson(ctx, tx, before.userId, sessionId);
  }
  const seen = chatRev > settings.chatRev;
  if (seen) await lockLiveSettings(tx, sessionId, { chatRev });
  await signalLive(ctx, tx, sessionId, { moderation: [], ...(seen && { chat: [] }) });
}

export async function reportMessage(ctx: Context, actor: Actor, id: string): Promise<void> {
  const { sessionId, userId, rev } = await getMessage(ctx.db, id);
  await visibleSession(ctx, actor, sessionId);
  if (userId === actor.id) throw invalid(phrase('refusal.reportOwn'));
  if (rev === null) throw notFound('message');
  await ctx.write(async (tx) => {
    await lockLiveSettings(tx, sessionId);
    const first = await insertReport(tx, {
      messageId: id,
      reporterEmail: actor.email,
      createdAt: ctx.clock.now(),
    });
    if (first) await move(ctx, tx, sessionId, [id], reportedBy(await countReporters(tx, id)));
  });
}

export async function deleteMessage(ctx: Context, actor: Actor, id: string): Promise<void> {
  const { sessionId, userId } = await getMessage(ctx.db, id);
  if (userId !== actor.id) throw forbidden(phrase('refusal.messageAuthorOnly'));
  await ctx.write((tx) => move(ctx, tx, sessionId, [id], withdrawn));
}

export async function reviewMessage(
  ctx: Context,
  actor: Actor,
  id: string,
  verdict: Transition,
  { seenState, seenNeedsReview }: SeenMessage,
): Promise<ReviewedMessage> {
  const { sessionId } = await getMessage(ctx.db, id);
  await moderatedSession(ctx, actor, sessionId);
  return ctx.write(async (tx) => {
    await lockLiveSettings(tx, sessionId);
    const row = await getMessage(tx, id);
    const [before, after] = [toModerated(row), toModerated({ ...row, ...verdict(row) })];
    requireMayReview(actor, before);
    requireAsSeen('message', {
      seen: seenState,
      current: before.state,
      wanted: before.state === 'deleted' ? undefined : after.state,
    });
    if (before.state !== after.state)
      requireAsSeen('message', { seen: seenNeedsReview, current: before.needsReview });
    await move(ctx, tx, sessionId, [id], verdict);
    return { ...toModerated(await getMessage(tx, id)), before };
  });
}

export async function withdrawMessagesOf(ctx: Context, tx: Tx, userId: string): Promise<void> {
  for (const [sessionId, messages] of groupBy(
    await selectSentBy(tx, userId),
    (message) => message.sessionId,
  )) {
    await move(
      ctx,
      tx,
      sessionId,
      messages.map(({ id }) => id),
      withdrawn,
    );
  }
}
