import type { QuestionState } from '@core/types/api/questions';
import type { Bit } from './columns';

export interface QuestionsTables {
  questions: {
    id: string;
    sessionId: string;
    userId: string;
    clientId: string | null;
    text: string;
    anonymous: Bit;
    state: QuestionState;
    createdAt: number;
  };
  upvotes: { questionId: string; userId: string };
}
