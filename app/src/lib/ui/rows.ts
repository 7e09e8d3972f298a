import { afterEveryRender, Injectable, signal } from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import { Row } from './row';

/** How long a list stays held after the finger lifts, or the mouse stops somewhere that is no control. */
const RESTS_AFTER = 2.5 * SECOND;

/** The row under the finger or pointer. */
export interface Hand {
  id: string;
  /** The user has pressed one of its controls. */
  acted: boolean;
}

/**
 * Watches every `appRow` on screen. After each render it makes those that moved or changed ignore taps
 * for a moment, and it tells `steadyList` which row is under the finger or pointer.
 */
@Injectable({ providedIn: 'root' })
export class Rows {
  private readonly rows = new Map<Element, Row>();
  private readonly under = signal<Hand | undefined>(undefined, {
    equal: (one, other) => one?.id === other?.id && one?.acted === other?.acted,
  });
  private mouse?: { x: number; y: number; movedAt: number };
  private timer?: ReturnType<typeof setTimeout>;

  readonly hand = this.under.asReadonly();

  constructor() {
    const on = <Name extends keyof WindowEventMap>(
      name: Name,
      listener: (event: WindowEventMap[Name]) => void,
    ): void => addEventListener(name, listener, { capture: true, passive: name !== 'click' });

    on('click', (event) => this.clicked(event));
    on('touchstart', (event) => this.touched(event));
    on('pointermove', (event) => event.pointerType !== 'touch' && this.pointed(event));
    on('mouseout', ({ relatedTarget }) => this.mouse && !relatedTarget && this.release());
    for (const name of ['keydown', 'input'] as const) on(name, () => this.release());
    // People see what they move themselves.
    for (const name of ['scroll', 'resize'] as const) on(name, () => this.rows.forEach((row) => row.note()));

    afterEveryRender({
      read: () => {
        this.rows.forEach((row) => row.check());
        this.followMouse();
      },
    });
  }

  /** Gives the function that ends the watching. */
  watch(element: HTMLElement, id: () => string | undefined): () => void {
    this.rows.set(element, new Row(element, id));
    return () => this.rows.delete(element);
  }

  /** For a row that got the focus without being chosen: keys, too, are ignored there for a moment. */
  settle(element: Element): void {
    const row = this.rowOf(element);
    row?.settle([row.element]);
  }

  private rowOf(element: Element | null): Row | undefined {
    return element ? (this.rows.get(element) ?? this.rowOf(element.parentElement)) : undefined;
  }

  /** A row that ignores taps is no event's target, so it is found by its place inside the target. */
  private rowAt(x: number, y: number): Row | undefined {
    const top = document.elementFromPoint(x, y);
    return (
      this.rowOf(top) ?? [...this.rows.values()].find((row) => top?.contains(row.element) && row.covers(x, y))
    );
  }

  private clicked(event: MouseEvent): void {
    const row = this.rowOf(event.target as Element);
    if (row?.ignores(event)) {
      event.preventDefault();
      event.stopImmediatePropagation();
    } else if (row?.hasControlAt(event.clientX, event.clientY)) this.hold(row, true);
  }

  private touched({ target, changedTouches }: TouchEvent): void {
    const touch = changedTouches[0];
    const row = this.rowOf(target as Element) ?? (touch && this.rowAt(touch.clientX, touch.clientY));
    this.release();
    this.hold(row);
    const lifted = (): void => this.later(() => this.release());
    // A touch ends on the element where it began, which by then may have left the page.
    for (const name of ['touchend', 'touchcancel']) target?.addEventListener(name, lifted, { once: true });
  }

  private pointed({ clientX: x, clientY: y }: PointerEvent): void {
    this.mouse = { x, y, movedAt: performance.now() };
    this.followMouse();
    this.later(() => this.followMouse());
  }

  private followMouse(): void {
    if (!this.mouse || this.rows.size === 0) return;
    const { x, y, movedAt } = this.mouse;
    const row = this.rowAt(x, y);
    const moving = performance.now() - movedAt < RESTS_AFTER * 0.9;
    this.hold(moving || row?.hasControlAt(x, y) ? row : undefined);
  }

  private hold(row: Row | undefined, acted = false): void {
    const id = row?.id();
    this.under.update((hand) => (id ? { id, acted: acted || (hand?.id === id && hand.acted) } : undefined));
  }

  private release(): void {
    clearTimeout(this.timer);
    this.mouse = undefined;
    this.under.set(undefined);
  }

  private later(work: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(work, RESTS_AFTER);
  }
}
