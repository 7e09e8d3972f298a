import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { helpOutline } from 'ionicons/icons';
import { Navigation } from '../../lib/navigation/navigation';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { PageComponent } from '../../lib/ui/page.component';

@Component({
  selector: 'app-not-found',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [EmptyComponent, PageComponent],
  template: `
    <app-page heading="Not found">
      <app-empty
        heading="There is no such screen"
        text="The link may be incomplete or out of date."
        [icon]="icon"
      >
        <button type="button" class="btn" (click)="navigation.restart('/agenda')">Open the agenda</button>
      </app-empty>
    </app-page>
  `,
})
export class NotFoundPage {
  protected readonly navigation = inject(Navigation);
  protected readonly icon = helpOutline;
}
