// Reads and writes tables by name, whatever their columns, so that a new table needs no code here.
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import type { Row } from '../../types/backup';
import type { Db, Dialect, Migration, Tables } from '../../types/database';
import { chunks } from '../../utils/collections/chunks';
import { runMissingMigrations } from './open-store';

export interface Table {
  name: string;
  /** Its rows may be megabytes each. */
  holdsFiles: boolean;
}

/** Holds only packets on their way between nodes. */
const POSTGRES_ONLY = 'socket_io_attachments';
const PARAMETERS_PER_STATEMENT = 30_000;

const untyped = (db: Db): Kysely<Record<string, Row>> => db as unknown as Kysely<Record<string, Row>>;

/**
 * The tables that these migrations make, in the order of their making. They are run on a scratch
 * database to find out, since a PostgreSQL database may also hold tables that are not ours.
 */
export async function tablesOf(migrations: Migration[]): Promise<Table[]> {
  const scratch = new Kysely<Tables>({ dialect: new SqliteDialect({ database: new Sqlite(':memory:') }) });
  await runMissingMigrations(scratch, 'sqlite', migrations);
  const { rows } = await sql<{ name: string; files: number }>`
    select name, (select count(*) from pragma_table_info(t.name) where lower(type) in ('bytea', 'blob')) as files
    from sqlite_schema t where type = 'table' and name not like 'sqlite%' and name <> 'migrations' order by rowid
  `.execute(scratch);
  await scratch.destroy();
  return rows.map(({ name, files }) => ({ name, holdsFiles: files > 0 }));
}

/** Runs work on a snapshot of the data, without blocking writers. */
export function inSnapshot<T>(db: Db, dialect: Dialect, work: (snapshot: Db) => Promise<T>): Promise<T> {
  const transaction = db.transaction();
  return (dialect === 'postgres' ? transaction.setIsolationLevel('repeatable read') : transaction).execute(
    work,
  );
}

/** Gives a table's rows a few at a time, so that memory does not grow with it. */
export async function* readTable(snapshot: Db, dialect: Dialect, table: Table): AsyncGenerator<Row[]> {
  const size = table.holdsFiles ? 4 : 500;
  const all = untyped(snapshot).selectFrom(table.name).selectAll();
  if (dialect === 'sqlite') {
    const rows: Row[] = [];
    for await (const row of all.stream()) if (rows.push(row) === size) yield rows.splice(0);
    if (rows.length > 0) yield rows;
    return;
  }
  const fetch = sql<Row>`fetch ${sql.lit(size)} from whole_table`;
  await sql`declare whole_table no scroll cursor for ${all}`.execute(snapshot);
  for (let page = await fetch.execute(snapshot); page.rows.length > 0; page = await fetch.execute(snapshot)) {
    yield page.rows;
  }
  await sql`close whole_table`.execute(snapshot);
}

export async function insertRows(tx: Db, table: string, rows: Row[]): Promise<void> {
  const width = Object.keys(rows[0] ?? {}).length || 1;
  for (const chunk of chunks(rows, Math.floor(PARAMETERS_PER_STATEMENT / width))) {
    await untyped(tx).insertInto(table).values(chunk).execute();
  }
}

export async function dropTables(tx: Db, dialect: Dialect, tables: Table[]): Promise<void> {
  if (dialect === 'sqlite') await sql`pragma defer_foreign_keys = on`.execute(tx);
  for (const name of ['migrations', POSTGRES_ONLY, ...tables.map((table) => table.name).reverse()]) {
    const drop = tx.schema.dropTable(name).ifExists();
    await (dialect === 'postgres' ? drop.cascade() : drop).execute();
  }
}

/** Drops PostgreSQL's foreign keys, and returns the statements that restore them and advance its sequences. */
async function loosenPostgres(tx: Db, tables: Table[]): Promise<string[]> {
  const ours = sql`(select quote_ident(name)::regclass from unnest(${tables.map(({ name }) => name)}::text[]) name)`;
  const keys = await sql<{ drop: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and conrelid in ${ours}
  `.execute(tx);
  const counters = await sql<{ move: string }>`
    select format('select setval(%L, max(%I)) from %s', sequence, attname, attrelid::regclass) as move
    from (select * from pg_attribute where attrelid in ${ours} and attnum > 0 and not attisdropped offset 0) columns,
      pg_get_serial_sequence(attrelid::regclass::text, attname) sequence
    where sequence is not null
  `.execute(tx);
  for (const { drop } of keys.rows) await sql.raw(drop).execute(tx);
  return [...keys.rows.map(({ add }) => add), ...counters.rows.map(({ move }) => move)];
}

/** Empties the tables and lets `load` fill them in any order. References are checked afterwards. */
export async function refillTables(
  tx: Db,
  dialect: Dialect,
  tables: Table[],
  load: () => Promise<void>,
): Promise<void> {
  if (dialect === 'sqlite') await sql`pragma defer_foreign_keys = on`.execute(tx);
  const afterwards = dialect === 'postgres' ? await loosenPostgres(tx, tables) : [];
  // A migration may have put rows in.
  for (const { name } of tables) await untyped(tx).deleteFrom(name).execute();
  await load();
  for (const statement of afterwards) await sql.raw(statement).execute(tx);
  if (dialect === 'postgres')
    await sql`analyze ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(tx);
}
