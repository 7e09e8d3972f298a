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
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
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
  ['1–3', 'shortcuts.column'],
  ['A', 'shortcuts.approve'],
  ['S', 'shortcuts.stage'],
  ['D', 'shortcuts.answered'],
  ['H', 'shortcuts.hide'],
  ['R', 'shortcuts.restore'],
  ['M', 'shortcuts.mute'],
  ['P', 'shortcuts.pause'],
  ['N', 'shortcuts.newPoll'],
  ['O', 'shortcuts.open'],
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
    TPipe,
  ],
  templateUrl: './moderate.page.html',
  styleUrl: './moderate.page.css',
})
export class ModeratePage {
  readonly id = input.required<string>();

  private readonly moderations = inject(SessionModerations);
  private readonly sheets = inject(Sheets);
  private readonly visible = signal(true);
  private readonly feeds = computed(() => [
    this.moderation().review,
    this.moderation().live.content,
    this.moderation().questions,
  ]);

  protected readonly isOrganiser = inject(Credentials).isOrganiser;
  protected readonly stageIcon = easelOutline;
  protected readonly legend = LEGEND;
  protected readonly moderation = computed(() => this.moderations.get(this.id()));
  protected readonly awaited = computed(() => this.feeds().find((feed) => feed.state() !== 'ready'));
  protected readonly part = linkedSignal<LivePart>(() =>
    untracked(this.moderation().live.phase) === 'early' ? 'poll' : 'questions',
  );
  protected readonly parts = computed<Segment<LivePart>[]>(() => [
    { value: 'poll', label: t('moderation.polls') },
    { value: 'questions', label: t('live.questions'), count: this.moderation().pending() },
    { value: 'discussion', label: t('live.discussion'), count: this.moderation().toReview().length },
  ]);

  constructor() {
    holdFeeds(computed(() => (this.visible() ? this.feeds() : [])));
    announceReviews(() => this.moderation().pending() + this.moderation().toReview().length);
  }

  ionViewWillEnter(): void {
    this.visible.set(true);
  }

  ionViewDidLeave(): void {
    this.visible.set(false);
  }

  protected showStageLinks(): void {
    void this.sheets.open(t('stage.screen'), StageLinksSheet, { sessionId: this.id() });
  }
}
