import { sql } from 'kysely';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import type { DirectoryTables } from '../../types/tables/directory';
import { chunks } from '../../utils/collections/chunks';
import { blockedEitherWay } from './directory.queries';

export async function replaceTags(
  tx: Tx,
  ids: string[],
  rows: DirectoryTables['directoryTags'][],
): Promise<void> {
  await tx.deleteFrom('directoryTags').where('userId', 'in', ids).execute();
  for (const chunk of chunks(rows)) await tx.insertInto('directoryTags').values(chunk).execute();
}

/** The tags of those among `ids` whom anyone may find. */
export async function selectListedTags(db: Db, ids: string[]): Promise<Map<string, string[]>> {
  const tags = new Map<string, string[]>();
  for (const chunk of chunks(ids)) {
    for (const row of await db
      .selectFrom('directoryTags')
      .selectAll()
      .where('userId', 'in', chunk)
      .execute()) {
      if (row.listed) tags.set(row.userId, [...(tags.get(row.userId) ?? []), row.tag]);
    }
  }
  return tags;
}

/** Everyone with whom the viewer has a block, a connection, or a request in any state. */
export async function selectNotToSuggest(db: Db, viewer: Actor): Promise<Set<string>> {
  const connections = db.selectFrom('connections');
  const rows = await blockedEitherWay(db, viewer.email)
    .unionAll(connections.select('toUserId as id').where('fromUserId', '=', viewer.id))
    .unionAll(connections.select('fromUserId as id').where('toUserId', '=', viewer.id))
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** Listed people with this tag in the order of the ring, from just after `userId` and round to just before. */
export async function selectNextWithTag(
  db: Db,
  tag: string,
  userId: string,
  limit: number,
): Promise<string[]> {
  const read = (side: '>' | '<', count: number): Promise<{ userId: string }[]> =>
    db
      .selectFrom('directoryTags')
      .select('userId')
      .where('tag', '=', tag)
      .where('listed', '=', 1)
      .where('place', side, userId)
      .orderBy('place')
      .limit(count)
      .execute();
  const later = await read('>', limit);
  const earlier = later.length < limit ? await read('<', limit - later.length) : [];
  return [...later, ...earlier].map((row) => row.userId);
}

/** Steps through the index from one tag to the next, so its time does not grow with the number of people. */
export async function selectTagsInUse(db: Db): Promise<string[]> {
  const { rows } = await sql<{ tag: string }>`
    with recursive found(tag) as (
      select cast('' as text)
      union all
      select (select t.tag from "directoryTags" t where t.tag > found.tag and t.listed = 1 order by t.tag limit 1)
      from found where found.tag is not null
    )
    select tag from found where tag <> ''`.execute(db);
  return rows.map(({ tag }) => tag);
}
