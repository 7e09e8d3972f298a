import { computed, effect, inject, Injectable, untracked } from '@angular/core';
import { catchError, EMPTY, from, merge, startWith, switchMap } from 'rxjs';
import { Api } from '../../lib/net/api';
import { Credentials } from '../../lib/net/credentials';
import { CurrentForum } from '../../lib/data/current-forum';
import { ImageCache } from '../../lib/storage/image-cache';
import { Navigation } from '../../lib/navigation/navigation';
import { Retry } from '../../lib/net/retry';
import { Socket } from '../../lib/net/socket';
import { Staleness } from '../../lib/net/staleness';
import { WriteQueue } from '../../lib/writes/write-queue';
import type { Lifecycle } from '../../types/feature';
import { Account } from './account.service';

/** Keeps the saved profile in step with other devices and with the organisers. */
@Injectable({ providedIn: 'root' })
export class AccountLifecycle implements Lifecycle {
  private readonly account = inject(Account);
  private readonly api = inject(Api);

  start(): void {
    // Being made is enough for it to send what an earlier launch left.
    inject(WriteQueue);
    const retry = new Retry();
    merge(inject(Socket).on('me:changed'), inject(Staleness).suspected, retry.due)
      .pipe(
        startWith(undefined),
        switchMap(() => from(retry.watch(this.api.call('GET /me'))).pipe(catchError(() => EMPTY))),
      )
      .subscribe((user) => void this.account.accept(user));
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
