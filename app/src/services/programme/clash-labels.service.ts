import { inject, Injectable } from '@angular/core';
import type { Clash } from '@core/utils/time/clashes';
import { overlaps } from '@core/utils/time/intervals';
import { t } from '../../lib/i18n/wording';
import type { Session } from '../../types/agenda';
import { Agenda } from './agenda.service';

type Placement = Pick<Session, 'id' | 'start' | 'end' | 'roomId' | 'speakerIds'>;

/** Describes room and speaker clashes for organisers. */
@Injectable({ providedIn: 'root' })
export class ClashLabels {
  private readonly agenda = inject(Agenda);

  nameOf({ kind, id }: Pick<Clash<Session>, 'kind' | 'id'>): string {
    return (kind === 'room' ? this.agenda.room(id) : this.agenda.speaker(id))?.name ?? '';
  }

  /** One sentence for each clash that this placement would have with the given sessions. */
  against(placement: Placement, sessions: readonly Session[] = this.agenda.sessions()): string[] {
    return sessions
      .filter((other) => other.id !== placement.id && !other.cancelled && overlaps(other, placement))
      .flatMap((other) => [
        ...(other.roomId && other.roomId === placement.roomId
          ? [
              t('programme.roomInUse', {
                room: this.nameOf({ kind: 'room', id: other.roomId }),
                title: other.title,
              }),
            ]
          : []),
        ...other.speakerIds
          .filter((id) => placement.speakerIds.includes(id))
          .map((id) =>
            t('programme.speakerBusy', { name: this.nameOf({ kind: 'speaker', id }), title: other.title }),
          ),
      ]);
  }
}
