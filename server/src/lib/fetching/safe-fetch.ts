import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import type { Transform } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createBrotliDecompress, createUnzip } from 'node:zlib';
import { useAgent } from 'request-filtering-agent';
import { Refusal } from '@core/types/errors';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import type { Fetched, FetchOptions } from '../../types/fetching';

const REDIRECTS = [301, 302, 303, 307, 308];
const MOST_REDIRECTS = 5;
const DECOMPRESSORS = new Map<string | undefined, () => Transform>([
  ['gzip', createUnzip],
  ['br', createBrotliDecompress],
]);

/** Its text names at most a host, since a path or query may hold a secret. */
const failure = (code: string, text: Phrase, retryAfter?: number): Refusal =>
  new Refusal(422, code, text, { retryAfter });

/** `Retry-After` holds seconds or a date. */
function secondsToWait(header = ''): number | undefined {
  const seconds = /^\d+$/.test(header) ? Number(header) : Math.ceil((Date.parse(header) - Date.now()) / 1000);
  return seconds > 0 ? seconds : undefined;
}

function statusFailure({ host }: URL, { statusCode, headers }: IncomingMessage): Refusal {
  const status = String(statusCode);
  if (statusCode === 401 || statusCode === 403)
    return failure('fetch_denied', phrase('fetch.denied', { host, status }));
  const wait = secondsToWait(headers['retry-after']);
  return statusCode === 429
    ? failure('fetch_throttled', phrase('fetch.throttled', { host }), wait)
    : failure('fetch_status', phrase('fetch.status', { host, status }), wait);
}

/** The agent checks each DNS answer as it connects, so a name cannot change between the check and its use. */
function request(url: URL, { rule, headers, signal }: FetchOptions): Promise<IncomingMessage> {
  rule.requireUrl(url);
  return new Promise((resolve, reject) => {
    const filter = (address: string): boolean => {
      if (rule.mayConnect(url, address)) return true;
      const host = `${url.hostname}:${url.port || 443}`;
      throw failure('address_refused', phrase('fetch.private', { host }));
    };
    const agent = useAgent(url.href, { allowPrivateIPAddress: true, allowMetaIPAddress: true, filter });
    const client = url.protocol === 'https:' ? https : http;
    client.get(url, { agent, headers, signal }, resolve).on('error', reject);
  });
}

async function readBody(url: URL, answer: IncomingMessage, options: FetchOptions): Promise<Buffer> {
  const { maxBytes, signal } = options;
  const megabytes = Math.ceil(maxBytes / 2 ** 20);
  const tooLarge = (): Refusal =>
    failure('fetch_too_large', phrase('fetch.tooLarge', { host: url.host, megabytes }));
  if (Number(answer.headers['content-length']) > maxBytes) throw tooLarge();

  const pieces: Buffer[] = [];
  let size = 0;
  const collect = async (body: AsyncIterable<Buffer>): Promise<void> => {
    for await (const piece of body) {
      size += piece.length;
      if (size > maxBytes) return;
      pieces.push(piece);
    }
  };
  const decompress = DECOMPRESSORS.get(answer.headers['content-encoding']?.toLowerCase());
  await (decompress ? pipeline(answer, decompress(), collect, { signal }) : collect(answer)).catch(
    (error: unknown) => {
      // Stopping at the limit makes the pipeline report a premature close.
      if (size <= maxBytes) throw error;
    },
  );
  if (size > maxBytes) throw tooLarge();
  return Buffer.concat(pieces);
}

async function follow(first: URL, options: FetchOptions): Promise<Fetched> {
  const { authorization } = options;
  let url = first;
  for (let redirects = 0; redirects <= MOST_REDIRECTS; redirects++) {
    const headers = {
      'user-agent': 'conference-participant',
      'accept-encoding': 'gzip, br',
      ...options.headers,
      ...(authorization && url.origin === first.origin && { authorization }),
    };
    const answer = await request(url, { ...options, headers });
    try {
      const { statusCode = 0, headers: received } = answer;
      if (statusCode === 200) return { bytes: await readBody(url, answer, options), headers: received, url };
      if (!REDIRECTS.includes(statusCode) || !received.location) throw statusFailure(url, answer);
      url = new URL(received.location, url);
    } finally {
      answer.destroy();
    }
  }
  throw failure('fetch_redirects', phrase('fetch.redirects', { host: first.host }));
}

/** Gets an address that a user or a file named. Anything but a whole answer with status 200 is a `Refusal`. */
export async function safeFetch(address: string | URL, options: FetchOptions): Promise<Fetched> {
  if (!URL.canParse(String(address))) throw failure('address_refused', phrase('fetch.notWeb'));
  const url = new URL(address);
  const deadline = AbortSignal.timeout(options.timeoutMs);
  const signal = options.signal ? AbortSignal.any([deadline, options.signal]) : deadline;
  try {
    return await follow(url, { ...options, signal });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const { host } = url;
    if (deadline.aborted)
      throw failure('fetch_timeout', phrase('fetch.timeout', { host, seconds: options.timeoutMs / 1000 }));
    const reason = (error as NodeJS.ErrnoException).code ?? 'ERROR';
    throw failure('fetch_unreachable', phrase('fetch.unreachable', { host, reason }));
  }
}
