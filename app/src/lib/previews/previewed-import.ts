import { computed, signal } from '@angular/core';
import type { ImportMapping } from '@core/types/import-mapping';
import { SIZE_LIMITS } from '@core/types/limits/common';
import type { HandEdit, ImportApproval } from '@core/types/preview';
import { phrase, type PlainKey, type Text } from '@core/types/messages/phrase';
import { ApiError, messageOf } from '../net/api-error';
import { t } from '../i18n/wording';
import { PreviewedAction } from './previewed-action';

/** The percent of the progress bar that the upload fills. The server's own steps follow it. */
export const UPLOAD_SHARE = 25;

export interface Progress {
  label: Text;
  percent: number;
}

export interface Upload {
  file: File;
  signal?: AbortSignal;
  onProgress: (sent: number) => void;
}

interface ImportReport {
  fingerprint: string;
  handEdits: HandEdit[];
}

const EXCERPT = 80;

const excerpt = (text: string): string => (text.length > EXCERPT ? `${text.slice(0, EXCERPT)}…` : text);

const unusable = (message: string): ApiError => new ApiError(422, { error: 'bad_file', message });

/** One file on its way from being chosen, through a preview, to being imported. */
export abstract class PreviewedImport<Report extends ImportReport> extends PreviewedAction<Report> {
  /** What the progress bar says while the file is sent, and once it has arrived. */
  protected abstract readonly stepLabels: Record<'sending' | 'reading', PlainKey>;
  protected readonly step = signal<Progress | undefined>(undefined);

  readonly file = signal<File | undefined>(undefined);
  /** What the organiser changed in the mapping step. */
  protected mapping: ImportMapping = {};
  /** The ids of the hand edits that the organiser ticked. */
  readonly ticked = signal<ReadonlySet<string>>(new Set());
  /** Those of them that the present preview still lists. */
  readonly replacing = computed(() =>
    (this.report()?.handEdits ?? []).map(({ id }) => id).filter((id) => this.ticked().has(id)),
  );
  readonly progress = computed(() =>
    ['loading', 'saving'].includes(this.stage()) ? this.step() : undefined,
  );
  readonly failure = computed(() => {
    const error = this.error();
    return error
      ? { message: messageOf(error), temporary: error instanceof ApiError && error.temporary }
      : undefined;
  });

  /** Without an approval, it only previews. */
  protected abstract post(upload: Upload, approval?: ImportApproval): Promise<Report>;
  /** What importing would change, but for the hand edits. */
  protected abstract effectsOf(report: Report): string[];
  protected abstract changesNothing(report: Report): boolean;

  async choose(file: File): Promise<void> {
    this.clear();
    this.file.set(file);
    if (file.size > SIZE_LIMITS.importBytes)
      return this.error.set(
        unusable(t('importing.tooLarge', { megabytes: SIZE_LIMITS.importBytes / 2 ** 20 })),
      );
    // A copy, so that what is imported is what was previewed, also if the file is saved again in between.
    const bytes = await file.arrayBuffer().catch(() => undefined);
    if (this.file() !== file) return;
    if (!bytes) return this.error.set(unusable(t('importing.unopened')));
    this.file.set(new File([bytes], file.name));
    await this.preview();
  }

  chooseMapping({ columns, sheets, answers }: ImportMapping): Promise<void> {
    this.mapping = {
      columns: { ...this.mapping.columns, ...columns },
      sheets: { ...this.mapping.sheets, ...sheets },
      answers: { ...this.mapping.answers, ...answers },
    };
    return this.preview();
  }

  override clear(): void {
    super.clear();
    this.mapping = {};
    this.file.set(undefined);
    this.ticked.set(new Set());
  }

  protected fetchPreview(replaced: AbortSignal): Promise<Report> {
    return this.post(this.upload(replaced));
  }

  protected send({ fingerprint }: Report): Promise<Report> {
    return this.post(this.upload(), { fingerprint, replaceEdits: this.replacing() });
  }

  protected linesOf(report: Report): string[] {
    const edits = report.handEdits.map(({ name, field, byHand, inFile }) =>
      t('importing.handEdit', { name, field, byHand: excerpt(byHand), inFile: excerpt(inFile) }),
    );
    return [...edits, ...this.effectsOf(report)];
  }

  /** With no answer the file may have been imported all the same, which a new preview shows. */
  protected override async failed(error: unknown, previewed: Report): Promise<void> {
    if (!(error instanceof ApiError && error.temporary)) return super.failed(error, previewed);
    const agreed = new Set(this.replacing());
    await this.comeBack(previewed);
    const report = this.report();
    if (!report || !this.changes()) return this.error.set(error);
    if (!this.changesNothing(report) || this.replacing().length > 0)
      return this.changes.update((changes) => changes && { ...changes, unanswered: true });
    const handEdits = previewed.handEdits.map((edit) => ({ ...edit, replaced: agreed.has(edit.id) }));
    this.report.set({ ...previewed, handEdits });
    this.changes.set(undefined);
    this.stage.set('done');
  }

  private upload(replaced?: AbortSignal): Upload {
    const show = (sent: number): void =>
      this.step.set({
        label: phrase(this.stepLabels[sent < 1 ? 'sending' : 'reading']),
        percent: sent * UPLOAD_SHARE,
      });
    show(0);
    const onProgress = (sent: number): void => {
      if (!replaced?.aborted && (this.step()?.percent ?? 0) <= UPLOAD_SHARE) show(sent);
    };
    return { file: this.file() as File, signal: replaced, onProgress };
  }
}
