import { ChangeDetectionStrategy, Component, input } from '@angular/core';

/** The offline message of the live screens. */
@Component({
  selector: 'app-interruption',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'status' },
  template: `
    @if (shown()) {
      <p class="notice cue">
        <strong>You're offline.</strong> Live features need a connection. This catches up by itself.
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
