export type LivePart = 'poll' | 'questions' | 'discussion';
