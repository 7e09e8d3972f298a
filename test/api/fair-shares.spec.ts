import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { Person } from '../support/forum';
import { PICTURE } from '../support/scene';
import { useForum } from '../support/use-forum';

const MEGABYTE = 1024 * 1024;
const forum = useForum();

/** Sends most of a photo and then nothing. `status` is the answer's, or `closed`, once there is one. */
async function stallUpload({ token }: Person, megabytes: number) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=b' };
  const upload = request(`${forum.url}/api/me/photo`, { method: 'PUT', headers, agent: false });
  const outcome: { status?: number | string } = {};
  upload.on('response', ({ statusCode }) => (outcome.status = statusCode));
  upload.on('error', () => (outcome.status ??= 'closed'));
  onTestFinished(() => void upload.destroy());
  upload.write('--b\r\ncontent-disposition: form-data; name="file"; filename="me.jpg"\r\n\r\n');
  await new Promise((sent) => upload.write(Buffer.alloc(megabytes * MEGABYTE), sent));
  return outcome;
}

const stillHeld = (uploads: { status?: unknown }[]) => uploads.map(({ status }) => status === undefined);

/** A connection that sends these requests at once, and reads nothing until it is resumed. */
async function sendUnread({ token }: Person, paths: string[]) {
  const socket = connect({ host: '127.0.0.1', port: Number(new URL(forum.url).port) }).pause();
  socket.on('error', () => undefined);
  onTestFinished(() => void socket.destroy());
  await once(socket, 'connect');
  const head = `HTTP/1.1\r\nhost: forum\r\nauthorization: Bearer ${token}\r\n\r\n`;
  socket.write(paths.map((path) => `GET /api${path} ${head}`).join(''));
  return socket;
}

/** Makes a collection answer these rows, and counts its reads. */
function fill(name: 'essentials' | 'floors', rows: object[]) {
  const source = forum.ctx.features.find(({ collections }) => collections?.[name])!.collections![name]!;
  const load = vi.spyOn(source, 'load').mockResolvedValue(rows as never);
  onTestFinished(() => load.mockRestore());
  return load;
}

test('a new upload replaces its sender’s stalled one, also under a new account', async () => {
  const first = await forum.addPerson();
  const uploads = [await stallUpload(first, 19)];
  await first.call('DELETE /me');
  uploads.push(await stallUpload(await forum.signIn(first.email), 19));
  await expect.poll(() => stillHeld(uploads)).toEqual([false, true]);
  expect(uploads[0]!.status).toBe(429);
});

test('a crowd’s stalled uploads keep out neither a photo nor an import', async () => {
  const [guest, ...crowd] = await forum.addPeople(11);
  const uploads = await Promise.all(crowd.map((person) => stallUpload(person, 19)));
  await expect.poll(() => stillHeld(uploads).filter(Boolean).length).toBeLessThanOrEqual(6);

  const padded = Buffer.concat([PICTURE.content, Buffer.alloc(8 * MEGABYTE)]);
  const me = await guest!.call('PUT /me/photo', { file: { name: 'me.png', content: padded } });
  expect(me.photoUrl).toMatch(/^\/api\/images\//);
  const file = { name: 'list.csv', content: 'email\nnew@example.org' };
  expect(await forum.organiser.call('POST /import/participants', { file })).toMatchObject({ imported: 1 });
});

test('one person’s slow drawings hold up neither an organiser’s image nor another’s photo', async () => {
  const [greedy, other] = await forum.addPeople(2);
  const drawing = (shapes: string) => ({
    name: 'drawing.svg',
    content: `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">${shapes}</svg>`,
  });
  const noise = '<feTurbulence baseFrequency="0.9" numOctaves="9"/>'.repeat(200);
  const slow = drawing(`<filter id="f">${noise}</filter><rect width="400" height="400" filter="url(#f)"/>`);
  let ended = 0;
  const first = greedy!.try('PUT /me/photo', { file: slow }).finally(() => ended++);
  // The second waits its turn, and finds the account gone by then.
  const second = greedy!.try('PUT /me/photo', { file: slow }).finally(() => ended++);

  const file = drawing('<rect width="400" height="400" fill="teal"/>');
  await Promise.all([
    forum.organiser.call('PUT /forum/logo', { file }),
    other!.call('PUT /me/photo', { file }),
  ]);
  expect(ended).toBe(0);
  await greedy!.call('DELETE /me');
  expect((await Promise.all([first, second])).map(({ status }) => status)).toContain(401);
});

test('a collection is read once, whichever others it is asked for with', async () => {
  const person = await forum.addPerson();
  const load = fill('floors', [{ id: 'ground' }]);
  const others = ['forum', 'rooms', 'sessions', 'speakers', 'announcements'];
  const sets = Array.from({ length: 32 }, (_, bits) => [
    'floors',
    ...others.filter((_, at) => bits & (1 << at)),
  ]);
  const answers = await Promise.all(
    sets.map((names) =>
      person.call('GET /sync', { query: Object.fromEntries(names.map((name) => [name, ''])) }),
    ),
  );
  expect(answers.map((answer) => Object.keys(answer).sort())).toEqual(sets.map((names) => names.sort()));
  expect(answers.map(({ floors }) => floors.rows)).toEqual(sets.map(() => [{ id: 'ground' }]));
  expect(load).toHaveBeenCalledTimes(1);
});

test('answers that are never read cost their asker the oldest connections, and hold up what follows them', async () => {
  const [greedy, other] = await forum.addPeople(2);
  const body = randomBytes(6 * MEGABYTE).toString('hex');
  fill('essentials', [{ id: 'large', body }]);
  const { httpServer } = forum.ctx.realtime.io;
  const served: { destroyed: boolean; writableLength: number }[] = [];
  const note = ({ socket, url }) => url.includes('essentials') && served.push(socket);
  httpServer.on('request', note);
  onTestFinished(() => void httpServer.off('request', note));

  const sockets = [];
  for (const person of [other!, greedy!, greedy!, greedy!, greedy!]) {
    sockets.push(await sendUnread(person, ['/sync?essentials=', '/me', '/sync?forum=']));
    await expect.poll(() => served[sockets.length - 1]?.writableLength).toBeGreaterThan(0);
  }
  expect(served.map(({ destroyed }) => destroyed)).toEqual([false, true, true, false, false]);

  // What was sent ahead is looked at only now, and so shows a later change.
  await other!.call('PATCH /me', { body: { bio: 'Changed meanwhile' } });
  let tail = '';
  sockets[0]!.on('data', (piece) => (tail = (tail + piece).slice(-10_000))).resume();
  await expect.poll(() => tail).toMatch(/Changed meanwhile[^]*"forum":/);
});

test('a connection that sends many requests ahead is hung up on', async () => {
  const person = await forum.addPerson();
  const socket = await sendUnread(person, Array(100).fill('/me'));
  let received = '';
  socket.on('data', (piece) => (received += piece)).resume();
  await expect.poll(() => socket.destroyed).toBe(true);
  expect(received).toBe('');
  expect((await person.try('GET /me')).status).toBe(200);
});
