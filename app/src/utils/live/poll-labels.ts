import type { Poll } from '@core/types/api/polls';
import { countOf } from '@core/utils/text/count-of';
import { totalVotes } from '@core/utils/live/percentages';

export const votesIn = ({ counts }: Poll): string => countOf(totalVotes(counts), 'vote');

export const lastOpenedFirst = (a: Poll, b: Poll): number =>
  Date.parse(b.openedAt ?? b.createdAt) - Date.parse(a.openedAt ?? a.createdAt);
