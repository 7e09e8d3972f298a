import { inject, Injectable } from '@angular/core';
import { FEATURES } from '../../lib/startup/features';
import type { Lifecycle } from '../../types/feature';

/** Fetches what the next tap most likely needs, so that it answers at once. */
@Injectable({ providedIn: 'root' })
export class ShellLifecycle implements Lifecycle {
  private readonly features = inject(FEATURES);

  async start(): Promise<void> {
    const screens = this.features
      .flatMap(({ tabs = {}, details = [] }) => [...Object.values(tabs).flat(), ...details])
      .filter(({ path }) => path === '' || path === 'session/:id');
    await Promise.allSettled([
      import('../../lib/ui/overlays'),
      ...screens.map(async (screen) => screen.loadComponent?.()),
    ]);
  }
}
