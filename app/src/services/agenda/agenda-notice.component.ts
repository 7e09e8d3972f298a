import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { close } from 'ionicons/icons';
import { IconComponent } from '../../lib/ui/icon.component';

/** News about bookmarked sessions, above the agenda until it is dismissed. */
@Component({
  selector: 'app-agenda-notice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent],
  host: { class: 'notice cue' },
  template: `
    <div class="grow" tabindex="0">
      <strong>{{ heading() }}</strong>
      <ng-content />
    </div>
    <button type="button" class="plain-button icon" aria-label="Dismiss" (click)="dismissed.emit()">
      <app-icon [icon]="close" />
    </button>
  `,
  styles: `
    :host {
      display: flex;
      align-items: flex-start;
      padding: var(--s2) var(--s1) var(--s2) 13px;
      border-bottom: 1px solid var(--rule);
    }
    .grow {
      max-height: 20vh;
      overflow-y: auto;
    }
  `,
})
export class AgendaNoticeComponent {
  readonly heading = input.required<string>();
  readonly dismissed = output();

  protected readonly close = close;
}
