import type { PushDevice } from '@core/types/api/push';
import { invalid } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import { takeLock } from '../../lib/db/meta';
import { isSubscriptionKey } from '../../lib/vendors/web-push';
import type { Actor } from '../../types/actor';
import type { WebSubscription } from '../../types/push';
import { isPushService } from '../../utils/push/push-hosts';
import { deleteDevice, saveDevice } from './devices.queries';

const NO_SUBSCRIPTION = { endpoint: null, p256dh: null, auth: null };

function readSubscription(
  ctx: Context,
  { endpoint, keys }: PushDevice & { channel: 'web' },
): WebSubscription {
  if (!isPushService(endpoint, ctx.settings.webPushHosts) || !/^[!-~]+$/.test(endpoint)) {
    throw invalid(phrase('refusal.pushService'), 'endpoint');
  }
  if (!isSubscriptionKey(keys.p256dh)) throw invalid(phrase('validation.pushKey'), 'keys');
  return { endpoint, p256dh: keys.p256dh.replaceAll('=', ''), auth: keys.auth.replaceAll('=', '') };
}

export function registerDevice(ctx: Context, actor: Actor, device: PushDevice): Promise<void> {
  const subscription = device.channel === 'web' ? readSubscription(ctx, device) : NO_SUBSCRIPTION;
  return ctx.write(async (tx) => {
    // Two tokens may register one endpoint at once. Locking by its last character keeps contention low.
    await takeLock(tx, `push-device:${subscription.endpoint?.at(-1) ?? actor.id.at(-1)}`);
    await saveDevice(tx, { tokenHash: actor.tokenHash, userId: actor.id, ...subscription });
  });
}

export const forgetDevice = (ctx: Context, actor: Actor): Promise<void> =>
  ctx.write((tx) => deleteDevice(tx, actor.tokenHash));
