import { computed, inject, Injectable, signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import type { DirectoryFilter, DirectoryPage } from '@core/types/api/people';
import { PEOPLE_LIMITS } from '@core/types/people-limits';
import { debounce, map, timer } from 'rxjs';
import { Api } from '../../lib/api';
import { loader } from '../../lib/resource';
import { Blocks } from './blocks.service';
import { Connections } from './connections.service';

const TYPING_PAUSE = 150;

export interface Results extends DirectoryPage {
  /** What was asked, which lags behind the search box. */
  query: { q: string; filter: DirectoryFilter };
}

/** One search of the directory, and the pages of it that have been scrolled to. */
@Injectable()
export class Directory {
  private readonly api = inject(Api);
  private readonly blocks = inject(Blocks);
  private readonly connections = inject(Connections);

  readonly text = signal('');
  readonly filter = signal<DirectoryFilter>('all');
  readonly paging = signal<'idle' | 'loading' | 'failed'>('idle');

  private readonly q = toSignal(
    toObservable(this.text).pipe(
      map((text) => text.trim()),
      debounce((text) => timer(text ? TYPING_PAUSE : 0)),
    ),
    { initialValue: '' },
  );
  /** Changes when the answer to the same search would. */
  private readonly relations = computed(() =>
    this.filter() === 'connections'
      ? this.connections
          .accepted()
          .map(({ id }) => id)
          .join()
      : '',
  );

  readonly results = loader<Results>(
    async () => {
      this.relations();
      const query = { q: this.q(), filter: this.filter() };
      const page = await this.api.call('GET /users', { query });
      this.paging.set('idle');
      return { ...page, query };
    },
    { keepPrevious: true },
  );
  readonly people = computed(
    () => this.results.value()?.items.filter(({ id }) => !this.blocks.ids().has(id)) ?? [],
  );

  refreshFirstPage(): void {
    if ((this.results.value()?.items.length ?? 0) <= PEOPLE_LIMITS.page) void this.results.reload();
  }

  async loadMore(): Promise<void> {
    const before = this.results.value();
    if (!before?.next || this.paging() === 'loading') return;
    this.paging.set('loading');
    try {
      const page = await this.api.call('GET /users', { query: { ...before.query, after: before.next } });
      if (this.results.value() !== before) return;
      // Someone who changed their name meanwhile may come twice.
      const arrived = new Set(page.items.map(({ id }) => id));
      const items = [...before.items.filter(({ id }) => !arrived.has(id)), ...page.items];
      this.results.show({ query: before.query, items, next: page.next });
      this.paging.set('idle');
    } catch {
      if (this.results.value() === before) this.paging.set('failed');
    }
  }
}
