import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { ChatMessage } from '@core/types/api/chat';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { FewLinesPipe } from '../../lib/ui/few-lines.pipe';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { PersonNamePipe } from '../../lib/i18n/person-name';

/** A message. Content marked `badges` follows its time; the rest stands at the end of its row. */
@Component({
  selector: 'app-message',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [PersonNamePipe, AvatarComponent, FewLinesPipe, ForumTimePipe],
  host: { role: 'article' },
  template: `
    <app-avatar [name]="message().authorName" [size]="32" />
    <div class="row-main">
      <p class="byline">
        <strong class="truncate" dir="auto">{{ message().authorName | personName }}</strong>
        <span class="mono muted">{{ message().createdAt | forumTime }}</span>
        <ng-content select="[badges]" />
      </p>
      <p class="said" dir="auto">{{ message().text | fewLines }}</p>
    </div>
    <ng-content />
  `,
  styles: `
    :host {
      display: flex;
      align-items: flex-start;
      padding-inline: var(--s4) var(--s1);
    }
    app-avatar {
      margin-top: var(--s3);
      margin-inline-end: var(--s3);
    }
    @container (max-width: 17rem) {
      :host app-avatar {
        display: none;
      }
    }
    .row-main {
      padding-block: 10px;
    }
    .byline {
      display: flex;
      flex-wrap: wrap;
      align-items: baseline;
      gap: 0 var(--s2);
      font-size: var(--text-meta);
    }
  `,
})
export class MessageComponent {
  readonly message = input.required<Pick<ChatMessage, 'authorName' | 'text' | 'createdAt'>>();
}
