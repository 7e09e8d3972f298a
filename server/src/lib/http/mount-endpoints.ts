import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { contract } from '@core/types/contract';
import type { Endpoint, Method } from '@core/types/endpoint';
import { notFound } from '@core/types/errors';
import { SIZE_LIMITS } from '@core/types/limits';
import type { Actor } from '../../types/actor';
import { parseInput } from '../../utils/parse-input';
import type { Context } from '../context';
import { JsonAnswer, sendFile, type FileAnswer } from './answers';
import { readUpload } from './read-upload';
import { UploadRoom, type Hold } from './upload-room';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
  }
}

export interface Gate {
  /** Gives the caller if they have the access and are within their limits, and refuses otherwise. */
  admit(method: Method, endpoint: Endpoint, token: string | undefined): Promise<Actor | null>;
  /** Checks the access of someone who was admitted, and gives them as they are now. */
  readmit(endpoint: Endpoint, actor: Actor): Promise<Actor>;
}

/** A class, since a getter in an object literal is built anew for each request. */
class Call {
  constructor(private readonly request: FastifyRequest) {}

  /** A system call, and few handlers ask. */
  get ip(): string {
    return this.request.ip;
  }
}

type Handler = (ctx: Context, call: Call) => unknown;

export const endpoints: Record<string, Endpoint> = contract;

export const splitKey = (key: string): [method: Method, path: string] => key.split(' ') as [Method, string];

export const statusOf = ({ status, response, file }: Endpoint): number =>
  status ?? (response || file ? 200 : 204);

const tokenOf = ({ headers }: FastifyRequest): string | undefined =>
  /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];

async function readCall(endpoint: Endpoint, request: FastifyRequest, gate: Gate, hold?: Hold): Promise<Call> {
  const params = request.params as Record<string, string>;
  if (Object.values(params).some((value) => value.includes('\0'))) throw notFound('address');
  const query = endpoint.query && parseInput(endpoint.query, { ...(request.query as object) });
  const upload = endpoint.upload && hold && (await readUpload(request, endpoint.upload.maxBytes, hold));
  const body = endpoint.body && parseInput(endpoint.body, (upload ? upload.options : request.body) ?? {});
  // A body may take minutes to arrive, and the token may have ended meanwhile.
  const actor =
    request.actor && request.method !== 'GET' ? await gate.readmit(endpoint, request.actor) : request.actor;
  return Object.assign(new Call(request), { actor, params, query, body, file: upload?.file });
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
export function mountEndpoints(ctx: Context, http: FastifyInstance, gate: Gate): void {
  const uploads = new UploadRoom();
  http.decorateRequest('actor', null);
  for (const [key, handler] of ctx.features.flatMap(({ routes = {} }) => Object.entries<unknown>(routes))) {
    const endpoint = endpoints[key] as Endpoint;
    const [method, path] = splitKey(key);
    http.route({
      method,
      url: `/api${path}`,
      bodyLimit: endpoint.access === 'organiser' ? SIZE_LIMITS.jsonBytes : SIZE_LIMITS.participantJsonBytes,
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store').header('x-server-time', ctx.clock.now());
        request.actor = await gate.admit(method, endpoint, tokenOf(request));
      },
      async handler(request, reply) {
        const run = async (hold?: Hold): Promise<unknown> =>
          (handler as Handler)(ctx, await readCall(endpoint, request, gate, hold));
        const { upload } = endpoint;
        const result = await (upload ? uploads.lend(request.actor?.id ?? '', upload.maxBytes, run) : run());
        return answer(endpoint, result, request, reply);
      },
    });
  }
}
