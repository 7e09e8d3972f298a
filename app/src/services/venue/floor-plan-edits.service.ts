import { computed, inject, Injectable } from '@angular/core';
import { phrase } from '@core/types/messages/phrase';
import type { Room } from '@core/types/api/agenda';
import { Api } from '../../lib/net/api';
import { arrangement } from '../../lib/writes/arrangement';
import { WriteQueue } from '../../lib/writes/write-queue';
import { Agenda } from '../programme/agenda.service';
import { Venue } from './venue.service';

type Pin = Pick<Room, 'floorId' | 'x' | 'y'>;

/** An organiser's changes to the floor plans, which show at once. */
@Injectable({ providedIn: 'root' })
export class FloorPlanEdits {
  private readonly agenda = inject(Agenda);
  private readonly api = inject(Api);
  private readonly pins = inject(WriteQueue).register<Pin>('pin', {
    send: async (id, body) => {
      await this.api.call('PATCH /rooms/:id', { params: { id }, body });
      await this.agenda.roomSource.reload();
    },
    refresh: () => this.agenda.roomSource.reload(),
  });

  readonly order = arrangement('floor-order', {
    label: phrase('venue.floorOrder'),
    source: inject(Venue).source,
    save: (ids) => this.api.call('PUT /floors/order', { body: { ids } }),
  });
  /** The rooms, with unsent pin changes applied. */
  readonly rooms = computed(() => {
    const pins = this.pins.unsent();
    return this.agenda.rooms().map((room) => (pins.has(room.id) ? { ...room, ...pins.get(room.id) } : room));
  });

  pin({ id, name }: Room, pin: Pin): void {
    void this.pins.add(id, pin, phrase('venue.pinOf', { name }));
  }
}
