import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import type { DirectoryFilter } from '@core/types/api/people';
import type { PlainKey } from '@core/types/messages/phrase';
import {
  chevronForward,
  cloudOfflineOutline,
  peopleOutline,
  personAddOutline,
  qrCodeOutline,
  searchOutline,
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

  /** Reloads the list, because people sign up throughout the forum. */
  ionViewWillEnter(): void {
    this.directory.refresh();
  }
}
