import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { helpOutline } from 'ionicons/icons';
import { Navigation } from '../../lib/navigation/navigation';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { PageComponent } from '../../lib/ui/page.component';
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  selector: 'app-not-found',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, EmptyComponent, PageComponent],
  template: `
    <app-page [heading]="'more.notFound' | t">
      <app-empty [heading]="'more.noScreen' | t" [text]="'more.badLink' | t" [icon]="icon">
        <ion-button fill="outline" (click)="navigation.restart('/agenda')">{{
          'more.openAgenda' | t
        }}</ion-button>
      </app-empty>
    </app-page>
  `,
})
export class NotFoundPage {
  protected readonly navigation = inject(Navigation);
  protected readonly icon = helpOutline;
}
