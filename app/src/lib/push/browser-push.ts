import { inject, Injectable } from '@angular/core';
import type { PushDevice } from '@core/types/api/push';
import type { PushChannel } from '../../types/push-channel';
import { Api } from '../net/api';

const supported = (): boolean => 'serviceWorker' in navigator && 'PushManager' in window;

const bytesOf = (base64url: string): Uint8Array<ArrayBuffer> =>
  Uint8Array.from(atob(base64url.replaceAll('-', '+').replaceAll('_', '/')), (byte) => byte.charCodeAt(0));

/** Web Push. The service worker shows each push, and opens its screen on a tap. */
@Injectable({ providedIn: 'root' })
export class BrowserPush implements PushChannel {
  private readonly api = inject(Api);

  async connect(allowed: boolean): Promise<PushDevice | null> {
    if (!allowed || !supported()) return null;
    const { pushManager } = await navigator.serviceWorker.ready;
    const applicationServerKey = bytesOf((await this.api.call('GET /push/key')).publicKey);

    // Next year's forum at the same address has another key.
    const earlier = await pushManager.getSubscription();
    const earlierKey = new Uint8Array(earlier?.options.applicationServerKey ?? new ArrayBuffer(0));
    if (String(earlierKey) !== String(applicationServerKey)) await earlier?.unsubscribe();

    // Private windows, and browsers built without a push service, refuse.
    const subscription = await pushManager
      .subscribe({ userVisibleOnly: true, applicationServerKey })
      .catch(() => null);
    const { endpoint, keys: { p256dh, auth } = {} } = subscription?.toJSON() ?? {};
    return endpoint && p256dh && auth ? { channel: 'web', endpoint, keys: { p256dh, auth } } : null;
  }

  async disconnect(): Promise<void> {
    const registration = supported() ? await navigator.serviceWorker.getRegistration() : undefined;
    if (!registration?.active) return;
    for (const shown of await registration.getNotifications()) shown.close();
    await (await registration.pushManager.getSubscription())?.unsubscribe();
  }
}
