import { inject, Injectable, signal } from '@angular/core';
import type { SignInProof } from '@core/types/api/account';
import { SIGN_IN } from '@core/types/limits/common';
import { Api } from '../../lib/net/api';
import { hasCode, messageOf } from '../../lib/net/api-error';
import { Clock } from '../../lib/net/clock';
import { preferences } from '../../lib/storage/preferences';
import { ownPath } from '../../utils/navigation/own-path';
import { Account } from './account.service';

export interface Attempt {
  email: string;
  sentAt: number;
  next?: string;
  /** They came with a code from the help desk or another device, and asked for no mail. */
  hasCode?: boolean;
  /** Why no mail was sent this time. */
  refusal?: string;
}

const KEY = 'sign-in-attempt';

/**
 * A sign-in under way. It is saved, because a phone may close the app while its owner reads the mail,
 * and because the mail's link opens a new tab that must still know where they were going.
 */
@Injectable({ providedIn: 'root' })
export class SignIn {
  private readonly account = inject(Account);
  private readonly api = inject(Api);
  private readonly clock = inject(Clock);
  private readonly current = signal<Attempt | undefined>(undefined);

  readonly attempt = this.current.asReadonly();

  async restore(): Promise<void> {
    const saved = await preferences.get<Attempt>(KEY);
    if (saved && this.clock.now() < saved.sentAt + SIGN_IN.validFor) this.current.set(saved);
    else await this.abandon();
  }

  /** Gives whether a mail is on its way. Past the limit an earlier one still works, so the attempt goes on. */
  async sendMail(email: string, next: string | undefined): Promise<boolean> {
    const refusal = await this.api.call('POST /auth/link', { body: { email } }).then(
      () => undefined,
      (error: unknown) => {
        if (!hasCode(error, 'rate_limited')) throw error;
        return messageOf(error);
      },
    );
    await this.begin(email, { next, refusal });
    return refusal === undefined;
  }

  useCode(email: string, next: string | undefined): Promise<void> {
    return this.begin(email, { next, hasCode: true });
  }

  async abandon(): Promise<void> {
    this.current.set(undefined);
    await preferences.remove(KEY);
  }

  async finish(proof: SignInProof, next: string | undefined): Promise<void> {
    const signedIn = await this.api.call('POST /auth/verify', { body: proof });
    await preferences.remove(KEY);
    await this.account.begin(signedIn, ownPath(next ?? this.current()?.next));
  }

  private async begin(email: string, details: Omit<Attempt, 'email' | 'sentAt'>): Promise<void> {
    this.current.set({ ...details, email: email.trim(), sentAt: this.clock.now() });
    await preferences.set(KEY, this.current());
  }
}
