import { computed, inject, Injectable, signal, untracked } from '@angular/core';
import type { CollectionDelta } from '@core/types/api/sync';
import type { CollectionName, Collections } from '@core/types/collections';
import { MINUTE } from '@core/types/limits';
import { delay } from '../utils/delay';
import { Api } from './api';
import { Collection, type SavedCollection } from './collection';
import { Connectivity } from './connectivity';
import { DeviceCache } from './device-cache';
import { FirstScreen } from './first-screen';
import { Socket } from './socket';
import { Staleness } from './staleness';

interface AnyRow {
  id: string;
}

/** Long text: kept in IndexedDB, and fetched apart from the lists, after the first screen. */
interface CollectionOptions {
  background?: boolean;
}

/** Collections that share requests. One is in flight at a time, so answers cannot overtake each other. */
class Lane {
  private readonly due = new Map<string, Collection<AnyRow>>();
  private last: Promise<void> = Promise.resolve();
  private next?: Promise<void>;

  constructor(private readonly api: Api) {}

  refresh(name: string, collection: Collection<AnyRow>): Promise<void> {
    this.due.set(name, collection);
    this.next ??= this.last = this.last.then(() => delay(0)).then(() => this.send());
    return this.next;
  }

  private async send(): Promise<void> {
    const batch = [...this.due].map(([name, collection]) => ({ name, ...collection.beginRefresh() }));
    this.due.clear();
    this.next = undefined;
    try {
      const query = Object.fromEntries(batch.map(({ name, cursor }) => [name, cursor]));
      const timeoutMs = batch.some(({ cursor }) => !cursor) ? MINUTE : undefined;
      const deltas = await this.api.call('GET /sync', { query, timeoutMs });
      for (const { name, finish } of batch) finish(deltas[name] as CollectionDelta<AnyRow> | undefined);
    } catch (error) {
      for (const { fail } of batch) fail(error);
    }
  }
}

/** The shared collections: shown from the device at once, and refreshed by their changes only. */
@Injectable({ providedIn: 'root' })
export class Sync {
  private readonly cache = inject(DeviceCache);
  private readonly online = inject(Connectivity).online;
  private readonly firstScreen = inject(FirstScreen);
  private readonly lists = new Lane(inject(Api));
  private readonly texts = new Lane(inject(Api));
  private readonly collections = new Map<string, Collection<AnyRow>>();
  private readonly restoring: Promise<void>[] = [];
  private readonly foreground = signal<Collection<AnyRow>[]>([]);

  /** A list that a screen asked for has nothing to show yet. */
  readonly loading = computed(() => this.foreground().some((list) => list.state() === 'loading'));

  constructor() {
    inject(Staleness).suspected.subscribe(() => void this.refresh([...this.collections.keys()]));
    inject(Socket)
      .on('sync:changed')
      .subscribe(({ collections, spreadMs }) => {
        setTimeout(() => void this.refresh(collections), Math.random() * spreadMs);
      });
  }

  /** The same object for every caller; the first call starts loading it. */
  collection<Name extends CollectionName>(
    name: Name,
    options: CollectionOptions = {},
  ): Collection<Collections[Name]> {
    const collection = this.collections.get(name) ?? untracked(() => this.open(name, options));
    return collection as unknown as Collection<Collections[Name]>;
  }

  /** Resolves once the open lists are read from the device and, if one was not there, asked for. */
  async started(): Promise<void> {
    await Promise.all(this.restoring);
    // Longer than a lane waits for its request to fill.
    if (this.loading()) await delay(2);
  }

  /** Refreshes those of the named collections that are in use, in one request. */
  async refresh(names: readonly string[]): Promise<void> {
    await Promise.all(names.flatMap((name) => this.collections.get(name)?.reload() ?? []));
  }

  private open(name: string, { background = false }: CollectionOptions): Collection<AnyRow> {
    const shelf = background ? 'large' : 'list';
    const collection: Collection<AnyRow> = new Collection<AnyRow>({
      online: this.online,
      save: (saved) => void this.cache.set(`sync:${name}`, saved, shelf),
      refresh: () => restored.then(() => (background ? this.texts : this.lists).refresh(name, collection)),
    });
    const restored: Promise<void> = (background ? this.firstScreen.shown : Promise.resolve())
      .then(() => this.cache.get<SavedCollection<AnyRow>>(`sync:${name}`, shelf))
      .then((saved) => collection.restore(saved));

    this.collections.set(name, collection);
    if (!background) {
      this.foreground.update((lists) => [...lists, collection]);
      this.restoring.push(restored);
    }
    void collection.reload();
    return collection;
  }
}
