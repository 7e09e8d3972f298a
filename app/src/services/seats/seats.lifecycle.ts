import { inject, Injectable } from '@angular/core';
import type { SeatNews } from '@core/types/api/seats';
import type { PlainKey } from '@core/types/messages/phrase';
import { appLinks } from '@core/utils/access/app-links';
import { t } from '../../lib/i18n/wording';
import { Navigation } from '../../lib/navigation/navigation';
import { Socket } from '../../lib/net/socket';
import { Dialogs } from '../../lib/ui/dialogs';
import type { Lifecycle } from '../../types/feature';
import { Reservations } from './reservations.service';

const NEWS: Record<SeatNews, PlainKey> = {
  promoted: 'seats.newsPromoted',
  added: 'seats.newsAdded',
  removed: 'seats.newsReleased',
  lostAccess: 'seats.newsReleased',
  suspended: 'seats.newsReleased',
  cancelled: 'seats.newsCancelled',
  overlap: 'seats.newsOverlap',
};

/** Keeps places on waiting lists current, and shows a toast when a seat changes without the user's doing. */
@Injectable({ providedIn: 'root' })
export class SeatsLifecycle implements Lifecycle {
  start(): void {
    const [dialogs, navigation] = [inject(Dialogs), inject(Navigation)];
    inject(Reservations);
    const run = (): unknown => navigation.open(appLinks.myAgenda());
    inject(Socket)
      .on('seats:changed')
      .subscribe(
        ({ news }) => news && dialogs.toast(t(NEWS[news]), { action: { label: t('people.view'), run } }),
      );
  }
}
