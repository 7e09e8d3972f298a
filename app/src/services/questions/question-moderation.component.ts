import { ChangeDetectionStrategy, Component, computed, input, signal } from '@angular/core';
import type { QuestionState } from '@core/types/api/questions';
import { Button } from '../../lib/ui/button.directive';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { inListOrder } from '../../utils/live/question-list';
import type { SessionModeration } from '../live-session/session-moderation';
import { QuestionCaseComponent } from './question-case.component';

const PAGE = 50;
const VIEWS: { state: QuestionState; label: string; empty: string }[] = [
  {
    state: 'pending',
    label: 'To review',
    empty: 'Nothing to review. New questions appear here as they are asked.',
  },
  {
    state: 'approved',
    label: 'Approved',
    empty: 'Questions that you approve appear here, most upvoted first.',
  },
  { state: 'answered', label: 'Answered', empty: 'No question has been marked as answered.' },
  { state: 'hidden', label: 'Hidden', empty: 'No question is hidden.' },
];

/** A session's questions for its moderators. */
@Component({
  selector: 'app-question-desk',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, QuestionCaseComponent, RowDirective, SteadyPipe],
  host: { class: 'pane' },
  template: `
    <div class="chips filters" role="group" aria-label="Questions to show">
      @for (option of views; track option.state) {
        <button type="button" class="chip" [attr.aria-pressed]="option === view()" (click)="show(option)">
          {{ option.label }}
          @if (counts()[option.state]; as count) {
            <span class="mono">{{ count }}</span>
          }
        </button>
      }
    </div>
    <div class="pane-scroll" tabindex="0">
      @for (question of (shown() | steady).slice(0, limit()); track question.id) {
        <app-question-case
          [appRow]="question"
          [question]="question"
          [onStage]="question.state === 'approved' && question.id === desk().room.stageQuestionId()"
          [disabled]="desk().interrupted()"
          (decided)="desk().decideQuestion(question, $event)"
        />
      } @empty {
        <p class="pad muted">{{ view().empty }}</p>
      }
      @if (shown().length > limit()) {
        <div class="pad">
          <ion-button fill="outline" expand="block" (click)="limit.set(limit() + page)">
            Show more questions
          </ion-button>
        </div>
      }
    </div>
  `,
})
export class QuestionModerationComponent {
  readonly desk = input.required<SessionModeration>();

  protected readonly views = VIEWS;
  protected readonly page = PAGE;
  protected readonly limit = signal(PAGE);
  protected readonly view = signal(VIEWS[0] as (typeof VIEWS)[number]);

  private readonly all = computed(() => this.desk().questions.value() ?? []);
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
