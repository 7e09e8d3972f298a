import { inject, Injectable, Injector, runInInjectionContext, untracked } from '@angular/core';
import { LiveRoom } from './live-room';

/** One `LiveRoom` for each session, however many screens show it. Coming back fetches only what was missed. */
@Injectable({ providedIn: 'root' })
export class LiveRooms {
  private readonly injector = inject(Injector);
  private readonly rooms = new Map<string, LiveRoom>();

  get(sessionId: string): LiveRoom {
    const room =
      this.rooms.get(sessionId) ??
      untracked(() => runInInjectionContext(this.injector, () => new LiveRoom(sessionId)));
    this.rooms.set(sessionId, room);
    return room;
  }
}
