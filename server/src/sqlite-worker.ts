// The thread that `SqliteThread` starts. It holds one connection and runs one query at a time.
import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';
import type { ThreadAnswer, ThreadOptions, ThreadRequest } from './types/sqlite-thread';

const { file, readonly, rowsPerPage } = workerData as ThreadOptions;
const answer = (message: ThreadAnswer): void => parentPort?.postMessage(message);

let connection: Database.Database | undefined;
let rows: unknown[] = [];
let numAffectedRows: bigint | undefined;

function execute(sql: string, parameters: readonly unknown[]): void {
  connection ??= new Database(file, { readonly });
  const statement = connection.prepare(sql);
  rows = statement.reader ? statement.all(parameters) : [];
  numAffectedRows = statement.reader ? undefined : BigInt(statement.run(parameters).changes);
}

parentPort?.on('message', (request: ThreadRequest) => {
  try {
    if (request !== 'next-page') execute(request.sql, request.parameters);
    answer({ rows: rows.splice(0, rowsPerPage), numAffectedRows });
  } catch (error) {
    // The driver's errors lose their message and code when they are cloned between threads.
    const { message, code } = error as NodeJS.ErrnoException;
    answer({ message, code });
  }
});
