import { phrase } from '../messages/phrase';

export const LIVE_LIMITS = {
  fewestOptions: 2,
  mostOptions: 6,
  pollsPerSession: 200,
  /** One person's questions in one session that await review, and in all. */
  pendingQuestions: 20,
  questionsPerPerson: 100,
  reportsToHide: 3,
  messagesPerPage: 50,
  largestMessagePage: 500,
  /** A device that missed more changes than this starts the discussion afresh. */
  missedMessages: 1000,
  /** Items of one kind that a moderator is sent at once. */
  queueItems: 300,
  heldWords: 2000,
  heldWordLength: 60,
  stageLinksPerSession: 20,
  stageQuestions: 5,
  channelsPerSocket: 50,
} as const;

/** Projectors connect to this Socket.IO namespace with `auth: {token}`, the token of a stage link. */
export const STAGE_NAMESPACE = '/stage';

export const MUTED_NOTICE = phrase('refusal.muted');
