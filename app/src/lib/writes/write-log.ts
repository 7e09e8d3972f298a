import { computed, signal, untracked } from '@angular/core';
import type { Intent, QueuedWrite } from '../../types/queued-write';
import { randomId } from '../device/random-id';

/** Storage that all tabs share. Each write has a key of its own, so no tab overwrites another's. */
export interface WriteStore {
  ids(): Promise<string[]>;
  get(id: string): Promise<QueuedWrite | undefined>;
  /** Resolves to false where storage is full or refused. */
  put(write: QueuedWrite): Promise<boolean>;
  remove(id: string): Promise<void>;
}

export const subjectOf = ({ kind, subject }: Pick<Intent, 'kind' | 'subject'>): string =>
  `${kind}:${subject}`;

const inOrder = (a: QueuedWrite, b: QueuedWrite): number =>
  a.at - b.at || (a.id < b.id ? -1 : +(a.id > b.id));

/** The unsent writes, in memory and in storage. */
export class WriteLog {
  private readonly all = signal<readonly QueuedWrite[]>([]);
  private readonly stored = new Set<string>();
  /** Settled by another tab, and still shown while this one fetches the result. */
  private readonly settledElsewhere = new Set<string>();
  private turns: Promise<unknown> = Promise.resolve();

  /** The last write of each subject, by `subjectOf`. */
  readonly latest = computed(() => new Map(this.all().map((write) => [subjectOf(write), write])));

  constructor(
    private readonly store: WriteStore,
    private readonly refresh: (write: QueuedWrite) => Promise<unknown>,
  ) {}

  /** The write to send for this subject, if any. */
  due(subject: string): QueuedWrite | undefined {
    const write = untracked(this.latest).get(subject);
    return write && !this.settledElsewhere.has(write.id) ? write : undefined;
  }

  /** Shows at once, and resolves when it is stored. */
  add(intent: Intent): Promise<void> {
    const all = untracked(this.all);
    const write = { ...intent, id: randomId(), at: Math.max(Date.now(), (all.at(-1)?.at ?? 0) + 1) };
    this.all.set([...all, write]);
    return this.inTurn(async () => {
      if (await this.store.put(write)) this.stored.add(write.id);
      await this.dropOlderThan(write);
    });
  }

  /** Forgets a write that the server has confirmed or refused, and those that it replaced. */
  settle(write: QueuedWrite): Promise<void> {
    return this.inTurn(async () => {
      await this.dropOlderThan(write);
      await this.drop(write);
    });
  }

  /** Takes in what an earlier launch or another tab has stored or removed. */
  sync(): Promise<void> {
    return this.inTurn(async () => {
      const ids = new Set(await this.store.ids());
      const read = await Promise.all(
        [...ids].filter((id) => !this.stored.has(id)).map((id) => this.store.get(id)),
      );
      const found = read.filter((write) => write !== undefined);
      const gone = untracked(this.all).filter(({ id }) => this.stored.has(id) && !ids.has(id));
      for (const { id } of found) this.stored.add(id);
      if (found.length > 0) this.all.update((all) => [...all, ...found].sort(inOrder));
      for (const write of gone) void this.letGo(write);
    });
  }

  private async letGo(write: QueuedWrite): Promise<void> {
    this.stored.delete(write.id);
    if (this.due(subjectOf(write)) === write) {
      this.settledElsewhere.add(write.id);
      await this.refresh(write);
    }
    this.hide(write);
    this.settledElsewhere.delete(write.id);
  }

  private async dropOlderThan(write: QueuedWrite): Promise<void> {
    const older = untracked(this.all).filter(
      (other) => subjectOf(other) === subjectOf(write) && inOrder(other, write) < 0,
    );
    for (const other of older) await this.drop(other);
  }

  private async drop(write: QueuedWrite): Promise<void> {
    await this.store.remove(write.id);
    this.stored.delete(write.id);
    this.hide(write);
  }

  private hide(write: QueuedWrite): void {
    this.all.update((all) => all.filter(({ id }) => id !== write.id));
  }

  /** One use of storage at a time, so that a slow read cannot bring back what was removed meanwhile. */
  private inTurn(step: () => Promise<void>): Promise<void> {
    const done = this.turns.then(step);
    this.turns = done.catch(() => undefined);
    return done;
  }
}
