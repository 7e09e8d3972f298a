import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db } from '../../types/database';

const LOCK_NOT_AVAILABLE = '55P03';
const LOOKS = 20;
const LOOK_EVERY_MILLISECONDS = 100;

/** A rewrite keeps the deleted rows that an older transaction, such as a backup's, can still see. */
async function olderTransactionsEnd(db: Db): Promise<boolean> {
  const { rows } = await sql<{
    next: string;
  }>`select pg_snapshot_xmax(pg_current_snapshot())::text as next`.execute(db);
  const next = sql`${rows[0]?.next}::xid8`;
  const older = sql`
    select 1 where pg_snapshot_xmin(pg_current_snapshot()) < ${next} or exists (
      select 1 from pg_stat_activity
      where datname = current_database() and backend_type is distinct from 'autovacuum worker'
        and age(backend_xmin) > age(${next}::xid)
    )`;
  for (let look = 0; look < LOOKS; look++) {
    if ((await older.execute(db)).rows.length === 0) return true;
    await sleep(LOOK_EVERY_MILLISECONDS);
  }
  return false;
}

/** Gives `false` while an older transaction runs. Waiting for its locks would make every other query wait too. */
export async function scrubPostgres(db: Db): Promise<boolean> {
  await sql`delete from socket_io_attachments`.execute(db);
  if (!(await olderTransactionsEnd(db))) return false;
  const { rows } = await sql<{
    name: string;
  }>`select tablename as name from pg_tables where schemaname = current_schema()`.execute(db);
  return db.connection().execute(async (connection) => {
    await sql`set lock_timeout = '2s'`.execute(connection);
    try {
      await sql`vacuum full ${sql.join(rows.map(({ name }) => sql.id(name)))}`.execute(connection);
      return true;
    } catch (error) {
      if ((error as { code?: string }).code === LOCK_NOT_AVAILABLE) return false;
      throw error;
    } finally {
      await sql`reset lock_timeout`.execute(connection);
    }
  });
}
