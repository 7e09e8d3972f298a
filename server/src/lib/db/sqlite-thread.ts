import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { type CompiledQuery, type DatabaseConnection, DummyDriver, type QueryResult } from 'kysely';
import { MINUTE } from '@core/types/limits/common';
import type { ThreadAnswer, ThreadOptions, ThreadRequest } from '../../types/sqlite-thread';
import { sqliteWorkerFile } from '../files/package-files';

const ROWS_PER_PAGE = 2000;
const KEPT_IDLE = MINUTE;

/**
 * Runs queries on an SQLite file in a worker thread, one at a time. Rows arrive in pages, so a large result
 * does not block the event loop. A reader's thread starts on demand, and ends when idle or after a failure.
 * A writer's thread may hold a transaction, so it is never replaced: after one failure, every query fails.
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
    for (let request: ThreadRequest = { sql, parameters }; ; request = 'next-page') {
      worker.postMessage(request);
      const [page] = (await once(worker, 'message')) as [ThreadAnswer];
      if ('message' in page) throw Object.assign(new Error(page.message), { code: page.code });
      rows.push(...(page.rows as Row[]));
      if (page.rows.length === ROWS_PER_PAGE) continue;
      if (this.role === 'reader') this.idleTimer = setTimeout(() => void this.stop(), KEPT_IDLE);
      return { ...page, rows };
    }
  }

  private start(): Worker {
    const workerData: ThreadOptions = {
      file: this.file,
      readonly: this.role === 'reader',
      rowsPerPage: ROWS_PER_PAGE,
    };
    return new Worker(sqliteWorkerFile, { execArgv: [], workerData });
  }

  private async stop(): Promise<void> {
    const { worker } = this;
    this.worker = undefined;
    clearTimeout(this.idleTimer);
    await worker?.terminate();
  }
}
