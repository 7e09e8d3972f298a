import type { Notice } from './notices';

export interface PushMessage {
  title: string;
  body: string;
  /** A summary's text with nothing named in it, which many people can share. */
  sharedBody?: string;
  /** The screen that a tap opens. */
  path: string;
  /** A device shows one message for each tag, the last that arrived. */
  tag: string;
  /** Orders messages of one tag. */
  serial: number;
  /** Not worth delivering after this time. */
  expiresAt: number;
}

/** `participants` holds the personal notices that have a sender. */
export type PileKind = Notice['kind'] | 'participants';

/** Messages of one kind that wait for one person, and will go as one push. */
export interface Pile {
  since: number;
  /** The last few in full, newest first. */
  latest: PushMessage[];
  /** Of all, so that a session that changed twice counts once. */
  tags: string[];
  /** The registrations of the participants who caused them. */
  senders?: string[];
}

export interface PushQueue {
  /** When the pushes of the present window went, oldest first. */
  sentAt: number[];
  /** Those of them that participants caused. */
  fromParticipants?: { at: number; senders: string[] }[];
  sessionsSentAt?: number;
  waiting: Partial<Record<PileKind, Pile>>;
}

/** Something about to start, of which these people are to be reminded once. */
export interface DueReminder {
  /** Names the thing, such as `meeting:ID`. With a new `start`, it is reminded of anew. */
  key: string;
  /** It shows on a lock screen, so it holds no private text. */
  title: string;
  place: string | null;
  start: number;
  path: string;
  userIds: string[];
}

export interface WebSubscription {
  endpoint: string;
  p256dh: string;
  auth: string;
}
