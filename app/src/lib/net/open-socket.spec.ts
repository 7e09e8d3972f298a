import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';
import { expect, it, onTestFinished, vi } from 'vitest';
import { openSocket } from './open-socket';

vi.hoisted(() => vi.stubGlobal('SERVER_URL', ''));

it('names all requests of a polling connection alike, and the next connection anew', async () => {
  const http = createServer().listen(0, '127.0.0.1');
  const io = new Server(http, { transports: ['polling'] });
  const names: (string | null)[] = [];
  http.prependListener('request', ({ url }) =>
    names.push(new URLSearchParams(url!.split('?')[1]).get('affinity')),
  );
  await once(http, 'listening');
  vi.stubGlobal('location', { origin: `http://127.0.0.1:${(http.address() as AddressInfo).port}` });
  const socket = openSocket({}, () => undefined);
  socket.io.reconnectionDelay(10);
  onTestFinished(async () => {
    socket.disconnect();
    vi.stubGlobal('location', undefined);
    await io.close();
  });
  const connected = () => new Promise<void>((done) => socket.once('connect', done));

  await connected();
  expect(names.length).toBeGreaterThan(2);
  expect([...new Set(names)]).toEqual([expect.stringMatching(/^\w{32}$/)]);
  socket.io.engine.close();
  await connected();
  expect(new Set(names).size).toBe(2);
});
