import type { Meeting as MeetingAnswer } from '@core/types/api/meetings';
import type { Session } from './agenda';

/** A meeting with its times in epoch milliseconds, so it is also an `Interval`. */
export interface Meeting extends Omit<MeetingAnswer, 'start'> {
  start: number;
  end: number;
  /** The user sent the request. */
  mine: boolean;
  /** The other person's. */
  name: string;
  /** This is a proposal, and the request or meeting that it would move still stands. */
  leavesStanding: boolean;
  /** The start of the accepted meeting that this proposal would move. */
  movesFrom?: number;
  /** Set where the user sees it as the assistant of this person. `mine` and `name` are then as that person sees them. */
  forUserId?: string;
}

export type MeetingGroup = 'incoming' | 'upcoming' | 'sent' | 'past';

/** Something that the user means to be at. */
export type Commitment = { key: string; start: number; end: number } & (
  { session: Session; speaking: boolean; meeting?: undefined } | { meeting: Meeting; session?: undefined }
);

export type PlanEntry = Commitment & {
  clashing: boolean;
  /** How long the user is free just before it. */
  freeBefore: number;
};
