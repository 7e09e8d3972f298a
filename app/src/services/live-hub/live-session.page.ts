import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  signal,
  untracked,
} from '@angular/core';
import { optionsOutline } from 'ionicons/icons';
import { holdFeeds } from '../../lib/data/feed';
import { Announcer } from '../../lib/ui/announcer';
import { Button } from '../../lib/ui/button.directive';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { type Segment, SegmentsComponent } from '../../lib/ui/segments.component';
import type { LivePart } from '../../types/live';
import { DiscussionComponent } from '../chat/discussion.component';
import { PollsComponent } from '../polls/polls.component';
import { QuestionsComponent } from '../questions/questions.component';
import { InterruptionComponent } from '../live-session/interruption.component';
import { LiveSessions } from '../live-session/live-sessions.service';
import { LiveStatusComponent } from '../live-session/live-status.component';

@Component({
  selector: 'app-room',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    DiscussionComponent,
    IconComponent,
    InterruptionComponent,
    LinkDirective,
    LiveStatusComponent,
    LoadStateComponent,
    PageComponent,
    PollsComponent,
    QuestionsComponent,
    SegmentsComponent,
  ],
  template: `
    <app-page [heading]="room().session()?.title ?? 'Live session'" [scroll]="false">
      @if (room().mine.value()?.moderator) {
        <ion-button actions fill="outline" size="small" label="Moderate" [appLink]="'moderate/' + id()"
          ><app-icon slot="start" [icon]="deskIcon" /><span class="if-roomy">Moderate</span></ion-button
        >
      }
      <app-room-status console [room]="room()" />
      <app-segments toolbar label="Live session" [options]="parts()" [(value)]="part" />
      @if (awaited(); as source) {
        <app-load-state offlineText="Live features need a connection." [source]="source"
          ><ion-button fill="outline" appLink="/live">See what is live</ion-button></app-load-state
        >
      } @else {
        <app-interruption [shown]="room().interrupted()" />
        @if (room().closed(); as reason) {
          <p class="notice">{{ reason }}</p>
        }
        <!-- Hidden, not removed, so that each keeps its place. -->
        <app-polls role="tabpanel" aria-label="Poll" [hidden]="part() !== 'poll'" [room]="room()" />
        <app-questions
          role="tabpanel"
          aria-label="Questions"
          [hidden]="part() !== 'questions'"
          [room]="room()"
        />
        <app-discussion
          role="tabpanel"
          aria-label="Discussion"
          [hidden]="part() !== 'discussion'"
          [room]="room()"
          [heard]="visible() && part() === 'discussion'"
        />
      }
    </app-page>
  `,
})
export class LiveSessionPage {
  readonly id = input.required<string>();

  private readonly rooms = inject(LiveSessions);
  private readonly announcer = inject(Announcer);

  protected readonly deskIcon = optionsOutline;
  protected readonly visible = signal(true);
  protected readonly room = computed(() => this.rooms.get(this.id()));
  protected readonly awaited = computed(() =>
    [this.room().content, this.room().mine].find((feed) => feed.state() !== 'ready'),
  );
  protected readonly part = signal<LivePart>('poll');
  private readonly awaitsVote = computed(() => {
    const poll = this.room().openPoll();
    return !!poll && !this.room().closed() && !this.room().mine.value()?.votes[poll.id];
  });
  protected readonly parts = computed<Segment<LivePart>[]>(() => [
    { value: 'poll', label: 'Poll', count: Number(this.awaitsVote() && this.part() !== 'poll') },
    { value: 'questions', label: 'Questions' },
    { value: 'discussion', label: 'Discussion' },
  ]);

  constructor() {
    holdFeeds(computed(() => (this.visible() ? [this.room().content, this.room().mine] : [])));

    const onStage = computed(() =>
      this.room()
        .questions()
        .find(({ id }) => id === this.room().stageQuestionId()),
    );
    this.announce(() => this.room().openPoll()?.question, 'Poll open');
    this.announce(() => onStage()?.text, 'On stage');
  }

  ionViewWillEnter(): void {
    this.visible.set(true);
  }

  ionViewDidLeave(): void {
    this.visible.set(false);
  }

  private announce(read: () => string | undefined, prefix: string): void {
    const text = computed(read);
    effect(() => {
      if (text() && untracked(this.visible)) this.announcer.say(`${prefix}: ${text()}`);
    });
  }
}
