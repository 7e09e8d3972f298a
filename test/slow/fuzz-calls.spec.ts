import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, it } from 'vitest';
import { clientEvents, contract } from '@core/types/contract';
import type { ClientEvent, Endpoint } from '@core/types/endpoint';
import { within } from '../../server/src/lib/concurrency/within';
import type { Input } from '../support/client';
import type { Person } from '../support/forum';
import { joined } from '../support/live';
import { Scene, SCENE_TIME } from '../support/scene';
import { ENDS_SIGN_IN, isEvent, VALID_CALLS } from '../support/valid-calls';
import { Dice } from './support/dice';
import { DATABASES, fuzzedForum } from './support/fuzzed-forum';
import { kindOf, ODD_TEXTS, OddValues } from './support/odd-values';

const ROUNDS = Number(process.env['FUZZ_ROUNDS'] ?? 3);
/** Sent at once, on the same objects, so that they race too. */
const VARIANTS = 8;
const HANG = 60_000;

const declared: Record<string, Partial<Endpoint & ClientEvent>> = { ...contract, ...clientEvents };

it.each(DATABASES)('answers generated input to every endpoint and event, on %s', async (database) => {
  const dice = new Dice(DATABASES.indexOf(database));
  const odd = new OddValues(dice);
  const faults: unknown[] = [];
  const served = new Set<string>();
  const tally = { all: 0, pastSchema: 0 };

  function vary(name: string, valid: Input): Input {
    const { query, body = declared[name]!.payload } = declared[name]!;
    const params = Object.entries(valid.params ?? {}).map(([key, value]) => [
      key,
      dice.chance(0.35) ? odd.id(kindOf(key === 'id' ? name : key)).replace('\ud800', '?') : value,
    ]);
    return {
      ...valid,
      params: Object.fromEntries(params),
      query: query && { ...odd.near(query, valid.query) },
      body: body ? odd.near(body, valid.body) : undefined,
    };
  }

  async function send(caller: Person, name: (typeof VALID_CALLS)[number]['name'], input: Input) {
    if (!isEvent(name)) return caller.try(name, input);
    const socket = await caller.connect();
    const body = await socket.emitWithAck(name, input.body).finally(() => socket.disconnect());
    return { status: body.ok ? 200 : /server_error|unavailable/.test(body.error) ? 500 : 400, body };
  }

  for (let round = 0; round < ROUNDS; round++) {
    const { forum, backgroundFaults } = await fuzzedForum(database);
    let scene: Scene | undefined;
    odd.forget();
    // Erasure goes last, when there is most to erase.
    const isErasure = ({ name }: { name: string }) => Number(name === 'POST /erasure');
    for (const { name, access, prepare } of dice
      .shuffled(VALID_CALLS)
      .sort((a, b) => isErasure(a) - isErasure(b))) {
      if (isErasure({ name })) faults.push(...(await backgroundFaults()));
      const attempt = async () => {
        if (!scene) {
          forum.clock.set(Date.parse(SCENE_TIME));
          scene = await Scene.create(forum);
          await joined(scene.moderator, scene.sessionId);
          await forum.subscribe(scene.owner);
          await scene.owner.call('PUT /bookmarks/:sessionId', { params: { sessionId: scene.sessionId } });
        }
        const { host, moderator, owner } = scene;
        const caller = access === 'moderator' ? moderator : /desk|organiser/.test(access) ? host : owner;
        await caller.call('GET /sessions/:id', { params: { id: scene.sessionId } });
        return { caller, valid: await prepare(scene, caller) };
      };
      // Earlier input may have suspended the cast, or deleted their session.
      const { caller, valid } = await attempt().catch(() => ((scene = undefined), attempt()));
      odd.notice(valid, kindOf(name));
      const inputs = [...Array.from({ length: VARIANTS }, () => vary(name, valid)), valid];
      const check = async (input: Input) => {
        const { status, body } = await within(HANG, send(caller, name, input));
        if (status >= 500 || (status >= 400 && !(body.error && body.message))) {
          faults.push(`${status} ${name} ${JSON.stringify({ ...input, file: undefined }).slice(0, 400)}`);
        }
        tally.all++;
        if (body.error !== 'invalid') tally.pastSchema++;
        if (status < 300) served.add(name);
        odd.notice(body, kindOf(name));
      };
      await Promise.all(inputs.map(check));
      if (ENDS_SIGN_IN.includes(name) || name === 'PATCH /forum') scene = undefined;
    }
    faults.push(...(await backgroundFaults()));
  }

  expect(faults).toEqual([]);
  // Input that only ever met the schema would prove little.
  expect(tally.pastSchema / tally.all).toBeGreaterThan(0.7);
  expect(VALID_CALLS.map(({ name }) => name).filter((name) => !served.has(name))).toEqual(['POST /setup']);
});

