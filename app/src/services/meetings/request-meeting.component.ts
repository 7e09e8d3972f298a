import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { cafeOutline } from 'ionicons/icons';
import { placeOf } from '@core/utils/time/meeting-place';
import { SayPipe, TPipe } from '../../lib/i18n/t.pipe';
import { Clock } from '../../lib/net/clock';
import { Connectivity } from '../../lib/net/connectivity';
import { CurrentForum } from '../../lib/data/current-forum';
import { Button } from '../../lib/ui/button.directive';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { statusOf } from '../../utils/meetings/meeting-groups';
import { MeetingActions, type Invitee } from './meeting-actions.service';
import { Meetings } from './meetings.service';

/** A profile's Request meeting button, with what is already arranged with that person. */
@Component({
  selector: 'app-request-meeting',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, ForumTimePipe, IconComponent, LinkDirective, SayPipe, TPipe],
  host: { class: 'stack tight' },
  template: `
    <ion-button
      fill="outline"
      expand="block"
      [disabled]="!online() || !available()"
      (click)="actions.request(person())"
    >
      <app-icon slot="start" [icon]="icon" />{{ 'myMeetings.request' | t }}
    </ion-button>
    @if (online() && !available()) {
      <p class="meta">{{ 'myMeetings.notTaking' | t }}</p>
    }
    @for (meeting of arranged(); track meeting.id) {
      <a class="notice cluster" appLink="meetings" [class]="meeting.status.tone">
        <span
          >{{ meeting.start | forumTime: 'moment' }} · <bdi>{{ meeting.place | say }}</bdi></span
        >
        <span class="badge" [class]="meeting.status.tone">{{ meeting.status.label | t }}</span>
      </a>
    }
    @if (arranged().length > 0) {
      <p class="meta">{{ 'myMeetings.timesIn' | t: { zone: zoneLabel() } }}</p>
    }
  `,
  styles: `
    a {
      justify-content: space-between;
      color: var(--ink);
      text-decoration: none;
    }
    a:active {
      background: var(--pressed);
    }
  `,
})
export class RequestMeetingComponent {
  readonly person = input.required<Invitee>();
  readonly available = input(true);

  private readonly meetings = inject(Meetings);
  private readonly time = inject(Clock).time;
  protected readonly actions = inject(MeetingActions);
  protected readonly online = inject(Connectivity).online;
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly icon = cafeOutline;

  protected readonly arranged = computed(() => {
    const { upcoming, incoming, sent } = this.meetings.groups();
    return [...upcoming, ...incoming, ...sent]
      .filter(({ person }) => person?.id === this.person().id)
      .slice(0, 3)
      .map((meeting) => ({ ...meeting, place: placeOf(meeting), status: statusOf(meeting, this.time()) }));
  });
}
