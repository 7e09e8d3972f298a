import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import { listBlocked } from './blocks.service';
import { refreshConnections } from './connection-news.service';
import { otherOf, selectConnectionsOf } from './connections.queries';
import { listConnections } from './connections.service';
import { getPerson } from './persons.service';
import { limitPrintsToDoors } from './printed-badges.queries';
import { clearHandledReports } from './reports.queries';

export async function exportContacts(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  const me = await getPerson(ctx.db, userId);
  const connections = await listConnections(ctx, me);
  return {
    connections: connections.map(({ person, fromUserId, state, createdAt, respondedAt }) => ({
      with: person.displayName,
      askedByMe: fromUserId === userId,
      ...{ state, createdAt, respondedAt },
    })),
    blockedPeople: await listBlocked(ctx.db, me),
  };
}

export async function leaveDirectory(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const others = (await selectConnectionsOf(tx, userId)).map((row) => otherOf(row, userId));
  refreshConnections(ctx, tx, others);
  await clearHandledReports(tx, userId);
  await limitPrintsToDoors(tx, userId);
}
