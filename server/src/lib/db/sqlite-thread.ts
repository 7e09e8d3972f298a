import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { type CompiledQuery, type DatabaseConnection, DummyDriver, type QueryResult } from 'kysely';
import { MINUTE } from '@core/types/limits';

const ROWS_PER_TURN = 2000;
const KEPT_IDLE = MINUTE;

/** The thread's whole program. A message starts a query, and `null` asks for more of its rows. */
const PROGRAM = `
  const { parentPort, workerData } = require('node:worker_threads');
  // The driver's own errors lose their message between threads.
  process.on('uncaughtException', ({ message }) => parentPort.postMessage(new Error(message)));
  const connection = new (require(workerData.library))(workerData.file, { readonly: true });
  let rows;
  parentPort.on('message', (query) => {
    if (query) rows = connection.prepare(query.sql).all(query.parameters);
    parentPort.postMessage(rows.splice(0, ${ROWS_PER_TURN}));
  });`;

/**
 * Reads an SQLite file on a thread, one query at a time, and takes the rows over a few at each turn of the
 * event loop. The thread starts when it is needed, and ends when it is idle or a query fails.
 */
export class SqliteThread extends DummyDriver {
  private worker: Worker | undefined;
  private idleTimer: NodeJS.Timeout | undefined;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly file: string) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const executeQuery = <Row>(query: CompiledQuery): Promise<QueryResult<Row>> => {
      const result = this.queue.then(() => this.read<Row>(query));
      this.queue = result.catch(() => this.stop());
      return result;
    };
    return Object.assign(await super.acquireConnection(), { executeQuery });
  }

  override async destroy(): Promise<void> {
    await this.queue;
    await this.stop();
  }

  private async read<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    clearTimeout(this.idleTimer);
    const worker = (this.worker ??= this.start());
    const rows: Row[] = [];
    for (let message: object | null = { sql, parameters }; ; message = null) {
      worker.postMessage(message);
      const [piece] = (await once(worker, 'message')) as [Row[] | Error];
      if (!Array.isArray(piece)) throw piece;
      rows.push(...piece);
      if (piece.length < ROWS_PER_TURN) break;
    }
    this.idleTimer = setTimeout(() => void this.stop(), KEPT_IDLE);
    return { rows };
  }

  private start(): Worker {
    const library = createRequire(import.meta.url).resolve('better-sqlite3');
    return new Worker(PROGRAM, { eval: true, execArgv: [], workerData: { library, file: this.file } });
  }

  private async stop(): Promise<void> {
    const { worker } = this;
    this.worker = undefined;
    clearTimeout(this.idleTimer);
    await worker?.terminate();
  }
}
