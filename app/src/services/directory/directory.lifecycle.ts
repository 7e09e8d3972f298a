import { inject, Injectable } from '@angular/core';
import { Badges } from '../../lib/navigation/badges';
import { Navigation } from '../../lib/navigation/navigation';
import { Socket } from '../../lib/net/socket';
import { Dialogs } from '../../lib/ui/dialogs';
import type { Lifecycle } from '../../types/feature';
import { Blocks } from '../safety/blocks.service';
import { Connections } from './connections.service';
import { Reports } from './reports.service';

/** Keeps the counts on the tabs, and tells of requests and answers that arrive while another tab is open. */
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
        const text = news === 'requested' ? 'New connection request' : 'Your connection request was accepted';
        this.dialogs.toast(text, {
          action: { label: 'View', run: () => this.navigation.open('/people/requests') },
        });
      });
  }
}
