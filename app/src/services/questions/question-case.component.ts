import { ChangeDetectionStrategy, Component, computed, input, output } from '@angular/core';
import type { Question, QuestionState } from '@core/types/api/questions';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Button } from '../../lib/ui/button.directive';
import type { QuestionDecision } from '../../types/live';
import { QuestionTextComponent } from './question-text.component';

const BUTTONS = {
  approve: { decision: 'approved', label: 'questions.approve', key: 'A', fill: 'solid' },
  reopen: { decision: 'approved', label: 'questions.showAgain', key: 'A', fill: 'outline' },
  stage: { decision: 'stage', label: 'questions.stage', key: 'S', fill: 'outline' },
  unstage: { decision: 'unstage', label: 'questions.unstage', key: 'S', fill: 'outline' },
  answered: { decision: 'answered', label: 'questions.markAnswered', key: 'D', fill: 'outline' },
  hide: { decision: 'hidden', label: 'moderation.hide', key: 'H', fill: 'clear' },
} as const;

const CHOICES: Record<QuestionState | 'onStage', (keyof typeof BUTTONS)[]> = {
  pending: ['approve', 'stage', 'hide'],
  approved: ['stage', 'answered', 'hide'],
  onStage: ['unstage', 'answered', 'hide'],
  answered: ['reopen', 'hide'],
  hidden: ['reopen'],
};

/** A question with what a moderator can do to it. Its content goes above the text. */
@Component({
  selector: 'app-question-case',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, QuestionTextComponent, TPipe],
  host: { class: 'case', role: 'article', tabindex: '-1', 'data-row': '', '[class.on-air]': 'onStage()' },
  template: `
    <ng-content />
    <app-question-text [question]="question()" [onStage]="onStage()">
      @if (question().state !== 'pending') {
        <span class="mono upvotes">{{ upvotes() }}</span>
      }
    </app-question-text>
    <div class="cluster">
      @for (button of buttons(); track button.key) {
        <ion-button
          size="small"
          [fill]="button.fill"
          [class.danger]="button.decision === 'hidden'"
          [shortcut]="button.key"
          [disabled]="disabled()"
          (click)="decided.emit(button.decision)"
        >
          {{ button.label | t }}
        </ion-button>
      }
    </div>
  `,
  styles: `
    .upvotes {
      flex: none;
      margin-inline-start: auto;
      color: var(--ink);
    }
  `,
})
export class QuestionCaseComponent {
  readonly question = input.required<Question>();
  readonly onStage = input(false);
  readonly disabled = input(false);
  readonly decided = output<QuestionDecision>();

  protected readonly upvotes = computed(() => t('questions.upvotes', { count: this.question().upvoteCount }));
  protected readonly buttons = computed(() =>
    CHOICES[this.onStage() ? 'onStage' : this.question().state].map((name) => BUTTONS[name]),
  );
}
