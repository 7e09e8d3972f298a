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
    const note = ({ target }: Event): void => {
      // An `ion-button` submits its form by clicking a hidden button.
      if ((target as HTMLElement).style.display !== 'none') inUse = target as Element;
    };
    // Safari gives a tapped button no focus.
    for (const type of ['focusin', 'click']) host.addEventListener(type, note, { capture: true });

    afterEveryRender(() => {
      if (!inUse || inUse.isConnected) return;
      const landing = host.querySelector<HTMLElement>('[data-landing]');
      if (!landing) return;
      inUse = undefined;
      if (!document.activeElement?.contains(landing)) return;
      // On an `ion-button`, this would take the button inside out of the tab order.
      if (landing.tabIndex < 0 && !landing.matches('ion-button')) landing.tabIndex = -1;
      landing.focus({ preventScroll: true });
      landing.scrollIntoView({ block: 'nearest' });
    });
  }
}
