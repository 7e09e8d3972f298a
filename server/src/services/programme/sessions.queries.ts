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
import { selectMaterials } from './materials.queries';
import { selectTypeNames } from './own-types.queries';

type People = Required<Pick<ListedSession, 'speakerIds' | 'chairIds'>>;

async function selectPeople(db: Db, ids: string[] | null): Promise<Map<string, People>> {
  const all = db
    .selectFrom('sessionSpeakers')
    .select(['sessionId', 'speakerId', 'chair'])
    .orderBy('position');
  const bySession = new Map<string, People>();
  for (const row of await withIds(ids, all, (chunk) => all.where('sessionId', 'in', chunk))) {
    const people = bySession.get(row.sessionId) ?? { speakerIds: [], chairIds: [] };
    people.speakerIds.push(row.speakerId);
    if (row.chair) people.chairIds.push(row.speakerId);
    bySession.set(row.sessionId, people);
  }
  return bySession;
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
      'ownTypeId',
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
  const people = await selectPeople(db, ids);
  const ownTypes = await selectTypeNames(db);
  const tracks = await selectTrackTranslations(db);
  return rows.map(({ translations, ...row }) => ({
    ...row,
    ...(row.ownTypeId && { typeName: ownTypes.get(row.ownTypeId)?.name }),
    ...withTranslations(
      [tracks.get(row.track ?? ''), ownTypes.get(row.ownTypeId ?? '')?.translations].reduce(
        (all, more) => (more ? patchTranslations(all, more) : all),
        readTranslations(translations),
      ),
    ),
    liveEnabled: row.liveEnabled === 1,
    cancelled: row.cancelled === 1,
    groupIds: readGroupIds(row.groupIds),
    plannedGroupIds: readGroupIds(row.plannedGroupIds),
    ...(people.get(row.id) ?? { speakerIds: [], chairIds: [] }),
    edits: row.edits ? (JSON.parse(row.edits) as SessionEdit[]) : [],
  }));
}

/** What devices load after the first screen. A session with none of it has no row. */
export async function selectSessionTexts(
  db: Db,
  ids: string[] | null,
  view: View,
): Promise<Collections['sessionTexts'][]> {
  const all = visibleSessions(db, view).select(['id', 'description', 'translations']);
  const rows = await withIds(ids, all, (chunk) => all.where('id', 'in', chunk));
  const materials = await selectMaterials(db, ids);
  return rows.flatMap(({ id, description, translations }) => {
    const translated = translationsOfFields(readTranslations(translations), ['description']);
    const { links = [], files = [] } = materials.get(id) ?? {};
    if (!description && !translated && !materials.has(id)) return [];
    return {
      id,
      description,
      ...(links.length > 0 && { links }),
      ...(files.length > 0 && { files }),
      ...withTranslations(translated),
    };
  });
}

/** Reads sessions with no visibility check. */
export const selectAnySessions = (db: Db, ids: string[] | null): Promise<ListedSession[]> =>
  selectListedSessions(db, ids, WHOLE_PROGRAMME);

/** Reads sessions and their descriptions, with no visibility check. */
export async function selectSessions(db: Db, ids: string[] | null): Promise<StoredSession[]> {
  const all = db.selectFrom('sessions').select(['id', 'description']);
  const rows = await withIds(ids, all, (chunk) => all.where('id', 'in', chunk));
  const descriptions = new Map(rows.map(({ id, description }) => [id, description]));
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

export async function selectSessionIdsOfType(db: Db, ownTypeId: string): Promise<string[]> {
  return idsOf(await db.selectFrom('sessions').select('id').where('ownTypeId', '=', ownTypeId).execute());
}

export function upsertSessions(tx: Tx, sessions: StoredSession[]): Promise<void> {
  return upsertRows(
    tx,
    'sessions',
    sessions.map(({ id, title, description, type, track, roomId, start, end, updatedAt, ...session }) => ({
      ...{ id, title, description, type, track, roomId, start, end, updatedAt },
      ownTypeId: session.ownTypeId ?? null,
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
  const links = sessions.flatMap(({ id, speakerIds, chairIds = [] }) =>
    speakerIds.map((speakerId, position) => ({
      sessionId: id,
      speakerId,
      position,
      chair: toBit(chairIds.includes(speakerId)),
    })),
  );
  await inChunks(links, (chunk) => tx.insertInto('sessionSpeakers').values(chunk).execute());
}

export async function deleteSessions(tx: Tx, ids: string[]): Promise<void> {
  await inChunks(ids, (chunk) => tx.deleteFrom('sessions').where('id', 'in', chunk).execute());
}
