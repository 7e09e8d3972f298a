import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import type { PersonCard } from '@core/types/api/people';
import type { PlainKey } from '@core/types/messages/phrase';
import { filter } from 'rxjs';
import { CurrentForum } from '../../lib/data/current-forum';
import { forgetOnRefusal } from '../../lib/data/forget-on-refusal';
import { loader } from '../../lib/data/resource';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Clock } from '../../lib/net/clock';
import { Connectivity } from '../../lib/net/connectivity';
import { Socket } from '../../lib/net/socket';
import { Staleness } from '../../lib/net/staleness';
import { Button } from '../../lib/ui/button.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SegmentsComponent } from '../../lib/ui/segments.component';
import { Sheets } from '../../lib/ui/sheets';
import { SteadyPipe } from '../../lib/ui/steady-list';
import type { MeetingGroup } from '../../types/meeting';
import { groupMeetings, readMeetings } from '../../utils/meetings/meeting-groups';
import { MeetingActions } from '../meetings/meeting-actions.service';
import { MeetingCardComponent } from '../meetings/meeting-card.component';
import { AssistedDayComponent } from './assisted-day.component';
import { PersonChoiceSheet } from './person-choice.sheet';

const PAGE = 30;
const SECTIONS: { group: MeetingGroup; heading: PlainKey }[] = [
  { group: 'incoming', heading: 'myMeetings.incoming' },
  { group: 'upcoming', heading: 'myMeetings.upcoming' },
  { group: 'sent', heading: 'myMeetings.sent' },
  { group: 'past', heading: 'myMeetings.past' },
];

/** The meetings and day of someone whom the user assists. Nothing of it is saved on the device. */
@Component({
  selector: 'app-assisting',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AssistedDayComponent,
    Button,
    LoadStateComponent,
    MeetingCardComponent,
    PageComponent,
    RowDirective,
    SegmentsComponent,
    SteadyPipe,
    TPipe,
  ],
  template: `
    <app-page
      back="meetings"
      [heading]="source.value()?.name ?? ('assistants.title' | t)"
      [eyebrow]="zoneLabel()"
      [refreshes]="[source]"
    >
      @if (source.value()) {
        <app-segments toolbar [label]="'assistants.title' | t" [options]="parts()" [(value)]="part" />
      }
      @if (source.value(); as day) {
        <div class="stack tight pad">
          <p class="meta">{{ 'assistants.actingFor' | t: { name: day.name } }}</p>
          <ion-button fill="outline" expand="block" [disabled]="!online()" (click)="request()">{{
            'myMeetings.request' | t
          }}</ion-button>
        </div>
        @if (part() === 'day') {
          <app-assisted-day [entries]="day.entries" [meetings]="groups().upcoming" />
        } @else {
          @for (section of sections; track section.group) {
            @let list = groups()[section.group];
            @let shown = list.slice(0, limit()) | steady: all();
            @if (shown.length > 0 || section.group === 'incoming') {
              <section [attr.aria-label]="section.heading | t">
                <h2 class="strip">
                  {{ section.heading | t }} <span>{{ list.length }}</span>
                </h2>
                @for (meeting of shown; track meeting.id) {
                  <app-meeting-card [appRow]="meeting" [meeting]="meeting" />
                } @empty {
                  <p class="row muted">{{ 'assistants.nobodyWaiting' | t }}</p>
                }
                @if (list.length > limit()) {
                  <ion-button fill="clear" expand="block" (click)="showMore()">{{
                    'myMeetings.showMore' | t
                  }}</ion-button>
                }
              </section>
            }
          }
        }
      } @else {
        <app-load-state [source]="source" />
      }
    </app-page>
  `,
})
export class AssistingPage {
  readonly userId = input.required<string>();

  private readonly api = inject(Api);
  private readonly actions = inject(MeetingActions);
  private readonly sheets = inject(Sheets);
  private readonly socket = inject(Socket);
  private readonly time = inject(Clock).time;

  protected readonly online = inject(Connectivity).online;
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly sections = SECTIONS;
  protected readonly limit = signal(PAGE);
  protected readonly part = signal('meetings');
  protected readonly parts = computed(() => [
    { value: 'meetings', label: t('assistants.meetings') },
    { value: 'day', label: t('assistants.day') },
  ]);

  protected readonly source = loader(
    () => this.api.call('GET /assisting/:userId', { params: { userId: this.userId() } }),
    {
      reloadOn: [
        this.socket.on('assisting:changed').pipe(filter(({ userId }) => userId === this.userId())),
        this.socket.on('assistants:changed'),
        inject(Staleness).suspected,
        this.actions.actedForOther,
      ],
    },
  );
  protected readonly all = computed(() =>
    readMeetings(this.source.value()?.meetings ?? [], this.userId(), wording()).map((meeting) => ({
      ...meeting,
      forUserId: this.userId(),
    })),
  );
  protected readonly groups = computed(() => groupMeetings(this.all(), this.time()));

  constructor() {
    forgetOnRefusal(this.source);
  }

  protected showMore(): void {
    this.limit.update((limit) => limit + PAGE);
  }

  protected async request(): Promise<void> {
    const person = await this.sheets.open<PersonCard>(t('assistants.withWhom'), PersonChoiceSheet, {
      except: this.userId(),
    });
    if (person) await this.actions.request(person, this.userId());
  }
}
