import { clientEvents } from '@core/types/contract';
import type { ClientEvent } from '@core/types/endpoint';
import { invalid } from '@core/types/errors';
import { MINUTE, SECOND } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import { requireAccess } from '../../guards/access';
import { asRefusal, asSocketError, wordRefusal } from '../../lib/http/as-refusal';
import { signalsLost } from '../../lib/realtime/bus';
import { repeat, type Context } from '../../lib/runtime/context';
import { handshakeLocale, userChannel, type UserSocket } from '../../lib/realtime/realtime';
import { closeSlowReaders } from '../../lib/realtime/slow-readers';
import { parseInput } from '../../utils/text/parse-input';
import { actorCache, authenticate, hasExpired, reauthenticate } from '../account/authenticate.service';
import { personLimits } from '../account/limits.service';
import { usersChanged } from '../account/people-changes.service';
import { inTurn } from '../account/shares.service';

type Handler = (
  ctx: Context,
  socket: UserSocket,
  payload: unknown,
) => object | undefined | Promise<object | undefined>;

/**
 * Disconnects a socket whose token has ended. One whose role changed is made to reconnect with its new
 * rights.
 */
async function recheck(ctx: Context, socket: UserSocket, ifUnchanged?: () => void): Promise<void> {
  const actor = await reauthenticate(ctx, socket.data.actor).catch(() => undefined);
  if (actor === null) socket.disconnect(true);
  else if (actor?.role === socket.data.actor.role) ifUnchanged?.();
  else socket.conn.close();
}

function followAccounts(ctx: Context): void {
  const { io } = ctx.realtime;
  // Subscribes the cache first, so that it is invalidated before the listener below reads it.
  actorCache(ctx);
  ctx.bus.on(usersChanged, (userIds) => {
    for (const socket of userIds.flatMap((id) => ctx.realtime.localSocketsOf(id))) {
      void recheck(ctx, socket, () => socket.emit('me:changed'));
    }
  });
  // Events from other nodes were lost too, and reconnecting is how clients catch up.
  ctx.bus.on(signalsLost, () => io.sockets.sockets.forEach((socket) => socket.conn.close()));
  repeat(ctx, MINUTE, async () => {
    for (const socket of io.sockets.sockets.values()) {
      if (await hasExpired(ctx, socket.data.actor)) socket.disconnect(true);
    }
  });
}

/** Admits sockets by their token, and serves each feature's events with the contract's access and schemas. */
export function mountSockets(ctx: Context): void {
  const { io } = ctx.realtime;
  const limits = personLimits(ctx);
  const handlers = new Map(
    ctx.features.flatMap(({ socketEvents = {} }) => Object.entries(socketEvents) as [string, Handler][]),
  );

  async function dispatch(socket: UserSocket, name: string, payload: unknown): Promise<object> {
    const handler = handlers.get(name);
    const event = (clientEvents as Record<string, ClientEvent>)[name];
    if (!handler || !event) throw invalid(phrase('refusal.unknownEvent'));
    requireAccess(event.access, await reauthenticate(ctx, socket.data.actor));
    return { ok: true, ...(await handler(ctx, socket, parseInput(event.payload, payload ?? {}))) };
  }

  io.use((socket, next) => {
    const locale = handshakeLocale(socket.handshake);
    authenticate(ctx, socket.handshake.auth['token'])
      .then((found) => {
        const actor = requireAccess('user', found);
        limits.requireAction(actor, ctx.clock.now());
        limits.requireSocket(actor.registrationId, socket.conn);
        socket.data = { actor, locale };
        next();
      })
      .catch((error: unknown) => next(asSocketError(error, ctx.log, locale)));
  });
  io.on('connection', (socket) => {
    // Frees the handshake request, which is not read again. For 10,000 sockets it is tens of megabytes.
    Object.assign(socket.conn, { request: null });
    socket.handshake.headers = {};
    void socket.join(userChannel(socket.data.actor.id));
    // The account may have changed during the handshake, before this socket could be notified.
    void recheck(ctx, socket);
    const refused = (error: unknown): object => wordRefusal(asRefusal(error, ctx.log), socket.data.locale);
    socket.onAny((name: string, ...args: unknown[]) => {
      const acknowledge =
        typeof args.at(-1) === 'function' ? (args.pop() as (answer: object) => void) : undefined;
      try {
        limits.requireAction(socket.data.actor, ctx.clock.now());
      } catch (error) {
        acknowledge?.(refused(error));
        // Refusing a stream of events one by one would still take the node's time.
        return void socket.conn.close();
      }
      void inTurn(ctx, socket.data.actor, 'plain', () => dispatch(socket, name, args[0]))
        .catch(refused)
        .then(acknowledge);
    });
  });
  followAccounts(ctx);
  repeat(ctx, 5 * SECOND, async () => closeSlowReaders(io.engine));
}
