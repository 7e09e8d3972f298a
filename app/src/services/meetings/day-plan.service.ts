import { computed, inject, Injectable } from '@angular/core';
import type { Interval } from '@core/types/interval';
import { overlaps } from '@core/utils/time/intervals';
import { t } from '../../lib/i18n/wording';
import { Credentials } from '../../lib/net/credentials';
import type { PlanEntry } from '../../types/meeting';
import { planOf, takesTime } from '../../utils/meetings/day-plan';
import { Agenda } from '../programme/agenda.service';
import { Bookmarks } from '../programme/bookmarks.service';
import { MySeats } from '../programme/my-seats.service';
import { Meetings } from './meetings.service';

/** The user's bookmarks, seats, own talks and accepted meetings, on all days. */
@Injectable({ providedIn: 'root' })
export class DayPlan {
  private readonly agenda = inject(Agenda);
  private readonly bookmarks = inject(Bookmarks);
  private readonly meetings = inject(Meetings);
  private readonly seats = inject(MySeats);
  private readonly user = inject(Credentials).user;
  private readonly talks = computed(() => this.agenda.presentedBy(this.user()?.id ?? ''));

  readonly entries = computed(() =>
    planOf([...this.seats.sessions(), ...this.bookmarks.sessions()], this.talks(), this.meetings.accepted()),
  );

  /** The bookmarks or meetings, if they have not been loaded yet. Until then the plan may be incomplete. */
  readonly missing = computed(() =>
    [this.bookmarks.source, this.meetings.source].find((source) => source.state() !== 'ready'),
  );

  /** A sentence that names what a meeting at this time would overlap, leaving out the entries with these keys. */
  hintFor(span: Interval, ...apartFrom: (string | null | undefined)[]): string | undefined {
    const [first, ...more] = this.entries().filter(
      (entry) => overlaps(entry, span) && takesTime(entry) && !apartFrom.includes(entry.key),
    );
    return first && describeOverlap(first, more.length);
  }
}

function describeOverlap(entry: PlanEntry, more: number): string {
  if (entry.meeting) return t('myMeetings.overlapsMeeting', { name: entry.meeting.name, more });
  return t(entry.speaking ? 'myMeetings.overlapsTalk' : 'myMeetings.overlapsStarred', {
    title: entry.session.title,
    more,
  });
}
