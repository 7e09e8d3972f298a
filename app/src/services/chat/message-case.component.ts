import { ChangeDetectionStrategy, Component, computed, input, output } from '@angular/core';
import type { ModeratedMessage } from '@core/types/api/chat';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Button } from '../../lib/ui/button.directive';
import type { MessageDecision } from '../../types/live';
import { MessageComponent } from './message.component';

/** A held, reported or hidden message with what a moderator can do to it. Its content goes above the text. */
@Component({
  selector: 'app-message-case',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, MessageComponent, TPipe],
  host: { class: 'case', tabindex: '-1', 'data-row': '' },
  template: `
    @let state = message().state;
    <ng-content />
    <app-message [message]="message()" />
    <p class="cluster">
      @if (state === 'held') {
        <span class="badge cue">{{ 'chat.held' | t }}</span>
      } @else if (state === 'hidden') {
        <span class="badge">{{ 'chat.hiddenBadge' | t }}</span>
      } @else if (state === 'deleted') {
        <span class="badge">{{ 'chat.deletedBadge' | t }}</span>
      }
      @if (message().reportCount > 0) {
        <span class="badge danger">{{ reports() }}</span>
      }
      @if (message().kept && state === 'visible') {
        <span class="badge">{{ 'chat.keptBefore' | t }}</span>
      }
      @if (muted()) {
        <span class="badge">{{ 'chat.authorMuted' | t }}</span>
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
          {{
            state === 'visible'
              ? ('chat.keep' | t)
              : state === 'held'
                ? ('chat.show' | t)
                : ('chat.restore' | t)
          }}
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
          {{
            state === 'deleted'
              ? ('moderation.dismiss' | t)
              : state === 'hidden'
                ? ('chat.keepHidden' | t)
                : ('moderation.hide' | t)
          }}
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
          {{ muted() ? ('chat.unmuteAuthor' | t) : ('chat.muteAuthor' | t) }}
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

  protected readonly reports = computed(() => t('chat.reports', { count: this.message().reportCount }));
}
