import type { Poll } from '@core/types/api/polls';
import { type Phrase, phrase } from '@core/types/messages/phrase';
import { totalVotes } from '@core/utils/live/percentages';

export const votesIn = ({ counts }: Poll): Phrase => phrase('polls.votes', { count: totalVotes(counts) });

export const lastOpenedFirst = (a: Poll, b: Poll): number =>
  Date.parse(b.openedAt ?? b.createdAt) - Date.parse(a.openedAt ?? a.createdAt);
