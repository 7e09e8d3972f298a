import type { Question, QuestionReview } from '@core/types/api/questions';
import { conflict, forbidden, notFound } from '@core/types/errors';
import { isPublicQuestion } from '@core/utils/live/question-order';
import { phrase } from '@core/types/messages/phrase';
import { requireAsSeen } from '../../guards/moderation';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import { groupBy } from '../../utils/collections/group-by';
import { questionFor } from '../../utils/live/question-audiences';
import {
  lockLiveSettings,
  moderatedSession,
  signalLive,
  tellPerson,
} from '../live-session/live-sessions.service';
import {
  deleteQuestionRow,
  selectAskedBy,
  selectQuestions,
  selectUpvotedBy,
  updateState,
} from './questions.queries';

export async function getQuestion(db: Db, id: string): Promise<Question> {
  const [question] = await selectQuestions(db, [id]);
  if (!question) throw notFound('question');
  return question;
}

/** Every change of state locks the live settings first, so that only approved questions can be on stage. */
export async function moveQuestion(
  ctx: Context,
  tx: Tx,
  sessionId: string,
  id: string,
  { state, seenState }: QuestionReview,
): Promise<Question> {
  const { stageQuestionId } = await lockLiveSettings(tx, sessionId);
  const before = await getQuestion(tx, id);
  if (before.sessionId !== sessionId) throw notFound('question');
  if (before.state === state) return before;
  requireAsSeen('question', { seen: seenState, current: before.state });
  const after = { ...before, state };
  await updateState(tx, id, state);
  const leavesStage = stageQuestionId === id;
  if (leavesStage) await lockLiveSettings(tx, sessionId, { stageQuestionId: null });
  await signalLive(ctx, tx, sessionId, {
    [isPublicQuestion(before) || isPublicQuestion(after) ? 'questions' : 'privateQuestions']: [id],
    ...(leavesStage && { settings: [] }),
  });
  tellPerson(ctx, tx, before.userId, sessionId);
  return after;
}

export async function reviewQuestion(
  ctx: Context,
  actor: Actor,
  id: string,
  review: QuestionReview,
): Promise<Question> {
  const { sessionId } = await getQuestion(ctx.db, id);
  await moderatedSession(ctx, actor, sessionId);
  return questionFor(await ctx.write((tx) => moveQuestion(ctx, tx, sessionId, id, review)), actor);
}

export async function deleteQuestion(ctx: Context, actor: Actor, id: string): Promise<void> {
  const { sessionId, userId } = await getQuestion(ctx.db, id);
  if (userId !== actor.id) throw forbidden(phrase('refusal.questionAuthorOnly'));
  await ctx.write(async (tx) => {
    await lockLiveSettings(tx, sessionId);
    if ((await getQuestion(tx, id)).state !== 'pending') {
      throw conflict('not_pending', phrase('refusal.questionReviewed'));
    }
    await deleteQuestionRow(tx, id);
    await signalLive(ctx, tx, sessionId, { privateQuestions: [id] });
    tellPerson(ctx, tx, userId, sessionId);
  });
}

export async function exportQuestions(db: Db, userId: string): Promise<Record<string, unknown>> {
  return {
    questions: await selectAskedBy(db, userId),
    upvotes: (await selectUpvotedBy(db, userId)).map(({ id, sessionId }) => ({ questionId: id, sessionId })),
  };
}

/** Deleting an account deletes its questions and upvotes, so live channels and stage screens are updated. */
export async function announceLostQuestions(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const touched = [...(await selectAskedBy(tx, userId)), ...(await selectUpvotedBy(tx, userId))];
  for (const [sessionId, questions] of groupBy(touched, (question) => question.sessionId)) {
    const { stageQuestionId } = await lockLiveSettings(tx, sessionId);
    if (questions.some((question) => question.id === stageQuestionId && question.userId === userId)) {
      await lockLiveSettings(tx, sessionId, { stageQuestionId: null });
    }
    await signalLive(ctx, tx, sessionId, {
      questions: questions.filter(isPublicQuestion).map(({ id }) => id),
      privateQuestions: questions.map(({ id }) => id),
      settings: [],
    });
  }
}
