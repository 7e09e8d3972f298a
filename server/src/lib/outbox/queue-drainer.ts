import { setTimeout as sleep } from 'node:timers/promises';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { SECOND } from '@core/types/limits/common';
import type { Db, Tables, Tx } from '../../types/database';
import { latestEnd } from '../../utils/db/clock-slack';
import type { Clock } from '../runtime/clock';
import { bookTurns } from '../db/rate-counters';
import type { Store } from '../db/store';
import type { Queue } from './job';

export type JobRow = Selectable<Tables['jobs']>;

/** Other nodes take over a job when its lease expires. A running node renews its leases. */
export const LEASE = 10 * SECOND;

export interface QueueOptions {
  name: Queue;
  concurrency: number;
  /** Over all nodes; `null` for no limit. */
  perSecond: number | null;
  run(job: JobRow): Promise<void>;
}

/** Leases the due jobs of one queue, most urgent first, and runs a few at a time. */
export class QueueDrainer {
  readonly running = new Map<string, Promise<void>>();
  private claiming: Promise<void> | null = null;
  private wokenMeanwhile = false;
  private stopped = false;

  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
    private readonly queue: QueueOptions,
    private readonly report: (error: unknown) => void,
  ) {}

  wake(): void {
    this.wokenMeanwhile = this.claiming !== null;
    if (this.stopped || this.claiming) return;
    this.claiming = this.claim()
      .catch(this.report)
      .finally(() => {
        this.claiming = null;
        if (this.wokenMeanwhile) this.wake();
      });
  }

  /** Resolves when nothing is being claimed or run. */
  async idle(): Promise<void> {
    while (this.claiming || this.running.size > 0)
      await Promise.all([this.claiming, ...this.running.values()]);
  }

  stop(): Promise<void> {
    this.stopped = true;
    return this.idle();
  }

  private due(db: Db, limit: number): SelectQueryBuilder<Tables, 'jobs', { id: string }> {
    return db
      .selectFrom('jobs')
      .select('id')
      .where('lane', '=', this.queue.name)
      .where('failedAt', 'is', null)
      .where('dueAt', '<=', this.clock.now())
      .where((row) => row.not(row.between('leasedUntil', Date.now(), latestEnd(LEASE, Date.now()))))
      .orderBy('priority')
      .orderBy('dueAt')
      .limit(limit);
  }

  private async claim(): Promise<void> {
    const free = this.queue.concurrency - this.running.size;
    const wanted = free > 0 ? (await this.due(this.store.db, free).execute()).length : 0;
    if (wanted === 0) return;
    const { jobs, turns } = await this.store.write((tx) => this.lease(tx, wanted));
    jobs.sort((a, b) => a.priority - b.priority || a.dueAt - b.dueAt);
    jobs.forEach((job, index) => {
      if (!this.running.has(job.id)) this.running.set(job.id, this.runAt(job, turns?.[index] ?? 0));
    });
  }

  private async lease(tx: Tx, wanted: number): Promise<{ jobs: JobRow[]; turns: number[] | null }> {
    const { name, perSecond } = this.queue;
    const turns = perSecond ? await bookTurns(tx, `lane:${name}`, perSecond, wanted, Date.now()) : null;
    const due = this.due(tx, turns?.length ?? wanted);
    const picked = await (this.store.dialect === 'postgres' ? due.forUpdate().skipLocked() : due).execute();
    if (picked.length === 0) return { jobs: [], turns };
    const jobs = await tx
      .updateTable('jobs')
      .set((row) => ({ leasedUntil: Date.now() + LEASE, attempts: row('attempts', '+', 1) }))
      .where(
        'id',
        'in',
        picked.map(({ id }) => id),
      )
      .returningAll()
      .execute();
    return { jobs, turns };
  }

  private async runAt(job: JobRow, turn: number): Promise<void> {
    if (turn > Date.now()) await sleep(turn - Date.now());
    await this.queue.run(job).catch(this.report);
    this.running.delete(job.id);
    this.wake();
  }
}
