import { computed, inject, Injectable } from '@angular/core';
import { Sync } from '../../lib/data/sync';
import type { Lifecycle } from '../../types/feature';
import { byOrder } from '../../utils/lists/by-order';

@Injectable({ providedIn: 'root' })
export class Essentials implements Lifecycle {
  readonly source = inject(Sync).collection('essentials', { background: true });
  readonly pages = computed(() => byOrder(this.source.rows()));

  start(): void {
    // Nothing to do: creating this service opens the collection, which saves every page for offline use.
  }
}
