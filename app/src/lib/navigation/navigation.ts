import { computed, inject, Injectable, linkedSignal, type Signal, signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NavigationEnd, Router } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import { filter, map } from 'rxjs';
import { type Tab, TABS } from '../../types/feature';

/** Moves between screens. A path with no leading slash, such as `session/ID`, opens in the current tab. */
@Injectable({ providedIn: 'root' })
export class Navigation {
  private readonly router = inject(Router);
  private readonly nav = inject(NavController);
  private readonly passed = signal<{ id: string; tab: Tab } | undefined>(undefined);

  readonly url = toSignal(
    this.router.events.pipe(
      filter((event) => event instanceof NavigationEnd),
      map((event) => event.urlAfterRedirects),
    ),
    { initialValue: this.router.url },
  );
  readonly tab = computed<Tab>(() => {
    const [, first] = this.url().split(/[/?#]/);
    return TABS.find((tab) => tab === first) ?? 'agenda';
  });

  resolve(path: string): string {
    return path.startsWith('/') ? path : `/${this.tab()}/${path}`;
  }

  open(path: string): Promise<boolean> {
    return this.nav.navigateForward(this.resolve(path));
  }

  /** Opens a screen in place of the current one, so that Back skips it. */
  replace(path: string): Promise<boolean> {
    return this.nav.navigateForward(this.resolve(path), { replaceUrl: true, animated: false });
  }

  /** Opens a screen with nothing behind it. */
  restart(path: string, { replaceUrl = false } = {}): Promise<boolean> {
    return this.nav.navigateRoot(this.resolve(path), { replaceUrl });
  }

  /** To the previous screen; after a deep link there is none, and `fallback` or the tab's root opens. */
  async back(fallback?: string): Promise<void> {
    const popped = await this.nav.pop();
    if (!popped) await this.nav.navigateBack(fallback ? this.resolve(fallback) : `/${this.tab()}`);
  }

  /** Follows `source`, but keeps its last value while `backPast` closes the screen, which would else say that it is gone. */
  keptWhileClosing<Value>(id: () => string, source: () => Value | undefined): Signal<Value | undefined> {
    const lastKnown = linkedSignal<Value | undefined, Value | undefined>({
      source,
      computation: (value, previous) => value ?? previous?.value,
    });
    return computed(() => {
      const [kept, passed] = [lastKnown(), this.passed()];
      return passed?.id === id() && passed.tab === this.tab() ? kept : source();
    });
  }

  /** Goes back past every screen of something that was just deleted. */
  async backPast(id: string, fallback?: string): Promise<void> {
    this.passed.set({ id, tab: this.tab() });
    let left: string;
    do {
      left = this.router.url;
      await this.back(fallback);
    } while (this.router.url !== left && this.router.url.includes(id));
  }
}
