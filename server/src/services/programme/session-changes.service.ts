import { AGENDA_LIMITS } from '@core/types/limits/agenda';
import { invalid, notFound } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { IDS_PER_SIGNAL, topic } from '../../lib/realtime/bus';
import type { Context } from '../../lib/runtime/context';
import type { ChangedSessions, SessionChanges, StoredRoom, StoredSession } from '../../types/agenda';
import type { Db, Tx } from '../../types/database';
import type { SessionNotice } from '../../types/notices';
import { chunks } from '../../utils/collections/chunks';
import { applyPatches, differences, idsOf } from '../../utils/collections/patches';
import { readTranslations } from '../../utils/db/translations-column';
import { withRoomName } from '../../utils/programme/named-translations';
import { firstVersion, movesPeople, nextVersion, toSessionRow } from '../../utils/programme/session-versions';
import { queueNotice } from '../push/push.service';
import { recordChanges } from '../sync/changes.service';
import { lockAgenda } from './agenda-access.service';
import { emitSessions } from './audience.service';
import { insertLostBookmarks } from './bookmarks.queries';
import { bookmarkersToNotify } from './bookmarks.service';
import { onSessionsChanged } from './programme.extension-points';
import { selectRooms } from './rooms.queries';
import {
  deleteSessions,
  replaceSessionSpeakers,
  selectAnySessions,
  selectSessions,
  upsertSessions,
} from './sessions.queries';
import { countSpeakers } from './speakers.queries';
import { requireGroups } from '../groups/groups.service';
import { followAudiences } from './audience.changes.service';
import { followPlans } from './planned-bookmarks.service';
import { settledPatch } from '../../utils/programme/session-patch';
import { selectTypeBases } from './own-types.queries';

/** The ids of sessions that were added, changed or deleted. */
export const sessionsChanged = topic<string[]>('sessions-changed');

type RoomNames = Map<string, string>;

const writtenOf = ({ created, revised }: ChangedSessions): StoredSession[] => [
  ...created,
  ...revised.map(({ after }) => after),
];

/** The sessions in which one field is new. */
const withNew = ({ created, revised }: ChangedSessions, field: keyof StoredSession): StoredSession[] => [
  ...created,
  ...revised
    .filter(({ before, after }) => field in differences(before, { [field]: after[field] }))
    .map(({ after }) => after),
];

async function workOut(
  tx: Db,
  { create = [], patch = [], remove = [] }: SessionChanges,
  rooms: RoomNames,
  now: number,
): Promise<ChangedSessions> {
  const missing = (): Error => notFound('session');
  const removed = await selectSessions(tx, remove);
  if (removed.length < new Set(remove).size) throw missing();
  const bases = await selectTypeBases(tx);
  const stored = new Map((await selectSessions(tx, idsOf(patch))).map((session) => [session.id, session]));
  const settled = patch.map((each) => settledPatch(each, bases, stored.get(each.id)));
  const revisions = applyPatches([...stored.values()], settled, missing);
  return {
    created: create.map((session) => firstVersion(settledPatch(session, bases), now)),
    revised: revisions.map((revision) => ({
      before: revision.before,
      after: nextVersion(revision, rooms, now),
    })),
    removed,
  };
}

async function check(tx: Db, changed: ChangedSessions, rooms: RoomNames): Promise<void> {
  for (const { start, end, roomId } of writtenOf(changed)) {
    if (end <= start) throw invalid(phrase('refusal.endBeforeStart'), 'end');
    if (roomId && !rooms.has(roomId)) throw invalid(phrase('refusal.unknownRoom'), 'roomId');
  }
  const speakerIds = [...new Set(withNew(changed, 'speakerIds').flatMap((session) => session.speakerIds))];
  if ((await countSpeakers(tx, speakerIds)) < speakerIds.length)
    throw invalid(phrase('refusal.unknownSpeaker'), 'speakerIds');
}

