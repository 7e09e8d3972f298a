import { computed, Directive, inject, input } from '@angular/core';
import { Navigation } from '../navigation/navigation';

/** A link to a screen; see `Navigation` for its paths. */
@Directive({
  selector: 'a[appLink], ion-button[appLink]',
  host: { '[attr.href]': 'href()', '(click)': 'follow($event)' },
})
export class LinkDirective {
  private readonly navigation = inject(Navigation);

  readonly appLink = input.required<string | undefined>();
  protected readonly href = computed(() => {
    const path = this.appLink();
    return path === undefined ? undefined : this.navigation.resolve(path);
  });

  protected follow(event: Event): void {
    const { ctrlKey, metaKey, shiftKey } = event as MouseEvent;
    const href = this.href();
    if (href === undefined) return;
    if (ctrlKey || metaKey || shiftKey || event.defaultPrevented) return;
    event.preventDefault();
    void this.navigation.open(href);
  }
}
