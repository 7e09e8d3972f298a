import type { Question, QuestionState } from '@core/types/api/questions';
import { byUpvotes, isPublicQuestion } from '@core/utils/live/question-order';

const GROUPS: Record<QuestionState, number> = { pending: 0, approved: 1, answered: 2, hidden: 3 };

/** Those awaiting review, oldest first; then the open ones, the answered and the hidden, each by upvotes. */
export const inListOrder = (questions: readonly Question[]): Question[] =>
  [...questions].sort(
    (a, b) =>
      GROUPS[a.state] - GROUPS[b.state] ||
      (a.state === 'pending' ? Date.parse(a.createdAt) - Date.parse(b.createdAt) : 0) ||
      byUpvotes(a, b),
  );

/** The public questions, and those of the user's own that others do not see. */
export function withOwnQuestions(published: readonly Question[], own: readonly Question[]): Question[] {
  const shown = new Set(published.map(({ id }) => id));
  return inListOrder([...published, ...own.filter((one) => !isPublicQuestion(one) && !shown.has(one.id))]);
}
