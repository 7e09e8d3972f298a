import type { NewMessage } from '@core/types/api/chat';
import type { Refusal } from '@core/types/errors';
import { CHAT_INTERVAL } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import { limitKey, type Holder } from '../../guards/limits';
import { notYourTurn, refusalToChat, chatIsBusy } from '../../guards/may-chat';
import { Batches } from '../../lib/concurrency/batches';
import { perContext, type Context } from '../../lib/runtime/context';
import { resetTimes, takeTurns } from '../../lib/db/rate-counters';
import { newId } from '../../lib/crypto/ids';
import { alreadySent, claimReceipts, receiptKey, sendClosed } from '../../lib/sends/receipts';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import type { LiveSession } from '../../types/live';
import type { SendReceipt } from '../../types/tables/sends';
import { toBit } from '../../utils/db/bits';
import { CHAT_BURST, chatBurst, messageCost } from '../../utils/live/channel-pace';
import {
  getSession,
  sessionChannel,
  lockLiveSettings,
  signalLive,
  tellPerson,
} from '../live-session/live-sessions.service';
import { requireSeen } from '../programme/visibility.service';
import { selectMuted } from './chat-rules.queries';
import { heldWordMatcher } from './chat-rules.service';
import { insertMessages, selectResent, type NewMessageRow } from './messages.queries';

interface Draft extends Holder {
  userId: string;
  text: string;
  /** The id that the client sent, or else a generated one, so that every draft has one. */
  clientId: string;
}

interface Receipt {
  held?: true;
}

const turnKey = (draft: Draft): string => limitKey('chat', draft);
const nameOf = ({ userId, clientId }: { userId: string | null; clientId: string | null }): string =>
  `${userId} ${clientId}`;
const receipt = (held: boolean): Receipt => (held ? { held } : {});

interface Admission {
  /** By `nameOf`. A draft that is sent again gets the outcome of the first. */
  outcomes: Map<string, Receipt | Refusal>;
  /** By `nameOf`, the text that is stored. */
  texts: Map<string, string>;
  admitted: Draft[];
  chatRev: number;
  chatFreeAt: number;
}

/** Writes a batch's receipts in one statement, and returns the drafts that their senders have not abandoned. */
async function claimDrafts(tx: Tx, sessionId: string, drafts: Draft[], createdAt: number): Promise<Draft[]> {
  const receipts = drafts.map(({ userId, clientId }) => ({
    ...receiptKey(userId, clientId, `message ${sessionId}`),
    ...{ content: '', madeId: '', createdAt },
  }));
  const claimed = await claimReceipts(tx, receipts);
  return drafts.filter((_draft, index) => claimed.has(receipts[index] as SendReceipt));
}

