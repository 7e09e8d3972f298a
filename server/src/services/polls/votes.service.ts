import { myPoll, type Poll } from '@core/types/api/polls';
import { invalid, notFound, type Refusal } from '@core/types/errors';
import { SECOND } from '@core/types/limits/common';
import { toIso } from '@core/utils/time/forum-time';
import { phrase } from '@core/types/messages/phrase';
import { closed, requireLiveWindow } from '../../guards/live-session';
import { Batches } from '../../lib/concurrency/batches';
import { SharedReads } from '../../lib/concurrency/shared-reads';
import { perContext, type Context } from '../../lib/runtime/context';
import { JsonAnswer } from '../../lib/http/answers';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import { groupBy } from '../../utils/collections/group-by';
import { getSession, signalLive } from '../live-session/live-sessions.service';
import { requireSeen } from '../programme/visibility.service';
import { getPoll } from './poll-reads.service';
import {
  lockPoll,
  optionsOf,
  selectPollVotes,
  selectVotesOf,
  upsertVotes,
  type VoteRow,
} from './polls.queries';

interface Ballot {
  userId: string;
  optionId: string;
  /** When the voter chose it, by their device's idea of the server's time. */
  madeAt?: number;
}

/** How far two devices may disagree about the time. Within it, the vote that arrives last counts. */
const CLOCK_SLACK = 3 * SECOND;

/** Each voter's last choice, among these ballots and the stored votes that a late ballot would replace. */
async function lastChoices(
  tx: Tx,
  pollId: string,
  ballots: Ballot[],
  now: number,
): Promise<Map<string, VoteRow>> {
  const votes = ballots.map(({ userId, optionId, madeAt = now }) => ({
    userId,
    optionId,
    pollId,
    at: Math.min(madeAt, now),
  }));
  const late = votes.filter(({ at }) => at + CLOCK_SLACK < now).map(({ userId }) => userId);
  const stored = late.length > 0 ? await selectPollVotes(tx, pollId, late) : [];
  const choices = new Map<string, VoteRow>();
  // A stored time in the future comes from a clock that has since been corrected.
  for (const next of [...stored.filter(({ at }) => at <= now), ...votes]) {
    const held = choices.get(next.userId);
    if (!held || held.at <= next.at + CLOCK_SLACK) choices.set(next.userId, next);
  }
  return choices;
}

/** Tells each voter's devices. The device that voted needs it too, in case its HTTP answer is lost. */
function tellVoters(ctx: Context, sessionId: string, pollId: string, ballots: Iterable<Ballot>): void {
  for (const [optionId, alike] of groupBy(ballots, (ballot) => ballot.optionId)) {
    const voters = alike.map(({ userId }) => userId);
    ctx.realtime.toUsers(voters, 'poll:voted', { sessionId, pollId, optionId });
  }
}

/** Gives, for each ballot, the option that now counts for its voter. */
async function storeBallots(
  ctx: Context,
  tx: Tx,
  pollId: string,
  ballots: Ballot[],
): Promise<(Refusal | string)[]> {
  const poll = await lockPoll(tx, pollId);
  if (!poll) throw notFound('poll');
  if (poll.state !== 'open') throw closed(phrase('refusal.pollNotOpen'));
  const at = ctx.clock.now();
  requireLiveWindow(await getSession(ctx, poll.sessionId), at);

  const optionIds = new Set(optionsOf(poll).map(({ id }) => id));
  const valid = ballots.filter(({ optionId }) => optionIds.has(optionId));
  const latest = await lastChoices(tx, pollId, valid, at);
  if (latest.size > 0) {
    await upsertVotes(tx, [...latest.values()]);
    await signalLive(ctx, tx, poll.sessionId, { counts: [pollId] });
    tx.afterCommit(() => tellVoters(ctx, poll.sessionId, pollId, latest.values()));
  }
  return ballots.map(({ userId, optionId }) =>
    optionIds.has(optionId)
      ? (latest.get(userId)?.optionId ?? optionId)
      : invalid(phrase('refusal.unknownOption'), 'optionId'),
  );
}

const ballotBoxes = perContext(
  (ctx) =>
    new Batches<Ballot, string>((pollId, ballots) =>
      ctx.write((tx) => storeBallots(ctx, tx, pollId, ballots)),
    ),
);

/** Voters of one batch who chose the same option share one serialised answer, cached with the recount. */
const answers = new WeakMap<Poll, Map<string, JsonAnswer>>();

function answerFor(poll: Poll, myOptionId: string): JsonAnswer {
  const byOption = answers.get(poll) ?? new Map<string, JsonAnswer>();
  const answer = byOption.get(myOptionId) ?? new JsonAnswer(myPoll.parse({ ...poll, myOptionId }), false);
  answers.set(poll, byOption.set(myOptionId, answer));
  return answer;
}

/** A poll never moves to another session, so this outlasts the recounts. */
const sessionIds = perContext(
  (ctx) => new SharedReads(ctx, async (id) => (await getPoll(ctx, id)).sessionId),
);

/** Answers once the vote is committed, with counts that include it. */
export async function vote(
  ctx: Context,
  actor: Actor,
  pollId: string,
  choice: Omit<Ballot, 'userId'>,
): Promise<JsonAnswer> {
  await requireSeen(ctx, actor, await sessionIds(ctx).get(pollId), 'poll');
  const optionId = await ballotBoxes(ctx).add(pollId, { ...choice, userId: actor.id });
  return answerFor(await getPoll(ctx, pollId), optionId);
}

export async function exportVotes(db: Db, userId: string): Promise<object[]> {
  return (await selectVotesOf(db, userId)).map((row) => ({
    sessionId: row.sessionId,
    question: row.question,
    answer: optionsOf(row).find(({ id }) => id === row.optionId)?.text,
    at: toIso(row.at),
  }));
}

/** Deleting an account deletes its votes, so the new counts must be broadcast. */
export async function announceLostVotes(ctx: Context, tx: Tx, userId: string): Promise<void> {
  for (const { sessionId, pollId } of await selectVotesOf(tx, userId)) {
    await signalLive(ctx, tx, sessionId, { polls: [pollId] });
  }
}
