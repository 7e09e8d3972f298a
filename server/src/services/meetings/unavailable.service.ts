import type { UnavailableTime } from '@core/types/api/availability';
import { conflict, invalid, notFound } from '@core/types/errors';
import type { Interval } from '@core/types/interval';
import { MEETING_LIMITS } from '@core/types/limits/meeting';
import { phrase } from '@core/types/messages/phrase';
import { toIso } from '@core/utils/time/forum-time';
import { newId } from '../../lib/crypto/ids';
import type { Context } from '../../lib/runtime/context';
import type { Db } from '../../types/database';
import { lockPeople } from '../directory/persons.service';
import { deleteUnavailable, insertUnavailable, selectUnavailable } from './availability.queries';
import { refreshMeetings } from './meeting-news.service';

const present = ({ id, start, end }: Interval & { id: string }): UnavailableTime => ({
  id,
  start: toIso(start),
  end: toIso(end),
});

export const listUnavailable = async (db: Db, userId: string): Promise<UnavailableTime[]> =>
  (await selectUnavailable(db, [userId])).map(present);

/** Meetings that are already accepted at that time stay. */
export function markUnavailable(ctx: Context, userId: string, span: Interval): Promise<UnavailableTime> {
  if (span.end <= span.start) throw invalid(phrase('areaRefusal.endsFirst'), 'end');
  return ctx.write(async (tx) => {
    await lockPeople(tx, [userId]);
    const marked = await selectUnavailable(tx, [userId]);
    const same = marked.find(({ start, end }) => start === span.start && end === span.end);
    if (same) return present(same);
    if (marked.length >= MEETING_LIMITS.unavailableTimes)
      throw conflict('too_many', phrase('refusal.listFull', { max: MEETING_LIMITS.unavailableTimes }));
    const row = { ...span, id: newId(), userId };
    await insertUnavailable(tx, row);
    await refreshMeetings(ctx, tx, [userId]);
    return present(row);
  });
}

export function unmarkUnavailable(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.write(async (tx) => {
    if (!(await deleteUnavailable(tx, userId, id))) throw notFound('time');
    await refreshMeetings(ctx, tx, [userId]);
  });
}
