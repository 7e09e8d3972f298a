import type { FreeDay } from '@core/types/api/meetings';
import { toIso } from '@core/utils/time/forum-time';
import { freeSlots } from '@core/utils/time/free-slots';
import type { Interval } from '@core/types/interval';
import { requireOpen, requireTakesMeetings } from '../../guards/meeting-request';
import type { Context } from '../../lib/runtime/context';
import type { Db } from '../../types/database';
import type { MeetingRow } from '../../types/tables/meetings';
import { partnerOf } from '../../utils/meetings/meeting-sides';
import { getForum } from '../forum/forum.service';
import { getReachable } from '../directory/blocks.service';
import { selectAppointments, selectMeeting, selectTalks } from './meetings.queries';
import { getOwn } from './meetings.service';

/** Whom a request goes to, and the request or meeting that it proposes another time for. */
export interface Target {
  inviteeId: string;
  replacesId: string | null;
}

/** The two people's busy times from `now` on, excluding the meeting that is being moved. */
export async function busyTimes(db: Db, userId: string, target: Target, now: number): Promise<Interval[]> {
  const both = [userId, target.inviteeId];
  const meetings = await selectAppointments(db, both, { start: now, end: Number.MAX_SAFE_INTEGER });
  return [...meetings.filter(({ id }) => id !== target.replacesId), ...(await selectTalks(db, both))];
}

export async function requestTarget(
  ctx: Context,
  db: Db,
  userId: string,
  inviteeId: string,
): Promise<Target> {
  requireTakesMeetings(await getReachable(ctx, db, userId, inviteeId));
  return { inviteeId, replacesId: null };
}

/** Someone who turned requests off can still be offered another time for what they asked for or agreed to. */
export async function proposalTarget(
  ctx: Context,
  db: Db,
  userId: string,
  old: MeetingRow,
  now: number,
): Promise<Target> {
  requireOpen(old, now);
  const partner = await getReachable(ctx, db, userId, partnerOf(old, userId) as string);
  const earlier = old.state === 'pending' && old.replacesId ? await selectMeeting(db, old.replacesId) : null;
  // Every counter-proposal refers to the accepted meeting, not to the previous proposal.
  const replaced = earlier?.state === 'accepted' ? earlier : old;
  if (replaced.state === 'pending' && old.requesterId === userId) requireTakesMeetings(partner);
  return { inviteeId: partner.id, replacesId: replaced.id };
}

async function listSlots(ctx: Context, userId: string, target: Target): Promise<FreeDay[]> {
  const now = ctx.clock.now();
  return freeSlots(await getForum(ctx), await busyTimes(ctx.db, userId, target, now), now).map((day) => ({
    date: day.date,
    slots: day.slots.map((slot) => ({ ...slot, start: toIso(slot.start) })),
  }));
}

export const slotsWith = async (ctx: Context, userId: string, inviteeId: string): Promise<FreeDay[]> =>
  listSlots(ctx, userId, await requestTarget(ctx, ctx.db, userId, inviteeId));

export async function slotsInstead(ctx: Context, userId: string, id: string): Promise<FreeDay[]> {
  const old = await getOwn(ctx.db, userId, id);
  return listSlots(ctx, userId, await proposalTarget(ctx, ctx.db, userId, old, ctx.clock.now()));
}
