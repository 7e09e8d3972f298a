import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteAdapter, SqliteDialect, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Db, Tables, Tx } from '../../types/database';
import { SqliteThread } from './sqlite-thread';
import { asTransaction, runAfterCommit, type Store } from './store';

export const SQLITE_FILE = 'forum.sqlite';

/** A group is committed once it has held the event loop this long. */
const GROUP_MILLISECONDS = 20;
const GATHER_MILLISECONDS = 10;
const QUIET_TURNS = 8;
const LONGEST_CACHED_STATEMENT = 2000;
const WRITER_PRAGMAS = ['synchronous = full', 'foreign_keys = on'];
/** A long write revisits pages all over the file, so it gets a large cache, which is freed with its thread. */
const LONG_WRITE_CACHE_KILOBYTES = 128_000;

interface Waiting {
  work(tx: Tx): Promise<unknown>;
  resolve(result: never): void;
  reject(error: unknown): void;
}

function queryBuilder(connection: Sqlite.Database): Db {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 300,
    memoMethod: (text) => connection.prepare(text),
  });
  const prepare = (text: string): Sqlite.Statement => {
    const cached = text.length <= LONGEST_CACHED_STATEMENT ? statements.memo(text) : null;
    return cached && !cached.busy ? cached : connection.prepare(text);
  };
  return new Kysely<Tables>({
    dialect: new SqliteDialect({ database: { prepare, close: () => connection.close() } }),
  });
}

/**
 * Group commit: transactions that arrive together share one commit, and so one fsync. Each runs alone under
 * its own savepoint, and none resolves before the commit.
 */
class GroupWriter {
  /** Runs a task between two group commits and delays the next, so that another connection can write. */
  readonly inTurn = pLimit(1);
  private readonly queue: Waiting[] = [];
  private readonly db: Db;
  private draining: Promise<void> | null = null;

  constructor(
    private readonly connection: Sqlite.Database,
    private readonly report: (error: unknown) => void,
  ) {
    this.db = queryBuilder(connection);
  }

  write<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    return new Promise<T>((resolve, reject) => {
      this.queue.push({ work, resolve, reject });
      this.draining ??= this.drain();
    });
  }

  async close(): Promise<void> {
    await this.draining;
    await this.inTurn(() => this.connection.close());
  }

  private async drain(): Promise<void> {
    do {
      await this.gather();
      await this.inTurn(() => this.commitGroup());
    } while (this.queue.length > 0);
    this.draining = null;
  }

  /**
   * Waits while more transactions keep arriving. Node accepts one connection per event loop iteration, so
   * committing in every iteration would cost one fsync per request. A single write waits only microseconds.
   */
  private async gather(): Promise<void> {
    const deadline = performance.now() + GATHER_MILLISECONDS;
    for (let quietTurns = 0; quietTurns < QUIET_TURNS && performance.now() < deadline;) {
      const waiting = this.queue.length;
      await new Promise(setImmediate);
      quietTurns = this.queue.length > waiting ? 0 : quietTurns + 1;
    }
  }

  private async commitGroup(): Promise<void> {
    const group: Waiting[] = [];
    const answers: (() => void)[] = [];
    const deadline = performance.now() + GROUP_MILLISECONDS;
    try {
      for (
        let next = this.queue.shift();
        next;
        next = performance.now() < deadline ? this.queue.shift() : undefined
      ) {
        if (group.push(next) === 1) this.connection.exec('begin immediate');
        answers.push(await this.run(next));
      }
      this.connection.exec('commit');
    } catch (error) {
      if (this.connection.inTransaction) this.connection.exec('rollback');
      for (const { reject } of group) reject(error);
      return;
    }
    for (const answer of answers) answer();
  }

  private async run({ work, resolve, reject }: Waiting): Promise<() => void> {
    const { tx, actions } = asTransaction(this.db.withoutPlugins());
    this.connection.exec('savepoint work');
    try {
      const result = await work(tx);
      this.connection.exec('release work');
      return () => {
        runAfterCommit(actions, this.report);
        resolve(result as never);
      };
    } catch (error) {
      // A full disk makes SQLite roll the whole group back by itself.
      if (!this.connection.inTransaction) throw error;
      this.connection.exec('rollback to work; release work');
      return () => reject(error);
    }
  }
}

function onThread(file: string, role: 'reader' | 'writer'): Db {
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => new SqliteThread(file, role),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

/** Runs `work` with a connection on a worker thread. Ending the thread rolls back any open transaction. */
async function writeOnThread<T>(file: string, writer: GroupWriter, work: (db: Db) => Promise<T>): Promise<T> {
  const db = onThread(file, 'writer');
  try {
    for (const pragma of [...WRITER_PRAGMAS, `cache_size = -${LONG_WRITE_CACHE_KILOBYTES}`])
      await sql.raw(`pragma ${pragma}`).execute(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return writer.inTurn(() => work(db).finally(() => db.destroy()));
}

/** Checkpoints and truncates the write-ahead log. Returns `false` if a reader still uses an older snapshot. */
async function emptyLog(db: Db, patience: number): Promise<boolean> {
  await sql`pragma busy_timeout = ${sql.lit(patience)}`.execute(db);
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
  return rows[0]?.busy === 0;
}

async function scrub(db: Db): Promise<boolean> {
  // Every write waits for this, so a rewrite begins only when it is likely to finish.
  if (!(await emptyLog(db, 200))) return false;
  await sql`vacuum`.execute(db);
  return emptyLog(db, 2000);
}

export function openSqlite(dataDir: string, report: (error: unknown) => void): Store {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = join(dataDir, SQLITE_FILE);
  const writing = new Sqlite(file);
  for (const pragma of ['journal_mode = wal', ...WRITER_PRAGMAS]) writing.pragma(pragma);
  // Many votes rewrite the same pages, so rarer checkpoints copy less. Savepoint journals stay in memory.
  writing.exec('pragma wal_autocheckpoint = 4000; pragma temp_store = memory');
  const writer = new GroupWriter(writing, report);
  const reading = new Sqlite(file, { readonly: true });
  const scans = onThread(file, 'reader');
  return {
    dialect: 'sqlite',
    db: queryBuilder(reading),
    scans,
    write: (work) => writer.write(work),
    longWrite: (work) =>
      writeOnThread(file, writer, async (db) => {
        const { tx, actions } = asTransaction(db.withoutPlugins());
        await sql`begin immediate`.execute(db);
        const result = await work(tx);
        await sql`commit`.execute(db);
        runAfterCommit(actions, report);
        return result;
      }),
    scrub: () => writeOnThread(file, writer, scrub),
    pool: null,
    async close() {
      await scans.destroy();
      reading.close();
      await writer.close();
    },
  };
}
