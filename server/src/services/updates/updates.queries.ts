import type { SelectQueryBuilder } from 'kysely';
import { CONTENT_LIMITS } from '@core/types/limits/content';
import type { Db, Tables, Tx } from '../../types/database';
import type { Viewer } from '@core/types/visibility';
import { ANYONE } from '@core/guards/session-visibility';
import { admits, namesGroup } from '../groups/viewers.service';

export type AnnouncementRow = Tables['announcements'];

const feed = (db: Db): SelectQueryBuilder<Tables, 'announcements', object> =>
  db
    .selectFrom('announcements')
    .where('scheduled', '=', 0)
    .orderBy('pinned', 'desc')
    .orderBy('publishedAt', 'desc');

export function selectFeed(db: Db, viewer: Viewer, limit: number, offset = 0): Promise<AnnouncementRow[]> {
  return feed(db).selectAll().where(admits(viewer)).limit(limit).offset(offset).execute();
}

/** The ones that devices keep: the first that are for everyone, and the restricted ones between them. */
async function saved(db: Db): Promise<{ query: SelectQueryBuilder<Tables, 'announcements', object> }> {
  const [last] = await selectFeed(db, ANYONE, 1, CONTENT_LIMITS.savedAnnouncements - 1);
  const since = last?.publishedAt ?? 0;
  return { query: feed(db).where((row) => row.or([row('pinned', '=', 1), row('publishedAt', '>=', since)])) };
}

export const selectSaved = async (db: Db): Promise<AnnouncementRow[]> =>
  (await saved(db)).query.selectAll().execute();

export async function selectSavedIds(db: Db): Promise<string[]> {
  return (await (await saved(db)).query.select('id').execute()).map(({ id }) => id);
}

export const selectRestricted = (db: Db): Promise<Pick<AnnouncementRow, 'id' | 'groupIds'>[]> =>
  db.selectFrom('announcements').select(['id', 'groupIds']).where('groupIds', 'is not', null).execute();

export async function selectTitleUsingGroup(db: Db, groupId: string): Promise<string | undefined> {
  const using = db.selectFrom('announcements').select('title').where(namesGroup('groupIds', groupId));
  return (await using.limit(1).executeTakeFirst())?.title;
}

/** The addresses on the list that are in one of these groups, or with none all. Nobody who is suspended. */
export async function selectAddressees(db: Db, groupIds: string[], only?: string): Promise<string[]> {
  let people = db
    .selectFrom('participants')
    .select('email')
    .where('email', 'not in', db.selectFrom('suspensions').select('suspensions.email'))
    .where('email', 'not in', db.selectFrom('reviewerPasses').select('reviewerPasses.email'));
  if (only !== undefined) people = people.where('email', '=', only);
  if (groupIds.length > 0) {
    people = people.where(({ exists, selectFrom }) =>
      exists(
        selectFrom('groupMembers')
          .select('groupId')
          .whereRef('groupMembers.registrationId', '=', 'participants.registrationId')
          .where('groupId', 'in', groupIds),
      ),
    );
  }
  return (await people.execute()).map(({ email }) => email);
}

export function selectScheduled(db: Db): Promise<AnnouncementRow[]> {
  return db
    .selectFrom('announcements')
    .selectAll()
    .where('scheduled', '=', 1)
    .orderBy('publishedAt')
    .execute();
}

export function selectAnnouncement(db: Db, id: string): Promise<AnnouncementRow | undefined> {
  return db.selectFrom('announcements').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function countPinned(db: Db): Promise<number> {
  return (await db.selectFrom('announcements').select('id').where('pinned', '=', 1).execute()).length;
}

export async function selectLastPublishedAt(db: Db): Promise<number> {
  const { last } = await db
    .selectFrom('announcements')
    .select(({ fn }) => fn.max<number | null>('publishedAt').as('last'))
    .where('scheduled', '=', 0)
    .executeTakeFirstOrThrow();
  return last ?? 0;
}

export async function upsertAnnouncement(tx: Tx, row: AnnouncementRow): Promise<void> {
  await tx
    .insertInto('announcements')
    .values(row)
    .onConflict((clash) => clash.column('id').doUpdateSet(row))
    .execute();
}

export async function deleteAnnouncement(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('announcements').where('id', '=', id).execute();
}
