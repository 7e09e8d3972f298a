import { inject, Injectable } from '@angular/core';
import { t } from '../../lib/i18n/wording';
import { Dialogs } from '../../lib/ui/dialogs';
import { Sheets } from '../../lib/ui/sheets';
import { Blocks, type NamedPerson } from './blocks.service';
import type { SenderOption } from './sender-options.sheet';

/** Blocking and reporting from any screen. Each method shows its own dialog, sends the request and shows the result. */
@Injectable({ providedIn: 'root' })
export class Safety {
  private readonly blocks = inject(Blocks);
  private readonly dialogs = inject(Dialogs);
  private readonly sheets = inject(Sheets);

  /** Offers both. `text` is what the person sent, which the report then quotes. */
  async reportOrBlock(person: NamedPerson, text?: string): Promise<void> {
    const { SenderOptionsSheet } = await import('./sender-options.sheet');
    const option = await this.sheets.open<SenderOption>(t('safety.reportOrBlock'), SenderOptionsSheet, {
      person,
      text,
    });
    if (option === 'report') await this.report(person, text);
    if (option === 'block') await this.block(person);
  }

  async block(person: NamedPerson): Promise<void> {
    const sure = await this.dialogs.confirm({
      heading:
        person.displayName === t('safety.unnamed')
          ? t('safety.blockUnnamedQuestion')
          : t('safety.blockQuestion', { name: person.displayName }),
      text: t('safety.blockText'),
      confirm: t('safety.block'),
      danger: true,
    });
    if (sure) await this.tell(this.blocks.add(person), t('safety.blocked', { name: person.displayName }));
  }

  unblock({ id, displayName }: NamedPerson): Promise<void> {
    return this.tell(this.blocks.remove(id), t('safety.unblocked', { name: displayName }));
  }

  async report(person: NamedPerson, quote?: string): Promise<void> {
    const { ReportSheetComponent } = await import('./report-sheet.component');
    const sent = await this.sheets.open<boolean>(t('safety.reportPerson'), ReportSheetComponent, {
      person,
      quote,
    });
    if (!sent) return;
    this.dialogs.toast(t('safety.reported'), {
      action: this.blocks.ids().has(person.id)
        ? undefined
        : { label: t('safety.blockToo'), run: () => this.block(person) },
    });
  }

  private tell(action: Promise<void>, done: string): Promise<void> {
    return action.then(
      () => this.dialogs.toast(done),
      (error: unknown) => this.dialogs.failure(error),
    );
  }
}
