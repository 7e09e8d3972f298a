import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Question } from '@core/types/api/questions';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { FewLinesPipe } from '../../lib/ui/few-lines.pipe';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { personName } from '../../lib/i18n/person-name';

/** A question with its author, time and state. Its content joins the line under the text. */
@Component({
  selector: 'app-question-text',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FewLinesPipe, ForumTimePipe, TPipe],
  host: { class: 'row-main' },
  template: `
    <p class="said" dir="auto">{{ question().text | fewLines }}</p>
    <p class="row-meta">
      @switch (question().state) {
        @case ('pending') {
          <span class="badge cue">{{ 'questions.pendingBadge' | t }}</span>
        }
        @case ('answered') {
          <span class="badge go">{{ 'questions.answeredBadge' | t }}</span>
        }
        @case ('hidden') {
          <span class="badge">{{ 'questions.notShown' | t }}</span>
        }
        @default {
          @if (onStage()) {
            <span class="badge live">{{ 'questions.onStage' | t }}</span>
          }
        }
      }
      <span class="truncate" dir="auto">{{ author() }}</span>
      <span class="mono">{{ question().createdAt | forumTime }}</span>
      <ng-content />
    </p>
  `,
  styles: `
    :host {
      gap: 6px;
    }
    .row-meta {
      display: flex;
      align-items: center;
      flex-wrap: wrap;
      gap: 0 var(--s2);
      min-height: 1.25rem;
    }
    /* A long name is cut before it wraps, so that a new badge does not change the row's height. */
    .truncate {
      flex: 1 1 3em;
      max-width: max-content;
    }
    .mono {
      flex: none;
    }
  `,
})
export class QuestionTextComponent {
  readonly question = input.required<Question>();
  readonly onStage = input(false);
  readonly mine = input(false);

  protected readonly author = computed(() => {
    const { anonymous, authorName } = this.question();
    const name = this.mine() ? t('questions.you') : authorName && personName(authorName);
    // The word comes first, so that a moderator still sees it where a long name is cut.
    return name && anonymous ? t('questions.anonymousNamed', { name }) : (name ?? t('questions.anonymous'));
  });
}
