import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { MenuComponent } from '../../lib/ui/menu.component';
import { PageComponent } from '../../lib/ui/page.component';
import { ManageMenu } from './manage-menu.service';

@Component({
  selector: 'app-manage',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [MenuComponent, PageComponent],
  template: `<app-page heading="Manage"><app-menu tab="manage" [groups]="groups()" /></app-page>`,
})
export class ManagePage {
  protected readonly groups = inject(ManageMenu).groups;
}
