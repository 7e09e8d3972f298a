import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface VendorReply {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

/** A reply in place of the usual one; or `hang`, which does the work and then never answers. */
export type Trouble = VendorReply | 'hang';

/** A loopback HTTP server that answers as `respond` does, but for the troubles that a test lines up. */
export async function startVendor(respond: (request: IncomingMessage, body: Buffer) => VendorReply) {
  const troubles: Trouble[] = [];
  const requests: { method: string; url: string; headers: IncomingMessage['headers']; body: Buffer }[] = [];
  const server = createServer(async (request, response) => {
    const body = await buffer(request).catch(() => null);
    if (!body) return;
    requests.push({ method: request.method!, url: request.url!, headers: request.headers, body });
    const trouble = troubles.shift();
    const reply = typeof trouble === 'object' ? trouble : respond(request, body);
    if (trouble === 'hang') return;
    response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers });
    response.end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    host,
    url: `http://${host}`,
    requests,
    /** The next requests meet these, one each. */
    trouble: (...next: Trouble[]) => void troubles.push(...next),
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
