import type { Insertable, Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import type { Db, Tables, Tx } from '../../types/database';

export type NewMessageRow = Insertable<Tables['chatMessages']>;
export type MessageRow = Selectable<Tables['chatMessages']> & { displayName: string | null };

const messages = (db: Db): SelectQueryBuilder<Tables, 'chatMessages', MessageRow> =>
  db
    .selectFrom('chatMessages')
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'chatMessages.userId')
        .as('displayName'),
    );

export const selectMessage = (db: Db, id: string): Promise<MessageRow | undefined> =>
  messages(db).where('id', '=', id).executeTakeFirst();

/** Newest first. */
export const selectVisible = (
  db: Db,
  sessionId: string,
  limit: number,
  before?: number,
): Promise<MessageRow[]> =>
  messages(db)
    .where('sessionId', '=', sessionId)
    .where('state', '=', 'visible')
    .$if(before !== undefined, (query) => query.where('seq', '<', before as number))
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();

/** Those that appeared or left after a revision, in that order. */
export const selectChanged = (db: Db, sessionId: string, since: number): Promise<MessageRow[]> =>
  messages(db).where('sessionId', '=', sessionId).where('rev', '>', since).orderBy('rev').execute();

export const selectToReview = (db: Db, limit: number, sessionId?: string): Promise<MessageRow[]> =>
  messages(db)
    .where('needsReview', '=', 1)
    .$if(sessionId !== undefined, (query) => query.where('sessionId', '=', sessionId as string))
    .orderBy('createdAt')
    .limit(limit)
    .execute();

export const selectHidden = (db: Db, limit: number, sessionId: string): Promise<MessageRow[]> =>
  messages(db)
    .where((row) => row.and({ sessionId, state: 'hidden', needsReview: 0 }))
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();

/** These people's messages that are held or hidden. */
export const selectUnshown = (db: Db, sessionId: string, userIds: string[]): Promise<MessageRow[]> =>
  messages(db)
    .where('sessionId', '=', sessionId)
    .where('state', 'in', ['held', 'hidden'])
    .where('userId', 'in', userIds)
    .orderBy('seq')
    .execute();

export const selectSentBy = (db: Db, userId: string): Promise<MessageRow[]> =>
  messages(db).where('userId', '=', userId).orderBy('createdAt').execute();

export async function countToReview(db: Db): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('chatMessages')
    .select(({ fn }) => ['sessionId', fn.countAll<number>().as('count')])
    .where('needsReview', '=', 1)
    .groupBy('sessionId')
    .execute();
  return new Map(rows.map(({ sessionId, count }) => [sessionId, count]));
}

export function selectResent(
  db: Db,
  sessionId: string,
  userIds: string[],
  clientIds: string[],
): Promise<Pick<MessageRow, 'userId' | 'clientId' | 'state' | 'text'>[]> {
  return (
    db
      .selectFrom('chatMessages')
      .select(['userId', 'clientId', 'state', 'text'])
      .where('userId', 'in', userIds)
      .where('sessionId', '=', sessionId)
      // An expression, or the index would be probed for every pair of person and id.
      .where((row) => row(row.fn.coalesce('clientId', row.val('')), 'in', clientIds))
      .execute()
  );
}

export async function insertMessages(tx: Tx, rows: NewMessageRow[]): Promise<void> {
  await tx.insertInto('chatMessages').values(rows).execute();
}

export async function updateMessage(
  tx: Tx,
  id: string,
  columns: Updateable<Tables['chatMessages']>,
): Promise<void> {
  await tx.updateTable('chatMessages').set(columns).where('id', '=', id).execute();
}

/** Gives whether this person had not reported it before. */
export async function insertReport(tx: Tx, report: Tables['messageReports']): Promise<boolean> {
  const row = await tx
    .insertInto('messageReports')
    .values(report)
    .onConflict((clash) => clash.doNothing())
    .returning('messageId')
    .executeTakeFirst();
  return row !== undefined;
}

export async function countReporters(db: Db, messageId: string): Promise<number> {
  const { count } = await db
    .selectFrom('messageReports')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('messageId', '=', messageId)
    .executeTakeFirstOrThrow();
  return count;
}

export function selectReports(
  db: Db,
  userIds: string[],
  sessionId: string,
): Promise<{ messageId: string; userId: string; createdAt: number }[]> {
  return db
    .selectFrom('messageReports')
    .innerJoin('chatMessages', 'chatMessages.id', 'messageReports.messageId')
    .innerJoin('users', 'users.email', 'reporterEmail')
    .select(['messageId', 'users.id as userId', 'messageReports.createdAt'])
    .where('users.id', 'in', userIds)
    .where('sessionId', '=', sessionId)
    .execute();
}
