import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Announcement } from '@core/types/api/updates';
import { CONTENT_LIMITS } from '@core/types/limits/content';
import { inLocale } from '@core/utils/i18n/own-texts';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Api } from '../../lib/net/api';
import { changesOf } from '../../lib/data/changes-of';
import { Connectivity } from '../../lib/net/connectivity';
import { pagedList } from '../../lib/data/paged-list';
import { Button } from '../../lib/ui/button.directive';
import { EndlessComponent } from '../../lib/ui/endless.component';
import { PostRowComponent } from './post-row.component';
import { Updates } from './updates.service';
import { Sync } from '../../lib/data/sync';

const PAGE = CONTENT_LIMITS.savedAnnouncements;

/** The announcements older than the saved ones, fetched a page at a time. */
@Component({
  selector: 'app-older-posts',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, EndlessComponent, PostRowComponent, TPipe],
  template: `
    @for (post of older(); track post.id) {
      <app-post-row [post]="post" [path]="path()" />
    }
    @if (mayHaveMore()) {
      @if (online()) {
        <app-endless [length]="list.items()?.length ?? 0" (nearEnd)="list.loadMore()" />
      }
      <div class="pad">
        <ion-button fill="outline" expand="block" [disabled]="!online()" (click)="list.loadMore()">
          {{ 'updates.older' | t }}
        </ion-button>
      </div>
    }
  `,
})
export class OlderPostsComponent {
  readonly path = input('post');

  private readonly api = inject(Api);
  private readonly textLocale = inject(Sync).textLocale;
  private readonly feed = inject(Updates).feed;

  protected readonly online = inject(Connectivity).online;
  /** Its first page is empty and stands for the saved ones, so that nothing is fetched unasked. */
  protected readonly list = pagedList<Announcement, number>(async (offset) => {
    if (offset === undefined) return { items: [], next: PAGE };
    const items = await this.api.call('GET /announcements', { query: { offset } });
    return { items, next: items.length === PAGE ? offset + PAGE : null };
  });
  protected readonly older = computed(() => {
    const saved = new Set(this.feed().map(({ id }) => id));
    return this.list
      .items()
      ?.filter(({ id }) => !saved.has(id))
      .map((post) => inLocale(post, this.textLocale()));
  });
  protected readonly mayHaveMore = computed(() => this.feed().length === PAGE && this.list.hasMore());

  constructor() {
    // A change to the saved ones shifts the offsets of the older pages.
    changesOf(this.feed).subscribe(() => void this.list.source.reload());
  }
}
