import type { Server as HttpServer } from 'node:http';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { ServerEvents } from '@core/types/events';
import { SIZE_LIMITS } from '@core/types/limits/common';
import { formatLocale } from '@core/utils/i18n/locale';
import type { Actor } from '../../types/actor';
import { broadcast, type Outgoing } from './broadcast';
import type { Store } from '../db/store';
import { acceptedLocale } from '../../utils/i18n/accept-language';

interface SocketData {
  actor: Actor;
  /** The language of this socket's refusals. */
  locale: string;
}

export type Io = Server<DefaultEventsMap, ServerEvents, DefaultEventsMap, SocketData>;
export type UserSocket = Socket<DefaultEventsMap, ServerEvents, DefaultEventsMap, SocketData>;

/** The origins of the iOS and Android apps. */
export const NATIVE_ORIGINS = ['capacitor://localhost', 'https://localhost'];

const TO_EVERYONE = 'to-everyone';

export const userChannel = (userId: string): string => `user:${userId}`;

/** The `locale` that a client sent with its token, or else the handshake's `Accept-Language`. */
export function handshakeLocale({ auth, headers }: Socket['handshake']): string {
  const sent: unknown = auth['locale'];
  return formatLocale(typeof sent === 'string' ? sent : acceptedLocale(headers['accept-language']));
}

/** Socket.IO, joined across nodes on PostgreSQL. Emit only after a commit. */
export class Realtime {
  /** `io.local` keeps to this node. */
  readonly io: Io = new Server({
    serveClient: false,
    maxHttpBufferSize: SIZE_LIMITS.socketMessageBytes,
    cors: { origin: NATIVE_ORIGINS },
  });

  private hasPeers = false;

  /** Sends to everyone who is signed in, on every node, through `broadcast`. */
  toEveryone(...event: Outgoing): void {
    if (this.hasPeers) this.io.serverSideEmit(TO_EVERYONE, event);
    this.toEveryoneHere(event);
  }

  toEveryoneHere(event: Outgoing): void {
    broadcast([...this.io.sockets.sockets.values()], [event]);
  }

  toUsers<Event extends keyof ServerEvents>(
    userIds: string[],
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void {
    // An empty list of channels would mean everyone.
    if (userIds.length > 0) this.io.to(userIds.map(userChannel)).emit(event, ...(payload as never));
  }

  /** The sockets in a channel on this node, for `broadcast`. */
  localSocketsIn(channel: string): UserSocket[] {
    const { adapter, sockets } = this.io.sockets;
    const found: UserSocket[] = [];
    for (const id of adapter.rooms.get(channel) ?? []) {
      const socket = sockets.get(id);
      if (socket) found.push(socket);
    }
    return found;
  }

  /** The sockets of one user on this node. */
  localSocketsOf(userId: string): UserSocket[] {
    return this.localSocketsIn(userChannel(userId));
  }

  async attach(server: HttpServer, { pool }: Store, report: (error: unknown) => void): Promise<void> {
    if (pool) {
      const { createAdapter } = await import('@socket.io/postgres-adapter');
      this.io.adapter(createAdapter(pool, { errorHandler: report }));
      this.io.on(TO_EVERYONE, (event: Outgoing) => this.toEveryoneHere(event));
      this.hasPeers = true;
    }
    this.io.attach(server);
  }

  /** Closes the transports without a Socket.IO disconnect packet, so that clients reconnect automatically. */
  async close(): Promise<void> {
    this.io.engine.close();
    await Promise.all([...this.io._nsps.values()].map(async ({ adapter }) => adapter.close()));
  }
}
