// The messages between `SqliteThread` and `sqlite-worker.ts`.

export interface ThreadOptions {
  file: string;
  readonly: boolean;
  rowsPerPage: number;
}

/** A query, which is answered with its first page of rows, or a request for the next page. */
export type ThreadRequest = { sql: string; parameters: readonly unknown[] } | 'next-page';

export type ThreadAnswer =
  { rows: unknown[]; numAffectedRows: bigint | undefined } | { message: string; code: string | undefined };
