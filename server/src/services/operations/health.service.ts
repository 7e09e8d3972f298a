import { Refusal } from '@core/types/errors';
import { SECOND } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import { version } from '../../lib/files/package-files';
import { within } from '../../lib/concurrency/within';
import { ping } from './operations.queries';

export const HEALTHY = { status: 'ok', version } as const;

/** A node that gets no signals from the others would serve stale caches, so it is not ready either. */
export async function requireReady(ctx: Context): Promise<typeof HEALTHY> {
  const answers = await within(2 * SECOND, ping(ctx.db)).then(
    () => true,
    () => false,
  );
  if (answers && ctx.bus.connected) return HEALTHY;
  throw new Refusal(503, 'unavailable', phrase('refusal.databaseDown'), { retryAfter: 2 });
}
