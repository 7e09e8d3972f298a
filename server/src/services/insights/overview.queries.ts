import { sql, type Expression, type SqlBool } from 'kysely';
import { compareText } from '@core/utils/text/compare-text';
import type { Db, Tables } from '../../types/database';
import { REVIEWER_DOMAIN } from '../../utils/registration/desk-text';
import { QUARTER } from '../../utils/insights/sign-in-series';

interface SessionCount {
  sessionId: string;
  count: number;
}

const count = sql<number>`count(*)`.as('count');
const NO_REVIEWER = sql<SqlBool>`email not like ${`%${REVIEWER_DOMAIN}`}`;
const RANKED = 8;
const PROBLEMS = 10;

async function countRows(
  db: Db,
  table: keyof Tables,
  where: Expression<SqlBool> = sql`1 = 1`,
): Promise<number> {
  const { rows } = await sql<{
    count: number;
  }>`select ${count} from ${sql.table(table)} where ${where}`.execute(db);
  return rows[0]?.count ?? 0;
}

export async function selectTotals(
  db: Db,
): Promise<Record<'registered' | 'signedIn' | 'withProfile' | 'polls' | 'messages' | 'connections', number>> {
  return {
    registered: await countRows(db, 'participants', NO_REVIEWER),
    signedIn: await countRows(db, 'users', NO_REVIEWER),
    withProfile: await countRows(db, 'users', sql`"profileComplete" = 1 and ${NO_REVIEWER}`),
    polls: await countRows(db, 'polls', sql`state <> 'draft'`),
    messages: await countRows(db, 'chatMessages', sql`state <> 'deleted'`),
    connections: await countRows(db, 'connections', sql`state = 'accepted'`),
  };
}

export function selectSignInQuarters(db: Db): Promise<{ quarter: number; count: number }[]> {
  return db
    .selectFrom('users')
    .select([sql<number>`"createdAt" / ${sql.lit(QUARTER)}`.as('quarter'), count])
    .where(NO_REVIEWER)
    .groupBy('quarter')
    .execute();
}

export function countBySession(db: Db, table: 'bookmarks' | 'questions'): Promise<SessionCount[]> {
  return db.selectFrom(table).select(['sessionId', count]).groupBy('sessionId').execute();
}

export function countVotesBySession(db: Db): Promise<SessionCount[]> {
  return db
    .selectFrom('votes')
    .innerJoin('polls', 'polls.id', 'votes.pollId')
    .select(['sessionId', count])
    .groupBy('sessionId')
    .execute();
}

export function countRatingsBySession(db: Db): Promise<(SessionCount & { mean: number })[]> {
  return db
    .selectFrom('ratings')
    .select(['sessionId', count, sql<number>`avg(stars)`.as('mean')])
    .groupBy('sessionId')
    .execute();
}

export function countByStars(db: Db): Promise<{ stars: number; count: number }[]> {
  return db.selectFrom('ratings').select(['stars', count]).groupBy('stars').execute();
}

/** A request that another time replaced is the same meeting. */
export function countMeetings(db: Db): Promise<{ state: string; count: number }[]> {
  return db
    .selectFrom('meetings')
    .select(['state', count])
    .where('endedBy', 'is distinct from', 'proposal')
    .groupBy('state')
    .execute();
}

/** The highest counts, with their sessions' titles. */
export async function rank<Row extends SessionCount>(
  db: Db,
  counts: Row[],
): Promise<(Row & { title: string })[]> {
  const top = counts
    .toSorted((a, b) => b.count - a.count || compareText(a.sessionId, b.sessionId))
    .slice(0, RANKED);
  if (top.length === 0) return [];
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'title'])
    .where(
      'id',
      'in',
      top.map(({ sessionId }) => sessionId),
    )
    .execute();
  return top.map((row) => ({ ...row, title: sessions.find(({ id }) => id === row.sessionId)?.title ?? '' }));
}

export async function countDeliveries(
  db: Db,
  queue: string,
  now: number,
): Promise<Record<'waiting' | 'retrying' | 'failed', number>> {
  return {
    waiting: await countRows(db, 'jobs', sql`lane = ${queue} and "lastError" is null and "dueAt" <= ${now}`),
    retrying: await countRows(
      db,
      'jobs',
      sql`lane = ${queue} and "lastError" is not null and "failedAt" is null`,
    ),
    failed: await countRows(db, 'jobs', sql`lane = ${queue} and "failedAt" is not null`),
  };
}

export function selectProblems(
  db: Db,
): Promise<{ channel: string; reason: string; count: number; since: number }[]> {
  return db
    .selectFrom('jobs')
    .select(['lane as channel', 'lastError as reason', count, sql<number>`min("firstDueAt")`.as('since')])
    .$narrowType<{ reason: string }>()
    .where('lane', 'in', ['mail', 'push'])
    .where('lastError', 'is not', null)
    .groupBy(['lane', 'lastError'])
    .orderBy(sql`max("firstDueAt")`, 'desc')
    .limit(PROBLEMS)
    .execute();
}
