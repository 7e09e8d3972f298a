import { notFound } from '@core/types/errors';
import { isPublicQuestion } from '@core/utils/live/question-order';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import { visibleSession } from '../live-session/live-sessions.service';
import { reportAuthor } from '../directory/reports.service';
import { getQuestion } from './questions.service';

/** The organisers, who alone know an anonymous author, get a report about that person. The reporter learns nothing. */
export async function reportQuestion(ctx: Context, actor: Actor, id: string): Promise<void> {
  const question = await getQuestion(ctx.db, id);
  await visibleSession(ctx, actor, question.sessionId);
  if (!isPublicQuestion(question) || !question.userId) throw notFound('question');
  await reportAuthor(ctx, actor, { id, authorId: question.userId, text: question.text });
}
