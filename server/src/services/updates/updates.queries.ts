import type { SelectQueryBuilder } from 'kysely';
import { CONTENT_LIMITS } from '@core/types/limits/content';
import type { Db, Tables, Tx } from '../../types/database';

export type AnnouncementRow = Tables['announcements'];

const feed = (db: Db): SelectQueryBuilder<Tables, 'announcements', object> =>
  db
    .selectFrom('announcements')
    .where('scheduled', '=', 0)
    .orderBy('pinned', 'desc')
    .orderBy('publishedAt', 'desc');

export function selectFeed(db: Db, limit: number, offset = 0): Promise<AnnouncementRow[]> {
  return feed(db).selectAll().limit(limit).offset(offset).execute();
}

/** The ones that devices keep. */
export async function selectSavedIds(db: Db): Promise<string[]> {
  return (await feed(db).select('id').limit(CONTENT_LIMITS.savedAnnouncements).execute()).map(({ id }) => id);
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
