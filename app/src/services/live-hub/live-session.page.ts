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
import { SayPipe, TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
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
  selector: 'app-live-session',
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
    SayPipe,
    SegmentsComponent,
    TPipe,
  ],
  template: `
    <app-page [heading]="live().session()?.title ?? ('live.session' | t)" [scroll]="false">
      @if (live().mine.value()?.moderator) {
        <ion-button
          actions
          fill="outline"
          size="small"
          [label]="'live.moderate' | t"
          [appLink]="'moderate/' + id()"
          ><app-icon slot="start" [icon]="moderateIcon" /><span class="if-roomy">{{
            'live.moderate' | t
          }}</span></ion-button
        >
      }
      <app-live-status console [live]="live()" />
      <app-segments toolbar [label]="'live.session' | t" [options]="parts()" [(value)]="part" />
      @if (awaited(); as source) {
        <app-load-state [offlineText]="'live.needsConnection' | t" [source]="source"
          ><ion-button fill="outline" appLink="/live">{{ 'live.seeLive' | t }}</ion-button></app-load-state
        >
      } @else {
        <app-interruption [shown]="live().interrupted()" />
        @if (live().closed(); as reason) {
          <p class="notice">{{ reason | say }}</p>
        }
        <!-- Hidden, not removed, so that each keeps its place. -->
        <app-polls
          role="tabpanel"
          [attr.aria-label]="'live.poll' | t"
          [hidden]="part() !== 'poll'"
          [live]="live()"
        />
        <app-questions
          role="tabpanel"
          [attr.aria-label]="'live.questions' | t"
          [hidden]="part() !== 'questions'"
          [live]="live()"
        />
        <app-discussion
          role="tabpanel"
          [attr.aria-label]="'live.discussion' | t"
          [hidden]="part() !== 'discussion'"
          [live]="live()"
          [heard]="visible() && part() === 'discussion'"
        />
      }
    </app-page>
  `,
})
export class LiveSessionPage {
  readonly id = input.required<string>();

  private readonly liveSessions = inject(LiveSessions);
  private readonly announcer = inject(Announcer);

  protected readonly moderateIcon = optionsOutline;
  protected readonly visible = signal(true);
  protected readonly live = computed(() => this.liveSessions.get(this.id()));
  protected readonly awaited = computed(() =>
    [this.live().content, this.live().mine].find((feed) => feed.state() !== 'ready'),
  );
  protected readonly part = signal<LivePart>('poll');
  private readonly awaitsVote = computed(() => {
    const poll = this.live().openPoll();
    return !!poll && !this.live().closed() && !this.live().mine.value()?.votes[poll.id];
  });
  protected readonly parts = computed<Segment<LivePart>[]>(() => [
    { value: 'poll', label: t('live.poll'), count: Number(this.awaitsVote() && this.part() !== 'poll') },
    { value: 'questions', label: t('live.questions') },
    { value: 'discussion', label: t('live.discussion') },
  ]);

  constructor() {
    holdFeeds(computed(() => (this.visible() ? [this.live().content, this.live().mine] : [])));

    const onStage = computed(() =>
      this.live()
        .questions()
        .find(({ id }) => id === this.live().stageQuestionId()),
    );
    this.announce(() => this.live().openPoll()?.question, 'live.pollOpened');
    this.announce(() => onStage()?.text, 'live.nowOnStage');
  }

  ionViewWillEnter(): void {
    this.visible.set(true);
  }

  ionViewDidLeave(): void {
    this.visible.set(false);
  }

  private announce(read: () => string | undefined, key: 'live.pollOpened' | 'live.nowOnStage'): void {
    const current = computed(read);
    effect(() => {
      const text = current();
      if (text && untracked(this.visible)) untracked(() => this.announcer.say(t(key, { text })));
    });
  }
}
