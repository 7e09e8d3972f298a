import { Injectable, signal } from '@angular/core';

/**
 * Moves the focus to the heading of a screen that opens, and back to where it was on one that returns.
 * Ionic's own focus manager does that by taking the control out of the tab order for good.
 */
@Injectable({ providedIn: 'root' })
export class ScreenFocus {
  private readonly leftAt = new WeakMap<HTMLElement, HTMLElement>();
  private readonly shown = signal('');
  readonly heading = this.shown.asReadonly();

  constructor() {
    // These events do not bubble.
    document.addEventListener('ionViewWillLeave', ({ target }) => this.leave(target as HTMLElement), true);
    document.addEventListener('ionViewDidEnter', ({ target }) => this.enter(target as HTMLElement), true);
  }

  private leave(screen: HTMLElement): void {
    // Not a field, whose focus would raise a phone's keyboard.
    const control = screen.querySelector<HTMLElement>(':is(a, button, ion-button):focus');
    if (control) this.leftAt.set(screen, control);
    else this.leftAt.delete(screen);
  }

  private enter(screen: HTMLElement): void {
    const heading = [...screen.querySelectorAll('h1')].find(({ offsetParent }) => offsetParent);
    this.shown.set(heading?.textContent.trim() ?? '');
    if (screen.contains(document.activeElement)) return;
    if (heading) heading.tabIndex = -1;
    const control = this.leftAt.get(screen);
    (control?.offsetParent ? control : heading)?.focus({ preventScroll: true });
  }
}
