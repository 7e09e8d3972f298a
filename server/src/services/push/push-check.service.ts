import { OneSignal } from '../../lib/vendors/onesignal';
import { PermanentFailure } from '../../lib/outbox/job';
import type { Finding } from '../../types/finding';
import { fail, ok } from '../../utils/operations/findings';
import type { Settings } from '../../types/settings';

async function checkOneSignal({ oneSignal, pushTimeout }: Settings): Promise<Finding> {
  if (!oneSignal) return ok('OneSignal is off. The native apps need ONESIGNAL_APP_ID and ONESIGNAL_API_KEY.');
  try {
    await new OneSignal(oneSignal, pushTimeout).check();
    return ok('OneSignal accepts the key.');
  } catch (error) {
    const mend =
      error instanceof PermanentFailure
        ? 'Check ONESIGNAL_APP_ID and ONESIGNAL_API_KEY.'
        : 'Try again, or check the firewall and ONESIGNAL_API_URL.';
    return fail(`${(error as Error).message.replace(/\s+/g, ' ')}. ${mend}`);
  }
}

/** For `conference doctor`. It sends no push. */
export async function checkPush(settings: Settings): Promise<Finding[]> {
  return [
    ok(`Web Push needs outgoing HTTPS to ${settings.webPushHosts.join(', ')}.`),
    await checkOneSignal(settings),
  ];
}
