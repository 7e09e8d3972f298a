import { sql, type Kysely } from 'kysely';
import type { Db, Dialect, Migration } from '../../types/database';
import type { Settings } from '../../types/settings';
import type { Store } from './store';
import { CommandError } from '../../types/command-error';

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
    throw new CommandError(
      `The database of ${databaseUrl ? 'DATABASE_URL' : 'DATA_DIR'} cannot be opened: ${message || code}.`,
    );
  }
}

/** The migrations with these names. Data from a newer version has others, and is refused untouched. */
export function migrationsNamed(names: string[], migrations: Migration[]): Migration[] {
  const named = migrations.filter(({ name }) => names.includes(name));
  if (named.length === names.length) return named;
  throw new CommandError('This data is from a newer version. Install that version to open it.');
}

/** Those that have run on this database, which is none if it is new. */
export async function appliedMigrations(
  db: Db,
  dialect: Dialect,
  migrations: Migration[],
): Promise<Migration[]> {
  const find =
    dialect === 'postgres'
      ? sql`select 1 where to_regclass('migrations') is not null`
      : sql`select 1 from sqlite_schema where name = 'migrations'`;
  if ((await find.execute(db)).rows.length === 0) return [];
  const rows = await db.selectFrom('migrations').select('name').execute();
  return migrationsNamed(
    rows.map(({ name }) => name),
    migrations,
  );
}

/** A lock that keeps starting nodes and a restore from migrating at the same time. */
export async function lockSchema(tx: Db, dialect: Dialect): Promise<void> {
  if (dialect === 'postgres') await sql`select pg_advisory_xact_lock(hashtext('migrations'))`.execute(tx);
}

export async function runMissingMigrations(tx: Db, dialect: Dialect, migrations: Migration[]): Promise<void> {
  await lockSchema(tx, dialect);
  await sql`create table if not exists migrations (name text not null primary key)`.execute(tx);
  const done = await appliedMigrations(tx, dialect, migrations);
  for (const migration of migrations.filter((one) => !done.includes(one))) {
    await migration.up(tx as unknown as Kysely<unknown>, dialect);
    await tx.insertInto('migrations').values({ name: migration.name }).execute();
  }
}

/** Runs the missing migrations in one transaction. */
export const migrate = (store: Store, migrations: Migration[]): Promise<void> =>
  store.write((tx) => runMissingMigrations(tx, store.dialect, migrations));
