import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { SECOND } from '@core/types/limits/common';
import { requireMetricsToken } from '../../guards/metrics-token';
import type { Context } from '../../lib/runtime/context';
import { routeOf } from '../../lib/http/watch-requests';
import { within } from '../../lib/concurrency/within';
import { selectBacklog } from './operations.queries';

const QUEUES = ['mail', 'push', 'general'];

function timeRequests(http: FastifyInstance, registry: Registry): void {
  const duration = new Histogram({
    name: 'conference_http_request_duration_seconds',
    help: 'Time to answer a request, by its declared path.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10],
    registers: [registry],
  });
  http.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: routeOf(request), status: reply.statusCode };
    duration.observe(labels, reply.elapsedTime / SECOND);
    done();
  });
}

/** Gives the function that brings the gauges up to date. It does not fail when the database does. */
function watchState(ctx: Context, registry: Registry): () => Promise<void> {
  const gauge = (name: string, help: string, labelNames: string[] = []): Gauge =>
    new Gauge({ name: `conference_${name}`, help, labelNames, registers: [registry] });
  const sockets = gauge('sockets', 'Clients connected to this node.');
  const databaseUp = gauge('database_up', 'Whether this node reaches the database.');
  const due = gauge('jobs_due', 'Mails, pushes and other jobs that wait to be done.', ['lane']);
  const failed = gauge('jobs_failed', 'Jobs that were given up.', ['lane']);
  const age = gauge('jobs_oldest_seconds', 'How long the oldest due job has waited.', ['lane']);

  return async () => {
    const now = ctx.clock.now();
    const backlog = await within(2 * SECOND, selectBacklog(ctx.db, now)).catch(() => null);
    sockets.set(ctx.realtime.io.engine.clientsCount);
    databaseUp.set(backlog ? 1 : 0);
    for (const queue of backlog ? QUEUES : []) {
      const row = backlog?.find((one) => one.queue === queue);
      due.set({ lane: queue }, row?.due ?? 0);
      failed.set({ lane: queue }, row?.failed ?? 0);
      age.set({ lane: queue }, (now - (row?.oldest ?? now)) / SECOND);
    }
  };
}

/** Serves this node's Prometheus metrics to the holder of the token. */
export function serveMetrics(ctx: Context, http: FastifyInstance, token: string): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  timeRequests(http, registry);
  const refresh = watchState(ctx, registry);
  http.get('/metrics', async (request, reply) => {
    requireMetricsToken(request.headers.authorization, token);
    await refresh();
    return reply
      .header('cache-control', 'no-store')
      .type(registry.contentType)
      .send(await registry.metrics());
  });
}
