import type { Feature } from '../../lib/runtime/context';
import { selectLogPage } from './action-log.queries';

export const audit: Feature = {
  routes: {
    'GET /log': (ctx, { query }) => selectLogPage(ctx.db, query),
  },
};
