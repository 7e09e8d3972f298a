import {
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  input,
  linkedSignal,
  model,
  type WritableSignal,
} from '@angular/core';
import { Button } from './button.directive';
import { EndlessComponent } from './endless.component';
import { TPipe } from '../i18n/t.pipe';

const FIRST_ROWS = 60;

/** How many rows of a searched list are drawn. Each new search starts short again. */
export const rowLimit = (query: () => string): WritableSignal<number> =>
  linkedSignal({ source: query, computation: () => FIRST_ROWS });

/** The end of a list that is drawn only as far as `limit`. */
@Component({
  selector: 'app-show-more',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, EndlessComponent, Button],
  template: `
    @if (total() > limit()) {
      @if (endless()) {
        <app-endless [length]="limit()" (nearEnd)="limit.set(limit() + step)" />
      } @else {
        <div class="pad">
          <ion-button fill="outline" expand="block" (click)="showMore()">
            {{ 'ui.showMore' | t: { count: total() - limit() } }}
          </ion-button>
        </div>
      }
    }
  `,
})
export class ShowMoreComponent {
  readonly total = input.required<number>();
  readonly limit = model.required<number>();
  /** Scrolling draws more, in place of a button. For a list with nothing under it. */
  readonly endless = input(false, { transform: booleanAttribute });

  protected readonly step = FIRST_ROWS;

  protected showMore(): void {
    this.limit.update((limit) => Math.max(FIRST_ROWS, limit * 3));
  }
}
