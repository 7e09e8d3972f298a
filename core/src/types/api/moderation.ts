import * as z from 'zod';
import { editBase } from '../edit-base';
import type { ClientEvents, Endpoints } from '../endpoint';
import { email, id, instant, requiredText } from '../fields';
import { TEXT_LIMITS } from '../limits/common';
import { LIVE_LIMITS } from '../limits/live';
import { resendable } from '../resendable';
import { moderatedMessage, mute } from './chat';
import { poll } from './polls';
import { question } from './questions';
import { problem } from '../messages/problem';

/** One of `sessionId`, `roomId` and `track` is set. */
export const moderator = z.object({
  id: z.string(),
  email: z.string(),
  /** Empty while neither the profile nor the participant list has one. */
  name: z.string(),
  sessionId: z.string().nullable(),
  roomId: z.string().nullable(),
  track: z.string().nullable(),
});
export type Moderator = z.infer<typeof moderator>;

export const newModerator = z
  .object({
    email,
    sessionId: id.nullish(),
    roomId: id.nullish(),
    track: requiredText(TEXT_LIMITS.track).nullish(),
  })
  .refine(
    ({ sessionId, roomId, track }) => [sessionId, roomId, track].filter(Boolean).length === 1,
    problem('validation.oneScope'),
  );
export type NewModerator = z.infer<typeof newModerator>;

/** What a session's moderators see beyond what participants see. Questions come from `GET /questions` and `question:update`. */
export const moderationView = z.object({
  /** Drafts too. Counts follow by `poll:update`. */
  polls: z.array(poll),
  /** Held and reported messages, oldest first. */
  toReview: z.array(moderatedMessage),
  /** Hidden by a moderator, newest first. */
  hidden: z.array(moderatedMessage),
  mutes: z.array(mute),
});
export type ModerationView = z.infer<typeof moderationView>;

export const moderationQueue = z.object({
  /** Sessions in their live window, and any other with something waiting; by start. */
  sessions: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      start: instant,
      live: z.boolean(),
      /** Someone has its moderation screen open, on any node. */
      watched: z.boolean(),
      pendingQuestions: z.number(),
      messagesToReview: z.number(),
    }),
  ),
  /** The oldest pending questions, and the oldest held or reported messages. */
  questions: z.array(question),
  messages: z.array(moderatedMessage.extend({ authorMuted: z.boolean() })),
});
export type ModerationQueue = z.infer<typeof moderationQueue>;

/** Whole words or phrases, whatever their case and accents. A closing `*` stands for any ending. */
export const heldWords = z.object({
  words: z.array(requiredText(LIVE_LIMITS.heldWordLength)).max(LIVE_LIMITS.heldWords),
});

export const moderationApi = {
  'GET /moderation/mine': {
    summary: 'The sessions that I moderate; `all` for an organiser',
    access: 'user',
    response: z.object({
      all: z.boolean(),
      sessionIds: z.array(z.string()),
      /** I am an assigned moderator or a linked speaker, so a change to the programme may change my sessions. */
      onCall: z.boolean(),
    }),
  },
  'GET /live/:sessionId/desk': {
    summary: "A session's drafts, messages to review, hidden messages and mutes",
    access: 'moderator',
    response: moderationView,
  },
  'GET /moderation/queue': {
    summary: 'What awaits review in all sessions, and who is watching',
    access: 'organiser',
    response: moderationQueue,
  },
  'GET /moderation/words': { summary: 'The word list', access: 'organiser', response: heldWords },
  'PUT /moderation/words': {
    summary: 'Replace the words that hold a message for review',
    access: 'organiser',
    body: heldWords.extend(editBase),
    response: heldWords,
  },
  'GET /moderators': {
    summary: 'Assigned moderators; linked speakers moderate their sessions without being listed',
    access: 'organiser',
    response: z.array(moderator),
  },
  'POST /moderators': {
    summary: 'Let a registered address moderate a session, a room or a track',
    access: 'organiser',
    body: newModerator.safeExtend(resendable),
    response: moderator,
    status: 201,
  },
  'DELETE /moderators/:id': { summary: 'End an assignment', access: 'organiser' },
} satisfies Endpoints;

/** Emit the `watch` events again on every reconnection, and then fetch. */
export const moderationClientEvents = {
  'desk:watch': {
    summary:
      "Count as watching a session, and get its `desk:changed`; `join` brings the session's live events",
    access: 'moderator',
    payload: z.object({ sessionId: id }),
  },
  'desk:unwatch': {
    summary: 'Stop watching a session',
    access: 'user',
    payload: z.object({ sessionId: id }),
  },
  'queue:watch': { summary: 'Get `queue:changed`', access: 'organiser', payload: z.object({}) },
  'queue:unwatch': { summary: 'Stop getting `queue:changed`', access: 'user', payload: z.object({}) },
} satisfies ClientEvents;

export interface ModerationEvents {
  /** Fetch the moderation view again. It answers 403 if the caller no longer moderates the session. */
  'desk:changed': (event: { sessionId: string }) => void;
  /** Fetch the queue again. At most two a second; sessions also enter and leave it by the clock. */
  'queue:changed': () => void;
  /** My assignments changed: fetch `GET /moderation/mine` again, as after a change to sessions or speakers. */
  'moderation:changed': () => void;
}
