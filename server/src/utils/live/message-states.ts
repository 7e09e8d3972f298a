import type { MessageStanding, MessageState } from '@core/types/api/chat';
import { LIVE_LIMITS } from '@core/types/limits/live';
import type { Bit } from '../../types/tables/columns';
import { toBit } from '../db/bits';

export interface Standing {
  state: MessageState;
  text: string;
  reportCount: number;
  needsReview: Bit;
  restored: Bit;
}

export type Transition = (message: Standing) => Partial<Standing>;

/**
 * Someone has reported it, and `reporters` people now have.
 * A message that a moderator kept goes back to review, but stays visible.
 */
export const reportedBy =
  (reporters: number): Transition =>
  ({ state, restored, reportCount: before }) => {
    const reportCount = Math.max(before, reporters);
    if (state !== 'visible') return { reportCount };
    return {
      reportCount,
      needsReview: 1,
      state: !restored && reportCount >= LIVE_LIMITS.reportsToHide ? 'hidden' : state,
    };
  };

/** Its author deleted it, or their account. Deleting is no way to escape a report. */
export const withdrawn: Transition = ({ needsReview, reportCount }) =>
  needsReview && reportCount > 0 ? { state: 'deleted' } : { state: 'deleted', text: '', needsReview: 0 };

const reviewed =
  (verdict: Partial<Standing>): Transition =>
  ({ state }) => ({ needsReview: 0, ...(state === 'deleted' ? { text: '' } : verdict) });

export const hiddenByModerator = reviewed({ state: 'hidden' });
export const restoredByModerator = reviewed({ state: 'visible', restored: 1 });

/** Undoes a review. A report that came in meanwhile stays open, and only its author deletes a message. */
export const returnedTo =
  (before: MessageStanding): Transition =>
  ({ state, needsReview }) =>
    state === 'deleted' || before.state === 'deleted'
      ? {}
      : {
          state: before.state,
          restored: toBit(before.kept),
          needsReview: needsReview || toBit(before.needsReview || before.state === 'held'),
        };
