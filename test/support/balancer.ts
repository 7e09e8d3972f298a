import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** Spreads connections over servers on loopback, as a load balancer would. One to a dead server just fails. */
export async function startBalancer(ports: string[]) {
  const open = new Set<Socket>();
  let turn = 0;
  const server = createServer({ noDelay: true }, (client) => {
    const node = connect({ host: '127.0.0.1', port: Number(ports[turn++ % ports.length]), noDelay: true });
    open.add(client);
    client.on('error', () => undefined).on('close', () => open.delete(client) && node.destroy());
    node.on('error', () => undefined).on('close', () => client.destroySoon());
    client.pipe(node).pipe(client);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      for (const client of open) client.destroy();
    },
  };
}
