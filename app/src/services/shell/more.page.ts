import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { FEATURES } from '../../lib/features';
import { MenuComponent } from '../../lib/ui/menu.component';
import { PageComponent } from '../../lib/ui/page.component';
import { MORE_GROUPS } from '../../types/feature';
import { menuGroups } from '../../utils/menu-groups';

@Component({
  selector: 'app-more',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [MenuComponent, PageComponent],
  template: `<app-page heading="More"><app-menu tab="more" [groups]="groups" /></app-page>`,
})
export class MorePage {
  protected readonly groups = menuGroups(
    MORE_GROUPS,
    inject(FEATURES).flatMap((feature) => feature.more ?? []),
  );
}
