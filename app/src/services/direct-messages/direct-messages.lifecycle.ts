import { inject, Injectable } from '@angular/core';
import { t } from '../../lib/i18n/wording';
import { Badges } from '../../lib/navigation/badges';
import { Navigation } from '../../lib/navigation/navigation';
import { Credentials } from '../../lib/net/credentials';
import { Socket } from '../../lib/net/socket';
import { Dialogs } from '../../lib/ui/dialogs';
import type { Lifecycle } from '../../types/feature';
import { Inbox } from './inbox.service';

/** Keeps conversations for offline reading, counts unread messages on the tab, and shows a toast for a new one. */
@Injectable({ providedIn: 'root' })
export class DirectMessagesLifecycle implements Lifecycle {
  start(): void {
    const [inbox, dialogs, navigation] = [inject(Inbox), inject(Dialogs), inject(Navigation)];
    const user = inject(Credentials).user;
    inject(Badges).add('people/messages', inbox.unread);
    inject(Socket)
      .on('direct-message')
      .subscribe(({ fromUserId }) => {
        if (
          fromUserId === user()?.id ||
          fromUserId === inbox.shownId() ||
          navigation.url().endsWith('/messages')
        )
          return;
        const run = (): unknown => navigation.open(`messages/${fromUserId}`);
        dialogs.toast(t('messages.news'), { action: { label: t('people.view'), run } });
      });
  }
}
