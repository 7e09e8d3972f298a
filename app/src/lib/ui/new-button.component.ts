import { ChangeDetectionStrategy, Component, ElementRef, inject, input } from '@angular/core';
import { add } from 'ionicons/icons';
import { Button } from './button.directive';
import { IconComponent } from './icon.component';
import { LinkDirective } from './link.directive';
import { TPipe } from '../i18n/t.pipe';

/** The link or button in a list's header that adds to it. A phone shows only "New". */
@Component({
  selector: 'app-new-button',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, IconComponent, LinkDirective],
  template: `
    <ion-button fill="solid" size="small" [appLink]="link()" [label]="label()">
      <app-icon [icon]="icon" />
      <span class="if-roomy"
        ><span class="phone-only">{{ 'common.new' | t }}</span
        ><span class="laptop-only">{{ label() }}</span></span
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
  /** Such as "New session". */
  readonly label = input.required<string>();
  /** The screen that it opens. Without one, listen for its `click`. */
  readonly link = input<string>();
  protected readonly icon = add;

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    host.focus = (options): void => host.querySelector('ion-button')?.focus(options);
  }
}
