import { ChangeDetectionStrategy, Component, input, signal } from '@angular/core';
import type { RowRemark } from '@core/types/api/participant-import';
import { ShowMoreComponent } from '../../lib/ui/show-more.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { wording } from '../../lib/i18n/wording';

const FIRST_SHOWN = 10;

/** Rows of the file, each with its number and a reason. */
@Component({
  selector: 'app-row-remarks',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, ShowMoreComponent],
  template: `
    @if (remarks().length; as count) {
      <h3 class="strip">
        {{ heading() }} <span>{{ wording().number(count) }}</span>
      </h3>
      <ul class="rows" [attr.aria-label]="heading()">
        @for (remark of remarks().slice(0, shown()); track $index) {
          <li class="row wraps">
            <span class="label">{{ 'participantImport.row' | t: { row: remark.row.toString() } }}</span>
            <span class="row-main">
              @if (remark.value) {
                <span class="row-title"
                  ><bdi>{{ remark.value }}</bdi></span
                >
              }
              <span class="row-meta">{{ remark.reason }}</span>
            </span>
          </li>
        }
      </ul>
      <app-show-more [total]="count" [(limit)]="shown" />
    }
  `,
  styles: `
    .label {
      flex: none;
      min-width: 4.5em;
    }
    .row-main {
      overflow-wrap: anywhere;
    }
  `,
})
export class RowRemarksComponent {
  readonly heading = input.required<string>();
  readonly remarks = input.required<RowRemark[]>();

  protected readonly wording = wording;
  protected readonly shown = signal(FIRST_SHOWN);
}
