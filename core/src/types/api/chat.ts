import * as z from 'zod';
import type { ClientEvents, Endpoints } from '../endpoint';
import { id, instant, requiredText } from '../fields';
import { TEXT_LIMITS } from '../limits/common';
import { LIVE_LIMITS } from '../limits/live';
import { resendable } from '../resendable';

export const chatMessage = z.object({
  id: z.string(),
  sessionId: z.string(),
  /** Its place in the session's discussion: rising, with gaps. */
  seq: z.number(),
  userId: z.string(),
  authorName: z.string(),
  text: z.string(),
  /** As it was sent, so that the sender's device knows its own message when it comes back. */
  clientId: z.string().nullable(),
  createdAt: instant,
});
export type ChatMessage = z.infer<typeof chatMessage>;

/**
 * - `held`: caught by the word list, and never shown so far.
 * - `hidden`: by a moderator, or by reports.
 * - `deleted`: by its author, or with their account. A reported one keeps its text until it is reviewed.
 */
export const messageState = z.enum(['visible', 'held', 'hidden', 'deleted']);
export type MessageState = z.infer<typeof messageState>;

/** A message as moderators see it. */
export const moderatedMessage = chatMessage.extend({
  /** `null` once the author's account is gone. */
  userId: z.string().nullable(),
  state: messageState,
  hidden: z.boolean(),
  reportCount: z.number(),
  needsReview: z.boolean(),
  /** A moderator has kept or restored it, so reports no longer hide it. */
  kept: z.boolean(),
});
export type ModeratedMessage = z.infer<typeof moderatedMessage>;

const standing = moderatedMessage.pick({ state: true, needsReview: true, kept: true });
export type MessageStanding = z.infer<typeof standing>;

/** `before` is what `POST /messages/:id/undo` takes. */
export const reviewedMessage = moderatedMessage.extend({ before: standing });
export type ReviewedMessage = z.infer<typeof reviewedMessage>;

/** What the moderator's screen showed. If the message has changed since, the answer is 409 `already_decided`. */
const seenMessage = z.object({ seenState: messageState, seenNeedsReview: z.boolean() }).partial();
export type SeenMessage = z.infer<typeof seenMessage>;

export const mute = z.object({ userId: z.string(), displayName: z.string(), createdAt: instant });
export type Mute = z.infer<typeof mute>;

/** Oldest first. */
export const messagePage = z.object({ messages: z.array(chatMessage), hasEarlier: z.boolean() });
export type MessagePage = z.infer<typeof messagePage>;

export const newMessage = z.object({
  sessionId: id,
  text: requiredText(TEXT_LIMITS.chatMessage),
  /** Random, and the same on a retry, so that the message is stored once. */
  ...resendable,
});
export type NewMessage = z.infer<typeof newMessage>;

export const position = z.coerce.number<number>().int().min(0).max(2_000_000_000);

export const chatApi = {
  'GET /messages': {
    summary: 'Visible messages before a `seq`, or the latest; oldest first. A short page is the first',
    access: 'user',
    costly: true,
    query: z.object({
      sessionId: id,
      before: position.optional(),
      limit: position.min(1).max(LIVE_LIMITS.largestMessagePage).default(LIVE_LIMITS.messagesPerPage),
    }),
    response: z.array(chatMessage),
  },
  'DELETE /messages/:id': { summary: 'Delete my message', access: 'owner' },
  'POST /messages/:id/report': { summary: "Report someone else's message; counts once", access: 'user' },
  'POST /messages/:id/hide': {
    summary: 'Hide a message, which settles its review',
    access: 'moderator',
    body: seenMessage,
    response: reviewedMessage,
  },
  'POST /messages/:id/restore': {
    summary: 'Show a hidden or held message, or keep a reported one; reports never hide it again',
    access: 'moderator',
    body: seenMessage,
    response: reviewedMessage,
  },
  'POST /messages/:id/undo': {
    summary: 'Undo a hide or restore, with the `before` of its answer',
    access: 'moderator',
    body: seenMessage.extend({ before: standing }),
    response: reviewedMessage,
  },
  'PUT /live/:sessionId/mutes/:userId': {
    summary: "Mute a person in this session's discussion; only organisers mute organisers and moderators",
    access: 'moderator',
  },
  'DELETE /live/:sessionId/mutes/:userId': { summary: 'Lift a mute', access: 'moderator' },
} satisfies Endpoints;

export const chatClientEvents = {
  /**
   * Refused as `muted`, as `closed` (outside the live window, or paused), or as `rate_limited` with
   * `retryAfter` (the five seconds, counted from the last acknowledgement, or a channel at its capacity).
   * The message itself comes back in `chat:message`, before or after the acknowledgement, unless `held`.
   */
  'chat:send': {
    summary: 'Send a message to the discussion',
    access: 'user',
    payload: newMessage,
    ack: z.object({ held: z.literal(true).optional() }),
  },
} satisfies ClientEvents;

export interface ChatEvents {
  /** New and restored messages. `rev` is the cursor for the next catch-up. */
  'chat:message': (event: { sessionId: string; messages: ChatMessage[]; rev: number }) => void;
  /** Hidden or deleted. */
  'chat:hidden': (event: { sessionId: string; messageIds: string[] }) => void;
  /** To the person alone, also when the mute is lifted. */
  muted: (event: { sessionId: string; muted: boolean }) => void;
}
