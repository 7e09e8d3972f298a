import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { describe, expect, onTestFinished, test } from 'vitest';
import { appLinks } from '@core/utils/access/app-links';
import { launchOptions } from '../browser/support/chromium';
import { waitUntilSavedForOffline } from '../browser/support/helpers';
import { newDevice } from '../browser/support/open-app';
import { startBalancer } from '../support/balancer';
import type { Client } from '../support/client';
import { runCommand } from '../support/command';
import type { TestForum } from '../support/forum';
import { freePort } from '../support/free-port';
import { draftPoll } from '../support/live';
import { createDatabase, findPostgres, startPostgres } from '../support/postgres';
import { signInParts } from '../support/smtp';
import { hallOptions, prepareHall, type Hall } from '../support/steady-load/hall';
import { SteadyLoad } from '../support/steady-load/steady-load';
import { ownForum } from '../support/use-forum';

const PEOPLE = 45;
const PACE = { vote: 500, bookmark: 1000, message: 5000, meeting: 4000 };
const SLOWLY = { timeout: 90_000, interval: 100 };

/** The real app, open on the keynote. The check that it gives passes once a new poll shows with no reload. */
async function watchInApp(forum: TestForum, url: string, { keynoteId, pollId }: Hall) {
  const browser = await chromium.launch(launchOptions());
  onTestFinished(() => browser.close());
  const person = forum.client((await forum.addPerson()).token, url);
  const { page, problems } = await newDevice(browser, person, { serviceWorkers: 'allow' });
  await page.goto(appLinks.liveSession(keynoteId));
  await page.getByText('How did you come?').first().waitFor(SLOWLY);
  await waitUntilSavedForOffline(page);
  return async (organiser: Client) => {
    await organiser.call('POST /polls/:id/close', { params: { id: pollId } });
    const { id } = await draftPoll(organiser, keynoteId, 'Still with us?');
    await organiser.call('POST /polls/:id/open', { params: { id } });
    await page.getByText('Still with us?').first().waitFor(SLOWLY);
    expect(problems).toEqual([]);
  };
}

/** Server processes behind one address, under a steady load that has got going. */
async function underLoad(nodeCount: number, env: Record<string, string> = {}) {
  const forum = await ownForum(hallOptions({ ...env, LOG_LEVEL: 'silent' }));
  const everyNode: { output(): string }[] = [];
  const spawn = async (PORT: string) => {
    const node = await forum.spawn({ PORT, LOG_LEVEL: 'warn' });
    everyNode.push(node);
    return node;
  };
  const nodes = [];
  while (nodes.length < nodeCount) nodes.push(await spawn(String(await freePort())));
  const { url, stop } = await startBalancer(nodes.map(({ port }) => port));
  const organiser = forum.client(forum.organiser.token, nodes[0]!.url);
  const hall = await prepareHall(forum, organiser, PEOPLE);
  const expectAppToFollow = await watchInApp(forum, url, hall);
  const load = new SteadyLoad(hall, url, PACE);
  onTestFinished(() => {
    load.leave();
    stop();
  });
  await load.progress();

  async function verify() {
    await load.progress();
    await load.stopAndVerify(forum);
    await expectAppToFollow(organiser);
    expect(everyNode.flatMap((node) => node.output().match(/.*(unhandled|"status":500).*/g) ?? [])).toEqual(
      [],
    );
  }
  return { forum, nodes, url, hall, load, spawn, verify };
}

const status = (url: string) => fetch(url).then((answer) => answer.status);

