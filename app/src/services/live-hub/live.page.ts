import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { livePhaseAt } from '@core/guards/live-window';
import type { LivePhase } from '@core/types/live-phase';
import { chevronForward, cloudOfflineOutline, optionsOutline, radioOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Clock } from '../../lib/net/clock';
import { Connectivity } from '../../lib/net/connectivity';
import { Credentials } from '../../lib/net/credentials';
import { CurrentForum } from '../../lib/data/current-forum';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { VirtualListComponent } from '../../lib/ui/virtual-list.component';
import type { Session } from '../../types/agenda';
import { liveItems } from '../../utils/live/live-items';
import { Agenda } from '../programme/agenda.service';
import { Bookmarks } from '../programme/bookmarks.service';
import { SessionRowComponent } from '../programme/session-row.component';
import { Duties } from '../live-session/duties.service';

@Component({
  selector: 'app-live',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    IconComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    SessionRowComponent,
    TPipe,
    VirtualListComponent,
  ],
  templateUrl: './live.page.html',
})
export class LivePage {
  private readonly time = inject(Clock).time;
  private readonly duties = inject(Duties);
  private readonly bookmarks = inject(Bookmarks);
  private readonly user = inject(Credentials).user;
  private readonly isOrganiser = inject(Credentials).isOrganiser;
  private readonly online = inject(Connectivity).online;

  protected readonly agenda = inject(Agenda);
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly icons = { chevronForward, cloudOfflineOutline, optionsOutline, radioOutline };

  private readonly scheduled = computed(() =>
    this.agenda
      .sessions()
      .filter(({ cancelled, type, liveEnabled }) => !cancelled && (liveEnabled || type !== 'break')),
  );
  /** The user's own come first, since a large forum has dozens at once. */
  private readonly running = computed(() => {
    const presented = this.agenda.presentedBy(this.user()?.id ?? '');
    const own = (session: Session): number =>
      Number(
        this.bookmarks.has(session.id) ||
          presented.includes(session) ||
          this.duties.assigned().has(session.id),
      );
    return this.scheduled()
      .filter(({ start, end }) => start <= this.time() && this.time() < end)
      .sort((a, b) => own(b) - own(a));
  });
  private readonly justEnded = computed(() => this.scheduled().filter(this.isIn('grace')));
  protected readonly next = computed(() => {
    const coming = this.scheduled().filter(({ start }) => start > this.time());
    return coming.filter(({ start }) => start === coming[0]?.start);
  });
  private readonly moderated = computed(() =>
    this.scheduled()
      .filter(({ id }) => this.duties.assigned().has(id))
      .filter(this.isIn('early', 'live', 'grace')),
  );

  protected readonly items = computed(() =>
    liveItems({
      online: this.online(),
      isOrganiser: this.isOrganiser(),
      running: this.running(),
      justEnded: this.justEnded(),
      moderated: this.moderated(),
      next: this.next(),
    }),
  );

  private isIn(...phases: LivePhase[]): (session: Session) => boolean {
    const now = this.time();
    return (session) => phases.includes(livePhaseAt(session, now));
  }
}
