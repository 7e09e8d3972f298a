import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { SendNotice } from './send-notices';
import { SayPipe } from '../i18n/t.pipe';

/** What became of a send whose answer was lost. It takes no room while there is nothing to say. */
@Component({
  selector: 'app-send-notice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [SayPipe],
  template: `
    @if (of(); as notice) {
      <p class="notice" role="alert" [class]="notice.tone">{{ notice.text | say }}</p>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    p {
      overflow-wrap: anywhere;
    }
  `,
})
export class SendNoticeComponent {
  readonly of = input.required<SendNotice | undefined>();
}
