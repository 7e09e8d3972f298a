import type { CollectionName } from '@core/types/collections';
import type { Db } from '../../types/database';
import type { ImportedSession, SourcedSession, SpeakerOrigin, StoredSource } from '../../types/import-plan';

type SessionOrigin = Pick<SourcedSession, 'source' | 'sourceKey' | 'imported'>;

const AGENDA_COLLECTIONS: CollectionName[] = [
  'sessions',
  'sessionTexts',
  'rooms',
  'speakers',
  'speakerTexts',
];

/** Differs after any write to the agenda, and after any import. */
export async function selectProgrammeVersion(db: Db): Promise<string> {
  const heads = await db
    .selectFrom('syncHeads')
    .select('rev')
    .where('collection', 'in', AGENDA_COLLECTIONS)
    .execute();
  const sources = await db.selectFrom('importSources').select('imports').execute();
  return `${Math.max(0, ...heads.map(({ rev }) => rev))} ${sources.reduce((sum, { imports }) => sum + imports, 0)}`;
}

export async function selectSessionOriginsAfter(
  db: Db,
  after: string,
  limit: number,
): Promise<Map<string, SessionOrigin>> {
  const rows = await db
    .selectFrom('importedSessions')
    .selectAll()
    .where('sessionId', '>', after)
    .orderBy('sessionId')
    .limit(limit)
    .execute();
  return new Map(
    rows.map(({ sessionId, source, sourceKey, imported }) => [
      sessionId,
      { source, sourceKey, imported: JSON.parse(imported) as ImportedSession },
    ]),
  );
}

export async function selectSpeakerOrigins(db: Db): Promise<SpeakerOrigin[]> {
  const rows = await db.selectFrom('importedSpeakers').selectAll().execute();
  return rows.map((row) => ({ ...row, imported: JSON.parse(row.imported) as SpeakerOrigin['imported'] }));
}

export const selectStoredSources = (db: Db): Promise<StoredSource[]> =>
  db.selectFrom('importSources').selectAll().orderBy('importedAt', 'desc').execute();
