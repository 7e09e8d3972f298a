import { ChangeDetectionStrategy, Component, computed, input, output } from '@angular/core';
import type { ModeratedMessage } from '@core/types/api/chat';
import { countOf } from '@core/utils/text/count-of';
import { Button } from '../../lib/ui/button.directive';
import type { MessageDecision } from '../../types/live';
import { MessageComponent } from './message.component';

/** A held, reported or hidden message with what a moderator can do to it. Its content goes above the text. */
@Component({
  selector: 'app-message-case',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, MessageComponent],
  host: { class: 'case', tabindex: '-1', 'data-row': '' },
  template: `
    @let state = message().state;
    <ng-content />
    <app-message [message]="message()" />
    <p class="cluster">
      @if (state === 'held') {
        <span class="badge cue">Held by the word list</span>
      } @else if (state === 'hidden') {
        <span class="badge">Hidden</span>
      } @else if (state === 'deleted') {
        <span class="badge">Deleted by its author</span>
      }
      @if (message().reportCount > 0) {
        <span class="badge danger">{{ reports() }}</span>
      }
      @if (message().kept && state === 'visible') {
        <span class="badge">Kept before</span>
      }
      @if (muted()) {
        <span class="badge">Author muted</span>
      }
    </p>
    <div class="cluster">
      @if (state !== 'deleted') {
        <ion-button
          fill="outline"
          size="small"
          shortcut="R"
          [disabled]="disabled()"
          (click)="decided.emit('restore')"
        >
          {{ state === 'visible' ? 'Keep' : state === 'held' ? 'Show' : 'Restore' }}
        </ion-button>
      }
      @if (message().needsReview) {
        <ion-button
          fill="clear"
          size="small"
          class="danger"
          shortcut="H"
          [disabled]="disabled()"
          (click)="decided.emit('hide')"
        >
          {{ state === 'deleted' ? 'Dismiss' : state === 'hidden' ? 'Keep hidden' : 'Hide' }}
        </ion-button>
      }
      @if (message().userId) {
        <ion-button
          fill="clear"
          size="small"
          shortcut="M"
          [disabled]="disabled()"
          (click)="decided.emit(muted() ? 'unmute' : 'mute')"
        >
          {{ muted() ? 'Unmute author' : 'Mute author' }}
        </ion-button>
      }
    </div>
  `,
  styles: `
    app-message {
      margin-block: -10px;
      padding: 0;
    }
    p {
      margin-top: var(--s1);
    }
  `,
})
export class MessageCaseComponent {
  readonly message = input.required<ModeratedMessage>();
  readonly muted = input(false);
  readonly disabled = input(false);
  readonly decided = output<MessageDecision>();

  protected readonly reports = computed(() => countOf(this.message().reportCount, 'report'));
}
