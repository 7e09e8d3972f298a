import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { Clock } from '../../lib/net/clock';
import { CurrentForum } from '../../lib/data/current-forum';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { movedToAnotherDay } from '../../utils/programme/session-changes';
import { AgendaNoticeComponent } from './agenda-notice.component';
import { Bookmarks } from '../programme/bookmarks.service';

/** Names the bookmarked sessions that moved to another day, whose "Changed" badge left the list with them. */
@Component({
  selector: 'app-moved-bookmarks',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AgendaNoticeComponent, ForumTimePipe],
  host: { role: 'status' },
  template: `
    @if (moved().length) {
      <app-agenda-notice heading="Moved to another day" (dismissed)="dismiss()">
        @for (session of moved(); track session.id) {
          <p>
            {{ session.title }} <span class="meta">· now {{ session.start | forumTime: 'moment' }}</span>
          </p>
        }
      </app-agenda-notice>
    }
  `,
})
export class MovedBookmarksComponent {
  private readonly bookmarks = inject(Bookmarks);
  private readonly zone = inject(CurrentForum).zone;
  private readonly time = inject(Clock).time;

  protected readonly moved = computed(() =>
    this.bookmarks
      .sessions()
      .filter(({ cancelled, end }) => !cancelled && end > this.time())
      .filter((session) =>
        movedToAnotherDay(session, this.bookmarks.seenVersion(session.id) ?? '', this.zone()),
      ),
  );

  protected dismiss(): void {
    for (const session of this.moved()) this.bookmarks.markSeen(session);
  }
}
