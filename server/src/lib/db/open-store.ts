import { sql, type Kysely } from 'kysely';
import { conflict, invalid } from '@core/types/errors';
import type { Migration } from '../../types/database';
import type { Settings } from '../../types/settings';
import type { Store } from './store';

/** Connects, or refuses with a sentence that names the setting. */
export async function openStore(settings: Settings, report: (error: unknown) => void): Promise<Store> {
  const { databaseUrl, dataDir } = settings;
  let store: Store | undefined;
  try {
    store = databaseUrl
      ? (await import('./postgres')).openPostgres(databaseUrl, report)
      : (await import('./sqlite')).openSqlite(dataDir, report);
    await sql`select 1`.execute(store.db);
    return store;
  } catch (error) {
    await store?.close();
    const { message, code } = error as NodeJS.ErrnoException;
    throw invalid(
      `The database of ${databaseUrl ? 'DATABASE_URL' : 'DATA_DIR'} cannot be opened: ${message || code}.`,
    );
  }
}

/** Runs the missing migrations in one transaction. Data from a newer version is refused untouched. */
export function migrate(store: Store, migrations: Migration[]): Promise<void> {
  return store.write(async (tx) => {
    // Nodes that start together take turns.
    if (store.dialect === 'postgres')
      await sql`select pg_advisory_xact_lock(hashtext('migrations'))`.execute(tx);
    await sql`create table if not exists migrations (name text not null primary key)`.execute(tx);
    const done = (await tx.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
    if (done.some((name) => !migrations.some((migration) => migration.name === name))) {
      throw conflict('newer_data', 'This data is from a newer version. Install that version to open it.');
    }
    for (const migration of migrations.filter(({ name }) => !done.includes(name))) {
      await migration.up(tx as unknown as Kysely<unknown>, store.dialect);
      await tx.insertInto('migrations').values({ name: migration.name }).execute();
    }
  });
}
