import { computed, inject, Injectable } from '@angular/core';
import { filter } from 'rxjs';
import { changesOf } from '../../lib/data/changes-of';
import { Credentials } from '../../lib/net/credentials';
import { savedResource } from '../../lib/data/personal-lists';
import type { Resource } from '../../lib/data/resource';
import { Socket } from '../../lib/net/socket';
import type { Answer } from '../../types/api-call';
import { Agenda } from '../programme/agenda.service';

/** The sessions that the user moderates. */
@Injectable({ providedIn: 'root' })
export class Duties {
  private readonly socket = inject(Socket);
  private readonly isOrganiser = inject(Credentials).isOrganiser;

  private readonly source: Resource<Answer<'GET /moderation/mine'>> = savedResource('duties', {
    reloadOn: [
      this.socket.on('moderation:changed'),
      // The user may have been linked to a speaker.
      this.socket.on('me:changed'),
      // Moderators and speakers only, or each change to the programme would make the whole hall ask.
      // An answer under way may say that the user is one, and predate the change.
      changesOf(inject(Agenda).source.rows).pipe(
        filter(() => this.source.busy() || this.source.value()?.onCall === true),
      ),
    ],
  });
  readonly assigned = computed<ReadonlySet<string>>(() => new Set(this.source.value()?.sessionIds));
  /** Emits when the user gains or loses a session. */
  readonly changes = changesOf(() => this.source.value()?.sessionIds.toSorted().join() ?? '');

  moderates(sessionId: string): boolean {
    return this.isOrganiser() || this.assigned().has(sessionId);
  }
}
