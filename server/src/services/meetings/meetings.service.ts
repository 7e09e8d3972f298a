import type { Meeting } from '@core/types/api/meetings';
import { notFound } from '@core/types/errors';
import { MINUTE } from '@core/types/limits/common';
import type { MeetingLength } from '@core/types/limits/meeting';
import { appLinks } from '@core/utils/access/app-links';
import { toIso } from '@core/utils/time/forum-time';
import { placeOf } from '@core/utils/time/meeting-place';
import { phrase } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import type { Db, Tx } from '../../types/database';
import type { Principal } from '../../types/meetings';
import type { DueReminder } from '../../types/push';
import type { MeetingRow } from '../../types/tables/meetings';
import { groupBy } from '../../utils/collections/group-by';
import { idsOf } from '../../utils/collections/patches';
import { partnerOf, peopleIn, sideOf } from '../../utils/meetings/meeting-sides';
import { viewOf } from '../programme/visibility.service';
import {
  asSeenIn,
  getPerson,
  lockPeople,
  nameOf,
  privateCard,
  readPersons,
  toCard,
} from '../directory/persons.service';
import { isListed, visibleAmong, type Viewer } from '../directory/visibility.service';
import { selectAssistedActions } from './assisted.queries';
import { refreshMeetings } from './meeting-news.service';
import { selectMeeting, selectMeetingsOf, selectStarting, updateSeen } from './meetings.queries';

type Reader = Viewer & Pick<Principal, 'assistant'>;

/** Rows as `viewer` sees them. Asking a hidden person for a meeting does not reveal who they are. */
async function present(ctx: Context, db: Db, viewer: Reader, rows: MeetingRow[]): Promise<Meeting[]> {
  const people = await readPersons(
    db,
    rows.flatMap((row) => partnerOf(row, viewer.id) ?? []),
  );
  const visible = await visibleAmong(ctx, db, viewer, people);
  const seen = await asSeenIn(db, await viewOf(ctx, viewer.assistant ?? viewer), people);
  const cards = new Map(seen.filter(({ id }) => visible.has(id)).map((one) => [one.id, toCard(one)]));
  // A suspension or a block takes away the profile, but not the name that the viewer has already seen.
  const met = new Set(
    rows.flatMap((row) => (row.inviteeId === viewer.id || row.acceptedAt ? partnerOf(row, viewer.id) : [])),
  );
  for (const one of seen) {
    const wasSeen = met.has(one.id) || isListed(one) || one.speakerId !== null;
    if (wasSeen && !cards.has(one.id))
      cards.set(one.id, { ...privateCard(one.id), displayName: nameOf(one) });
  }
  const assisted = groupBy(await selectAssistedActions(db, idsOf(rows)), ({ meetingId }) => meetingId);
  const now = ctx.clock.now();
  return rows.map((row) => {
    const partnerId = partnerOf(row, viewer.id);
    return {
      ...row,
      areaId: row.areaId ?? null,
      table: (row.state === 'accepted' && row.table) || null,
      tableLost: row.tableLost === 1,
      note: viewer.assistant ? null : row.note,
      assisted: (assisted.get(row.id) ?? []).map(({ action, side, name }) => ({ action, side, name })),
      start: toIso(row.start),
      durationMin: ((row.end - row.start) / MINUTE) as MeetingLength,
      expired: row.state === 'pending' && row.start <= now,
      unseen: row.unseenBy === sideOf(row, viewer.id),
      updatedAt: toIso(row.updatedAt),
      person: partnerId === null ? null : (cards.get(partnerId) ?? privateCard(partnerId)),
    };
  });
}

export const presentOne = async (ctx: Context, db: Db, viewer: Reader, row: MeetingRow): Promise<Meeting> =>
  (await present(ctx, db, viewer, [row]))[0] as Meeting;

export const listMeetings = async (ctx: Context, viewer: Reader): Promise<Meeting[]> =>
  present(ctx, ctx.db, viewer, await selectMeetingsOf(ctx.db, viewer.id));

/** Other people's meetings give a 404, even to an organiser. */
export async function getOwn(db: Db, userId: string, id: string): Promise<MeetingRow> {
  const row = await selectMeeting(db, id);
  if (!row || !peopleIn(row).includes(userId)) throw notFound('meeting');
  return row;
}

/** The caller's own meeting, read again once its two people are locked. */
export async function lockOwn(tx: Tx, userId: string, id: string): Promise<MeetingRow> {
  await lockPeople(tx, peopleIn(await getOwn(tx, userId, id)));
  return getOwn(tx, userId, id);
}

export function markSeen(ctx: Context, userId: string, upTo: number): Promise<void> {
  return ctx.write(async (tx) => {
    await updateSeen(tx, userId, upTo);
    await refreshMeetings(ctx, tx, [userId]);
  });
}

export async function dueMeetings(ctx: Context, span: { from: number; to: number }): Promise<DueReminder[]> {
  return (await selectStarting(ctx.db, span.from, span.to)).map((row) => ({
    key: `meeting:${row.id}`,
    title: phrase('push.yourMeeting'),
    place: placeOf(row),
    start: row.start,
    path: appLinks.meetings(),
    userIds: peopleIn(row),
  }));
}

export async function exportMeetings(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  const meetings = await listMeetings(ctx, await getPerson(ctx.db, userId));
  return {
    meetings: meetings.map(
      ({ person, requesterId, start, durationMin, meetingPoint, table, note, state, assisted }) => ({
        with: person?.displayName ?? null,
        askedByMe: requesterId === userId,
        ...{ start, durationMin, meetingPoint, table, note, state, assisted },
      }),
    ),
  };
}

export { selectAppointments as acceptedMeetingsWithin } from './meetings.queries';
