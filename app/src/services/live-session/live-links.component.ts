import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { livePhaseAt } from '@core/guards/live-window';
import { chevronForward, optionsOutline, statsChartOutline } from 'ionicons/icons';
import { t } from '../../lib/i18n/wording';
import { Clock } from '../../lib/net/clock';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import type { Session } from '../../types/agenda';
import { Duties } from './duties.service';

/** On a session's detail: the way to its moderation screen, and afterwards to what was said. */
@Component({
  selector: 'app-live-links',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, LinkDirective],
  template: `
    @for (link of links(); track link.path) {
      <a class="row" [appLink]="link.path + session().id">
        <app-icon class="row-icon" [icon]="link.icon" />
        <span class="row-main">
          <span class="row-title">{{ link.title }}</span>
          <span class="row-meta">{{ link.hint }}</span>
        </span>
        <app-icon [icon]="forward" />
      </a>
    }
  `,
})
export class LiveLinksComponent {
  readonly session = input.required<Session>();

  private readonly duties = inject(Duties);
  private readonly time = inject(Clock).time;

  protected readonly forward = chevronForward;
  protected readonly links = computed(() => {
    const phase = livePhaseAt(this.session(), this.time());
    const moderates = phase !== 'off' && phase !== 'cancelled' && this.duties.moderates(this.session().id);
    return [
      moderates && {
        path: 'moderate/',
        icon: optionsOutline,
        title: t('live.moderate'),
        hint: t('live.moderateHint'),
      },
      phase === 'over' && {
        path: 'room/',
        icon: statsChartOutline,
        title: t('live.lookBack'),
        hint: t('live.lookBackHint'),
      },
    ].filter((link) => link !== false);
  });
}
