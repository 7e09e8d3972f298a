import { Injectable } from '@angular/core';
import { perKey } from '../../lib/data/per-key';
import { LiveSession } from './live-session';

/** One `LiveSession` for each session, however many screens show it. Coming back fetches only what was missed. */
@Injectable({ providedIn: 'root' })
export class LiveSessions {
  readonly get = perKey((sessionId) => new LiveSession(sessionId));
}
