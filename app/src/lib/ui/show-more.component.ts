import {
  ChangeDetectionStrategy,
  Component,
  input,
  linkedSignal,
  model,
  type WritableSignal,
} from '@angular/core';

const FIRST_ROWS = 60;

/** How many rows of a searched list are drawn. Each new search starts short again. */
export const rowLimit = (query: () => string): WritableSignal<number> =>
  linkedSignal({ source: query, computation: () => FIRST_ROWS });

/** The button under a list that is drawn only as far as `limit`. */
@Component({
  selector: 'app-show-more',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (total() > limit()) {
      <div class="pad">
        <button type="button" class="btn block" (click)="showMore()">
          Show more ({{ (total() - limit()).toLocaleString('en') }} left)
        </button>
      </div>
    }
  `,
})
export class ShowMoreComponent {
  readonly total = input.required<number>();
  readonly limit = model.required<number>();

  protected showMore(): void {
    this.limit.update((limit) => Math.max(FIRST_ROWS, limit * 3));
  }
}
