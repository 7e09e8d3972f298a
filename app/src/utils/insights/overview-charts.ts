import type { Overview } from '@core/types/api/insights';
import { dateLabel } from '@core/utils/time/forum-time';
import type { Bar } from '../../types/chart';

type Chart = 'days' | 'hours' | 'bookmarked' | 'votes' | 'questions' | 'meetings' | 'rated';

const sessionBar = ({ sessionId, title, count }: Overview['mostBookmarked'][number]): Bar => ({
  label: title,
  value: count,
  path: `session/${sessionId}`,
});

export const overviewCharts = ({
  signIns,
  mostBookmarked,
  live,
  meetings,
  ratings,
}: Overview): Record<Chart, Bar[]> => ({
  days: signIns.byDay.map(({ date, count }) => ({ label: dateLabel(date), value: count })),
  hours: signIns.byHour.map(({ time, count }) => ({ label: time, value: count })),
  bookmarked: mostBookmarked.map(sessionBar),
  votes: live.mostVotes.map(sessionBar),
  questions: live.mostQuestions.map(sessionBar),
  meetings: [
    { label: 'Accepted', value: meetings.accepted },
    { label: 'Not answered', value: meetings.pending },
    { label: 'Declined', value: meetings.declined },
    { label: 'Cancelled', value: meetings.cancelled },
  ],
  rated: ratings.mostRated.map((row) => ({
    ...sessionBar(row),
    value: row.mean,
    figure: `${row.mean.toFixed(1)} (${row.count})`,
  })),
});
