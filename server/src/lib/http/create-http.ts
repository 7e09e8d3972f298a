import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { MINUTE, SECOND, SIZE_LIMITS } from '@core/types/limits/common';
import { asRefusal, wordRefusal } from './as-refusal';
import type { Context } from '../runtime/context';
import { NATIVE_ORIGINS } from '../realtime/realtime';
import { answerPipelinedInTurn } from './pipelining';
import { securityHeaders } from './security-headers';
import { logRequests } from './watch-requests';
import { acceptedLocale } from '../../utils/i18n/accept-language';

/** The HTTP server with its limits, headers and error answers, and no routes yet. */
export async function createHttp({ settings, log }: Context): Promise<FastifyInstance> {
  const refuse = (error: unknown, { raw }: FastifyRequest, reply: FastifyReply): void => {
    const refusal = asRefusal(error, log);
    const { status } = refusal;
    const body = wordRefusal(refusal, acceptedLocale(raw.headers['accept-language']));
    if (body.retryAfter) reply.header('retry-after', body.retryAfter);
    // In each event loop iteration, Node serves every open connection but accepts only one new one. Closing
    // the connection stops a rate-limited caller from delaying those who are waiting to connect.
    if (status === 429) reply.header('connection', 'close');
    // The rest of the upload will not be read, and a browser reads no answer while it is still sending.
    if (raw.readableDidRead && !raw.complete) reply.header('connection', 'close');
    void reply.code(status).type('application/json').send(body);
  };
  const http = Fastify({
    trustProxy: settings.trustProxy,
    bodyLimit: SIZE_LIMITS.jsonBytes,
    requestTimeout: 5 * MINUTE,
    // Phones' idle connections would use up the open files that their sockets need; a proxy has few.
    keepAliveTimeout: (settings.trustProxy ? 130 : 5) * SECOND,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: refuse,
  });
  http.setErrorHandler(refuse);
  answerPipelinedInTurn(http);
  logRequests(http, log);

  // Many clients send the JSON content type on a request with no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null, undefined),
  );
  await http.register(multipart);
  await http.register(cors, {
    origin: NATIVE_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-server-time', 'etag', 'content-disposition'],
    maxAge: 7200,
  });
  const headers = securityHeaders(settings);
  http.addHook('onRequest', (request, reply, done) => {
    reply.headers(request.url.startsWith('/api/') ? headers.api : headers.pages);
    done();
  });
  return http;
}
