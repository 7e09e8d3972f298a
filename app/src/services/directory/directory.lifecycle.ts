import { inject, Injectable } from '@angular/core';
import { t } from '../../lib/i18n/wording';
import { Badges } from '../../lib/navigation/badges';
import { Navigation } from '../../lib/navigation/navigation';
import { Socket } from '../../lib/net/socket';
import { Dialogs } from '../../lib/ui/dialogs';
import type { Lifecycle } from '../../types/feature';
import { Blocks } from '../safety/blocks.service';
import { Connections } from './connections.service';
import { Reports } from './reports.service';

/** Updates the counts on the tabs, and shows a toast for requests and answers that arrive while another tab is open. */
@Injectable({ providedIn: 'root' })
export class PeopleLifecycle implements Lifecycle {
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);

  start(): void {
    const [badges, connections, reports] = [inject(Badges), inject(Connections), inject(Reports)];
    badges.add('people', () => connections.incoming().length);
    badges.add('manage/reports', () => reports.open().length);
    // Loaded now, so that a discussion opens with blocked people already hidden.
    inject(Blocks);

    inject(Socket)
      .on('connections:changed')
      .subscribe(({ news }) => {
        if (!news || this.navigation.tab() === 'people') return;
        const text = news === 'requested' ? t('people.newRequest') : t('people.requestAccepted');
        this.dialogs.toast(text, {
          action: { label: t('people.view'), run: () => this.navigation.open('/people/requests') },
        });
      });
  }
}
