import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';

/** The route's pattern. The requested URL is not used, since it may hold a secret or a search term. */
export const routeOf = (request: FastifyRequest): string => request.routeOptions.url ?? '/*';

/** Logs requests: failures as warnings, and the rest at the level `debug`. */
export function logRequests(http: FastifyInstance, log: Logger): void {
  http.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const level = status >= 500 ? 'warn' : 'debug';
    if (log.isLevelEnabled(level)) {
      const { method, ip, actor } = request;
      log[level](
        { method, route: routeOf(request), status, ms: Math.round(elapsedTime), ip, user: actor?.id },
        'request',
      );
    }
    done();
  });
}

/** Gives a function that waits, for at most `patience` milliseconds, until no request is being answered. */
export function trackRequests(http: FastifyInstance): (patience: number) => Promise<void> {
  let open = 0;
  const closed = (): void => void open--;
  http.addHook('onRequest', (_request, reply, done) => {
    open++;
    reply.raw.once('close', closed);
    done();
  });
  return async (patience) => {
    const deadline = performance.now() + patience;
    while (open > 0 && performance.now() < deadline) await sleep(10);
  };
}
