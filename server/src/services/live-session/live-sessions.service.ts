import type { LiveSettings } from '@core/types/api/live';
import { notFound } from '@core/types/errors';
import { moderates, requireModerator } from '../../guards/live-session';
import { IDS_PER_SIGNAL, topic } from '../../lib/realtime/bus';
import { perContext, type Context } from '../../lib/runtime/context';
import { SharedReads } from '../../lib/concurrency/shared-reads';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import type { LiveSession, LiveChanges, LivePart } from '../../types/live';
import { chunks } from '../../utils/collections/chunks';
import { usersChanged } from '../account/people-changes.service';
import { requireSeen } from '../programme/visibility.service';
import { sessionsChanged } from '../programme/session-changes.service';
import { selectLiveSessions, selectLiveSettings } from './live-sessions.queries';
import { selectModeratorEmails } from './moderators.queries';

export { selectModeratorEmails as moderatorEmails };

/** Locks a session's live settings until the transaction ends, changes any columns given, and gives the row. */
export { upsertLiveSettings as lockLiveSettings } from './live-sessions.queries';

/** Holds ids only. Each node reads the rows itself, so all send their clients what the database holds. */
export const liveChanged = topic<{ sessionId: string; changes: LiveChanges }>('live-changed');
export const moderatorsChanged = topic('moderators-changed');

export const sessionChannel = (sessionId: string): string => `live:${sessionId}`;

export async function signalLive(
  ctx: Context,
  tx: Tx,
  sessionId: string,
  changes: LiveChanges,
): Promise<void> {
  if (Object.values(changes).flat().length <= IDS_PER_SIGNAL) {
    return ctx.bus.publish(tx, liveChanged, { sessionId, changes });
  }
  for (const [part, ids] of Object.entries(changes) as [LivePart, string[]][]) {
    for (const chunk of ids.length > 0 ? chunks(ids, IDS_PER_SIGNAL) : [[]]) {
      await ctx.bus.publish(tx, liveChanged, { sessionId, changes: { [part]: chunk } });
    }
  }
}

/** Has one person's devices fetch their own part of the session again. */
export function tellPerson(ctx: Context, tx: Tx, userId: string | null, sessionId: string): void {
  if (userId) tx.afterCommit(() => ctx.realtime.toUsers([userId], 'live:me', { sessionId }));
}

export function onModeratorsChanged(ctx: Context, listener: () => void): void {
  ctx.bus.on(moderatorsChanged, listener);
  ctx.bus.on(sessionsChanged, listener);
  // A speaker who is linked or unlinked is announced as a changed person.
  ctx.bus.on(usersChanged, listener);
}

const caches = perContext((ctx) => {
  const sessions = new SharedReads(ctx, async (id) => (await selectLiveSessions(ctx.db, [id]))[0]);
  const moderators = new SharedReads(ctx, (id) => selectModeratorEmails(ctx.db, id));
  ctx.bus.on(sessionsChanged, (ids) => ids.forEach((id) => sessions.drop(id)));
  onModeratorsChanged(ctx, () => moderators.clear());
  return { sessions, moderators };
});

export const findSession = (ctx: Context, id: string): Promise<LiveSession | undefined> =>
  caches(ctx).sessions.get(id);

export async function getSession(ctx: Context, id: string): Promise<LiveSession> {
  const session = await findSession(ctx, id);
  if (!session) throw notFound('session');
  return session;
}

/** The session, if it exists for this caller. Cached, so a crowd costs no query. */
export async function visibleSession(ctx: Context, actor: Actor, id: string): Promise<LiveSession> {
  await requireSeen(ctx, actor, id);
  return getSession(ctx, id);
}

export const moderatorsOf = (ctx: Context, sessionId: string): Promise<ReadonlySet<string>> =>
  caches(ctx).moderators.get(sessionId);

export const isModerator = async (ctx: Context, actor: Actor, sessionId: string): Promise<boolean> =>
  moderates(actor, await moderatorsOf(ctx, sessionId));

export async function moderatedSession(ctx: Context, actor: Actor, id: string): Promise<LiveSession> {
  const session = await visibleSession(ctx, actor, id);
  requireModerator(actor, await moderatorsOf(ctx, id));
  return session;
}

export async function readLiveSettings(
  db: Db,
  sessionId: string,
): Promise<{ settings: LiveSettings; chatRev: number }> {
  const {
    chatPaused = 0,
    stageQuestionId = null,
    chatRev = 0,
  } = (await selectLiveSettings(db, sessionId)) ?? {};
  return { settings: { sessionId, chatPaused: chatPaused === 1, stageQuestionId }, chatRev };
}

/** Uncached reads, for the organisers' moderation queue. */
export { selectLiveSessions, selectRecentSessionIds } from './live-sessions.queries';
