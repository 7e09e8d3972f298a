import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { chatbubblesOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { Inbox } from './inbox.service';

@Component({
  selector: 'app-inbox',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AvatarComponent,
    Button,
    EmptyComponent,
    ForumTimePipe,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    TPipe,
  ],
  template: `
    <app-page [heading]="'messages.title' | t" [refreshes]="[]">
      @if (inbox.source.value()) {
        @for (one of inbox.conversations(); track one.person.id) {
          <a class="row" [appLink]="'messages/' + one.person.id">
            <app-avatar [name]="one.person.displayName" [photoUrl]="one.person.photoUrl" />
            <span class="row-main">
              <span class="row-title"
                ><bdi>{{ one.person.displayName }}</bdi></span
              >
              <span class="row-meta two-lines" dir="auto">{{
                one.last.toUserId === one.person.id
                  ? ('messages.yours' | t: { text: one.last.text })
                  : one.last.text
              }}</span>
              <span class="cluster">
                <span class="meta mono">{{ one.last.createdAt | forumTime: 'moment' }}</span>
                @if (one.unread; as count) {
                  <span class="badge cue">{{ 'messages.unread' | t: { count } }}</span>
                }
              </span>
            </span>
          </a>
        } @empty {
          <app-empty [heading]="'messages.none' | t" [text]="'messages.noneText' | t" [icon]="icon">
            <ion-button fill="outline" appLink="/people">{{ 'people.title' | t }}</ion-button>
          </app-empty>
        }
      } @else {
        <app-load-state [source]="inbox.source" />
      }
    </app-page>
  `,
})
export class InboxPage {
  protected readonly inbox = inject(Inbox);
  protected readonly icon = chatbubblesOutline;
}
