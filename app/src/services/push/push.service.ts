import { computed, effect, ErrorHandler, inject, Injectable, signal, untracked } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { merge } from 'rxjs';
import { Api } from '../../lib/net/api';
import { ApiError } from '../../lib/net/api-error';
import { Connectivity } from '../../lib/net/connectivity';
import { Credentials } from '../../lib/net/credentials';
import { CurrentForum } from '../../lib/data/current-forum';
import { DeviceCache } from '../../lib/storage/device-cache';
import { BrowserPush } from '../../lib/push/browser-push';
import { NativePush } from '../../lib/push/native-push';
import { resumed } from '../../lib/device/resumed';
import type { Lifecycle } from '../../types/feature';
import type { PushChannel } from '../../types/push-channel';
import { Reminders } from '../reminders/reminders.service';
import { wording } from '../../lib/i18n/wording';

const REGISTERED = 'push-registered';

/** Subscribes this device to pushes, and tells the server whether they reach it. */
@Injectable({ providedIn: 'root' })
export class Push implements Lifecycle {
  readonly native = Capacitor.isNativePlatform();

  private readonly api = inject(Api);
  private readonly cache = inject(DeviceCache);
  private readonly errors = inject(ErrorHandler);
  private readonly reminders = inject(Reminders);
  private readonly user = inject(Credentials).user;
  private readonly channel: PushChannel = this.native ? inject(NativePush) : inject(BrowserPush);
  private readonly registered = signal(false);
  private readonly pending = signal(0);
  /** What the server was told since this launch. */
  private told?: string;
  private work = Promise.resolve();
  private stopped = false;

  /** Pushes reach this device. */
  readonly on = computed(() => this.registered() && this.user()?.pushEnabled === true);
  readonly connecting = computed(() => this.pending() > 0);

  async start(): Promise<void> {
    const { config } = inject(CurrentForum);
    const appId = computed(() => config.value()?.oneSignalAppId);
    const alias = computed(() => this.user()?.pushAlias);
    const language = computed(() => wording().language);
    // The last known state holds until the server is in reach, so an offline start does not remind twice.
    this.work = this.cache.get<boolean>(REGISTERED).then((saved) => this.registered.set(saved ?? false));

    effect(() => this.reminders.sentByServer.set(!this.native && this.on()));
    effect(() => {
      appId();
      alias();
      // Connecting also names Android's notification channel.
      language();
      if (this.reminders.permission()) untracked(() => this.reconnect());
    });
    merge(inject(Connectivity).recovered, resumed, inject(NativePush).changed).subscribe(() =>
      this.reconnect(),
    );
    await this.work;
  }

  /** The server deletes its record of the device when the token is revoked. */
  afterSignOut(): Promise<void> {
    this.stopped = true;
    return this.channel.disconnect();
  }

  private reconnect(): void {
    this.pending.update((count) => count + 1);
    this.work = this.work
      .then(() => this.connect())
      .catch((error: unknown) => {
        if (!(error instanceof ApiError)) this.errors.handleError(error);
        else if (error.code === 'invalid') return this.note(false);
        return undefined;
      })
      .finally(() => this.pending.update((count) => count - 1));
  }

  private async connect(): Promise<void> {
    const permission = this.reminders.permission();
    if (this.stopped || !permission) return;
    const device = await this.channel.connect(permission === 'granted');
    const news = JSON.stringify(device);
    if (this.stopped || news === this.told) return;
    if (device) await this.api.call('PUT /push/device', { body: device });
    else if (this.registered()) await this.api.call('DELETE /push/device');
    this.told = news;
    await this.note(device !== null);
  }

  private note(registered: boolean): Promise<void> {
    this.registered.set(registered);
    return this.cache.set(REGISTERED, registered);
  }
}
