import { toIso } from '@core/utils/time/forum-time';
import type { Context } from '../../lib/runtime/context';
import type { FileAnswer } from '../../lib/http/answers';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import { spend } from '../account/counters.service';
import { deleteAccount } from '../account/profile.service';
import { getForum } from '../forum/forum.service';
import { requireMayLeave } from '../registration/list-changes.service';
import { listBlocked } from '../directory/blocks.service';
import { refreshConnections } from '../directory/connection-news.service';
import { otherOf, selectConnectionsOf } from '../directory/connections.queries';
import { listConnections } from '../directory/connections.service';
import { getPerson } from '../directory/persons.service';
import { clearHandledReports, selectReportsBy } from '../directory/reports.queries';

export async function exportMyData(ctx: Context, actor: Actor): Promise<FileAnswer> {
  const now = ctx.clock.now();
  await ctx.write((tx) => spend(ctx, tx, 'exports', actor));
  const data = { forum: (await getForum(ctx)).name, exportedAt: toIso(now) };
  for (const feature of ctx.features) Object.assign(data, await feature.exportPerson?.(ctx, actor.id));
  return { content: Buffer.from(JSON.stringify(data, null, 2)), fileName: 'my-data.json' };
}

export function deleteMyAccount(ctx: Context, actor: Actor): Promise<void> {
  return ctx.write(async (tx) => {
    await requireMayLeave(tx, actor.email);
    await deleteAccount(ctx, tx, actor.id);
  });
}

/** This feature's own sections. Reports about the person are left out, since they would name who reported. */
export async function exportPeopleData(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  const me = await getPerson(ctx.db, userId);
  const connections = await listConnections(ctx, me);
  return {
    connections: connections.map(({ person, fromUserId, state, createdAt, respondedAt }) => ({
      with: person.displayName,
      askedByMe: fromUserId === userId,
      ...{ state, createdAt, respondedAt },
    })),
    blockedPeople: await listBlocked(ctx.db, me),
    reportsOfPeople: (await selectReportsBy(ctx.db, userId)).map(({ reason, note, createdAt }) => ({
      ...{ reason, note },
      createdAt: toIso(createdAt),
    })),
  };
}

export async function erasePeopleData(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const others = (await selectConnectionsOf(tx, userId)).map((row) => otherOf(row, userId));
  refreshConnections(ctx, tx, others);
  await clearHandledReports(tx, userId);
}
