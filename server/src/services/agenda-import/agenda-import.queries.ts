import { setImmediate } from 'node:timers/promises';
import type { ImportSource } from '@core/types/api/agenda-import';
import { toIso } from '@core/utils/time/forum-time';
import type { Db, Tx } from '../../types/database';
import type { ImportPlan } from '../../types/import-plan';
import { chunks } from '../../utils/collections/chunks';

/** Newest first. One whose sessions were all deleted is left out. */
export async function selectSources(db: Db): Promise<ImportSource[]> {
  const rows = await db
    .selectFrom('importSources')
    .innerJoin('importedSessions', 'source', 'importSources.id')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select(['importSources.id', 'name', 'fileName', 'importedAt'])
    .select(({ fn }) => fn.countAll<number>().filterWhere('cancelled', '=', 0).as('sessions'))
    .groupBy('importSources.id')
    .orderBy('importedAt', 'desc')
    .execute();
  return rows.map(({ id, name, fileName, importedAt, sessions }) => ({
    id,
    name: name ?? (fileName || 'Unnamed file'),
    importedAt: toIso(importedAt),
    sessions,
  }));
}

/** Keeps what the file said, for the next import to compare with. */
export async function saveImportRecord(
  tx: Tx,
  { source, writes }: ImportPlan,
  importedAt: number,
): Promise<void> {
  const { id, ...details } = source;
  await tx
    .insertInto('importSources')
    .values({ id, ...details, importedAt, imports: 1 })
    .onConflict((clash) =>
      clash
        .column('id')
        .doUpdateSet((row) => ({ ...details, importedAt, imports: row('importSources.imports', '+', 1) })),
    )
    .execute();

  for (const chunk of chunks([...writes.newSessions, ...writes.sessionUpdates]))
    await tx
      .insertInto('importedSessions')
      .values(
        chunk.map((each) => ({
          sessionId: each.id,
          source: id,
          sourceKey: each.sourceKey,
          imported: JSON.stringify(each.imported),
        })),
      )
      .onConflict((clash) =>
        clash.column('sessionId').doUpdateSet(({ ref }) => ({
          sourceKey: ref('excluded.sourceKey'),
          imported: ref('excluded.imported'),
        })),
      )
      .execute();

  for (const chunk of chunks(writes.origins))
    await tx
      .insertInto('importedSpeakers')
      .values(chunk.map((origin) => ({ ...origin, imported: JSON.stringify(origin.imported) })))
      .onConflict((clash) =>
        clash.columns(['source', 'key']).doUpdateSet(({ ref }) => ({
          speakerId: ref('excluded.speakerId'),
          email: ref('excluded.email'),
          imported: ref('excluded.imported'),
        })),
      )
      .execute();
}

/** Who bookmarked these sessions. */
export async function selectBookmarksOn(
  db: Db,
  sessionIds: string[],
): Promise<{ sessionId: string; userId: string }[]> {
  const pieces = [];
  for (const chunk of chunks(sessionIds, 100)) {
    pieces.push(
      await db
        .selectFrom('bookmarks')
        .select(['sessionId', 'userId'])
        .where('sessionId', 'in', chunk)
        .execute(),
    );
    await setImmediate();
  }
  return pieces.flat();
}
