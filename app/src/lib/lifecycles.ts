import { ErrorHandler, inject, Injectable, Injector, runInInjectionContext } from '@angular/core';
import { SECOND } from '@core/types/limits';
import { firstValueFrom } from 'rxjs';
import type { LazyLifecycle, Lifecycle } from '../types/feature';
import { delay } from '../utils/delay';
import { Connectivity } from './connectivity';
import { FEATURES } from './features';

/** A vendor that hangs must not keep anyone signed in. */
const SIGN_OUT_PATIENCE = 4 * SECOND;

/** Runs the features' start-up and sign-out work. One feature's failure stops no other. */
@Injectable({ providedIn: 'root' })
export class Lifecycles {
  private readonly injector = inject(Injector);
  private readonly features = inject(FEATURES);
  private readonly connectivity = inject(Connectivity);
  private readonly started = new Set<string>();

  start(kind: 'boot' | 'lifecycle'): void {
    if (this.started.has(kind)) return;
    this.started.add(kind);
    for (const load of this.features.flatMap((feature) => feature[kind] ?? [])) {
      const loadWhenOnline: LazyLifecycle = () =>
        load().catch(() => firstValueFrom(this.connectivity.recovered).then(load));
      void this.run(loadWhenOnline, 'start');
    }
  }

  async signOut(step: 'beforeSignOut' | 'afterSignOut'): Promise<void> {
    const all = this.features.flatMap(({ boot, lifecycle }) => [boot ?? [], lifecycle ?? []].flat());
    await Promise.race([Promise.all(all.map((load) => this.run(load, step))), delay(SIGN_OUT_PATIENCE)]);
  }

  private async run(load: LazyLifecycle, step: keyof Lifecycle): Promise<void> {
    try {
      const service = this.injector.get(await load());
      await runInInjectionContext(this.injector, () => service[step]?.());
    } catch (error) {
      this.injector.get(ErrorHandler).handleError(error);
    }
  }
}
