import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { MINUTE } from '@core/types/limits/common';
import { dateLabel, wallTime } from '@core/utils/time/forum-time';
import { calendarOutline } from 'ionicons/icons';
import { Clock } from '../../lib/net/clock';
import { CurrentForum } from '../../lib/data/current-forum';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { Sheets } from '../../lib/ui/sheets';
import { VirtualListComponent } from '../../lib/ui/virtual-list.component';
import { lengthLabel } from '../../utils/programme/session-labels';
import { SessionRowComponent } from '../programme/session-row.component';
import { DayPlan } from './day-plan.service';
import { MeetingRowComponent } from './meeting-row.component';
import { UpNextComponent } from './up-next.component';

/** Shorter gaps are spent walking. */
const WORTH_NAMING = 30 * MINUTE;

/** One day of the user's plan, under what is next. */
@Component({
  selector: 'app-my-day',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    IconComponent,
    LoadStateComponent,
    MeetingRowComponent,
    SessionRowComponent,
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
      padding-right: var(--s1);
    }
    .strip .plain-button {
      font-family: var(--sans);
      letter-spacing: 0;
      text-transform: none;
    }
    .free {
      padding: var(--s1) var(--s4) var(--s1) calc(var(--s4) + 2.625rem + var(--s3));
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
  /** It exists before it is shown, so that its host can ask `planned` without drawing another list first. */
  readonly shown = input.required<boolean>();

  private readonly sheets = inject(Sheets);
  private readonly zone = inject(CurrentForum).zone;
  private readonly plan = inject(DayPlan);
  protected readonly time = inject(Clock).time;
  protected readonly icon = calendarOutline;

  /** With no entries, the list that may yet bring some. */
  protected readonly awaited = computed(() =>
    this.plan.entries().length > 0 ? undefined : this.plan.missing(),
  );
  /** False once no day is known to have a plan. */
  readonly planned = computed(() => this.plan.entries().length > 0 || !!this.awaited());
  protected readonly items = computed(() => {
    const day = this.day();
    const dateOf = (at: number): string => wallTime(at, this.zone()).date;
    const rows = this.plan
      .entries()
      .filter(({ start, end }) => dateOf(start) <= day && day <= dateOf(end - 1))
      .map((entry) => {
        const gap = entry.freeBefore >= WORTH_NAMING && dateOf(entry.start - entry.freeBefore) === day;
        return { key: entry.key, entry, free: gap ? lengthLabel(entry.freeBefore) : '' };
      });
    return [{ key: 'next' }, { key: 'date', header: true }, ...(rows.length > 0 ? rows : [{ key: 'free' }])];
  });
  protected readonly date = computed(() => dateLabel(this.day()));
  protected readonly jump = computed(() => ({ day: this.day(), index: 0 }));

  protected async openCalendar(): Promise<void> {
    // Loaded on demand, so that Ionic's button stays out of the agenda's download.
    const { CalendarSheetComponent } = await import('./calendar-sheet.component');
    await this.sheets.open('Add to your calendar', CalendarSheetComponent);
  }
}
