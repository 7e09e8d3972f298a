import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { unavailableInput, type UnavailableTime } from '@core/types/api/availability';
import { MEETING_HOURS } from '@core/types/limits/meeting';
import { datesBetween, wallTime } from '@core/utils/time/forum-time';
import { overlaps } from '@core/utils/time/intervals';
import { close } from 'ionicons/icons';
import { CurrentForum } from '../../lib/data/current-forum';
import { loader } from '../../lib/data/resource';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Clock } from '../../lib/net/clock';
import { Connectivity } from '../../lib/net/connectivity';
import { Socket } from '../../lib/net/socket';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { isoFromField } from '../../utils/forms/time-field';
import { QUARTER_HOURS } from '../../utils/meetings/quarter-hours';
import { Meetings } from './meetings.service';

@Component({
  selector: 'app-unavailable',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    FieldComponent,
    ForumTimePipe,
    IconComponent,
    LoadStateComponent,
    PageComponent,
    ReactiveFormsModule,
    RowDirective,
    SteadyPipe,
    SubmitComponent,
    TPipe,
  ],
  template: `
    <app-page
      back="meetings"
      [heading]="'unavailable.title' | t"
      [eyebrow]="forum.zoneLabel()"
      [refreshes]="[marked]"
    >
      <form class="stack pad" [formGroup]="form" (ngSubmit)="add.run()">
        <p>{{ 'unavailable.intro' | t }}</p>
        <app-field [label]="'myMeetings.date' | t">
          <select formControlName="date">
            @for (date of dates(); track date; let first = $first) {
              <option [value]="first ? '' : date">{{ wording().date(date) }}</option>
            }
          </select>
        </app-field>
        <div class="pair">
          <app-field [label]="'unavailable.from' | t">
            <select formControlName="start">
              @for (time of times.slice(0, -1); track time) {
                <option [value]="time">{{ wording().clockTime(time) }}</option>
              }
            </select>
          </app-field>
          <app-field [label]="'unavailable.until' | t">
            <select formControlName="end">
              @for (time of times.slice(1); track time) {
                <option [value]="time">{{ wording().clockTime(time) }}</option>
              }
            </select>
          </app-field>
        </div>
        <app-submit [of]="add" [disabled]="!online()">{{ 'unavailable.add' | t }}</app-submit>
      </form>
      <h2 class="strip">{{ 'unavailable.marked' | t }}</h2>
      @if (marked.value(); as list) {
        @for (time of list | steady; track time.id) {
          <div class="row" [appRow]="time">
            <span class="row-main">
              <span class="row-title mono"
                >{{ time.start | forumTime: 'moment' }}–{{ time.end | forumTime }}</span
              >
              @if (hasMeeting(time)) {
                <span class="row-meta">{{ 'unavailable.meetingStands' | t }}</span>
              }
            </span>
            <ion-button
              fill="clear"
              class="icon"
              [label]="removeLabel(time)"
              [disabled]="!online()"
              (click)="remove(time)"
            >
              <app-icon [icon]="closeIcon" />
            </ion-button>
          </div>
        } @empty {
          <p class="row muted">{{ 'unavailable.none' | t }}</p>
        }
      } @else {
        <app-load-state [source]="marked" />
      }
    </app-page>
  `,
})
export class UnavailablePage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly meetings = inject(Meetings);
  private readonly clock = inject(Clock);

  protected readonly forum = inject(CurrentForum);
  protected readonly online = inject(Connectivity).online;
  protected readonly wording = wording;
  protected readonly closeIcon = close;
  protected readonly times = QUARTER_HOURS;
  protected readonly marked = loader(() => this.api.call('GET /unavailable-times'), {
    reloadOn: [inject(Socket).on('meetings:changed')],
  });

  /** The forum's days from today on, or its last day once it is over. */
  protected readonly dates = computed(() => {
    const forum = this.forum.forum();
    if (!forum) return [];
    const today = wallTime(this.clock.time(), forum.timezone).date;
    return datesBetween(forum.startDate, forum.endDate).filter(
      (date) => date >= today || date === forum.endDate,
    );
  });
  /** An empty `date` is the first of `dates`, which are not known when the form is made. */
  protected readonly form = inject(NonNullableFormBuilder).group({
    date: '',
    start: MEETING_HOURS.opens as string,
    end: MEETING_HOURS.closes as string,
  });
  protected readonly add = submission({
    form: this.form,
    schema: unavailableInput,
    body: () => this.span(),
    send: async () => {
      await this.api.call('POST /unavailable-times', { body: this.span() });
      await this.marked.reload();
      this.dialogs.toast(t('unavailable.added'));
    },
  });

  protected hasMeeting({ start, end }: UnavailableTime): boolean {
    const span = { start: Date.parse(start), end: Date.parse(end) };
    return this.meetings.accepted().some((meeting) => overlaps(meeting, span));
  }

  protected removeLabel({ start }: UnavailableTime): string {
    return t('unavailable.remove', { moment: { moment: Date.parse(start) } });
  }

  protected async remove({ id }: UnavailableTime): Promise<void> {
    await this.dialogs.attempt(this.api.call('DELETE /unavailable-times/:id', { params: { id } }));
    await this.marked.reload();
  }

  private span(): { start: string; end: string } {
    const { date, start, end } = this.form.getRawValue();
    const on = (time: string): string =>
      isoFromField(`${date || this.dates()[0]}T${time}`, this.forum.zone());
    return { start: on(start), end: on(end) };
  }
}
