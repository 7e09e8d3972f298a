import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';

/** The offline message of the live screens. */
@Component({
  selector: 'app-interruption',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe],
  host: { role: 'status' },
  template: `
    @if (shown()) {
      <p class="notice cue">
        <strong>{{ 'live.offlineLead' | t }}</strong> {{ 'live.catchesUp' | t }}
      </p>
    }
  `,
  styles: `
    :host {
      display: block;
    }
  `,
})
export class InterruptionComponent {
  readonly shown = input.required<boolean>();
}
