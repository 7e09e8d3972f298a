import type { Db, Tx } from '../../types/database';
import type { ImportedSession, ImportRecord } from '../../types/import-plan';
import { chunks } from '../../utils/collections/chunks';

/** Keeps enough of an imported session to recognise its entry in a later file. It keeps no speakers. */
export async function rememberDeleted(tx: Tx, sessionId: string): Promise<void> {
  const row = await tx
    .selectFrom('importedSessions')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
  if (!row) return;
  // Marked as cancelled, it does not match another session that the file puts into its slot.
  const imported: ImportedSession = {
    ...(JSON.parse(row.imported) as ImportedSession),
    speakers: [],
    speakerIds: [],
    chairIds: [],
    links: [],
    cancelled: true,
  };
  await tx
    .insertInto('deletedImports')
    .values({ ...row, imported: JSON.stringify(imported) })
    .execute();
}

export async function selectDeleted(db: Db): Promise<ImportRecord[]> {
  const rows = await db.selectFrom('deletedImports').selectAll().orderBy('sessionId').execute();
  return rows.map(({ sessionId, imported, ...row }) => ({
    ...row,
    id: sessionId,
    imported: JSON.parse(imported) as ImportedSession,
  }));
}

export async function forgetDeleted(tx: Tx, sessionIds: string[]): Promise<void> {
  for (const chunk of chunks(sessionIds))
    await tx.deleteFrom('deletedImports').where('sessionId', 'in', chunk).execute();
}
