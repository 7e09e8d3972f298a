import { inject, Injectable } from '@angular/core';
import { phrase } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { arrangement } from '../../lib/writes/arrangement';
import { Essentials } from './essentials.service';

@Injectable({ providedIn: 'root' })
export class PageOrder {
  private readonly api = inject(Api);

  readonly order = arrangement('essentials-order', {
    label: phrase('essentials.order'),
    source: inject(Essentials).source,
    save: (ids) => this.api.call('PUT /essentials/order', { body: { ids } }),
  });
}
