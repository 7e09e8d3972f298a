import { ChangeDetectionStrategy, Component, input, linkedSignal } from '@angular/core';
import type { ImportChange } from '@core/types/api/agenda-import';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { ShowMoreComponent } from '../../lib/ui/show-more.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { wording } from '../../lib/i18n/wording';

export type ListedChange = Pick<ImportChange, 'title' | 'details'> & Partial<ImportChange>;

const FIRST_ROWS = 5;

/** One kind of change. A few rows of each kind show at first, so that no kind hides under a long one. */
@Component({
  selector: 'app-change-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, ForumTimePipe, ShowMoreComponent],
  host: { role: 'group', '[attr.aria-label]': 'heading()' },
  template: `
    <h3 class="strip">
      {{ heading() }} <span class="badge" [class]="tone()">{{ wording().number(count()) }}</span>
    </h3>
    <ul class="rows">
      @for (item of items().slice(0, shown()); track $index) {
        <li class="row">
          @if (item.start; as start) {
            <span class="when">
              <span class="mono">{{ start | forumTime }}</span>
              <span class="row-meta">{{ start | forumTime: 'date' }}</span>
            </span>
          }
          <span class="row-main">
            <span class="row-title"
              ><bdi>{{ item.title }}</bdi></span
            >
            @for (detail of item.details; track $index) {
              <span class="row-meta">{{ detail }}</span>
            }
            @if (item.bookmarks) {
              <span class="badge accent">{{ 'agendaImport.bookmarks' | t: { count: item.bookmarks } }}</span>
            }
          </span>
        </li>
      }
    </ul>
    @if (items().length > shown()) {
      <app-show-more [total]="count()" [(limit)]="shown" />
    } @else if (count() > items().length) {
      <p class="meta pad">{{ 'agendaImport.more' | t: { count: count() - items().length } }}</p>
    }
  `,
  styles: `
    :host {
      display: block;
    }
    .row-main {
      min-width: 10rem;
    }
    .row {
      flex-wrap: wrap;
      align-items: flex-start;
      overflow-wrap: anywhere;
    }
    .when {
      display: flex;
      flex: none;
      flex-direction: column;
      width: 4.75rem;
    }
  `,
})
export class ChangeListComponent {
  readonly heading = input.required<string>();
  readonly tone = input.required<string>();
  readonly count = input.required<number>();
  readonly items = input.required<ListedChange[]>();

  protected readonly wording = wording;
  protected readonly shown = linkedSignal({ source: this.items, computation: () => FIRST_ROWS });
}
