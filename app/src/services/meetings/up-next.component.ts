import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { HOUR } from '@core/types/limits/common';
import { momentLabel, wallTime } from '@core/utils/time/forum-time';
import { Clock } from '../../lib/net/clock';
import { CurrentForum } from '../../lib/data/current-forum';
import { LinkDirective } from '../../lib/ui/link.directive';
import type { PlanEntry } from '../../types/meeting';
import { nowAndNext } from '../../utils/meetings/day-plan';
import { lengthLabel } from '../../utils/programme/session-labels';
import { Agenda } from '../programme/agenda.service';
import { DayPlan } from './day-plan.service';

const COUNTDOWN = 6 * HOUR;

/** Where the user should be now, and next. */
@Component({
  selector: 'app-up-next',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LinkDirective],
  template: `
    @for (cue of cues(); track cue.key) {
      <a class="row console" [appLink]="cue.link">
        <span class="badge" [class]="cue.tone">{{ cue.next ? 'Next' : 'Now' }}</span>
        <span class="row-main">
          <span class="row-title two-lines">{{ cue.title }}</span>
          <span class="row-meta">{{ cue.detail }}</span>
        </span>
      </a>
    }
  `,
  styles: `
    :host {
      display: block;
    }
    .row {
      align-items: baseline;
    }
    .badge {
      justify-content: center;
      gap: 3px;
      width: 2.625rem;
      padding: 0;
    }
    @container (max-width: 17rem) {
      .row {
        flex-direction: column;
        gap: var(--s1);
      }
    }
  `,
})
export class UpNextComponent {
  private readonly plan = inject(DayPlan);
  private readonly agenda = inject(Agenda);
  private readonly time = inject(Clock).time;
  private readonly zone = inject(CurrentForum).zone;

  protected readonly cues = computed(() =>
    nowAndNext(this.plan.entries(), this.time()).map((entry) => {
      const { key, start, meeting, session } = entry;
      const place = meeting ? meeting.meetingPoint : this.agenda.room(session.roomId)?.name;
      const next = start > this.time();
      return {
        key,
        next,
        tone: next ? 'cue' : meeting ? 'go' : 'live',
        link: meeting ? 'meetings' : `session/${key}`,
        title: meeting ? `Meeting with ${meeting.name}` : session.title,
        detail: [this.when(entry), place, session && entry.speaking && 'You speak']
          .filter(Boolean)
          .join(' · '),
      };
    }),
  );

  private when({ start, end }: PlanEntry): string {
    const left = start - this.time();
    if (left <= 0) return `Until ${wallTime(end, this.zone()).time}`;
    if (left > COUNTDOWN) return momentLabel(start, this.zone());
    return `${wallTime(start, this.zone()).time}, in ${lengthLabel(left)}`;
  }
}
