import { computed, inject, Injectable } from '@angular/core';
import { savedResource } from '../../lib/data/personal-lists';
import { Socket } from '../../lib/net/socket';
import { Agenda } from './agenda.service';

/** The user's seats and places on waiting lists. `Reservations` changes them. */
@Injectable({ providedIn: 'root' })
export class MySeats {
  private readonly agenda = inject(Agenda);

  readonly source = savedResource('seats', { reloadOn: [inject(Socket).on('seats:changed')] });
  readonly bySession = computed(() => new Map(this.source.value()?.map((seat) => [seat.sessionId, seat])));
  /** Those in which the user is seated, in the agenda's order, cancelled ones included. */
  readonly sessions = computed(() => {
    const seats = this.bySession();
    return seats.size > 0 ? this.agenda.sessions().filter(({ id }) => seats.get(id)?.state === 'seated') : [];
  });
}
