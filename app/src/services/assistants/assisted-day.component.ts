import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { AssistedDay } from '@core/types/api/assistants';
import type { PlainKey } from '@core/types/messages/phrase';
import { placeOf } from '@core/utils/time/meeting-place';
import { TPipe } from '../../lib/i18n/t.pipe';
import { say, t, wording } from '../../lib/i18n/wording';
import { Clock } from '../../lib/net/clock';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import type { Meeting } from '../../types/meeting';
import { Agenda } from '../programme/agenda.service';

type Entry = AssistedDay['entries'][number];

const KINDS: Record<Entry['kind'], PlainKey> = {
  speaking: 'assistants.speaking',
  seat: 'assistants.seat',
  starred: 'assistants.starred',
  busy: 'assistants.busy',
  unavailable: 'assistants.unavailable',
};

/** What is still to come for someone whom the user assists, day by day. */
@Component({
  selector: 'app-assisted-day',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ForumTimePipe, TPipe],
  template: `
    @for (line of lines(); track $index) {
      @if (line.day !== lines()[$index - 1]?.day) {
        <h2 class="strip">{{ line.day }}</h2>
      }
      <div class="row">
        <div class="times mono">
          <span>{{ line.start | forumTime }}</span>
          <span class="muted">{{ line.end | forumTime }}</span>
        </div>
        <div class="row-main">
          <span class="row-title"
            ><bdi>{{ line.title }}</bdi></span
          >
          @if (line.detail) {
            <span class="row-meta"
              ><bdi>{{ line.detail }}</bdi></span
            >
          }
        </div>
      </div>
    } @empty {
      <p class="row muted">{{ 'assistants.emptyDay' | t }}</p>
    }
  `,
  styles: `
    .times {
      display: grid;
      flex: none;
      font-size: var(--text-meta);
    }
  `,
})
export class AssistedDayComponent {
  readonly entries = input.required<Entry[]>();
  /** The accepted ones. */
  readonly meetings = input.required<Meeting[]>();

  private readonly agenda = inject(Agenda);
  private readonly time = inject(Clock).time;

  protected readonly lines = computed(() =>
    [
      ...this.meetings().map((meeting) => ({
        start: meeting.start,
        end: meeting.end,
        title: t('myDay.meetingWith', { name: meeting.name }),
        detail: say(placeOf(meeting)),
      })),
      ...this.entries().map(({ kind, sessionId, start, end }) => {
        const session = sessionId ? this.agenda.session(sessionId) : undefined;
        const detail = session ? [t(KINDS[kind]), this.agenda.room(session.roomId)?.name] : [];
        return {
          start: Date.parse(start),
          end: Date.parse(end),
          title: session?.title ?? t(KINDS[kind]),
          detail: detail.filter(Boolean).join(' · '),
        };
      }),
    ]
      .filter(({ end }) => end > this.time())
      .sort((a, b) => a.start - b.start)
      .map((line) => ({ ...line, day: wording().day(line.start) })),
  );
}
