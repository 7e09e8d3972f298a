import type { QuestionState } from '@core/types/api/questions';

export type LivePart = 'poll' | 'questions' | 'discussion';

/** `stage` also approves. */
export type QuestionDecision = QuestionState | 'stage' | 'unstage';

export type MessageDecision = 'hide' | 'restore' | 'mute' | 'unmute';
