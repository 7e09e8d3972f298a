import type { Logger } from 'pino';
import { SECOND } from '@core/types/limits/common';
import type { Tx } from '../../types/database';
import { chunks } from '../../utils/collections/chunks';
import type { Clock } from '../runtime/clock';
import type { Store } from '../db/store';
import { newId } from '../crypto/ids';
import { pullBackJobs } from './clock-repair';
import { failureReason, PermanentFailure, RetryLater, type JobKind, type JobRunner, type Queue } from './job';
import { QueueDrainer, LEASE, type JobRow } from './queue-drainer';

const CHECK_EVERY = SECOND / 2;
const CLOCK_CHECK_EVERY = 2 * SECOND;
const CONCURRENCY: Record<Queue, number> = { mail: 20, push: 32, general: 4 };

export interface JobOptions {
  /** Not before this time. */
  dueAt?: number;
  /** `dueAt` is a time that someone chose, not the end of a delay, so it stays when the clock is set back. */
  fixedTime?: boolean;
  /** Replaces a waiting job of the same kind and key, and lets it be cancelled. */
  key?: string;
}

/**
 * A transactional outbox. A job is stored in the transaction of the write that causes it, and retried until
 * it succeeds.
 */
export class Outbox {
  private readonly runners = new Map<string, { kind: JobKind<unknown>; run: JobRunner<never> }>();
  private readonly queues = new Map<Queue, QueueDrainer>();
  private timers: NodeJS.Timeout[] = [];

  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
    private readonly log: Logger,
  ) {}

  handle<Payload>(kind: JobKind<Payload>, run: JobRunner<Payload>): void {
    this.runners.set(kind.name, { kind, run });
  }

  async add<Payload>(
    tx: Tx,
    kind: JobKind<Payload>,
    payload: Payload,
    options: JobOptions = {},
  ): Promise<void> {
    if (options.key) await this.cancel(tx, kind, options.key);
    await this.addMany(tx, kind, [payload], options);
  }

  async addMany<Payload>(
    tx: Tx,
    kind: JobKind<Payload>,
    payloads: Payload[],
    options: JobOptions = {},
  ): Promise<void> {
    const { dueAt = this.clock.now(), key = null } = options;
    const shared = {
      kind: kind.name,
      lane: kind.queue,
      priority: kind.priority,
      key,
      dueAt,
      firstDueAt: dueAt,
      delayedFrom: options.fixedTime ? null : this.clock.now(),
    };
    for (const chunk of chunks(payloads)) {
      const rows = chunk.map((payload) => ({ ...shared, id: newId(), payload: JSON.stringify(payload) }));
      await tx.insertInto('jobs').values(rows).execute();
    }
    tx.afterCommit(() => this.queues.get(kind.queue)?.wake());
  }

  async cancel(tx: Tx, kind: JobKind<unknown>, key: string): Promise<void> {
    await tx.deleteFrom('jobs').where('kind', '=', kind.name).where('key', '=', key).execute();
  }

  start(rates: Partial<Record<Queue, number | null>>): void {
    const report = (err: unknown): void => this.log.warn({ err }, 'the outbox could not reach the database');
    for (const [name, concurrency] of Object.entries(CONCURRENCY) as [Queue, number][]) {
      const queue = {
        name,
        concurrency,
        perSecond: rates[name] ?? null,
        run: (job: JobRow) => this.run(job),
      };
      this.queues.set(name, new QueueDrainer(this.store, this.clock, queue, report));
    }
    this.timers = [
      setInterval(() => this.queues.forEach((queue) => queue.wake()), CHECK_EVERY),
      setInterval(() => void this.renewLeases().catch(report), LEASE / 4),
      setInterval(() => void pullBackJobs(this.store, this.clock.now()).catch(report), CLOCK_CHECK_EVERY),
    ];
  }

  /** Runs the jobs that are due, and any that they add, and waits for them. */
  async flush(): Promise<void> {
    await pullBackJobs(this.store, this.clock.now());
    const queues = [...this.queues.values()];
    queues.forEach((queue) => queue.wake());
    for (const queue of [...queues, ...queues]) await queue.idle();
  }

  /** Lets the running jobs finish. */
  async stop(): Promise<void> {
    await Promise.all([...this.queues.values()].map((queue) => queue.stop()));
    this.timers.forEach(clearInterval);
  }

  private async renewLeases(): Promise<void> {
    const ids = [...this.queues.values()].flatMap((queue) => [...queue.running.keys()]);
    if (ids.length === 0) return;
    await this.store.write((tx) =>
      tx
        .updateTable('jobs')
        .set({ leasedUntil: Date.now() + LEASE })
        .where('id', 'in', ids)
        .where('leasedUntil', '>', 0)
        .execute(),
    );
  }

  private async run(job: JobRow): Promise<void> {
    const runner = this.runners.get(job.kind);
    try {
      if (!runner) throw new PermanentFailure(`No feature runs jobs of the kind ${job.kind}.`);
      await runner.run(JSON.parse(job.payload) as never, { id: job.id, attempt: job.attempts });
    } catch (error) {
      return this.recordFailure(job, runner?.kind, error as Error);
    }
    await this.store.write((tx) => tx.deleteFrom('jobs').where('id', '=', job.id).execute());
  }

  private async recordFailure(job: JobRow, kind: JobKind<unknown> | undefined, error: Error): Promise<void> {
    const now = this.clock.now();
    const final = !kind || error instanceof PermanentFailure || now - job.firstDueAt > kind.giveUpAfter;
    const backOff = Math.min(SECOND * 2 ** (job.attempts - 1), kind?.longestPause ?? 0);
    const dueAt = now + Math.ceil(error instanceof RetryLater ? error.pause : backOff);
    const lastError = failureReason(error);
    this.log.warn({ kind: job.kind, attempt: job.attempts, final, reason: lastError }, 'a job failed');
    await this.store.write((tx) =>
      tx
        .updateTable('jobs')
        .set({ dueAt, delayedFrom: now, leasedUntil: 0, lastError, failedAt: final ? now : null })
        .where('id', '=', job.id)
        .execute(),
    );
  }
}
