import { sql } from 'kysely';
import type { Objection } from '@core/types/admission';
import type { Attendance } from '@core/types/api/check-in';
import type { Interval } from '@core/types/interval';
import type { Db } from '../../types/database';

export interface AttendanceLine {
  email: string;
  name: string | null;
  organisation: string | null;
  sessionId: string | null;
  session: string | null;
  start: number | null;
  room: string | null;
  at: number;
  objection: Objection | null;
}

/** Every scan that was not undone, oldest first. */
export const selectAttendanceLines = (db: Db): Promise<AttendanceLine[]> =>
  db
    .selectFrom('doorScans')
    .innerJoin('participants', 'participants.email', 'doorScans.email')
    .leftJoin('users', 'users.email', 'doorScans.email')
    .leftJoin('sessions', 'sessions.id', 'doorScans.sessionId')
    .leftJoin('rooms', 'rooms.id', 'sessions.roomId')
    .select([
      'doorScans.email',
      sql<string | null>`coalesce(participants.name, nullif(users."displayName", ''))`.as('name'),
      sql<string | null>`coalesce(users.organisation, participants.organisation)`.as('organisation'),
      'doorScans.sessionId',
      'sessions.title as session',
      'sessions.start',
      'rooms.name as room',
      'doorScans.at',
      'objection',
    ])
    .where('undone', '=', 0)
    .orderBy('doorScans.at')
    .orderBy('doorScans.email')
    .execute();

/** How many people passed any door: at all, and since `dayStart`. */
export const countArrivals = (db: Db, dayStart: number): Promise<{ arrived: number; today: number }> =>
  db
    .selectFrom('doorScans')
    .select(sql<number>`count(distinct email)`.as('arrived'))
    .select(sql<number>`count(distinct case when "at" >= ${dayStart} then email end)`.as('today'))
    .where('undone', '=', 0)
    .executeTakeFirstOrThrow();

/** The sessions that run at some time in `span`, with how many were admitted. Breaks count only if someone was. */
export async function selectRoomCounts(db: Db, span: Interval): Promise<Attendance['rooms']> {
  const admitted = sql<number>`(select count(distinct email) from "doorScans"
    where "sessionId" = sessions.id and undone = 0)`;
  return db
    .selectFrom('sessions')
    .leftJoin('rooms', 'rooms.id', 'sessions.roomId')
    .select(['sessions.id as sessionId', 'title', 'rooms.name as room', 'sessions.capacity'])
    .select(admitted.as('admitted'))
    .where('start', '<=', span.end)
    .where('end', '>', span.start)
    .where('cancelled', '=', 0)
    .where(({ or, eb }) => or([eb('type', '!=', 'break'), eb(admitted, '>', 0)]))
    .orderBy('rooms.name')
    .orderBy('start')
    .execute();
}
