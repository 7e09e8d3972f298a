import type { FreeDay } from '@core/types/api/meetings';
import { toIso } from '@core/utils/time/forum-time';
import { freeSlots, type DaySlots, type ForumDates } from '@core/utils/time/free-slots';
import type { Interval } from '@core/types/interval';
import { requireMayAsk } from '../../guards/may-ask';
import { requireOpen } from '../../guards/meeting-request';
import type { Context } from '../../lib/runtime/context';
import type { Db } from '../../types/database';
import type { Principal } from '../../types/meetings';
import type { MeetingRow } from '../../types/tables/meetings';
import { partnerOf } from '../../utils/meetings/meeting-sides';
import { getForum } from '../forum/forum.service';
import { getReachable, requireNoBlockBetween } from '../directory/blocks.service';
import { seatsOf } from '../seats/seats.service';
import { selectArea } from './areas.queries';
import { selectUnavailable } from './availability.queries';
import { selectAppointments, selectMeeting, selectTalks } from './meetings.queries';
import { getOwn } from './meetings.service';
import { askFacts } from './rules.service';
import { freeTableTest } from './tables.service';

/** Whom a request goes to, and the request or meeting that it proposes another time for. */
export interface Target {
  inviteeId: string;
  replacesId: string | null;
}

const from = (start: number): Interval => ({ start, end: Number.MAX_SAFE_INTEGER });

/** The two people's busy times from `now` on, excluding the meeting that is being moved. */
export async function busyTimes(db: Db, userId: string, target: Target, now: number): Promise<Interval[]> {
  const both = [userId, target.inviteeId];
  const meetings = await selectAppointments(db, both, from(now));
  return [
    ...meetings.filter(({ id }) => id !== target.replacesId),
    ...(await selectTalks(db, both)),
    ...(await seatsOf(db, both, from(now))),
    ...(await selectUnavailable(db, both)),
  ];
}

/**
 * The starts after `now` at which both people are free, and at which `meetingPoint` has a table if it is an area.
 * It does not check that the one may ask the other.
 */
export async function findFreeSlots(
  db: Db,
  forum: ForumDates,
  userId: string,
  target: Target & { meetingPoint?: string },
  now: number,
): Promise<DaySlots[]> {
  const area = target.meetingPoint ? await selectArea(db, 'name', target.meetingPoint) : undefined;
  const hasTable = area && (await freeTableTest(db, forum.timezone, area, from(now), target.replacesId));
  return freeSlots(forum, await busyTimes(db, userId, target, now), now, hasTable);
}

/** An assistant reaches only those whom both they and their person could ask. */
export async function requestTarget(
  ctx: Context,
  db: Db,
  { id, assistant }: Principal,
  inviteeId: string,
): Promise<Target> {
  if (assistant && assistant.id !== inviteeId) await getReachable(ctx, db, assistant.id, inviteeId);
  requireMayAsk(await askFacts(db, id, await getReachable(ctx, db, id, inviteeId)));
  return { inviteeId, replacesId: null };
}

/** Someone who takes no requests from a person can still be offered another time for what they asked for or agreed to. */
export async function proposalTarget(
  ctx: Context,
  db: Db,
  { id, assistant }: Principal,
  old: MeetingRow,
  now: number,
): Promise<Target> {
  requireOpen(old, now);
  const partner = await getReachable(ctx, db, id, partnerOf(old, id) as string);
  if (assistant) await requireNoBlockBetween(db, assistant.email, partner.email);
  const earlier = old.state === 'pending' && old.replacesId ? await selectMeeting(db, old.replacesId) : null;
  // Every counter-proposal refers to the accepted meeting, not to the previous proposal.
  const replaced = earlier?.state === 'accepted' ? earlier : old;
  if (replaced.state === 'pending' && old.requesterId === id) requireMayAsk(await askFacts(db, id, partner));
  return { inviteeId: partner.id, replacesId: replaced.id };
}

async function listSlots(
  ctx: Context,
  userId: string,
  target: Target,
  meetingPoint?: string,
): Promise<FreeDay[]> {
  const forum = await getForum(ctx);
  const days = await findFreeSlots(ctx.db, forum, userId, { ...target, meetingPoint }, ctx.clock.now());
  return days.map((day) => ({
    date: day.date,
    slots: day.slots.map((slot) => ({ ...slot, start: toIso(slot.start) })),
  }));
}

export const slotsWith = async (
  ctx: Context,
  actor: Principal,
  { inviteeId, meetingPoint }: { inviteeId: string; meetingPoint?: string },
): Promise<FreeDay[]> =>
  listSlots(ctx, actor.id, await requestTarget(ctx, ctx.db, actor, inviteeId), meetingPoint);

export async function slotsInstead(
  ctx: Context,
  actor: Principal,
  id: string,
  meetingPoint?: string,
): Promise<FreeDay[]> {
  const old = await getOwn(ctx.db, actor.id, id);
  const target = await proposalTarget(ctx, ctx.db, actor, old, ctx.clock.now());
  return listSlots(ctx, actor.id, target, meetingPoint);
}
