import type { PollState } from '@core/types/api/polls';

export interface PollsTables {
  polls: {
    id: string;
    sessionId: string;
    question: string;
    /** A JSON array of `{id, text}`. */
    options: string;
    state: PollState;
    createdAt: number;
    openedAt: number | null;
    translations: string | null;
  };
  votes: { pollId: string; userId: string; optionId: string; at: number };
}
