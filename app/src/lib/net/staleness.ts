import { inject, Injectable } from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import { debounce, filter, interval, map, merge, type Observable, share, timer } from 'rxjs';
import { spread } from './backoff';
import { Connectivity } from './connectivity';
import { resumed } from '../device/resumed';
import { Socket } from './socket';

const POLL_INTERVAL = 45 * SECOND;
const MERGE_WITHIN = 100;
/** A full hall's sockets are back within this time. */
const RECONNECT_PATIENCE = 20 * SECOND;

@Injectable({ providedIn: 'root' })
export class Staleness {
  private readonly socket = inject(Socket);

  private readonly connectsOnline = this.socket.connects.pipe(filter(() => this.socket.connected()));

  private readonly whileDown = interval(spread(POLL_INTERVAL)).pipe(
    filter(() => !this.socket.connected() && !document.hidden),
  );

  /**
   * Events may have been missed: on connecting, on resuming, and now and then while the socket is down.
   * Each cause names a wait, and the latest holds. When the network returns the socket connects afresh, so
   * the app waits for that connection and refreshes once.
   */
  readonly suspected: Observable<unknown> = merge(
    merge(this.connectsOnline, resumed, this.whileDown).pipe(map(() => MERGE_WITHIN)),
    inject(Connectivity).recovered.pipe(map(() => (this.socket.dialled ? RECONNECT_PATIENCE : MERGE_WITHIN))),
  ).pipe(
    debounce((wait) => timer(wait)),
    share(),
  );
}
