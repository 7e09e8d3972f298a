import { inject, Injectable, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { AgendaImportReport, DateOrder, ImportStage } from '@core/types/api/agenda-import';
import { Api } from '../../lib/api';
import { hasCode } from '../../lib/api-error';
import { PreviewedImport, type Progress } from '../../lib/previewed-import';
import { Socket } from '../../lib/socket';
import { Sync } from '../../lib/sync';

interface Answers {
  dateOrder?: DateOrder;
  source?: string;
}

const STAGES: Record<ImportStage, Progress> = {
  reading: { label: 'Reading the file', percent: 45 },
  comparing: { label: 'Comparing it with the programme', percent: 70 },
  saving: { label: 'Saving the changes', percent: 90 },
};

/** The import of a programme, with the questions that its file raises. */
@Injectable()
export class ImportFlow extends PreviewedImport<AgendaImportReport> {
  private readonly api = inject(Api);
  private readonly sync = inject(Sync);
  protected readonly noun = 'file';

  readonly answers = signal<Answers>({});
  readonly applying = signal(false);
  /** Stays once it was asked, so that a wrong answer can be changed after seeing the preview. */
  readonly dateQuestion = signal('');

  constructor() {
    super();
    inject(Socket)
      .on('agenda-import:progress')
      .pipe(takeUntilDestroyed())
      .subscribe(({ stage }) => this.progress.update((current) => current && STAGES[stage]));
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

  override clear(): void {
    super.clear();
    this.answers.set({});
    this.dateQuestion.set('');
  }

  protected override async refused(error: unknown): Promise<void> {
    // The programme changed since the preview, and the new one asks for the confirmation.
    if (hasCode(error, 'confirmation_needed')) return this.preview();
    if (!hasCode(error, 'ambiguous_dates')) return super.refused(error);
    this.dateQuestion.set(error.fields['dateOrder'] ?? error.message);
  }

  private async send(mode: { dryRun?: string; confirm?: string }): Promise<void> {
    const query = { ...this.answers(), ...mode };
    await this.upload('dryRun' in mode, (upload) =>
      this.api.call('POST /import/agenda', { ...upload, query }),
    );
  }
}
