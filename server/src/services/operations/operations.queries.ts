import { sql } from 'kysely';
import { NODE_NAME } from '../../lib/realtime/bus';
import type { Db } from '../../types/database';
import { REVIEWER_DOMAIN } from '../../utils/registration/desk-text';

export interface QueueBacklog {
  queue: string;
  due: number;
  failed: number;
  /** When the longest-waiting job was first due. */
  oldest: number | null;
}

export function selectBacklog(db: Db, now: number): Promise<QueueBacklog[]> {
  const due = sql`"failedAt" is null and "firstDueAt" <= ${now}`;
  return db
    .selectFrom('jobs')
    .select([
      'lane as queue',
      sql<number>`count(case when ${due} then 1 end)`.as('due'),
      sql<number>`count("failedAt")`.as('failed'),
      sql<number | null>`min(case when ${due} then "firstDueAt" end)`.as('oldest'),
    ])
    .groupBy('lane')
    .execute();
}

export async function selectLatestFailure(db: Db, queue: string): Promise<string | null | undefined> {
  const failures = db.selectFrom('jobs').where('lane', '=', queue).where('lastError', 'is not', null);
  return (await failures.select('lastError').orderBy('dueAt', 'desc').limit(1).executeTakeFirst())?.lastError;
}

export async function countParticipants(db: Db): Promise<number> {
  const query = db.selectFrom('participants').select(sql<number>`count(*)`.as('count'));
  return (await query.executeTakeFirstOrThrow()).count;
}

/** A participant's address at another domain than this one. */
export async function selectAddressOutside(db: Db, domain: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('participants')
    .select('email')
    .where('email', 'not like', `%@${domain.toLowerCase()}`)
    .where('email', 'not like', `%${REVIEWER_DOMAIN}`)
    .limit(1)
    .executeTakeFirst();
  return row?.email;
}

export async function selectForumName(db: Db): Promise<string | undefined> {
  return (await db.selectFrom('forum').select('name').executeTakeFirst())?.name;
}

/** The servers that run on this PostgreSQL database. */
export async function countNodes(db: Db): Promise<number> {
  const { rows } = await sql`
    select 1 from pg_stat_activity where datname = current_database() and application_name = ${NODE_NAME}
  `.execute(db);
  return rows.length;
}

export async function selectPostgresSettings(db: Db): Promise<Record<string, string>> {
  const { rows } = await sql<{ name: string; setting: string }>`
    select name, setting from pg_settings
    where name in ('server_version', 'server_encoding', 'fsync', 'synchronous_commit', 'max_connections')
  `.execute(db);
  return Object.fromEntries(rows.map(({ name, setting }) => [name, setting]));
}

/** `ok`, or the first problem that SQLite's integrity check finds. */
export async function checkSqliteFile(db: Db): Promise<string | undefined> {
  return (await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(db)).rows[0]?.quick_check;
}

export async function ping(db: Db): Promise<void> {
  await db.selectFrom('migrations').select('name').limit(1).execute();
}
