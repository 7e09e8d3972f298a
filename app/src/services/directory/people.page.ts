import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import type { DirectoryFilter } from '@core/types/api/people';
import { countOf } from '@core/utils/text/count-of';
import {
  chevronForward,
  cloudOfflineOutline,
  peopleOutline,
  personAddOutline,
  qrCodeOutline,
  searchOutline,
} from 'ionicons/icons';
import { Connectivity } from '../../lib/net/connectivity';
import { Button } from '../../lib/ui/button.directive';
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
    Button,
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
    .chip {
      flex: 1 0 auto;
      max-width: 11rem;
      padding-inline: var(--s1);
    }
    .chips {
      gap: 5px;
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
  private readonly connections = inject(Connections);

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
  protected readonly summary = computed(() => {
    const results = this.directory.results();
    if (!results?.q) return '';
    return `${this.directory.list.hasMore() ? 'At least ' : ''}${countOf(results.people.length, 'person', 'people')} found`;
  });

  /** People keep arriving. */
  ionViewWillEnter(): void {
    this.directory.refresh();
  }
}
