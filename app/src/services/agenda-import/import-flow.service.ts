import { inject, Injectable, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { AgendaImportReport, ImportStage } from '@core/types/api/agenda-import';
import type { ImportApproval } from '@core/types/preview';
import { phrase } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { PreviewedImport, type Progress, type Upload } from '../../lib/previews/previewed-import';
import { Socket } from '../../lib/net/socket';
import { Sync } from '../../lib/data/sync';
import { t } from '../../lib/i18n/wording';

interface Answers {
  source?: string;
}

const STAGES: Record<ImportStage, Progress> = {
  reading: { label: phrase('agendaImport.reading'), percent: 45 },
  comparing: { label: phrase('agendaImport.comparing'), percent: 70 },
  saving: { label: phrase('agendaImport.saving'), percent: 90 },
};

/** The import of a programme, with the questions that its file raises. */
@Injectable()
export class ImportFlow extends PreviewedImport<AgendaImportReport> {
  private readonly api = inject(Api);
  private readonly sync = inject(Sync);
  protected readonly stepLabels = {
    sending: 'agendaImport.sending',
    reading: 'agendaImport.reading',
  } as const;

  readonly answers = signal<Answers>({});

  constructor() {
    super();
    inject(Socket)
      .on('agenda-import:progress')
      .pipe(takeUntilDestroyed())
      .subscribe(({ stage }) => this.step.set(STAGES[stage]));
  }

  answer(answers: Answers): Promise<void> {
    this.answers.update((earlier) => ({ ...earlier, ...answers }));
    return this.preview();
  }

  override async apply(): Promise<boolean> {
    const applied = await super.apply();
    await this.sync.refresh(['sessions', 'rooms', 'speakers']);
    return applied;
  }

  override clear(): void {
    super.clear();
    this.answers.set({});
  }

  protected post(upload: Upload, approval?: ImportApproval): Promise<AgendaImportReport> {
    // The page asks for the confirmation, and the fingerprint keeps it to what was previewed.
    const query = { ...this.answers(), ...(approval ? { confirm: 'true' } : { dryRun: 'true' }) };
    return this.api.call('POST /import/agenda', {
      ...upload,
      query,
      body: { ...approval, mapping: this.mapping },
    });
  }

  protected effectsOf({ groups, changedSpeakers }: AgendaImportReport): string[] {
    const lines = groups.flatMap(({ kind, items }) =>
      items.map(({ title, details }) =>
        t('agendaImport.effect', { title, kind, details: details.join('; ') }),
      ),
    );
    return [...lines, t('agendaImport.updatedSpeakers', { count: changedSpeakers })];
  }

  protected changesNothing({ added, changed, removed, changedSpeakers }: AgendaImportReport): boolean {
    return added + changed + removed + changedSpeakers === 0;
  }
}
