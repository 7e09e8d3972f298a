import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { STARS } from '@core/types/api/insights';
import { TPipe } from '../../lib/i18n/t.pipe';
import { wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { loader } from '../../lib/data/resource';
import { BarChartComponent } from '../../lib/ui/bar-chart.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { starBars } from '../../utils/insights/star-bars';

@Component({
  selector: 'app-rating-results',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [BarChartComponent, LoadStateComponent, TPipe],
  template: `
    @if (ratings.value(); as all) {
      <p class="strip">{{ stars().summary || ('ratings.stars' | t) }}</p>
      <app-bar-chart class="pad" [empty]="'ratings.nobody' | t" [bars]="stars().bars" />
      @for (rating of all; track $index) {
        @if (rating.comment) {
          <p class="row">
            <span class="mono">{{ rating.stars }}/5</span>
            <span class="grow prose" dir="auto">{{ rating.comment }}</span>
          </p>
        }
      }
    } @else {
      <app-load-state [source]="ratings" />
    }
  `,
})
export class RatingResultsComponent {
  readonly sessionId = input.required<string>();

  private readonly api = inject(Api);

  protected readonly ratings = loader(() =>
    this.api.call('GET /ratings', { query: { sessionId: this.sessionId() } }),
  );
  protected readonly stars = computed(() =>
    starBars(
      STARS.map((value) => this.ratings.value()?.filter(({ stars }) => stars === value).length ?? 0),
      wording(),
    ),
  );
}
