import type { Interval } from '@core/types/interval';
import { wallTime } from '@core/utils/time/forum-time';
import { meetingHours } from '@core/utils/time/free-slots';
import { requireTable } from '../../guards/meeting-area';
import type { Db } from '../../types/database';
import type { Booking, Sitting } from '../../types/meetings';
import type { AreaRow, MeetingRow } from '../../types/tables/meetings';
import { peopleIn } from '../../utils/meetings/meeting-sides';
import { chooseTable, tablesInARow } from '../../utils/meetings/table-assignment';
import { selectBookings } from './areas.queries';
import { selectMeeting, selectMeetingsAround } from './meetings.queries';

export const toSitting = (row: MeetingRow): Sitting => ({
  id: row.id,
  start: row.start,
  end: row.end,
  table: row.table ?? null,
  people: peopleIn(row),
});

/** Tells whether a span lies within the area's hours. Each day's hours are worked out once. */
export function openingTest(area: AreaRow, zone: string): (span: Interval) => boolean {
  const byDate = new Map<string, Interval>();
  return ({ start, end }) => {
    const { date } = wallTime(start, zone);
    const hours = byDate.get(date) ?? meetingHours(date, zone, area);
    byDate.set(date, hours);
    return start >= hours.start && end <= hours.end;
  };
}

/** The tables in use, less that of the meeting which is being moved. That one is given as `own`. */
async function bookingsBut(
  db: Db,
  area: AreaRow,
  within: Interval,
  movedId: string | null,
): Promise<{ bookings: Booking[]; own: number[] }> {
  const bookings = await selectBookings(db, area.id, within);
  const moved = movedId ? await selectMeeting(db, movedId) : undefined;
  if (moved?.state !== 'accepted' || moved.areaId !== area.id || !moved.table) return { bookings, own: [] };
  const booking = bookings.find(({ start, end }) => start === moved.start && end === moved.end);
  if (booking) booking.tables = booking.tables.filter((table) => table !== moved.table);
  return { bookings, own: [moved.table] };
}

/** Tells, with no further query, whether the area has a table for a span that lies in `within`. */
export async function freeTableTest(
  db: Db,
  zone: string,
  area: AreaRow,
  within: Interval,
  movedId: string | null,
): Promise<(span: Interval) => boolean> {
  const { bookings } = await bookingsBut(db, area, within, movedId);
  const isOpen = openingTest(area, zone);
  return (span) => isOpen(span) && chooseTable(area.tables, bookings, span) !== undefined;
}

/** The table for a meeting, or a refusal with `no_table`. To store it, lock the area first. */
export async function findTable(
  db: Db,
  zone: string,
  area: AreaRow,
  meeting: Interval & Pick<MeetingRow, 'requesterId' | 'inviteeId' | 'replacesId'>,
): Promise<number> {
  const people = peopleIn(meeting);
  const { bookings, own } = await bookingsBut(db, area, meeting, meeting.replacesId);
  const neighbours = (await selectMeetingsAround(db, people, meeting)).filter(
    ({ id, areaId }) => areaId === area.id && id !== meeting.replacesId,
  );
  const preferred = [...tablesInARow(neighbours.map(toSitting), people, meeting), ...own];
  const table = chooseTable(area.tables, bookings, meeting, preferred);
  return requireTable(area, openingTest(area, zone)(meeting), table);
}
