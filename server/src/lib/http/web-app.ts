import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '@core/types/errors';
import { webAppFolder } from '../files/package-files';

const HASHED = /(-[A-Z0-9]{8}|chunk-[\w-]{8})\.\w+(\.br|\.gz)?$/;
/** Outside `/api`, with no file ending. */
const SCREEN = /^\/(?!api\/)[^.?]*(\?|$)/;

/** Serves the built app, and its page for every screen's address. */
export async function serveWebApp(http: FastifyInstance): Promise<void> {
  await http.register(fastifyStatic, {
    root: webAppFolder,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      response.setHeader(
        'cache-control',
        HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('vary', 'accept-encoding');
    },
  });
  const triedPage = new WeakSet<object>();
  http.setNotFoundHandler((request, reply) => {
    if (!['GET', 'HEAD'].includes(request.method) || !SCREEN.test(request.url) || triedPage.has(request)) {
      throw notFound('address');
    }
    triedPage.add(request);
    // Not returned: Fastify would wait on the reply a second time, and exceed Node's listener limit.
    reply.sendFile('index.html');
  });
}
