import { ChangeDetectionStrategy, Component, computed, input, signal } from '@angular/core';
import type { QuestionState } from '@core/types/api/questions';
import type { PlainKey } from '@core/types/messages/phrase';
import { TPipe } from '../../lib/i18n/t.pipe';
import { wording } from '../../lib/i18n/wording';
import { Button } from '../../lib/ui/button.directive';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { inListOrder } from '../../utils/live/question-list';
import type { SessionModeration } from '../live-session/session-moderation';
import { QuestionCaseComponent } from './question-case.component';

const PAGE = 50;
const VIEWS: { state: QuestionState; label: PlainKey; empty: PlainKey }[] = [
  {
    state: 'pending',
    label: 'moderation.toReview',
    empty: 'questions.nonePending',
  },
  {
    state: 'approved',
    label: 'questions.approvedView',
    empty: 'questions.noneApproved',
  },
  { state: 'answered', label: 'questions.answeredView', empty: 'questions.noneAnswered' },
  { state: 'hidden', label: 'questions.hiddenView', empty: 'questions.noneHidden' },
];

/** A session's questions for its moderators. */
@Component({
  selector: 'app-question-moderation',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, QuestionCaseComponent, RowDirective, SteadyPipe, TPipe],
  host: { class: 'pane' },
  template: `
    <div class="chips filters" role="group" [attr.aria-label]="'questions.filter' | t">
      @for (option of views; track option.state) {
        <button type="button" class="chip" [attr.aria-pressed]="option === view()" (click)="show(option)">
          {{ option.label | t }}
          @if (counts()[option.state]; as count) {
            <span class="mono">{{ wording().number(count) }}</span>
          }
        </button>
      }
    </div>
    <div class="pane-scroll" tabindex="0">
      @for (question of (shown() | steady).slice(0, limit()); track question.id) {
        <app-question-case
          [appRow]="question"
          [question]="question"
          [onStage]="question.state === 'approved' && question.id === moderation().live.stageQuestionId()"
          [disabled]="moderation().interrupted()"
          (decided)="moderation().decideQuestion(question, $event)"
        />
      } @empty {
        <p class="pad muted">{{ view().empty | t }}</p>
      }
      @if (shown().length > limit()) {
        <div class="pad">
          <ion-button fill="outline" expand="block" (click)="limit.set(limit() + page)">
            {{ 'questions.showMore' | t }}
          </ion-button>
        </div>
      }
    </div>
  `,
})
export class QuestionModerationComponent {
  readonly moderation = input.required<SessionModeration>();

  protected readonly wording = wording;
  protected readonly views = VIEWS;
  protected readonly page = PAGE;
  protected readonly limit = signal(PAGE);
  protected readonly view = signal(VIEWS[0] as (typeof VIEWS)[number]);

  private readonly all = computed(() => this.moderation().questions.value() ?? []);
  protected readonly shown = computed(() =>
    inListOrder(this.all().filter(({ state }) => state === this.view().state)),
  );
  protected readonly counts = computed(() => {
    const counts = { pending: 0, approved: 0, answered: 0, hidden: 0 };
    for (const { state } of this.all()) counts[state]++;
    return counts;
  });

  protected show(view: (typeof VIEWS)[number]): void {
    this.view.set(view);
    this.limit.set(PAGE);
  }
}
