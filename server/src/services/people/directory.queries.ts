import { sql, type Expression, type SqlBool } from 'kysely';
import type { DirectoryFilter } from '@core/types/api/people';
import { contains } from '../../lib/db/contains';
import type { Actor } from '../../types/actor';
import type { Db, Dialect, Tx } from '../../types/database';
import { chunks } from '../../utils/chunks';
import { REVIEWER_DOMAIN } from '../../utils/desk-text';
import { directoryEntry, type DirectoryPlace } from '../../utils/directory-text';

export interface DirectorySearch {
  viewer: Actor;
  words: string[];
  filter: DirectoryFilter;
}

/** The ids that a filter keeps to. Starting from these few is quicker than testing everyone. */
function idsOf(
  db: Db,
  filter: Exclude<DirectoryFilter, 'all'>,
  viewerId: string,
): Expression<{ id: string }> {
  if (filter === 'connections') {
    const accepted = db.selectFrom('connections').where('state', '=', 'accepted');
    return accepted
      .select('toUserId as id')
      .where('fromUserId', '=', viewerId)
      .unionAll(accepted.select('fromUserId as id').where('toUserId', '=', viewerId));
  }
  const users = db.selectFrom('users').select('users.id');
  const withRole = users
    .innerJoin('participants', 'participants.email', 'users.email')
    .where('role', '=', filter === 'speakers' ? 'speaker' : 'partner');
  if (filter === 'partners') return withRole;
  return withRole.unionAll(
    users.where('users.email', 'in', db.selectFrom('speakers').select('speakers.email')),
  );
}

/** Up to `limit` matches of one run, in order, after `place`. */
export function selectMatches(
  db: Db,
  { viewer, words, filter }: DirectorySearch,
  place: DirectoryPlace,
  limit: number,
): Promise<{ userId: string; sortKey: string }[]> {
  let query = db
    .selectFrom('directory')
    .select(['userId', 'sortKey'])
    .where(({ and, not, ref }) => {
      const byName = and(words.map((word) => contains(ref('nameText'), ` ${word}`)));
      return place.run === 'name'
        ? byName
        : and([...words.map((word) => contains(ref('allText'), word)), not(byName)]);
    });
  if (place.sortKey) query = query.where('sortKey', '>', place.sortKey);
  if (filter !== 'all') query = query.where(sql<SqlBool>`"userId" in ${idsOf(db, filter, viewer.id)}`);
  const blocks = db.selectFrom('blocks');
  return query
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('users')
          .select('users.id')
          .whereRef('users.id', '=', 'directory.userId')
          .where('profileComplete', '=', 1)
          .$if(filter !== 'connections', (listed) =>
            listed.where('directoryVisible', '=', 1).where('users.email', 'not like', `%${REVIEWER_DOMAIN}`),
          )
          .where('users.email', 'not in', db.selectFrom('suspensions').select('suspensions.email'))
          .where('users.email', 'not in', blocks.select('blockedEmail').where('blockerId', '=', viewer.id))
          .where('users.id', 'not in', blocks.select('blockerId').where('blockedEmail', '=', viewer.email)),
      ),
    )
    .orderBy('sortKey')
    .limit(limit)
    .execute();
}

export async function writeEntries(tx: Tx, dialect: Dialect, userIds: string[]): Promise<void> {
  for (const ids of chunks(userIds)) {
    const users = await tx
      .selectFrom('users')
      .select(['id', 'displayName', 'title', 'organisation'])
      .where('id', 'in', ids)
      // Without the lock, a profile saved meanwhile could be overwritten here by its older text.
      .$if(dialect === 'postgres', (query) => query.forNoKeyUpdate())
      .execute();
    if (users.length === 0) continue;
    await tx
      .insertInto('directory')
      .values(users.map(directoryEntry))
      .onConflict((clash) =>
        clash.column('userId').doUpdateSet(({ ref }) => ({
          sortKey: ref('excluded.sortKey'),
          nameText: ref('excluded.nameText'),
          allText: ref('excluded.allText'),
        })),
      )
      .execute();
  }
}
