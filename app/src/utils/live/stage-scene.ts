import type { LivePhase } from '@core/types/live-phase';
import type { Poll } from '@core/types/api/polls';
import type { StageQuestion, StageState } from '@core/types/api/stage';
import type { PlainKey } from '@core/types/messages/phrase';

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

export interface StageInvitation {
  /** Fills the screen while there is no poll or question. */
  idle: PlainKey;
  /** Stands under the QR code. Without it there is no code. */
  scan?: PlainKey;
}

/** The stage invites votes and questions only while the session accepts them. */
export function stageInvitation(phase: LivePhase): StageInvitation {
  if (phase === 'live' || phase === 'grace')
    return {
      idle: 'stage.idleLive',
      scan: 'stage.scanLive',
    };
  if (phase === 'early')
    return {
      idle: 'stage.idleEarly',
      scan: 'stage.scanEarly',
    };
  if (phase === 'over') return { idle: 'stage.idleOver', scan: 'stage.scanOver' };
  return { idle: 'stage.idleOff' };
}
