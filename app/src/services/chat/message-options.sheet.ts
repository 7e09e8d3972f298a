import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import type { ChatMessage } from '@core/types/api/chat';
import { banOutline, flagOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { Sheets } from '../../lib/ui/sheets';
import { MessageComponent } from './message.component';

export type MessageOption = 'report' | 'block';

@Component({
  selector: 'app-message-options',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, MessageComponent, TPipe],
  template: `
    <app-message [message]="message()" />
    <button type="button" class="row" [disabled]="reported()" (click)="choose('report')">
      <app-icon class="row-icon" [icon]="icons.flagOutline" />
      <span class="row-main">
        <span class="row-title">{{ reported() ? ('chat.youReported' | t) : ('chat.report' | t) }}</span>
        <span class="row-meta">{{ 'chat.reportHint' | t }}</span>
      </span>
    </button>
    <button type="button" class="row" (click)="choose('block')">
      <app-icon class="row-icon" [icon]="icons.banOutline" />
      <span class="row-main">
        <span class="row-title">{{ 'chat.block' | t: { name: message().authorName } }}</span>
        <span class="row-meta">{{ 'chat.blockHint' | t }}</span>
      </span>
    </button>
  `,
  styles: `
    app-message {
      padding-inline-end: var(--s4);
      background: var(--sunken);
    }
  `,
})
export class MessageOptionsSheet {
  readonly message = input.required<ChatMessage>();
  readonly reported = input.required<boolean>();

  private readonly sheets = inject(Sheets);
  protected readonly icons = { banOutline, flagOutline };

  protected choose(option: MessageOption): void {
    void this.sheets.close(option);
  }
}
