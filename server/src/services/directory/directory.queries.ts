import type { SelectQueryBuilder } from 'kysely';
import type { DirectoryFilter } from '@core/types/api/people';
import { contains } from '../../lib/db/contains';
import type { Actor } from '../../types/actor';
import type { Db, Tables, Tx } from '../../types/database';
import type { DirectoryTables } from '../../types/tables/directory';
import type { DirectoryPlace } from '../../utils/directory/directory-text';
import type { View } from '../../types/visibility';
import { visibleSpeakers } from '../programme/visibility.service';

export interface DirectorySearch {
  viewer: Actor;
  view: View;
  words: string[];
  filter: DirectoryFilter;
  /** A match has all of these. */
  tags: string[];
}

/** The ids of the users who blocked this address, or whom it blocked. */
export const blockedEitherWay = (
  db: Db,
  email: string,
): SelectQueryBuilder<Tables, 'blocks' | 'users', { id: string }> =>
  db
    .selectFrom('blocks')
    .innerJoin('users', 'users.email', 'blockedEmail')
    .select('users.id')
    .where('blockerEmail', '=', email)
    .unionAll(
      db
        .selectFrom('blocks')
        .innerJoin('users', 'users.email', 'blockerEmail')
        .select('users.id')
        .where('blockedEmail', '=', email),
    );

/**
 * Up to `limit` matches of one run, in order, after `place`. It joins nothing to the rows that it reads:
 * just after an import PostgreSQL has no statistics, and would plan such a join to take seconds.
 */
export function selectMatches(
  db: Db,
  { viewer, view, words, filter, tags }: DirectorySearch,
  place: DirectoryPlace,
  limit: number,
): Promise<{ userId: string; sortKey: string }[]> {
  const accepted = db.selectFrom('connections').where('state', '=', 'accepted');
  const connected = accepted
    .select('toUserId as id')
    .where('fromUserId', '=', viewer.id)
    .unionAll(accepted.select('fromUserId as id').where('toUserId', '=', viewer.id));

  let query = db.selectFrom('directory').select(['userId', 'sortKey']);
  if (place.sortKey) query = query.where('sortKey', '>', place.sortKey);
  query = filter === 'connections' ? query.where('userId', 'in', connected) : query.where('listed', '=', 1);
  if (filter === 'speakers') {
    const linked = visibleSpeakers(db, view).select('speakers.email');
    query = query.where('speaker', '=', 1).where((row) => {
      const person = row
        .selectFrom('users')
        .innerJoin('participants', 'participants.email', 'users.email')
        .whereRef('users.id', '=', 'directory.userId');
      return row.or([
        row(person.select('role'), '=', 'speaker'),
        row(person.select('users.email'), 'in', linked),
      ]);
    });
  }
  if (filter === 'partners') query = query.where('partner', '=', 1);
  for (const tag of tags)
    query = query.where(
      'userId',
      'in',
      db.selectFrom('directoryTags').select('directoryTags.userId').where('tag', '=', tag),
    );
  return query
    .where(({ and, not, ref }) => {
      const byName = and(words.map((word) => contains(ref('nameText'), ` ${word}`)));
      return place.run === 'name'
        ? byName
        : and([...words.map((word) => contains(ref('allText'), word)), not(byName)]);
    })
    .where('userId', 'not in', blockedEitherWay(db, viewer.email))
    .orderBy('sortKey')
    .limit(limit)
    .execute();
}

/** PostgreSQL only: SQLite has one writer. */
export async function lockProfiles(tx: Tx, ids: string[]): Promise<void> {
  await tx.selectFrom('users').select('id').where('id', 'in', ids).forNoKeyUpdate().execute();
}

export async function replaceEntries(
  tx: Tx,
  ids: string[],
  entries: DirectoryTables['directory'][],
): Promise<void> {
  await tx.deleteFrom('directory').where('userId', 'in', ids).execute();
  if (entries.length > 0) await tx.insertInto('directory').values(entries).execute();
}
