import { inject, Injectable } from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import { Api } from '../../lib/net/api';
import { hasCode } from '../../lib/net/api-error';
import { Credentials } from '../../lib/net/credentials';
import { DeviceCache } from '../../lib/storage/device-cache';
import { signInCookie } from '../../lib/net/sign-in-cookie';
import { Revocations } from './revocations.service';

const RESTORE_TIMEOUT = 5 * SECOND;

/** Keeps a browser's sign-in in cookies, and restores it when the browser has erased its storage. */
@Injectable({ providedIn: 'root' })
export class KeptSignIn {
  private readonly api = inject(Api);
  private readonly cache = inject(DeviceCache);
  private readonly credentials = inject(Credentials);
  private readonly revocations = inject(Revocations);

  /** Rejects if the server could not be asked. */
  async keep(): Promise<void> {
    if (signInCookie.wanted && this.credentials.user() && !signInCookie.present())
      await this.api.call('PUT /auth/cookie');
  }

  /** Resolves to whether it signed someone in. Sends nothing without the cookie, and rejects as `keep` does. */
  async restore(): Promise<boolean> {
    if (this.credentials.user() || !signInCookie.present()) return false;
    // An answer that was under way during a sign-out may have set the cookie again.
    if (await this.revocations.any()) return this.giveUp();
    try {
      const { accessToken, user } = await this.api.call('POST /auth/restore', { timeoutMs: RESTORE_TIMEOUT });
      if (this.credentials.user() || !signInCookie.present()) return false;
      await this.cache.dropOtherUsers(user.id);
      await this.credentials.save(accessToken, user);
      return true;
    } catch (error) {
      if (!hasCode(error, 'no_sign_in')) throw error;
      return this.giveUp();
    }
  }

  private giveUp(): false {
    if (!this.credentials.user()) signInCookie.remove();
    return false;
  }
}
