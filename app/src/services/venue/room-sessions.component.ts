import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Clock } from '../../lib/net/clock';
import type { Session } from '../../types/agenda';
import { AgendaDays } from '../programme/agenda-days.service';
import { SessionRowComponent } from '../programme/session-row.component';

/** A room's sessions: now, next, the later ones, then those that are over. */
@Component({
  selector: 'app-room-sessions',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [SessionRowComponent, TPipe],
  template: `
    @for (group of groups(); track group.label) {
      <section>
        <h3 class="strip">{{ group.label }}</h3>
        @for (session of group.sessions; track session.id) {
          <app-session-row [session]="session" [dated]="!today().has(session)" />
        }
      </section>
    } @empty {
      <p class="pad muted">{{ 'venue.emptyRoom' | t }}</p>
    }
  `,
  styles: `
    .strip {
      position: static;
    }
  `,
})
export class RoomSessionsComponent {
  /** By start. */
  readonly sessions = input.required<readonly Session[]>();

  private readonly days = inject(AgendaDays);
  private readonly time = inject(Clock).time;

  protected readonly today = computed(() => new Set(this.days.byDate().get(this.days.today())?.sessions));
  protected readonly groups = computed(() => {
    const now = this.time();
    const coming = this.sessions().filter(({ start }) => start > now);
    return [
      {
        label: t('programme.now'),
        sessions: this.sessions().filter(({ start, end }) => start <= now && now < end),
      },
      { label: t('venue.next'), sessions: coming.slice(0, 1) },
      { label: t('venue.later'), sessions: coming.slice(1) },
      { label: t('venue.earlier'), sessions: this.sessions().filter(({ end }) => end <= now) },
    ].filter(({ sessions }) => sessions.length > 0);
  });
}
