import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import type { Partner } from '@core/types/api/partners';
import { foldText } from '@core/utils/text/fold-text';
import { storefrontOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { PartnerRowComponent } from './partner-row.component';
import { Partners } from './partners.service';

@Component({
  selector: 'app-partners',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [EmptyComponent, LoadStateComponent, PageComponent, PartnerRowComponent, SearchComponent, TPipe],
  template: `
    <app-page [heading]="'menu.partners' | t" [refreshes]="[]">
      @if (partners.source.state() !== 'ready') {
        <app-load-state [source]="partners.source" />
      } @else {
        @if (partners.all().length > searchFrom) {
          <div class="pad"><app-search [label]="'partners.search' | t" [(value)]="query" /></div>
        }
        @for (tier of tiers(); track tier.name) {
          <section>
            @if (tier.name || partners.tiers().length > 1) {
              <h2 class="strip">
                <bdi>{{ tier.name ?? ('partners.others' | t) }}</bdi>
              </h2>
            }
            @for (partner of tier.partners; track partner.id) {
              <app-partner-row [partner]="partner" [featured]="tier.name === partners.tiers()[0]?.name" />
            }
          </section>
        } @empty {
          @if (query()) {
            <p class="pad muted">{{ 'partners.noMatch' | t }}</p>
          } @else {
            <app-empty [heading]="'partners.none' | t" [text]="'partners.noneText' | t" [icon]="icon" />
          }
        }
      }
    </app-page>
  `,
})
export class PartnersPage {
  protected readonly partners = inject(Partners);
  protected readonly icon = storefrontOutline;
  protected readonly searchFrom = 12;
  protected readonly query = signal('');

  protected readonly tiers = computed(() => {
    const wanted = foldText(this.query().trim());
    const matches = ({ name, booth, description }: Partner): boolean =>
      !wanted || foldText([name, booth, description].join(' ')).includes(wanted);
    return this.partners
      .tiers()
      .map((tier) => ({ ...tier, partners: tier.partners.filter(matches) }))
      .filter(({ partners }) => partners.length > 0);
  });
}
