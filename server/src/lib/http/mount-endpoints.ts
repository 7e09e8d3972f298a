import { Readable } from 'node:stream';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { contract } from '@core/types/contract';
import type { Endpoint, Method } from '@core/types/endpoint';
import { notFound } from '@core/types/errors';
import { SIZE_LIMITS } from '@core/types/limits/common';
import type { Actor } from '../../types/actor';
import type { MemoryKind } from '../../types/shares';
import { parseInput } from '../../utils/text/parse-input';
import type { Context } from '../runtime/context';
import type { Claim } from '../concurrency/memory-shares';
import { fileBody, JsonAnswer, type Body, type FileAnswer } from './answers';
import { cookieJar, type CookieJar } from './cookie-jar';
import { withUpload, type ReceivedUpload } from './read-upload';
import { acceptedLocale, askedLocale } from '../../utils/i18n/accept-language';
import { VIEW_AS_HEADER } from '@core/types/visibility';

/** A smaller body or answer fits in the operating system's socket buffers. */
const WORTH_COUNTING = 8 * 1024;

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
  }
}

export interface Gate {
  /** Gives the caller if they have the access and are within their limits, and refuses otherwise. */
  admit(
    method: Method,
    endpoint: Endpoint,
    token: string | undefined,
    viewAs: unknown,
  ): Promise<Actor | null>;
  /** Checks an admitted caller's access again, and returns their current account. */
  readmit(endpoint: Endpoint, actor: Actor): Promise<Actor>;
  /** Runs a call within the caller's share of time. */
  inTurn<T>(endpoint: Endpoint, actor: Actor, work: () => Promise<T>): Promise<T>;
  /** Resolves when the next piece of the caller's upload may be read. */
  nextPiece(actor: Actor): Promise<void>;
  /** Counts a transfer towards the caller's share of memory. */
  claimMemory(actor: Actor, kind: MemoryKind, evict: () => void): Claim;
}

/** A class, since a getter in an object literal is built anew for each request. */
class Call {
  constructor(private readonly reply: FastifyReply) {}

  /** A getter, because it costs a system call and few handlers need it. */
  get ip(): string {
    return this.reply.request.ip;
  }

  get token(): string | undefined {
    return tokenOf(this.reply.request);
  }

  get locale(): string {
    return acceptedLocale(this.reply.request.headers['accept-language']);
  }

  get askedLocale(): string | undefined {
    return askedLocale(this.reply.request.headers['accept-language']);
  }

  get cookies(): CookieJar {
    return cookieJar(this.reply);
  }
}

type Handler = (ctx: Context, call: Call) => unknown;

export const endpoints: Record<string, Endpoint> = contract;

export const splitKey = (key: string): [method: Method, path: string] => key.split(' ') as [Method, string];

export const statusOf = ({ status, response, file }: Endpoint): number =>
  status ?? (response || file ? 200 : 204);

const tokenOf = ({ headers }: FastifyRequest): string | undefined =>
  /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];

async function readCall(
  endpoint: Endpoint,
  reply: FastifyReply,
  gate: Gate,
  upload?: ReceivedUpload,
): Promise<Call> {
  const { request } = reply;
  const params = request.params as Record<string, string>;
  if (Object.values(params).some((value) => value.includes('\0'))) throw notFound('address');
  const query = endpoint.query && parseInput(endpoint.query, { ...(request.query as object) });
  const body = endpoint.body && parseInput(endpoint.body, (upload ? upload.options : request.body) ?? {});
  // A body may take minutes to arrive, and the token may have ended meanwhile.
  const actor =
    request.actor && request.method !== 'GET' ? await gate.readmit(endpoint, request.actor) : request.actor;
  return Object.assign(new Call(reply), { actor, params, query, body, file: upload?.file });
}

async function bodyOf(
  endpoint: Endpoint,
  result: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<Body> {
  reply.code(statusOf(endpoint));
  if (endpoint.file) return fileBody(reply, endpoint.file, result as FileAnswer);
  if (!endpoint.response) return undefined;
  // Parsing drops any field that the contract does not name, so a wide query leaks nothing.
  const json = result instanceof JsonAnswer ? result : new JsonAnswer(endpoint.response.parse(result), false);
  return json.bodyFor(request, reply);
}

/** Counts bytes towards the caller's memory share until the answer is sent. Eviction closes the connection. */
function holdUntilSent(
  gate: Gate,
  { actor, raw: { socket } }: FastifyRequest,
  reply: FastifyReply,
  bytes: number,
): void {
  if (!actor || bytes < WORTH_COUNTING || socket.destroyed) return;
  const claim = gate.claimMemory(actor, 'transfers', () => socket.destroy());
  reply.raw.once('close', claim.release);
  claim.grow(bytes);
}

function declaredBytes({ headers }: FastifyRequest, bodyLimit: number): number {
  if (headers['transfer-encoding']) return bodyLimit;
  return Math.min(Number(headers['content-length'] ?? 0), bodyLimit);
}

/** Serves each feature's routes under `/api`, with the access and schemas that the contract declares. */
export function mountEndpoints(ctx: Context, http: FastifyInstance, gate: Gate): void {
  http.decorateRequest('actor', null);
  for (const [key, handler] of ctx.features.flatMap(({ routes = {} }) => Object.entries<unknown>(routes))) {
    const endpoint = endpoints[key] as Endpoint;
    const [method, path] = splitKey(key);
    const bodyLimit =
      endpoint.access === 'organiser' ? SIZE_LIMITS.jsonBytes : SIZE_LIMITS.participantJsonBytes;
    http.route({
      method,
      url: `/api${path}`,
      bodyLimit,
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store').header('x-server-time', ctx.clock.now());
        request.actor = await gate.admit(method, endpoint, tokenOf(request), request.headers[VIEW_AS_HEADER]);
        if (!endpoint.upload) holdUntilSent(gate, request, reply, declaredBytes(request, bodyLimit));
      },
      async handler(request, reply) {
        const { actor } = request;
        const serve = async (upload?: ReceivedUpload): Promise<Body> => {
          const result = await (handler as Handler)(ctx, await readCall(endpoint, reply, gate, upload));
          return bodyOf(endpoint, result, request, reply);
        };
        const inTurn = (upload?: ReceivedUpload): Promise<Body> =>
          actor ? gate.inTurn(endpoint, actor, () => serve(upload)) : serve(upload);
        const body = await (endpoint.upload && actor
          ? withUpload(
              request,
              endpoint.upload.maxBytes,
              {
                claimMemory: (evict) => gate.claimMemory(actor, 'uploads', evict),
                nextPiece: () => gate.nextPiece(actor),
              },
              inTurn,
            )
          : inTurn());
        if (body && !(body instanceof Readable)) holdUntilSent(gate, request, reply, body.length);
        return reply.send(body);
      },
    });
  }
}
