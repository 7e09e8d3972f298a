import { hash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';

const WORTH_COMPRESSING = 1400;
const LARGE = 1024 * 1024;

/**
 * JSON that is serialised, tagged and compressed once. A handler that keeps one answers a crowd cheaply;
 * it is then sent as it is, without the response schema dropping what that does not name.
 */
export class JsonAnswer {
  readonly text: string;
  private tag: string | undefined;
  private readonly encoded: Partial<Record<string, Promise<Buffer>>> = {};

  constructor(
    value: unknown,
    /** Worth a slower, tighter compression. */
    private readonly shared = true,
  ) {
    this.text = JSON.stringify(value);
  }

  async send(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    if (request.method === 'GET') {
      this.tag ??= `W/"${hash('sha1', this.text, 'base64url')}"`;
      reply.header('etag', this.tag);
      if (request.headers['if-none-match'] === this.tag) return reply.code(304).send();
    }
    reply.type('application/json; charset=utf-8');
    const accepted = this.text.length < WORTH_COMPRESSING ? '' : String(request.headers['accept-encoding']);
    const encoding = ['br', 'gzip'].find((name) => accepted.includes(name));
    if (!encoding) return reply.send(this.text);
    return reply
      .header('content-encoding', encoding)
      .send(await (this.encoded[encoding] ??= this.encode(encoding)));
  }

  private encode(encoding: string): Promise<Buffer> {
    if (encoding === 'gzip') return promisify(gzip)(this.text);
    const quality = this.shared && this.text.length < LARGE ? 9 : 4;
    const params = {
      [constants.BROTLI_PARAM_QUALITY]: quality,
      [constants.BROTLI_PARAM_SIZE_HINT]: this.text.length,
    };
    return promisify(brotliCompress)(this.text, { params });
  }
}

/** The answer of an endpoint that declares `file`. */
export interface FileAnswer {
  content: string | Buffer | Readable;
  /** Offers it as a download with this name. */
  fileName?: string;
  /** This address always gives these bytes. */
  immutable?: boolean;
}

export function sendFile(
  reply: FastifyReply,
  type: string,
  { content, fileName, immutable }: FileAnswer,
): FastifyReply {
  if (immutable) reply.header('cache-control', 'private, max-age=31536000, immutable');
  if (fileName)
    reply.header('content-disposition', `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`);
  return reply.type(type.startsWith('text/') ? `${type}; charset=utf-8` : type).send(content);
}
