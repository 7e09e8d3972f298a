import { computed, inject, Injectable } from '@angular/core';
import type { Me, ProfilePatch, SignedIn } from '@core/types/api/account';
import { Api } from '../../lib/api';
import { Credentials } from '../../lib/credentials';
import { DeviceCache } from '../../lib/device-cache';
import { Lifecycles } from '../../lib/lifecycles';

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

  async begin({ accessToken, user }: SignedIn): Promise<void> {
    await this.cache.dropOtherUsers(user.id);
    await this.credentials.save(accessToken, user);
  }

  async update(patch: Partial<ProfilePatch>): Promise<void> {
    await this.accept(await this.api.call('PATCH /me', { body: patch }));
  }

  /** Takes a profile that the server answered with. */
  async accept(user: Me): Promise<void> {
    const token = this.credentials.token();
    if (token && !this.leaving) await this.credentials.save(token, user);
  }

  /** Rejects, and leaves the user signed in, if the token could not be revoked. */
  async signOut({ everywhere = false } = {}): Promise<void> {
    await this.leaveAfter(() => this.api.call('POST /auth/sign-out', { body: { everywhere } }));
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

  private async expire(): Promise<void> {
    if (this.leaving) return;
    this.leaving = true;
    await this.clear({ keepQueue: true });
    location.reload();
  }

  private async clear(options: { keepQueue: boolean }): Promise<void> {
    await this.credentials.forget();
    await this.lifecycles.signOut('afterSignOut');
    await this.cache.close(options);
  }
}
