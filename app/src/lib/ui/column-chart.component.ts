import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Bar } from '../../types/chart';
import { TPipe } from '../i18n/t.pipe';

/** Counts over time. A screen reader hears each column's label and value. */
@Component({
  selector: 'app-column-chart',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe],
  template: `
    <p class="ends label">
      <span>{{ label() }}</span><span>{{ 'ui.peak' | t: { count: peak() } }}</span>
    </p>
    <ol [attr.aria-label]="label()">
      @for (bar of bars(); track $index) {
        <li [title]="bar.label + ': ' + bar.value">
          <i
            [style.height.%]="(100 * bar.value) / (peak() || 1)"
            [style.min-height.px]="bar.value ? 2 : 0"
          ></i>
          <span class="sr-only">{{ bar.label }}: {{ bar.value }}</span>
        </li>
      }
    </ol>
    <p class="ends meta mono" aria-hidden="true">
      <span>{{ bars()[0]?.label }}</span><span>{{ bars().at(-1)?.label }}</span>
    </p>
  `,
  styles: `
    ol {
      display: flex;
      gap: 2px;
      height: 72px;
      margin-block: var(--s1);
      padding: 0;
      list-style: none;
    }
    li {
      position: relative;
      flex: 1;
      background: var(--sunken);
    }
    i {
      position: absolute;
      inset: auto 0 0;
      background: var(--accent);
    }
    .ends {
      display: flex;
      justify-content: space-between;
      gap: var(--s2);
    }
  `,
})
export class ColumnChartComponent {
  readonly label = input.required<string>();
  readonly bars = input.required<Bar[]>();

  protected readonly peak = computed(() => Math.max(0, ...this.bars().map(({ value }) => value)));
}
