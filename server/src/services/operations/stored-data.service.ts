import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { openStore } from '../../lib/db/open-store';
import { SQLITE_FILE } from '../../lib/db/sqlite';
import type { Store } from '../../lib/db/store';
import type { Settings } from '../../types/settings';
import { CommandError } from '../../types/command-error';

export const placeOf = ({ databaseUrl, dataDir }: Settings): string =>
  databaseUrl ? 'the database of DATABASE_URL' : `DATA_DIR (${resolve(dataDir)})`;

export const noForumIn = (settings: Settings): CommandError =>
  new CommandError(`There is no forum in ${placeOf(settings)}. Use the same settings as the server.`);

/** Opening a SQLite database would make one, which a command that only reads must not do. */
export const hasDatabase = ({ databaseUrl, dataDir }: Settings): boolean =>
  databaseUrl !== null || existsSync(join(dataDir, SQLITE_FILE));

/** Opens the data as it is, without migrating it. */
export async function withStore<T>(settings: Settings, work: (store: Store) => Promise<T>): Promise<T> {
  // A broken connection also fails the running query, which reports the error.
  const store = await openStore(settings, () => undefined);
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}

/** Turns a disk or database error into one sentence for the operator. */
export function explained<T>(consequence: string, work: () => Promise<T>): Promise<T> {
  return work().catch((error: Error) => {
    throw error instanceof CommandError ? error : new CommandError(`${consequence}: ${error.message}.`);
  });
}
