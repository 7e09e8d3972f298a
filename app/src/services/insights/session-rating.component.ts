import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { chevronForward, statsChartOutline, thumbsUpOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Credentials } from '../../lib/net/credentials';
import { IconComponent } from '../../lib/ui/icon.component';
import { Sheets } from '../../lib/ui/sheets';
import { RatingFormComponent } from './rating-form.component';
import { RatingResultsComponent } from './rating-results.component';
import { Ratings } from './ratings.service';

/** The rating rows of a session that has ended. */
@Component({
  selector: 'app-session-rating',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, TPipe],
  template: `
    @let mine = ratings.of(sessionId());
    <button type="button" class="row" (click)="rate()">
      <app-icon class="row-icon" [icon]="icons.thumbsUpOutline" />
      <span class="row-main">
        <span class="row-title">{{
          mine ? ('ratings.youGave' | t: { stars: mine.stars }) : ('ratings.rate' | t)
        }}</span>
        <span class="row-meta truncate" dir="auto">{{
          mine ? (mine.comment ?? ('ratings.thanks' | t)) : ('ratings.rateHint' | t)
        }}</span>
      </span>
      <app-icon [icon]="icons.chevronForward" />
    </button>
    @if (isOrganiser()) {
      <button type="button" class="row" (click)="showResults()">
        <app-icon class="row-icon" [icon]="icons.statsChartOutline" />
        <span class="row-main row-title">{{ 'ratings.results' | t }}</span>
        <app-icon [icon]="icons.chevronForward" />
      </button>
    }
  `,
})
export class SessionRatingComponent {
  readonly sessionId = input.required<string>();

  private readonly sheets = inject(Sheets);

  protected readonly ratings = inject(Ratings);
  protected readonly isOrganiser = inject(Credentials).isOrganiser;
  protected readonly icons = { chevronForward, statsChartOutline, thumbsUpOutline };

  protected rate(): void {
    void this.sheets.open(t('ratings.rate'), RatingFormComponent, { sessionId: this.sessionId() });
  }

  protected showResults(): void {
    void this.sheets.open(t('ratings.results'), RatingResultsComponent, { sessionId: this.sessionId() });
  }
}
