import { inject, Injectable, signal, untracked } from '@angular/core';
import { Subject } from 'rxjs';
import type { Text } from '@core/types/messages/phrase';
import { DeviceCache } from './device-cache';

/** Something typed and not yet saved or sent. */
export interface Draft<Value = unknown> {
  /** Names it to the user, as in "A question in Opening keynote". */
  label: Text;
  value: Value;
  /** What was typed, to read and copy where its screen no longer opens. */
  text?: string;
  /** Identifies the chosen image that `getFile` gives. With `null`, saving removes the stored image. */
  image?: string | null;
}

const PREFIX = 'draft:';
const FILE_PREFIX = 'file:';

/**
 * The signed-in user's drafts. They outlive a reload and a 401, go with a sign-out, and are the
 * same in every browser tab. Use it only behind sign-in.
 */
@Injectable({ providedIn: 'root' })
export class Drafts {
  private readonly cache = inject(DeviceCache);
  private readonly drafts = signal<ReadonlyMap<string, Draft>>(new Map());
  /** The newest read or write of each key, which a slower, older read must not undo. */
  private readonly latest = new Map<string, symbol>();

  /** `get` and `all` know the stored drafts once this has resolved. */
  readonly ready: Promise<void> = this.restore();
  readonly all = this.drafts.asReadonly();
  /** The key of each draft that another tab has just changed or removed. */
  readonly changedElsewhere = new Subject<string>();

  constructor() {
    this.cache.watchQueue((name) => {
      if (!name.startsWith(PREFIX)) return;
      const key = name.slice(PREFIX.length);
      void this.read(key).then(() => this.changedElsewhere.next(key));
    });
  }

  /** Reads a signal. */
  get<Value>(key: string): Draft<Value> | undefined {
    return this.drafts().get(key) as Draft<Value> | undefined;
  }

  /** Shows at once, and resolves when it is stored. */
  set<Value>(key: string, draft: Draft<Value>): Promise<void> {
    if (!draft.image) this.dropFile(key);
    this.hold(key, draft);
    return this.cache.set(PREFIX + key, draft, 'queue');
  }

  remove(key: string): Promise<void> {
    this.dropFile(key);
    this.hold(key, undefined);
    return this.cache.remove(PREFIX + key, 'queue');
  }

  /** Store the file before the draft that names it, so that another tab finds it. */
  setFile(key: string, file: Blob): Promise<void> {
    return this.cache.setFile(FILE_PREFIX + key, file);
  }

  getFile(key: string): Promise<Blob | undefined> {
    return this.cache.getFile(FILE_PREFIX + key);
  }

  private dropFile(key: string): void {
    if (untracked(this.drafts).get(key)?.image) void this.cache.setFile(FILE_PREFIX + key, undefined);
  }

  private async restore(): Promise<void> {
    const names = await this.cache.queueNames();
    const keys = names.filter((name) => name.startsWith(PREFIX)).map((name) => name.slice(PREFIX.length));
    await Promise.all(keys.filter((key) => !this.latest.has(key)).map((key) => this.read(key)));
  }

  private async read(key: string): Promise<void> {
    const turn = Symbol();
    this.latest.set(key, turn);
    const draft = await this.cache.get<Draft>(PREFIX + key, 'queue');
    if (this.latest.get(key) === turn) this.hold(key, draft);
  }

  private hold(key: string, draft: Draft | undefined): void {
    this.latest.set(key, Symbol());
    const drafts = new Map(untracked(this.drafts));
    if (draft) drafts.set(key, draft);
    else drafts.delete(key);
    this.drafts.set(drafts);
  }
}
