import type { Rating } from '@core/types/api/insights';
import type { Db, Tables, Tx } from '../../types/database';

/** Not in the order of arrival, which could give an author away. */
export function selectRatings(db: Db, column: 'userId' | 'sessionId', id: string): Promise<Rating[]> {
  return db
    .selectFrom('ratings')
    .select(['sessionId', 'stars', 'comment'])
    .where(column, '=', id)
    .orderBy('stars', 'desc')
    .orderBy('comment')
    .execute();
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
