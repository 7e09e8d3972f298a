import { OneSignal } from '../../lib/onesignal';
import { PermanentFailure } from '../../lib/outbox/job';
import type { Settings } from '../../types/settings';

export interface PushFinding {
  ok: boolean;
  message: string;
}

async function checkOneSignal({ oneSignal, pushTimeout }: Settings): Promise<PushFinding> {
  if (!oneSignal) return { ok: true, message: 'OneSignal is not set up. Only the native apps need it.' };
  try {
    await new OneSignal(oneSignal, pushTimeout).check();
    return { ok: true, message: 'OneSignal accepts the app id and key.' };
  } catch (error) {
    const mend =
      error instanceof PermanentFailure
        ? 'Check ONESIGNAL_APP_ID and ONESIGNAL_API_KEY.'
        : `Check that this machine reaches ${oneSignal.apiUrl} (ONESIGNAL_API_URL).`;
    return { ok: false, message: `${(error as Error).message}. ${mend}` };
  }
}

/** For `conference doctor`. It sends no push. */
export async function checkPush(settings: Settings): Promise<PushFinding[]> {
  return [
    { ok: true, message: `Web Push needs outgoing HTTPS to ${settings.webPushHosts.join(', ')}.` },
    await checkOneSignal(settings),
  ];
}
