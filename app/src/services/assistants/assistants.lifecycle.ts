import { inject, Injectable } from '@angular/core';
import { t } from '../../lib/i18n/wording';
import { Navigation } from '../../lib/navigation/navigation';
import { Socket } from '../../lib/net/socket';
import { Dialogs } from '../../lib/ui/dialogs';
import type { Lifecycle } from '../../types/feature';

/** Shows a toast for meeting news of someone whom the user assists. */
@Injectable({ providedIn: 'root' })
export class AssistantsLifecycle implements Lifecycle {
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);

  start(): void {
    inject(Socket)
      .on('assisting:changed')
      .subscribe(({ userId, news }) => {
        const path = `assisting/${userId}`;
        if (!news || this.navigation.url().endsWith(path)) return;
        this.dialogs.toast(t('assistants.news'), {
          action: { label: t('people.view'), run: () => this.navigation.open(path) },
        });
      });
  }
}