/** A refused message counts towards neither the sender's rate limit nor the channel's. */
async function admit(ctx: Context, tx: Tx, session: LiveSession, drafts: Draft[]): Promise<Admission> {
  const settings = await lockLiveSettings(tx, session.id);
  const userIds = drafts.map(({ userId }) => userId);
  const resent = await selectResent(
    tx,
    session.id,
    userIds,
    drafts.map(({ clientId }) => clientId),
  );
  const muted = await selectMuted(tx, session.id, userIds);
  const turns = await resetTimes(tx, drafts.map(turnKey), CHAT_INTERVAL, ctx.clock.now());
  const listeners = ctx.realtime.io.sockets.adapter.rooms.get(sessionChannel(session.id))?.size ?? 0;
  const now = ctx.clock.now();

  const outcomes: Admission['outcomes'] = new Map(
    resent.map((row) => [nameOf(row), receipt(row.state === 'held')]),
  );
  const texts = new Map(resent.map((row) => [nameOf(row), row.text]));
  const admitted: Draft[] = [];
  // The upper bound holds if the clock was set back.
  let chatFreeAt = Math.min(Math.max(settings.chatFreeAt, now), now + 2 * CHAT_BURST.longest);
  for (const draft of drafts) {
    if (outcomes.has(nameOf(draft))) continue;
    const facts = {
      paused: settings.chatPaused === 1,
      muted: muted.has(draft.userId),
      nextTurnAt: turns.get(turnKey(draft)) ?? 0,
    };
    const refusal =
      refusalToChat({ session, ...facts }, now) ??
      // Jitter, so that refused senders do not all retry at once.
      (chatFreeAt - now >= chatBurst(listeners) ? chatIsBusy(CHAT_INTERVAL * (0.4 + Math.random())) : null);
    outcomes.set(nameOf(draft), refusal ?? {});
    if (refusal) continue;
    admitted.push(draft);
    turns.set(turnKey(draft), now + CHAT_INTERVAL);
    chatFreeAt += messageCost(Buffer.byteLength(draft.text), listeners);
  }

  // The lock covers one session; the counters settle a race with the same person's message to another.
  const won = await takeTurns(tx, admitted.map(turnKey), CHAT_INTERVAL, now);
  for (const draft of admitted)
    if (!won.has(turnKey(draft))) outcomes.set(nameOf(draft), notYourTurn(CHAT_INTERVAL));
  const inTurn = admitted.filter((draft) => won.has(turnKey(draft)));
  const claimed = await claimDrafts(tx, session.id, inTurn, now);
  for (const draft of inTurn) {
    if (claimed.includes(draft)) texts.set(nameOf(draft), draft.text);
    else outcomes.set(nameOf(draft), sendClosed());
  }
  return {
    outcomes,
    texts,
    admitted: claimed,
    chatRev: settings.chatRev,
    chatFreeAt,
  };
}

async function storeDrafts(ctx: Context, sessionId: string, drafts: Draft[]): Promise<(Receipt | Refusal)[]> {
  const [session, isHeld] = await Promise.all([getSession(ctx, sessionId), heldWordMatcher(ctx)]);
  return ctx.write(async (tx) => {
    const { outcomes, texts, admitted, chatRev, chatFreeAt } = await admit(ctx, tx, session, drafts);
    const rows = admitted.map((draft, index): NewMessageRow => {
      const [seq, held] = [chatRev + index + 1, isHeld(draft.text)];
      outcomes.set(nameOf(draft), receipt(held));
      if (held) tellPerson(ctx, tx, draft.userId, sessionId);
      return {
        ...{ userId: draft.userId, text: draft.text, clientId: draft.clientId },
        ...{ id: newId(), sessionId, seq, createdAt: ctx.clock.now() },
        ...{ state: held ? 'held' : 'visible', rev: held ? null : seq, needsReview: toBit(held) },
      };
    });
    if (rows.length > 0) {
      await insertMessages(tx, rows);
      await lockLiveSettings(tx, sessionId, { chatRev: chatRev + rows.length, chatFreeAt });
      await signalLive(ctx, tx, sessionId, {
        chat: [],
        ...(rows.some((row) => row.needsReview) && { moderation: [] }),
      });
    }
    return drafts.map((draft) => {
      const stored = texts.get(nameOf(draft)) ?? draft.text;
      if (stored === draft.text) return outcomes.get(nameOf(draft)) as Receipt | Refusal;
      return alreadySent(
        stored ? phrase('refusal.messageSent', { text: stored }) : phrase('refusal.messageDeleted'),
      );
    });
  });
}

const postbags = perContext(
  (ctx) => new Batches<Draft, Receipt>((sessionId, drafts) => storeDrafts(ctx, sessionId, drafts)),
);

export async function sendMessage(ctx: Context, actor: Actor, message: NewMessage): Promise<Receipt> {
  const { sessionId, text, clientId = newId() } = message;
  await requireSeen(ctx, actor, sessionId);
  return postbags(ctx).add(sessionId, {
    userId: actor.id,
    registrationId: actor.registrationId,
    text,
    clientId,
  });
}
