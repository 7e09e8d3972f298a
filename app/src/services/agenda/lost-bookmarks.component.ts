import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { filter } from 'rxjs';
import { Api } from '../../lib/net/api';
import { savedResource } from '../../lib/data/personal-lists';
import { Socket } from '../../lib/net/socket';
import { Dialogs } from '../../lib/ui/dialogs';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { AgendaNoticeComponent } from './agenda-notice.component';
import { Bookmarks } from '../programme/bookmarks.service';

/** Names the bookmarked sessions that were deleted, also to someone whom no push reached. */
@Component({
  selector: 'app-lost-bookmarks',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AgendaNoticeComponent, ForumTimePipe],
  host: { role: 'status' },
  template: `
    @if (lost.value()?.length) {
      <app-agenda-notice heading="Removed from the programme" (dismissed)="dismiss()">
        @for (session of lost.value(); track session.sessionId) {
          <p>
            {{ session.title }} <span class="meta">· {{ session.start | forumTime: 'moment' }}</span>
          </p>
        }
      </app-agenda-notice>
    }
  `,
})
export class LostBookmarksComponent {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly bookmarks = inject(Bookmarks);

  protected readonly lost = savedResource('lost-bookmarks', {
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
