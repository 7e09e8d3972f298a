import { inject, Injectable } from '@angular/core';
import { Dialogs } from '../../lib/ui/dialogs';
import { Sheets } from '../../lib/ui/sheets';
import { Blocks, type NamedPerson } from './blocks.service';

/** Blocking and reporting from any screen. Each asks, sends and tells the result by itself. */
@Injectable({ providedIn: 'root' })
export class Safety {
  private readonly blocks = inject(Blocks);
  private readonly dialogs = inject(Dialogs);
  private readonly sheets = inject(Sheets);

  async block(person: NamedPerson): Promise<void> {
    const sure = await this.dialogs.confirm({
      heading: `Block ${person.displayName}?`,
      text: 'Neither of you can send the other a request, your connection and meetings end, and their messages are hidden from you. They are not told of the block.',
      confirm: 'Block',
      danger: true,
    });
    if (sure) await this.tell(this.blocks.add(person), `${person.displayName} is blocked`);
  }

  unblock({ id, displayName }: NamedPerson): Promise<void> {
    return this.tell(this.blocks.remove(id), `${displayName} is no longer blocked`);
  }

  async report(person: NamedPerson): Promise<void> {
    const { ReportSheetComponent } = await import('./report-sheet.component');
    const sent = await this.sheets.open<boolean>('Report this person', ReportSheetComponent, {
      person,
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
