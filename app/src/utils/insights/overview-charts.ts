import type { Overview } from '@core/types/api/insights';
import type { Wording } from '@core/utils/i18n/wording';
import type { Bar } from '../../types/chart';
import { meanLabel } from './star-bars';

type Chart = 'days' | 'hours' | 'bookmarked' | 'votes' | 'questions' | 'meetings' | 'rated';

const sessionBar = ({ sessionId, title, count }: Overview['mostBookmarked'][number]): Bar => ({
  label: title,
  value: count,
  path: `session/${sessionId}`,
});

export const overviewCharts = (
  { signIns, mostBookmarked, live, meetings, ratings }: Overview,
  words: Wording,
): Record<Chart, Bar[]> => ({
  days: signIns.byDay.map(({ date, count }) => ({ label: words.date(date), value: count })),
  hours: signIns.byHour.map(({ time, count }) => ({ label: words.clockTime(time), value: count })),
  bookmarked: mostBookmarked.map(sessionBar),
  votes: live.mostVotes.map(sessionBar),
  questions: live.mostQuestions.map(sessionBar),
  meetings: [
    { label: words.t('overview.accepted'), value: meetings.accepted },
    { label: words.t('overview.unanswered'), value: meetings.pending },
    { label: words.t('overview.declined'), value: meetings.declined },
    { label: words.t('overview.cancelled'), value: meetings.cancelled },
  ],
  rated: ratings.mostRated.map((row) => ({
    ...sessionBar(row),
    value: row.mean,
    figure: `${meanLabel(row.mean, words)} (${words.number(row.count)})`,
  })),
});
