import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { PartnerRowComponent } from './partner-row.component';
import { Partners } from './partners.service';

/** The partners that present a session, if any do. */
@Component({
  selector: 'app-presenters',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [PartnerRowComponent, TPipe],
  template: `
    @if (presenters().length > 0) {
      <section>
        <h3 class="strip">{{ 'partners.presentedBy' | t }}</h3>
        @for (partner of presenters(); track partner.id) {
          <app-partner-row [partner]="partner" />
        }
      </section>
    }
  `,
})
export class PresentersComponent {
  readonly sessionId = input.required<string>();

  private readonly partners = inject(Partners);

  protected readonly presenters = computed(() =>
    this.partners.all().filter(({ sessionIds }) => sessionIds.includes(this.sessionId())),
  );
}
