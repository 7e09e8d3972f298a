import { ChangeDetectionStrategy, Component, computed, inject, input, linkedSignal } from '@angular/core';
import type { Announcement } from '@core/types/api/updates';
import { CONTENT_LIMITS } from '@core/types/content-limits';
import { Api } from '../../lib/api';
import { Connectivity } from '../../lib/connectivity';
import { Dialogs } from '../../lib/ui/dialogs';
import { PostRowComponent } from './post-row.component';
import { Updates } from './updates.service';

const PAGE = CONTENT_LIMITS.savedAnnouncements;

/** The announcements behind the saved ones, fetched a page at a time. */
@Component({
  selector: 'app-older-posts',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [PostRowComponent],
  template: `
    @for (post of older(); track post.id) {
      <app-post-row [post]="post" [path]="path()" />
    }
    @if (mayHaveMore()) {
      <div class="pad">
        <button type="button" class="btn block" [disabled]="!online()" (click)="loadPage()">
          Show older updates
        </button>
      </div>
    }
  `,
})
export class OlderPostsComponent {
  readonly path = input('post');

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly feed = inject(Updates).feed;
  /** Any change to the feed shifts the pages, so they start again. */
  private readonly pages = linkedSignal<Announcement[], Announcement[][]>({
    source: this.feed,
    computation: () => [],
  });

  protected readonly online = inject(Connectivity).online;
  protected readonly older = computed(() => this.pages().flat());
  protected readonly mayHaveMore = computed(() => (this.pages().at(-1) ?? this.feed()).length === PAGE);

  protected async loadPage(): Promise<void> {
    const pages = this.pages();
    await this.api.call('GET /announcements', { query: { offset: (pages.length + 1) * PAGE } }).then(
      (page) => this.pages.update((current) => (current === pages ? [...pages, page] : current)),
      (error: unknown) => this.dialogs.failure(error),
    );
  }
}
