import { inject, Injectable } from '@angular/core';
import { Api } from '../../lib/net/api';
import { hasCode } from '../../lib/net/api-error';
import { preferences } from '../../lib/storage/preferences';
import { randomId } from '../../lib/device/random-id';

const PREFIX = 'to-revoke:';

/** The tokens that were signed out here, until the server has ended them and their pushes. */
@Injectable({ providedIn: 'root' })
export class Revocations {
  private readonly api = inject(Api);
  /** Those that storage had no room for. */
  private readonly unstored = new Map<string, string>();

  async add(token: string): Promise<void> {
    const key = PREFIX + randomId();
    if (!(await preferences.set(key, token))) this.unstored.set(key, token);
  }

  async any(): Promise<boolean> {
    return (await this.keys()).length > 0;
  }

  /** Rejects if one could not be revoked. */
  async send(): Promise<void> {
    await Promise.all((await this.keys()).map((key) => this.revoke(key)));
  }

  private async keys(): Promise<string[]> {
    return [...(await preferences.keys()).filter((key) => key.startsWith(PREFIX)), ...this.unstored.keys()];
  }

  private async revoke(key: string): Promise<void> {
    const token = this.unstored.get(key) ?? (await preferences.get<string>(key));
    try {
      const headers = { Authorization: `Bearer ${token}` };
      if (token) await this.api.call('POST /auth/sign-out', { body: {}, headers });
    } catch (error) {
      if (!hasCode(error, 'unauthorized')) throw error;
    }
    if (!this.unstored.delete(key)) await preferences.remove(key);
  }
}
