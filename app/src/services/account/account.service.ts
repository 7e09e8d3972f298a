import { computed, inject, Injectable } from '@angular/core';
import type { Me, ProfilePatch, SignedIn } from '@core/types/api/account';
import type { Edit } from '@core/types/edit-base';
import { Api } from '../../lib/api';
import { Credentials } from '../../lib/credentials';
import { DeviceCache } from '../../lib/device-cache';
import { Lifecycles } from '../../lib/lifecycles';
import { Navigation } from '../../lib/navigation';
import { preferences } from '../../lib/preferences';

const EXPIRED = 'sign-in-expired';

/**
 * The signed-in user. Leaving always reloads the app, so no service ever holds two users' data
 * and none needs code to forget one.
 */
@Injectable({ providedIn: 'root' })
export class Account {
  private readonly api = inject(Api);
  private readonly cache = inject(DeviceCache);
  private readonly credentials = inject(Credentials);
  private readonly lifecycles = inject(Lifecycles);
  private readonly navigation = inject(Navigation);
  private leaving = false;

  /** For screens behind sign-in. */
  readonly me = computed<Me>(() => {
    const user = this.credentials.user();
    if (!user) throw new Error('Nobody is signed in.');
    return user;
  });

  watchToken(): void {
    this.credentials.refused.subscribe(() => void this.expire());
  }

  /** The server, not the user, ended the last sign-in on this device. */
  async wasExpired(): Promise<boolean> {
    return (await preferences.get<boolean>(EXPIRED)) ?? false;
  }

  /** Takes a new token and opens `path`. Whoever was signed in here is signed out. */
  async begin({ accessToken, user }: SignedIn, path: string): Promise<void> {
    const previous = this.credentials.user();
    if (previous) {
      this.leaving = true;
      if (previous.id !== user.id) await this.lifecycles.signOut('beforeSignOut');
      await this.revoke().catch(() => undefined);
      if (previous.id !== user.id) await this.clear({ keepQueue: false });
    }
    await Promise.all([this.cache.dropOtherUsers(user.id), preferences.remove(EXPIRED)]);
    await this.credentials.save(accessToken, user);
    if (previous) location.replace(path);
    else await this.navigation.restart(path, { replaceUrl: true });
  }

  async update(body: Edit<ProfilePatch>): Promise<Me> {
    const user = await this.api.call('PATCH /me', { body });
    await this.accept(user);
    return user;
  }

  /** Takes a profile that the server answered with. */
  async accept(user: Me): Promise<void> {
    const superseded = await this.credentials.superseded();
    const forgotten = await this.credentials.forgotten();
    const token = this.credentials.token();
    if (!token || this.leaving) return;
    if (superseded) location.reload();
    else if (forgotten) await this.expire();
    else await this.credentials.save(token, user);
  }

  /** Rejects, and leaves the user signed in, if the token could not be revoked. */
  signOut({ everywhere = false } = {}): Promise<void> {
    return this.leaveAfter(() => this.revoke(everywhere));
  }

  /** Runs a request that ends the token, such as deleting the account, and then clears this device. */
  async leaveAfter(request: () => Promise<unknown>): Promise<void> {
    this.leaving = true;
    try {
      await this.lifecycles.signOut('beforeSignOut');
      await request();
    } catch (error) {
      this.leaving = false;
      throw error;
    }
    await this.clear({ keepQueue: false });
    location.replace('/sign-in');
  }

  private revoke(everywhere = false): Promise<void> {
    return this.api.call('POST /auth/sign-out', { body: { everywhere } });
  }

  private async expire(): Promise<void> {
    if (this.leaving) return;
    this.leaving = true;
    if (!(await this.credentials.superseded())) {
      await preferences.set(EXPIRED, true);
      await this.clear({ keepQueue: true });
    }
    location.reload();
  }

  private async clear(options: { keepQueue: boolean }): Promise<void> {
    await this.credentials.forget();
    await this.lifecycles.signOut('afterSignOut');
    await this.cache.close(options);
  }
}
