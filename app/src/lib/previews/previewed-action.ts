import { signal } from '@angular/core';
import { type PreviewChanges, previewChanges } from '../../utils/forms/preview-changes';
import { hasCode } from '../net/api-error';

/**
 * An action that is applied only as it was previewed. The preview holds still until the next `preview()`. If the
 * server would now do something else, it does nothing, and the preview comes back with `changes`.
 */
export abstract class PreviewedAction<Report extends { fingerprint: string }> {
  private request?: AbortController;

  readonly report = signal<Report | undefined>(undefined);
  readonly changes = signal<PreviewChanges | undefined>(undefined);
  /** Why the last request failed. */
  readonly error = signal<unknown>(undefined);
  readonly stage = signal<'loading' | 'preview' | 'saving' | 'done'>('preview');

  protected abstract fetchPreview(replaced: AbortSignal): Promise<Report>;
  /** Sends the action with the preview's fingerprint, and resolves to what was done, if that is known. */
  protected abstract send(previewed: Report): Promise<Report | undefined>;
  /** All that a preview promises, as sentences for people. */
  protected abstract linesOf(report: Report): string[];

  /** Replaces any preview under way. */
  async preview(): Promise<void> {
    this.request?.abort();
    const { signal: replaced } = (this.request = new AbortController());
    this.start('loading');
    try {
      const report = await this.fetchPreview(replaced);
      if (replaced.aborted) return;
      this.report.set(report);
    } catch (error) {
      if (replaced.aborted) return;
      // An older preview would not show what the present choices do.
      this.report.set(undefined);
      this.error.set(error);
    }
    this.stage.set('preview');
  }

  /** Resolves to whether it was applied. A second tap does nothing. */
  async apply(): Promise<boolean> {
    const previewed = this.report();
    if (!previewed || this.stage() !== 'preview') return false;
    this.start('saving');
    try {
      const done = await this.send(previewed);
      if (done) this.report.set(done);
      this.stage.set(done ? 'done' : 'preview');
    } catch (error) {
      await this.failed(error, previewed);
    }
    return this.stage() === 'done';
  }

  clear(): void {
    this.request?.abort();
    this.report.set(undefined);
    this.start('preview');
  }

  protected async failed(error: unknown, previewed: Report): Promise<void> {
    if (hasCode(error, 'preview_changed')) return this.comeBack(previewed);
    this.error.set(error);
    this.stage.set('preview');
  }

  protected async comeBack(previewed: Report): Promise<void> {
    await this.preview();
    const report = this.report();
    if (report && report.fingerprint !== previewed.fingerprint)
      this.changes.set(previewChanges(this.linesOf(previewed), this.linesOf(report)));
  }

  private start(stage: 'loading' | 'preview' | 'saving'): void {
    this.stage.set(stage);
    this.error.set(undefined);
    this.changes.set(undefined);
  }
}
