import type { Question } from '../../types/api/questions';
import { compareText } from '../text/compare-text';

type Ranked = Pick<Question, 'id' | 'upvoteCount' | 'createdAt'>;

/** Most upvoted first, then oldest first. */
export const byUpvotes = (a: Ranked, b: Ranked): number =>
  b.upvoteCount - a.upvoteCount || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

export const isPublicQuestion = ({ state }: Pick<Question, 'state'>): boolean =>
  state === 'approved' || state === 'answered';
