import { computed, effect, inject, Injectable } from '@angular/core';
import { ImageCache } from '../../lib/storage/image-cache';
import { Sync } from '../../lib/data/sync';
import type { Lifecycle } from '../../types/feature';
import { byOrder } from '../../utils/lists/by-order';

@Injectable({ providedIn: 'root' })
export class Venue implements Lifecycle {
  readonly source = inject(Sync).collection('floors');
  readonly floors = computed(() => byOrder(this.source.rows()));

  /** Saves every plan, also those that were never opened. */
  start(): void {
    const images = inject(ImageCache);
    effect(() => {
      if (this.source.state() === 'ready')
        void images.keep(
          'floors',
          this.floors().map(({ imageUrl }) => imageUrl),
        );
    });
  }
}
