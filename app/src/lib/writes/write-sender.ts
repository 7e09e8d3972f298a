import { signal, untracked } from '@angular/core';
import type { Intent, QueuedWrite } from '../../types/queued-write';
import { ApiError } from '../net/api-error';
import { subjectOf, type WriteLog } from './write-log';

/** How many older writes are sent at once. A new one never waits for them. */
const BACKLOG_REQUESTS = 4;

export interface SenderHost {
  send(write: QueuedWrite): Promise<unknown>;
  /** Runs `work` while no other tab does so for this subject. */
  exclusively(subject: string, work: () => Promise<void>): Promise<void>;
  /** The user's last intent for a subject was refused for good. */
  refused(write: QueuedWrite, error: ApiError): Promise<void>;
  /** A write waits for `retry`. */
  postponed(error: unknown): void;
}

const isFinal = (error: unknown): error is ApiError =>
  error instanceof ApiError && !error.temporary && error.retryAfter === undefined;

/** Sends a log's writes: one request in flight for each subject, and only its last intent. */
export class WriteSender {
  private readonly sending = new Map<string, Promise<void>>();
  /** The ids of the writes that wait for `retry`. */
  private readonly waiting = new Set<string>();
  private readonly failed = signal<ReadonlySet<string>>(new Set());

  /** The ids of the writes for which a try has failed. */
  readonly delayed = this.failed.asReadonly();

  constructor(
    private readonly log: WriteLog,
    private readonly host: SenderHost,
  ) {}

  /** Resolves when the write is stored. */
  add(intent: Intent): Promise<void> {
    const stored = this.log.add(intent);
    this.start(subjectOf(intent));
    return stored;
  }

  /** Tries every write, and resolves when no request is left in flight. */
  async retry(): Promise<void> {
    await this.log.sync();
    this.waiting.clear();
    this.startBacklog();
    while (this.sending.size > 0) await Promise.all(this.sending.values());
  }

  private startBacklog(): void {
    for (const subject of untracked(this.log.latest).keys()) {
      if (this.sending.size < BACKLOG_REQUESTS) this.start(subject);
    }
  }

  private start(subject: string): void {
    const write = this.log.due(subject);
    if (!write || this.waiting.has(write.id) || this.sending.has(subject)) return;
    const done = this.host
      .exclusively(subject, () => this.sendLatest(subject))
      .catch((error: unknown) => this.postpone([write], error))
      .finally(() => {
        this.sending.delete(subject);
        this.start(subject);
        this.startBacklog();
      });
    this.sending.set(subject, done);
  }

  private async sendLatest(subject: string): Promise<void> {
    // Another tab may have sent or replaced it.
    await this.log.sync();
    const write = this.log.due(subject);
    if (!write) return;
    try {
      await this.host.send(write);
    } catch (error) {
      if (!isFinal(error)) return this.postpone([write, ...this.blockedBy(error)], error);
      if (this.log.due(subject) === write) await this.host.refused(write, error);
    }
    await this.log.settle(write);
  }

  /** With the server out of reach, the backlog would fail in the same way. */
  private blockedBy(error: unknown): QueuedWrite[] {
    if (!(error instanceof ApiError) || error.status !== 0) return [];
    return [...untracked(this.log.latest).values()].filter((write) => !this.sending.has(subjectOf(write)));
  }

  private postpone(writes: QueuedWrite[], error: unknown): void {
    for (const { id } of writes) this.waiting.add(id);
    this.failed.update((ids) => new Set([...ids, ...this.waiting]));
    this.host.postponed(error);
  }
}
