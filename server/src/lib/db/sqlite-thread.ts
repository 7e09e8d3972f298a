import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { type CompiledQuery, type DatabaseConnection, DummyDriver, type QueryResult } from 'kysely';
import { MINUTE } from '@core/types/limits/common';

const ROWS_PER_TURN = 2000;
const KEPT_IDLE = MINUTE;

interface Failure {
  message: string;
  code?: string;
}

/** The thread's whole program. A message starts a query, and `null` asks for more of its rows. */
const PROGRAM = `
  const { parentPort, workerData } = require('node:worker_threads');
  // The driver's own errors lose their message and code between threads.
  process.on('uncaughtException', ({ message, code }) => parentPort.postMessage({ message, code }));
  const connection = new (require(workerData.library))(workerData.file, { readonly: workerData.readonly });
  let rows, changes;
  parentPort.on('message', (query) => {
    if (query) {
      const statement = connection.prepare(query.sql);
      rows = statement.reader ? statement.all(query.parameters) : [];
      changes = statement.reader ? undefined : BigInt(statement.run(query.parameters).changes);
    }
    parentPort.postMessage({ rows: rows.splice(0, ${ROWS_PER_TURN}), numAffectedRows: changes });
  });`;

/**
 * Queries an SQLite file on a thread, one at a time, and takes the rows over a few at each turn of the
 * event loop. A reader's thread starts when it is needed, and ends when it is idle or a query fails.
 * A writer's may hold a transaction, so it is never replaced: after one failure, every query fails.
 */
export class SqliteThread extends DummyDriver {
  private worker: Worker | undefined;
  private idleTimer: NodeJS.Timeout | undefined;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly file: string,
    private readonly role: 'reader' | 'writer',
  ) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const executeQuery = <Row>(query: CompiledQuery): Promise<QueryResult<Row>> => {
      const result = this.queue.then(() => this.run<Row>(query));
      this.queue = this.role === 'reader' ? result.catch(() => this.stop()) : result;
      return result;
    };
    return Object.assign(await super.acquireConnection(), { executeQuery });
  }

  override async destroy(): Promise<void> {
    await Promise.allSettled([this.queue]);
    await this.stop();
  }

  private async run<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    clearTimeout(this.idleTimer);
    const worker = (this.worker ??= this.start());
    const rows: Row[] = [];
    for (let message: object | null = { sql, parameters }; ; message = null) {
      worker.postMessage(message);
      const [piece] = (await once(worker, 'message')) as [QueryResult<Row> | Failure];
      if ('message' in piece) throw Object.assign(new Error(piece.message), { code: piece.code });
      rows.push(...piece.rows);
      if (piece.rows.length === ROWS_PER_TURN) continue;
      if (this.role === 'reader') this.idleTimer = setTimeout(() => void this.stop(), KEPT_IDLE);
      return { ...piece, rows };
    }
  }

  private start(): Worker {
    const library = createRequire(import.meta.url).resolve('better-sqlite3');
    const workerData = { library, file: this.file, readonly: this.role === 'reader' };
    return new Worker(PROGRAM, { eval: true, execArgv: [], workerData });
  }

  private async stop(): Promise<void> {
    const { worker } = this;
    this.worker = undefined;
    clearTimeout(this.idleTimer);
    await worker?.terminate();
  }
}
