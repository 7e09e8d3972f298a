import type { Text } from '@core/types/messages/phrase';
import type { Translatable } from '@core/types/translations';

/** One session in a notice to the people who bookmarked it. `title` and `roomName` may have translations. */
export interface SessionNotice extends Translatable {
  sessionId: string;
  title: string;
  change: 'changed' | 'cancelled' | 'deleted';
  start: number;
  roomName: string | null;
  /** Its bookmarkers, read before any bookmark is deleted. */
  userIds: string[];
}

/** Something that people should hear of while their app is closed. It holds no private text. */
export type Notice =
  /** All the sessions of one action, so that each person gets one push. */
  | { kind: 'sessions'; sessions: SessionNotice[] }
  /** An announcement. With `userIds`, it goes to those people only. */
  | ({ kind: 'everyone'; title: string; body: string; path: string; userIds?: string[] } & Translatable)
  /** Give `senderId`, a user's id, when a participant caused it: it then counts against their share of pushes. */
  | { kind: 'personal'; userIds: string[]; senderId?: string; title: Text; body: Text; path: string };

/** As stored. `sender` is the sender's registration, which outlives their account. */
export type StoredNotice = Notice & { sender?: string };

/** A mail before it is worded for its recipient. */
export interface MailDraft {
  to: string;
  subject: Text;
  /** A finished text, or paragraphs. A paragraph that is an array has one line for each item. */
  text: string | (Text | Text[])[];
  /** The recipient's locale, for an address that no longer has an account. */
  locale?: string;
  /** The time zone of its times, if it must not follow the forum's. */
  zone?: string;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  language?: string;
  /** Built with every piece of users' text escaped. */
  html?: string;
}
