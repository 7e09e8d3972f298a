import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, request } from 'node:http';
import { expect, test } from 'vitest';
import { runCommand } from '../../../../test/support/command';
import { ORGANISER } from '../../../../test/support/forum';
import { signInParts } from '../../../../test/support/smtp';
import { onPostgres, ownForum } from '../../../../test/support/use-forum';

const METRICS_TOKEN = 'a-token-for-prometheus';

test('health and readiness are public, and metrics are not', async () => {
  const forum = await ownForum({ env: { METRICS_TOKEN } });
  expect(await forum.nobody.call('GET /health')).toMatchObject({ status: 'ok' });
  expect(await forum.nobody.call('GET /ready')).toMatchObject({ status: 'ok' });

  const metrics = (token?: string, url = forum.url) =>
    fetch(`${url}/metrics`, { headers: token ? { authorization: `Bearer ${token}` } : {} });
  expect((await metrics()).status).toBe(401);
  expect((await metrics(forum.organiser.token)).status).toBe(401);

  await forum.organiser.connect();
  forum.mail.refuse = () => 550;
  await forum.nobody.call('POST /auth/link', { body: { email: ORGANISER } });
  await forum.ctx.outbox.flush();
  const text = await (await metrics(METRICS_TOKEN)).text();
  expect(text).toContain('conference_sockets 1\n');
  expect(text).toContain('conference_database_up 1\n');
  expect(text).toContain('conference_jobs_failed{lane="mail"} 1\n');
  expect(text).toContain('_count{method="POST",route="/api/auth/link",status="202"} 1\n');
  expect(text).toContain('process_resident_memory_bytes');

  expect((await metrics(METRICS_TOKEN, (await ownForum()).url)).status).toBe(404);
});

test('every answer carries the security headers, and scripts come only from the server', async () => {
  const forum = await ownForum();
  for (const path of ['/api/health', '/api/me', '/nothing.js']) {
    const { headers } = await fetch(forum.url + path);
    expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('strict-transport-security')).toMatch(/^max-age=\d+$/);
  }
  const [page, data] = [await fetch(`${forum.url}/agenda`), await fetch(`${forum.url}/api/health`)];
  expect(page.headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(page.headers.get('referrer-policy')).toBe('no-referrer');
  expect(page.headers.get('permissions-policy')).toContain('microphone=()');
  expect(data.headers.get('content-security-policy')).toContain("default-src 'none'");
});

test('the log is JSON with the right client address and no secrets, and a stop finishes what is under way', async () => {
  const forum = await ownForum({ serve: false });
  const node = await forum.spawn({ LOG_LEVEL: 'debug', TRUST_PROXY: 'loopback' });
  const organiser = forum.client(forum.organiser.token, node.url);
  const log = () => (node.output().match(/^\{.*\}$/gm) ?? []).map((line) => JSON.parse(line));

  // The first address is the client's own claim; the last is what the proxy saw.
  const headers = { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' };
  await organiser.call('POST /auth/link', { body: { email: ORGANISER }, headers });
  const { token, code } = signInParts((await forum.mail.next(ORGANISER)).text);
  const { accessToken } = await organiser.call('POST /auth/verify', { body: { token } });
  await organiser.call('PATCH /me', { body: { bio: 'private words' } });
  await fetch(`${node.url}/api/images/secret-in-path?q=secret-in-query`);
  await fetch(`${node.url}/no/such/secret-in-path`);
  forum.mail.refuse = () => 550;
  await organiser.call('POST /auth/link', { body: { email: ORGANISER } });
  await node.waitFor(/a job failed/);

  const socket = await organiser.connect();
  const dropped = new Promise((resolve) => socket.once('disconnect', resolve));
  const slow = request(`${node.url}/api/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  node.child.kill('SIGTERM');
  // This is the one reason for which clients reconnect by themselves.
  expect(await dropped).toBe('transport close');
  const [answer] = await once(slow.end(JSON.stringify({ title: 'Saved while stopping' })), 'response');
  expect(answer.statusCode).toBe(200);
  expect(await node.exited).toBe(0);
  expect(await forum.ctx.db.selectFrom('users').select('title').execute()).toEqual([
    { title: 'Saved while stopping' },
  ]);

  expect(log()).toContainEqual(
    expect.objectContaining({ route: '/api/auth/link', status: 202, ip: '203.0.113.7' }),
  );
  expect(log().filter(({ level }) => level === 'error')).toEqual([]);
  for (const secret of [token, code, accessToken, ORGANISER, 'private words', 'secret-in']) {
    expect(node.output()).not.toContain(secret);
  }
});

test.skipIf(onPostgres)(
  'a second server on one SQLite folder is refused, until the first is killed',
  async () => {
    const forum = await ownForum({ serve: false });
    const first = await forum.spawn({ LOG_LEVEL: 'debug' });
    const second = await runCommand(['serve'], forum.env);
    expect(second).toEqual({ code: 1, output: expect.stringContaining('already using DATA_DIR') });

    // With no TRUST_PROXY, a forwarded address is the client's own claim.
    await fetch(`${first.url}/api/health`, { headers: { 'x-forwarded-for': '203.0.113.7' } });
    await first.waitFor(/"route":"\/api\/health".*"ip":"127.0.0.1"/);

    await first.stop('SIGKILL');
    const third = await forum.spawn();
    expect((await fetch(`${third.url}/api/ready`)).status).toBe(200);
  },
);

test.runIf(onPostgres)('a stop ends while the sockets’ adapter is still connecting', async () => {
  const forum = await ownForum({ serve: false });
  const { realtime, store, report } = forum.ctx;
  await realtime.attach(createServer(), store, report);
  await realtime.close();
  await forum.halt();
  expect(store.pool).toMatchObject({ ended: true, totalCount: 0 });
});

test('the proxy counts no dropped request against a node, and pins sockets that send no cookie', () => {
  const settings = readFileSync('deploy/Caddyfile', 'utf8').replaceAll(/#.*/g, '');
  expect(settings).not.toContain('fail_duration');
  expect(settings).toMatch(/lb_policy cookie \{\s*fallback query affinity\s*\}/);
});
