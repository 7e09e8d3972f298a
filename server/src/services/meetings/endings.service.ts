import { MEETING_LIMITS } from '@core/types/limits/meeting';
import type { Context } from '../../lib/runtime/context';
import type { Db, Tx } from '../../types/database';
import type { Principal } from '../../types/meetings';
import type { MeetingRow } from '../../types/tables/meetings';
import { groupBy } from '../../utils/collections/group-by';
import { isOpen, otherSideOf, partnerOf, peopleIn, sideOf } from '../../utils/meetings/meeting-sides';
import { idsOf } from '../../utils/collections/patches';
import { countUse } from '../account/counters.service';
import { getPerson, lockPeople } from '../directory/persons.service';
import { refreshSheets } from './area-sheets.service';
import { refreshMeetings, tellPartners } from './meeting-news.service';
import {
  deleteTracesOf,
  deleteWithdrawn,
  selectMeetingsOf,
  selectSuspendedIds,
  updateMeetings,
} from './meetings.queries';

/** The unanswered proposals to move one of this person's meetings. */
export const proposalsFor = async (db: Db, userId: string, { id }: MeetingRow): Promise<MeetingRow[]> =>
  (await selectMeetingsOf(db, userId)).filter((row) => row.replacesId === id && row.state === 'pending');

/** Cancels meetings that were replaced by another time, without sending a notification. */
export async function supersede(ctx: Context, tx: Tx, rows: MeetingRow[]): Promise<void> {
  await refreshSheets(ctx, tx, rows);
  await updateMeetings(tx, idsOf(rows), {
    state: 'cancelled',
    endedBy: 'proposal',
    unseenBy: null,
    mailDue: 0,
    updatedAt: ctx.clock.now(),
  });
}

/** Cancels open meetings as this person. A withdrawal notifies nobody, unless it had replaced the other's request. */
export async function cancelAs(ctx: Context, tx: Tx, userId: string, rows: MeetingRow[]): Promise<void> {
  const isQuiet = (row: MeetingRow): boolean =>
    row.state === 'pending' && row.requesterId === userId && !row.displacedId;
  await refreshSheets(ctx, tx, rows);
  for (const alike of groupBy(rows, (row) => `${isQuiet(row)} ${sideOf(row, userId)}`).values()) {
    const first = alike[0] as MeetingRow;
    const withdrawn = isQuiet(first);
    const change: Partial<MeetingRow> = {
      state: 'cancelled',
      endedBy: sideOf(first, userId),
      unseenBy: withdrawn ? null : otherSideOf(first, userId),
      mailDue: withdrawn ? 0 : 1,
      updatedAt: ctx.clock.now(),
    };
    await updateMeetings(tx, idsOf(alike), change);
    await refreshMeetings(ctx, tx, withdrawn ? [...new Set(alike.flatMap(peopleIn))] : [userId]);
    const cancelled = alike.map((row) => ({ ...row, ...change }));
    if (!withdrawn) await tellPartners(ctx, tx, 'cancelled', userId, cancelled);
  }
  for (const partnerId of new Set(rows.flatMap((row) => partnerOf(row, userId) ?? []))) {
    await deleteWithdrawn(tx, userId, partnerId, MEETING_LIMITS.withdrawnKept);
  }
}

/** Restores the other person's request, which this proposal had replaced. */
export async function withdrawProposal(
  ctx: Context,
  tx: Tx,
  actor: Principal,
  proposal: MeetingRow,
  displaced: MeetingRow,
): Promise<void> {
  const updatedAt = ctx.clock.now();
  await supersede(ctx, tx, [proposal]);
  await updateMeetings(tx, [proposal.id], { endedBy: 'requester' });
  const restored = { state: 'pending', endedBy: null, unseenBy: 'requester', updatedAt } as const;
  await updateMeetings(tx, [displaced.id], restored);
  // Rate-limited, so that repeated proposing and withdrawing cannot flood someone with pushes.
  const partner = await getPerson(tx, displaced.requesterId as string);
  const quiet = (await countUse(ctx, tx, 'meeting-alerts', actor, partner)) > 0;
  await refreshMeetings(ctx, tx, quiet ? peopleIn(displaced) : [actor.id]);
  if (!quiet) await tellPartners(ctx, tx, 'withdrawn', actor.id, [{ ...displaced, ...restored }]);
}

const openMeetingsOf = async (ctx: Context, db: Db, userId: string): Promise<MeetingRow[]> =>
  (await selectMeetingsOf(db, userId)).filter((row) => isOpen(row, ctx.clock.now()));

/** The blocked person sees ordinary cancellations. */
export async function endMeetingsBetween(
  ctx: Context,
  tx: Tx,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const open = await openMeetingsOf(ctx, tx, blockerId);
  await cancelAs(
    ctx,
    tx,
    blockerId,
    open.filter((row) => partnerOf(row, blockerId) === blockedId),
  );
}

/** Cancels the open meetings of people who can no longer sign in. */
export async function endMeetingsOfSuspended(ctx: Context, tx: Tx, changedIds: string[]): Promise<void> {
  if (changedIds.length === 0) return;
  const changed = new Set(changedIds);
  for (const userId of (await selectSuspendedIds(tx)).filter((id) => changed.has(id))) {
    await lockPeople(tx, [userId]);
    await cancelAs(ctx, tx, userId, await openMeetingsOf(ctx, tx, userId));
  }
}

export async function eraseMeetingsOf(ctx: Context, tx: Tx, userId: string): Promise<void> {
  await cancelAs(ctx, tx, userId, await openMeetingsOf(ctx, tx, userId));
  await deleteTracesOf(tx, userId);
}
