import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  effect,
  ElementRef,
  inject,
  Injector,
  input,
  signal,
} from '@angular/core';
import { MINUTE } from '@core/types/limits/common';
import { rem } from '../../lib/ui/rem';
import { Clock } from '../../lib/net/clock';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { LinkDirective } from '../../lib/ui/link.directive';
import type { DayGrid, GridBlock, GridColumn } from '../../types/grid';
import { ARROWS } from '../../utils/navigation/arrow-keys';
import { blockBeside, openingPlace, ROOM_WIDTH } from '../../utils/planner/grid-layout';
import { indexAt, offsetsOf } from '../../utils/lists/list-window';
import { Agenda } from '../programme/agenda.service';
import { TPipe } from '../../lib/i18n/t.pipe';
import { wording } from '../../lib/i18n/wording';
import { unmoved } from '../../utils/planner/grid-move';
import { SessionSelection } from '../programme/session-selection.service';
import { GridMover } from './grid-mover.service';

/** In rem. A day of short talks is drawn taller, so that each stays a target, and taller still for a finger. */
const MINUTE_HEIGHT = { least: 0.1, most: 0.36, mostByTouch: 0.6, shortestBlock: 3 };
/** In rem: a line of a block's text, and what its margin, border and padding take. */
const BLOCK = { line: 0.9375, frame: 0.5 };

/** In rem. */
const HOURS_WIDTH = 3.5;

/** A day by room and time. Only the rooms in view, and those next to them, draw their sessions. */
@Component({
  selector: 'app-day-grid',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, ForumTimePipe, LinkDirective],
  providers: [GridMover],
  templateUrl: './day-grid.component.html',
  styleUrl: './day-grid.component.css',
})
export class DayGridComponent {
  readonly day = input.required<string>();
  readonly grid = input.required<DayGrid>();
  /** By session id. */
  readonly clashKinds = input.required<ReadonlyMap<string, ReadonlySet<string>>>();

  protected readonly wording = wording;
  protected readonly agenda = inject(Agenda);
  protected readonly mover = inject(GridMover);
  protected readonly selection = inject(SessionSelection);
  private readonly time = inject(Clock).time;
  private readonly injector = inject(Injector);
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly byTouch = matchMedia('(pointer: coarse)').matches;
  /** In rem. */
  private readonly viewStart = signal(0);
  private readonly viewWidth = signal(innerWidth / rem());
  /** In a right-to-left layout, later rooms lie to the left and `scrollLeft` is negative. */
  private readonly forward = computed(() => (wording().direction === 'rtl' ? -1 : 1));
  private openedDay = '';

  private readonly offsets = computed(() => offsetsOf(this.grid().columns, (column) => this.widthOf(column)));
  private readonly firstInView = computed(() => indexAt(this.offsets(), this.viewStart()));
  private readonly lastInView = computed(() => indexAt(this.offsets(), this.viewStart() + this.viewWidth()));

  /** The column that had the focus last stays drawn with its neighbours, so that an arrow key always finds its target. */
  protected readonly focused = signal(NaN);
  protected readonly minuteHeight = computed(() => {
    const { least, most, mostByTouch, shortestBlock } = MINUTE_HEIGHT;
    return Math.min(this.byTouch ? mostByTouch : most, Math.max(least, shortestBlock / this.grid().shortest));
  });
  protected readonly nowMinute = computed(() => {
    const { start, end } = this.grid().span;
    return this.time() > start && this.time() < end ? Math.ceil((this.time() - start) / MINUTE) : undefined;
  });

  constructor() {
    const observer = new ResizeObserver(() => this.follow());
    observer.observe(this.host);
    inject(DestroyRef).onDestroy(() => observer.disconnect());
    this.host.addEventListener('scroll', () => this.follow(), { passive: true });
    effect(() => {
      this.day();
      this.grid();
      afterNextRender(() => this.follow(), { injector: this.injector });
    });
  }

  protected isDrawn(column: number): boolean {
    const inView = column >= this.firstInView() - 1 && column <= this.lastInView() + 1;
    return inView || Math.abs(column - this.focused()) <= 1;
  }

  /** With large text on a phone, a room narrows to fit beside the hours. */
  protected widthOf({ width }: GridColumn): number {
    return width * Math.min(1, (this.viewWidth() - HOURS_WIDTH) / ROOM_WIDTH);
  }

  protected linesIn({ length }: GridBlock): number {
    return Math.max(1, Math.floor((length * this.minuteHeight() - BLOCK.frame) / BLOCK.line));
  }

  protected drag(event: PointerEvent, column: number, block: GridBlock): void {
    this.focused.set(column);
    this.mover.drag(event, this.grid(), unmoved(block, column), this.minuteHeight() * rem());
  }

  protected tick({ session: { id } }: GridBlock): void {
    if (this.selection.active()) this.selection.set([id], !this.selection.has(id));
  }

  protected press(event: KeyboardEvent, column: number, block: GridBlock): void {
    if (event.altKey || event.metaKey) return;
    const arrow = ARROWS[event.key];
    const moving = this.mover.target() !== undefined;
    if (arrow) this.step(column, block, [arrow[0] * this.forward(), arrow[1]], moving || event.shiftKey);
    else if (moving && event.key === 'Enter') this.mover.drop();
    else if (moving && event.key === 'Escape') this.mover.cancel();
    else if (this.selection.active() && [' ', 'Enter'].includes(event.key)) this.tick(block);
    else return;
    event.preventDefault();
  }

  /** An arrow key moves the block, or else the focus. */
  private step(column: number, block: GridBlock, arrow: [number, number], moves: boolean): void {
    if (moves) {
      this.mover.nudge(this.grid(), unmoved(block, column), arrow);
      afterNextRender(() => this.showTarget(), { injector: this.injector });
      return;
    }
    const to = blockBeside(this.grid().columns, column, block, arrow);
    if (to) this.host.querySelector<HTMLElement>(`[data-session="${CSS.escape(to.session.id)}"]`)?.focus();
  }

  private showTarget(): void {
    this.host.querySelector('.target')?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }

  private follow(): void {
    const { scrollLeft, clientWidth } = this.host;
    // A screen has no size until Ionic shows it, nor while it lies under another.
    if (clientWidth === 0) return;
    this.viewStart.set(Math.abs(scrollLeft) / rem());
    this.viewWidth.set(clientWidth / rem());
    if (this.openedDay !== this.day()) this.openDay();
  }

  private openDay(): void {
    const place = openingPlace(this.grid().columns, this.nowMinute());
    if (!place) return;
    this.openedDay = this.day();
    const { clientWidth, clientHeight } = this.host;
    const [start = 0, end = 0] = [this.offsets()[place.column], this.offsets()[place.column + 1]];
    this.host.scrollLeft = (end + HOURS_WIDTH) * rem() <= clientWidth ? 0 : this.forward() * start * rem();
    this.host.scrollTop = place.minute * this.minuteHeight() * rem() - clientHeight / 3;
    this.viewStart.set(Math.abs(this.host.scrollLeft) / rem());
  }
}
