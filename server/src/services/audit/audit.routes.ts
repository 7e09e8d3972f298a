import type { Feature } from '../../lib/runtime/context';
import { readLogPage } from './action-log.service';

export const audit: Feature = {
  routes: {
    'GET /log': (ctx, { query, locale }) => readLogPage(ctx.db, query, locale),
  },
};
