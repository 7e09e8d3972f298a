import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Bar } from '../../types/chart';
import { LinkDirective } from './link.directive';
import { LocalNumberPipe } from '../i18n/number.pipe';

/** Level meters, one under another, each with its figure. */
@Component({
  selector: 'app-bar-chart',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LocalNumberPipe, LinkDirective],
  template: `
    @for (bar of bars(); track $index) {
      <div class="bar" [class.linked]="bar.path">
        @if (bar.path; as path) {
          <a class="row-link two-lines" dir="auto" [appLink]="path">{{ bar.label }}</a>
        } @else {
          <span class="truncate" dir="auto">{{ bar.label }}</span>
        }
        <span class="mono">{{ bar.figure ?? (bar.value | localNumber) }}</span>
        <i class="meter" [style.--value]="(100 * bar.value) / scale()"></i>
      </div>
    } @empty {
      <p class="muted">{{ empty() }}</p>
    }
  `,
  styles: `
    :host {
      display: block;
    }
    .bar {
      position: relative;
      display: grid;
      grid-template-columns: minmax(0, 1fr) auto;
      gap: 2px var(--s3);
      padding-bottom: var(--s2);
      font-size: 0.875rem;
    }
    .linked {
      align-content: center;
      min-height: var(--target);
    }
    .meter {
      grid-column: 1 / -1;
    }
  `,
})
export class BarChartComponent {
  readonly bars = input.required<Bar[]>();
  /** The value of a full bar; by default the largest. */
  readonly max = input<number>();
  readonly empty = input('');

  protected readonly scale = computed(
    () => this.max() ?? Math.max(1, ...this.bars().map(({ value }) => value)),
  );
}
