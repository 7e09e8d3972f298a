import { inject, Injectable } from '@angular/core';
import { SECOND } from '@core/types/limits';
import { auditTime, filter, interval, merge, type Observable, share } from 'rxjs';
import { spread } from './backoff';
import { Connectivity } from './connectivity';
import { resumed } from './resumed';
import { Socket } from './socket';

const POLL_INTERVAL = 45 * SECOND;
const MERGE_WITHIN = 100;

@Injectable({ providedIn: 'root' })
export class Staleness {
  private readonly socket = inject(Socket);

  /** Events may have been missed: on connecting, on resuming, and now and then while the socket is down. */
  readonly suspected: Observable<unknown> = merge(
    this.socket.connects,
    inject(Connectivity).recovered,
    resumed,
    interval(spread(POLL_INTERVAL)).pipe(filter(() => !this.socket.connected() && !document.hidden)),
  ).pipe(auditTime(MERGE_WITHIN), share());
}
