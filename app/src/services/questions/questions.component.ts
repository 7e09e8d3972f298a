import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  type ElementRef,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import type { Question } from '@core/types/api/questions';
import { TEXT_LIMITS } from '@core/types/limits/common';
import { caretUp, helpCircleOutline, swapVertical, trashOutline } from 'ionicons/icons';
import { phrase } from '@core/types/messages/phrase';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Announcer } from '../../lib/ui/announcer';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { steadyList } from '../../lib/ui/steady-list';
import { withOwnQuestions } from '../../utils/live/question-list';
import { ComposerComponent, type Send } from '../live-session/composer.component';
import type { LiveSession } from '../live-session/live-session';
import { Blocks } from '../safety/blocks.service';
import { Asking } from './asking.service';
import { QuestionTextComponent } from './question-text.component';
import { ReportQuestionComponent } from './report-question.component';
import { Upvoting } from './upvoting.service';

const PAGE = 60;

/** The Questions segment. */
@Component({
  selector: 'app-questions',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    ComposerComponent,
    EmptyComponent,
    IconComponent,
    QuestionTextComponent,
    ReportQuestionComponent,
    RowDirective,
    TPipe,
  ],
  host: { class: 'pane' },
  templateUrl: './questions.component.html',
  styleUrl: './questions.component.css',
})
export class QuestionsComponent {
  readonly live = input.required<LiveSession>();

  private readonly announcer = inject(Announcer);
  private readonly blocked = inject(Blocks).ids;
  private readonly scroller = viewChild.required<ElementRef<HTMLElement>>('scroller');
  private readonly own = computed(() => this.live().mine.value()?.questions ?? []);
  private readonly ranked = computed(() =>
    withOwnQuestions(this.live().questions(), this.own()).filter(
      ({ userId }) => !this.blocked().has(userId ?? ''),
    ),
  );

  protected readonly wording = wording;
  protected readonly asking = inject(Asking);
  protected readonly upvoting = inject(Upvoting);
  protected readonly icons = { caretUp, helpCircleOutline, swapVertical, trashOutline };
  protected readonly draftLabel = computed(() => {
    const title = this.live().session()?.title;
    return title ? phrase('questions.draftIn', { title }) : phrase('questions.draft');
  });
  protected readonly max = TEXT_LIMITS.question;
  protected readonly page = PAGE;
  protected readonly limit = signal(PAGE);
  protected readonly scrolled = signal(false);
  protected readonly list = steadyList(this.ranked, this.scrolled);
  protected readonly ownIds = computed(() => new Set(this.own().map(({ id }) => id)));

  constructor() {
    let waiting = new Set<string>();
    effect(() => {
      const own = this.own();
      if (own.some(({ id, state }) => state === 'approved' && waiting.has(id)))
        this.announcer.say(t('questions.yoursApproved'));
      waiting = new Set(own.filter(({ state }) => state === 'pending').map(({ id }) => id));
    });
  }

  protected readonly ask: Send = async (content, clientId) => {
    await this.asking.ask(this.live(), { ...content, clientId });
    this.showLatest();
    this.announcer.say(t('questions.yoursPending'));
  };

  protected async withdraw(question: Question): Promise<void> {
    await this.asking.withdraw(this.live(), question);
    this.list.settle();
  }

  protected showLatest(): void {
    this.list.settle();
    this.scroller().nativeElement.scrollTop = 0;
  }
}
