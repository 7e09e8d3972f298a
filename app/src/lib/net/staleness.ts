import { inject, Injectable } from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import { debounce, filter, interval, map, merge, type Observable, share, timer } from 'rxjs';
import { spread } from './backoff';
import { Connectivity } from './connectivity';
import { resumed } from '../device/resumed';
import { Socket } from './socket';

const POLL_INTERVAL = 45 * SECOND;
const MERGE_WITHIN = 100;
const RECONNECT_PATIENCE = 5 * SECOND;

@Injectable({ providedIn: 'root' })
export class Staleness {
  private readonly socket = inject(Socket);

  private readonly whileDown = interval(spread(POLL_INTERVAL)).pipe(
    filter(() => !this.socket.connected() && !document.hidden),
  );

  /**
   * Events may have been missed: on connecting, on resuming, and now and then while the socket is down.
   * Each cause names a wait, and the latest holds. A network that returns does so for the whole hall, so
   * the app waits for its socket, on which the server may give it a later turn.
   */
  readonly suspected: Observable<unknown> = merge(
    merge(this.socket.connects, resumed, this.whileDown).pipe(map(() => MERGE_WITHIN)),
    inject(Connectivity).recovered.pipe(map(() => (this.socket.dialled ? RECONNECT_PATIENCE : MERGE_WITHIN))),
    this.socket.on('sync:wait').pipe(map(({ waitMs }) => MERGE_WITHIN + waitMs)),
  ).pipe(
    debounce((wait) => timer(wait)),
    share(),
  );
}
