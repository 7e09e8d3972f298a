import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { PartnerCounts } from '@core/types/api/partners';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { type Figure, FiguresComponent } from '../../lib/ui/figures.component';

@Component({
  selector: 'app-partner-counts',
  host: { class: 'stack tight pad' },
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FiguresComponent, TPipe],
  template: `
    <app-figures [figures]="figures()" />
    <p class="meta">{{ 'partners.countsHint' | t }}</p>
  `,
})
export class PartnerCountsComponent {
  readonly counts = input.required<PartnerCounts>();

  protected readonly figures = computed((): Figure[] => [
    { label: t('partners.visits'), value: this.counts().visits, tone: 'var(--ink)' },
    { label: t('partners.meetings'), value: this.counts().meetings, tone: 'var(--ink)' },
    { label: t('menu.leads'), value: this.counts().leads, tone: 'var(--go)' },
  ]);
}
