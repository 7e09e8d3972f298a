import type { MyQuestion, Question } from '@core/types/api/questions';
import { notFound, type Refusal } from '@core/types/errors';
import { isPublicQuestion } from '@core/utils/live/question-order';
import { refusalOutsideWindow } from '../../guards/live-session';
import { Batches } from '../../lib/concurrency/batches';
import { SharedReads } from '../../lib/concurrency/shared-reads';
import { perContext, type Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import { groupBy } from '../../utils/collections/group-by';
import { findSession, signalLive } from '../live-session/live-sessions.service';
import { requireSeen } from '../programme/visibility.service';
import { asSeenBy } from './question-reads.service';
import {
  deleteUpvotes,
  insertUpvotes,
  selectQuestions,
  selectStandings,
  type Upvote,
} from './questions.queries';

interface Toggle {
  upvote: Upvote;
  on: boolean;
}

/** The session of each question that takes upvotes now, and the refusal for each whose session does not. */
async function judge(
  ctx: Context,
  ids: string[],
): Promise<{ open: Map<string, string>; refusals: Map<string, Refusal> }> {
  const open = new Map<string, string>();
  const refusals = new Map<string, Refusal>();
  for (const { id, sessionId } of (await selectStandings(ctx.db, ids)).filter(isPublicQuestion)) {
    const session = await findSession(ctx, sessionId);
    const refusal = session ? refusalOutsideWindow(session, ctx.clock.now()) : notFound('session');
    if (refusal) refusals.set(id, refusal);
    else open.set(id, sessionId);
  }
  return { open, refusals };
}

/** A person may have the question open on another device. */
function tellUpvoters(
  ctx: Context,
  sessionOf: Map<string, string>,
  upvotes: Upvote[],
  upvoted: boolean,
): void {
  for (const [questionId, alike] of groupBy(upvotes, (upvote) => upvote.questionId)) {
    const sessionId = sessionOf.get(questionId) as string;
    const userIds = alike.map(({ userId }) => userId);
    ctx.realtime.toUsers(userIds, 'question:upvoted', { sessionId, questionId, upvoted });
  }
}

async function storeToggles(ctx: Context, toggles: Toggle[]): Promise<(Question | Refusal)[]> {
  const { open, refusals } = await judge(ctx, [...new Set(toggles.map(({ upvote }) => upvote.questionId))]);
  const latest = new Map(toggles.map((toggle) => [toggle.upvote.userId + toggle.upvote.questionId, toggle]));
  // Sorted the same way on every node, so that two batches cannot deadlock.
  const accepted = [...latest.keys()]
    .sort()
    .map((key) => latest.get(key) as Toggle)
    .filter(({ upvote }) => open.has(upvote.questionId));
  const those = (on: boolean): Upvote[] =>
    accepted.flatMap((toggle) => (toggle.on === on ? toggle.upvote : []));
  await ctx.write(async (tx) => {
    await insertUpvotes(tx, those(true));
    await deleteUpvotes(tx, those(false));
    for (const [sessionId, ids] of groupBy([...open.keys()], (id) => open.get(id) as string)) {
      await signalLive(ctx, tx, sessionId, { upvotes: ids });
    }
  });
  for (const on of [true, false]) tellUpvoters(ctx, open, those(on), on);
  const counted = (await selectQuestions(ctx.db, [...open.keys()])).filter(isPublicQuestion);
  const byId = new Map(counted.map((question) => [question.id, question]));
  return toggles.map(
    ({ upvote: { questionId } }) => byId.get(questionId) ?? refusals.get(questionId) ?? notFound('question'),
  );
}

const tallies = perContext(
  (ctx) => new Batches<Toggle, Question>((_, toggles) => storeToggles(ctx, toggles)),
);

/** A question never moves to another session. */
const sessionIds = perContext(
  (ctx) =>
    new SharedReads(ctx, async (id) => {
      const [question] = await selectStandings(ctx.db, [id]);
      if (!question) throw notFound('question');
      return question.sessionId;
    }),
);

/** Upvotes of all questions are committed in shared batches. Repeating an upvote changes nothing. */
export async function setUpvote(
  ctx: Context,
  actor: Actor,
  questionId: string,
  on: boolean,
): Promise<MyQuestion> {
  await requireSeen(ctx, actor, await sessionIds(ctx).get(questionId), 'question');
  return asSeenBy(actor, await tallies(ctx).add('all', { upvote: { questionId, userId: actor.id }, on }), on);
}
