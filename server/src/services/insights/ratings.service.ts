import { isRatable } from '@core/guards/ratable';
import type { Rating, RatingInput } from '@core/types/api/insights';
import type { Edit } from '@core/types/edit-base';
import { conflict, notFound } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { requireUnchanged } from '../../guards/unchanged';
import type { Context } from '../../lib/runtime/context';
import { lockRow } from '../../lib/db/lock-row';
import type { Actor } from '../../types/actor';
import { canSee, viewOf } from '../programme/visibility.service';
import { readVisibleSessions } from '../programme/sessions.service';
import { selectRatings, upsertRatings } from './ratings.queries';

export async function listMyRatings(ctx: Context, actor: Actor): Promise<Rating[]> {
  const view = await viewOf(ctx, actor);
  return (await selectRatings(ctx.db, 'userId', actor.id)).filter(({ sessionId }) => canSee(view, sessionId));
}

export async function rateSession(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  { base, stars, comment = null }: Edit<RatingInput>,
): Promise<Rating> {
  const [session] = await readVisibleSessions(ctx.db, [sessionId], await viewOf(ctx, actor));
  if (!session) throw notFound('session');
  if (!isRatable(session, ctx.clock.now())) {
    throw conflict('not_ratable', phrase('refusal.notRatable'));
  }
  await ctx.write(async (tx) => {
    // There may be no rating to lock yet.
    await lockRow(tx, 'users', actor.id);
    const before = (await selectRatings(tx, 'userId', actor.id)).find((each) => each.sessionId === sessionId);
    requireUnchanged(before ?? { stars: null, comment: null }, { stars, comment }, base);
    await upsertRatings(tx, [{ sessionId, userId: actor.id, stars, comment }]);
  });
  return { sessionId, stars, comment };
}
