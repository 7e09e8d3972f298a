export type Row = Record<string, unknown>;

/** What a backup says of itself, on its first line. */
export interface BackupHeader {
  /** The program's version, for people. The migrations are what decides whether it can be read. */
  version: string;
  createdAt: string;
  migrations: string[];
}

/** Some of one table's rows. */
export interface RowBatch {
  table: string;
  rows: Row[];
}
