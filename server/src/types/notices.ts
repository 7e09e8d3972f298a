/** One session in a notice to the people who bookmarked it. */
export interface SessionNotice {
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
  | { kind: 'everyone'; title: string; body: string; path: string }
  /** Give `senderId`, a user's id, when a participant caused it: it then counts against their share of pushes. */
  | { kind: 'personal'; userIds: string[]; senderId?: string; title: string; body: string; path: string };

/** As stored. `sender` is the sender's registration, which outlives their account. */
export type StoredNotice = Notice & { sender?: string };

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Built with every piece of users' text escaped. */
  html?: string;
}
