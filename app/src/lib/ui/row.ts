import { type ControlLook, hasMoved, isNew } from '../../utils/lists/control-change';

/** Longer than a double tap, and about as long as it takes to see that something moved. */
const SETTLES_IN = 600;
const CONTROLS = 'button, a, input, ion-button, ion-checkbox, ion-radio, ion-toggle, [role="button"]';

function covers(element: Element, x: number, y: number): boolean {
  const { left, right, top, bottom } = element.getBoundingClientRect();
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** One row on screen: where its controls were, what they said, and whether it takes a tap now. */
export class Row {
  private looks: (ControlLook & { control: Element })[] = [];
  /** While it settles, it ignores every tap, and keys on these parts of it. */
  private settling?: Set<Element>;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly element: HTMLElement,
    readonly id: () => string | undefined,
  ) {}

  /** Settles if a control has moved, appeared or changed its meaning since the last look. */
  check(): void {
    const before = this.looks;
    this.note();
    if (!this.looks.some((look) => hasMoved(look, before))) return;
    // The focus moves with its control, so only a new meaning can surprise someone at a keyboard.
    const replaced = before.length > 0 ? this.looks.filter((look) => isNew(look, before)) : [];
    this.settle(replaced.map(({ control }) => control));
  }

  note(): void {
    // Measured from the screen's corner, since a screen or sheet slides in as a whole.
    const origin = this.element.closest('.ion-page')?.getBoundingClientRect() ?? { left: 0, top: 0 };
    this.looks = this.controls().flatMap((control) => {
      const { left, top, height } = control.getBoundingClientRect();
      const label =
        control.getAttribute('data-label') ?? control.getAttribute('aria-label') ?? control.textContent ?? '';
      return height === 0 ? [] : { control, label, x: left - origin.left, y: top - origin.top };
    });
  }

  settle(ignoringKeys: Element[]): void {
    this.setSettling(new Set([...(this.settling ?? []), ...ignoringKeys]));
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.note();
      this.setSettling(undefined);
    }, SETTLES_IN);
  }

  ignores({ detail, target }: MouseEvent): boolean {
    if (this.element.inert) return true;
    if (!this.settling) return false;
    // A click with no count was made by a key or by assistive technology.
    return detail > 0 || [...this.settling].some((part) => part.contains(target as Node));
  }

  covers(x: number, y: number): boolean {
    return covers(this.element, x, y);
  }

  hasControlAt(x: number, y: number): boolean {
    return this.controls().some((control) => covers(control, x, y));
  }

  private controls(): Element[] {
    return this.element.matches(CONTROLS) ? [this.element] : [...this.element.querySelectorAll(CONTROLS)];
  }

  private setSettling(settling: Set<Element> | undefined): void {
    this.settling = settling;
    this.element.toggleAttribute('data-settling', !!settling);
    if (settling) this.element.setAttribute('aria-disabled', 'true');
    else this.element.removeAttribute('aria-disabled');
  }
}
