import { computed, inject, Injectable } from '@angular/core';
import type { Interval } from '@core/types/interval';
import { overlaps } from '@core/utils/time/intervals';
import { Credentials } from '../../lib/net/credentials';
import type { PlanEntry } from '../../types/meeting';
import { planOf, takesTime } from '../../utils/meetings/day-plan';
import { Agenda } from '../programme/agenda.service';
import { Bookmarks } from '../programme/bookmarks.service';
import { Meetings } from './meetings.service';

/** The user's bookmarks, own talks and accepted meetings, on all days. */
@Injectable({ providedIn: 'root' })
export class DayPlan {
  private readonly agenda = inject(Agenda);
  private readonly bookmarks = inject(Bookmarks);
  private readonly meetings = inject(Meetings);
  private readonly user = inject(Credentials).user;
  private readonly talks = computed(() => this.agenda.presentedBy(this.user()?.id ?? ''));

  readonly entries = computed(() =>
    planOf(this.bookmarks.sessions(), this.talks(), this.meetings.accepted()),
  );

  /** A list that has not been loaded on this device, without which an empty plan proves nothing. */
  readonly missing = computed(() =>
    [this.bookmarks.source, this.meetings.source].find((source) => source.state() !== 'ready'),
  );

  /** A sentence on what a meeting at this time would run into, leaving out the entries with these keys. */
  hintFor(span: Interval, ...apartFrom: (string | null | undefined)[]): string | undefined {
    const [first, ...more] = this.entries().filter(
      (entry) => overlaps(entry, span) && takesTime(entry) && !apartFrom.includes(entry.key),
    );
    return first && `Overlaps ${describe(first)}${more.length > 0 ? `, and ${more.length} more` : ''}.`;
  }
}

function describe(entry: PlanEntry): string {
  if (entry.meeting) return `your meeting with ${entry.meeting.name}`;
  return `“${entry.session.title}”, ${entry.speaking ? 'where you speak' : 'which you starred'}`;
}
