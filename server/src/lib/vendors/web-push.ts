import { ECDH } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { HOUR } from '@core/types/limits/common';
import { LANGUAGES } from '@core/types/messages/languages';
import type { PushMessage, WebSubscription } from '../../types/push';
import { collapseKeyOf } from '../../utils/push/push-messages';
import { hashSecret } from '../crypto/ids';
import { callVendor } from './vendor-request';

export interface VapidKeys {
  publicKey: string;
  privateKey: string;
}

const ENCODING = 'aes128gcm';
const GONE = [404, 410];
const LONGEST_TOPIC = 32;

export const generateKeys = async (): Promise<VapidKeys> => (await import('web-push')).generateVAPIDKeys();

export function isSubscriptionKey(p256dh: string): boolean {
  try {
    return ECDH.convertKey(p256dh, 'prime256v1', 'base64url').length > 0;
  } catch {
    return false;
  }
}

/** The shape that Angular's service worker shows, and opens on a tap. */
const payloadOf = ({ title, body, language, tag, path }: PushMessage): string =>
  JSON.stringify({
    notification: {
      title,
      body,
      lang: language,
      dir: language && LANGUAGES[language].direction,
      tag,
      renotify: true,
      icon: '/icons/192.png',
      data: { onActionClick: { default: { operation: 'navigateLastFocusedOrOpen', url: path } } },
    },
  });

export class WebPush {
  /**
   * Cached for each push service. A signature is valid for twelve hours, and Apple asks for at most one an
   * hour.
   */
  private readonly signatures = new LRUCache<string, string>({ max: 200, ttl: 2 * HOUR });

  constructor(
    private readonly keys: VapidKeys,
    /** How a push service reaches the operator: an https or mailto address. */
    private readonly contact: string,
    private readonly timeout: number,
  ) {}

  async send(to: WebSubscription, message: PushMessage, ttl: number): Promise<'sent' | 'gone'> {
    const { encrypt, getVapidHeaders } = await import('web-push');
    const { origin } = new URL(to.endpoint);
    if (!this.signatures.has(origin)) {
      const { publicKey, privateKey } = this.keys;
      const headers = getVapidHeaders(origin, this.contact, publicKey, privateKey, ENCODING);
      this.signatures.set(origin, headers.Authorization);
    }
    const collapseKey = collapseKeyOf(message);
    const { status } = await callVendor('The push service', to.endpoint, {
      method: 'POST',
      headers: {
        authorization: this.signatures.get(origin, { allowStale: true }) as string,
        'content-type': 'application/octet-stream',
        'content-encoding': ENCODING,
        ...(collapseKey && { topic: hashSecret(collapseKey).slice(0, LONGEST_TOPIC) }),
        urgency: 'high',
        ttl: String(ttl),
      },
      body: new Uint8Array(encrypt(to.p256dh, to.auth, payloadOf(message), ENCODING).cipherText),
      timeout: this.timeout,
      accept: GONE,
    });
    return GONE.includes(status) ? 'gone' : 'sent';
  }
}
