import { DAY } from '@core/types/limits';
import { appLinks } from '@core/utils/app-links';
import type { Context } from '../../lib/context';
import { count, type Rate } from '../../lib/db/rate-counters';
import type { Tx } from '../../types/database';
import { queueNotice } from '../push/push.service';

/** Withdrawing a request and sending it again must not be a way to ring someone's phone. */
const ALERTS_PER_PAIR: Rate = { limit: 1, window: DAY };

// Pushes pass through a vendor and show on locked screens, so they name nobody.
const PUSHES = {
  requested: { title: 'New connection request', body: 'Someone at the forum would like to connect.' },
  accepted: { title: 'You have a new connection', body: 'Your request was accepted.' },
};

/** Makes these people's open apps reload their connections. */
export function refreshConnections(ctx: Context, tx: Tx, userIds: string[]): void {
  tx.afterCommit(() => ctx.realtime.toUsers(userIds, 'connections:changed', { news: null }));
}

/** Tells `otherId` what `actorId` did, by socket and by push. */
export async function tellOfConnection(
  ctx: Context,
  tx: Tx,
  news: keyof typeof PUSHES,
  actorId: string,
  otherId: string,
): Promise<void> {
  const key = `connection-${news}:${actorId}:${otherId}`;
  if (await count(tx, key, ALERTS_PER_PAIR, ctx.clock.now())) {
    return refreshConnections(ctx, tx, [actorId, otherId]);
  }
  refreshConnections(ctx, tx, [actorId]);
  tx.afterCommit(() => ctx.realtime.toUsers([otherId], 'connections:changed', { news }));
  const path = news === 'requested' ? appLinks.connectionRequests() : appLinks.person(actorId);
  await queueNotice(ctx, tx, {
    kind: 'personal',
    userIds: [otherId],
    senderId: actorId,
    ...PUSHES[news],
    path,
  });
}
