import { inject } from '@angular/core';
import { ApiError } from '../net/api-error';
import { PreviewedAction } from './previewed-action';
import { Dialogs, type Question } from '../ui/dialogs';
import { t } from '../i18n/wording';

const LISTED = 10;

const declined = (): ApiError => new ApiError(409, { error: 'preview_changed', message: t('ui.wentBack') });

/** The first lines, for the text of a question. */
export function inOneLine(lines: string[]): string {
  const rest = lines.length - LISTED;
  const listed = lines.slice(0, LISTED).join('; ');
  return rest > 0 ? t('ui.linesAndMore', { lines: listed, count: rest }) : t('ui.lines', { lines: listed });
}

/** A previewed action whose preview is a question. The question comes back if its answer no longer holds. */
export abstract class ConfirmedAction<
  Report extends { fingerprint: string },
> extends PreviewedAction<Report> {
  private readonly dialogs = inject(Dialogs);
  private call?: (fingerprint: string) => Promise<unknown>;

  /** `undefined` where there is nothing to ask. */
  protected abstract questionOf(report: Report): Question | undefined;

  /** Makes the call with the fingerprint of what `ask` showed. With nothing asked, it has none. */
  async carryOut<Answer>(call: (fingerprint?: string) => Promise<Answer>): Promise<Answer> {
    if (!this.report()) return call();
    let answer!: Answer;
    this.call = async (fingerprint) => (answer = await call(fingerprint));
    while (!(await this.apply())) if (!(await this.agrees())) throw declined();
    this.clear();
    return answer;
  }

  /** Resolves to whether the user agreed to a fresh preview. */
  protected async ask(): Promise<boolean> {
    await this.preview();
    return this.agrees();
  }

  protected async send(previewed: Report): Promise<Report> {
    await this.call?.(previewed.fingerprint);
    return previewed;
  }

  private async agrees(): Promise<boolean> {
    const [report, changes] = [this.report(), this.changes()];
    if (!report || this.error()) throw this.error();
    const question = this.questionOf(report);
    if (!question) return true;
    const text = [
      changes && t('ui.changedSince'),
      changes?.added.length && t('ui.nowLines', { lines: inOneLine(changes.added) }),
      changes?.gone.length && t('ui.goneLines', { lines: inOneLine(changes.gone) }),
      question.text,
    ];
    return this.dialogs.confirm({ ...question, text: text.filter(Boolean).join(' ') });
  }
}
