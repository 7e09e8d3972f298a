import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { close } from 'ionicons/icons';
import { filter } from 'rxjs';
import { Api } from '../../lib/api';
import { savedResource } from '../../lib/resource';
import { Socket } from '../../lib/socket';
import { Dialogs } from '../../lib/ui/dialogs';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { Bookmarks } from './bookmarks.service';

/** Names the bookmarked sessions that were deleted, also to someone whom no push reached. */
@Component({
  selector: 'app-lost-bookmarks',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ForumTimePipe, IconComponent],
  host: { role: 'status' },
  template: `
    @if (lost.value()?.length) {
      <div class="notice cue">
        <div class="grow" tabindex="0">
          <strong>Removed from the programme</strong>
          @for (session of lost.value(); track session.sessionId) {
            <p>
              {{ session.title }} <span class="meta">· {{ session.start | forumTime: 'moment' }}</span>
            </p>
          }
        </div>
        <button type="button" class="icon-btn" aria-label="Dismiss" (click)="dismiss()">
          <app-icon [icon]="close" />
        </button>
      </div>
    }
  `,
  styles: `
    .notice {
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
export class LostBookmarksComponent {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly bookmarks = inject(Bookmarks);

  protected readonly close = close;
  protected readonly lost = savedResource('lost-bookmarks', () => this.api.call('GET /lost-bookmarks'), {
    reloadOn: [
      inject(Socket)
        .on('session:changed')
        .pipe(filter(({ removed }) => removed.some((id) => this.bookmarks.has(id)))),
    ],
  });

  protected async dismiss(): Promise<void> {
    await this.api.call('DELETE /lost-bookmarks').then(
      () => this.lost.set([]),
      (error: unknown) => this.dialogs.failure(error),
    );
  }
}
