import { ErrorHandler, inject, Injectable, Injector, runInInjectionContext, type Type } from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import type { Lifecycle } from '../../types/feature';
import { delay } from '../net/delay';
import { FEATURES } from './features';
import { LazyCode } from './lazy-code';

/** A vendor that hangs must not keep anyone signed in. */
const SIGN_OUT_PATIENCE = 2 * SECOND;

/** Runs the features' start-up and sign-out work. One feature's failure stops no other. */
@Injectable({ providedIn: 'root' })
export class Lifecycles {
  private readonly injector = inject(Injector);
  private readonly features = inject(FEATURES);
  private readonly lazyCode = inject(LazyCode);
  private readonly started = new Set<string>();

  start(kind: 'boot' | 'lifecycle'): void {
    if (this.started.has(kind)) return;
    this.started.add(kind);
    for (const load of this.features.flatMap((feature) => feature[kind] ?? [])) {
      void this.run(() => this.lazyCode.load(load), 'start');
    }
  }

  async afterSignOut(): Promise<void> {
    const all = this.features.flatMap(({ boot, lifecycle }) => [boot ?? [], lifecycle ?? []].flat());
    const done = Promise.all(all.map((load) => this.run(load, 'afterSignOut')));
    await Promise.race([done, delay(SIGN_OUT_PATIENCE)]);
  }

  private async run(load: () => Promise<Type<Lifecycle> | undefined>, step: keyof Lifecycle): Promise<void> {
    try {
      const type = await load();
      if (!type) return;
      const service = this.injector.get(type);
      await runInInjectionContext(this.injector, () => service[step]?.());
    } catch (error) {
      this.injector.get(ErrorHandler).handleError(error);
    }
  }
}
