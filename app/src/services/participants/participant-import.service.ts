import { inject, Injectable, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { ParticipantImportOptions, ParticipantImportReport } from '@core/types/api/participant-import';
import { MINUTE, SIZE_LIMITS } from '@core/types/limits';
import type { ParticipantField } from '@core/types/participant-columns';
import { DESK_LIMITS } from '@core/types/participant-limits';
import { Api } from '../../lib/api';
import { ApiError, messageOf } from '../../lib/api-error';
import { Socket } from '../../lib/socket';

/** The part of the progress bar that the upload fills. */
const UPLOAD_SHARE = 25;
const REMOVED_PER_REQUEST = DESK_LIMITS.removedAtOnce / 10;

/** One list on its way from being chosen, through a preview, to being imported. */
@Injectable()
export class ParticipantImport {
  private readonly api = inject(Api);
  private request?: AbortController;
  private columns: ParticipantImportOptions['columns'] = {};

  readonly file = signal<File | undefined>(undefined);
  readonly report = signal<ParticipantImportReport | undefined>(undefined);
  readonly stage = signal<'preview' | 'saving' | 'done'>('preview');
  readonly progress = signal<{ label: string; percent: number } | undefined>(undefined);
  readonly failure = signal<{ message: string; temporary: boolean } | undefined>(undefined);
  readonly confirmOrganisers = signal(false);

  constructor() {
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

  async choose(file: File): Promise<void> {
    this.clear();
    this.file.set(file);
    if (file.size > SIZE_LIMITS.importBytes) {
      return this.failure.set({
        message: `This file is larger than ${SIZE_LIMITS.importBytes / 2 ** 20} MB.`,
        temporary: false,
      });
    }
    // A copy, so that what is imported is what was previewed.
    const bytes = await file.arrayBuffer().catch(() => undefined);
    if (!bytes) return this.failure.set({ message: 'This file could not be opened.', temporary: false });
    this.file.set(new File([bytes], file.name));
    await this.preview();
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

  clear(): void {
    this.request?.abort();
    for (const state of [this.file, this.report, this.progress, this.failure]) state.set(undefined);
    this.columns = {};
    this.stage.set('preview');
    this.confirmOrganisers.set(false);
  }

  private async send(dryRun: boolean): Promise<boolean> {
    const file = this.file();
    if (!file) return false;
    this.request?.abort();
    const { signal: cancelled } = (this.request = new AbortController());
    const onProgress = (sent: number): void => {
      const label = sent < 1 ? 'Sending the list' : 'Reading the list';
      this.progress.update((running) =>
        running && running.percent <= UPLOAD_SHARE ? { label, percent: sent * UPLOAD_SHARE } : running,
      );
    };
    this.failure.set(undefined);
    this.progress.set({ label: 'Sending the list', percent: 0 });
    try {
      const body = { columns: this.columns, confirmOrganisers: !dryRun && this.confirmOrganisers() };
      const query = { dryRun: String(dryRun) };
      this.report.set(
        await this.api.call('POST /import/participants', {
          file,
          query,
          body,
          onProgress,
          signal: cancelled,
        }),
      );
      return true;
    } catch (error) {
      if (cancelled.aborted) return false;
      // An older preview would not show what the chosen columns import.
      if (dryRun) this.report.set(undefined);
      this.failure.set({
        message: messageOf(error),
        temporary: error instanceof ApiError && error.temporary,
      });
      return false;
    } finally {
      if (!cancelled.aborted) this.progress.set(undefined);
    }
  }
}
