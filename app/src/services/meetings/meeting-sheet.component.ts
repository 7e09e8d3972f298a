import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  type OnInit,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { meetingTerms, type Meeting as MeetingAnswer } from '@core/types/api/meetings';
import { MINUTE, TEXT_LIMITS } from '@core/types/limits/common';
import { MEETING_LENGTHS, type MeetingLength } from '@core/types/limits/meeting';
import { phrase } from '@core/types/messages/phrase';
import { wallTime } from '@core/utils/time/forum-time';
import { calendarClearOutline } from 'ionicons/icons';
import type * as z from 'zod';
import { TPipe } from '../../lib/i18n/t.pipe';
import { wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { hasCode } from '../../lib/net/api-error';
import { Clock } from '../../lib/net/clock';
import { Connectivity } from '../../lib/net/connectivity';
import { CurrentForum } from '../../lib/data/current-forum';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { loader } from '../../lib/data/resource';
import { Socket } from '../../lib/net/socket';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { SegmentsComponent } from '../../lib/ui/segments.component';
import { Sheets } from '../../lib/ui/sheets';
import type { Meeting } from '../../types/meeting';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { Reminders } from '../reminders/reminders.service';
import { loadAreas } from './areas.service';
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
    TPipe,
  ],
  templateUrl: './meeting-sheet.component.html',
  styleUrl: './meeting-sheet.component.css',
})
export class MeetingSheetComponent implements OnInit, HoldsUnsavedChanges {
  readonly inviteeId = input('');
  readonly replacing = input<Meeting>();
  /** Set where the user acts as this person's assistant. */
  readonly forUserId = input<string>();

  private readonly api = inject(Api);
  private readonly meetings = inject(Meetings);
  private readonly plan = inject(DayPlan);
  private readonly sheets = inject(Sheets);
  private readonly reminders = inject(Reminders);
  private readonly time = inject(Clock).time;

  protected readonly forum = inject(CurrentForum);
  protected readonly online = inject(Connectivity).online;
  protected readonly icon = calendarClearOutline;
  protected readonly lengths = MEETING_LENGTHS;
  protected readonly noteLimit = TEXT_LIMITS.meetingNote;
  protected readonly points = computed(() => this.forum.forum()?.meetingPoints ?? []);
  protected readonly areas = loadAreas();
  protected readonly areaNames = computed(() => (this.areas.value() ?? []).map(({ name }) => name));
  protected readonly places = computed(() => [...new Set([...this.points(), ...this.areaNames()])]);

  protected readonly days = loader(
    () => {
      const id = this.replacing()?.id;
      const query = { forUserId: this.forUserId(), meetingPoint: this.area() };
      return id
        ? this.api.call('GET /meetings/:id/slots', { params: { id }, query })
        : this.api.call('GET /meetings/slots', { query: { ...query, inviteeId: this.inviteeId() } });
    },
    { reloadOn: [inject(Socket).on('meetings:changed')], keepPrevious: true },
  );
  protected readonly dates = computed(() =>
    (this.days.value() ?? []).map(({ date }) => ({ value: date, label: wording().date(date) })),
  );

  protected readonly form = inject(NonNullableFormBuilder).group({
    start: '',
    durationMin: 15 as MeetingLength,
    meetingPoint: '',
    note: '',
  });
  protected readonly length = toSignal(this.form.controls.durationMin.valueChanges, { initialValue: 15 });
  protected readonly start = toSignal(this.form.controls.start.valueChanges, { initialValue: '' });
  private readonly point = toSignal(this.form.controls.meetingPoint.valueChanges, { initialValue: '' });
  /** The chosen place, if it is an area with tables. */
  protected readonly area = computed(() => this.areaNames().find((name) => name === this.point()));
  protected readonly chosenDate = linkedSignal(() => {
    const start = this.start() ? Date.parse(this.start()) : this.replacing()?.start;
    return start ? wallTime(start, this.forum.zone()).date : '';
  });
  protected readonly day = computed(() => {
    // Where there are areas the place is chosen first, so the sheet waits to know of them.
    const days = this.areas.state() === 'loading' ? [] : (this.days.value() ?? []);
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
        const hint = this.forUserId()
          ? undefined
          : this.plan.hintFor(span, this.replacing()?.id, this.replacing()?.replacesId);
        return { start, end: span.end, time: wallTime(from, this.forum.zone()).time, hint };
      }),
  );
  /** The chosen slot. It is undefined once the day or length changes so that it is not offered, or someone takes it. */
  protected readonly slot = computed(() => this.slots().find(({ start }) => start === this.start()));
  protected readonly hinted = computed(() => this.slots().some(({ hint }) => hint));

  protected readonly send = new Editing({
    name: 'meeting',
    // Keyed by person: a proposal whose response was lost has already replaced the meeting, so the meeting's id is no longer valid.
    scope: () => {
      const old = this.replacing();
      return [old ? `proposal:${old.person?.id}` : this.inviteeId(), this.forUserId()]
        .filter(Boolean)
        .join(':');
    },
    label: () => phrase(this.replacing() ? 'myMeetings.proposalDraft' : 'myMeetings.requestDraft'),
    form: this.form,
    schema: meetingTerms,
    // An assistant does not see the note, so their proposal keeps it unless they write another.
    body: (values) => ({ ...values, note: this.forUserId() ? values.note || undefined : values.note }),
    create: (terms, clientId) => this.post({ ...terms, clientId }),
    done: (meeting) => {
      if (!this.forUserId()) this.meetings.apply(meeting);
      return this.sheets.close(true);
    },
  });

  ngOnInit(): void {
    const old = this.replacing();
    const points = this.points();
    const kept =
      old && (old.areaId || (points.length === 0 && !old.tableLost) || points.includes(old.meetingPoint));
    this.form.reset({
      start: '',
      durationMin: old?.durationMin ?? 15,
      meetingPoint: kept ? old.meetingPoint : (points[0] ?? ''),
      note: old?.note ?? '',
    });
  }

  hasUnsavedChanges(): boolean {
    return this.send.touched('note');
  }

  discardChanges(): void {
    this.send.discard();
  }

  private async post(terms: z.input<typeof meetingTerms>): Promise<MeetingAnswer> {
    const query = { forUserId: this.forUserId() };
    if (!query.forUserId) void this.reminders.ask();
    const id = this.replacing()?.id;
    try {
      return await (id
        ? this.api.call('POST /meetings/:id/propose', { params: { id }, query, body: terms })
        : this.api.call('POST /meetings', { query, body: { ...terms, inviteeId: this.inviteeId() } }));
    } catch (error) {
      if (hasCode(error, 'slot_taken') || hasCode(error, 'no_table')) void this.days.reload();
      throw error;
    }
  }
}
