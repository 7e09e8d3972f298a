import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  type ElementRef,
  inject,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { HOUR, MINUTE } from '@core/types/limits';
import { findClashes } from '@core/utils/clashes';
import { countOf } from '@core/utils/count-of';
import { wallTime } from '@core/utils/forum-time';
import { zonedInstant } from '@core/utils/zoned-instant';
import { gridOutline } from 'ionicons/icons';
import { Clock } from '../../lib/clock';
import { CurrentForum } from '../../lib/current-forum';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SegmentsComponent } from '../../lib/ui/segments.component';
import type { Session } from '../../types/agenda';
import { gridBlocks, gridSpan } from '../../utils/grid-layout';
import { AgendaDays } from '../agenda/agenda-days.service';
import { Agenda } from '../agenda/agenda.service';
import { ClashLabels } from '../agenda/clash-labels.service';
import { PublishingComponent } from './publishing.component';

const CLASHES_LISTED = 100;
/** In rem. A day of short talks is drawn taller, so that each stays a target. */
const MINUTE_HEIGHT = { least: 0.1, most: 0.32, shortestBlock: 3 };

@Component({
  selector: 'app-grid',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    EmptyComponent,
    ForumTimePipe,
    LinkDirective,
    LoadStateComponent,
    NewButtonComponent,
    PageComponent,
    PublishingComponent,
    SegmentsComponent,
  ],
  templateUrl: './grid.page.html',
  styleUrl: './grid.page.css',
})
export class GridPage {
  protected readonly agenda = inject(Agenda);
  protected readonly days = inject(AgendaDays);
  protected readonly forum = inject(CurrentForum);
  protected readonly clashLabels = inject(ClashLabels);
  private readonly time = inject(Clock).time;
  private readonly viewport = viewChild<ElementRef<HTMLElement>>('viewport');

  protected readonly icons = { gridOutline };
  protected readonly chosenDay = signal('');
  protected readonly day = computed(() => this.days.orOpening(this.chosenDay()));
  protected readonly listing = signal(false);

  private readonly allClashes = computed(() => findClashes(this.agenda.sessions()));
  protected readonly clashes = computed(() => this.allClashes().slice(0, CLASHES_LISTED));
  protected readonly clashCount = computed(() => countOf(this.allClashes().length, 'clash', 'clashes'));
  protected readonly clashKinds = computed(() => {
    const kinds = new Map<string, Set<string>>();
    for (const { kind, first, second } of this.allClashes()) {
      for (const { id } of [first, second]) kinds.set(id, (kinds.get(id) ?? new Set<string>()).add(kind));
    }
    return kinds;
  });

  protected readonly grid = computed(() => {
    const zone = this.forum.zone();
    const { continuing = [], sessions: starting = [] } = this.days.byDate().get(this.day()) ?? {};
    const sessions = [...continuing, ...starting];
    if (sessions.length === 0) return undefined;
    const span = gridSpan(sessions, zonedInstant({ date: this.day(), time: '00:00' }, zone), zone);
    const byRoom = new Map<string | null, Session[]>(
      [...this.agenda.rooms().map(({ id }) => id), null].map((id) => [id, []]),
    );
    for (const session of sessions) byRoom.get(this.agenda.room(session.roomId)?.id ?? null)?.push(session);
    const shortest = sessions.reduce((least, { start, end }) => Math.min(least, end - start), HOUR) / MINUTE;
    return {
      span,
      minuteHeight: Math.min(
        MINUTE_HEIGHT.most,
        Math.max(MINUTE_HEIGHT.least, MINUTE_HEIGHT.shortestBlock / shortest),
      ),
      hours: Array.from(
        { length: (span.end - span.start) / HOUR },
        (_, hour) => wallTime(span.start + hour * HOUR, zone).time,
      ),
      rooms: [...byRoom]
        .filter(([, held]) => held.length > 0)
        .map(([id, held]) => ({
          id,
          name: this.agenda.room(id)?.name ?? 'No room',
          blocks: gridBlocks(held, span),
        })),
    };
  });

  protected readonly nowMinute = computed(() => {
    const span = this.grid()?.span;
    return span && this.time() > span.start && this.time() < span.end
      ? Math.ceil((this.time() - span.start) / MINUTE)
      : undefined;
  });

  constructor() {
    afterRenderEffect(() => {
      this.day();
      const viewport = this.viewport()?.nativeElement;
      if (viewport) untracked(() => this.openDay(viewport));
    });
  }

  /** A day opens at now, or else where its first room begins: the hours above may be empty in every room in view. */
  private openDay(viewport: HTMLElement): void {
    const { rooms = [], minuteHeight = 0 } = this.grid() ?? {};
    const minute = this.nowMinute() ?? rooms[0]?.blocks[0]?.top ?? 0;
    const rem = parseFloat(getComputedStyle(document.documentElement).fontSize);
    // Scrolling needs the page's size, which it lacks until Ionic has shown it.
    requestAnimationFrame(
      () => (viewport.scrollTop = minute * minuteHeight * rem - viewport.clientHeight / 3),
    );
  }
}
