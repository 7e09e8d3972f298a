import { sql } from 'kysely';
import type { Db } from '../../types/database';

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

/** What people wrote in their profile wins over what the list said. */
export function selectParticipantLines(db: Db): Promise<ParticipantLine[]> {
  return db
    .selectFrom('participants')
    .leftJoin('users', 'users.email', 'participants.email')
    .leftJoin('suspensions', 'suspensions.email', 'participants.email')
    .select(({ fn }) => [
      'participants.email',
      'role',
      sql<string | null>`coalesce(nullif(users."displayName", ''), participants.name)`.as('name'),
      fn.coalesce('users.title', 'participants.title').as('title'),
      fn.coalesce('users.organisation', 'participants.organisation').as('organisation'),
      'users.createdAt as signedInAt',
      'suspensions.createdAt as suspendedAt',
    ])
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
