import { requireMeetingHours } from '@core/guards/meeting-hours';
import type { Meeting } from '@core/types/api/meetings';
import { conflict, forbidden } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { requireFree, requireOpen } from '../../guards/meeting-request';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import type { Principal } from '../../types/meetings';
import type { MeetingRow } from '../../types/tables/meetings';
import { isOpen } from '../../utils/meetings/meeting-sides';
import { getForum } from '../forum/forum.service';
import { refreshSheets } from './area-sheets.service';
import { lockArea } from './areas.queries';
import { signAction } from './assisted.service';
import { cancelAs, proposalsFor, supersede, withdrawProposal } from './endings.service';
import { refreshMeetings, tellPartners } from './meeting-news.service';
import { selectMeeting, updateMeetings } from './meetings.queries';
import { getOwn, lockOwn, presentOne } from './meetings.service';
import { busyTimes } from './slots.service';
import { findTable } from './tables.service';

/** `decide` runs with both people locked, and gives what else changes. The same answer twice changes nothing. */
function answer(
  ctx: Context,
  actor: Principal,
  id: string,
  state: 'accepted' | 'declined',
  decide: (tx: Tx, request: MeetingRow, now: number) => Promise<Partial<MeetingRow>>,
): Promise<Meeting> {
  return ctx.write(async (tx) => {
    const request = await lockOwn(tx, actor.id, id);
    if (request.inviteeId !== actor.id) throw forbidden(phrase('refusal.askedOnly'));
    if (request.state === state) return presentOne(ctx, tx, actor, request);
    const now = ctx.clock.now();
    requireOpen(request, now);
    if (request.state === 'accepted') {
      throw conflict('already_answered', phrase('refusal.cancelInstead'));
    }
    await signAction(ctx, tx, actor, request, state);
    const decided = await decide(tx, request, now);
    const change = { ...decided, state, unseenBy: 'requester', mailDue: 0, updatedAt: now } as const;
    await updateMeetings(tx, [id], change);
    const answered = { ...request, ...change };
    await refreshMeetings(ctx, tx, [actor.id]);
    await refreshSheets(ctx, tx, [answered]);
    const replaced = request.replacesId ? await selectMeeting(tx, request.replacesId) : undefined;
    const news = state === 'declined' && replaced?.state === 'accepted' ? 'unmoved' : state;
    await tellPartners(ctx, tx, news, actor.id, [answered]);
    return presentOne(ctx, tx, actor, answered);
  });
}

export async function acceptMeeting(ctx: Context, actor: Principal, id: string): Promise<Meeting> {
  const forum = await getForum(ctx);
  return answer(ctx, actor, id, 'accepted', async (tx, request, now) => {
    const { requesterId, replacesId } = request;
    // The forum's dates or zone may have changed since the request was sent.
    requireMeetingHours(forum, request, now);
    requireFree(
      await busyTimes(tx, requesterId as string, { inviteeId: actor.id, replacesId }, now),
      request,
    );
    const area = request.areaId ? await lockArea(tx, 'id', request.areaId) : undefined;
    const seat = area && {
      meetingPoint: area.name,
      table: await findTable(tx, forum.timezone, area, request),
    };
    const moved = replacesId ? await selectMeeting(tx, replacesId) : undefined;
    if (moved && isOpen(moved, now)) await supersede(ctx, tx, [moved]);
    return { ...seat, acceptedAt: now };
  });
}

export const declineMeeting = (ctx: Context, actor: Principal, id: string): Promise<Meeting> =>
  answer(ctx, actor, id, 'declined', async () => ({ endedBy: 'invitee' }));

/** Cancels the meeting, and any open proposal to move it. */
export function cancelMeeting(ctx: Context, actor: Principal, id: string): Promise<Meeting> {
  return ctx.write(async (tx) => {
    const row = await lockOwn(tx, actor.id, id);
    // If the meeting was just moved, the user must be told, or they would think that the new time is cancelled too.
    if (row.endedBy === 'proposal') throw conflict('moved', phrase('refusal.timeReplaced'));
    if (row.state !== 'cancelled') {
      requireOpen(row, ctx.clock.now());
      await signAction(ctx, tx, actor, row, 'cancelled');
      await supersede(ctx, tx, await proposalsFor(tx, actor.id, row));
      const withdraws = row.state === 'pending' && row.requesterId === actor.id;
      const displaced = withdraws && row.displacedId ? await selectMeeting(tx, row.displacedId) : undefined;
      if (displaced) await withdrawProposal(ctx, tx, actor, row, displaced);
      else await cancelAs(ctx, tx, actor.id, [row]);
    }
    return presentOne(ctx, tx, actor, await getOwn(tx, actor.id, id));
  });
}
