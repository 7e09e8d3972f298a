import { inject, Injectable, Injector } from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { messageOf } from '../net/api-error';
import { Announcer } from './announcer';
import { TapShield } from './tap-shield';
import { t } from '../i18n/wording';

interface ToastOptions {
  action?: { label: string; run: () => unknown };
  tone?: 'plain' | 'error';
}

export interface Question {
  heading: string;
  text?: string;
  /** The verb on the button that goes ahead. */
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

/** Toasts and questions. Their text is never read as markup. */
@Injectable({ providedIn: 'root' })
export class Dialogs {
  private readonly injector = inject(Injector);
  private readonly shield = inject(TapShield);
  private readonly asking = new Set<string>();
  private shown?: { dismiss(): Promise<boolean> };
  private presenting = Promise.resolve();

  /** Replaces the toast that is showing. */
  toast(message: string, options: ToastOptions = {}): void {
    if (options.action) this.shield.raise();
    // The toast's own code may be out of reach; the message is then at least spoken.
    this.present(message, options).catch(() => this.injector.get(Announcer).say(message));
  }

  /** Shows why an action failed. */
  failure(error: unknown): void {
    this.toast(messageOf(error), { tone: 'error' });
  }

  /** Resolves to whether the work succeeded, and shows `done` or why it failed. */
  async attempt(work: Promise<unknown>, done?: string): Promise<boolean> {
    try {
      await work;
    } catch (error) {
      this.failure(error);
      return false;
    }
    if (done) this.toast(done);
    return true;
  }

  /** Like `attempt`, with an Undo button beside `done`. `undo` gets what the work resolved to. */
  async attemptWithUndo<Result>(
    work: Promise<Result>,
    done: string,
    undo: (result: Result) => Promise<unknown>,
  ): Promise<boolean> {
    if (!(await this.attempt(work))) return false;
    const result = await work;
    this.toast(done, { action: { label: t('common.undo'), run: () => this.attempt(undo(result)) } });
    return true;
  }

  /** Asks, then attempts. The question counts as dangerous unless it says otherwise. */
  async attemptIfSure(question: Question, work: () => Promise<unknown>, done?: string): Promise<boolean> {
    return (await this.confirm({ danger: true, ...question })) && this.attempt(work(), done);
  }

  /** A question that is being asked already is not asked twice: the second call resolves to false. */
  async confirm(question: Question): Promise<boolean> {
    if (this.asking.has(question.heading)) return false;
    this.asking.add(question.heading);
    this.shield.raise();
    return this.ask(question).finally(() => this.asking.delete(question.heading));
  }

  /** Resolves to true when nothing is unsaved, or the user has agreed to throw it away. */
  async mayLeave(holder: Partial<HoldsUnsavedChanges> | null): Promise<boolean> {
    if (!holder?.hasUnsavedChanges?.()) return true;
    const discard = await this.confirm({
      heading: t('ui.discardAsk'),
      text: t('ui.unsaved'),
      confirm: t('common.discard'),
      cancel: t('ui.keepEditing'),
      danger: true,
    });
    if (discard) holder.discardChanges?.();
    return discard;
  }

  private async ask({
    heading,
    text,
    confirm,
    cancel = t('common.cancel'),
    danger,
  }: Question): Promise<boolean> {
    const { AlertController } = await import('./overlays');
    const role = danger ? 'destructive' : 'confirm';
    const alert = await this.injector.get(AlertController).create({
      header: heading,
      message: text,
      cssClass: 'question',
      buttons: [
        { text: cancel, role: 'cancel' },
        { text: confirm, role },
      ],
    });
    void alert.onWillDismiss().then(() => this.shield.raise());
    const answer = alert.onDidDismiss();
    await alert.present();
    return (await answer).role === role;
  }

  private async present(message: string, { action, tone = 'plain' }: ToastOptions): Promise<void> {
    const { ToastController } = await import('./overlays');
    const toast = await this.injector.get(ToastController).create({
      message,
      cssClass: tone,
      duration: (action || tone === 'error' ? 8 : 3.5) * SECOND,
      buttons: action ? [{ text: action.label, handler: (): void => void action.run() }] : [],
    });
    // A toast that is still appearing cannot be dismissed, so each waits for the one before it.
    this.presenting = this.presenting.then(() => {
      void this.shown?.dismiss();
      this.shown = toast;
      return toast.present();
    });
    await this.presenting;
  }
}
