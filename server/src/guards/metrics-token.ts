import { Refusal } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { hashSecret } from '../lib/crypto/ids';

/** Hashes are compared, so the time taken says nothing of the token. */
export function requireMetricsToken(authorization: string | undefined, token: string): void {
  if (hashSecret(authorization ?? '') !== hashSecret(`Bearer ${token}`)) {
    throw new Refusal(401, 'unauthorized', phrase('refusal.metricsToken'));
  }
}
