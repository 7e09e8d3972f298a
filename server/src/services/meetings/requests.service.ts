import { requireMeetingHours } from '@core/guards/meeting-hours';
import type { Forum } from '@core/types/api/forum';
import type { Meeting, MeetingTerms } from '@core/types/api/meetings';
import { MINUTE } from '@core/types/limits/common';
import { meetingSpan } from '@core/utils/time/free-slots';
import { phrase } from '@core/types/messages/phrase';
import {
  requireFree,
  requireMeetingPoint,
  requireOtherTerms,
  requireUnderMeetingRequestLimit,
} from '../../guards/meeting-request';
import type { Context } from '../../lib/runtime/context';
import { alreadySent } from '../../lib/sends/receipts';
import { type Claim, sendOnce } from '../../lib/sends/send-once';
import type { Tx } from '../../types/database';
import type { Principal } from '../../types/meetings';
import type { MeetingRow } from '../../types/tables/meetings';
import { peopleIn } from '../../utils/meetings/meeting-sides';
import { countUse, spend } from '../account/counters.service';
import { getForum } from '../forum/forum.service';
import { getPerson, lockPeople } from '../directory/persons.service';
import { lockArea } from './areas.queries';
import { hasAssistant } from './assisted.queries';
import { signAction } from './assisted.service';
import { proposalsFor, supersede } from './endings.service';
import { refreshMeetings, tellPartners } from './meeting-news.service';
import { insertMeetings, selectMeeting, selectPendingFrom, updateMeetings } from './meetings.queries';
import { getOwn, lockOwn, presentOne } from './meetings.service';
import { busyTimes, proposalTarget, requestTarget, type Target } from './slots.service';
import { findTable } from './tables.service';

/** Gives the id of the area that the terms name, if they name one. A request holds no table. */
async function requirePossible(
  tx: Tx,
  forum: Forum,
  actor: Principal,
  target: Target,
  terms: MeetingTerms,
  now: number,
): Promise<string | null> {
  const span = meetingSpan(terms.start, terms.durationMin);
  requireMeetingHours(forum, span, now);
  const area = await lockArea(tx, 'name', terms.meetingPoint);
  if (!area) requireMeetingPoint(forum.meetingPoints, terms.meetingPoint);
  requireFree(await busyTimes(tx, actor.id, target, now), span);
  if (area) await findTable(tx, forum.timezone, area, { ...span, ...target, requesterId: actor.id });
  return area?.id ?? null;
}

/** The caller must have locked both people. */
async function send(
  ctx: Context,
  tx: Tx,
  forum: Forum,
  actor: Principal,
  target: Target & Pick<MeetingRow, 'id' | 'note' | 'noteBy' | 'displacedId'>,
  terms: MeetingTerms,
): Promise<MeetingRow> {
  const now = ctx.clock.now();
  const span = meetingSpan(terms.start, terms.durationMin);
  const areaId = await requirePossible(tx, forum, actor, target, terms, now);
  requireUnderMeetingRequestLimit((await selectPendingFrom(tx, actor.id, now)).length);
  await spend(ctx, tx, 'meeting-requests', actor);

  const quiet = (await countUse(ctx, tx, 'meeting-alerts', actor, await getPerson(tx, target.inviteeId))) > 0;
  const row: MeetingRow = {
    requesterId: actor.id,
    ...target,
    ...span,
    state: 'pending',
    meetingPoint: terms.meetingPoint,
    areaId,
    clientId: null,
    endedBy: null,
    unseenBy: 'invitee',
    mailDue: quiet ? 0 : 1,
    acceptedAt: null,
    updatedAt: now,
  };
  await insertMeetings(tx, [row]);
  await signAction(ctx, tx, actor, row, 'requested');
  await refreshMeetings(ctx, tx, quiet ? [actor.id, target.inviteeId] : [actor.id]);
  if (!quiet) await tellPartners(ctx, tx, target.replacesId ? 'proposed' : 'requested', actor.id, [row]);
  return row;
}

/** A proposal keeps the note unless it has a new one. Its author is stored, so that account deletion can remove it. */
function noteOf(
  actor: Principal,
  terms: MeetingTerms,
  old?: MeetingRow,
): Pick<MeetingRow, 'note' | 'noteBy'> {
  const note = terms.note === undefined ? (old?.note ?? null) : terms.note;
  if (!old?.note || !note?.includes(old.note)) return { note, noteBy: null };
  const authorId = old.noteBy === 'invitee' ? old.inviteeId : old.requesterId;
  return { note, noteBy: authorId === actor.id ? null : 'invitee' };
}

