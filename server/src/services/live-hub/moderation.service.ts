import { inLiveWindow } from '@core/guards/live-window';
import type { ModerationView, ModerationQueue } from '@core/types/api/moderation';
import { LIVE_LIMITS } from '@core/types/limits/live';
import { toIso } from '@core/utils/time/forum-time';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import { chatModeration, countToReview, queuedMessages } from '../chat/chat-reads.service';
import { allPolls } from '../polls/poll-reads.service';
import { countPending, oldestPending } from '../questions/question-reads.service';
import {
  moderatedSession,
  selectLiveSessions,
  selectRecentSessionIds,
} from '../live-session/live-sessions.service';
import { watchers } from './watchers.service';

export async function getModerationView(
  ctx: Context,
  actor: Actor,
  sessionId: string,
): Promise<ModerationView> {
  await moderatedSession(ctx, actor, sessionId);
  return { polls: await allPolls(ctx, sessionId), ...(await chatModeration(ctx.db, sessionId)) };
}

/** For organisers only: its questions name their anonymous authors. */
export async function getQueue(ctx: Context): Promise<ModerationQueue> {
  const { db } = ctx;
  const now = ctx.clock.now();
  const [recentIds, pending, toReview, questions, messages] = await Promise.all([
    selectRecentSessionIds(db, now),
    countPending(db),
    countToReview(db),
    oldestPending(db, LIVE_LIMITS.queueItems),
    queuedMessages(db),
  ]);
  const candidates = await selectLiveSessions(db, [
    ...new Set([...recentIds, ...pending.keys(), ...toReview.keys()]),
  ]);
  const sessions = candidates
    .sort((a, b) => a.start - b.start || a.title.localeCompare(b.title))
    .map((session) => ({
      ...{ id: session.id, title: session.title, start: toIso(session.start) },
      live: inLiveWindow(session, now),
      watched: watchers(ctx).isWatched(session.id),
      pendingQuestions: pending.get(session.id) ?? 0,
      messagesToReview: toReview.get(session.id) ?? 0,
    }))
    .filter(
      ({ live, pendingQuestions, messagesToReview }) => live || pendingQuestions + messagesToReview > 0,
    );
  return { sessions, questions, messages };
}
