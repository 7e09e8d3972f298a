import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { close } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { IconComponent } from '../../lib/ui/icon.component';

/** A notice about bookmarked sessions, shown above the agenda until it is dismissed. */
@Component({
  selector: 'app-agenda-notice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, TPipe],
  host: { class: 'notice cue' },
  template: `
    <div class="grow" tabindex="0">
      <strong>{{ heading() }}</strong>
      <ng-content />
    </div>
    <button
      type="button"
      class="plain-button icon"
      [attr.aria-label]="'agenda.dismiss' | t"
      (click)="dismissed.emit()"
    >
      <app-icon [icon]="close" />
    </button>
  `,
  styles: `
    :host {
      display: flex;
      align-items: flex-start;
      padding-block: var(--s2);
      padding-inline: 13px var(--s1);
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
