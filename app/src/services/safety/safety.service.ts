import { inject, Injectable } from '@angular/core';
import { Dialogs } from '../../lib/ui/dialogs';
import { Sheets } from '../../lib/ui/sheets';
import { Blocks, type NamedPerson } from './blocks.service';
import type { SenderOption } from './sender-options.sheet';

/** Stands for the name of someone whose profile is not available. */
export const UNNAMED = 'This person';

/** Blocking and reporting from any screen. Each asks, sends and tells the result by itself. */
@Injectable({ providedIn: 'root' })
export class Safety {
  private readonly blocks = inject(Blocks);
  private readonly dialogs = inject(Dialogs);
  private readonly sheets = inject(Sheets);

  /** Offers both. `text` is what the person sent, which the report then quotes. */
  async reportOrBlock(person: NamedPerson, text?: string): Promise<void> {
    const { SenderOptionsSheet } = await import('./sender-options.sheet');
    const option = await this.sheets.open<SenderOption>('Report or block', SenderOptionsSheet, {
      person,
      text,
    });
    if (option === 'report') await this.report(person, text);
    if (option === 'block') await this.block(person);
  }

  async block(person: NamedPerson): Promise<void> {
    const sure = await this.dialogs.confirm({
      heading: person.displayName === UNNAMED ? 'Block this person?' : `Block ${person.displayName}?`,
      text: 'Neither of you can send the other a request, your connection and meetings end, and their messages are hidden from you. They are not told of the block.',
      confirm: 'Block',
      danger: true,
    });
    if (sure) await this.tell(this.blocks.add(person), `${person.displayName} is blocked`);
  }

  unblock({ id, displayName }: NamedPerson): Promise<void> {
    return this.tell(this.blocks.remove(id), `${displayName} is no longer blocked`);
  }

  async report(person: NamedPerson, quote?: string): Promise<void> {
    const { ReportSheetComponent } = await import('./report-sheet.component');
    const sent = await this.sheets.open<boolean>('Report this person', ReportSheetComponent, {
      person,
      quote,
    });
    if (!sent) return;
    this.dialogs.toast('Reported to the organisers', {
      action: this.blocks.ids().has(person.id)
        ? undefined
        : { label: 'Block too', run: () => this.block(person) },
    });
  }

  private tell(action: Promise<void>, done: string): Promise<void> {
    return action.then(
      () => this.dialogs.toast(done),
      (error: unknown) => this.dialogs.failure(error),
    );
  }
}
