import { inject, Injectable, signal } from '@angular/core';
import { MINUTE } from '@core/types/limits/common';
import { t } from '../../lib/i18n/wording';
import { Navigation } from '../../lib/navigation/navigation';
import { Api } from '../../lib/net/api';
import { Dialogs } from '../../lib/ui/dialogs';
import { ImportFlow } from './import-flow.service';

/** Previews a linked programme's file like an upload, and afterwards lets its source go on. */
@Injectable()
export class LinkedReview {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly flow = inject(ImportFlow);
  private readonly navigation = inject(Navigation);

  readonly busy = signal(false);

  async open(id: string): Promise<void> {
    if (!(await this.dialogs.attempt(this.load(id)))) await this.leave(id);
  }

  /** The hand edits that were not replaced stay, and hold up no later run. */
  async finish(id: string): Promise<void> {
    if (this.busy()) return;
    const keepEdits = this.flow.report()?.handEdits.flatMap((edit) => (edit.replaced ? [] : edit.id));
    const keepAnswers = this.flow.report()?.understood.questions.map((question) => question.id);
    this.busy.set(true);
    const review = { params: { id }, body: { keepEdits, keepAnswers }, timeoutMs: 2 * MINUTE };
    const finished = await this.dialogs.attempt(
      this.api.call('POST /sources/:id/review', review),
      t('sources.reviewed'),
    );
    this.busy.set(false);
    if (finished) await this.leave(id);
  }

  leave(id: string): Promise<void> {
    return this.navigation.back(`/manage/sources/${id}`);
  }

  private async load(id: string): Promise<void> {
    const [sources, file] = await Promise.all([
      this.api.call('GET /sources'),
      this.api.download('GET /sources/:id/file', { params: { id } }),
    ]);
    const importId = sources.find((source) => source.id === id)?.importId;
    const previewed = this.flow.choose(file);
    // `choose` clears the answers at once, and asks for the preview only after it has read the file.
    if (importId) this.flow.answers.set({ source: importId });
    await previewed;
  }
}
