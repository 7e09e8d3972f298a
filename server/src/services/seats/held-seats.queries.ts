import type { Interval } from '@core/types/interval';
import { inChunks } from '../../lib/db/bulk';
import type { Db } from '../../types/database';
import type { HeldSeat } from '../../types/seats';

/**
 * The seats that these people hold in sessions that are not cancelled, and that overlap `within` if it is given.
 * It includes sessions that others may not see, so show nothing of a seat but that its time is taken.
 */
export function selectHeldSeats(db: Db, userIds: string[], within?: Interval): Promise<HeldSeat[]> {
  const all = db
    .selectFrom('seats')
    .innerJoin('sessions', 'sessions.id', 'seats.sessionId')
    .select(['userId', 'sessionId', 'start', 'end'])
    .where('state', '=', 'seated')
    .where('cancelled', '=', 0);
  const held = within ? all.where('start', '<', within.end).where('end', '>', within.start) : all;
  return inChunks(userIds, (chunk) => held.where('userId', 'in', chunk).execute());
}
