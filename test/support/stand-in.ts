import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type Reply = (response: ServerResponse, request: IncomingMessage, url: URL) => unknown;

export const replyWith =
  (body: string | Buffer | object, status = 200, headers: Record<string, string> = {}): Reply =>
  (response) =>
    response
      .writeHead(status, headers)
      .end(typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body));

/** Another service's web server, on loopback. */
export class StandIn {
  readonly requests: { url: URL; headers: IncomingMessage['headers'] }[] = [];
  /** Answers the next requests, one each, before `reply` does again. */
  readonly next: Reply[] = [];
  reply: Reply = replyWith('', 404);
  /** As `FETCH_HOSTS` lists it. */
  host = '';

  private readonly server = createServer((request, response) => {
    const url = new URL(request.url!, this.url);
    this.requests.push({ url, headers: request.headers });
    (this.next.shift() ?? this.reply)(response, request, url);
  });

  get url(): string {
    return `http://${this.host}`;
  }

  async start(): Promise<this> {
    await once(this.server.listen(0, '127.0.0.1').unref(), 'listening');
    this.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  stop(): void {
    this.server.close();
    this.server.closeAllConnections();
  }
}
