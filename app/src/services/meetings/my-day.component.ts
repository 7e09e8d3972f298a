import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { MINUTE } from '@core/types/limits/common';
import { wallTime } from '@core/utils/time/forum-time';
import { calendarOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Clock } from '../../lib/net/clock';
import { CurrentForum } from '../../lib/data/current-forum';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { Sheets } from '../../lib/ui/sheets';
import { VirtualListComponent } from '../../lib/ui/virtual-list.component';
import { SessionRowComponent } from '../programme/session-row.component';
import { DayPlan } from './day-plan.service';
import { MeetingRowComponent } from './meeting-row.component';
import { UpNextComponent } from './up-next.component';

/** Shorter gaps are not shown as free time. */
const SHORTEST_GAP = 30 * MINUTE;

/** One day of the user's plan, below the current and next entry. */
@Component({
  selector: 'app-my-day',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    IconComponent,
    LoadStateComponent,
    MeetingRowComponent,
    SessionRowComponent,
    TPipe,
    UpNextComponent,
    VirtualListComponent,
  ],
  templateUrl: './my-day.component.html',
  styles: `
    :host {
      display: contents;
    }
    .strip {
      flex-wrap: wrap;
      padding-block: 0;
      padding-inline-end: var(--s1);
    }
    .strip .plain-button {
      font-family: var(--sans);
      letter-spacing: 0;
      text-transform: none;
    }
    .free {
      padding-block: var(--s1);
      padding-inline: calc(var(--s4) + 2.625rem + var(--s3)) var(--s4);
      border-bottom: 1px solid var(--rule);
    }
    app-meeting-row {
      --track: var(--go);
    }
  `,
})
export class MyDayComponent {
  /** `YYYY-MM-DD` */
  readonly day = input.required<string>();
  /** The component is created while still hidden, so that its parent can read `planned` before choosing which list to draw. */
  readonly shown = input.required<boolean>();

  private readonly sheets = inject(Sheets);
  private readonly zone = inject(CurrentForum).zone;
  private readonly plan = inject(DayPlan);
  protected readonly time = inject(Clock).time;
  protected readonly icon = calendarOutline;

  /** While the plan is empty, the list that is still loading, if any. */
  protected readonly awaited = computed(() =>
    this.plan.entries().length > 0 ? undefined : this.plan.missing(),
  );
  /** False when both lists have loaded and no day has an entry. */
  readonly planned = computed(() => this.plan.entries().length > 0 || !!this.awaited());
  protected readonly items = computed(() => {
    const day = this.day();
    const dateOf = (at: number): string => wallTime(at, this.zone()).date;
    const rows = this.plan
      .entries()
      .filter(({ start, end }) => dateOf(start) <= day && day <= dateOf(end - 1))
      .map((entry) => {
        const gap = entry.freeBefore >= SHORTEST_GAP && dateOf(entry.start - entry.freeBefore) === day;
        return { key: entry.key, entry, free: gap ? entry.freeBefore : 0 };
      });
    return [{ key: 'next' }, { key: 'date', header: true }, ...(rows.length > 0 ? rows : [{ key: 'free' }])];
  });
  protected readonly date = computed(() => wording().date(this.day()));
  protected readonly jump = computed(() => ({ day: this.day(), index: 0 }));

  protected async openCalendar(): Promise<void> {
    // Loaded on demand, so that Ionic's button stays out of the agenda's download.
    const { CalendarSheetComponent } = await import('./calendar-sheet.component');
    await this.sheets.open(t('calendarFeed.title'), CalendarSheetComponent);
  }
}
