import { computed, inject, Injectable } from '@angular/core';
import { filter } from 'rxjs';
import { Api } from '../../lib/api';
import { Credentials } from '../../lib/credentials';
import { type Resource, savedResource } from '../../lib/resource';
import { Socket } from '../../lib/socket';
import type { Answer } from '../../types/api-call';

/** The sessions that the user moderates. */
@Injectable({ providedIn: 'root' })
export class Duties {
  private readonly api = inject(Api);
  private readonly socket = inject(Socket);
  private readonly isOrganiser = inject(Credentials).isOrganiser;

  private readonly source: Resource<Answer<'GET /moderation/mine'>> = savedResource(
    'duties',
    () => this.api.call('GET /moderation/mine'),
    {
      reloadOn: [
        this.socket.on('moderation:changed'),
        // Moderators only, or each change to the programme would make the whole hall ask.
        this.socket.on('session:changed').pipe(filter(() => this.assigned().size > 0)),
      ],
    },
  );
  readonly assigned = computed<ReadonlySet<string>>(() => new Set(this.source.value()?.sessionIds));

  moderates(sessionId: string): boolean {
    return this.isOrganiser() || this.assigned().has(sessionId);
  }
}
