import { inject, Injectable } from '@angular/core';
import { phrase } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { arrangement } from '../../lib/writes/arrangement';
import { Partners } from './partners.service';

@Injectable({ providedIn: 'root' })
export class PartnerOrder {
  private readonly api = inject(Api);

  readonly order = arrangement('partner-order', {
    label: phrase('partners.order'),
    source: inject(Partners).source,
    save: (ids) => this.api.call('PUT /partners/order', { body: { ids } }),
  });
}
