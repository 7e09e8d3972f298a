import { inject, Injectable } from '@angular/core';
import { Dialogs } from './dialogs';

/** Copies text that the screen also shows, and says whether that worked. */
@Injectable({ providedIn: 'root' })
export class Copier {
  private readonly dialogs = inject(Dialogs);

  async copy(text: string): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      this.dialogs.toast('Copied.');
    } catch {
      this.dialogs.toast('Copying is not allowed here. Select the text instead.', { tone: 'error' });
    }
  }
}
