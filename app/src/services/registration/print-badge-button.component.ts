import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { printOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Navigation } from '../../lib/navigation/navigation';
import { Button } from '../../lib/ui/button.directive';
import { IconComponent } from '../../lib/ui/icon.component';

/** Leads from one of the help desk's sheets to that person's badge. */
@Component({
  selector: 'app-print-badge-button',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, IconComponent, TPipe],
  template: `
    <ion-button fill="outline" expand="block" (click)="open()">
      <app-icon slot="start" [icon]="icon" />{{ 'badges.printOne' | t }}
    </ion-button>
  `,
})
export class PrintBadgeButtonComponent {
  readonly personId = input.required<string>();

  private readonly navigation = inject(Navigation);

  protected readonly icon = printOutline;

  protected open(): void {
    void this.navigation.open(`/manage/badges?person=${this.personId()}`);
  }
}
