import { Injectable } from '@angular/core';
import { perKey } from '../../lib/data/per-key';
import { LiveRoom } from './live-session';

/** One `LiveRoom` for each session, however many screens show it. Coming back fetches only what was missed. */
@Injectable({ providedIn: 'root' })
export class LiveRooms {
  readonly get = perKey((sessionId) => new LiveRoom(sessionId));
}
