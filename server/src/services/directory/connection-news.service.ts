import { appLinks } from '@core/utils/access/app-links';
import { phrase } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import { countUse } from '../account/counters.service';
import { queueNotice } from '../push/push.service';
import { getPerson } from './persons.service';

// Pushes pass through a vendor and show on locked screens, so they name nobody.
const PUSHES = {
  requested: { title: phrase('push.connectionRequested'), body: phrase('push.connectionRequestedBody') },
  accepted: { title: phrase('push.connectionAccepted'), body: phrase('push.connectionAcceptedBody') },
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
  const pair = [await getPerson(tx, actorId), await getPerson(tx, otherId)];
  if (await countUse(ctx, tx, `connection-${news}`, ...pair)) {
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
