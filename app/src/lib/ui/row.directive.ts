import { computed, DestroyRef, Directive, ElementRef, inject, input } from '@angular/core';
import { Rows } from './rows';
import { type Identified, isPlaceholder } from './steady-list';
import { t } from '../i18n/wording';

/**
 * A row with actions, or any part whose controls replace each other. It ignores taps for a moment after a
 * control in it has moved, appeared or changed its label. Give it its item if its list is `steady`.
 */
@Directive({
  selector: '[appRow]',
  host: {
    '[attr.inert]': 'gone() ? "" : null',
    '[attr.data-gone]': 'goneLabel()',
  },
})
export class RowDirective {
  readonly appRow = input<Identified | ''>('');

  protected readonly gone = computed(() => {
    const item = this.appRow();
    return item !== '' && isPlaceholder(item);
  });

  protected readonly goneLabel = computed(() => (this.gone() ? t('common.rowGone') : null));

  constructor() {
    const element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    inject(DestroyRef).onDestroy(inject(Rows).watch(element, () => (this.appRow() || undefined)?.id));
  }
}
