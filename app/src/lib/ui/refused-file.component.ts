import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import type { ApiError } from '../net/api-error';
import { Button } from './button.directive';
import { TPipe } from '../i18n/t.pipe';

/** Why a file could not be read, and the way on: again if that may help, or else another file. */
@Component({
  selector: 'app-refused-file',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button],
  host: { class: 'stack pad' },
  template: `
    <p class="notice danger" role="alert">{{ failure().message }} {{ 'ui.nothingChanged' | t }}</p>
    @if (failure().temporary) {
      <ion-button fill="outline" expand="block" data-landing (click)="retry.emit()">{{
        'common.tryAgain' | t
      }}</ion-button>
    } @else {
      <ion-button fill="outline" expand="block" data-landing (click)="another.emit()">
        {{ 'ui.otherFile' | t }}
      </ion-button>
    }
  `,
})
export class RefusedFileComponent {
  readonly failure = input.required<Pick<ApiError, 'message' | 'temporary'>>();
  readonly retry = output();
  readonly another = output();
}
