import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { idCardOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { ConsentComponent } from './consent.component';
import { MyPartners } from './my-partners.service';
import { PartnerRowComponent } from './partner-row.component';
import { Partners } from './partners.service';

/** The partners that asked for the user's details, and those that have them. */
@Component({
  selector: 'app-shared-details',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    ConsentComponent,
    EmptyComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    PartnerRowComponent,
    RowDirective,
    SteadyPipe,
    TPipe,
  ],
  template: `
    <app-page [heading]="'menu.sharedDetails' | t" [refreshes]="[]">
      @if (!mine.source.value()) {
        <app-load-state [source]="mine.source" />
      } @else {
        @for (partner of shown() | steady; track partner.id) {
          <section [appRow]="partner">
            <app-partner-row [partner]="partner" />
            <app-consent [partner]="partner" />
          </section>
        } @empty {
          <app-empty [heading]="'partners.nobodyHas' | t" [text]="'partners.nobodyHasText' | t" [icon]="icon">
            <ion-button fill="outline" appLink="/more/partners">{{ 'partners.seeAll' | t }}</ion-button>
          </app-empty>
        }
      }
    </app-page>
  `,
  styles: `
    section {
      border-bottom: 1px solid var(--rule);
    }
    app-partner-row {
      --rule: transparent;
    }
    app-consent {
      display: block;
      padding-block: 0 var(--s4);
      padding-inline: var(--s4);
    }
  `,
})
export class SharedDetailsPage {
  private readonly partners = inject(Partners);

  protected readonly mine = inject(MyPartners);
  protected readonly icon = idCardOutline;
  /** Those that await an answer come first. */
  protected readonly shown = computed(() =>
    [...new Set([...this.mine.asking(), ...this.mine.consents()])].flatMap(
      ({ partnerId }) => this.partners.find(partnerId) ?? [],
    ),
  );
}
