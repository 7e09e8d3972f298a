import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Tables, Tx } from '../../types/database';
import { scrubPostgres } from './postgres-scrub';
import { LONG_WRITE_NAME, StallWatch } from './postgres-stalls';
import { asTransaction, runAfterCommit, type Store } from './store';

const DEADLOCK = '40P01';
const TRIES = 5;
/** How long a stop waits for the last events to reach the other nodes. */
const LAST_SIGNALS_MILLISECONDS = 1000;
const POOL_SIZES = { read: 8, write: 8, signals: 4 };
export const CONNECTIONS_PER_NODE = POOL_SIZES.read + POOL_SIZES.write + POOL_SIZES.signals;
const CONNECTION: pg.PoolConfig = {
  connectionTimeoutMillis: 15_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // For a frozen transaction that `StallWatch` does not end: a long write, or one that blocks no write.
  idle_in_transaction_session_timeout: 30_000,
};

// Times and counts are `bigint`, sums and means `numeric`; all fit a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** A pool that is ending never serves the queries in its queue, such as a last event for the other nodes. */
async function endPool(pool: pg.Pool): Promise<void> {
  while (pool.waitingCount > 0) await sleep(5);
  await pool.end();
}

/** Socket.IO's adapter never gives back a connection that it was still opening when it was closed. */
function reclaimerOf(pool: pg.Pool): () => void {
  const lent = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client)).on('release', (_error, client) => lent.delete(client));
  return () => {
    // The adapter would treat the closed connection as an error, and reconnect.
    for (const client of lent) client.removeAllListeners('end').release(true);
  };
}

export function openPostgres(connectionString: string, report: (error: unknown) => void): Store {
  const stalls = new StallWatch(report);
  const newPool = (max: number): pg.Pool =>
    new pg.Pool({ connectionString, max, application_name: stalls.nodeName, ...CONNECTION })
      .on('error', report)
      // A connection that breaks while it is in use fails its query too, which reports it.
      .on('connect', (client) => client.on('error', () => undefined));
  const pools = {
    read: newPool(POOL_SIZES.read),
    write: newPool(POOL_SIZES.write),
    signals: newPool(POOL_SIZES.signals),
  };
  const reclaim = reclaimerOf(pools.signals);
  const reader = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: pools.read }) });
  const writer = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: pools.write }) });

  async function write<T>(work: (tx: Tx) => Promise<T>, triesLeft = TRIES): Promise<T> {
    try {
      const { result, actions } = await writer.transaction().execute(async (db) => {
        const { tx, actions } = asTransaction(db);
        return { result: await work(tx), actions };
      });
      runAfterCommit(actions, report);
      return result;
    } catch (error) {
      if (error instanceof pg.DatabaseError && error.code === DEADLOCK && triesLeft > 1) {
        return write(work, triesLeft - 1);
      }
      throw error;
    }
  }

  return {
    dialect: 'postgres',
    db: reader,
    scans: reader,
    write: (work) => stalls.during(pools.read, write(work)),
    longWrite: (work) =>
      stalls.during(
        pools.read,
        write(async (tx) => {
          await sql`set local application_name = ${sql.lit(LONG_WRITE_NAME)}`.execute(tx);
          return work(tx);
        }),
      ),
    scrub: () => scrubPostgres(reader),
    pool: pools.signals,
    async close() {
      const sweep = setInterval(reclaim, LAST_SIGNALS_MILLISECONDS);
      await Promise.all(Object.values(pools).map(endPool)).finally(() => clearInterval(sweep));
    },
  };
}
