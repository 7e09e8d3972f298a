import { computed, DestroyRef, Directive, ElementRef, inject, input } from '@angular/core';
import { Rows } from './rows';
import { type Identified, isPlaceholder } from './steady-list';

/**
 * A row with actions, or any part whose controls replace each other. It ignores taps for a moment after a
 * control in it has moved, appeared or changed its label. Give it its item if its list is `steady`.
 */
@Directive({
  selector: '[appRow]',
  host: {
    '[attr.inert]': 'gone() ? "" : null',
    '[attr.data-gone]': 'gone() ? "No longer in this list" : null',
  },
})
export class RowDirective {
  readonly appRow = input<Identified | ''>('');

  protected readonly gone = computed(() => {
    const item = this.appRow();
    return item !== '' && isPlaceholder(item);
  });

  constructor() {
    const element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    inject(DestroyRef).onDestroy(inject(Rows).watch(element, () => (this.appRow() || undefined)?.id));
  }
}
