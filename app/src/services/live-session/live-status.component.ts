import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { LIVE_GRACE } from '@core/types/limits/common';
import { offsetLabel } from '@core/utils/time/forum-time';
import { CurrentForum } from '../../lib/data/current-forum';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { Agenda } from '../programme/agenda.service';
import type { LiveSession } from './live-session';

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
          <span>Until {{ session.end | forumTime }} {{ offsetLabel(session.end, zone()) }}</span>
        }
        @case ('grace') {
          <span class="badge cue">Ended</span>
          <span>Open until {{ session.end + grace | forumTime }} {{ offsetLabel(session.end, zone()) }}</span>
        }
        @case ('early') {
          <span class="badge cue">Stand by</span>
          <span
            >Opens {{ session.start | forumTime: 'moment' }} {{ offsetLabel(session.start, zone()) }}</span
          >
        }
        @case ('cancelled') {
          <span class="badge danger">Cancelled</span>
        }
        @case ('off') {
          <span class="badge">Closed</span>
          <span>Live features are off</span>
        }
        @default {
          <span class="badge">Closed</span>
          <span>Ended {{ session.end | forumTime: 'moment' }} {{ offsetLabel(session.end, zone()) }}</span>
        }
      }
      <span class="grow truncate if-roomy">{{ place() }}</span>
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
    :host(:empty) {
      display: none;
    }
    .grow {
      flex-basis: auto;
      color: var(--muted);
    }
  `,
})
export class LiveStatusComponent {
  readonly room = input.required<LiveSession>();

  private readonly agenda = inject(Agenda);

  protected readonly zone = inject(CurrentForum).zone;
  protected readonly offsetLabel = offsetLabel;
  protected readonly grace = LIVE_GRACE;
  protected readonly place = computed(() => this.agenda.room(this.room().session()?.roomId ?? null)?.name);
}
