import type { Db } from '../../types/database';
import type { MeetingRow } from '../../types/tables/meetings';

/** Everyone's meetings and requests that have not begun, earliest first. */
export const selectUpcoming = (db: Db, now: number): Promise<MeetingRow[]> =>
  db
    .selectFrom('meetings')
    .selectAll()
    .where('start', '>', now)
    .where('state', 'in', ['pending', 'accepted'])
    .orderBy('start')
    .orderBy('id')
    .execute();
