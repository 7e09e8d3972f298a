import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { megaphoneOutline } from 'ionicons/icons';
import { Api } from '../../lib/net/api';
import { CurrentForum } from '../../lib/data/current-forum';
import { loader } from '../../lib/data/resource';
import { Socket } from '../../lib/net/socket';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { OlderPostsComponent } from './older-posts.component';
import { PostRowComponent } from './post-row.component';
import { Updates } from './updates.service';
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  selector: 'app-manage-updates',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    Button,
    EmptyComponent,
    LinkDirective,
    LoadStateComponent,
    NewButtonComponent,
    OlderPostsComponent,
    PageComponent,
    PostRowComponent,
  ],
  template: `
    <app-page [heading]="'updates.announcements' | t" [eyebrow]="zoneLabel()" [refreshes]="[scheduled]">
      <app-new-button actions [label]="'common.newAnnouncement' | t" link="announcements/new" />
      @if (scheduled.value(); as waiting) {
        @if (waiting.length) {
          <section>
            <h2 class="strip">{{ 'updates.scheduled' | t }}</h2>
            @for (post of waiting; track post.id) {
              <app-post-row
                path="announcements"
                [post]="post"
                [flag]="post.pushed ? ('updates.willPush' | t) : ''"
              />
            }
          </section>
        }
        @if (feed().length) {
          <section>
            <h2 class="strip">{{ 'updates.published' | t }}</h2>
            @for (post of feed(); track post.id) {
              <app-post-row
                path="announcements"
                [post]="post"
                [flag]="post.pushed ? ('updates.pushed' | t) : ''"
              />
            }
            <app-older-posts path="announcements" />
          </section>
        } @else if (!waiting.length) {
          <app-empty [heading]="'updates.none' | t" [text]="'updates.noneText' | t" [icon]="icon">
            <ion-button appLink="announcements/new">{{ 'updates.writeFirst' | t }}</ion-button>
          </app-empty>
        }
      } @else {
        <app-load-state [source]="scheduled" />
      }
    </app-page>
  `,
})
export class ManageUpdatesPage {
  private readonly api = inject(Api);

  protected readonly feed = inject(Updates).feed;
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly icon = megaphoneOutline;
  protected readonly scheduled = loader(() => this.api.call('GET /announcements/scheduled'), {
    reloadOn: [inject(Socket).on('announcement:new')],
  });

  ionViewWillEnter(): void {
    void this.scheduled.reload();
  }
}
