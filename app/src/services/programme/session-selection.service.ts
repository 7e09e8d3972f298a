import { computed, inject, Injectable, signal } from '@angular/core';
import { t } from '../../lib/i18n/wording';
import { Sheets } from '../../lib/ui/sheets';
import type { BulkEdit } from '../../types/bulk-edit';
import { Agenda } from './agenda.service';
import { BulkChangeComponent } from './bulk-change.component';

/** The sessions that an organiser has ticked on one screen, to change them together. */
@Injectable()
export class SessionSelection {
  private readonly agenda = inject(Agenda);
  private readonly sheets = inject(Sheets);
  private readonly ticked = signal<ReadonlySet<string>>(new Set());

  readonly active = signal(false);
  /** Without those that were deleted meanwhile. */
  readonly ids = computed(() => [...this.ticked()].filter((id) => this.agenda.session(id)));

  has(id: string): boolean {
    return this.ticked().has(id);
  }

  set(ids: readonly string[], on: boolean): void {
    const ticked = new Set(this.ticked());
    for (const id of ids) ticked[on ? 'add' : 'delete'](id);
    this.ticked.set(ticked);
  }

  stop(): void {
    this.active.set(false);
    this.ticked.set(new Set());
  }

  /** Opens the preview of `edit`, or with none asks what to change. */
  async change(ids = this.ids(), edit?: BulkEdit): Promise<void> {
    const heading = t(edit ? 'bulk.moveHeading' : 'bulk.heading', { count: ids.length });
    if (await this.sheets.open<boolean>(heading, BulkChangeComponent, { ids, edit })) this.stop();
  }
}
