import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Question, QuestionState } from '@core/types/api/questions';
import { toIso } from '@core/utils/time/forum-time';
import type { Db, Tables, Tx } from '../../types/database';
import { authorName } from '../../utils/live/author-name';
import { chunks } from '../../utils/collections/chunks';

export type QuestionRow = Tables['questions'];
export type Upvote = Tables['upvotes'];

type Condition = (row: ExpressionBuilder<Tables, 'questions'>) => Expression<SqlBool>;

/** With their authors, anonymous or not. Oldest first. */
async function selectWhere(db: Db, condition: Condition, limit?: number): Promise<Question[]> {
  const rows = await db
    .selectFrom('questions')
    .select(['id', 'sessionId', 'userId', 'text', 'anonymous', 'state', 'createdAt'])
    .select(({ selectFrom, fn }) => [
      selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'questions.userId')
        .as('authorName'),
      selectFrom('upvotes')
        .select(fn.countAll<number>().as('count'))
        .whereRef('upvotes.questionId', '=', 'questions.id')
        .as('upvoteCount'),
    ])
    .where(condition)
    .orderBy('createdAt')
    .$if(limit !== undefined, (query) => query.limit(limit as number))
    .execute();
  return rows.map((row) => ({
    ...row,
    authorName: authorName(row.authorName),
    anonymous: row.anonymous === 1,
    upvoteCount: row.upvoteCount ?? 0,
    createdAt: toIso(row.createdAt),
  }));
}

export async function selectQuestions(db: Db, ids: string[]): Promise<Question[]> {
  return (
    await Promise.all(chunks(ids).map((chunk) => selectWhere(db, (row) => row('id', 'in', chunk))))
  ).flat();
}

export const selectInSession = (db: Db, sessionId: string, states: QuestionState[]): Promise<Question[]> =>
  selectWhere(db, (row) => row('sessionId', '=', sessionId).and('state', 'in', states));

export const selectAskedIn = (db: Db, sessionId: string, userIds: string[]): Promise<Question[]> =>
  selectWhere(db, (row) => row('sessionId', '=', sessionId).and('userId', 'in', userIds));

export const selectAskedBy = (db: Db, userId: string): Promise<Question[]> =>
  selectWhere(db, (row) => row('userId', '=', userId));

export const selectUpvotedBy = (db: Db, userId: string): Promise<Question[]> =>
  selectWhere(db, (row) =>
    row('id', 'in', row.selectFrom('upvotes').select('questionId').where('upvotes.userId', '=', userId)),
  );

export const selectOldestPending = (db: Db, limit: number): Promise<Question[]> =>
  selectWhere(db, (row) => row('state', '=', 'pending'), limit);

export async function countPending(db: Db): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('questions')
    .select(({ fn }) => ['sessionId', fn.countAll<number>().as('count')])
    .where('state', '=', 'pending')
    .groupBy('sessionId')
    .execute();
  return new Map(rows.map(({ sessionId, count }) => [sessionId, count]));
}

export const selectStandings = (
  db: Db,
  ids: string[],
): Promise<Pick<QuestionRow, 'id' | 'sessionId' | 'state'>[]> =>
  db.selectFrom('questions').select(['id', 'sessionId', 'state']).where('id', 'in', ids).execute();

export const selectOwnRows = (db: Db, sessionId: string, userId: string): Promise<QuestionRow[]> =>
  db
    .selectFrom('questions')
    .selectAll()
    .where('userId', '=', userId)
    .where('sessionId', '=', sessionId)
    .execute();

export async function insertQuestions(tx: Tx, rows: QuestionRow[]): Promise<void> {
  await tx.insertInto('questions').values(rows).execute();
}

export async function updateState(tx: Tx, id: string, state: QuestionState): Promise<void> {
  await tx.updateTable('questions').set({ state }).where('id', '=', id).execute();
}

export async function updateAnonymous(
  tx: Tx,
  id: string,
  anonymous: QuestionRow['anonymous'],
): Promise<void> {
  await tx.updateTable('questions').set({ anonymous }).where('id', '=', id).execute();
}

export async function deleteQuestionRow(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('questions').where('id', '=', id).execute();
}

export function selectUpvotes(db: Db, sessionId: string, userIds: string[]): Promise<Upvote[]> {
  return db
    .selectFrom('upvotes')
    .innerJoin('questions', 'questions.id', 'upvotes.questionId')
    .selectAll('upvotes')
    .where('sessionId', '=', sessionId)
    .where('upvotes.userId', 'in', userIds)
    .execute();
}

export async function insertUpvotes(tx: Tx, upvotes: Upvote[]): Promise<void> {
  if (upvotes.length === 0) return;
  await tx
    .insertInto('upvotes')
    .values(upvotes)
    .onConflict((clash) => clash.doNothing())
    .execute();
}

export async function deleteUpvotes(tx: Tx, upvotes: Upvote[]): Promise<void> {
  // SQLite nests a long `or` too deeply.
  for (const chunk of chunks(upvotes, 100)) {
    await tx
      .deleteFrom('upvotes')
      .where((row) => row.or(chunk.map((upvote) => row.and(upvote))))
      .execute();
  }
}
