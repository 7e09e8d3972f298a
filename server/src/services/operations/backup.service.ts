import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { isReplaceable, writeBackup } from '../../lib/files/backup-file';
import type { Product } from '../../lib/runtime/context';
import { appliedMigrations } from '../../lib/db/open-store';
import { inSnapshot, readTable, tablesOf } from '../../lib/db/whole-tables';
import { version } from '../../lib/files/package-files';
import type { RowBatch } from '../../types/backup';
import type { Db, Dialect, Migration } from '../../types/database';
import type { Settings } from '../../types/settings';
import { selectForumName } from './operations.queries';
import { explained, hasDatabase, noForumIn, withStore } from './stored-data.service';
import { CommandError } from '../../types/command-error';

async function* readEverything(
  snapshot: Db,
  dialect: Dialect,
  applied: Migration[],
): AsyncGenerator<RowBatch> {
  for (const table of await tablesOf(applied)) {
    for await (const rows of readTable(snapshot, dialect, table)) yield { table: table.name, rows };
  }
}

/** Writes a snapshot of the data to a file. It migrates nothing, so it is safe just before an upgrade. */
export function backup({ migrations }: Product, settings: Settings, file: string): Promise<string> {
  return explained('No backup was made', async () => {
    if (!hasDatabase(settings)) throw noForumIn(settings);
    // A missing folder may be a disk that is not mounted, so it is not made.
    const folder = dirname(resolve(file));
    if (!existsSync(folder)) throw new Error(`there is no folder ${folder}`);
    if (!(await isReplaceable(file))) {
      throw new CommandError(`${file} exists and is not a backup. Choose another name.`);
    }
    return withStore(settings, ({ db, dialect }) =>
      inSnapshot(db, dialect, async (snapshot) => {
        const applied = await appliedMigrations(snapshot, dialect, migrations);
        const forum = applied.length > 0 && (await selectForumName(snapshot));
        if (!forum) throw noForumIn(settings);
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
