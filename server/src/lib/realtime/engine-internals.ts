// The only file that reads private fields of Engine.IO and `ws`. Both are pinned in package.json,
// and broadcast.spec.ts fails if an upgrade moves a field.
import type { Writable } from 'node:stream';
import type { Server, Socket } from 'socket.io';

type Connection = Socket['conn'];

interface PrivateFields {
  transport: { socket?: { readyState: number; _socket?: Writable } };
  writeBuffer: { data?: string }[];
}

const WEBSOCKET_OPEN = 1;

/** Every open connection, of every namespace. */
export const connectionsOf = (engine: Server['engine']): Connection[] =>
  Object.values((engine as unknown as { clients: Record<string, Connection> }).clients);

/** The TCP stream under a connection, if the connection is an open WebSocket. */
export function tcpStreamOf(connection: Connection): Writable | undefined {
  const { socket } = (connection as unknown as PrivateFields).transport;
  return socket?.readyState === WEBSOCKET_OPEN ? socket._socket : undefined;
}

/** The size of the output that waits in this process: in Engine.IO's queue, and in the TCP stream's buffer. */
export function unsentBytes(connection: Connection): number {
  const { writeBuffer } = connection as unknown as PrivateFields;
  const queued = writeBuffer.reduce((sum, { data }) => sum + (data?.length ?? 0), 0);
  return queued + (tcpStreamOf(connection)?.writableLength ?? 0);
}
