import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { chevronForward, statsChartOutline, thumbsUpOutline } from 'ionicons/icons';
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
  imports: [IconComponent],
  template: `
    @let mine = ratings.of(sessionId());
    <button type="button" class="row" (click)="rate()">
      <app-icon class="row-icon" [icon]="icons.thumbsUpOutline" />
      <span class="row-main">
        <span class="row-title">{{
          mine ? 'You gave it ' + mine.stars + ' of 5' : 'Rate this session'
        }}</span>
        <span class="row-meta truncate">{{
          mine
            ? (mine.comment ?? 'Thank you. You can still change it.')
            : 'Stars and a comment, without your name'
        }}</span>
      </span>
      <app-icon [icon]="icons.chevronForward" />
    </button>
    @if (isOrganiser()) {
      <button type="button" class="row" (click)="showResults()">
        <app-icon class="row-icon" [icon]="icons.statsChartOutline" />
        <span class="row-main row-title">Ratings and comments</span>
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
    void this.sheets.open('Rate this session', RatingFormComponent, { sessionId: this.sessionId() });
  }

  protected showResults(): void {
    void this.sheets.open('Ratings and comments', RatingResultsComponent, { sessionId: this.sessionId() });
  }
}
