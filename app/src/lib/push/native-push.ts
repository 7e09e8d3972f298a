import { inject, Injectable } from '@angular/core';
import type { PushDevice } from '@core/types/api/push';
import { ANDROID_PUSH_CHANNEL } from '@core/types/limits/push';
import type { OneSignalPlugin } from 'onesignal-cordova-plugin';
import { Subject } from 'rxjs';
import type { PushChannel } from '../../types/push-channel';
import { ownPath } from '../../utils/navigation/own-path';
import { Credentials } from '../net/credentials';
import { CurrentForum } from '../data/current-forum';
import { Navigation } from '../navigation/navigation';
import { Notifications } from '../device/notifications';

/** OneSignal. Its plugin throws in a browser, so only the native apps load it. */
@Injectable({ providedIn: 'root' })
export class NativePush implements PushChannel {
  private readonly config = inject(CurrentForum).config.value;
  private readonly user = inject(Credentials).user;
  private readonly navigation = inject(Navigation);
  private readonly notifications = inject(Notifications);
  private started?: Promise<OneSignalPlugin>;
  private alias?: string;

  /** The device got or lost its push token. */
  readonly changed = new Subject<void>();

  async connect(allowed: boolean): Promise<PushDevice | null> {
    const oneSignal = await this.plugin();
    const alias = this.user()?.pushAlias;
    if (!oneSignal || !alias) return null;
    // Never the user's id: whoever logs in with an id gets its pushes, and ids are public.
    if (alias !== this.alias) oneSignal.login((this.alias = alias));
    if (!allowed) return null;

    await this.notifications.createChannel(ANDROID_PUSH_CHANNEL, 'notifications.newsChannel');
    // Asks nothing, as it is allowed already; but OneSignal would not notice until the next launch.
    await oneSignal.Notifications.requestPermission(false);
    const subscription = oneSignal.User.pushSubscription;
    return (await subscription.getOptedInAsync()) && (await subscription.getTokenAsync())
      ? { channel: 'native' }
      : null;
  }

  async disconnect(): Promise<void> {
    const oneSignal = await this.plugin();
    oneSignal?.logout();
    oneSignal?.Notifications.clearAll();
  }

  private plugin(): Promise<OneSignalPlugin> | undefined {
    const appId = this.config()?.oneSignalAppId;
    return appId ? (this.started ??= this.start(appId)) : undefined;
  }

  private async start(appId: string): Promise<OneSignalPlugin> {
    // The CommonJS build's default export differs between bundlers; the global that it sets does not.
    await import('onesignal-cordova-plugin');
    const oneSignal = (window as unknown as { plugins: { OneSignal: OneSignalPlugin } }).plugins.OneSignal;
    oneSignal.initialize(appId);
    oneSignal.Notifications.addEventListener('click', ({ notification }) => {
      const { path } = (notification.additionalData ?? {}) as { path?: string };
      if (path) void this.navigation.open(ownPath(path));
    });
    oneSignal.User.pushSubscription.addEventListener('change', () => this.changed.next());
    return oneSignal;
  }
}
