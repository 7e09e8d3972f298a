import { addAbortSignal, type Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal, tooLarge, tooSoon } from '@core/types/errors';
import { SECOND, SIZE_LIMITS } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import type { Upload } from '../runtime/feature-shape';
import type { Claim } from '../concurrency/memory-shares';

const NO_FILE = phrase('refusal.noFile');
const FIELDS = 5;

/** The multipart field `file`, and the JSON in the field `options`. */
export interface ReceivedUpload {
  file: Upload;
  options: unknown;
}

/** The sender's share of memory and time. */
interface Share {
  claimMemory(evict: () => void): Claim;
  nextPiece(): Promise<void>;
}

/** Counts a chunk that has arrived, and resolves when the next may be read. */
type TakePiece = (bytes: number) => Promise<void>;

async function readFile(stream: Readable, take: TakePiece, evicted: AbortSignal): Promise<Buffer> {
  const pieces: Buffer[] = [];
  for await (const piece of addAbortSignal(evicted, stream) as AsyncIterable<Buffer>) {
    pieces.push(piece);
    await take(piece.length);
  }
  return Buffer.concat(pieces);
}

async function readParts(
  request: FastifyRequest,
  maxBytes: number,
  take: TakePiece,
  evicted: AbortSignal,
): Promise<ReceivedUpload> {
  const overLimit = tooLarge(phrase('refusal.fileTooLarge', { megabytes: maxBytes / 1024 / 1024 }));
  if (Number(request.headers['content-length']) > maxBytes + SIZE_LIMITS.jsonBytes) throw overLimit;
  let file: Upload | undefined;
  let options: unknown = {};
  try {
    const limits = { fileSize: maxBytes, files: 1, fields: FIELDS, fieldSize: SIZE_LIMITS.optionsBytes };
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') {
        const bytes = await readFile(part.file, take, evicted);
        if (part.file.truncated) throw overLimit;
        if (part.fieldname === 'file')
          file = { name: (part.filename ?? '').replace(/\p{Cc}/gu, '').slice(0, 200), bytes };
      } else if (part.fieldname === 'options') {
        options = typeof part.value === 'string' ? JSON.parse(part.value) : part.value;
      }
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if ((error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE') throw overLimit;
    throw invalid(error instanceof SyntaxError ? phrase('refusal.optionsJson') : NO_FILE);
  }
  if (!file) throw invalid(NO_FILE);
  return { file, options };
}

/**
 * Reads an upload, and counts its memory until `work` ends. Bytes count as they arrive, so a slow upload
 * reserves nothing ahead. An upload that is evicted before it is complete is refused.
 */
export async function withUpload<T>(
  request: FastifyRequest,
  maxBytes: number,
  share: Share,
  work: (upload: ReceivedUpload) => Promise<T>,
): Promise<T> {
  const eviction = new AbortController();
  const evicted = new Promise<never>((_resolve, reject) => {
    eviction.signal.onabort = () => reject(tooSoon(phrase('refusal.manyUploads'), 5 * SECOND));
  });
  const claim = share.claimMemory(() => eviction.abort());
  const take: TakePiece = (bytes) => {
    claim.grow(bytes);
    return share.nextPiece();
  };
  try {
    claim.grow(FIELDS * SIZE_LIMITS.optionsBytes);
    const upload = await Promise.race([evicted, readParts(request, maxBytes, take, eviction.signal)]);
    claim.pin();
    return await work(upload);
  } finally {
    claim.release();
  }
}
