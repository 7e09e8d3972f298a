import { ChangeDetectionStrategy, Component, computed, effect, inject, signal } from '@angular/core';
import { megaphoneOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Credentials } from '../../lib/net/credentials';
import { CurrentForum } from '../../lib/data/current-forum';
import { Navigation } from '../../lib/navigation/navigation';
import { inFront } from '../../lib/device/resumed';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { OlderPostsComponent } from './older-posts.component';
import { PostRowComponent } from './post-row.component';
import { Updates } from './updates.service';

@Component({
  selector: 'app-updates',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    LinkDirective,
    LoadStateComponent,
    OlderPostsComponent,
    PageComponent,
    PostRowComponent,
    TPipe,
  ],
  template: `
    <app-page [heading]="'updates.title' | t" [refreshes]="[]">
      @if (isOrganiser()) {
        <ion-button actions fill="outline" size="small" appLink="/manage/announcements/new">{{
          'updates.write' | t
        }}</ion-button>
      }
      @if (updates.source.state() !== 'ready') {
        <app-load-state [source]="updates.source" />
      } @else if (updates.feed().length) {
        <h2 class="strip">
          <span>{{ 'updates.latest' | t }}</span><span class="aside">{{ zoneLabel() }}</span>
        </h2>
        @for (post of updates.feed(); track post.id) {
          <app-post-row [post]="post" [flag]="isNew(post.publishedAt) ? ('updates.new' | t) : ''" />
        }
        <app-older-posts />
      } @else {
        <app-empty [heading]="'updates.empty' | t" [text]="'updates.emptyText' | t" [icon]="icon" />
      }
    </app-page>
  `,
})
export class UpdatesPage {
  private readonly navigation = inject(Navigation);
  private readonly inView = computed(() => this.navigation.tab() === 'updates');
  private readonly inFront = inFront();
  /** What had been read when this visit began, so that "New" marks last for the visit. */
  private readonly readBefore = signal<string | undefined>(undefined);

  protected readonly updates = inject(Updates);
  protected readonly isOrganiser = inject(Credentials).isOrganiser;
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly icon = megaphoneOutline;

  constructor() {
    effect(() => {
      if (!this.inView()) return this.readBefore.set(undefined);
      const readUntil = this.updates.readUntil();
      this.readBefore.update((before) => before ?? readUntil);
      if (this.inFront()) this.updates.markAllRead();
    });
  }

  protected isNew(publishedAt: string): boolean {
    return publishedAt > (this.readBefore() ?? publishedAt);
  }
}
