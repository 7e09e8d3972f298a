import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { filter } from 'rxjs';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Api } from '../../lib/net/api';
import { savedResource } from '../../lib/data/personal-lists';
import { Socket } from '../../lib/net/socket';
import { Dialogs } from '../../lib/ui/dialogs';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { AgendaNoticeComponent } from './agenda-notice.component';
import { Bookmarks } from '../programme/bookmarks.service';

/** Lists the bookmarked sessions that were deleted, for people who may have missed the push. */
@Component({
  selector: 'app-lost-bookmarks',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AgendaNoticeComponent, ForumTimePipe, TPipe],
  host: { role: 'status' },
  template: `
    @if (lost.value()?.length) {
      <app-agenda-notice [heading]="'agenda.removed' | t" (dismissed)="dismiss()">
        @for (session of lost.value(); track session.sessionId) {
          <p>
            <bdi>{{ session.title }}</bdi>&ngsp;
            <span class="meta">· {{ session.start | forumTime: 'moment' }}</span>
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
