import { computed, Injectable, signal } from '@angular/core';
import type { Me } from '@core/types/api/account';
import { worksDesk } from '@core/utils/access/roles';
import { Subject } from 'rxjs';
import { preferences } from '../storage/preferences';
import { viewedGroup } from './viewed-group';

interface Saved {
  token: string;
  user: Me;
}

const KEY = 'credentials';

/** Who is signed in on this device. */
@Injectable({ providedIn: 'root' })
export class Credentials {
  private readonly saved = signal<Saved | null>(null);
  /** False where the browser refuses storage. */
  private stored = false;

  readonly token = computed(() => this.saved()?.token ?? null);
  readonly user = computed(() => this.saved()?.user ?? null);
  readonly isOrganiser = computed(() => !viewedGroup && this.user()?.role === 'organiser');
  readonly worksDesk = computed(() => {
    const user = this.user();
    return !viewedGroup && user !== null && worksDesk(user);
  });

  /** The server no longer accepts the token. */
  readonly refused = new Subject<void>();

  async restore(): Promise<void> {
    this.saved.set((await preferences.get<Saved>(KEY)) ?? null);
    this.stored = this.saved() !== null;
  }

  async save(token: string, user: Me): Promise<void> {
    this.saved.set({ token, user });
    if (await preferences.set(KEY, { token, user })) this.stored = true;
  }

  /** Calls `changed` whenever another browser tab saves or forgets a sign-in. */
  watch(changed: () => void): void {
    preferences.watch((key) => key === KEY && changed());
  }

  /** Another browser tab has signed in since this one started. */
  async superseded(): Promise<boolean> {
    const saved = await preferences.get<Saved>(KEY);
    return saved !== undefined && saved.token !== this.token();
  }

  /** Another browser tab has signed out. If it had no network, the token still works. */
  async forgotten(): Promise<boolean> {
    return this.stored && (await preferences.get<Saved>(KEY)) === undefined;
  }

  /** Forgets the saved copy only: open screens keep their user until the app reloads. */
  forget(): Promise<void> {
    return preferences.remove(KEY);
  }
}
