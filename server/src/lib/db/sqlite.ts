import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db, Tables, Tx } from '../../types/database';
import { SqliteThread } from './sqlite-thread';
import { asTransaction, runAfterCommit, type Store } from './store';

export const SQLITE_FILE = 'forum.sqlite';

/** A group is committed once it has held the event loop this long. */
const GROUP_MILLISECONDS = 20;
const GATHER_MILLISECONDS = 10;
const QUIET_TURNS = 8;
const LONGEST_CACHED_STATEMENT = 2000;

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
 * Transactions that arrive together share one commit, and so one sync of the disk.
 * Each runs alone under its own savepoint, and none is answered before the commit.
 */
class GroupWriter {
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
    this.connection.close();
  }

  private async drain(): Promise<void> {
    do {
      await this.gather();
      await this.commitGroup();
    } while (this.queue.length > 0);
    this.draining = null;
  }

  /**
   * Lets the event loop turn while more transactions keep coming. Node accepts one connection a turn, so a
   * commit on every turn would make a crowd sync the disk once each. A lone write waits only microseconds.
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

function onThread(file: string): Db {
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => new SqliteThread(file),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

export function openSqlite(dataDir: string, report: (error: unknown) => void): Store {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = join(dataDir, SQLITE_FILE);
  const writing = new Sqlite(file);
  writing.exec('pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on');
  // A hall rewrites the same pages, which a longer log copies back once. Savepoints keep theirs in memory.
  writing.exec('pragma wal_autocheckpoint = 4000; pragma temp_store = memory');
  const writer = new GroupWriter(writing, report);
  const reading = new Sqlite(file, { readonly: true });
  const scans = onThread(file);
  return {
    dialect: 'sqlite',
    db: queryBuilder(reading),
    scans,
    write: (work) => writer.write(work),
    pool: null,
    async close() {
      await scans.destroy();
      reading.close();
      await writer.close();
    },
  };
}
