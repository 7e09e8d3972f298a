import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  signal,
  untracked,
} from '@angular/core';
import { easelOutline } from 'ionicons/icons';
import { Credentials } from '../../lib/net/credentials';
import { holdFeeds } from '../../lib/data/feed';
import { Button } from '../../lib/ui/button.directive';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { type Segment, SegmentsComponent } from '../../lib/ui/segments.component';
import { Sheets } from '../../lib/ui/sheets';
import type { LivePart } from '../../types/live';
import { DiscussionModerationComponent } from '../chat/discussion-moderation.component';
import { PollModerationComponent } from '../polls/poll-moderation.component';
import { QuestionModerationComponent } from '../questions/question-moderation.component';
import { InterruptionComponent } from '../live-session/interruption.component';
import { SessionModerations } from '../live-session/session-moderation';
import { announceReviews } from './review-announcements';
import { LiveStatusComponent } from '../live-session/live-status.component';
import { ShortcutsComponent } from './shortcuts.component';
import { StageLinksSheet } from './stage-links.sheet';

const LEGEND = [
  ['1–3', 'column'],
  ['A', 'approve'],
  ['S', 'stage'],
  ['D', 'answered'],
  ['H', 'hide'],
  ['R', 'restore'],
  ['M', 'mute'],
  ['P', 'pause'],
  ['N', 'new poll'],
  ['O', 'open'],
] as const;

/** Runs one session: three segments on a phone, three columns where they fit. */
@Component({
  selector: 'app-moderate',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    DiscussionModerationComponent,
    IconComponent,
    InterruptionComponent,
    LiveStatusComponent,
    LoadStateComponent,
    PageComponent,
    PollModerationComponent,
    QuestionModerationComponent,
    SegmentsComponent,
    ShortcutsComponent,
  ],
  templateUrl: './moderate.page.html',
  styleUrl: './moderate.page.css',
})
export class ModeratePage {
  readonly id = input.required<string>();

  private readonly desks = inject(SessionModerations);
  private readonly sheets = inject(Sheets);
  private readonly visible = signal(true);
  private readonly feeds = computed(() => [
    this.desk().review,
    this.desk().room.content,
    this.desk().questions,
  ]);

  protected readonly isOrganiser = inject(Credentials).isOrganiser;
  protected readonly stageIcon = easelOutline;
  protected readonly legend = LEGEND;
  protected readonly desk = computed(() => this.desks.get(this.id()));
  protected readonly awaited = computed(() => this.feeds().find((feed) => feed.state() !== 'ready'));
  protected readonly part = linkedSignal<LivePart>(() =>
    untracked(this.desk().room.phase) === 'early' ? 'poll' : 'questions',
  );
  protected readonly parts = computed<Segment<LivePart>[]>(() => [
    { value: 'poll', label: 'Polls' },
    { value: 'questions', label: 'Questions', count: this.desk().pending() },
    { value: 'discussion', label: 'Discussion', count: this.desk().toReview().length },
  ]);

  constructor() {
    holdFeeds(computed(() => (this.visible() ? this.feeds() : [])));
    announceReviews(() => this.desk().pending() + this.desk().toReview().length);
  }

  ionViewWillEnter(): void {
    this.visible.set(true);
  }

  ionViewDidLeave(): void {
    this.visible.set(false);
  }

  protected showStageLinks(): void {
    void this.sheets.open('Stage screen', StageLinksSheet, { sessionId: this.id() });
  }
}
