import { inject, Injectable, Injector } from '@angular/core';
import { toObservable } from '@angular/core/rxjs-interop';
import { NavigationEnd, Router } from '@angular/router';
import { Capacitor } from '@capacitor/core';
import { filter, firstValueFrom } from 'rxjs';
import { Clock } from '../../lib/net/clock';
import { Connectivity } from '../../lib/net/connectivity';
import { CurrentForum } from '../../lib/data/current-forum';
import { DeviceLanguage } from '../../lib/i18n/device-language';
import { loadPart } from '../../lib/i18n/wording';
import { FirstScreen } from '../../lib/startup/first-screen';
import { LazyCode } from '../../lib/startup/lazy-code';
import { Lifecycles } from '../../lib/startup/lifecycles';
import { Sync } from '../../lib/data/sync';
import { delay } from '../../lib/net/delay';
import { Account } from '../account/account.service';

/** Time for the first rows to be drawn before background work begins. */
const SETTLE_MS = 400;

@Injectable({ providedIn: 'root' })
export class Startup {
  private readonly injector = inject(Injector);

  /** Reads what the first screen needs from the device. Only a sign-in whose storage was erased waits for the network. */
  async restore(): Promise<void> {
    const { injector } = this;
    const language = injector.get(DeviceLanguage);
    injector.get(Account).watchToken();
    injector.get(LazyCode).watchNavigation();
    setTimeout(() => void injector.get(Connectivity).watchNetwork());
    void this.afterFirstScreen();
    // Saved messages arrive at once, and waiting for them keeps the refreshes behind the first frame.
    if (navigator.serviceWorker?.controller || Capacitor.isNativePlatform()) await language.ready;
    await Promise.all([
      injector.get(Account).restore(),
      injector.get(Clock).restore(),
      injector.get(CurrentForum).restore(),
    ]);
  }

  private async afterFirstScreen(): Promise<void> {
    const { injector } = this;
    await firstValueFrom(injector.get(Router).events.pipe(filter((event) => event instanceof NavigationEnd)));
    await delay(0);
    await firstValueFrom(
      toObservable(injector.get(Sync).loading, { injector }).pipe(filter((busy) => !busy)),
    );
    await delay(SETTLE_MS);
    await loadPart('app').catch(() => undefined);
    injector.get(FirstScreen).markShown();
    injector.get(Lifecycles).start('boot');
  }
}
