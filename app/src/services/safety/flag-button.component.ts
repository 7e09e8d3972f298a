import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { flagOutline } from 'ionicons/icons';
import { Connectivity } from '../../lib/net/connectivity';
import { IconComponent } from '../../lib/ui/icon.component';

/** The small flag button beside something that can be reported. */
@Component({
  selector: 'app-flag-button',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent],
  template: `
    <button
      type="button"
      class="plain-button icon"
      [attr.aria-label]="label()"
      [disabled]="!online()"
      (click)="pressed.emit()"
    >
      <app-icon [icon]="flag" />
    </button>
  `,
  styles: `
    :host {
      display: flex;
    }
    .plain-button {
      color: var(--muted);
    }
    app-icon {
      font-size: 1.125rem;
    }
  `,
})
export class FlagButtonComponent {
  readonly label = input.required<string>();
  readonly pressed = output();

  protected readonly online = inject(Connectivity).online;
  protected readonly flag = flagOutline;
}