it('survives malformed requests and socket packets', async () => {
  const { forum, backgroundFaults } = await fuzzedForum('SQLite');
  const { host, sessionId } = await Scene.create(forum);
  const dice = new Dice(1);

  const lines = ['POST /api/rooms', 'PUT /api/me/photo', 'POST /api/auth/verify', 'HEAD /api/me/export'];
  const paths = [
    '/api/users/',
    '/api/sync?',
    '/api/users?q=a&q=',
    '/api/images/',
    '/',
    '/icons/',
    '/socket.io/?EIO=4&transport=polling&sid=',
  ];
  const tails = [
    '%',
    '%00',
    '%ff',
    '%c0%af',
    '..%2f..%2fpackage.json',
    '__proto__=1',
    'a[b]=1',
    '\\',
    'a'.repeat(5000),
    '//',
  ];
  const types = [
    'application/json',
    'application/json; charset=utf-16',
    'text/plain',
    'multipart/form-data',
    'multipart/form-data; boundary=b',
    ';',
    'a/b',
  ];
  const part = (disposition: string, text: string) =>
    `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${text}\r\n`;
  const bodies = [
    ...[
      '',
      '{',
      'null',
      '"a"',
      '{"__proto__":{"name":"x"}}',
      '{"constructor":{"prototype":1}}',
      '{"name":"\\ud800"}',
      '\xff\xfe',
    ],
    ...[
      part('name="file"; filename="a"', 'cut short'),
      `${part('name="file"', 'a field')}--b--`,
      '--b\r\n\r\n--b--',
    ],
    `${part('name="file"; filename="a"', 'one').repeat(3)}--b--`,
    `${part('name="__proto__"', '1')}${part('name="options"', '{').repeat(9)}--b--`,
  ];
  const headers = [
    'Range: bytes=9-1',
    'If-None-Match: *',
    'If-Match: x',
    'Accept-Encoding: ;q=',
    'Origin: null',
    'Content-Encoding: gzip',
    'X-Forwarded-For: ,',
  ];
  for (let count = 0; count < 800; count++) {
    const line = dice.chance(0.5) ? dice.pick(lines) : `GET ${dice.pick(paths)}${dice.pick(tails)}`;
    const body = dice.pick(bodies);
    const head = [
      `${line} HTTP/1.1`,
      'Host: 127.0.0.1',
      'Connection: close',
      `Authorization: Bearer ${host.token}`,
    ];
    head.push(`Content-Type: ${dice.pick(types)}`, `Content-Length: ${body.length}`, dice.pick(headers));
    const request = `${head.join('\r\n')}\r\n\r\n${body}`;
    const stream = connect(Number(new URL(forum.url).port), '127.0.0.1');
    stream.write(request, 'latin1');
    const [answer] = await within(HANG, once(stream, 'data'));
    stream.destroy();
    expect(String(answer), request).toMatch(/^HTTP\/1.1 [234]/);
  }

  const packets = [
    ...[
      '2',
      '2[]',
      '2{}',
      '2[1]',
      '21["constructor"]',
      '21["error"]',
      '2["disconnect"]',
      '3',
      '39[1]',
      '0',
      '0/none,',
      '0/stage,{"token":{}}',
      '4{}',
      '7',
    ],
    ...[
      '51-["join",{"_placeholder":true,"num":7}]',
      '59999999-["join"]',
      `21["join",${'['.repeat(8000)}${']'.repeat(8000)}]`,
    ],
    ...[
      `21["chat:send",{"sessionId":"${sessionId}","text":"${'a'.repeat(20_000)}"}]`,
      '21["join",1,2,3]',
      ...ODD_TEXTS,
    ],
  ];
  for (const packet of packets) {
    const socket = await host.connect();
    socket.io.engine.write(packet).write(Buffer.of(1));
    await within(
      HANG,
      socket.emitWithAck('leave').catch(() => 'The server closed the connection.'),
    );
    socket.disconnect();
  }
  await joined(host, sessionId);
  expect(await backgroundFaults()).toEqual([]);
});
