import { ChangeDetectionStrategy, Component, ElementRef, inject, input } from '@angular/core';
import { add } from 'ionicons/icons';
import { Button } from './button.directive';
import { IconComponent } from './icon.component';
import { LinkDirective } from './link.directive';

/** The link or button in a list's header that adds to it. A phone leaves the noun to the screen's title. */
@Component({
  selector: 'app-new-button',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, IconComponent, LinkDirective],
  template: `
    <ion-button fill="solid" size="small" [appLink]="link()" [label]="'New ' + noun()">
      <app-icon [icon]="icon" />
      <span class="if-roomy"
        >New<span class="laptop-only"> {{ noun() }}</span></span
      >
    </ion-button>
  `,
  styles: `
    :host {
      display: flex;
      flex: none;
    }
    .if-roomy {
      margin-inline-start: var(--s2);
    }
  `,
})
export class NewButtonComponent {
  /** What it adds, such as `session`. */
  readonly noun = input.required<string>();
  /** The screen that it opens. Without one, listen for its `click`. */
  readonly link = input<string>();
  protected readonly icon = add;

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    host.focus = (options): void => host.querySelector('ion-button')?.focus(options);
  }
}
