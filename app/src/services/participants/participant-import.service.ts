import { inject, Injectable, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { ParticipantImportOptions, ParticipantImportReport } from '@core/types/api/participant-import';
import { MINUTE } from '@core/types/limits';
import type { ParticipantField } from '@core/types/participant-columns';
import { DESK_LIMITS } from '@core/types/participant-limits';
import { Api } from '../../lib/api';
import { PreviewedImport, UPLOAD_SHARE } from '../../lib/previewed-import';
import { Socket } from '../../lib/socket';

const REMOVED_PER_REQUEST = DESK_LIMITS.removedAtOnce / 10;

/** The import of a participant list, with the columns that the organiser chose. */
@Injectable()
export class ParticipantImport extends PreviewedImport<ParticipantImportReport> {
  private readonly api = inject(Api);
  protected readonly noun = 'list';
  private columns: ParticipantImportOptions['columns'] = {};

  readonly stage = signal<'preview' | 'saving' | 'done'>('preview');
  readonly confirmOrganisers = signal(false);

  constructor() {
    super();
    inject(Socket)
      .on('participants:progress')
      .pipe(takeUntilDestroyed())
      .subscribe(({ done, total }) => {
        const verb = this.stage() === 'saving' ? 'Saved' : 'Checked';
        const label = `${verb} ${done.toLocaleString('en')} of ${total.toLocaleString('en')}`;
        const percent = UPLOAD_SHARE + ((100 - UPLOAD_SHARE) * done) / total;
        this.progress.update((running) => running && { label, percent });
      });
  }

  chooseColumn(field: ParticipantField, column: number | null): Promise<void> {
    this.columns = { ...this.columns, [field]: column };
    // Other columns name other people, whom nobody has confirmed.
    this.confirmOrganisers.set(false);
    return this.preview();
  }

  async preview(): Promise<void> {
    await this.send(true);
  }

  async apply(): Promise<void> {
    this.stage.set('saving');
    this.stage.set((await this.send(false)) ? 'done' : 'preview');
  }

  /** Each request's people leave the report as it succeeds, so a failure can be retried for the rest. */
  async removeCancelled(ids: string[]): Promise<void> {
    for (let start = 0; start < ids.length; start += REMOVED_PER_REQUEST) {
      const batch = new Set(ids.slice(start, start + REMOVED_PER_REQUEST));
      await this.api.call('POST /desk/removals', { body: { ids: [...batch] }, timeoutMs: 2 * MINUTE });
      this.report.update(
        (report) => report && { ...report, cancelled: report.cancelled.filter(({ id }) => !batch.has(id)) },
      );
    }
  }

  override clear(): void {
    super.clear();
    this.columns = {};
    this.stage.set('preview');
    this.confirmOrganisers.set(false);
  }

  private send(dryRun: boolean): Promise<boolean> {
    const body = { columns: this.columns, confirmOrganisers: !dryRun && this.confirmOrganisers() };
    const query = { dryRun: String(dryRun) };
    return this.upload(dryRun, (upload) =>
      this.api.call('POST /import/participants', { ...upload, query, body }),
    );
  }
}
