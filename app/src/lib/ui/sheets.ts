import { inject, Injectable, type Type } from '@angular/core';
import { Router } from '@angular/router';
import { ModalController } from '@ionic/angular/modal-controller';
import { TapShield } from './tap-shield';

/** Bottom sheets on a phone, dialogs on a laptop. */
@Injectable({ providedIn: 'root' })
export class Sheets {
  private readonly modals = inject(ModalController);
  private readonly router = inject(Router);
  private readonly shield = inject(TapShield);
  private readonly opened = new Set<string>();

  /** Resolves to what the content gave `close`, or to undefined if the user dismissed it or it is open already. */
  async open<Result = void>(
    heading: string,
    loading: Type<unknown> | Promise<Type<unknown> | undefined>,
    inputs: Record<string, unknown> = {},
  ): Promise<Result | undefined> {
    // Noted first, since the user may leave while the sheet's code loads.
    const openedOn = this.router.url;
    const key = `${openedOn} ${heading}`;
    if (this.opened.has(key)) return undefined;
    this.opened.add(key);
    this.shield.raise();
    let closed: Promise<{ data?: Result }>;
    try {
      const [{ SheetComponent }, content] = await Promise.all([import('./sheet.component'), loading]);
      if (!content) return undefined;
      const sheet = await this.modals.create({
        component: SheetComponent,
        componentProps: { heading, content, inputs, openedOn },
        cssClass: 'sheet',
        htmlAttributes: { 'aria-label': heading },
      });
      closed = sheet.onDidDismiss<Result>();
      await Promise.all([sheet.onWillDismiss().then(() => this.shield.raise()), sheet.present()]);
    } finally {
      this.opened.delete(key);
    }
    return (await closed).data;
  }

  /** Closes the top sheet, with no question about unsaved changes. */
  async close(result?: unknown): Promise<void> {
    await (await this.modals.getTop())?.dismiss(result, 'done');
  }
}
