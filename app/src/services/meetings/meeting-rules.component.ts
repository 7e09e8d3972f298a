import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import type { MeetingRule } from '@core/types/api/availability';
import { chevronForward } from 'ionicons/icons';
import { loader } from '../../lib/data/resource';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { Sheets } from '../../lib/ui/sheets';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { MeetingRuleSheet } from './meeting-rule.sheet';

/** Every group, with who may ask its members for a meeting. */
@Component({
  selector: 'app-meeting-rules',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, LoadStateComponent, RowDirective, SteadyPipe, TPipe],
  template: `
    <h2 class="strip">{{ 'areas.rules' | t }}</h2>
    @if (source.value(); as rules) {
      @for (rule of rules | steady; track rule.id) {
        <div [appRow]="rule">
          <button type="button" class="row" (click)="edit(rule)">
            <span class="row-main">
              <span class="row-title"
                ><bdi>{{ rule.name }}</bdi></span
              >
              <span class="row-meta">{{ senders(rule, rules) }}</span>
            </span>
            <app-icon [icon]="chevron" />
          </button>
        </div>
      } @empty {
        <p class="row muted">{{ 'areas.noGroups' | t }}</p>
      }
    } @else {
      <app-load-state [source]="source" />
    }
  `,
})
export class MeetingRulesComponent {
  private readonly api = inject(Api);
  private readonly sheets = inject(Sheets);

  readonly source = loader(() => this.api.call('GET /meeting-rules'));
  protected readonly chevron = chevronForward;

  protected senders({ restricted, fromGroupIds }: MeetingRule, all: MeetingRule[]): string {
    if (!restricted) return t('areas.anyone');
    const names = all.filter(({ id }) => fromGroupIds.includes(id)).map(({ name }) => name);
    return names.length > 0 ? t('areas.only', { groups: { all: names } }) : t('areas.nobody');
  }

  protected async edit(rule: MeetingRule): Promise<void> {
    await this.sheets.open(t('areas.ruleFor', { name: rule.name }), MeetingRuleSheet, { rule });
    await this.source.reload();
  }
}
