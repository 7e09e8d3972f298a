import type { Tx } from '../../types/database';
import type { ImportedSession } from '../../types/import-plan';
import { chunks } from '../../utils/collections/chunks';

/** An imported session remembers the speakers that its file named. */
export async function forgetImportedSpeakers(tx: Tx): Promise<void> {
  for (const chunk of chunks(await tx.selectFrom('importedSessions').selectAll().execute())) {
    const rows = chunk.map((row) => {
      const imported: ImportedSession = {
        ...(JSON.parse(row.imported) as ImportedSession),
        speakers: [],
        speakerIds: [],
        chairIds: [],
      };
      return { ...row, imported: JSON.stringify(imported) };
    });
    await tx
      .insertInto('importedSessions')
      .values(rows)
      .onConflict((clash) =>
        clash.column('sessionId').doUpdateSet(({ ref }) => ({ imported: ref('excluded.imported') })),
      )
      .execute();
  }
}
