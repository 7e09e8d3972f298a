import { inject, Injectable, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { AgendaImportReport, DateOrder, ImportStage } from '@core/types/api/agenda-import';
import { SIZE_LIMITS } from '@core/types/limits';
import { Api } from '../../lib/api';
import { ApiError, hasCode, messageOf } from '../../lib/api-error';
import { Socket } from '../../lib/socket';
import { Sync } from '../../lib/sync';

export interface Progress {
  label: string;
  percent: number;
}

interface Answers {
  dateOrder?: DateOrder;
  source?: string;
}

const UPLOAD_SHARE = 35;
const STAGES: Record<ImportStage, Progress> = {
  reading: { label: 'Reading the file', percent: 45 },
  comparing: { label: 'Comparing it with the programme', percent: 70 },
  saving: { label: 'Saving the changes', percent: 90 },
};

/** One file on its way from being chosen, through questions and a preview, to being applied. */
@Injectable()
export class ImportFlow {
  private readonly api = inject(Api);
  private readonly sync = inject(Sync);
  private request?: AbortController;

  readonly file = signal<File | undefined>(undefined);
  readonly answers = signal<Answers>({});
  readonly progress = signal<Progress | undefined>(undefined);
  readonly applying = signal(false);
  readonly report = signal<AgendaImportReport | undefined>(undefined);
  /** Stays once it was asked, so that a wrong answer can be changed after seeing the preview. */
  readonly dateQuestion = signal('');
  readonly failure = signal<{ message: string; temporary: boolean } | undefined>(undefined);

  constructor() {
    inject(Socket)
      .on('agenda-import:progress')
      .pipe(takeUntilDestroyed())
      .subscribe(({ stage }) => this.progress.update((current) => current && STAGES[stage]));
  }

  async choose(file: File): Promise<void> {
    this.clear();
    this.file.set(file);
    if (file.size > SIZE_LIMITS.importBytes)
      return this.failure.set({
        message: `This file is larger than ${SIZE_LIMITS.importBytes / 1024 / 1024} MB.`,
        temporary: false,
      });
    try {
      // A copy, so that what is applied is what was previewed, also if the file is saved again in between.
      this.file.set(new File([await file.arrayBuffer()], file.name));
    } catch {
      return this.failure.set({ message: 'This file could not be opened.', temporary: false });
    }
    await this.preview();
  }

  answer(answers: Answers): Promise<void> {
    this.answers.update((earlier) => ({ ...earlier, ...answers }));
    return this.preview();
  }

  preview(): Promise<void> {
    return this.send({ dryRun: 'true' });
  }

  async apply(confirmed: boolean): Promise<void> {
    this.applying.set(true);
    await this.send({ confirm: String(confirmed) });
    this.applying.set(false);
    await this.sync.refresh(['sessions', 'rooms', 'speakers']);
  }

  clear(): void {
    this.request?.abort();
    for (const state of [this.file, this.progress, this.report, this.failure]) state.set(undefined);
    this.answers.set({});
    this.dateQuestion.set('');
  }

  private async send(mode: { dryRun?: string; confirm?: string }): Promise<void> {
    const file = this.file();
    if (!file) return;
    this.request?.abort();
    const { signal: aborted } = (this.request = new AbortController());
    const onProgress = (sent: number): void =>
      this.progress.update((current) =>
        (current?.percent ?? 0) > UPLOAD_SHARE || aborted.aborted
          ? current
          : { label: 'Sending the file', percent: sent * UPLOAD_SHARE },
      );
    this.failure.set(undefined);
    this.progress.set({ label: 'Sending the file', percent: 0 });
    try {
      const query = { ...this.answers(), ...mode };
      this.report.set(
        await this.api.call('POST /import/agenda', { file, query, signal: aborted, onProgress }),
      );
    } catch (error) {
      if (aborted.aborted) return;
      // The programme changed since the preview, and the new one asks for the confirmation.
      if (hasCode(error, 'confirmation_needed')) return await this.preview();
      if (mode.dryRun) this.report.set(undefined);
      if (hasCode(error, 'ambiguous_dates'))
        this.dateQuestion.set(error.fields['dateOrder'] ?? error.message);
      else
        this.failure.set({
          message: messageOf(error),
          temporary: error instanceof ApiError && error.temporary,
        });
    }
    this.progress.set(undefined);
  }
}
