import type { Writable } from 'node:stream';
import type { Socket } from 'socket.io';
import type { ServerEvents } from '@core/types/events';

export type Outgoing = {
  [Name in keyof ServerEvents]: [Name, ...Parameters<ServerEvents[Name]>];
}[keyof ServerEvents];

const EVENT_PACKET = 2;
const WEBSOCKET_OPEN = 1;
const FINAL_TEXT_FRAME = 0x81;

/** An Engine.IO message as the unmasked WebSocket frame of RFC 6455, section 5.2. */
function frame(packet: string): Buffer[] {
  const data = Buffer.from(`4${packet}`);
  const { length } = data;
  if (length < 126) return [Buffer.of(FINAL_TEXT_FRAME, length), data];
  const [marker, bytes] = length < 2 ** 16 ? [126, 2] : [127, 8];
  const header = Buffer.alloc(2 + bytes);
  header.set([FINAL_TEXT_FRAME, marker]);
  header.writeUIntBE(length, header.length - Math.min(bytes, 6), Math.min(bytes, 6));
  return [header, data];
}

/** The parts of Engine.IO's WebSocket transport, and of `ws`, that their types keep private. */
interface WebSocketTransport {
  socket?: { readyState: number; _socket?: Writable };
}

/** The TCP stream of an open WebSocket for which Engine.IO holds nothing back, so that writing keeps the order. */
function idleStream({ transport }: Socket['conn']): Writable | undefined {
  const { socket } = transport as unknown as WebSocketTransport;
  return transport.writable && socket?.readyState === WEBSOCKET_OPEN ? socket._socket : undefined;
}

/**
 * Sends events to sockets of one namespace on this node. A system call for each socket is most of what
 * a broadcast costs, so the events are framed once and each idle WebSocket gets them all in one write.
 * Any other socket gets them through Engine.IO's queue.
 */
export function broadcast(sockets: readonly Socket[], events: readonly Outgoing[]): void {
  const nsp = sockets[0]?.nsp;
  if (!nsp || events.length === 0) return;
  const packets = events.flatMap(
    (data) => nsp.server.encoder.encode({ type: EVENT_PACKET, nsp: nsp.name, data }) as string[],
  );
  const frames = Buffer.concat(packets.flatMap(frame));
  for (const { conn } of sockets) {
    const stream = idleStream(conn);
    if (stream) stream.write(frames);
    else for (const packet of packets) conn.write(packet);
  }
}
