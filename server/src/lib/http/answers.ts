import { hash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { joinedGzip } from './joined-gzip';

const WORTH_COMPRESSING = 1400;
const LARGE = 1024 * 1024;

/** What is sent after the headers. */
export type Body = string | Buffer | Readable | undefined;

/** A Buffer is shared by all connections that send it, whereas a string is copied for each. */
function serialise(value: unknown): string | Buffer {
  if (Buffer.isBuffer(value)) return value;
  const text = JSON.stringify(value);
  return text.length < WORTH_COMPRESSING ? text : Buffer.from(text);
}

/**
 * JSON that is serialised, given an ETag and compressed once, so that a handler can cache it for many
 * callers. It is sent unchanged: the response schema does not remove unknown fields from it.
 */
export class JsonAnswer {
  readonly json: string | Buffer;
  private knownTag: string | undefined;
  private parts: Buffer[] | undefined;
  private readonly encoded: Partial<Record<string, Promise<Buffer>>> = {};

  constructor(
    /** A Buffer is taken as JSON that is already serialised. */
    value: unknown,
    /** Whether the answer is reused enough to justify slower, stronger compression. */
    private readonly shared = true,
  ) {
    this.json = serialise(value);
  }

  /** One caller's answer, whose large parts are in other answers too. Each part is compressed only once. */
  static joining(parts: Buffer[]): JsonAnswer {
    const answer = new JsonAnswer(Buffer.concat(parts), false);
    answer.parts = parts;
    return answer;
  }

  /** The `ETag`. */
  get tag(): string {
    return (this.knownTag ??= `W/"${hash('sha1', this.json, 'base64url')}"`);
  }

  /** Sets the reply's headers, and gives the body to send. */
  async bodyFor(request: FastifyRequest, reply: FastifyReply): Promise<Body> {
    if (request.method === 'GET') {
      reply.header('etag', this.tag);
      if (request.headers['if-none-match'] === this.tag) return void reply.code(304);
    }
    reply.type('application/json; charset=utf-8');
    const accepted = this.json.length < WORTH_COMPRESSING ? '' : String(request.headers['accept-encoding']);
    const encoding = (this.parts ? ['gzip', 'br'] : ['br', 'gzip']).find((name) => accepted.includes(name));
    if (!encoding) return this.json;
    const encoded = await (this.encoded[encoding] ??= this.encode(encoding));
    reply.header('content-encoding', encoding);
    return encoded;
  }

  private encode(encoding: string): Promise<Buffer> {
    if (encoding === 'gzip') return this.parts ? joinedGzip(this.parts) : promisify(gzip)(this.json);
    const quality = this.shared && this.json.length < LARGE ? 9 : 4;
    const params = {
      [constants.BROTLI_PARAM_QUALITY]: quality,
      [constants.BROTLI_PARAM_SIZE_HINT]: this.json.length,
    };
    return promisify(brotliCompress)(this.json, { params });
  }
}

/** The answer of an endpoint that declares `file`. */
export interface FileAnswer {
  content: string | Buffer | Readable;
  /** Offers it as a download with this name. */
  fileName?: string;
  /** The content at this URL never changes, so clients may cache it for good. */
  immutable?: boolean;
}

/** Sets the reply's headers, and gives the body to send. */
export function fileBody(
  reply: FastifyReply,
  type: string,
  { content, fileName, immutable }: FileAnswer,
): Body {
  if (immutable) reply.header('cache-control', 'private, max-age=31536000, immutable');
  if (fileName)
    reply.header('content-disposition', `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`);
  reply.type(type.startsWith('text/') ? `${type}; charset=utf-8` : type);
  return content;
}
