import type { AreaSheet } from '@core/types/api/meeting-areas';
import { forbidden, notFound } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { addDays, toIso, wallTime } from '@core/utils/time/forum-time';
import { zonedInstant } from '@core/utils/time/zoned-instant';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import type { MeetingRow } from '../../types/tables/meetings';
import { getForum } from '../forum/forum.service';
import { selectArea, selectHosts, selectHostUsers, selectSheet } from './areas.queries';

/** Only for the area's hosts. An organiser who needs it becomes a host, which is logged. */
export async function getSheet(ctx: Context, actor: Actor, id: string, wanted?: string): Promise<AreaSheet> {
  const area = await selectArea(ctx.db, 'id', id);
  if (!area) throw notFound('meeting area');
  const hosts = await selectHostUsers(ctx.db, [id]);
  if (!hosts.some(({ userId }) => userId === actor.id)) throw forbidden(phrase('areaRefusal.hostsOnly'));

  const { timezone, startDate, endDate } = await getForum(ctx);
  const today = wallTime(ctx.clock.now(), timezone).date;
  const date = wanted ?? ([startDate, today, endDate].sort()[1] as string);
  const midnight = (day: string): number => zonedInstant({ date: day, time: '00:00' }, timezone);
  const rows = await selectSheet(ctx.db, id, { start: midnight(date), end: midnight(addDays(date, 1)) });
  return {
    name: area.name,
    date,
    meetings: rows.map((row) => ({
      id: row.id,
      start: toIso(row.start),
      end: toIso(row.end),
      table: row.table ?? null,
      names: [row.requester, row.invitee],
    })),
  };
}

export async function refreshSheetsOf(ctx: Context, tx: Tx, areaIds: string[]): Promise<void> {
  if (areaIds.length === 0) return;
  const hosts = await selectHostUsers(tx, areaIds);
  tx.afterCommit(() => {
    for (const { areaId, userId } of hosts) ctx.realtime.toUsers([userId], 'area-sheet:changed', { areaId });
  });
}

/** Makes hosts reload the sheets that these meetings are on, or were on until now. */
export const refreshSheets = (ctx: Context, tx: Tx, rows: MeetingRow[]): Promise<void> =>
  refreshSheetsOf(ctx, tx, [
    ...new Set(rows.flatMap(({ areaId, state }) => (state === 'accepted' && areaId) || [])),
  ]);

export const isHost = async (db: Db, person: { email: string }): Promise<boolean> =>
  (await selectHosts(db)).some(({ email }) => email === person.email);
