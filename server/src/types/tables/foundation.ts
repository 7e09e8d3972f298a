import type { Generated } from 'kysely';

/** The tables that `lib` owns. Features write them only through `lib`. */
export interface FoundationTables {
  migrations: { name: string };
  meta: { key: string; value: string };
  rateCounters: { key: string; count: number; resetAt: number };
  jobs: {
    id: string;
    kind: string;
    key: string | null;
    /** The job's queue. */
    lane: string;
    priority: number;
    payload: string;
    dueAt: number;
    firstDueAt: number;
    /** When the delay until `dueAt` began; `null` for a job that is due at a fixed time. */
    delayedFrom: number | null;
    leasedUntil: Generated<number>;
    attempts: Generated<number>;
    lastError: string | null;
    failedAt: number | null;
  };
}
