import { computed, Directive, inject, input } from '@angular/core';
import { Navigation } from '../navigation/navigation';

/** A link to a screen; see `Navigation` for its paths. */
@Directive({ selector: 'a[appLink]', host: { '[attr.href]': 'href()', '(click)': 'follow($event)' } })
export class LinkDirective {
  private readonly navigation = inject(Navigation);

  readonly appLink = input.required<string>();
  protected readonly href = computed(() => this.navigation.resolve(this.appLink()));

  protected follow(event: MouseEvent): void {
    if (event.ctrlKey || event.metaKey || event.shiftKey || event.defaultPrevented) return;
    event.preventDefault();
    void this.navigation.open(this.href());
  }
}
