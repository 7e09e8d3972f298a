import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { chatbubblesOutline, chevronForward } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { Inbox } from './inbox.service';

/** The way to the inbox, for someone who has a conversation. */
@Component({
  selector: 'app-inbox-link',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, LinkDirective, TPipe],
  template: `
    @if (inbox.conversations().length > 0) {
      <a class="row" appLink="messages">
        <app-icon class="row-icon" [icon]="icons.chatbubblesOutline" />
        <span class="row-main row-title">{{ 'messages.title' | t }}</span>
        @if (inbox.unread(); as count) {
          <span class="badge cue">{{ 'messages.unread' | t: { count } }}</span>
        }
        <app-icon [icon]="icons.chevronForward" />
      </a>
    }
  `,
  styles: `
    :host {
      flex: none;
    }
  `,
})
export class InboxLinkComponent {
  protected readonly inbox = inject(Inbox);
  protected readonly icons = { chatbubblesOutline, chevronForward };
}
