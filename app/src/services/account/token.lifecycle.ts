import { inject, Injectable } from '@angular/core';
import { MINUTE, SECOND } from '@core/types/limits/common';
import { merge } from 'rxjs';
import { Backoff } from '../../lib/net/backoff';
import { Connectivity } from '../../lib/net/connectivity';
import { resumed } from '../../lib/device/resumed';
import type { Lifecycle } from '../../types/feature';
import { KeptSignIn } from './kept-sign-in.service';
import { Revocations } from './revocations.service';

/** Finishes what a sign-in or sign-out left undone, as soon as the server is in reach. */
@Injectable({ providedIn: 'root' })
export class TokenLifecycle implements Lifecycle {
  private readonly kept = inject(KeptSignIn);
  private readonly revocations = inject(Revocations);
  private readonly retries = new Backoff({ first: 2 * SECOND, last: MINUTE });
  private stopped = false;

  start(): void {
    merge(inject(Connectivity).recovered, resumed).subscribe(() => void this.catchUp());
    void this.catchUp();
  }

  afterSignOut(): void {
    this.stopped = true;
  }

  private async catchUp(): Promise<void> {
    this.retries.cancel();
    if (this.stopped) return;
    try {
      await this.revocations.send();
      if (await this.kept.restore()) location.reload();
      else await this.kept.keep();
      this.retries.reset();
    } catch {
      this.retries.schedule(() => void this.catchUp());
    }
  }
}
