import type { Question } from '../types/api/questions';

type Ranked = Pick<Question, 'id' | 'upvoteCount' | 'createdAt'>;

const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Most upvoted first, then oldest first. */
export const byUpvotes = (a: Ranked, b: Ranked): number =>
  b.upvoteCount - a.upvoteCount || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

export const isPublicQuestion = ({ state }: Pick<Question, 'state'>): boolean =>
  state === 'approved' || state === 'answered';
