import { ANDROID_PUSH_CHANNEL } from '@core/types/limits/push';
import type { PushMessage } from '../../types/push';
import type { Settings } from '../../types/settings';
import { collapseKeyOf } from '../../utils/push/push-messages';
import { callVendor, type VendorAnswer, type VendorRequest } from './vendor-request';

/** The lower of the two limits that OneSignal documents. */
export const ALIASES_PER_CALL = 2000;

export interface OneSignalBatch {
  message: PushMessage;
  aliases: string[];
  /** An idempotency key. It is stored with the batch, so that OneSignal recognises a retry. */
  idempotencyKey: string;
}

/** OneSignal reads `{{` and `{%` as template code; a zero-width space keeps them text. */
const literal = (text: string): string => text.replace(/\{(?=[{%])/g, '{\u200b');

export class OneSignal {
  constructor(
    private readonly account: NonNullable<Settings['oneSignal']>,
    private readonly timeout: number,
  ) {}

  /** Any 200 is final: it may have reached some of the aliases or none, and a retry would reach no more. */
  async send({ message, aliases, idempotencyKey }: OneSignalBatch, ttl: number): Promise<void> {
    const body = JSON.stringify({
      app_id: this.account.appId,
      target_channel: 'push',
      include_aliases: { external_id: aliases },
      // OneSignal would choose among languages by the phone's, and falls back to `en`, which it requires.
      // A batch is already in its recipients' language, so that text is the only one.
      headings: { en: literal(message.title) },
      contents: { en: literal(message.body) },
      data: { path: message.path },
      collapse_id: collapseKeyOf(message),
      existing_android_channel_id: ANDROID_PUSH_CHANNEL,
      idempotency_key: idempotencyKey,
      priority: 10,
      ttl,
    });
    await this.call('/notifications', { method: 'POST', body });
  }

  async erase(alias: string): Promise<void> {
    const path = `/apps/${this.account.appId}/users/by/external_id/${alias}`;
    await this.call(path, { method: 'DELETE', accept: [404] });
  }

  /** Checks the app id and key with a read request, which sends no notification. */
  async check(): Promise<void> {
    await this.call(`/notifications?app_id=${this.account.appId}&limit=1`, { method: 'GET' });
  }

  private call(path: string, request: Omit<VendorRequest, 'timeout'>): Promise<VendorAnswer> {
    const headers = { authorization: `Key ${this.account.apiKey}`, 'content-type': 'application/json' };
    return callVendor('OneSignal', this.account.apiUrl + path, {
      ...request,
      headers,
      timeout: this.timeout,
    });
  }
}
