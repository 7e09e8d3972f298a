import { inject, Injectable } from '@angular/core';
import type { Materials } from '@core/types/api/materials';
import { Credentials } from '../../lib/net/credentials';
import { Agenda } from '../programme/agenda.service';

/** Sessions' links and files, which are saved on the device with the descriptions. */
@Injectable({ providedIn: 'root' })
export class SessionMaterials {
  private readonly agenda = inject(Agenda);
  private readonly credentials = inject(Credentials);

  readonly source = this.agenda.descriptions();

  of(sessionId: string): Materials {
    const { links = [], files = [] } = this.source.byId().get(sessionId) ?? {};
    return { links, files };
  }

  mayEdit(sessionId: string): boolean {
    const session = this.agenda.session(sessionId);
    const me = this.credentials.user()?.id;
    if (!session || !me) return false;
    return (
      this.credentials.isOrganiser() || this.agenda.speakersOf(session).some(({ userId }) => userId === me)
    );
  }
}
