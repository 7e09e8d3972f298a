import type { Feature } from '../../lib/runtime/context';
import { selectLatestDelays } from './delays.queries';
import { applyDelay, previewDelay, undoDelay } from './delays.service';

export const delays: Feature = {
  routes: {
    'POST /delays': (ctx, { actor, query, body, locale }) =>
      query.dryRun ? previewDelay(ctx, body, locale) : applyDelay(ctx, actor, body, locale),
    'GET /delays': (ctx, { locale }) => selectLatestDelays(ctx.db, locale),
    'POST /delays/:id/undo': (ctx, { actor, params }) => undoDelay(ctx, actor, params.id),
  },
};
