import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Submission } from './submission';

/** The end of a form: why it failed, and its main button. */
@Component({
  selector: 'app-submit',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @if (of().error(); as message) {
      <p class="notice danger" role="alert">{{ message }}</p>
    }
    <button type="submit" class="btn primary block" [disabled]="disabled()" [attr.aria-busy]="of().busy()">
      <ng-content />
    </button>
  `,
})
export class SubmitComponent {
  readonly of = input.required<Submission>();
  readonly disabled = input(false);
}
