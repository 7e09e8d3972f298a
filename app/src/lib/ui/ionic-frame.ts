import { inject, Injectable, signal } from '@angular/core';
import { FirstScreen } from '../startup/first-screen';
import { LazyCode } from '../startup/lazy-code';

/**
 * Loads Ionic's code for pages, segments, skeletons and pull to refresh once the first screen is drawn.
 * Until then their tags are ordinary elements, which `theme/frame.css` lays out in the same places.
 */
@Injectable({ providedIn: 'root' })
export class IonicFrame {
  private readonly lazyCode = inject(LazyCode);
  private readonly loaded = signal(false);
  private started = false;
  readonly ready = this.loaded.asReadonly();

  constructor() {
    void inject(FirstScreen).shown.then(() => this.load());
  }

  /** Starts at once, for a screen that cannot be used without Ionic's code. */
  load(): void {
    if (this.started) return;
    this.started = true;
    void this.define();
  }

  private async define(): Promise<void> {
    const elements = await this.lazyCode.load(() => import('./ionic-frame-elements'));
    if (!elements) return;
    const focused = document.activeElement;
    elements.defineFrameElements();
    this.loaded.set(true);
    // Ionic moves a header's children when it first draws it, and a moved element loses the focus.
    requestAnimationFrame(() => {
      if (focused instanceof HTMLElement && document.activeElement === document.body) {
        focused.focus({ preventScroll: true });
      }
    });
  }
}
