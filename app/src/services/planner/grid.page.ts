import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { findClashes } from '@core/utils/time/clashes';
import { zonedInstant } from '@core/utils/time/zoned-instant';
import { gridOutline } from 'ionicons/icons';
import { CurrentForum } from '../../lib/data/current-forum';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SegmentsComponent } from '../../lib/ui/segments.component';
import { dayGrid } from '../../utils/planner/grid-layout';
import { AgendaDays } from '../programme/agenda-days.service';
import { Agenda } from '../programme/agenda.service';
import { ClashLabels } from '../programme/clash-labels.service';
import { DayGridComponent } from './day-grid.component';
import { PublishingComponent } from './publishing.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { SelectionBarComponent } from '../programme/selection-bar.component';
import { SessionSelection } from '../programme/session-selection.service';

const CLASHES_LISTED = 100;

@Component({
  selector: 'app-grid',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    Button,
    DayGridComponent,
    EmptyComponent,
    ForumTimePipe,
    LinkDirective,
    LoadStateComponent,
    NewButtonComponent,
    PageComponent,
    PublishingComponent,
    SegmentsComponent,
    SelectionBarComponent,
  ],
  providers: [SessionSelection],
  templateUrl: './grid.page.html',
  styleUrl: './grid.page.css',
})
export class GridPage {
  protected readonly agenda = inject(Agenda);
  protected readonly days = inject(AgendaDays);
  protected readonly forum = inject(CurrentForum);
  protected readonly clashLabels = inject(ClashLabels);

  protected readonly icons = { gridOutline };
  protected readonly chosenDay = signal('');
  protected readonly day = computed(() => this.days.orOpening(this.chosenDay()));
  protected readonly listing = signal(false);

  private readonly allClashes = computed(() => findClashes(this.agenda.sessions()));
  protected readonly clashes = computed(() => this.allClashes().slice(0, CLASHES_LISTED));
  protected readonly clashCount = computed(() =>
    t('planner.clashCount', { count: this.allClashes().length }),
  );
  protected readonly clashKinds = computed(() => {
    const kinds = new Map<string, Set<string>>();
    for (const { kind, first, second } of this.allClashes()) {
      for (const { id } of [first, second]) kinds.set(id, (kinds.get(id) ?? new Set<string>()).add(kind));
    }
    return kinds;
  });

  protected readonly sessions = computed(() => {
    const { continuing = [], sessions = [] } = this.days.byDate().get(this.day()) ?? {};
    return [...continuing, ...sessions];
  });
  protected readonly grid = computed(() => {
    const [zone, sessions] = [this.forum.zone(), this.sessions()];
    if (sessions.length === 0) return undefined;
    const roomIds = this.agenda.rooms().map(({ id }) => id);
    return dayGrid(sessions, roomIds, zonedInstant({ date: this.day(), time: '00:00' }, zone), zone);
  });
}
