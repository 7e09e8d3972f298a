import { inject, Injectable, untracked } from '@angular/core';
import * as idb from 'idb-keyval';
import { Credentials } from '../net/credentials';
import { preferences } from './preferences';
import { forgetViewedGroup, viewedGroup } from '../net/viewed-group';

/**
 * - `list`: Preferences, or IndexedDB once that is full.
 * - `large`: IndexedDB, for long text and images. The system may evict it.
 * - `queue`: Preferences, for unsent work. It outlives a 401, for the same user only.
 */
export type Shelf = 'list' | 'large' | 'queue';

/** Stands in Preferences for a value that did not fit there, and is in IndexedDB. */
const MOVED = { movedToIndexedDb: true };

const hasMoved = (value: unknown): boolean => value instanceof Object && 'movedToIndexedDb' in value;

/** What this device keeps for the signed-in user. Storage that fails acts as empty, and so does all while a group is viewed. */
@Injectable({ providedIn: 'root' })
export class DeviceCache {
  private readonly credentials = inject(Credentials);
  /** The newest write of each key, which a slower, older one must not undo. */
  private readonly latest = new Map<string, symbol>();
  private closed = viewedGroup !== null;

  async get<Value>(name: string, shelf: Shelf = 'list'): Promise<Value | undefined> {
    if (viewedGroup) return undefined;
    const key = this.key(name, shelf);
    const value = shelf === 'large' ? MOVED : await preferences.get(key);
    return hasMoved(value) ? attempt(() => idb.get<Value>(key)) : (value as Value | undefined);
  }

  async set(name: string, value: unknown, shelf: Shelf = 'list'): Promise<void> {
    if (this.closed) return;
    const key = this.key(name, shelf);
    const turn = Symbol();
    this.latest.set(key, turn);
    if (shelf !== 'large' && (await preferences.set(key, value))) return;
    const stored = await attempt(() => idb.set(key, value).then(() => true));
    // The marker goes last, so that an app closed meanwhile still has the value from before.
    if (stored && shelf !== 'large' && !this.closed && this.latest.get(key) === turn)
      await preferences.set(key, MOVED);
  }

  async remove(name: string, shelf: Shelf = 'list'): Promise<void> {
    if (viewedGroup) return;
    const key = this.key(name, shelf);
    this.latest.delete(key);
    await (shelf === 'large' ? attempt(() => idb.del(key)) : preferences.remove(key));
  }

  /** A file that is part of unsent work. It is stored as bytes, since Safari refuses a Blob in private windows. */
  async setFile(name: string, file: Blob | undefined): Promise<void> {
    if (viewedGroup) return;
    const key = this.key(name, 'queue');
    await attempt(async () => {
      const bytes = await file?.arrayBuffer();
      await (file && !this.closed ? idb.set(key, { bytes, type: file.type }) : idb.del(key));
    });
  }

  async getFile(name: string): Promise<Blob | undefined> {
    const stored = await attempt(() =>
      idb.get<{ bytes: ArrayBuffer; type: string }>(this.key(name, 'queue')),
    );
    return stored && new Blob([stored.bytes], { type: stored.type });
  }

  /** The names of the user's unsent work. */
  async queueNames(): Promise<string[]> {
    if (viewedGroup) return [];
    const prefix = this.key('', 'queue');
    const keys = await preferences.keys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  /** Calls `changed` with the name of any unsent work that another browser tab writes or removes. */
  watchQueue(changed: (name: string) => void): void {
    preferences.watch((key) => {
      const prefix = this.key('', 'queue');
      if (key.startsWith(prefix)) changed(key.slice(prefix.length));
    });
  }

  /** Empties the cache and takes no more writes, since requests in flight would fill it again. */
  async close({ keepQueue }: { keepQueue: boolean }): Promise<void> {
    this.closed = true;
    forgetViewedGroup();
    await preferences.removeWhere(
      (key) => key.startsWith('list:') || (!keepQueue && key.startsWith('queue:')),
    );
    await attempt(async () => {
      const keys = await idb.keys<string>();
      await idb.delMany(keys.filter((key) => !keepQueue || !String(key).startsWith('queue:')));
    });
  }

  async dropOtherUsers(userId: string): Promise<void> {
    const isOthers = (key: string): boolean => /^(list|queue):/.test(key) && key.split(':')[1] !== userId;
    await preferences.removeWhere(isOthers);
    // Signing in does not wait for IndexedDB, which can be slow to open.
    void attempt(async () => idb.delMany((await idb.keys<string>()).filter(isOthers)));
  }

  private key(name: string, shelf: Shelf): string {
    return `${shelf}:${untracked(this.credentials.user)?.id ?? 'guest'}:${name}`;
  }
}

async function attempt<Value>(work: () => Promise<Value>): Promise<Value | undefined> {
  try {
    return await work();
  } catch {
    return undefined;
  }
}
