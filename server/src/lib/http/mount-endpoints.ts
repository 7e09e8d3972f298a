import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { contract } from '@core/types/contract';
import type { Access, Endpoint, Method } from '@core/types/endpoint';
import { notFound } from '@core/types/errors';
import type { Actor } from '../../types/actor';
import { parseInput } from '../../utils/parse-input';
import type { Context } from '../context';
import { JsonAnswer, sendFile, type FileAnswer } from './answers';
import { readUpload } from './read-upload';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
  }
}

/** Gives the caller if they have the access, and refuses otherwise. It runs before the body is read. */
export type Admit = (access: Access, token: string | undefined, method: string) => Promise<Actor | null>;

type Handler = (ctx: Context, call: Record<string, unknown>) => unknown;

export const endpoints: Record<string, Endpoint> = contract;

export const splitKey = (key: string): [method: Method, path: string] => key.split(' ') as [Method, string];

export const statusOf = ({ status, response, file }: Endpoint): number =>
  status ?? (response || file ? 200 : 204);

async function readCall(endpoint: Endpoint, request: FastifyRequest): Promise<Record<string, unknown>> {
  const params = request.params as Record<string, string>;
  if (Object.values(params).some((value) => value.includes('\0'))) throw notFound('address');
  const query = endpoint.query && parseInput(endpoint.query, { ...(request.query as object) });
  const upload = endpoint.upload && (await readUpload(request, endpoint.upload.maxBytes));
  const body = endpoint.body && parseInput(endpoint.body, (upload ? upload.options : request.body) ?? {});
  return {
    actor: request.actor,
    params,
    query,
    body,
    file: upload?.file,
    // A system call, and few handlers ask.
    get ip() {
      return request.ip;
    },
  };
}

function answer(endpoint: Endpoint, result: unknown, request: FastifyRequest, reply: FastifyReply): unknown {
  reply.code(statusOf(endpoint));
  if (endpoint.file) return sendFile(reply, endpoint.file, result as FileAnswer);
  if (!endpoint.response) return reply.send();
  // Parsing drops any field that the contract does not name, so a wide query leaks nothing.
  const json = result instanceof JsonAnswer ? result : new JsonAnswer(endpoint.response.parse(result), false);
  return json.send(request, reply);
}

/** Serves each feature's routes under `/api`, with the access and schemas that the contract declares. */
export function mountEndpoints(ctx: Context, http: FastifyInstance, admit: Admit): void {
  http.decorateRequest('actor', null);
  for (const [key, handler] of ctx.features.flatMap(({ routes = {} }) => Object.entries<unknown>(routes))) {
    const endpoint = endpoints[key] as Endpoint;
    const [method, path] = splitKey(key);
    http.route({
      method,
      url: `/api${path}`,
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store').header('x-server-time', ctx.clock.now());
        const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
        request.actor = await admit(endpoint.access, token, method);
      },
      async handler(request, reply) {
        return answer(
          endpoint,
          await (handler as Handler)(ctx, await readCall(endpoint, request)),
          request,
          reply,
        );
      },
    });
  }
}
