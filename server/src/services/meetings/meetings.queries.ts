import type { Interval } from '@core/types/interval';
import { batchedRead } from '../../lib/db/batched-read';
import { inChunks } from '../../lib/db/bulk';
import { hashSecret } from '../../lib/crypto/ids';
import type { Appointment } from '../../types/agenda';
import type { Db, Tx } from '../../types/database';
import type { MeetingRow } from '../../types/tables/meetings';

const SIDES = ['requester', 'invitee'] as const;

export const selectMeeting = (db: Db, id: string): Promise<MeetingRow | undefined> =>
  db.selectFrom('meetings').selectAll().where('id', '=', id).executeTakeFirst();

const readMeetings = batchedRead(
  (db, userIds) =>
    db
      .selectFrom('meetings')
      .selectAll()
      .where((row) => row.or([row('requesterId', 'in', userIds), row('inviteeId', 'in', userIds)]))
      .orderBy('start')
      .orderBy('id')
      .execute(),
  ({ requesterId, inviteeId }) => [requesterId, inviteeId],
);

export const selectMeetingsOf = (db: Db, userId: string): Promise<MeetingRow[]> => readMeetings(db, [userId]);

/** These people's accepted meetings that end when a span starts, or start when it ends. */
export const selectMeetingsAround = (db: Db, userIds: string[], span: Interval): Promise<MeetingRow[]> =>
  db
    .selectFrom('meetings')
    .selectAll()
    .where((row) => row.or([row('requesterId', 'in', userIds), row('inviteeId', 'in', userIds)]))
    .where((row) => row.or([row('end', '=', span.start), row('start', '=', span.end)]))
    .where('state', '=', 'accepted')
    .execute();

export const selectPendingFrom = (db: Db, userId: string, now: number): Promise<MeetingRow[]> =>
  db
    .selectFrom('meetings')
    .selectAll()
    .where('requesterId', '=', userId)
    .where('start', '>', now)
    .where('state', '=', 'pending')
    .execute();

/** Accepted meetings that start after `from` and by `to`. */
export const selectStarting = (db: Db, from: number, to: number): Promise<MeetingRow[]> =>
  db
    .selectFrom('meetings')
    .selectAll()
    .where('start', '>', from)
    .where('start', '<=', to)
    .where('state', '=', 'accepted')
    .execute();

/** These people's accepted meetings that overlap a span, once for each of them who is in it. */
export async function selectAppointments(
  db: Db,
  userIds: string[],
  within: Interval,
): Promise<(Appointment & { id: string })[]> {
  const found: (Appointment & { id: string })[][] = [];
  for (const side of SIDES) {
    const rows = await inChunks(userIds, (chunk) =>
      db
        .selectFrom('meetings')
        .select(['id', 'start', 'end', `${side}Id as userId`])
        .where(`${side}Id`, 'in', chunk)
        .where('start', '<', within.end)
        .where('end', '>', within.start)
        .where('state', '=', 'accepted')
        .$castTo<Appointment & { id: string }>()
        .execute(),
    );
    found.push(rows);
  }
  return found.flat();
}

/** The sessions that these people present, other than cancelled ones. Hidden ones count too: only times are read. */
export const selectTalks = (db: Db, userIds: string[]): Promise<Interval[]> =>
  db
    .selectFrom('users')
    .innerJoin('speakers', 'speakers.email', 'users.email')
    .innerJoin('sessionSpeakers', 'sessionSpeakers.speakerId', 'speakers.id')
    .innerJoin('sessions', 'sessions.id', 'sessionSpeakers.sessionId')
    .select(['sessions.start', 'sessions.end'])
    .where('users.id', 'in', userIds)
    .where('sessions.cancelled', '=', 0)
    .execute();

/** Those who asked the viewer for a meeting, or agreed to one. */
export async function selectPartners(db: Db, viewerId: string, userIds: string[]): Promise<string[]> {
  const partnerIds = new Set<string | null>();
  for (const { requesterId, inviteeId, acceptedAt } of await selectMeetingsOf(db, viewerId)) {
    if (inviteeId === viewerId) partnerIds.add(requesterId);
    else if (acceptedAt !== null) partnerIds.add(inviteeId);
  }
  return userIds.filter((id) => partnerIds.has(id));
}

export async function selectSuspendedIds(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where('email', 'in', db.selectFrom('suspensions').select('suspensions.email'))
    .execute();
  return rows.map(({ id }) => id);
}

export async function insertMeetings(tx: Tx, rows: MeetingRow[]): Promise<void> {
  await inChunks(rows, (chunk) => tx.insertInto('meetings').values(chunk).execute());
}

export async function updateMeetings(tx: Tx, ids: string[], change: Partial<MeetingRow>): Promise<void> {
  await inChunks(ids, (chunk) => tx.updateTable('meetings').set(change).where('id', 'in', chunk).execute());
}

export async function updateSeen(tx: Tx, userId: string, upTo: number): Promise<void> {
  for (const side of SIDES) {
    await tx
      .updateTable('meetings')
      .set({ unseenBy: null, mailDue: 0 })
      .where(`${side}Id`, '=', userId)
      .where('unseenBy', '=', side)
      .where('updatedAt', '<=', upTo)
      .execute();
  }
}

/** Deletes all but the newest `keep` of the requests to one person that a sender withdrew, from any of their accounts. */
export async function deleteWithdrawn(
  tx: Tx,
  senderId: string,
  inviteeId: string,
  keep: number,
): Promise<void> {
  const earlierAccounts = tx
    .selectFrom('deletedAccounts')
    .innerJoin('users', 'users.email', 'deletedAccounts.email')
    .select('deletedAccounts.id')
    .where('users.id', '=', senderId);
  const withdrawn = await tx
    .selectFrom('meetings')
    .select('id')
    .where('inviteeId', '=', inviteeId)
    .where((row) => row.or([row('requesterId', '=', senderId), row('formerPersonId', 'in', earlierAccounts)]))
    .where('endedBy', '=', 'requester')
    .where('acceptedAt', 'is', null)
    .orderBy('updatedAt', 'desc')
    .execute();
  const ids = withdrawn.slice(keep).map(({ id }) => id);
  await inChunks(ids, (chunk) => tx.deleteFrom('meetings').where('id', 'in', chunk).execute());
}

/** Removes a leaving person's notes, and the meetings that nobody would be left to see. */
export async function deleteTracesOf(tx: Tx, userId: string): Promise<void> {
  await tx.updateTable('meetings').set({ note: null }).where('requesterId', '=', userId).execute();
  await tx
    .updateTable('meetings')
    .set({ note: null })
    .where('inviteeId', '=', userId)
    .where('noteBy', '=', 'invitee')
    .execute();
  await tx
    .updateTable('meetings')
    .set({ formerPersonId: hashSecret(userId) })
    .where((row) => row.or([row('requesterId', '=', userId), row('inviteeId', '=', userId)]))
    .execute();
  await tx.deleteFrom('meetings').where('requesterId', '=', userId).where('inviteeId', 'is', null).execute();
  await tx.deleteFrom('meetings').where('inviteeId', '=', userId).where('requesterId', 'is', null).execute();
}
