import { computed, inject, Injectable } from '@angular/core';
import type { Partner } from '@core/types/api/partners';
import { Sync } from '../../lib/data/sync';
import { byOrder } from '../../utils/lists/by-order';
import { byTier } from '../../utils/partners/tiers';

@Injectable({ providedIn: 'root' })
export class Partners {
  readonly source = inject(Sync).collection('partners');
  readonly all = computed(() => byOrder(this.source.rows()));
  readonly tiers = computed(() => byTier(this.all()));

  find(id: string | undefined): Partner | undefined {
    return this.source.byId().get(id ?? '');
  }
}
