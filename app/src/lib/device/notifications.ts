import { Injectable, signal } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import type { LocalNotificationsPlugin } from '@capacitor/local-notifications';
import type { PlainKey } from '@core/types/messages/phrase';
import type { Alarm, NotificationPermission } from '../../types/reminder';
import { loadPart, t } from '../i18n/wording';
import { isAndroid, isMobileSafari } from './platform';

/** Android freezes a channel's settings once it is made, so other settings need a new id. */
const CHANNEL = 'reminders-2';
/** Made by 1.0.0, without vibration. */
const RETIRED_CHANNEL = 'reminders';
const HIGH_IMPORTANCE = 4;

type Extra = Partial<Pick<Alarm, 'source' | 'path'>> | null | undefined;

/** The plugin is a proxy that answers `then`, so it must never be a promise's value. */
const withPlugin = <Result>(use: (plugin: LocalNotificationsPlugin) => Promise<Result>): Promise<Result> =>
  import('@capacitor/local-notifications').then(({ LocalNotifications }) => use(LocalNotifications));

/** Android 7 has no channels, and needs none. */
function unlessNoChannels(error: { code?: string }): void {
  if (error.code !== 'UNAVAILABLE') throw error as Error;
}

/** The plugin takes phones' browsers for unsupported, though they show pushes once they are allowed to. */
async function inBrowser(read: () => string | Promise<string>): Promise<{ display: string }> {
  const permission = await read();
  return { display: permission === 'default' ? 'prompt' : permission };
}

/** The device's scheduled notifications. In a browser they are timers, which end with the page. */
@Injectable({ providedIn: 'root' })
export class Notifications {
  private readonly native = Capacitor.isNativePlatform();
  private readonly android = Capacitor.getPlatform() === 'android';
  private readonly allowed = signal<NotificationPermission | undefined>(undefined);
  private readonly punctual = signal(true);

  /** False in a phone's browser, which shows only pushes. */
  readonly canSchedule = this.native || !(isAndroid() || isMobileSafari());
  /** `undefined` until the first `check()`. */
  readonly permission = this.allowed.asReadonly();
  /** False on an Android phone that may deliver alarms up to an hour late. */
  readonly exact = this.punctual.asReadonly();

  /** Reads the permissions again; people change them in the system's settings. */
  async check(): Promise<void> {
    if (this.android) {
      const setting = await withPlugin((plugin) => plugin.checkExactNotificationSetting()).catch(
        () => undefined,
      );
      this.punctual.set(setting?.exact_alarm === 'granted');
    }
    await this.note(
      this.native
        ? withPlugin((plugin) => plugin.checkPermissions())
        : inBrowser(() => Notification.permission),
    );
  }

  /** Shows the system's question. Call it from a tap. */
  request(): Promise<void> {
    return this.note(
      this.native
        ? withPlugin((plugin) => plugin.requestPermissions())
        : inBrowser(() => Notification.requestPermission()),
    );
  }

  /** Opens Android's "Alarms & reminders" setting. */
  async requestExact(): Promise<void> {
    await withPlugin((plugin) => plugin.changeExactNotificationSetting());
    await this.check();
  }

  /** On Android this includes those that have fired, and does not prove that an alarm is set. */
  async pending(): Promise<{ id: number; source?: string }[]> {
    const { notifications } = await withPlugin((plugin) => plugin.getPending());
    return notifications.map(({ id, extra }) => ({ id, source: (extra as Extra)?.source }));
  }

  /** On Android, makes a channel whose notifications sound, vibrate and show a banner, or renames it. */
  async createChannel(id: string, name: PlainKey): Promise<void> {
    if (!this.android) return;
    await loadPart('app');
    const channel = { id, name: t(name), importance: HIGH_IMPORTANCE, vibration: true } as const;
    await withPlugin((plugin) => plugin.createChannel(channel)).catch(unlessNoChannels);
  }

  /** Only with permission and for future times: the plugin would ask by itself, and fires past ones at once. */
  async schedule(alarms: Alarm[]): Promise<void> {
    if (alarms.length === 0 || !this.canSchedule) return;
    await this.createChannel(CHANNEL, 'notifications.reminders');
    const notifications = alarms.map(({ id, at, title, body, source, path }) => ({
      ...{ id, title, body },
      schedule: { at: new Date(at), allowWhileIdle: true },
      extra: { source, path },
      // Without a sound, iOS is silent. A name that is no file gives the system's own.
      sound: 'default',
      // Gives Android 7 its banner.
      foreground: true,
      // Asking for an exact alarm that is not allowed opens the system's settings.
      ...(this.android && { channelId: CHANNEL, isExactNotification: this.punctual() }),
    }));
    await withPlugin((plugin) => plugin.schedule({ notifications }));
    if (this.android)
      await withPlugin((plugin) => plugin.deleteChannel({ id: RETIRED_CHANNEL })).catch(unlessNoChannels);
  }

  async cancel(ids: number[]): Promise<void> {
    if (ids.length > 0)
      await withPlugin((plugin) => plugin.cancel({ notifications: ids.map((id) => ({ id })) }));
  }

  async onTap(open: (path: string) => void): Promise<void> {
    await withPlugin((plugin) =>
      plugin.addListener('localNotificationActionPerformed', ({ notification }) => {
        const path = (notification.extra as Extra)?.path;
        if (path) open(path);
      }),
    );
  }

  private async note(answer: Promise<{ display: string }>): Promise<void> {
    const display = await answer.then(
      (status) => status.display,
      () => 'unsupported',
    );
    this.allowed.set(display.startsWith('prompt') ? 'prompt' : (display as NotificationPermission));
  }
}
