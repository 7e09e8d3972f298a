import { isRatable } from '@core/guards/ratable';
import type { Rating, RatingInput } from '@core/types/api/insights';
import { conflict, notFound } from '@core/types/errors';
import type { Context } from '../../lib/context';
import type { Actor } from '../../types/actor';
import { seesAgenda } from '../agenda/agenda-access.service';
import { readListedSessions } from '../agenda/sessions.service';
import { upsertRatings } from './ratings.queries';

export async function rateSession(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  { stars, comment = null }: RatingInput,
): Promise<Rating> {
  const [session] = (await seesAgenda(ctx, actor)) ? await readListedSessions(ctx.db, [sessionId]) : [];
  if (!session) throw notFound('session');
  if (!isRatable(session, ctx.clock.now())) {
    throw conflict(
      'not_ratable',
      'A session can be rated once it has ended. Breaks and cancelled sessions cannot.',
    );
  }
  await ctx.write((tx) => upsertRatings(tx, [{ sessionId, userId: actor.id, stars, comment }]));
  return { sessionId, stars, comment };
}
