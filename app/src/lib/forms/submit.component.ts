import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { SendNoticeComponent } from '../sends/send-notice.component';
import { EditNoticesComponent } from './edit-notices.component';
import type { Submission } from './submission';

/** The end of a form: why it failed, and its main button. */
@Component({
  selector: 'app-submit',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [EditNoticesComponent, SendNoticeComponent],
  host: { class: 'stack', '[class.undocked]': 'of().state?.conflicts()?.length' },
  template: `
    @if (of().state; as state) {
      <app-edit-notices [of]="state" (settled)="button.focus()" />
    }
    @if (of().error(); as message) {
      <p class="notice danger" role="alert">{{ message }}</p>
    } @else {
      <app-send-notice [of]="of().notice?.()" />
    }
    <button
      #button
      type="submit"
      class="btn primary block"
      [disabled]="disabled() || (gone() && !of().state?.recreates)"
      [attr.aria-busy]="of().busy()"
    >
      @if (gone() && of().state?.recreates) {
        Add it again
      } @else {
        <ng-content />
      }
    </button>
  `,
})
export class SubmitComponent {
  readonly of = input.required<Submission>();
  readonly disabled = input(false);

  protected readonly gone = computed(() => this.of().state?.gone() ?? false);
}
