import { inject, Injectable } from '@angular/core';
import type { Clash } from '@core/utils/time/clashes';
import { overlaps } from '@core/utils/time/intervals';
import type { Session } from '../../types/agenda';
import { Agenda } from './agenda.service';

type Placement = Pick<Session, 'id' | 'start' | 'end' | 'roomId' | 'speakerIds'>;

/** Room and speaker clashes, in organisers' words. */
@Injectable({ providedIn: 'root' })
export class ClashLabels {
  private readonly agenda = inject(Agenda);

  nameOf({ kind, id }: Pick<Clash<Session>, 'kind' | 'id'>): string {
    return (kind === 'room' ? this.agenda.room(id) : this.agenda.speaker(id))?.name ?? '';
  }

  /** What a session in this place would run into, among the given sessions. */
  against(placement: Placement, sessions: readonly Session[] = this.agenda.sessions()): string[] {
    return sessions
      .filter((other) => other.id !== placement.id && !other.cancelled && overlaps(other, placement))
      .flatMap((other) => [
        ...(other.roomId && other.roomId === placement.roomId
          ? [`${this.nameOf({ kind: 'room', id: other.roomId })} is in use for “${other.title}”.`]
          : []),
        ...other.speakerIds
          .filter((id) => placement.speakerIds.includes(id))
          .map((id) => `${this.nameOf({ kind: 'speaker', id })} is speaking in “${other.title}”.`),
      ]);
  }
}