async function noticesFor(
  ctx: Context,
  tx: Db,
  { revised, removed }: ChangedSessions,
  allRooms: StoredRoom[],
): Promise<SessionNotice[]> {
  const rooms = new Map(allRooms.map((room) => [room.id, room]));
  const moved = revised.filter(movesPeople).map(({ after }) => after);
  const bookmarkers = await bookmarkersToNotify(ctx, tx, idsOf([...moved, ...removed]));
  const notice = (
    { id, title, start, roomId, translations }: StoredSession,
    change: SessionNotice['change'],
  ): SessionNotice => {
    const room = rooms.get(roomId ?? '');
    return {
      ...{ sessionId: id, title, change, start },
      roomName: room?.name ?? null,
      translations: withRoomName(translations, ['title'], readTranslations(room?.translations), 'roomName'),
      userIds: bookmarkers.get(id) ?? [],
    };
  };
  return [
    ...moved.map((session) => notice(session, session.cancelled ? 'cancelled' : 'changed')),
    ...removed.map((session) => notice(session, 'deleted')),
  ].filter(({ userIds }) => userIds.length > 0);
}

async function announce(
  ctx: Context,
  tx: Tx,
  changed: ChangedSessions,
  notices: SessionNotice[],
): Promise<void> {
  const written = writtenOf(changed);
  const removed = idsOf(changed.removed);
  const ids = [...idsOf(written), ...removed];
  const fitsEvent = ids.length <= AGENDA_LIMITS.rowsPerEvent;
  const rev = await recordChanges(ctx, tx, 'sessions', ids, { quiet: fitsEvent });
  await recordChanges(ctx, tx, 'sessionTexts', [...idsOf(withNew(changed, 'description')), ...removed]);
  for (const chunk of chunks(ids, IDS_PER_SIGNAL)) await ctx.bus.publish(tx, sessionsChanged, chunk);

  if (notices.length > 0) await queueNotice(ctx, tx, { kind: 'sessions', sessions: notices });
  if (!fitsEvent) return;
  // Read again, since a session that joins a track gets that track's translations.
  const sessions = (await selectAnySessions(tx, idsOf(written))).map(toSessionRow);
  const former = [...changed.revised.map(({ before }) => before), ...changed.removed];
  const formerGroups = new Map(former.map(({ id, groupIds = [] }) => [id, groupIds]));
  await emitSessions(ctx, tx, { rev, sessions, removed }, formerGroups);
}

async function checkedChanges(
  ctx: Context,
  db: Db,
  changes: SessionChanges,
): Promise<{ changed: ChangedSessions; allRooms: StoredRoom[] }> {
  const allRooms = await selectRooms(db, null);
  const rooms = new Map(allRooms.map(({ id, name }) => [id, name]));
  const changed = await workOut(db, changes, rooms, ctx.clock.now());
  await check(db, changed, rooms);
  return { changed, allRooms };
}

/** What `changeSessions` would do and whom it would tell. It writes nothing. */
export async function previewSessions(
  ctx: Context,
  db: Db,
  changes: SessionChanges,
): Promise<{ changed: ChangedSessions; notices: SessionNotice[] }> {
  const { changed, allRooms } = await checkedChanges(ctx, db, changes);
  return { changed, notices: await noticesFor(ctx, db, changed, allRooms) };
}

/**
 * The one way in which sessions are written. One call is one action: each bookmarker gets one push for
 * all of it. Cancel with the patch `{ id, cancelled: true }`.
 */
export async function changeSessions(
  ctx: Context,
  tx: Tx,
  changes: SessionChanges,
): Promise<ChangedSessions> {
  await lockAgenda(tx);
  const { changed, allRooms } = await checkedChanges(ctx, tx, changes);
  const written = writtenOf(changed);
  if (written.length + changed.removed.length === 0) return changed;
  for (const field of ['groupIds', 'plannedGroupIds'] as const)
    await requireGroups(
      tx,
      withNew(changed, field).flatMap((session) => session[field] ?? []),
      field,
    );

  await upsertSessions(tx, written);
  await replaceSessionSpeakers(tx, [
    ...new Set([...withNew(changed, 'speakerIds'), ...withNew(changed, 'chairIds')]),
  ]);
  await followAudiences(ctx, tx, changed);
  // Under the new audience, so that someone who has just lost a session does not hear of its new time.
  const notices = await noticesFor(ctx, tx, changed, allRooms);
  await followPlans(ctx, tx, [...changed.created.map((after) => ({ after })), ...changed.revised]);
  for (const handle of onSessionsChanged.handlers(ctx)) await handle(ctx, tx, changed);
  await insertLostBookmarks(tx, idsOf(changed.removed));
  await deleteSessions(tx, idsOf(changed.removed));
  await announce(ctx, tx, changed, notices);
  return changed;
}
