import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { LIVE_GRACE } from '@core/types/limits';
import { CurrentForum } from '../../lib/current-forum';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { Agenda } from '../agenda/agenda.service';
import type { LiveRoom } from './live-room';

/** The console's line under a session's title: on air or not, until when, and where. */
@Component({
  selector: 'app-room-status',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ForumTimePipe],
  template: `
    @if (room().session(); as session) {
      @switch (room().phase()) {
        @case ('live') {
          <span class="badge live">Live</span>
          <span>Until {{ session.end | forumTime }}</span>
        }
        @case ('grace') {
          <span class="badge cue">Ended</span>
          <span>Open until {{ session.end + grace | forumTime }}</span>
        }
        @case ('early') {
          <span class="badge cue">Stand by</span>
          <span>Opens {{ session.start | forumTime: 'moment' }}</span>
        }
        @case ('cancelled') {
          <span class="badge danger">Cancelled</span>
        }
        @default {
          <span class="badge">Closed</span>
        }
      }
      <span class="grow truncate">{{ place() }}</span>
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: var(--s1) var(--s2);
      padding: 0 var(--s4) var(--s3);
      font-size: var(--text-meta);
    }
    .grow {
      color: var(--muted);
    }
  `,
})
export class RoomStatusComponent {
  readonly room = input.required<LiveRoom>();

  private readonly agenda = inject(Agenda);
  private readonly zoneLabel = inject(CurrentForum).zoneLabel;

  protected readonly grace = LIVE_GRACE;
  protected readonly place = computed(() =>
    [this.zoneLabel(), this.agenda.room(this.room().session()?.roomId ?? null)?.name]
      .filter(Boolean)
      .join(' · '),
  );
}
