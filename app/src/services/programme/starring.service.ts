import { inject, Injectable, Injector } from '@angular/core';
import { Clock } from '../../lib/net/clock';
import { Dialogs } from '../../lib/ui/dialogs';
import type { Session } from '../../types/agenda';
import { Bookmarks } from './bookmarks.service';
import { Reminders } from '../reminders/reminders.service';

/** What a tap on any star does. */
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
    // The first star is when a question about notifications makes sense.
    if (session.start > now) void this.injector.get(Reminders).ask();

    const [clash, ...more] = session.end > now ? this.bookmarks.clashesWith(session) : [];
    if (!clash) return;
    const message = `Clashes with “${clash.title}”${more.length > 0 ? ` and ${more.length} more` : ''}`;
    // After the star has been drawn.
    requestAnimationFrame(() =>
      setTimeout(() =>
        this.dialogs.toast(message, {
          action: { label: 'Undo', run: () => this.bookmarks.remove(session.id) },
        }),
      ),
    );
  }
}
