import { ANYONE, mayBeNotified, maySeeSession } from '@core/guards/session-visibility';
import type { ServerEvents } from '@core/types/events';
import type { UserSocket } from '../../lib/realtime/realtime';
import type { Context } from '../../lib/runtime/context';
import type { Db, Tx } from '../../types/database';
import { idsOf } from '../../utils/collections/patches';
import { refreshSpread } from '../sync/changes.service';
import { selectOrganiserIds, selectRules } from './visibility.queries';
import { currentRules, factsOf, onVisibilityChanged, viewerOf } from './visibility.service';

type SessionsEvent = Parameters<ServerEvents['session:changed']>[0];

/**
 * Gives a filter that keeps the sockets of those who see a session. It costs no query, and for a session
 * that everyone sees it does not go through the sockets.
 */
export async function audienceOf(
  ctx: Context,
  sessionId: string,
): Promise<(sockets: UserSocket[]) => UserSocket[]> {
  const rules = await currentRules(ctx);
  const facts = factsOf(rules, sessionId);
  if (maySeeSession(ANYONE, facts)) return (sockets) => sockets;
  return (sockets) => sockets.filter(({ data }) => maySeeSession(viewerOf(rules, data.actor), facts));
}

/** Keeps the pairs in which the person may get a push or mail about the session. In a write, pass its transaction. */
export async function notifiable<Pair extends { sessionId: string; userId: string }>(
  db: Db,
  pairs: Pair[],
): Promise<Pair[]> {
  if (pairs.length === 0) return pairs;
  const rules = await selectRules(db);
  return pairs.filter(({ sessionId }) => mayBeNotified(ANYONE, factsOf(rules, sessionId)));
}

/** Tells open apps to refresh when the sessions that they may see could have changed. */
export function announceViewChanges(ctx: Context): void {
  onVisibilityChanged(ctx, () =>
    ctx.realtime.toEveryoneHere(['view:changed', { spreadMs: refreshSpread(ctx) }]),
  );
}

/** Sends changed rows, after the commit, to those who see them. The rules are read in the transaction. */
export async function emitSessions(ctx: Context, tx: Tx, event: SessionsEvent): Promise<void> {
  const rules = await selectRules(tx);
  const ids = [...idsOf(event.sessions), ...event.removed];
  if (ids.every((id) => maySeeSession(ANYONE, factsOf(rules, id)))) {
    tx.afterCommit(() => ctx.realtime.io.emit('session:changed', event));
    return;
  }
  const organisers = await selectOrganiserIds(tx);
  tx.afterCommit(() => ctx.realtime.toUsers(organisers, 'session:changed', event));
}
