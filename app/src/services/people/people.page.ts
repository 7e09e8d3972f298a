import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import type { DirectoryFilter } from '@core/types/api/people';
import { MINUTE } from '@core/types/limits';
import { countOf } from '@core/utils/count-of';
import {
  chevronForward,
  cloudOfflineOutline,
  peopleOutline,
  personAddOutline,
  qrCodeOutline,
  searchOutline,
} from 'ionicons/icons';
import { Clock } from '../../lib/clock';
import { Connectivity } from '../../lib/connectivity';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { Connections } from './connections.service';
import { DirectoryListComponent } from './directory-list.component';
import { Directory } from './directory.service';

const FILTERS: Record<DirectoryFilter, { label: string; none: string; why: string }> = {
  all: {
    label: 'All',
    none: 'Nobody is here yet',
    why: 'People appear once they have set up their profile.',
  },
  speakers: {
    label: 'Speakers',
    none: 'No speakers yet',
    why: 'Speakers appear here once they have signed in.',
  },
  partners: {
    label: 'Partners',
    none: 'No partners yet',
    why: 'Partners appear here once they have signed in.',
  },
  connections: {
    label: 'My connections',
    none: 'No connections yet',
    why: 'Open someone’s profile and tap Connect, or scan their badge.',
  },
};

@Component({
  selector: 'app-people-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    DirectoryListComponent,
    EmptyComponent,
    IconComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    SearchComponent,
  ],
  providers: [Directory],
  templateUrl: './people.page.html',
  styles: `
    app-search {
      margin: var(--s3) var(--s4) 0;
    }
    .chips {
      border-bottom: 1px solid var(--rule);
    }
    .waiting {
      --track: var(--cue);
      flex: none;
      min-height: var(--target);
      background: var(--sunken);
    }
    .message {
      overflow-y: auto;
    }
  `,
})
export class PeoplePage {
  private readonly clock = inject(Clock);
  private readonly connections = inject(Connections);
  private enteredAt = this.clock.now();

  protected readonly directory = inject(Directory);
  protected readonly online = inject(Connectivity).online;
  protected readonly labels = FILTERS;
  protected readonly filters = Object.keys(FILTERS) as DirectoryFilter[];
  protected readonly icons = {
    chevronForward,
    cloudOfflineOutline,
    peopleOutline,
    personAddOutline,
    qrCodeOutline,
    searchOutline,
  };

  protected readonly waiting = computed(() => {
    const count = this.connections.incoming().length;
    return count > 0 ? countOf(count, 'connection request') : '';
  });
  protected readonly savedPeople = computed(() =>
    this.connections
      .accepted()
      .map(({ person }) => person)
      .sort((one, other) => one.displayName.localeCompare(other.displayName)),
  );
  /** The results of an earlier search must not pass for those of one that failed. */
  protected readonly failure = {
    state: computed(() => (this.directory.results.error() ? ('error' as const) : ('loading' as const))),
    error: this.directory.results.error,
    reload: (): Promise<void> => this.directory.results.reload(),
  };
  protected readonly summary = computed(() => {
    const results = this.directory.results.value();
    if (!results?.query.q) return '';
    return `${results.next ? 'At least ' : ''}${countOf(this.directory.people().length, 'person', 'people')} found`;
  });

  /** People keep arriving. A list that was paged through stays as it is, so that Back keeps its place. */
  ionViewWillEnter(): void {
    const stale = this.clock.now() - this.enteredAt > MINUTE;
    this.enteredAt = this.clock.now();
    if (stale) this.directory.refreshFirstPage();
  }
}
