import { requireMeetingHours } from '@core/guards/meeting-hours';
import type { Forum } from '@core/types/api/forum';
import type { Meeting, MeetingTerms } from '@core/types/api/meetings';
import { meetingSpan } from '@core/utils/free-slots';
import { requireFree, requireMeetingPoint, requireRoomForMeetingRequest } from '../../guards/meeting-request';
import type { Context } from '../../lib/context';
import { newId } from '../../lib/ids';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import type { MeetingRow } from '../../types/tables/meetings';
import { countUse, spend } from '../account/counters.service';
import { getForum } from '../forum/forum.service';
import { getPerson, lockPeople } from '../people/persons.service';
import { proposalsFor, supersede } from './endings.service';
import { refreshMeetings, tellPartners } from './meeting-news.service';
import { insertMeetings, selectPendingFrom } from './meetings.queries';
import { lockOwn, presentOne } from './meetings.service';
import { busyTimes, proposalTarget, requestTarget, type Target } from './slots.service';

/** The request that an earlier try stored, whose answer the sender may never have got. */
async function findSent(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  terms: MeetingTerms,
): Promise<MeetingRow | undefined> {
  if (!terms.clientId) return undefined;
  const pending = await selectPendingFrom(tx, actor.id, ctx.clock.now());
  return pending.find(({ clientId, start }) => clientId === terms.clientId && start === terms.start);
}

/** Both people are locked already. */
async function send(
  ctx: Context,
  tx: Tx,
  forum: Forum,
  actor: Actor,
  target: Target,
  terms: MeetingTerms,
): Promise<MeetingRow> {
  const now = ctx.clock.now();
  const span = meetingSpan(terms.start, terms.durationMin);
  requireMeetingHours(forum, span, now);
  requireMeetingPoint(forum.meetingPoints, terms.meetingPoint);
  requireFree(await busyTimes(tx, actor.id, target, now), span);
  requireRoomForMeetingRequest((await selectPendingFrom(tx, actor.id, now)).length);
  await spend(ctx, tx, 'meeting-requests', actor);

  const quiet = (await countUse(ctx, tx, 'meeting-alerts', actor, await getPerson(tx, target.inviteeId))) > 0;
  const row: MeetingRow = {
    id: newId(),
    requesterId: actor.id,
    ...target,
    ...span,
    state: 'pending',
    meetingPoint: terms.meetingPoint,
    note: terms.note ?? null,
    clientId: terms.clientId ?? null,
    endedBy: null,
    unseenBy: 'invitee',
    mailDue: quiet ? 0 : 1,
    acceptedAt: null,
    updatedAt: now,
  };
  await insertMeetings(tx, [row]);
  refreshMeetings(ctx, tx, quiet ? [actor.id, target.inviteeId] : [actor.id]);
  if (!quiet) await tellPartners(ctx, tx, target.replacesId ? 'proposed' : 'requested', actor.id, [row]);
  return row;
}

export async function requestMeeting(
  ctx: Context,
  actor: Actor,
  { inviteeId, ...terms }: MeetingTerms & { inviteeId: string },
): Promise<Meeting> {
  const forum = await getForum(ctx);
  return ctx.write(async (tx) => {
    await lockPeople(tx, [actor.id, inviteeId]);
    const target = await requestTarget(ctx, tx, actor.id, inviteeId);
    const row = (await findSent(ctx, tx, actor, terms)) ?? (await send(ctx, tx, forum, actor, target, terms));
    return presentOne(ctx, tx, actor, row);
  });
}

/** A request gives way to the proposal at once; an accepted meeting stands until the proposal is accepted. */
export async function proposeTime(
  ctx: Context,
  actor: Actor,
  id: string,
  terms: MeetingTerms,
): Promise<Meeting> {
  const forum = await getForum(ctx);
  return ctx.write(async (tx) => {
    const old = await lockOwn(tx, actor.id, id);
    const sent = await findSent(ctx, tx, actor, terms);
    if (sent) return presentOne(ctx, tx, actor, sent);
    const target = await proposalTarget(ctx, tx, actor.id, old, ctx.clock.now());
    await supersede(ctx, tx, old.state === 'pending' ? [old] : await proposalsFor(tx, actor.id, old));
    return presentOne(ctx, tx, actor, await send(ctx, tx, forum, actor, target, terms));
  });
}
