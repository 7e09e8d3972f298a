import type { Feature } from '../../lib/runtime/context';
import { selectLatestDelays } from './delays.queries';
import { applyDelay, previewDelay, undoDelay } from './delays.service';

export const delays: Feature = {
  routes: {
    'POST /delays': (ctx, { actor, query, body }) =>
      query.dryRun ? previewDelay(ctx, body) : applyDelay(ctx, actor, body),
    'GET /delays': (ctx) => selectLatestDelays(ctx.db),
    'POST /delays/:id/undo': (ctx, { actor, params }) => undoDelay(ctx, actor, params.id),
  },
};
