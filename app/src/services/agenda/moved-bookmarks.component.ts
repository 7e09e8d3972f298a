import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Clock } from '../../lib/net/clock';
import { CurrentForum } from '../../lib/data/current-forum';
import { movedToAnotherDay } from '../../utils/programme/session-changes';
import { AgendaNoticeComponent } from './agenda-notice.component';
import { Bookmarks } from '../programme/bookmarks.service';

/** Lists the bookmarked sessions that moved to another day, where their "Changed" badge is easy to miss. */
@Component({
  selector: 'app-moved-bookmarks',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AgendaNoticeComponent, TPipe],
  host: { role: 'status' },
  template: `
    @if (moved().length) {
      <app-agenda-notice [heading]="'agenda.moved' | t" (dismissed)="dismiss()">
        @for (session of moved(); track session.id) {
          <p>
            <bdi>{{ session.title }}</bdi>&ngsp;
            <span class="meta">· {{ 'agenda.movedTo' | t: { moment: { moment: session.start } } }}</span>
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
