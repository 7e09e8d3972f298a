import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  signal,
  type OnInit,
} from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { meetingTerms, type Meeting as MeetingAnswer } from '@core/types/api/meetings';
import { MINUTE, TEXT_LIMITS } from '@core/types/limits';
import { MEETING_LENGTHS, type MeetingLength } from '@core/types/meeting-limits';
import { dateLabel, wallTime } from '@core/utils/forum-time';
import { calendarClearOutline } from 'ionicons/icons';
import type * as z from 'zod';
import { Api } from '../../lib/api';
import { hasCode } from '../../lib/api-error';
import { Clock } from '../../lib/clock';
import { Connectivity } from '../../lib/connectivity';
import { CurrentForum } from '../../lib/current-forum';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { randomId } from '../../lib/random-id';
import { loader } from '../../lib/resource';
import { Socket } from '../../lib/socket';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { SegmentsComponent } from '../../lib/ui/segments.component';
import { Sheets } from '../../lib/ui/sheets';
import type { Meeting } from '../../types/meeting';
import { Reminders } from '../agenda/reminders.service';
import { DayPlan } from './day-plan.service';
import { Meetings } from './meetings.service';
import { SlotGridComponent } from './slot-grid.component';

/** Requests a meeting with `inviteeId`, or proposes another time for `replacing`. */
@Component({
  selector: 'app-meeting-sheet',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    EmptyComponent,
    FieldComponent,
    ForumTimePipe,
    LoadStateComponent,
    ReactiveFormsModule,
    SegmentsComponent,
    SlotGridComponent,
    SubmitComponent,
  ],
  templateUrl: './meeting-sheet.component.html',
  styleUrl: './meeting-sheet.component.css',
})
export class MeetingSheetComponent implements OnInit {
  readonly inviteeId = input('');
  readonly replacing = input<Meeting>();

  private readonly api = inject(Api);
  private readonly meetings = inject(Meetings);
  private readonly plan = inject(DayPlan);
  private readonly sheets = inject(Sheets);
  private readonly reminders = inject(Reminders);
  private readonly time = inject(Clock).time;
  private readonly clientId = randomId();

  protected readonly forum = inject(CurrentForum);
  protected readonly online = inject(Connectivity).online;
  protected readonly icon = calendarClearOutline;
  protected readonly lengths = MEETING_LENGTHS;
  protected readonly noteLimit = TEXT_LIMITS.meetingNote;
  protected readonly points = computed(() => this.forum.forum()?.meetingPoints ?? []);

  protected readonly days = loader(
    () => {
      const id = this.replacing()?.id;
      return id
        ? this.api.call('GET /meetings/:id/slots', { params: { id } })
        : this.api.call('GET /meetings/slots', { query: { inviteeId: this.inviteeId() } });
    },
    { reloadOn: [inject(Socket).on('meetings:changed')] },
  );
  protected readonly dates = computed(() =>
    (this.days.value() ?? []).map(({ date }) => ({ value: date, label: dateLabel(date) })),
  );

  protected readonly chosenDate = signal('');
  protected readonly length = signal<MeetingLength>(15);
  protected readonly start = signal('');
  protected readonly day = computed(() => {
    const days = this.days.value() ?? [];
    return (
      days.find(({ date }) => date === this.chosenDate()) ??
      days.find(({ slots }) => slots.length > 0) ??
      days[0]
    );
  });
  protected readonly slots = computed(() =>
    (this.day()?.slots ?? [])
      .filter(({ start, longestMin }) => longestMin >= this.length() && Date.parse(start) > this.time())
      .map(({ start }) => {
        const from = Date.parse(start);
        const span = { start: from, end: from + this.length() * MINUTE };
        const hint = this.plan.hintFor(span, this.replacing()?.id, this.replacing()?.replacesId);
        return { start, end: span.end, time: wallTime(from, this.forum.zone()).time, hint };
      }),
  );
  /** Nothing once the chosen time is off the list: by another day or length, or because it was taken. */
  protected readonly slot = computed(() => this.slots().find(({ start }) => start === this.start()));
  protected readonly hinted = computed(() => this.slots().some(({ hint }) => hint));

  protected readonly form = inject(NonNullableFormBuilder).group({ meetingPoint: '', note: '' });
  protected readonly send = submission({
    form: this.form,
    schema: meetingTerms,
    body: () => ({
      ...this.form.getRawValue(),
      start: this.start(),
      durationMin: this.length(),
      clientId: this.clientId,
    }),
    send: async (terms) => {
      void this.reminders.ask();
      try {
        this.meetings.apply(await this.post(terms));
      } catch (error) {
        if (hasCode(error, 'slot_taken')) void this.days.reload();
        throw error;
      }
      await this.sheets.close(true);
    },
  });

  ngOnInit(): void {
    const old = this.replacing();
    const points = this.points();
    const kept = old && (points.length === 0 || points.includes(old.meetingPoint));
    this.form.reset({
      meetingPoint: kept ? old.meetingPoint : (points[0] ?? ''),
      note: (old?.mine && old.note) || '',
    });
    if (!old) return;
    this.length.set(old.durationMin);
    this.chosenDate.set(wallTime(old.start, this.forum.zone()).date);
  }

  hasUnsavedChanges(): boolean {
    const { note } = this.form.controls;
    return this.form.dirty && note.value.trim() !== '';
  }

  private post(terms: z.input<typeof meetingTerms>): Promise<MeetingAnswer> {
    const id = this.replacing()?.id;
    return id
      ? this.api.call('POST /meetings/:id/propose', { params: { id }, body: terms })
      : this.api.call('POST /meetings', { body: { ...terms, inviteeId: this.inviteeId() } });
  }
}
