import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../types/database';
import { REVIEWER_DOMAIN } from '../../utils/registration/desk-text';

interface OfSession {
  session: string;
  start: number;
}

export interface ParticipantLine {
  email: string;
  role: string;
  name: string | null;
  title: string | null;
  organisation: string | null;
  signedInAt: number | null;
  suspendedAt: number | null;
}

export interface QuestionLine extends OfSession {
  text: string;
  author: string;
  anonymous: number;
  state: string;
  upvotes: number;
  createdAt: number;
}

const OF_SESSION = ['sessions.title as session', 'sessions.start'] as const;

/** Once a profile is set up it wins over the list, also where its owner left a field empty. */
const ownOrListed = (column: 'title' | 'organisation'): RawBuilder<string | null> =>
  sql`case when users."profileComplete" = 1 then ${sql.ref(`users.${column}`)}
    else ${sql.ref(`participants.${column}`)} end`;

export function selectParticipantLines(db: Db): Promise<ParticipantLine[]> {
  return db
    .selectFrom('participants')
    .leftJoin('users', 'users.email', 'participants.email')
    .leftJoin('suspensions', 'suspensions.email', 'participants.email')
    .select([
      'participants.email',
      'role',
      sql<string | null>`coalesce(nullif(users."displayName", ''), participants.name)`.as('name'),
      ownOrListed('title').as('title'),
      ownOrListed('organisation').as('organisation'),
      'users.createdAt as signedInAt',
      'suspensions.createdAt as suspendedAt',
    ])
    .where('participants.email', 'not like', `%${REVIEWER_DOMAIN}`)
    .orderBy('participants.email')
    .execute();
}

export function selectPollLines(
  db: Db,
): Promise<(OfSession & Record<'id' | 'question' | 'options' | 'state', string>)[]> {
  return db
    .selectFrom('polls')
    .innerJoin('sessions', 'sessions.id', 'polls.sessionId')
    .select([...OF_SESSION, 'polls.id', 'question', 'options', 'state'])
    .orderBy('sessions.start')
    .orderBy('sessions.id')
    .orderBy('polls.createdAt')
    .execute();
}

/** By `pollId optionId`. */
export async function countVotesByOption(db: Db): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('votes')
    .select(['pollId', 'optionId', sql<number>`count(*)`.as('count')])
    .groupBy(['pollId', 'optionId'])
    .execute();
  return new Map(rows.map(({ pollId, optionId, count }) => [`${pollId} ${optionId}`, count]));
}

export function selectQuestionLines(db: Db): Promise<QuestionLine[]> {
  return db
    .selectFrom('questions')
    .innerJoin('sessions', 'sessions.id', 'questions.sessionId')
    .innerJoin('users', 'users.id', 'questions.userId')
    .select([...OF_SESSION, 'text', 'displayName as author', 'anonymous', 'state', 'questions.createdAt'])
    .select(sql<number>`(select count(*) from upvotes where "questionId" = questions.id)`.as('upvotes'))
    .orderBy('sessions.start')
    .orderBy('sessions.id')
    .orderBy('questions.createdAt')
    .execute();
}

export function selectRatingLines(
  db: Db,
): Promise<(OfSession & { stars: number; comment: string | null })[]> {
  return db
    .selectFrom('ratings')
    .innerJoin('sessions', 'sessions.id', 'ratings.sessionId')
    .select([...OF_SESSION, 'stars', 'comment'])
    .orderBy('sessions.start')
    .orderBy('sessions.id')
    .orderBy('stars', 'desc')
    .orderBy('comment')
    .execute();
}
