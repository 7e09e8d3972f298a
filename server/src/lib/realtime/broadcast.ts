import type { Socket } from 'socket.io';
import type { ServerEvents } from '@core/types/events';
import { tcpStreamOf } from './engine-internals';

export type Outgoing = {
  [Name in keyof ServerEvents]: [Name, ...Parameters<ServerEvents[Name]>];
}[keyof ServerEvents];

const EVENT_PACKET = 2;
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

/**
 * Sends events to sockets of one namespace on this node. Most of a broadcast's cost is one system call for
 * each socket and event, so the events are encoded once and each WebSocket gets them all in one write.
 * docs/performance.md compares this with Socket.IO's `emit`.
 */
export function broadcast(sockets: readonly Socket[], events: readonly Outgoing[]): void {
  const nsp = sockets[0]?.nsp;
  if (!nsp || events.length === 0) return;
  const packets = events.flatMap(
    (data) => nsp.server.encoder.encode({ type: EVENT_PACKET, nsp: nsp.name, data }) as string[],
  );
  const frames = Buffer.concat(packets.flatMap(frame));
  for (const { conn } of sockets) {
    // While Engine.IO has packets queued, a direct write would overtake them.
    const stream = conn.transport.writable && tcpStreamOf(conn);
    if (stream) stream.write(frames);
    else for (const packet of packets) conn.write(packet);
  }
}
