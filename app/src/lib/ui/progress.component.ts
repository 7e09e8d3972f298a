import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonProgressBar } from '@ionic/angular/ion-progress-bar';

/** How far a long job has come, under the name of its present step. */
@Component({
  selector: 'app-progress',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IonProgressBar],
  host: { class: 'stack tight' },
  template: `
    <div class="label" role="status" data-landing>{{ step() }}…</div>
    <ion-progress-bar [attr.aria-label]="step()" [value]="percent() / 100" />
  `,
  styles: `
    ion-progress-bar {
      --background: var(--sunken);
      --progress-background: var(--accent);
      block-size: 8px;
      border-radius: 0;
    }
  `,
})
export class ProgressComponent {
  readonly step = input.required<string>();
  readonly percent = input.required<number>();
}
