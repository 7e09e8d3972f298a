import type { Language } from '@core/types/messages/languages';
import type { Text } from '@core/types/messages/phrase';
import type { Translatable } from '@core/types/translations';
import type { Notice } from './notices';

/** A push as it is sent. */
export interface PushMessage {
  title: string;
  body: string;
  language?: Language;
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

/** A push before it is worded. The organisers' texts in it are already the recipient's translation. */
export interface PushDraft extends Pick<PushMessage, 'path' | 'tag' | 'serial' | 'expiresAt'> {
  title: Text;
  body: Text;
  /** What a summary calls it, where that is not its title. */
  name?: string;
}

/** One push that stands for `count` drafts, of which a summary names the `latest`. */
export interface DuePush {
  kind: PileKind | 'reminders';
  latest: PushDraft[];
  count: number;
}

/** `participants` holds the personal notices that have a sender. */
export type PileKind = Notice['kind'] | 'participants';

/** Messages of one kind that wait for one person, and will go as one push. */
export interface Pile {
  since: number;
  /** The last few in full, newest first. */
  latest: PushDraft[];
  /** The tags of all of them, so that a session that changed twice counts once. */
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
export interface DueReminder extends Translatable {
  /** Names the thing, such as `meeting:ID`. A new `start` causes a new reminder. */
  key: string;
  /** It shows on a lock screen, so it holds no private text. */
  title: Text;
  place: Text | null;
  start: number;
  path: string;
  userIds: string[];
}

export interface WebSubscription {
  endpoint: string;
  p256dh: string;
  auth: string;
}

/** A push that waits for one person. */
export interface WaitingPush extends Pick<PushMessage, 'tag' | 'path'> {
  userId: string;
}
