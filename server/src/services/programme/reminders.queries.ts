import { REMINDER_LEAD } from '@core/types/limits/common';
import type { Db } from '../../types/database';

interface DueBookmark {
  sessionId: string;
  userId: string;
  title: string;
  start: number;
  place: string | null;
  translations: string | null;
  roomTranslations: string | null;
}

/** Bookmarks and seats in sessions that start in the span, of those who have a browser and still await the reminder. */
export function selectDueBookmarks(db: Db, from: number, to: number): Promise<DueBookmark[]> {
  const due = db.selectFrom('sessions').select('id').where('start', '>', from).where('start', '<=', to);
  const columns = ['userId', 'sessionId', 'createdAt'] as const;
  const planned = db
    .selectFrom('bookmarks')
    .select(columns)
    .where('sessionId', 'in', due)
    .unionAll(
      db.selectFrom('seats').select(columns).where('sessionId', 'in', due).where('state', '=', 'seated'),
    );
  return (
    db
      .selectFrom('sessions')
      .innerJoin(planned.as('bookmarks'), 'bookmarks.sessionId', 'sessions.id')
      .innerJoin('pushDevices', 'pushDevices.userId', 'bookmarks.userId')
      .leftJoin('rooms', 'rooms.id', 'sessions.roomId')
      .leftJoin('sentReminders as sent', (join) =>
        join
          .onRef('sent.userId', '=', 'bookmarks.userId')
          .onRef('sent.key', '=', 'sessions.id')
          .onRef('sent.start', '=', 'sessions.start'),
      )
      .select([
        'sessions.id as sessionId',
        'title',
        'sessions.start',
        'rooms.name as place',
        'bookmarks.userId',
        'sessions.translations',
        'rooms.translations as roomTranslations',
      ])
      .where('cancelled', '=', 0)
      .where('endpoint', 'is not', null)
      .where('sent.userId', 'is', null)
      // Someone who stars a session in its last minutes knows that it is about to start.
      .where((row) => row('bookmarks.createdAt', '<=', row('sessions.start', '-', REMINDER_LEAD)))
      .execute()
  );
}
