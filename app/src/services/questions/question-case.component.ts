import { ChangeDetectionStrategy, Component, computed, input, output } from '@angular/core';
import type { Question, QuestionState } from '@core/types/api/questions';
import { countOf } from '@core/utils/text/count-of';
import { Button } from '../../lib/ui/button.directive';
import type { QuestionDecision } from '../../types/live';
import { QuestionTextComponent } from './question-text.component';

const BUTTONS = {
  approve: { decision: 'approved', label: 'Approve', key: 'A', fill: 'solid' },
  reopen: { decision: 'approved', label: 'Show again', key: 'A', fill: 'outline' },
  stage: { decision: 'stage', label: 'Put on stage', key: 'S', fill: 'outline' },
  unstage: { decision: 'unstage', label: 'Take off stage', key: 'S', fill: 'outline' },
  answered: { decision: 'answered', label: 'Mark answered', key: 'D', fill: 'outline' },
  hide: { decision: 'hidden', label: 'Hide', key: 'H', fill: 'clear' },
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
  imports: [Button, QuestionTextComponent],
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
          {{ button.label }}
        </ion-button>
      }
    </div>
  `,
  styles: `
    .upvotes {
      flex: none;
      margin-left: auto;
      color: var(--ink);
    }
  `,
})
export class QuestionCaseComponent {
  readonly question = input.required<Question>();
  readonly onStage = input(false);
  readonly disabled = input(false);
  readonly decided = output<QuestionDecision>();

  protected readonly upvotes = computed(() => countOf(this.question().upvoteCount, 'upvote'));
  protected readonly buttons = computed(() =>
    CHOICES[this.onStage() ? 'onStage' : this.question().state].map((name) => BUTTONS[name]),
  );
}
