import { join } from 'node:path';
import { sql } from 'kysely';
import type { Store } from './store';

async function scrubPostgres({ db }: Store): Promise<void> {
  await sql`delete from socket_io_attachments`.execute(db);
  const { rows } = await sql<{
    name: string;
  }>`select tablename as name from pg_tables where schemaname = current_schema()`.execute(db);
  await sql`vacuum full ${sql.join(rows.map(({ name }) => sql.id(name)))}`.execute(db);
}

async function scrubSqlite(dataDir: string): Promise<void> {
  const [{ default: Sqlite }, { SQLITE_FILE }] = await Promise.all([
    import('better-sqlite3'),
    import('./sqlite'),
  ]);
  // Between turns of the event loop, this process holds no write lock.
  await new Promise(setImmediate);
  const connection = new Sqlite(join(dataDir, SQLITE_FILE));
  try {
    connection.exec('vacuum; pragma wal_checkpoint(truncate)');
  } finally {
    connection.close();
  }
}

/** Rewrites the database's files, in which deleted rows otherwise stay readable. Everything else waits meanwhile. */
export const scrubDeletedRows = (store: Store, dataDir: string): Promise<void> =>
  store.dialect === 'postgres' ? scrubPostgres(store) : scrubSqlite(dataDir);
