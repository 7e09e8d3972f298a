import type { Insertable, Updateable } from 'kysely';
import type { Poll } from '@core/types/api/polls';
import { toIso } from '@core/utils/time/forum-time';
import type { Db, Tables, Tx } from '../../types/database';
import { parseTranslations } from '../../utils/db/translations-column';

export type PollRow = Tables['polls'];
export type VoteRow = Tables['votes'];

export const optionsOf = (row: PollRow): Poll['options'] => JSON.parse(row.options) as Poll['options'];

/** Counts are never stored, so they cannot drift from the votes. Oldest first. */
export async function selectPolls(db: Db, by: 'id' | 'sessionId', value: string): Promise<Poll[]> {
  const polls = db.selectFrom('polls').where(by, '=', value);
  const tallies = db
    .selectFrom('votes')
    .select(({ fn }) => ['pollId', 'optionId', fn.countAll<number>().as('votes')])
    .where('pollId', 'in', polls.select('id'))
    .groupBy(['pollId', 'optionId']);
  // One statement, so that a closed poll is always read with its final counts, in one round trip.
  const rows = await polls
    .leftJoin(tallies.as('tallies'), 'tallies.pollId', 'polls.id')
    .selectAll('polls')
    .select(['optionId', 'votes'])
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const votes = new Map(rows.map((row) => [row.optionId, row.votes]));
  const byId = new Map(rows.map(({ optionId: _option, votes: _votes, ...row }) => [row.id, row]));
  return [...byId.values()].map((row) => {
    const options = optionsOf(row);
    return {
      ...parseTranslations(row),
      options,
      counts: Object.fromEntries(options.map(({ id }) => [id, votes.get(id) ?? 0])),
      createdAt: toIso(row.createdAt),
      openedAt: row.openedAt === null ? null : toIso(row.openedAt),
    };
  });
}

/** Locks the poll until the transaction ends, and gives it as it is after any change. */
export function lockPoll(
  tx: Tx,
  id: string,
  columns: Updateable<PollRow> = {},
): Promise<PollRow | undefined> {
  return tx
    .updateTable('polls')
    .set((row) => ({ ...columns, createdAt: row.ref('createdAt') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export async function insertPoll(tx: Tx, row: Insertable<PollRow>): Promise<void> {
  await tx.insertInto('polls').values(row).execute();
}

export async function deletePollRow(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('polls').where('id', '=', id).execute();
}

/** At most one row for each person and poll. */
export async function upsertVotes(tx: Tx, votes: VoteRow[]): Promise<void> {
  await tx
    .insertInto('votes')
    .values(votes)
    .onConflict((clash) =>
      clash
        .columns(['userId', 'pollId'])
        .doUpdateSet(({ ref }) => ({ optionId: ref('excluded.optionId'), at: ref('excluded.at') })),
    )
    .execute();
}

export function selectVotes(db: Db, sessionId: string, userIds: string[]): Promise<Omit<VoteRow, 'at'>[]> {
  return db
    .selectFrom('votes')
    .innerJoin('polls', 'polls.id', 'votes.pollId')
    .select(['pollId', 'userId', 'optionId'])
    .where('sessionId', '=', sessionId)
    .where('userId', 'in', userIds)
    .execute();
}

export const selectPollVotes = (db: Db, pollId: string, userIds: string[]): Promise<VoteRow[]> =>
  db.selectFrom('votes').selectAll().where('pollId', '=', pollId).where('userId', 'in', userIds).execute();

export async function hasVotes(db: Db, pollId: string): Promise<boolean> {
  return !!(await db
    .selectFrom('votes')
    .select('pollId')
    .where('pollId', '=', pollId)
    .limit(1)
    .executeTakeFirst());
}

export function selectVotesOf(db: Db, userId: string): Promise<(PollRow & VoteRow)[]> {
  return db
    .selectFrom('votes')
    .innerJoin('polls', 'polls.id', 'votes.pollId')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('at')
    .execute();
}
