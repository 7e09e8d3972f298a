import { checkBackup, readBatches } from '../../lib/files/backup-file';
import type { Product } from '../../lib/runtime/context';
import { lockFolder } from '../../lib/db/folder-lock';
import {
  appliedMigrations,
  lockSchema,
  migrationsNamed,
  runMissingMigrations,
} from '../../lib/db/open-store';
import { dropTables, insertRows, refillTables, tablesOf } from '../../lib/db/whole-tables';
import type { Db, Dialect, Migration } from '../../types/database';
import type { Settings } from '../../types/settings';
import { dropMeta } from '../../lib/db/meta';
import { countNodes, selectForumName } from './operations.queries';
import { explained, placeOf, withStore } from './stored-data.service';
import { CommandError } from '../../types/command-error';

async function clear(
  tx: Db,
  dialect: Dialect,
  migrations: Migration[],
  settings: Settings,
  replace: boolean,
): Promise<void> {
  await lockSchema(tx, dialect);
  if (dialect === 'postgres' && (await countNodes(tx)) > 0) {
    throw new CommandError('A server is running on this database. Stop every node first.');
  }
  const applied = await appliedMigrations(tx, dialect, migrations);
  if (applied.length === 0) return;
  const forum = await selectForumName(tx);
  if (forum && !replace) {
    throw new CommandError(
      `There is already a forum in ${placeOf(settings)}: ${forum}. Restore into an empty place, or add --replace to delete it.`,
    );
  }
  await dropTables(tx, dialect, await tablesOf(applied));
}

/** Builds the tables as they were when the backup was made, and fills them. */
async function load(tx: Db, dialect: Dialect, migrationsThen: Migration[], file: string): Promise<void> {
  await runMissingMigrations(tx, dialect, migrationsThen);
  await refillTables(tx, dialect, await tablesOf(migrationsThen), async () => {
    for await (const { table, rows } of readBatches(file)) await insertRows(tx, table, rows);
  });
}

/** Checks the file, then loads it in one transaction: a restore that fails leaves what was there. */
export function restore(
  { migrations }: Product,
  settings: Settings,
  file: string,
  { replace }: { replace: boolean },
): Promise<string> {
  return explained('Nothing was restored', async () => {
    const header = await checkBackup(file);
    const migrationsThen = migrationsNamed(header.migrations, migrations);
    const unlock = settings.databaseUrl ? undefined : lockFolder(settings.dataDir);
    return withStore(settings, ({ write, dialect }) =>
      write(async (tx) => {
        await clear(tx, dialect, migrations, settings, replace);
        await load(tx, dialect, migrationsThen, file);
        await runMissingMigrations(tx, dialect, migrations);
        // Devices may hold changes made after the backup. A new epoch makes them reload everything.
        await dropMeta(tx, 'syncEpoch');
        return `Restored ${await selectForumName(tx)}, as it was at ${header.createdAt}, into ${placeOf(settings)}.`;
      }),
    ).finally(unlock);
  });
}
