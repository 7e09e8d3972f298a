import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import type { ChatMessage } from '@core/types/api/chat';
import { banOutline, flagOutline } from 'ionicons/icons';
import { IconComponent } from '../../lib/ui/icon.component';
import { Sheets } from '../../lib/ui/sheets';
import { MessageComponent } from './message.component';

export type MessageOption = 'report' | 'block';

@Component({
  selector: 'app-message-options',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, MessageComponent],
  template: `
    <app-message [message]="message()" />
    <button type="button" class="row" [disabled]="reported()" (click)="choose('report')">
      <app-icon class="row-icon" [icon]="icons.flagOutline" />
      <span class="row-main">
        <span class="row-title">{{ reported() ? 'You reported this message' : 'Report this message' }}</span>
        <span class="row-meta">Moderators review it. Its author is not told who reported it.</span>
      </span>
    </button>
    <button type="button" class="row" (click)="choose('block')">
      <app-icon class="row-icon" [icon]="icons.banOutline" />
      <span class="row-main">
        <span class="row-title">Block {{ message().authorName }}</span>
        <span class="row-meta">You no longer see what they write.</span>
      </span>
    </button>
  `,
  styles: `
    app-message {
      padding-right: var(--s4);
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
