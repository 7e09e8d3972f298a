import { computed, inject, Injectable, signal, untracked } from '@angular/core';
import type { CollectionDelta } from '@core/types/api/sync';
import type { CollectionName, Collections } from '@core/types/collections';
import { MINUTE } from '@core/types/limits/common';
import { translationLocale } from '@core/utils/i18n/own-texts';
import { merge } from 'rxjs';
import { delay } from '../net/delay';
import { Api } from '../net/api';
import { Collection, type SavedCollection } from './collection';
import { Connectivity } from '../net/connectivity';
import { DeviceCache } from '../storage/device-cache';
import { FirstScreen } from '../startup/first-screen';
import { type AnyRow, CollectionRequests } from './collection-requests';
import { PersonalLists } from './personal-lists';
import { Retry } from '../net/retry';
import { Socket } from '../net/socket';
import { Staleness } from '../net/staleness';
import { wording } from '../i18n/wording';

/** Long text: kept in IndexedDB, and fetched apart from the lists, after the first screen. */
interface CollectionOptions {
  background?: boolean;
}

/** The shared collections: shown from the device at once, and refreshed by their changes only. */
@Injectable({ providedIn: 'root' })
export class Sync {
  private readonly api = inject(Api);
  private readonly personal = inject(PersonalLists);
  private readonly retry = new Retry();
  private readonly cache = inject(DeviceCache);
  private readonly online = inject(Connectivity).online;
  private readonly firstScreen = inject(FirstScreen);
  private readonly lists = new CollectionRequests(this.api);
  private readonly texts = new CollectionRequests(this.api);
  private readonly collections = new Map<string, Collection<AnyRow>>();
  private readonly restoring: Promise<void>[] = [];
  private readonly foreground = signal<Collection<AnyRow>[]>([]);

  /** A list that a screen asked for has nothing to show yet. */
  readonly loading = computed(() => this.foreground().some((list) => list.state() === 'loading'));

  /** A copy of the forum that an earlier version saved has none. */
  readonly forumLocales = computed(
    (): string[] | undefined => [...this.collection('forum').written().values()][0]?.locales,
  );
  /** The language whose translations the reader gets. Undefined where they read the forum's first. */
  readonly textLocale = computed(() => translationLocale(this.forumLocales(), wording().locale));

  constructor() {
    merge(inject(Staleness).suspected, this.retry.due).subscribe(() => void this.refreshAll());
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
    // Longer than a request waits for more collections to join it.
    if (this.loading()) await delay(2);
  }

  /** Refreshes those of the named collections that are in use, in one request. */
  async refresh(names: readonly string[]): Promise<void> {
    await Promise.all(names.flatMap((name) => this.collections.get(name)?.reload() ?? []));
  }

  /** Refreshes every shared and personal list in use, in one request. It never rejects: a list that failed shows its own error. */
  refreshAll(): Promise<void> {
    return untracked(() => this.refreshTogether());
  }

  private async refreshTogether(): Promise<void> {
    const open = [...this.collections].map(([name, collection]) => ({
      name,
      collection,
      part: collection.joinRefresh(),
    }));
    const cursors = Object.fromEntries(open.flatMap(({ name, part }) => (part ? [[name, part.cursor]] : [])));
    const personal = this.personal.beginRefresh();
    const answer = this.api.call('GET /refresh', { query: { ...cursors, ...personal.tags } });
    const deltas = this.retry.watch(
      answer.then(
        ({ collections }) => collections ?? this.api.call('GET /sync', { query: cursors, timeoutMs: MINUTE }),
      ),
    );
    await Promise.allSettled([
      deltas,
      personal.follow(answer),
      ...open.map(({ name, collection, part }) =>
        part
          ? deltas.then((all) => part.finish(all[name] as CollectionDelta<AnyRow> | undefined), part.fail)
          : collection.reload(),
      ),
    ]);
  }

  private open(name: string, { background = false }: CollectionOptions): Collection<AnyRow> {
    const shelf = background ? 'large' : 'list';
    const collection: Collection<AnyRow> = new Collection<AnyRow>({
      online: this.online,
      textLocale: this.textLocale,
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
