import type { Rating } from '@core/types/api/insights';
import { batchedRead } from '../../lib/db/batched-read';
import type { Db, Tables, Tx } from '../../types/database';

/** Not in the order of arrival, which could give an author away. */
const ratingsBy = (column: 'userId' | 'sessionId'): ((db: Db, ids: string[]) => Promise<Rating[]>) =>
  batchedRead(
    (db, ids) =>
      db
        .selectFrom('ratings')
        .selectAll()
        .where(column, 'in', ids)
        .orderBy('stars', 'desc')
        .orderBy('comment')
        .orderBy('sessionId')
        .execute(),
    (row) => [row[column]],
  );

const readRatings = { userId: ratingsBy('userId'), sessionId: ratingsBy('sessionId') };

export async function selectRatings(db: Db, column: 'userId' | 'sessionId', id: string): Promise<Rating[]> {
  const rows = await readRatings[column](db, [id]);
  return rows.map(({ sessionId, stars, comment }) => ({ sessionId, stars, comment }));
}

export async function upsertRatings(tx: Tx, ratings: Tables['ratings'][]): Promise<void> {
  await tx
    .insertInto('ratings')
    .values(ratings)
    .onConflict((clash) =>
      clash
        .columns(['sessionId', 'userId'])
        .doUpdateSet(({ ref }) => ({ stars: ref('excluded.stars'), comment: ref('excluded.comment') })),
    )
    .execute();
}

export async function deleteRating(tx: Tx, sessionId: string, userId: string): Promise<void> {
  await tx.deleteFrom('ratings').where('sessionId', '=', sessionId).where('userId', '=', userId).execute();
}
