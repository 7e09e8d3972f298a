import type { MyQuestion, Question } from '@core/types/api/questions';
import { byUpvotes, isPublicQuestion } from '@core/utils/live/question-order';
import { Batches } from '../../lib/concurrency/batches';
import type { Outgoing } from '../../lib/realtime/broadcast';
import { perContext, type Context } from '../../lib/runtime/context';
import { SharedReads } from '../../lib/concurrency/shared-reads';
import type { Actor } from '../../types/actor';
import type { LiveChanges } from '../../types/live';
import { groupBy } from '../../utils/collections/group-by';
import { questionFor, withoutAnonymousAuthor } from '../../utils/live/question-audiences';
import { isModerator, liveChanged, visibleSession } from '../live-session/live-sessions.service';
import { selectAskedIn, selectInSession, selectQuestions, selectUpvotes } from './questions.queries';

export { countPending, selectOldestPending as oldestPending } from './questions.queries';

interface OwnQuestions {
  questions: Question[];
  upvotedIds: string[];
}

const reads = perContext((ctx) => {
  const shown = new SharedReads(ctx, async (sessionId) => {
    const questions = await selectInSession(ctx.db, sessionId, ['approved', 'answered']);
    return questions.map(withoutAnonymousAuthor).sort(byUpvotes);
  });
  ctx.bus.on(liveChanged, ({ sessionId, changes }) => {
    if (changes.questions || changes.upvotes) shown.drop(sessionId);
  });
  const own = new Batches(async (sessionId, userIds: string[]): Promise<OwnQuestions[]> => {
    const [questions, upvotes] = await Promise.all([
      selectAskedIn(ctx.db, sessionId, userIds),
      selectUpvotes(ctx.db, sessionId, userIds),
    ]);
    const asked = groupBy(questions, ({ userId }) => userId);
    const upvoted = groupBy(upvotes, ({ userId }) => userId);
    return userIds.map((id) => ({
      questions: asked.get(id) ?? [],
      upvotedIds: (upvoted.get(id) ?? []).map(({ questionId }) => questionId),
    }));
  });
  return { shown, own };
});

/** What every participant may see, most upvoted first. */
export const publicQuestions = (ctx: Context, sessionId: string): Promise<Question[]> =>
  reads(ctx).shown.get(sessionId);

export const questionsOf = (ctx: Context, sessionId: string, userId: string): Promise<OwnQuestions> =>
  reads(ctx).own.add(sessionId, userId);

export const asSeenBy = (actor: Actor, question: Question, upvoted: boolean): MyQuestion => ({
  ...questionFor(question, actor),
  mine: question.userId === actor.id,
  upvoted,
});

export async function listQuestions(ctx: Context, actor: Actor, sessionId: string): Promise<MyQuestion[]> {
  await visibleSession(ctx, actor, sessionId);
  const [others, { questions, upvotedIds }] = await Promise.all([
    (await isModerator(ctx, actor, sessionId))
      ? selectInSession(ctx.db, sessionId, ['pending', 'approved', 'hidden', 'answered'])
      : publicQuestions(ctx, sessionId),
    questionsOf(ctx, sessionId, actor.id),
  ]);
  const upvoted = new Set(upvotedIds);
  const all = new Map([...others, ...questions].map((question) => [question.id, question]));
  return [...all.values()]
    .sort(byUpvotes)
    .map((question) => asSeenBy(actor, question, upvoted.has(question.id)));
}

export type Audience = 'participants' | 'moderators' | 'organisers';

/** Each audience gets its own payload, or none if nothing changed for it. */
export async function questionEvents(
  ctx: Context,
  sessionId: string,
  { questions: open = [], privateQuestions = [], upvotes: counted = [] }: LiveChanges,
): Promise<Record<Audience, Outgoing[]>> {
  const all = [...new Set([...open, ...privateQuestions])];
  const rows = await selectQuestions(ctx.db, [...new Set([...all, ...counted])]);
  const eventFor = (ids: string[], visible: Question[]): Outgoing[] => {
    const found = new Map(visible.map((question) => [question.id, question]));
    const questions = ids.flatMap((id) => found.get(id) ?? []);
    const removedIds = ids.filter((id) => !found.delete(id));
    const upvotes = counted
      .flatMap((id) => found.get(id) ?? [])
      .map(({ id, upvoteCount }) => ({ id, upvoteCount }));
    return ids.length + upvotes.length > 0
      ? [['question:update', { sessionId, questions, removedIds, upvotes }]]
      : [];
  };
  const masked = rows.map(withoutAnonymousAuthor);
  return {
    participants: eventFor(open, masked.filter(isPublicQuestion)),
    moderators: eventFor(all, masked),
    organisers: eventFor(all, rows),
  };
}
