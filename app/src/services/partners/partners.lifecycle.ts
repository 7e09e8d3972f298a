import { effect, inject, Injectable, Injector, signal, untracked } from '@angular/core';
import { t } from '../../lib/i18n/wording';
import { Badges } from '../../lib/navigation/badges';
import { Navigation } from '../../lib/navigation/navigation';
import { Socket } from '../../lib/net/socket';
import { DeviceCache } from '../../lib/storage/device-cache';
import { ImageCache } from '../../lib/storage/image-cache';
import { Dialogs } from '../../lib/ui/dialogs';
import type { Lifecycle } from '../../types/feature';
import { MyPartners } from './my-partners.service';
import { Partners } from './partners.service';

/** Saves the partners and their logos. The user's own list, and the menu entries, come only in a forum that has partners. */
@Injectable({ providedIn: 'root' })
export class PartnersLifecycle implements Lifecycle {
  private readonly partners = inject(Partners);
  private readonly injector = inject(Injector);
  private readonly mine = signal<MyPartners | undefined>(undefined);

  start(): void {
    const [badges, images, cache] = [inject(Badges), inject(ImageCache), inject(DeviceCache)];
    const inUse = (): boolean => this.partners.all().length > 0;
    badges.offer('more/partners', inUse);
    badges.offer('more/shared-details', inUse);
    badges.offer('more/leads', () => Boolean(this.mine()?.staffOf().length));
    badges.add('more/shared-details', () => this.mine()?.asking().length ?? 0);

    effect(() => {
      if (this.partners.source.state() !== 'ready') return;
      void images.keep(
        'partners',
        this.partners.all().map(({ logoUrl }) => logoUrl),
      );
      if (inUse()) untracked(() => this.mine.set(this.injector.get(MyPartners)));
      // The last partner may have been deleted while the app was closed.
      else void cache.remove('my-partners');
    });

    const [dialogs, navigation] = [inject(Dialogs), inject(Navigation)];
    inject(Socket)
      .on('my-partners:changed')
      .subscribe(({ asked }) => {
        if (!asked) return;
        dialogs.toast(t('partners.scannedToast'), {
          action: { label: t('partners.answer'), run: () => navigation.open('shared-details') },
        });
      });
  }
}
