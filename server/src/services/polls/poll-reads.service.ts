import type { MyPoll, Poll } from '@core/types/api/polls';
import { notFound } from '@core/types/errors';
import { Batches } from '../../lib/concurrency/batches';
import type { Outgoing } from '../../lib/realtime/broadcast';
import { perContext, type Context } from '../../lib/runtime/context';
import { SharedReads } from '../../lib/concurrency/shared-reads';
import type { Actor } from '../../types/actor';
import type { LiveChanges } from '../../types/live';
import { groupBy } from '../../utils/collections/group-by';
import { isModerator, liveChanged, visibleSession } from '../live-session/live-sessions.service';
import { selectPolls, selectVotes } from './polls.queries';

const reads = perContext((ctx) => {
  const byId = new SharedReads(ctx, async (id) => (await selectPolls(ctx.db, 'id', id))[0]);
  const bySession = new SharedReads(ctx, (id) => selectPolls(ctx.db, 'sessionId', id));
  ctx.bus.on(liveChanged, ({ sessionId, changes: { counts = [], polls = [], moderation } }) => {
    for (const id of [...counts, ...polls, ...(moderation ?? [])]) byId.drop(id);
    if (polls.length > 0 || moderation?.length) bySession.drop(sessionId);
  });
  const votes = new Batches(async (sessionId, userIds: string[]) => {
    const byUser = groupBy(await selectVotes(ctx.db, sessionId, userIds), ({ userId }) => userId);
    return userIds.map((id) =>
      Object.fromEntries((byUser.get(id) ?? []).map(({ pollId, optionId }) => [pollId, optionId])),
    );
  });
  return { byId, bySession, votes };
});

const isPublic = (poll: Poll | undefined): poll is Poll => poll !== undefined && poll.state !== 'draft';

/** Caches the recount after each batch of votes, for the voters' answers, the broadcast and other readers. */
export async function getPoll(ctx: Context, id: string): Promise<Poll> {
  const poll = await reads(ctx).byId.get(id);
  if (!poll) throw notFound('poll');
  return poll;
}

/** Drafts too. Only the open poll is counted again as votes come in. */
export async function allPolls(ctx: Context, sessionId: string): Promise<Poll[]> {
  const { byId, bySession } = reads(ctx);
  const polls = await bySession.get(sessionId);
  const open = polls.find(({ state }) => state === 'open');
  const counted = open && (await byId.get(open.id));
  return polls.map((poll) => (poll.id === counted?.id ? counted : poll));
}

export const publicPolls = async (ctx: Context, sessionId: string): Promise<Poll[]> =>
  (await allPolls(ctx, sessionId)).filter(isPublic);

/** A person's option by poll id. */
export const votesOf = (ctx: Context, sessionId: string, userId: string): Promise<Record<string, string>> =>
  reads(ctx).votes.add(sessionId, userId);

async function asSeenBy(ctx: Context, actor: Actor, sessionId: string, polls: Poll[]): Promise<MyPoll[]> {
  const shown = (await isModerator(ctx, actor, sessionId)) ? polls : polls.filter(isPublic);
  const votes = await votesOf(ctx, sessionId, actor.id);
  return shown.map((poll) => ({ ...poll, myOptionId: votes[poll.id] ?? null }));
}

export async function listPolls(ctx: Context, actor: Actor, sessionId: string): Promise<MyPoll[]> {
  await visibleSession(ctx, actor, sessionId);
  return asSeenBy(ctx, actor, sessionId, await allPolls(ctx, sessionId));
}

export async function showPoll(ctx: Context, actor: Actor, id: string): Promise<MyPoll> {
  const poll = await getPoll(ctx, id);
  await visibleSession(ctx, actor, poll.sessionId);
  const [mine] = await asSeenBy(ctx, actor, poll.sessionId, [poll]);
  if (!mine) throw notFound('poll');
  return mine;
}

export async function pollEvents(ctx: Context, sessionId: string, changes: LiveChanges): Promise<Outgoing[]> {
  const { polls: restated = [], counts = [] } = changes;
  const ids = [...new Set([...restated, ...counts])];
  const found = (await Promise.all(ids.map((id) => reads(ctx).byId.get(id)))).filter(isPublic);
  const updates = found.map(({ id, counts }): Outgoing => ['poll:update', { pollId: id, counts }]);
  if (restated.length === 0) return updates;
  const polls = found.filter(({ id }) => restated.includes(id));
  const removedIds = restated.filter((id) => !polls.some((poll) => poll.id === id));
  return [['poll:state', { sessionId, polls, removedIds }], ...updates];
}
