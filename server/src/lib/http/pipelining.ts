import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/** Browsers and proxies send one request at a time on a connection. */
const MOST_WAITING = 32;

/**
 * Node handles all pipelined requests at once, and buffers their answers until the client reads them. Here
 * each waits until the previous answer is sent, and a connection with too many waiting is closed.
 */
export function answerPipelinedInTurn(http: FastifyInstance): void {
  const waiting = new WeakMap<Socket, number>();
  http.addHook('onRequest', ({ raw: { socket } }, { raw: response }, done) => {
    if (response.socket) return done();
    const count = (waiting.get(socket) ?? 0) + 1;
    waiting.set(socket, count);
    if (count > MOST_WAITING) return void socket.destroy();
    response.once('socket', () => {
      waiting.set(socket, (waiting.get(socket) ?? 1) - 1);
      setImmediate(() => socket.destroyed || done());
    });
  });
}
