import { afterEveryRender, Directive, ElementRef, inject } from '@angular/core';

/**
 * For a part whose controls replace each other, as the steps of an import do. When the control in use
 * leaves, the focus goes to the part's first `data-landing`, and that comes into view.
 */
@Directive({ selector: '[appKeepFocus]' })
export class KeepFocusDirective {
  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    let inUse: Element | undefined;
    // Safari gives a tapped button no focus.
    for (const type of ['focusin', 'click'])
      host.addEventListener(type, ({ target }) => (inUse = target as Element), { capture: true });

    afterEveryRender(() => {
      if (!inUse || inUse.isConnected) return;
      const landing = host.querySelector<HTMLElement>('[data-landing]');
      if (!landing) return;
      inUse = undefined;
      if (!document.activeElement?.contains(landing)) return;
      if (landing.tabIndex < 0) landing.tabIndex = -1;
      landing.focus({ preventScroll: true });
      landing.scrollIntoView({ block: 'nearest' });
    });
  }
}
