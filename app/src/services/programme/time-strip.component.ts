import { booleanAttribute, ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { HOUR } from '@core/types/limits/common';
import { momentLabel, wallTime } from '@core/utils/time/forum-time';
import { sessionStatusAt } from '@core/utils/live/session-status';
import { Clock } from '../../lib/net/clock';
import { CurrentForum } from '../../lib/data/current-forum';
import type { Session } from '../../types/agenda';
import { lengthLabel } from '../../utils/programme/session-labels';

const SOON = 2 * HOUR;

/** The header of the sessions that start together. */
@Component({
  selector: 'app-time-strip',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <h2 class="strip">
      <span class="time">{{ label() }}</span>
      @if (onAir()) {
        <span class="on-air">On now</span>
      } @else if (countdown(); as left) {
        <span class="soon">In {{ left }}</span>
      }
    </h2>
  `,
  styles: `
    .strip {
      white-space: nowrap;
    }
    .time {
      color: var(--ink);
      font-size: 0.875rem;
    }
    .on-air {
      color: var(--danger);
    }
    .soon {
      overflow: hidden;
      color: var(--cue);
      text-overflow: ellipsis;
    }
  `,
})
export class TimeStripComponent {
  readonly start = input.required<number | null>();
  readonly sessions = input.required<Session[]>();
  readonly dated = input(false, { transform: booleanAttribute });

  private readonly time = inject(Clock).time;
  private readonly zone = inject(CurrentForum).zone;

  protected readonly label = computed(() => {
    const start = this.start();
    if (start === null) return 'From earlier';
    return this.dated() ? momentLabel(start, this.zone()) : wallTime(start, this.zone()).time;
  });
  protected readonly onAir = computed(() =>
    this.sessions().some((session) => sessionStatusAt(session, this.time()) === 'live'),
  );
  protected readonly countdown = computed(() => {
    const left = (this.start() ?? 0) - this.time();
    return left > 0 && left <= SOON ? lengthLabel(left) : undefined;
  });
}
