import { computed, inject, Injectable, signal, untracked } from '@angular/core';
import type { DirectoryFilter, DirectoryQuery, PersonCard } from '@core/types/api/people';
import { MINUTE } from '@core/types/limits/common';
import { PEOPLE_LIMITS } from '@core/types/limits/people';
import { Api } from '../../lib/net/api';
import { pagedList, settled } from '../../lib/data/paged-list';
import { Blocks } from '../safety/blocks.service';
import { Connections } from './connections.service';
import { loader } from '../../lib/data/resource';

const FEW_PEOPLE = 3 * PEOPLE_LIMITS.page;
/** Reloading a list longer than `FEW_PEOPLE` takes many requests, so it happens at most this often. */
const LONG_LIST_PAUSE = MINUTE;

/** One search of the directory, and the pages of it that have been scrolled to. */
@Injectable()
export class Directory {
  private readonly api = inject(Api);
  private readonly blocked = inject(Blocks).ids;
  private readonly connections = inject(Connections);
  private refreshedAt = performance.now();

  readonly text = signal('');
  readonly filter = signal<DirectoryFilter>('all');
  readonly narrowed = signal<Pick<DirectoryQuery, 'interest' | 'language' | 'country'>>({});
  /** What `narrowed` can be set to. */
  readonly facets = loader(() => this.api.call('GET /directory/facets'));

  private readonly q = settled(computed(() => this.text().trim()));
  /** Changes when the same search would give other people. */
  private readonly members = computed(() =>
    this.filter() === 'connections'
      ? this.connections
          .accepted()
          .map(({ id }) => id)
          .join()
      : '',
  );

  readonly list = pagedList<PersonCard, string>((after) => {
    this.members();
    return this.api.call('GET /users', {
      query: { q: this.q(), filter: this.filter(), ...this.narrowed(), after },
    });
  });

  /** The people found, with the search that found them, which lags behind the search box. */
  readonly results = computed(() => {
    const people = this.list.items()?.filter(({ id }) => !this.blocked().has(id));
    const narrowed = Object.values(untracked(this.narrowed)).join('');
    return people && { people, narrowed, q: untracked(this.q), filter: untracked(this.filter) };
  });

  refresh(): void {
    const shown = this.list.items()?.length;
    const age = performance.now() - this.refreshedAt;
    if (shown === undefined || (shown > FEW_PEOPLE && age < LONG_LIST_PAUSE)) return;
    this.refreshedAt = performance.now();
    void this.list.source.reload();
    void this.facets.reload();
  }
}
