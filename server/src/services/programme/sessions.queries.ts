import type { SessionEdit } from '@core/types/api/agenda';
import type { Collections } from '@core/types/collections';
import {
  patchTranslations,
  translationsOfFields,
  withTranslations,
} from '@core/utils/i18n/translation-changes';
import { inChunks, upsertRows, withIds } from '../../lib/db/bulk';
import type { ListedSession, StoredSession } from '../../types/agenda';
import type { Db, Tx } from '../../types/database';
import { toBit } from '../../utils/db/bits';
import { idsOf } from '../../utils/collections/patches';
import type { View } from '../../types/visibility';
import { visibleSessions, WHOLE_PROGRAMME } from './visibility.queries';
import { readTranslations } from '../../utils/db/translations-column';
import { selectTrackTranslations } from './session-translations.queries';
import { groupIdsColumn, readGroupIds } from '../../utils/db/group-ids-column';

async function selectSpeakerIds(db: Db, ids: string[] | null): Promise<Map<string, string[]>> {
  const all = db.selectFrom('sessionSpeakers').select(['sessionId', 'speakerId']).orderBy('position');
  const speakerIds = new Map<string, string[]>();
  for (const { sessionId, speakerId } of await withIds(ids, all, (chunk) =>
    all.where('sessionId', 'in', chunk),
  )) {
    speakerIds.set(sessionId, [...(speakerIds.get(sessionId) ?? []), speakerId]);
  }
  return speakerIds;
}

export async function selectListedSessions(
  db: Db,
  ids: string[] | null,
  view: View,
): Promise<ListedSession[]> {
  const all = visibleSessions(db, view)
    .select([
      'id',
      'title',
      'type',
      'track',
      'roomId',
      'start',
      'end',
      'liveEnabled',
      'cancelled',
      'capacity',
      'bookingOpensAt',
      'groupIds',
      'plannedGroupIds',
      'updatedAt',
      'edits',
      'translations',
    ])
    .orderBy('start')
    .orderBy('id');
  const rows = await withIds(ids, all, (chunk) => all.where('id', 'in', chunk));
  if (rows.length === 0) return [];
  const speakerIds = await selectSpeakerIds(db, ids);
  const tracks = await selectTrackTranslations(db);
  return rows.map(({ translations, ...row }) => ({
    ...row,
    ...withTranslations(patchTranslations(readTranslations(translations), tracks.get(row.track ?? ''))),
    liveEnabled: row.liveEnabled === 1,
    cancelled: row.cancelled === 1,
    groupIds: readGroupIds(row.groupIds),
    plannedGroupIds: readGroupIds(row.plannedGroupIds),
    speakerIds: speakerIds.get(row.id) ?? [],
    edits: row.edits ? (JSON.parse(row.edits) as SessionEdit[]) : [],
  }));
}

export async function selectDescriptions(
  db: Db,
  ids: string[] | null,
  view: View,
): Promise<Collections['sessionTexts'][]> {
  const all = visibleSessions(db, view).select(['id', 'description', 'translations']);
  const rows = await withIds(ids, all, (chunk) => all.where('id', 'in', chunk));
  return rows.flatMap(({ id, description, translations }) => {
    const translated = translationsOfFields(readTranslations(translations), ['description']);
    return description || translated ? { id, description, ...withTranslations(translated) } : [];
  });
}

/** Reads sessions with no visibility check. */
export const selectAnySessions = (db: Db, ids: string[] | null): Promise<ListedSession[]> =>
  selectListedSessions(db, ids, WHOLE_PROGRAMME);

/** Reads sessions and their descriptions, with no visibility check. */
export async function selectSessions(db: Db, ids: string[] | null): Promise<StoredSession[]> {
  const descriptions = new Map(
    (await selectDescriptions(db, ids, WHOLE_PROGRAMME)).map(({ id, description }) => [id, description]),
  );
  const sessions = await selectAnySessions(db, ids);
  return sessions.map((session) => ({ ...session, description: descriptions.get(session.id) ?? '' }));
}

export async function selectSessionIdsOfSpeaker(db: Db, speakerId: string): Promise<string[]> {
  return idsOf(
    await db
      .selectFrom('sessionSpeakers')
      .select('sessionId as id')
      .where('speakerId', '=', speakerId)
      .execute(),
  );
}

export async function selectSessionIdsInRoom(db: Db, roomId: string): Promise<string[]> {
  return idsOf(await db.selectFrom('sessions').select('id').where('roomId', '=', roomId).execute());
}

export function upsertSessions(tx: Tx, sessions: StoredSession[]): Promise<void> {
  return upsertRows(
    tx,
    'sessions',
    sessions.map(({ id, title, description, type, track, roomId, start, end, updatedAt, ...session }) => ({
      ...{ id, title, description, type, track, roomId, start, end, updatedAt },
      liveEnabled: toBit(session.liveEnabled),
      cancelled: toBit(session.cancelled),
      groupIds: groupIdsColumn(session.groupIds),
      plannedGroupIds: groupIdsColumn(session.plannedGroupIds),
      capacity: session.capacity ?? null,
      bookingOpensAt: session.bookingOpensAt ?? null,
      edits: session.edits.length > 0 ? JSON.stringify(session.edits) : null,
    })),
  );
}

export async function replaceSessionSpeakers(tx: Tx, sessions: StoredSession[]): Promise<void> {
  await inChunks(idsOf(sessions), (chunk) =>
    tx.deleteFrom('sessionSpeakers').where('sessionId', 'in', chunk).execute(),
  );
  const links = sessions.flatMap(({ id, speakerIds }) =>
    speakerIds.map((speakerId, position) => ({ sessionId: id, speakerId, position })),
  );
  await inChunks(links, (chunk) => tx.insertInto('sessionSpeakers').values(chunk).execute());
}

export async function deleteSessions(tx: Tx, ids: string[]): Promise<void> {
  await inChunks(ids, (chunk) => tx.deleteFrom('sessions').where('id', 'in', chunk).execute());
}
