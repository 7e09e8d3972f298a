import { effect, inject, signal, type Signal } from '@angular/core';
import type { SignInMailState } from '@core/types/api/sign-in';
import { SECOND } from '@core/types/limits/common';
import { Api } from '../../lib/net/api';
import { Backoff } from '../../lib/net/backoff';
import type { Attempt } from './sign-in.service';

const PAUSES = { first: SECOND, last: 15 * SECOND, growth: 1.5 };

/** Follows an attempt's mail until the mail server has taken or refused it. `undefined` while nothing is known. */
export function followMail(attempt: Signal<Attempt>): Signal<SignInMailState | undefined> {
  const api = inject(Api);
  const state = signal<SignInMailState | undefined>(undefined);
  effect((onCleanup) => {
    const { email, hasCode } = attempt();
    const backoff = new Backoff(PAUSES);
    let current = true;
    const check = async (): Promise<void> => {
      const answer = await api.call('POST /auth/link/status', { body: { email } }).catch(() => undefined);
      if (!current) return;
      if (answer) state.set(answer.state);
      if (answer?.state !== 'sent' && answer?.state !== 'failed') backoff.schedule(() => void check());
    };
    state.set(undefined);
    if (!hasCode) backoff.schedule(() => void check());
    onCleanup(() => {
      current = false;
      backoff.cancel();
    });
  });
  return state.asReadonly();
}
