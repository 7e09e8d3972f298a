import { notFound } from '@core/types/errors';
import type { Feature } from '../../lib/runtime/context';
import { HEALTHY, requireReady } from './health.service';

export const operations: Feature = {
  routes: {
    'GET /health': () => HEALTHY,
    'GET /ready': (ctx) => requireReady(ctx),
  },
  async start(ctx, http) {
    const { metricsToken } = ctx.settings;
    if (metricsToken) (await import('./metrics.service')).serveMetrics(ctx, http, metricsToken);
    else http.get('/metrics', () => Promise.reject(notFound('address')));
  },
};
