import { DestroyRef, Directive, ElementRef, inject } from '@angular/core';
import { PageComponent } from './page.component';

/** Marks the list that scrolls in an `app-page` with `[scroll]="false"`, so that it can be pulled to refresh. */
@Directive({ selector: '[appScrollHost]', host: { class: 'ion-content-scroll-host' } })
export class ScrollHostDirective {
  constructor() {
    const element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    const list = inject(PageComponent, { optional: true })?.scrollingList;
    list?.set(element);
    inject(DestroyRef).onDestroy(() =>
      list?.update((current) => (current === element ? undefined : current)),
    );
  }
}
