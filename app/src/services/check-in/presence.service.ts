import { inject, Injectable, signal } from '@angular/core';
import { MINUTE } from '@core/types/limits/common';
import { Api } from '../../lib/net/api';
import { DoorStorage } from './door-storage.service';

interface DoorPresence {
  /** By person, when they last went in. */
  times: Map<string, number>;
  cursor?: number;
  savedAt: number;
}

const nameOf = (sessionId: string | null): string => `present-${sessionId ?? 'entrance'}`;

/** Who has gone through each door, by any phone, as the server last told. */
@Injectable({ providedIn: 'root' })
export class Presence {
  private readonly api = inject(Api);
  private readonly storage = inject(DoorStorage);
  private readonly doors = new Map<string | null, DoorPresence>();
  /** The maps are changed in place, since they can hold the whole forum. */
  private readonly changes = signal(0);

  at(sessionId: string | null): ReadonlyMap<string, number> {
    this.changes();
    return this.doorOf(sessionId).times;
  }

  note(sessionId: string | null, personId: string, at: number | null): void {
    const { times } = this.doorOf(sessionId);
    if (at === null) times.delete(personId);
    else times.set(personId, at);
    this.changed();
  }

  /** Shows what was saved, and makes the next `reload` fetch everything. */
  async open(sessionId: string | null): Promise<void> {
    const door = this.doorOf(sessionId);
    const saved = await this.storage.get<Map<string, number>>(nameOf(sessionId));
    if (saved && door.cursor === undefined) door.times = new Map([...saved, ...door.times]);
    door.cursor = undefined;
    this.changed();
  }

  async reload(sessionId: string | null): Promise<void> {
    const door = this.doorOf(sessionId);
    const query = { sessionId: sessionId ?? undefined, since: door.cursor };
    const { cursor, people } = await this.api.call('GET /door/present', { query });
    if (query.since === undefined) door.times = new Map();
    door.cursor = cursor;
    for (const { id, at } of people) {
      if (at === null) door.times.delete(id);
      else door.times.set(id, Date.parse(at));
    }
    this.changed();
    if (query.since !== undefined && Date.now() - door.savedAt < MINUTE) return;
    door.savedAt = Date.now();
    await this.storage.set(nameOf(sessionId), door.times);
  }

  private doorOf(sessionId: string | null): DoorPresence {
    const door = this.doors.get(sessionId) ?? { times: new Map<string, number>(), savedAt: 0 };
    this.doors.set(sessionId, door);
    return door;
  }

  private changed(): void {
    this.changes.update((count) => count + 1);
  }
}
