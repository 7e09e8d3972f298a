import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { helpOutline } from 'ionicons/icons';
import { Navigation } from '../../lib/navigation/navigation';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { PageComponent } from '../../lib/ui/page.component';

@Component({
  selector: 'app-not-found',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, EmptyComponent, PageComponent],
  template: `
    <app-page heading="Not found">
      <app-empty
        heading="There is no such screen"
        text="The link may be incomplete or out of date."
        [icon]="icon"
      >
        <ion-button fill="outline" (click)="navigation.restart('/agenda')">Open the agenda</ion-button>
      </app-empty>
    </app-page>
  `,
})
export class NotFoundPage {
  protected readonly navigation = inject(Navigation);
  protected readonly icon = helpOutline;
}
