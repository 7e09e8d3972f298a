import { ChangeDetectionStrategy, Component, input } from '@angular/core';

/** How far a long job has come, under the name of its present step. */
@Component({
  selector: 'app-progress',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack tight' },
  template: `
    <div class="label" role="status" data-landing>{{ step() }}…</div>
    <span
      class="meter"
      role="progressbar"
      [attr.aria-label]="step()"
      [attr.aria-valuenow]="percent().toFixed()"
      [style.--value]="percent()"
    ></span>
  `,
})
export class ProgressComponent {
  readonly step = input.required<string>();
  readonly percent = input.required<number>();
}
