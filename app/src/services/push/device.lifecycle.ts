import { inject, Injectable, Injector } from '@angular/core';
import { toObservable } from '@angular/core/rxjs-interop';
import { Capacitor } from '@capacitor/core';
import { NATIVE_LINK_PATHS } from '@core/utils/access/app-links';
import { filter, firstValueFrom } from 'rxjs';
import { ApiError } from '../../lib/net/api-error';
import { startBugsnag } from '../../lib/startup/bugsnag';
import { CrashReports } from '../../lib/startup/crash-reports';
import { Credentials } from '../../lib/net/credentials';
import { CurrentForum } from '../../lib/data/current-forum';
import { LazyCode } from '../../lib/startup/lazy-code';
import { Navigation } from '../../lib/navigation/navigation';
import { serverAddress } from '../../lib/net/server-address';
import type { Lifecycle } from '../../types/feature';
import { UsedLinks } from './used-links.service';

/** Screens with nothing behind them. */
const FIRST_SCREENS = ['/agenda', '/sign-in', '/welcome'];

/** What the device does for anyone, signed in or not: crash reports, and in the native apps links and Back. */
@Injectable({ providedIn: 'root' })
export class DeviceLifecycle implements Lifecycle {
  private readonly injector = inject(Injector);
  private readonly navigation = inject(Navigation);
  private readonly usedLinks = inject(UsedLinks);
  private readonly user = inject(Credentials).user;
  private readonly config = inject(CurrentForum).config.value;

  async start(): Promise<void> {
    await Promise.all([this.reportCrashes(), Capacitor.isNativePlatform() && this.joinSystem()]);
  }

  private async reportCrashes(): Promise<void> {
    const { injector } = this;
    const configs = toObservable(this.config, { injector }).pipe(filter((config) => !!config?.bugsnagApiKey));
    const config = await firstValueFrom(configs, { defaultValue: undefined });
    if (!config?.bugsnagApiKey) return;
    const options = {
      apiKey: config.bugsnagApiKey,
      appVersion: config.version,
      userId: (): string | undefined => this.user()?.id,
    };
    const report = await injector.get(LazyCode).load(() => startBugsnag(options));
    injector.get(CrashReports).errors.subscribe((error) => {
      // A bad network is no crash. Anything but an Error would be sent whole, with whatever it holds.
      if (error instanceof ApiError && error.temporary) return;
      report?.(error instanceof Error ? error : new Error(String(error)));
    });
  }

  private async joinSystem(): Promise<void> {
    const native = await import('../../lib/device/native-app');
    native.onBack(() => this.goBack(native.leaveApp));
    await Promise.all([native.onLink((url) => void this.openLink(url)), native.styleStatusBar()]);
  }

  /** Any app on the phone can hand over any address, so only the forum's own screens open. */
  private async openLink(link: URL): Promise<void> {
    const { origin, pathname, search, hash } = link;
    const ours = origin === (serverAddress || location.origin);
    if (!ours || !NATIVE_LINK_PATHS.some((path) => pathname.startsWith(path))) return;
    if (await this.usedLinks.admit(link)) await this.navigation.open(pathname + search + hash);
  }

  private goBack(leave: () => Promise<void>): Promise<unknown> {
    const [path = ''] = this.navigation.url().split(/[?#]/);
    if (FIRST_SCREENS.includes(path)) return leave();
    return path === `/${this.navigation.tab()}` ? this.navigation.open('/agenda') : this.navigation.back();
  }
}
