import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { HOUR } from '@core/types/limits/common';
import { TPipe } from '../../lib/i18n/t.pipe';
import { placeOf } from '@core/utils/time/meeting-place';
import { say, t, wording } from '../../lib/i18n/wording';
import { Clock } from '../../lib/net/clock';
import { LinkDirective } from '../../lib/ui/link.directive';
import type { PlanEntry } from '../../types/meeting';
import { nowAndNext } from '../../utils/meetings/day-plan';
import { Agenda } from '../programme/agenda.service';
import { DayPlan } from './day-plan.service';

const COUNTDOWN = 6 * HOUR;

/** Where the user should be now, and next. */
@Component({
  selector: 'app-up-next',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LinkDirective, TPipe],
  template: `
    @for (cue of cues(); track cue.key) {
      <a class="row console" [appLink]="cue.link">
        <span class="badge" [class]="cue.tone">{{ (cue.next ? 'myDay.next' : 'myDay.now') | t }}</span>
        <span class="row-main">
          <span class="row-title two-lines"
            ><bdi>{{ cue.title }}</bdi></span
          >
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
      flex: none;
      min-width: 2.625rem;
      padding: 0 2px;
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

  protected readonly cues = computed(() =>
    nowAndNext(this.plan.entries(), this.time()).map((entry) => {
      const { key, start, meeting, session } = entry;
      const place = meeting ? say(placeOf(meeting)) : this.agenda.room(session.roomId)?.name;
      const next = start > this.time();
      return {
        key,
        next,
        tone: next ? 'cue' : meeting ? 'go' : 'live',
        link: meeting ? 'meetings' : `session/${key}`,
        title: meeting ? t('myDay.meetingWith', { name: meeting.name }) : session.title,
        detail: [this.when(entry), place, session && entry.speaking && t('myDay.youSpeak')]
          .filter(Boolean)
          .join(' · '),
      };
    }),
  );

  private when({ start, end }: PlanEntry): string {
    const left = start - this.time();
    if (left <= 0) return t('myDay.until', { time: { time: end } });
    if (left > COUNTDOWN) return wording().moment(start);
    return t('myDay.startsIn', { time: { time: start }, length: { duration: left } });
  }
}
