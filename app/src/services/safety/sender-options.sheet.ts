import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { banOutline, flagOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { Sheets } from '../../lib/ui/sheets';
import { Blocks, type NamedPerson } from './blocks.service';

export type SenderOption = 'report' | 'block';

/** What can be done about the sender of a request or a question. */
@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, TPipe],
  template: `
    @let name = person().displayName;
    @let blocked = blocks.ids().has(person().id);
    @if (text()) {
      <p class="prose pad" dir="auto">{{ text() }}</p>
    }
    <button type="button" class="row" (click)="choose('report')">
      <app-icon class="row-icon" [icon]="icons.flagOutline" />
      <span class="row-main">
        <span class="row-title">{{ 'safety.reportName' | t: { name } }}</span>
        <span class="row-meta">{{ 'safety.reportHint' | t }}</span>
      </span>
    </button>
    <button type="button" class="row" [disabled]="blocked" (click)="choose('block')">
      <app-icon class="row-icon" [icon]="icons.banOutline" />
      <span class="row-main">
        <span class="row-title">{{
          (blocked ? 'safety.youBlocked' : 'safety.blockName') | t: { name }
        }}</span>
        <span class="row-meta">{{ 'safety.blockHint' | t }}</span>
      </span>
    </button>
  `,
  styles: `
    .prose {
      background: var(--sunken);
      overflow-wrap: anywhere;
    }
  `,
})
export class SenderOptionsSheet {
  readonly person = input.required<NamedPerson>();
  readonly text = input<string>();

  private readonly sheets = inject(Sheets);
  protected readonly blocks = inject(Blocks);
  protected readonly icons = { banOutline, flagOutline };

  protected choose(option: SenderOption): void {
    void this.sheets.close(option);
  }
}
