// Every address here is a loopback server of this test's own.
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, describe, expect, it } from 'vitest';
import { type Reply, replyWith, StandIn } from '../../../../test/support/stand-in';
import { fetchRule } from '../../guards/fetch-address';
import { safeFetch } from './safe-fetch';

const [site, other, unlisted] = await Promise.all([0, 1, 2].map(() => new StandIn().start()));
const rule = fetchRule({ fetchHosts: [site.host, other.host] });
const get = (url = site.url, timeoutMs = 20_000) =>
  safeFetch(url, { rule, maxBytes: 1000, timeoutMs, authorization: 'Token secret' });
const redirect = (location: string): Reply => replyWith('', 302, { location });

afterAll(() => [site, other, unlisted].forEach((server) => server.stop()));

describe('the fetcher', () => {
  it('reads plain and compressed answers', async () => {
    site.next.push(
      replyWith('Tides'),
      replyWith(gzipSync('Tides'), 200, { 'content-encoding': 'gzip' }),
      replyWith(brotliCompressSync('Tides'), 200, { 'content-encoding': 'br' }),
    );
    for (let read = 0; read < 3; read++) expect(String((await get()).bytes)).toBe('Tides');
  });

  it('follows redirects, and sends the token to the first origin only', async () => {
    site.next.push(redirect('/moved'), redirect(`${other.url}/there`));
    other.next.push(replyWith('Tides'));
    expect((await get()).url.href).toBe(`${other.url}/there`);
    expect(site.requests.at(-1)!.headers.authorization).toBe('Token secret');
    expect(other.requests.at(-1)!.headers.authorization).toBeUndefined();
  });

  it('refuses an unlisted server: directly, after a redirect and after a DNS answer', async () => {
    const byName = `https://localhost:${new URL(unlisted.url).port}/`;
    site.next.push(redirect(unlisted.url), redirect(byName));
    for (const url of [unlisted.url, byName, site.url, site.url])
      await expect(get(url)).rejects.toMatchObject({ code: 'address_refused' });
    expect(unlisted.requests).toEqual([]);
  });

  it.each<[string, Reply, object]>([
    ['401', replyWith('', 401), { code: 'fetch_denied' }],
    ['429', replyWith('', 429, { 'retry-after': '40' }), { details: { retryAfter: 40 } }],
    ['503', replyWith('Down', 503), { code: 'fetch_status' }],
    ['a declared size', replyWith('x', 200, { 'content-length': '1001' }), { code: 'fetch_too_large' }],
    ['an endless answer', (response) => response.write('x'.repeat(1001)), { code: 'fetch_too_large' }],
    [
      'a compressed answer that grows',
      replyWith(gzipSync('x'.repeat(200_000)), 200, { 'content-encoding': 'gzip' }),
      { code: 'fetch_too_large' },
    ],
    [
      'an answer that is cut short',
      (response) => response.write('Tid', () => response.destroy()),
      { code: 'fetch_unreachable' },
    ],
  ])('fails on %s', async (_name, reply, failure) => {
    site.next.push(reply);
    await expect(get()).rejects.toMatchObject(failure);
  });

  it.each<[string, Reply]>([
    ['never answers', () => undefined],
    ['stalls in the body', (response) => response.write('Tid')],
  ])('gives up on a server that %s', async (_name, reply) => {
    site.reply = reply;
    await expect(get(site.url, 200)).rejects.toMatchObject({ code: 'fetch_timeout' });
  });

  it('gives up on a loop of redirects', async () => {
    site.reply = redirect('/again');
    await expect(get()).rejects.toMatchObject({ code: 'fetch_redirects' });
  });
});