describe('on SQLite, no acknowledged write is lost or doubled, and clients recover', () => {
  test('when the server is killed 20 times', async () => {
    const { forum, nodes, load, spawn, verify } = await underLoad(1);
    let node = nodes[0]!;
    for (let kill = 0; kill < 20; kill++) {
      // Some kills fall in the rush after a start, and some in the calm that follows.
      await load.progress(['votes', 'bookmarks'], 1 + ((kill * 7) % 30));
      await node.stop('SIGKILL');
      node = await spawn(node.port);
    }
    await verify();
    expect(load.ledger.failures.unreachable).toBeGreaterThan(20);
    expect((await runCommand(['doctor'], { ...forum.env, PORT: node.port })).code).toBe(0);
  });

  test('when the disk is full', async () => {
    const { forum, nodes, url, hall, load, verify } = await underLoad(1);
    // The cap is on the size of the files that this one process writes; the machine's disk stays as it is.
    const cap = (bytes: number | string) =>
      execFileSync('prlimit', [`--pid=${nodes[0]!.child.pid}`, `--fsize=${bytes}:`]);
    cap(Math.min(statSync(join(forum.env['DATA_DIR']!, 'forum.sqlite-wal')).size + 100_000, 15_000_000));
    await expect.poll(() => load.ledger.failures.unavailable, SLOWLY).toBeGreaterThan(500);

    const reader = forum.client(forum.organiser.token, url);
    expect(await reader.call('GET /sessions')).toHaveLength(hall.sessionIds.length + 1);
    expect(await reader.call('GET /polls/:id', { params: { id: hall.pollId } })).toMatchObject({
      state: 'open',
    });
    cap('unlimited');
    await verify();
    expect(load.ledger.failures.unreachable).toBe(0);
  });

  test('when the mail server is down, then throttles, and is back', async () => {
    const { forum, nodes, url, load, verify } = await underLoad(1);
    const nobody = forum.client(undefined, url);
    const emails = Array.from({ length: 30 }, (_, index) => `late${index}@example.org`);
    await forum.mail.stop();
    for (const email of emails) {
      await forum.register(email);
      expect((await nobody.try('POST /auth/link', { body: { email } })).status).toBe(202);
    }
    await nodes[0]!.waitFor(/"kind":"sign-in-mail","attempt":2/);
    await load.progress();

    const throttled = new Set<string>();
    forum.mail.refuse = (to) => (emails.includes(to) && throttled.add(to).size % 2 ? 421 : 451);
    await forum.mail.start();
    await expect.poll(() => throttled.size, SLOWLY).toBe(emails.length);
    forum.mail.refuse = () => undefined;

    for (const email of emails) {
      const { code } = signInParts((await forum.mail.next(email, SLOWLY.timeout)).text);
      expect(await nobody.call('POST /auth/verify', { body: { email, code } })).toHaveProperty('accessToken');
    }
    await verify();
    expect(forum.mail.received.filter(({ to }) => emails.includes(to))).toHaveLength(emails.length);
    expect(load.ledger.failures).toEqual({ unreachable: 0, unavailable: 0 });
  });
});

describe.skipIf(!findPostgres())(
  'on two nodes, no acknowledged write is lost or doubled, and clients recover',
  () => {
    async function onTwoNodes() {
      const postgres = await startPostgres();
      onTestFinished(() => postgres.stop());
      return { postgres, ...(await underLoad(2, { DATABASE_URL: await createDatabase(postgres.url) })) };
    }

    test('when either node is killed, and when one is stopped in good order', async () => {
      const { nodes, load, spawn, verify } = await onTwoNodes();
      await nodes[0]!.stop('SIGKILL');
      await load.progress();
      await spawn(nodes[0]!.port);
      await load.progress();
      await nodes[1]!.stop('SIGKILL');
      const last = await spawn(nodes[1]!.port);
      await load.progress();
      expect(await last.stop('SIGTERM')).toBe(0);
      await verify();
      expect(load.ledger.failures.unreachable).toBeGreaterThan(0);
    });

    test('when PostgreSQL restarts, and when it crashes', async () => {
      const { postgres, nodes, load, verify } = await onTwoNodes();
      for (const how of ['fast', 'crash', 'fast', 'crash'] as const) {
        const { unavailable } = load.ledger.failures;
        await postgres.halt(how);
        await expect.poll(() => load.ledger.failures.unavailable, SLOWLY).toBeGreaterThan(unavailable + 100);
        for (const { url } of nodes) {
          expect([await status(`${url}/api/health`), await status(`${url}/api/ready`)]).toEqual([200, 503]);
        }
        await postgres.restart();
        for (const { url } of nodes) await expect.poll(() => status(`${url}/api/ready`), SLOWLY).toBe(200);
        await load.progress();
      }
      await verify();
    });
  },
);
