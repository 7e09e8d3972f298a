import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import type { DirectoryFilter } from '@core/types/api/people';
import type { PlainKey } from '@core/types/messages/phrase';
import {
  chevronForward,
  cloudOfflineOutline,
  peopleOutline,
  personAddOutline,
  qrCodeOutline,
  searchOutline,
  optionsOutline,
  sparklesOutline,
} from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Connectivity } from '../../lib/net/connectivity';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { InboxLinkComponent } from '../direct-messages/inbox-link.component';
import { Connections } from './connections.service';
import { DirectoryListComponent } from './directory-list.component';
import { Directory } from './directory.service';
import { DirectoryFiltersComponent } from './directory-filters.component';
import { Account } from '../account/account.service';

const FILTERS: Record<DirectoryFilter, { label: PlainKey; none: PlainKey; why: PlainKey }> = {
  all: {
    label: 'people.all',
    none: 'people.allNone',
    why: 'people.allWhy',
  },
  speakers: {
    label: 'people.speakers',
    none: 'people.speakersNone',
    why: 'people.speakersWhy',
  },
  partners: {
    label: 'people.partners',
    none: 'people.partnersNone',
    why: 'people.partnersWhy',
  },
  connections: {
    label: 'people.mine',
    none: 'people.mineNone',
    why: 'people.mineWhy',
  },
};

@Component({
  selector: 'app-people-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    DirectoryFiltersComponent,
    Button,
    DirectoryListComponent,
    EmptyComponent,
    IconComponent,
    InboxLinkComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    SearchComponent,
    TPipe,
  ],
  providers: [Directory],
  templateUrl: './people.page.html',
  styles: `
    .search {
      display: flex;
      gap: var(--s2);
      margin: var(--s3) var(--s4) 0;
    }
    app-search {
      flex: 1;
      min-inline-size: 0;
    }
    .suggested {
      flex: none;
      min-height: var(--target);
      padding-block: 0;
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
    optionsOutline,
    sparklesOutline,
  };

  private readonly me = inject(Account).me;
  protected readonly filtering = signal(false);
  protected readonly hasFacets = computed(() =>
    Object.values(this.directory.facets.value() ?? {}).some(({ length }) => length > 0),
  );
  /** A profile that 1.0.0 saved on the device has neither list. */
  protected readonly showsDetails = computed(() => {
    const { country, languages, interests, directoryVisible } = this.me();
    return directoryVisible && Boolean(country || languages?.length || interests?.length);
  });

  protected readonly waiting = computed(() => {
    const count = this.connections.incoming().length;
    return count > 0 ? t('people.waitingCount', { count }) : '';
  });
  protected readonly savedPeople = computed(() =>
    this.connections
      .accepted()
      .map(({ person }) => person)
      .sort((one, other) => wording().compare(one.displayName, other.displayName)),
  );
  protected readonly summary = computed(() => {
    const results = this.directory.results();
    if (!results?.q) return '';
    return t(this.directory.list.hasMore() ? 'people.foundAtLeast' : 'people.found', {
      count: results.people.length,
    });
  });

  /** Closing the filters clears them, so that none applies unseen. */
  protected toggleFilters(): void {
    this.filtering.update((open) => !open);
    if (!this.filtering()) this.directory.narrowed.set({});
  }

  /** Reloads the list, because people sign up throughout the forum. */
  ionViewWillEnter(): void {
    this.directory.refresh();
  }
}