/**
 * A resend changes a request only until the other person has seen it, so that nobody accepts unread terms.
 * Their assistant may have seen it at any time.
 */
async function amend(
  ctx: Context,
  forum: Forum,
  actor: Principal,
  id: string,
  terms: MeetingTerms,
): Promise<Meeting> {
  return ctx.write(async (tx) => {
    const row = await lockOwn(tx, actor.id, id);
    const change = {
      ...meetingSpan(terms.start, terms.durationMin),
      ...noteOf(actor, terms, row.replacesId ? row : undefined),
      meetingPoint: terms.meetingPoint,
    };
    const fields = ['start', 'end', 'meetingPoint', 'note'] as const;
    if (fields.every((field) => row[field] === change[field])) return presentOne(ctx, tx, actor, row);
    const now = ctx.clock.now();
    const unread = row.state === 'pending' && row.unseenBy === 'invitee' && row.start > now;
    if (!unread || (await hasAssistant(tx, row.inviteeId as string))) {
      const sent = {
        start: { moment: row.start },
        minutes: (row.end - row.start) / MINUTE,
        place: row.meetingPoint,
      };
      throw alreadySent(
        row.note && !actor.assistant
          ? phrase('refusal.meetingSentWithNote', { ...sent, note: row.note })
          : phrase('refusal.meetingSent', sent),
        forum.timezone,
      );
    }
    const target = { inviteeId: row.inviteeId as string, replacesId: row.replacesId };
    const replaced = row.replacesId ? await selectMeeting(tx, row.replacesId) : undefined;
    requireOtherTerms(replaced ? [replaced] : [], change, terms.meetingPoint);
    const areaId = await requirePossible(tx, forum, actor, target, terms, now);
    const amended = { ...change, areaId, tableLost: 0, updatedAt: now } as const;
    await updateMeetings(tx, [id], amended);
    await signAction(ctx, tx, actor, row, 'requested');
    await refreshMeetings(ctx, tx, peopleIn(row));
    return presentOne(ctx, tx, actor, { ...row, ...amended });
  });
}

async function sendTerms(
  ctx: Context,
  actor: Principal,
  scope: string,
  body: MeetingTerms,
  store: (tx: Tx, forum: Forum, claim: Claim) => Promise<MeetingRow>,
): Promise<Meeting> {
  const forum = await getForum(ctx);
  // A receipt belongs to the account that sent the request.
  const call = { actor: actor.assistant ?? actor, body };
  return sendOnce(ctx, actor.assistant ? `${scope} for ${actor.id}` : scope, call, {
    create: (claim) => ctx.write(async (tx) => presentOne(ctx, tx, actor, await store(tx, forum, claim))),
    repeat: async (id) => presentOne(ctx, ctx.db, actor, await getOwn(ctx.db, actor.id, id)),
    change: (id, terms) => amend(ctx, forum, actor, id, terms),
  });
}

export function requestMeeting(
  ctx: Context,
  actor: Principal,
  { inviteeId, ...terms }: MeetingTerms & { inviteeId: string },
): Promise<Meeting> {
  return sendTerms(ctx, actor, `meeting ${inviteeId}`, terms, async (tx, forum, claim) => {
    await lockPeople(tx, [actor.id, inviteeId]);
    const target = await requestTarget(ctx, tx, actor, inviteeId);
    return send(ctx, tx, forum, actor, { ...target, ...noteOf(actor, terms), id: await claim(tx) }, terms);
  });
}

/** A proposal replaces a pending request at once, and an accepted meeting only when the proposal is accepted. */
export function proposeTime(
  ctx: Context,
  actor: Principal,
  id: string,
  terms: MeetingTerms,
): Promise<Meeting> {
  return sendTerms(ctx, actor, `proposal ${id}`, terms, async (tx, forum, claim) => {
    const old = await lockOwn(tx, actor.id, id);
    const target = await proposalTarget(ctx, tx, actor, old, ctx.clock.now());
    const moved = await getOwn(tx, actor.id, target.replacesId as string);
    requireOtherTerms([old, moved], meetingSpan(terms.start, terms.durationMin), terms.meetingPoint);
    const ended = old.state === 'pending' ? [old] : await proposalsFor(tx, actor.id, old);
    await supersede(ctx, tx, ended);
    const theirs = ended.find(({ requesterId }) => requesterId !== actor.id);
    const displacedId = theirs?.id ?? ended[0]?.displacedId ?? null;
    const draft = { ...target, ...noteOf(actor, terms, old), displacedId, id: await claim(tx) };
    return send(ctx, tx, forum, actor, draft, terms);
  });
}
