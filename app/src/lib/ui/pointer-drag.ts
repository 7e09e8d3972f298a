/** In pixels. */
const SLACK = 6;
const EDGE = 48;
const SCROLL_STEP = 12;
const HOLD_MS = 350;

export interface DragHandlers {
  /** Gets the pointer's place in the window, and how far down the content it has gone. */
  move(x: number, down: number): void;
  /** `dropped` is false after Escape, or when the browser took the pointer away. */
  end(dropped: boolean): void;
}

const edgePull = (at: number, from: number, to: number): number =>
  SCROLL_STEP * (Number(at > to - EDGE) - Number(at < from + EDGE));

/**
 * Follows one press inside a scrolling element, which scrolls while the pointer is near its edges. A mouse drags
 * once it moves. A finger drags after a hold, so that a swipe still scrolls. A press that never drags stays a click.
 */
export function followDrag(press: PointerEvent, scroller: HTMLElement, handlers: DragHandlers): void {
  const listeners = new AbortController();
  const { signal } = listeners;
  const byTouch = press.pointerType === 'touch';
  const startY = press.clientY + scroller.scrollTop;
  let [pointer, dragging, travelled, escaped] = [press, false, false, false];

  const report = (): void => {
    if (!escaped) handlers.move(pointer.clientX, pointer.clientY + scroller.scrollTop - startY);
  };
  const scrollAtEdges = (): void => {
    if (signal.aborted || escaped) return;
    const box = scroller.getBoundingClientRect();
    const x = edgePull(pointer.clientX, box.left, box.right);
    const y = edgePull(pointer.clientY, box.top, box.bottom);
    if (travelled && (x || y)) {
      scroller.scrollBy(x, y);
      report();
    }
    requestAnimationFrame(scrollAtEdges);
  };
  const begin = (): void => {
    dragging = true;
    report();
    requestAnimationFrame(scrollAtEdges);
  };
  const hold = byTouch ? setTimeout(begin, HOLD_MS) : undefined;
  const finish = (dropped: boolean): void => {
    clearTimeout(hold);
    listeners.abort();
    if (!dragging) return;
    swallowClick();
    if (!escaped) handlers.end(dropped);
  };
  const follow = (event: PointerEvent): void => {
    if (event.pointerId !== press.pointerId) return;
    pointer = event;
    travelled ||= Math.hypot(event.clientX - press.clientX, event.clientY - press.clientY) > SLACK;
    if (dragging) report();
    else if (travelled && byTouch) finish(false);
    else if (travelled) begin();
  };
  const escape = ({ key }: KeyboardEvent): void => {
    if (key !== 'Escape' || !dragging) return;
    escaped = true;
    handlers.end(false);
  };

  addEventListener('pointermove', follow, { signal });
  addEventListener('pointerup', () => finish(true), { signal });
  addEventListener('pointercancel', () => finish(false), { signal });
  addEventListener('keydown', escape, { signal });
  if (!byTouch) return;
  scroller.addEventListener('contextmenu', (event) => event.preventDefault(), { signal });
  scroller.addEventListener('touchmove', (event) => dragging && event.preventDefault(), {
    signal,
    passive: false,
  });
}

/** The browser sends a click for the release that ends a drag. */
function swallowClick(): void {
  const swallow = (event: Event): void => {
    event.preventDefault();
    event.stopPropagation();
  };
  addEventListener('click', swallow, { capture: true, once: true, signal: AbortSignal.timeout(100) });
}
