import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { storefrontOutline } from 'ionicons/icons';
import { loader } from '../../lib/data/resource';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { ArrangeListComponent } from '../../lib/ui/arrange-list.component';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { PartnerOrder } from './partner-order.service';
import { Partners } from './partners.service';

@Component({
  selector: 'app-manage-partners',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    ArrangeListComponent,
    Button,
    EmptyComponent,
    LinkDirective,
    LoadStateComponent,
    NewButtonComponent,
    PageComponent,
    TPipe,
  ],
  template: `
    <app-page [heading]="'menu.partners' | t" [refreshes]="[counts]">
      <app-new-button actions link="edit-partner/new" [label]="'partners.new' | t" />
      @if (partners.source.state() !== 'ready') {
        <app-load-state [source]="partners.source" />
      } @else if (items().length > 0) {
        <p class="pad meta">{{ 'partnersManage.orderHint' | t }}</p>
        <app-arrange-list [items]="items()" [order]="order" />
      } @else {
        <app-empty [heading]="'partners.none' | t" [text]="'partnersManage.noneText' | t" [icon]="icon">
          <ion-button appLink="edit-partner/new">{{ 'partners.add' | t }}</ion-button>
        </app-empty>
      }
    </app-page>
  `,
})
export class ManagePartnersPage {
  private readonly api = inject(Api);

  protected readonly partners = inject(Partners);
  protected readonly order = inject(PartnerOrder).order;
  protected readonly icon = storefrontOutline;
  protected readonly counts = loader(() => this.api.call('GET /partner-counts'));

  protected readonly items = computed(() => {
    const counts = new Map(this.counts.value()?.map((row) => [row.partnerId, row]));
    return this.partners.all().map(({ id, name, tier }) => {
      const { visits = 0, meetings = 0, leads = 0 } = counts.get(id) ?? {};
      const note = counts.has(id) ? t('partnersManage.counts', { visits, meetings, leads }) : '';
      return { id, title: tier ? `${name} · ${tier}` : name, note, path: `partners/${id}` };
    });
  });

  ionViewWillEnter(): void {
    if (this.counts.state() !== 'loading') void this.counts.reload();
  }
}
