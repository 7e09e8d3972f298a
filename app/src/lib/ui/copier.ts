import { inject, Injectable } from '@angular/core';
import { Dialogs } from './dialogs';
import { t } from '../i18n/wording';

/** Copies text that the screen also shows, and says whether that worked. */
@Injectable({ providedIn: 'root' })
export class Copier {
  private readonly dialogs = inject(Dialogs);

  async copy(text: string): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      this.dialogs.toast(t('ui.copied'));
    } catch {
      this.dialogs.toast(t('ui.copyRefused'), { tone: 'error' });
    }
  }
}
