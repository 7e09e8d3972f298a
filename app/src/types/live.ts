import type { QuestionState } from '@core/types/api/questions';
import type { PlainKey } from '@core/types/messages/phrase';
import type { Session } from './agenda';

export type LivePart = 'poll' | 'questions' | 'discussion';

/** `stage` also approves. */
export type QuestionDecision = QuestionState | 'stage' | 'unstage';

export type MessageDecision = 'hide' | 'restore' | 'mute' | 'unmute';

/** A session on the Live tab, with where a tap leads and the badge that says so. */
export interface LiveRow {
  session: Session;
  link: string;
  badge?: { text: PlainKey; tone: 'accent' | 'go' | 'cue' };
  dated?: boolean;
}

/** A line of the Live tab. */
export type LiveItem =
  | { key: 'offline' | 'queue' | 'none' | 'zone' }
  | { key: PlainKey; header: true }
  | ({ key: string } & LiveRow);
