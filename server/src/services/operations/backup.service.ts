import { conflict, invalid } from '@core/types/errors';
import { isReplaceable, writeBackup } from '../../lib/backup-file';
import type { Product } from '../../lib/context';
import { appliedMigrations } from '../../lib/db/open-store';
import { inSnapshot, readTable, tablesOf } from '../../lib/db/whole-tables';
import { version } from '../../lib/package-files';
import type { RowBatch } from '../../types/backup';
import type { Db, Dialect, Migration } from '../../types/database';
import type { Settings } from '../../types/settings';
import { selectForumName } from './operations.queries';
import { explained, hasDatabase, placeOf, withStore } from './stored-data.service';

async function* readEverything(
  snapshot: Db,
  dialect: Dialect,
  applied: Migration[],
): AsyncGenerator<RowBatch> {
  for (const table of await tablesOf(applied)) {
    for await (const rows of readTable(snapshot, dialect, table)) yield { table: table.name, rows };
  }
}

/** Writes the data of one moment to a file. It migrates nothing, so it is safe just before an upgrade. */
export function backup({ migrations }: Product, settings: Settings, file: string): Promise<string> {
  const noForum = invalid(`There is no forum in ${placeOf(settings)}. Use the same settings as the server.`);
  return explained('No backup was made', async () => {
    if (!hasDatabase(settings)) throw noForum;
    if (!(await isReplaceable(file))) {
      throw conflict('file_exists', `${file} exists and is not a backup. Choose another name.`);
    }
    return withStore(settings, ({ db, dialect }) =>
      inSnapshot(db, dialect, async (snapshot) => {
        const applied = await appliedMigrations(snapshot, dialect, migrations);
        const forum = applied.length > 0 && (await selectForumName(snapshot));
        if (!forum) throw noForum;
        const header = {
          version,
          createdAt: new Date().toISOString(),
          migrations: applied.map(({ name }) => name),
        };
        await writeBackup(file, header, readEverything(snapshot, dialect, applied));
        return `Backed up ${forum} to ${file}. It holds personal data, so keep it private.`;
      }),
    );
  });
}
