import { STARS, type Overview } from '@core/types/api/insights';
import { toIso } from '@core/utils/time/forum-time';
import type { Context } from '../../lib/runtime/context';
import { signInSeries } from '../../utils/insights/sign-in-series';
import { getForum } from '../forum/forum.service';
import { attendanceAt } from './attendance.service';
import * as queries from './overview.queries';

const sum = (rows: { count: number }[]): number => rows.reduce((total, { count }) => total + count, 0);

export async function getOverview(ctx: Context): Promise<Overview> {
  const db = ctx.store.scans;
  const now = ctx.clock.now();
  const { timezone } = await getForum(ctx);
  const { polls, messages, connections, ...people } = await queries.selectTotals(db);
  const votes = await queries.countVotesBySession(db);
  const questions = await queries.countBySession(db, 'questions');
  const stars = await queries.countByStars(db);
  const meetings = await queries.countMeetings(db);
  const inState = (state: string): number => sum(meetings.filter((row) => row.state === state));
  return {
    people,
    signIns: signInSeries(await queries.selectSignInQuarters(db), now, timezone),
    attendance: await attendanceAt(db, now, timezone, people.registered),
    mostBookmarked: await queries.rank(db, await queries.countBySession(db, 'bookmarks')),
    live: {
      polls,
      messages,
      votes: sum(votes),
      questions: sum(questions),
      mostVotes: await queries.rank(db, votes),
      mostQuestions: await queries.rank(db, questions),
    },
    meetings: {
      pending: inState('pending'),
      accepted: inState('accepted'),
      declined: inState('declined'),
      cancelled: inState('cancelled'),
      connections,
    },
    ratings: {
      byStars: STARS.map((value) => sum(stars.filter((row) => row.stars === value))),
      mostRated: await queries.rank(db, await queries.countRatingsBySession(db)),
    },
    deliveries: {
      mail: await queries.countDeliveries(db, 'mail', now),
      push: await queries.countDeliveries(db, 'push', now),
      problems: (await queries.selectProblems(db)).map((problem) => ({
        ...problem,
        since: toIso(problem.since),
      })),
    },
  };
}
