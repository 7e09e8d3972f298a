import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { checkmarkDoneOutline, chevronForward } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { wording } from '../../lib/i18n/wording';
import { CurrentForum } from '../../lib/data/current-forum';
import { holdFeeds } from '../../lib/data/feed';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { MessageCaseComponent } from '../chat/message-case.component';
import { QuestionCaseComponent } from '../questions/question-case.component';
import { InterruptionComponent } from '../live-session/interruption.component';
import { Queue } from './moderation-queue.service';
import { announceReviews } from './review-announcements';
import { ShortcutsComponent } from './shortcuts.component';

const LEGEND = [
  ['1', 'shortcuts.questions'],
  ['2', 'shortcuts.messages'],
  ['A', 'shortcuts.approve'],
  ['S', 'shortcuts.stage'],
  ['H', 'shortcuts.hide'],
  ['R', 'shortcuts.restore'],
  ['M', 'shortcuts.mute'],
] as const;

@Component({
  selector: 'app-queue',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    IconComponent,
    InterruptionComponent,
    LinkDirective,
    LoadStateComponent,
    MessageCaseComponent,
    PageComponent,
    QuestionCaseComponent,
    RowDirective,
    ShortcutsComponent,
    SteadyPipe,
    TPipe,
  ],
  templateUrl: './queue.page.html',
  styles: `
    .pane-scroll {
      container-type: inline-size;
    }
    @container (width >= 56rem) {
      .columns {
        display: grid;
        grid-template-columns: repeat(3, minmax(0, 1fr));
        min-height: 100%;
      }
      section + section {
        border-inline-start: 1px solid var(--rule);
      }
    }
    .row .cluster {
      margin-top: var(--s1);
    }
  `,
})
export class QueuePage {
  private readonly visible = signal(true);

  protected readonly wording = wording;
  protected readonly queue = inject(Queue);
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly icons = { checkmarkDoneOutline, chevronForward };
  protected readonly legend = LEGEND;
  protected readonly titles = computed(
    () => new Map(this.queue.feed.value()?.sessions.map(({ id, title }) => [id, title])),
  );
  /** Those with something waiting come first, since a large forum has dozens live. */
  protected readonly sessions = computed(() => {
    const all = this.queue.feed.value()?.sessions ?? [];
    const waiting = all.filter(
      ({ pendingQuestions, messagesToReview }) => pendingQuestions + messagesToReview > 0,
    );
    return [...new Set([...waiting, ...all])];
  });
  protected readonly totals = computed(() =>
    (this.queue.feed.value()?.sessions ?? []).reduce(
      (sum, session) => ({
        questions: sum.questions + session.pendingQuestions,
        messages: sum.messages + session.messagesToReview,
      }),
      { questions: 0, messages: 0 },
    ),
  );

  constructor() {
    holdFeeds(computed(() => (this.visible() ? [this.queue.feed] : [])));
    announceReviews(() => this.totals().questions + this.totals().messages);
  }

  ionViewWillEnter(): void {
    this.visible.set(true);
  }

  ionViewDidLeave(): void {
    this.visible.set(false);
  }
}
