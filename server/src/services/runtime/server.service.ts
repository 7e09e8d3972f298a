import type { AddressInfo } from 'node:net';
import { SECOND } from '@core/types/limits/common';
import type { Context } from '../../lib/runtime/context';
import { createHttp } from '../../lib/http/create-http';
import { mountEndpoints } from '../../lib/http/mount-endpoints';
import { trackRequests } from '../../lib/http/watch-requests';
import { serveWebApp } from '../../lib/http/web-app';
import { gateOf } from './gate.service';
import { mountSockets } from './sockets.service';
import { CommandError } from '../../types/command-error';

/** Thousands of clients may connect at once. The operating system caps this at its own limit. */
const BACKLOG = 16_384;
/** How long a stop waits for the requests under way. */
const PATIENCE = 8 * SECOND;

/** Serves the API, the sockets and the web app until the context is closed. Gives the port. */
export async function startServer(ctx: Context): Promise<number> {
  const { settings } = ctx;
  if (!settings.databaseUrl)
    ctx.onStop((await import('../../lib/db/folder-lock')).lockFolder(settings.dataDir));
  const http = await createHttp(ctx);
  const untilAnswered = trackRequests(http);

  ctx.onStop(() => ctx.bus.stop());
  await ctx.bus.start();
  await ctx.realtime.attach(http.server, ctx.store, ctx.report);
  ctx.onStop(() => ctx.realtime.close());
  mountSockets(ctx);
  mountEndpoints(ctx, http, gateOf(ctx));
  for (const feature of ctx.features) await feature.start?.(ctx, http);
  await serveWebApp(http);

  await http
    .listen({ host: settings.host, port: settings.port, backlog: BACKLOG })
    .catch((error: NodeJS.ErrnoException) => {
      throw error.syscall
        ? new CommandError(`Cannot listen on HOST ${settings.host} and PORT ${settings.port}: ${error.code}.`)
        : error;
    });
  const { port } = http.server.address() as AddressInfo;
  // PORT=0 asks for any free port, which only now is known.
  settings.publicUrl = settings.publicUrl.replace(/:0$/, `:${port}`);

  ctx.outbox.start({ mail: settings.mailRate });
  ctx.onStop(() => ctx.outbox.stop());
  ctx.onStop(async () => {
    const closed = http.close();
    http.server.removeAllListeners('upgrade');
    ctx.realtime.io.engine.close();
    await untilAnswered(PATIENCE);
    // A connection accepted just before the port closed would otherwise delay the shutdown.
    const sweep = setInterval(() => http.server.closeAllConnections(), 20);
    await closed;
    clearInterval(sweep);
  });
  return port;
}
