import { computed, inject, Injectable } from '@angular/core';
import { datesBetween, wallTime } from '@core/utils/time/forum-time';
import { wording } from '../../lib/i18n/wording';
import { Clock } from '../../lib/net/clock';
import { CurrentForum } from '../../lib/data/current-forum';
import { agendaDays, currentDay, openingDay } from '../../utils/programme/agenda-days';
import { Agenda } from './agenda.service';

/** The programme by day, in the forum's zone. */
@Injectable({ providedIn: 'root' })
export class AgendaDays {
  private readonly agenda = inject(Agenda);
  private readonly forum = inject(CurrentForum);
  private readonly time = inject(Clock).time;
  private readonly first = computed(() => this.forum.brand()?.startDate ?? '');
  private readonly last = computed(() => this.forum.brand()?.endDate ?? '');

  readonly today = computed(() => wallTime(this.time(), this.forum.zone()).date);
  readonly byDate = computed(() =>
    agendaDays(this.agenda.sessions(), datesBetween(this.first(), this.last()), this.forum.zone()),
  );
  /** The day under which the present moment is listed. */
  readonly current = computed(() => currentDay(this.byDate(), this.today(), this.time()));
  readonly opening = computed(() => openingDay(this.byDate(), this.current()));
  /** For `app-segments`. */
  readonly options = computed(() =>
    [...this.byDate().keys()].map((date) => ({ value: date, label: wording().date(date) })),
  );

  /** The given date if the agenda has it, or else the opening day. */
  orOpening(date: string): string {
    return this.byDate().has(date) ? date : this.opening();
  }
}
