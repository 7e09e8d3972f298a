import type { LiveSnapshot, MyLive } from '@core/types/api/live';
import { perContext, type Context } from '../../lib/runtime/context';
import { JsonAnswer } from '../../lib/http/answers';
import { SharedReads } from '../../lib/concurrency/shared-reads';
import type { Actor } from '../../types/actor';
import { catchUp, chatOf } from '../chat/chat-reads.service';
import { publicPolls, votesOf } from '../polls/poll-reads.service';
import { publicQuestions, questionsOf } from '../questions/question-reads.service';
import { isModerator, readLiveSettings, visibleSession } from '../live-session/live-sessions.service';

/** A long catch-up is most of a megabyte, and callers choose the cursor. */
const KEPT_SNAPSHOTS = 64;

async function readSnapshot(ctx: Context, sessionId: string, since?: number): Promise<LiveSnapshot> {
  const { settings, chatRev } = await readLiveSettings(ctx.db, sessionId);
  const [polls, questions, chat] = await Promise.all([
    publicPolls(ctx, sessionId),
    publicQuestions(ctx, sessionId),
    catchUp(ctx.db, sessionId, chatRev, since),
  ]);
  return { ...settings, polls, questions, chat };
}

/** Devices that disconnected together have the same cursor, so they share one cached, compressed answer. */
const snapshots = perContext(
  (ctx) =>
    new SharedReads(
      ctx,
      async (key) => {
        const [sessionId = '', since] = key.split(' ');
        return new JsonAnswer(await readSnapshot(ctx, sessionId, since ? Number(since) : undefined), false);
      },
      KEPT_SNAPSHOTS,
    ),
);

export const dropSnapshots = (ctx: Context, sessionId: string): void => snapshots(ctx).clear(`${sessionId} `);

export async function getSnapshot(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  since?: number,
): Promise<JsonAnswer> {
  await visibleSession(ctx, actor, sessionId);
  return snapshots(ctx).get(`${sessionId} ${since ?? ''}`);
}

export async function getMyLive(ctx: Context, actor: Actor, sessionId: string): Promise<MyLive> {
  await visibleSession(ctx, actor, sessionId);
  const [moderator, votes, questions, chat] = await Promise.all([
    isModerator(ctx, actor, sessionId),
    votesOf(ctx, sessionId, actor.id),
    questionsOf(ctx, sessionId, actor.id),
    chatOf(ctx, sessionId, actor.id),
  ]);
  return { moderator, votes, ...questions, ...chat };
}
