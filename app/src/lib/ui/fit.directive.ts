import { afterRenderEffect, DestroyRef, Directive, ElementRef, inject, input } from '@angular/core';

const SMALLEST = 0.3;
const STEP = 0.94;

/** Lowers `--fit` from 1 until the element's content fits its height. It fits anew when its input or size changes. */
@Directive({ selector: '[appFit]' })
export class FitDirective {
  readonly appFit = input.required<unknown>();

  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  constructor() {
    const observer = new ResizeObserver(() => this.fit());
    observer.observe(this.host);
    inject(DestroyRef).onDestroy(() => observer.disconnect());
    afterRenderEffect(() => {
      this.appFit();
      this.fit();
    });
  }

  private fit(): void {
    const { host } = this;
    for (let scale = 1; scale > SMALLEST; scale *= STEP) {
      host.style.setProperty('--fit', String(scale));
      if (host.scrollHeight <= host.clientHeight) return;
    }
  }
}
