/*
 * Following a session, on opening it and again on every reconnection:
 *
 * 1. Emit `join`, and from then on set the channel's events aside.
 * 2. Once it is acknowledged, fetch `GET /live/:sessionId`, with `since` = the `chat.rev` held so far,
 *    and `GET /live/:sessionId/me`.
 * 3. Apply the snapshot, then the events set aside, in order, then each event as it comes.
 *
 * The snapshot is no older than the last event that went out before the join, and each event holds the
 * present state of what it names. Applying one twice is therefore harmless, and nothing falls between.
 * `utils/live-state.ts` does the applying.
 */
import * as z from 'zod';
import type { ClientEvents, Endpoints } from '../endpoint';
import { id } from '../fields';
import { chatMessage, messagePage, position } from './chat';
import { moderationApi, moderationClientEvents, type ModerationEvents } from './moderation';
import { poll } from './polls';
import { question, questionState } from './questions';
import { stageApi } from './stage';

export const liveSettings = z.object({
  sessionId: z.string(),
  chatPaused: z.boolean(),
  /** The approved question that a moderator put on stage. */
  stageQuestionId: z.string().nullable(),
});
export type LiveSettings = z.infer<typeof liveSettings>;

export const chatCatchUp = messagePage.extend({
  rev: z.number(),
  /** `messages` is the latest page and replaces what is held. Otherwise it is what changed, and `hasEarlier` says nothing. */
  reset: z.boolean(),
  hiddenIds: z.array(z.string()),
});
export type ChatCatchUp = z.infer<typeof chatCatchUp>;

/** What is the same for everyone in the channel. */
export const liveSnapshot = liveSettings.extend({
  /** Open and closed ones, oldest first. */
  polls: z.array(poll),
  /** Approved and answered ones. */
  questions: z.array(question),
  chat: chatCatchUp,
});
export type LiveSnapshot = z.infer<typeof liveSnapshot>;

/** What is the caller's own. */
export const myLive = z.object({
  moderator: z.boolean(),
  muted: z.boolean(),
  /** My option by poll id. */
  votes: z.record(z.string(), z.string()),
  /** Mine, in every state. */
  questions: z.array(question),
  upvotedIds: z.array(z.string()),
  /** Mine that the word list holds for review. */
  heldMessages: z.array(chatMessage),
  /** Mine that a moderator or reports have hidden. */
  hiddenMessages: z.array(chatMessage),
  reportedIds: z.array(z.string()),
});
export type MyLive = z.infer<typeof myLive>;

export const liveSettingsPatch = z
  .object({
    chatPaused: z.boolean(),
    stageQuestionId: id.nullable(),
    /** What the moderator saw on stage, and as the state of the question that goes there; 409 `already_decided` if either has changed. */
    seenStageQuestionId: id.nullable(),
    seenState: questionState,
  })
  .partial();
export type LiveSettingsPatch = z.infer<typeof liveSettingsPatch>;

/** `replacedQuestionId` was on stage before. */
export const changedLiveSettings = liveSettings.extend({ replacedQuestionId: z.string().nullable() });
export type ChangedLiveSettings = z.infer<typeof changedLiveSettings>;

export const liveApi = {
  'GET /live/:sessionId': {
    summary: "A session's public polls, questions and discussion; readable outside the live window too",
    access: 'user',
    costly: true,
    query: z.object({ since: position.optional() }),
    response: liveSnapshot,
  },
  'GET /live/:sessionId/me': {
    summary: 'My votes, questions and standing in a session',
    access: 'user',
    response: myLive,
  },
  'PATCH /live/:sessionId': {
    summary: 'Pause or resume the discussion, or put a question on stage, which approves it',
    access: 'moderator',
    body: liveSettingsPatch,
    response: changedLiveSettings,
  },
  ...moderationApi,
  ...stageApi,
} satisfies Endpoints;

const inSession = z.object({ sessionId: id });

export const liveClientEvents = {
  join: { summary: "Get a session's events", access: 'user', payload: inSession },
  leave: { summary: 'Leave a session, or all of them', access: 'user', payload: inSession.partial() },
  ...moderationClientEvents,
} satisfies ClientEvents;

export interface LiveEvents extends ModerationEvents {
  'live:room': (event: LiveSettings) => void;
  /** To one person, joined or not: their question or held message changed, so fetch `…/me` again. */
  'live:me': (event: { sessionId: string }) => void;
}
