import type { Poll } from '@core/types/api/polls';
import type { StageQuestion, StageState } from '@core/types/api/stage';

const RUNNERS_UP = 2;

export interface StageScene {
  poll: Poll | null;
  /** Fills the screen, or runs under the poll. */
  question: StageQuestion | null;
  chosen: boolean;
  runnersUp: StageQuestion[];
}

/** An open poll comes first, then the chosen question, a fresh result, the top questions, and an older result. */
export function stageScene({ poll, chosen, top }: StageState, resultIsFresh: boolean): StageScene {
  const question = chosen ?? top[0] ?? null;
  const showsPoll = poll?.state === 'open' || !question || (resultIsFresh && !chosen);
  const shownPoll = showsPoll ? poll : null;
  return {
    poll: shownPoll,
    question,
    chosen: chosen !== null,
    runnersUp: shownPoll || chosen ? [] : top.slice(1, 1 + RUNNERS_UP),
  };
}
