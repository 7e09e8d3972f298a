import { signal } from '@angular/core';
import { SIZE_LIMITS } from '@core/types/limits';
import { ApiError, messageOf } from './api-error';

/** The percent of the progress bar that the upload fills. The server's own steps follow it. */
export const UPLOAD_SHARE = 25;

export interface Progress {
  label: string;
  percent: number;
}

interface Upload {
  file: File;
  signal: AbortSignal;
  onProgress: (sent: number) => void;
}

/** One file on its way from being chosen, through a preview, to being imported. */
export abstract class PreviewedImport<Report> {
  private request?: AbortController;
  /** What the progress bar calls the file. */
  protected abstract readonly noun: string;

  readonly file = signal<File | undefined>(undefined);
  readonly report = signal<Report | undefined>(undefined);
  readonly progress = signal<Progress | undefined>(undefined);
  readonly failure = signal<Pick<ApiError, 'message' | 'temporary'> | undefined>(undefined);

  abstract preview(): Promise<void>;

  async choose(file: File): Promise<void> {
    this.clear();
    this.file.set(file);
    if (file.size > SIZE_LIMITS.importBytes) {
      const message = `This file is larger than ${SIZE_LIMITS.importBytes / 2 ** 20} MB.`;
      return this.failure.set({ message, temporary: false });
    }
    // A copy, so that what is imported is what was previewed, also if the file is saved again in between.
    const bytes = await file.arrayBuffer().catch(() => undefined);
    if (!bytes) return this.failure.set({ message: 'This file could not be opened.', temporary: false });
    this.file.set(new File([bytes], file.name));
    await this.preview();
  }

  clear(): void {
    this.request?.abort();
    for (const state of [this.file, this.report, this.progress, this.failure]) state.set(undefined);
  }

  /** Replaces any request under way, and resolves to whether the server took the file. */
  protected async upload(dryRun: boolean, call: (upload: Upload) => Promise<Report>): Promise<boolean> {
    const file = this.file();
    if (!file) return false;
    this.request?.abort();
    const { signal: replaced } = (this.request = new AbortController());
    const onProgress = (sent: number): void => {
      if (replaced.aborted || (this.progress()?.percent ?? Infinity) > UPLOAD_SHARE) return;
      this.showUpload(sent);
    };
    this.failure.set(undefined);
    this.showUpload(0);
    try {
      this.report.set(await call({ file, signal: replaced, onProgress }));
      return true;
    } catch (error) {
      if (replaced.aborted) return false;
      // An older preview would not show what the present choices import.
      if (dryRun) this.report.set(undefined);
      await this.refused(error);
      return false;
    } finally {
      if (!replaced.aborted) this.progress.set(undefined);
    }
  }

  protected async refused(error: unknown): Promise<void> {
    this.failure.set({ message: messageOf(error), temporary: error instanceof ApiError && error.temporary });
  }

  private showUpload(sent: number): void {
    const label = `${sent < 1 ? 'Sending' : 'Reading'} the ${this.noun}`;
    this.progress.set({ label, percent: sent * UPLOAD_SHARE });
  }
}
