import { computed, inject, Injectable, Injector } from '@angular/core';
import type { Me, ProfilePatch, SignedIn } from '@core/types/api/account';
import type { Edit } from '@core/types/edit-base';
import { SECOND } from '@core/types/limits/common';
import { Api } from '../../lib/net/api';
import { Credentials } from '../../lib/net/credentials';
import { delay } from '../../lib/net/delay';
import { DeviceCache } from '../../lib/storage/device-cache';
import { Lifecycles } from '../../lib/startup/lifecycles';
import { Navigation } from '../../lib/navigation/navigation';
import { preferences } from '../../lib/storage/preferences';
import { signInCookie } from '../../lib/net/sign-in-cookie';
import { coverApp } from '../../lib/ui/cover-app';
import { WriteQueue } from '../../lib/writes/write-queue';
import { KeptSignIn } from './kept-sign-in.service';
import { Revocations } from './revocations.service';
import { t } from '../../lib/i18n/wording';

const EXPIRED = 'sign-in-expired';
/** How long leaving waits for the server. */
const PATIENCE = 1.5 * SECOND;

/** For work that is tried again later. */
const briefly = (work: Promise<unknown>): Promise<unknown> =>
  Promise.race([work.catch(() => undefined), delay(PATIENCE)]);

/**
 * The signed-in user. Leaving always reloads the app, so no service ever holds two users' data
 * and none needs code to forget one.
 */
@Injectable({ providedIn: 'root' })
export class Account {
  private readonly api = inject(Api);
  private readonly cache = inject(DeviceCache);
  private readonly credentials = inject(Credentials);
  private readonly injector = inject(Injector);
  private readonly kept = inject(KeptSignIn);
  private readonly lifecycles = inject(Lifecycles);
  private readonly navigation = inject(Navigation);
  private readonly revocations = inject(Revocations);
  private leaving = false;

  /** For screens behind sign-in. */
  readonly me = computed<Me>(() => {
    const user = this.credentials.user();
    if (!user) throw new Error('Nobody is signed in.');
    return user;
  });

  watchToken(): void {
    this.credentials.refused.subscribe(() => void this.expire());
    this.credentials.watch(
      () => void this.credentials.forgotten().then((gone) => (gone ? this.follow() : undefined)),
    );
  }

  /** Finds who is signed in on this device. */
  async restore(): Promise<void> {
    await this.credentials.restore();
    // `TokenLifecycle` tries again.
    await this.kept.restore().catch(() => undefined);
  }

  /** The server, not the user, ended the last sign-in on this device. */
  async wasExpired(): Promise<boolean> {
    return (await preferences.get<boolean>(EXPIRED)) ?? false;
  }

  /** Takes a new token and opens `path`. Whoever was signed in here is signed out. */
  async begin({ accessToken, user }: SignedIn, path: string): Promise<void> {
    const previous = this.credentials.user();
    if (previous && previous.id !== user.id) {
      await briefly(this.injector.get(WriteQueue).retry());
      await this.endToken(() => this.clear({ keepQueue: false }));
    } else if (previous) await this.endToken();
    signInCookie.remove();
    await Promise.all([this.cache.dropOtherUsers(user.id), preferences.remove(EXPIRED)]);
    await this.credentials.save(accessToken, user);
    if (previous) return location.replace(path);
    // `TokenLifecycle` tries again.
    this.kept.keep().catch(() => undefined);
    await this.navigation.restart(path, { replaceUrl: true });
  }

  async update(body: Edit<ProfilePatch>): Promise<Me> {
    const user = await this.api.call('PATCH /me', { body });
    await this.accept(user);
    return user;
  }

  /** Takes a profile, or the part of one, that the server has confirmed. */
  async accept(confirmed: Partial<Me>): Promise<void> {
    const superseded = await this.credentials.superseded();
    const forgotten = await this.credentials.forgotten();
    const token = this.credentials.token();
    if (!token || this.leaving) return;
    if (superseded) location.reload();
    else if (forgotten) await this.follow();
    else await this.credentials.save(token, { ...this.me(), ...confirmed });
  }

  /** Clears this device at once. The token is revoked when the server is in reach. */
  async signOut(): Promise<void> {
    coverApp(t('account.leaving'));
    await this.endToken(() => this.clear({ keepQueue: false }));
    this.openSignIn();
  }

  /** Rejects, and leaves the user signed in, if the server could not do it. */
  signOutEverywhere(): Promise<void> {
    return this.leaveAfter(() => this.api.call('POST /auth/sign-out', { body: { everywhere: true } }));
  }

  /** Runs a request that ends the token, such as deleting the account, and then clears this device. */
  async leaveAfter(request: () => Promise<unknown>): Promise<void> {
    this.leaving = true;
    try {
      await request();
    } catch (error) {
      this.leaving = false;
      throw error;
    }
    await this.clear({ keepQueue: false });
    this.openSignIn();
  }

  /** Notes the token for revoking before `clear` forgets it, so that it is not lost if the app is closed. */
  private async endToken(clear?: () => Promise<void>): Promise<void> {
    this.leaving = true;
    signInCookie.remove();
    const token = this.credentials.token();
    if (token) await this.revocations.add(token);
    await Promise.all([clear?.(), briefly(this.revocations.send())]);
  }

  private openSignIn(): void {
    coverApp(t('signIn.signedOut'));
    location.replace('/sign-in');
  }

  /** Another tab has signed out, and clears the device. This one drops what it may have saved since. */
  private async follow(): Promise<void> {
    if (this.leaving) return;
    this.leaving = true;
    coverApp(t('signIn.signedOut'));
    await this.cache.close({ keepQueue: true });
    location.reload();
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
    signInCookie.remove();
    await this.credentials.forget();
    await Promise.all([this.cache.close(options), this.lifecycles.afterSignOut()]);
  }
}
