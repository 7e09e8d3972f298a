import { inject, Injectable, type Type } from '@angular/core';
import { Router } from '@angular/router';
import { ModalController } from '@ionic/angular/modal-controller';

/** Bottom sheets on a phone, dialogs on a laptop. */
@Injectable({ providedIn: 'root' })
export class Sheets {
  private readonly modals = inject(ModalController);
  private readonly router = inject(Router);

  /** Resolves to what the content gave `close`, or to undefined if the user dismissed it. */
  async open<Result = void>(
    heading: string,
    loading: Type<unknown> | Promise<Type<unknown> | undefined>,
    inputs: Record<string, unknown> = {},
  ): Promise<Result | undefined> {
    // Noted first, since the user may leave while the sheet's code loads.
    const openedOn = this.router.url;
    const [{ SheetComponent }, content] = await Promise.all([import('./sheet.component'), loading]);
    if (!content) return undefined;
    const sheet = await this.modals.create({
      component: SheetComponent,
      componentProps: { heading, content, inputs, openedOn },
      cssClass: 'sheet',
      htmlAttributes: { 'aria-label': heading },
    });
    const closed = sheet.onDidDismiss<Result>();
    await sheet.present();
    return (await closed).data;
  }

  /** Closes the top sheet, with no question about unsaved changes. */
  async close(result?: unknown): Promise<void> {
    await (await this.modals.getTop())?.dismiss(result, 'done');
  }
}
