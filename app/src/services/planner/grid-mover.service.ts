import { computed, ElementRef, inject, Injectable, signal } from '@angular/core';
import { MINUTE } from '@core/types/limits/common';
import { t, wording } from '../../lib/i18n/wording';
import { followDrag } from '../../lib/ui/pointer-drag';
import type { DayGrid, GridMove } from '../../types/grid';
import { isRealMove, movedTo, STEP_MINUTES } from '../../utils/planner/grid-move';
import { Agenda } from '../programme/agenda.service';
import { SessionSelection } from '../programme/session-selection.service';

/** Moves a block of the grid by pointer or by keys. Nothing is saved until the move's preview is confirmed. */
@Injectable()
export class GridMover {
  private readonly agenda = inject(Agenda);
  private readonly selection = inject(SessionSelection);
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  /** With the grid on which it began, since another organiser's edit may lay out a new one meanwhile. */
  private readonly state = signal<{ move: GridMove; grid: DayGrid } | undefined>(undefined);

  /** Where the block would land. */
  readonly target = computed(() => {
    const { move, grid } = this.state() ?? {};
    if (!move || !grid) return undefined;
    const { session, top, length } = move.block;
    const roomId = grid.columns[move.to]?.roomId ?? null;
    const at = (time: number): string => wording().time(time + move.minutes * MINUTE);
    const room = this.agenda.room(roomId)?.name ?? t('planner.noRoom');
    return {
      ...{ session, roomId, length },
      top: Math.max(0, top + move.minutes),
      label: `${at(session.start)}–${at(session.end)} · ${room}`,
    };
  });

  drag(press: PointerEvent, grid: DayGrid, start: GridMove, pixelsPerMinute: number): void {
    if (press.button !== 0 || !press.isPrimary) return;
    followDrag(press, this.host, {
      move: (x, down) => {
        const column = this.columnAt(x) ?? this.state()?.move.to ?? start.from;
        this.state.set({ grid, move: movedTo(grid, start, column, down / pixelsPerMinute) });
      },
      end: (dropped) => (dropped ? this.drop() : this.cancel()),
    });
  }

  /** One step of the keys: to the next or the previous room, later or earlier. */
  nudge(present: DayGrid, start: GridMove, [rooms, steps]: readonly [number, number]): void {
    const { move = start, grid = present } = this.state() ?? {};
    this.state.set({ grid, move: movedTo(grid, move, move.to + rooms, move.minutes + steps * STEP_MINUTES) });
  }

  /** A ticked session takes the other ticked ones along: all in time, and those of its room to the new room. */
  drop(): void {
    const [move, target] = [this.state()?.move, this.target()];
    this.cancel();
    if (!move || !target || !isRealMove(move)) return;
    const { id, roomId: fromRoomId } = move.block.session;
    const rooms = move.to === move.from ? {} : { roomId: target.roomId, fromRoomId };
    const ids = this.selection.has(id) ? this.selection.ids() : [id];
    void this.selection.change(ids, { minutes: move.minutes, ...rooms });
  }

  cancel(): void {
    this.state.set(undefined);
  }

  /** By the columns' own boxes, which holds in both directions of writing. */
  private columnAt(x: number): number | undefined {
    const boxes = [...this.host.querySelectorAll('section')].map((column) => column.getBoundingClientRect());
    const index = boxes.findIndex((box) => x >= box.x && x < box.x + box.width);
    return index < 0 ? undefined : index;
  }
}
