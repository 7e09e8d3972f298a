import type { Attendance } from '@core/types/api/check-in';
import { DOOR_LIMITS } from '@core/types/limits/check-in';
import { wallTime } from '@core/utils/time/forum-time';
import { zonedInstant } from '@core/utils/time/zoned-instant';
import type { Db } from '../../types/database';
import {
  type AttendanceLine,
  countArrivals,
  selectAttendanceLines,
  selectRoomCounts,
} from './attendance.queries';

/** `null` until someone has been scanned. */
export async function attendanceAt(
  db: Db,
  now: number,
  zone: string,
  registered: number,
): Promise<Attendance | null> {
  const { arrived, today } = await countArrivals(
    db,
    zonedInstant({ ...wallTime(now, zone), time: '00:00' }, zone),
  );
  if (arrived === 0) return null;
  const rooms = await selectRoomCounts(db, { start: now, end: now + DOOR_LIMITS.fillingLead });
  return { arrived, today, expected: Math.max(0, registered - arrived), rooms };
}

/** A person's first scan at each session, and at the entrance on each day. */
export async function firstScans(db: Db, zone: string): Promise<AttendanceLine[]> {
  const seen = new Set<string>();
  return (await selectAttendanceLines(db)).filter(({ email, sessionId, at }) => {
    const visit = `${sessionId ?? wallTime(at, zone).date} ${email}`;
    return !seen.has(visit) && seen.add(visit);
  });
}
