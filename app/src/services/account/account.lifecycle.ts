import { computed, effect, inject, Injectable, untracked } from '@angular/core';
import { Credentials } from '../../lib/net/credentials';
import { CurrentForum } from '../../lib/data/current-forum';
import { ImageCache } from '../../lib/storage/image-cache';
import { Navigation } from '../../lib/navigation/navigation';
import { PersonalLists } from '../../lib/data/personal-lists';
import { Socket } from '../../lib/net/socket';
import { WriteQueue } from '../../lib/writes/write-queue';
import type { Lifecycle } from '../../types/feature';
import { AccountLanguage } from './account-language.service';
import { Account } from './account.service';

/** Keeps the saved profile in step with other devices and with the organisers. */
@Injectable({ providedIn: 'root' })
export class AccountLifecycle implements Lifecycle {
  private readonly account = inject(Account);

  start(): void {
    // Creating the queue sends the writes that an earlier launch left.
    inject(WriteQueue);
    inject(AccountLanguage).follow();
    const reloadOn = [inject(Socket).on('me:changed')];
    const profile = inject(PersonalLists).open('me', (user) => void this.account.accept(user), { reloadOn });
    void profile.reload();
    this.leaveManageWithTheRole();
    this.keepOwnImages();
  }

  private leaveManageWithTheRole(): void {
    const { worksDesk } = inject(Credentials);
    const navigation = inject(Navigation);
    effect(() => {
      if (!worksDesk() && navigation.tab() === 'manage') untracked(() => void navigation.restart('/agenda'));
    });
  }

  private keepOwnImages(): void {
    const images = inject(ImageCache);
    const { brand } = inject(CurrentForum);
    const photo = computed(() => this.account.me().photoUrl);
    const logo = computed(() => brand()?.logoUrl);
    effect(() => void images.keep('account', [photo(), logo()]));
  }
}
