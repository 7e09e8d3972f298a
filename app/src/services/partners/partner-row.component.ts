import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Partner } from '@core/types/api/partners';
import { chevronForward } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { PartnerLogoComponent } from './partner-logo.component';

/** A link to a partner's page. */
@Component({
  selector: 'app-partner-row',
  host: { style: 'display: block' },
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, LinkDirective, PartnerLogoComponent, TPipe],
  template: `
    @let shown = partner();
    <a class="row" [appLink]="'partner/' + shown.id">
      <app-partner-logo [name]="shown.name" [url]="shown.logoUrl" [size]="featured() ? 64 : 48" />
      <span class="row-main">
        <span class="row-title" dir="auto">{{ shown.name }}</span>
        @if (featured() && shown.description) {
          <span class="row-meta two-lines" dir="auto">{{ shown.description }}</span>
        }
        @if (shown.booth; as booth) {
          <span class="row-meta">{{ 'partners.boothNamed' | t: { booth } }}</span>
        }
      </span>
      <app-icon class="if-roomy" [icon]="chevron" />
    </a>
  `,
})
export class PartnerRowComponent {
  readonly partner = input.required<Partner>();
  readonly featured = input(false);

  protected readonly chevron = chevronForward;
}
