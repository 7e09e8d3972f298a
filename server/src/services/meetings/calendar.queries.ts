import { sql } from 'kysely';
import { MEETING_LIMITS } from '@core/types/limits/meeting';
import type { Db, Tx } from '../../types/database';
import type { Bit } from '../../types/tables/columns';
import type { MeetingsTables } from '../../types/tables/meetings';
import type { View } from '../../types/visibility';
import { visibleSessions, visibleSpeakers } from '../programme/visibility.service';

type FeedRow = MeetingsTables['calendarFeeds'];

interface OwnSession {
  id: string;
  title: string;
  description: string;
  place: string | null;
  start: number;
  end: number;
  updatedAt: number;
  cancelled: Bit;
  translations: string | null;
  roomTranslations: string | null;
}

/** The sessions that a person bookmarked, has a seat in, or presents. */
export function selectOwnSessions(
  db: Db,
  person: { id: string; email: string },
  view: View,
): Promise<OwnSession[]> {
  const bookmarked = db.selectFrom('bookmarks').select('sessionId').where('userId', '=', person.id);
  const reserved = db
    .selectFrom('seats')
    .select('sessionId')
    .where('userId', '=', person.id)
    .where('state', '=', 'seated');
  const presented = visibleSpeakers(db, view)
    .innerJoin('sessionSpeakers', 'sessionSpeakers.speakerId', 'speakers.id')
    .select('sessionId')
    .where('speakers.email', '=', person.email);
  const longest = sql.lit(MEETING_LIMITS.calendarDescription);
  return visibleSessions(db, view)
    .leftJoin('rooms', 'rooms.id', 'sessions.roomId')
    .select(['sessions.id', 'title', 'rooms.name as place', 'start', 'end', 'updatedAt', 'cancelled'])
    .select(['sessions.translations', 'rooms.translations as roomTranslations'])
    .select(sql<string>`substr(description, 1, ${longest})`.as('description'))
    .where('sessions.id', 'in', bookmarked.union(reserved).union(presented))
    .orderBy('start')
    .orderBy('sessions.id')
    .execute();
}

export const selectFeed = (db: Db, by: 'userId' | 'hash', value: string): Promise<FeedRow | undefined> =>
  db.selectFrom('calendarFeeds').selectAll().where(by, '=', value).executeTakeFirst();

export async function upsertFeed(tx: Tx, feed: FeedRow): Promise<void> {
  await tx
    .insertInto('calendarFeeds')
    .values(feed)
    .onConflict((clash) => clash.column('userId').doUpdateSet(feed))
    .execute();
}

export async function deleteFeed(tx: Tx, userId: string): Promise<void> {
  await tx.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
}
