import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Server, type Socket } from 'socket.io';
import { io } from 'socket.io-client';
import { expect, it, onTestFinished, vi } from 'vitest';
import { broadcast, type Outgoing } from './broadcast';
import { tcpStreamOf, unsentBytes } from './engine-internals';
import { closeSlowReaders, MOST_UNSENT_BYTES } from './slow-readers';

const note = (text: string) => ['note', text] as unknown as Outgoing;

async function startServer() {
  const http = createServer().listen(0, '127.0.0.1');
  const server = new Server(http);
  await once(http, 'listening');
  onTestFinished(() => server.close());

  async function connect(transport: 'websocket' | 'polling') {
    const url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
    const client = io(url, { transports: [transport], forceNew: true, reconnection: false });
    onTestFinished(() => void client.disconnect());
    const received: string[] = [];
    client.on('note', (text) => received.push(text));
    const [[socket]] = await Promise.all([once(server, 'connection'), once(client as never, 'connect')]);
    return { client, socket: socket as Socket, received };
  }
  return { server, connect };
}

it('has one pinned copy of each package whose private fields it reads', () => {
  const read = (file: string) => JSON.parse(readFileSync(file, 'utf8'));
  const { dependencies } = read('package.json');
  const { packages } = read('package-lock.json');
  for (const name of ['socket.io', 'engine.io', 'ws']) {
    const copies = Object.keys(packages).filter((path) => path.endsWith(`node_modules/${name}`));
    expect(
      copies.map((path) => packages[path].version),
      name,
    ).toEqual([dependencies[name]]);
  }
});

it('sends events of every frame length in one write, and reaches a polling client too', async () => {
  const { connect } = await startServer();
  const [direct, polling] = [await connect('websocket'), await connect('polling')];
  const write = vi.spyOn(tcpStreamOf(direct.socket.conn)!, 'write');
  const envelope = '42["note",""]'.length;
  const texts = [125, 126, 65_535, 65_536].map((bytes) => 'é'.padEnd(bytes - envelope - 1, 'x'));

  broadcast([direct.socket, polling.socket], texts.map(note));

  expect(write).toHaveBeenCalledTimes(1);
  await expect.poll(() => [direct.received, polling.received]).toEqual([texts, texts]);
});

it('does not overtake events that Socket.IO has queued', async () => {
  const { socket, received } = await (await startServer()).connect('websocket');
  broadcast([socket], [note('1')]);
  socket.emit('note', '2');
  socket.emit('note', '3');
  broadcast([socket], [note('4')]);
  await expect.poll(() => received).toEqual(['1', '2', '3', '4']);
});

it.each([
  ['broadcasts', (socket: Socket, text: string) => broadcast([socket], [note(text)])],
  ['emitted events', (socket: Socket, text: string) => void socket.emit('note', text)],
])('closes a socket that leaves %s unread, and no other', async (_name, send) => {
  const { server, connect } = await startServer();
  const [stalled, reading] = [await connect('websocket'), await connect('websocket')];
  const { ws } = stalled.client.io.engine.transport as unknown as {
    ws: { pause(): void; terminate(): void };
  };
  ws.pause();
  onTestFinished(() => ws.terminate());

  const text = 'x'.repeat(MOST_UNSENT_BYTES / 4);
  for (let sent = 0; sent < 200 && unsentBytes(stalled.socket.conn) <= MOST_UNSENT_BYTES; sent++) {
    closeSlowReaders(server.engine);
    expect(stalled.socket.connected).toBe(true);
    send(stalled.socket, text);
    await nextTurn();
  }
  const stream = tcpStreamOf(stalled.socket.conn)!;
  send(reading.socket, text);
  closeSlowReaders(server.engine);

  expect([stalled.socket.connected, stream.destroyed]).toEqual([false, true]);
  await expect.poll(() => reading.received.length).toBe(1);
  expect(reading.socket.connected).toBe(true);
});
