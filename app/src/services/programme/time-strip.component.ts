import { booleanAttribute, ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { HOUR } from '@core/types/limits/common';
import { sessionStatusAt } from '@core/utils/live/session-status';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Clock } from '../../lib/net/clock';
import type { Session } from '../../types/agenda';

const SOON = 2 * HOUR;

/** The header of the sessions that start together. */
@Component({
  selector: 'app-time-strip',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe],
  template: `
    <h2 class="strip">
      <span class="time">{{ label() }}</span>
      @if (onAir()) {
        <span class="on-air">{{ 'programme.onNow' | t }}</span>
      } @else if (countdown(); as left) {
        <span class="soon">{{ 'programme.startsIn' | t: { duration: left } }}</span>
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

  protected readonly label = computed(() => {
    const start = this.start();
    if (start === null) return t('programme.fromEarlier');
    return this.dated() ? wording().moment(start) : wording().time(start);
  });
  protected readonly onAir = computed(() =>
    this.sessions().some((session) => sessionStatusAt(session, this.time()) === 'live'),
  );
  protected readonly countdown = computed(() => {
    const left = (this.start() ?? 0) - this.time();
    return left > 0 && left <= SOON ? wording().duration(left) : undefined;
  });
}
