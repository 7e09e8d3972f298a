import type { Feature } from '../../lib/runtime/context';
import { addSampleRatings } from './insights.sample';
import { getOverview } from './overview.service';
import { deleteRating, selectRatings } from './ratings.queries';
import { listMyRatings, rateSession } from './ratings.service';

export const insights: Feature = {
  routes: {
    'GET /ratings/mine': (ctx, { actor }) => listMyRatings(ctx, actor),
    'PUT /sessions/:id/rating': (ctx, { actor, params, body }) => rateSession(ctx, actor, params.id, body),
    'DELETE /sessions/:id/rating': (ctx, { actor, params }) =>
      ctx.write((tx) => deleteRating(tx, params.id, actor.id)),
    'GET /ratings': (ctx, { query }) => selectRatings(ctx.db, 'sessionId', query.sessionId),
    'GET /overview': (ctx) => getOverview(ctx),
    async 'GET /exports'(ctx, { actor, query, locale }) {
      const { exportTable } = await import('./exports.service');
      return exportTable(ctx, actor, query.name, query.separator === 'comma' ? ',' : ';', locale);
    },
  },
  sample: addSampleRatings,
};
