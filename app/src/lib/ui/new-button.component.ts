import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { add } from 'ionicons/icons';
import { IconComponent } from './icon.component';

/** The link or button in a list's header that adds to it. A phone leaves the noun to the screen's title. */
@Component({
  selector: 'a[appNew], button[appNew]',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent],
  host: { class: 'btn primary small', '[attr.aria-label]': "'New ' + appNew()" },
  template: `<app-icon [icon]="icon" /><span class="if-roomy"
      >New<span class="laptop-only"> {{ appNew() }}</span></span
    >`,
})
export class NewButtonComponent {
  /** What it adds, such as `session`. */
  readonly appNew = input.required<string>();
  protected readonly icon = add;
}
