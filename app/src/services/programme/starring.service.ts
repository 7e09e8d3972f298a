import { inject, Injectable, Injector } from '@angular/core';
import { t } from '../../lib/i18n/wording';
import { Clock } from '../../lib/net/clock';
import { Dialogs } from '../../lib/ui/dialogs';
import type { Session } from '../../types/agenda';
import { Bookmarks } from './bookmarks.service';
import { Reminders } from '../reminders/reminders.service';

/** Toggles a bookmark, asks for notifications and warns of a clash. */
@Injectable({ providedIn: 'root' })
export class Starring {
  private readonly bookmarks = inject(Bookmarks);
  private readonly dialogs = inject(Dialogs);
  private readonly clock = inject(Clock);
  private readonly injector = inject(Injector);

  toggle(session: Session): void {
    if (this.bookmarks.has(session.id)) return this.bookmarks.remove(session.id);
    this.bookmarks.add(session);
    const now = this.clock.now();
    // Ask for the notification permission on the first bookmark, when its purpose is clear.
    if (session.start > now) void this.injector.get(Reminders).ask();

    const [clash, ...more] = session.end > now ? this.bookmarks.clashesWith(session) : [];
    if (!clash) return;
    const message = t('programme.clashesWith', { title: clash.title, more: more.length });
    // After the star has been drawn.
    requestAnimationFrame(() =>
      setTimeout(() =>
        this.dialogs.toast(message, {
          action: { label: t('common.undo'), run: () => this.bookmarks.remove(session.id) },
        }),
      ),
    );
  }
}
