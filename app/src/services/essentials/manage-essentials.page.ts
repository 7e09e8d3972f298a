import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { informationCircleOutline } from 'ionicons/icons';
import { ArrangeListComponent } from '../../lib/ui/arrange-list.component';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { Essentials } from './essentials.service';
import { PageOrder } from './page-order.service';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Groups } from '../groups/groups.service';
import { t } from '../../lib/i18n/wording';

@Component({
  selector: 'app-manage-essentials',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    ArrangeListComponent,
    Button,
    EmptyComponent,
    LinkDirective,
    LoadStateComponent,
    NewButtonComponent,
    PageComponent,
  ],
  template: `
    <app-page [heading]="'essentials.title' | t" [refreshes]="[]">
      <app-new-button actions [label]="'common.newPage' | t" link="essentials/new" />
      @if (essentials.source.state() !== 'ready') {
        <app-load-state [source]="essentials.source" />
      } @else if (items().length) {
        <app-arrange-list [items]="items()" [order]="order" />
      } @else {
        <app-empty [heading]="'essentials.none' | t" [text]="'essentials.noneText' | t" [icon]="icon">
          <ion-button appLink="essentials/new">{{ 'essentials.writeFirst' | t }}</ion-button>
        </app-empty>
      }
    </app-page>
  `,
})
export class ManageEssentialsPage {
  protected readonly essentials = inject(Essentials);
  private readonly groups = inject(Groups);
  protected readonly order = inject(PageOrder).order;
  protected readonly icon = informationCircleOutline;

  protected readonly items = computed(() =>
    this.essentials.pages().map(({ id, title, body, groupIds }) => {
      const names = this.groups.namesOf(groupIds);
      const note = names.length > 0 ? t('groups.onlyFor', { names: { all: names } }) : body.slice(0, 160);
      return { id, title, note, path: `essentials/${id}` };
    }),
  );
}
