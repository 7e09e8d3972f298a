import { ANYONE, isAdmitted, maySeeSession } from '@core/guards/session-visibility';
import type { SessionRow } from '@core/types/api/agenda';
import type { ServerEvents } from '@core/types/events';
import { userChannel, type UserSocket } from '../../lib/realtime/realtime';
import type { Context } from '../../lib/runtime/context';
import type { Db, Tx } from '../../types/database';
import type { VisibilityRules } from '../../types/visibility';
import { groupBy } from '../../utils/collections/group-by';
import { groupsOfUsers } from '../groups/members.service';
import { admittedUsers, currentMemberships, organiserIds } from '../groups/viewers.service';
import { selectRules } from './visibility.queries';
import { currentRules, factsOf, viewerOf } from './visibility.service';
import type { WaitingPush } from '../../types/push';
import { sessionOfPush } from '../../utils/push/push-messages';

type SessionsEvent = Parameters<ServerEvents['session:changed']>[0];

interface PersonAtSession {
  sessionId: string;
  userId: string;
}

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
  const memberships = await currentMemberships(ctx);
  return (sockets) =>
    sockets.filter(({ data }) => maySeeSession(viewerOf(rules, memberships, data.actor), facts));
}

async function keepAdmitted<Pair extends PersonAtSession>(
  db: Db,
  rules: VisibilityRules,
  pairs: Pair[],
): Promise<Pair[]> {
  const asked = pairs.filter(({ sessionId }) => rules.audiences.has(sessionId)).map(({ userId }) => userId);
  if (asked.length === 0) return pairs;
  const memberships = await groupsOfUsers(db, asked);
  const organisers = new Set(await organiserIds(db));
  return pairs.filter(({ sessionId, userId: id }) => {
    const person = { id, role: organisers.has(id) ? 'organiser' : 'participant' } as const;
    return isAdmitted(viewerOf(rules, memberships, person), rules.audiences.get(sessionId));
  });
}

/** Keeps the pairs in which the session is for the person, even if it is held back. In a write, pass its transaction. */
export async function admitted<Pair extends PersonAtSession>(db: Db, pairs: Pair[]): Promise<Pair[]> {
  return pairs.length === 0 ? pairs : keepAdmitted(db, await selectRules(db), pairs);
}

/** Keeps the pairs in which the person may get a push or mail about the session. A held-back one notifies nobody. */
export async function notifiable<Pair extends PersonAtSession>(db: Db, pairs: Pair[]): Promise<Pair[]> {
  if (pairs.length === 0) return pairs;
  const rules = await selectRules(db);
  return rules.agendaPublished ? keepAdmitted(db, rules, pairs) : [];
}

export async function hiddenSessionPushes(db: Db, waiting: WaitingPush[]): Promise<WaitingPush[]> {
  const pairs = waiting.flatMap((push) => {
    const sessionId = sessionOfPush(push);
    return sessionId ? { ...push, sessionId } : [];
  });
  const kept = new Set(await admitted(db, pairs));
  return pairs.filter((pair) => !kept.has(pair));
}

/** Gives the user ids of those who see a restricted session. Sessions with the same groups share one query. */
function viewersIn(db: Db, rules: VisibilityRules): (id: string, groupIds: string[]) => Promise<Set<string>> {
  const members = new Map<string, string[]>();
  return async (id, groupIds) => {
    const key = groupIds.join();
    if (!members.has(key)) members.set(key, await admittedUsers(db, groupIds));
    const own = [...rules.ownSessions].filter(([, ids]) => ids.includes(id)).map(([userId]) => userId);
    return new Set([...(members.get(key) ?? []), ...own]);
  };
}

/**
 * Sends changed rows, after the commit, to those who see them, and removes a row from those who saw it until
 * now. `formerGroups` has the audience that each changed or removed session had before.
 */
export async function emitSessions(
  ctx: Context,
  tx: Tx,
  event: SessionsEvent,
  formerGroups: ReadonlyMap<string, string[]>,
): Promise<void> {
  const { io } = ctx.realtime;
  const rules = await selectRules(tx);
  if (!rules.agendaPublished) {
    const organisers = await organiserIds(tx);
    return tx.afterCommit(() => ctx.realtime.toUsers(organisers, 'session:changed', event));
  }
  const part = (sessions: SessionRow[], removed: string[]): SessionsEvent => ({
    ...event,
    sessions,
    removed,
  });
  const open = event.sessions.filter(({ id }) => !rules.audiences.has(id));
  const wereOpen = event.removed.filter((id) => !formerGroups.get(id)?.length);
  if (open.length + wereOpen.length > 0)
    tx.afterCommit(() => io.emit('session:changed', part(open, wereOpen)));

  const viewersOf = viewersIn(tx, rules);
  const shares = new Map<string, { shown: string[]; removed: string[] }>();
  const give = (userId: string, kind: 'shown' | 'removed', id: string): void => {
    if (!shares.has(userId)) shares.set(userId, { shown: [], removed: [] });
    shares.get(userId)?.[kind].push(id);
  };
  for (const { id, groupIds = [] } of event.sessions.filter((row) => !open.includes(row))) {
    const viewers = await viewersOf(id, groupIds);
    for (const userId of viewers) give(userId, 'shown', id);
    const former = formerGroups.get(id) ?? groupIds;
    if (former.length === 0)
      tx.afterCommit(() => io.except([...viewers].map(userChannel)).emit('session:changed', part([], [id])));
    else
      for (const userId of await viewersOf(id, former)) if (!viewers.has(userId)) give(userId, 'removed', id);
  }
  for (const id of event.removed.filter((other) => !wereOpen.includes(other)))
    for (const userId of await viewersOf(id, formerGroups.get(id) ?? [])) give(userId, 'removed', id);

  for (const alike of groupBy(shares, ([, share]) => JSON.stringify(share)).values()) {
    const { shown = [], removed = [] } = alike[0]?.[1] ?? {};
    const rows = event.sessions.filter(({ id }) => shown.includes(id));
    const userIds = alike.map(([userId]) => userId);
    tx.afterCommit(() => ctx.realtime.toUsers(userIds, 'session:changed', part(rows, removed)));
  }
}
