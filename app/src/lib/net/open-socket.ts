import { untracked } from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import { io, type Socket } from 'socket.io-client';
import { spread } from './backoff';
import { randomId } from '../device/random-id';
import { serverAddress } from './server-address';
import { wording } from '../i18n/wording';

const RETRY_AFTER_REFUSAL = 5 * SECOND;

/** A connection that keeps coming back until the server says that `auth` is no good. Import this lazily. */
export function openSocket(auth: Record<string, string>, onUnauthorized: () => void, namespace = ''): Socket {
  const socket = io((serverAddress || location.origin) + namespace, {
    auth: (send) => send({ ...auth, locale: untracked(wording).locale }),
    // A proxy keeps the requests of a polling connection on one node by this: the native apps send no cookie.
    query: { affinity: randomId() },
    forceNew: true,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    timeout: 10 * SECOND,
    // After a restart a whole hall reconnects, so the attempts are spread wide.
    reconnectionDelay: 2 * SECOND,
    reconnectionDelayMax: 15 * SECOND,
    randomizationFactor: 0.9,
  });

  // The next try may then reach another node, if this one is down.
  socket.io.on('reconnect_attempt', () => (socket.io.opts.query = { affinity: randomId() }));
  // Socket.IO does not retry by itself after a refusal, or when the server hung up.
  socket.on('connect_error', (error: Error & { data?: { error?: string } }) => {
    if (socket.active) return;
    if (error.data?.error === 'unauthorized') onUnauthorized();
    else setTimeout(() => socket.connect(), spread(RETRY_AFTER_REFUSAL));
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') setTimeout(() => socket.connect(), spread(SECOND));
  });
  return socket;
}
