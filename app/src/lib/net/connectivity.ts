import { Injectable, signal, untracked } from '@angular/core';
import { Network } from '@capacitor/network';
import { SECOND } from '@core/types/limits/common';
import { firstValueFrom, type Observable, Subject } from 'rxjs';
import { Backoff } from './backoff';
import { createHttp, serverTimeOf } from './http';
import { resumed } from '../device/resumed';

const PROBE_TIMEOUT = 3 * SECOND;
/** Once offline, a slow answer is still worth waiting for. */
const RECOVERY_TIMEOUT = 8 * SECOND;

/** Whether the server can be reached. Requests decide, since venue Wi-Fi is often connected and dead. */
@Injectable({ providedIn: 'root' })
export class Connectivity {
  private readonly reachable = signal(true);
  private readonly recoveries = new Subject<void>();
  private answers = 0;
  private probing = false;
  private readonly retries = new Backoff({ first: SECOND, last: 10 * SECOND, growth: 1.5 });

  readonly online = this.reachable.asReadonly();
  readonly recovered: Observable<void> = this.recoveries;

  constructor() {
    resumed.subscribe(() => {
      if (!this.reachable()) void this.check();
    });
  }

  /** The system's word on the network is only a reason to look. */
  async watchNetwork(): Promise<void> {
    await Network.addListener('networkStatusChange', () => void this.check());
  }

  async whenOnline(): Promise<void> {
    await this.check();
    if (!this.reachable()) await firstValueFrom(this.recovered);
  }

  reportAnswer(): void {
    this.answers++;
    if (untracked(this.reachable)) return;
    this.retries.cancel();
    this.retries.reset();
    this.reachable.set(true);
    this.recoveries.next();
  }

  reportUnreachable(): void {
    this.reachable.set(false);
    this.retries.schedule(() => void this.check());
  }

  /** Something is slow or broke: asks the server whether it is there. */
  suspect(): void {
    if (!this.probing) void this.check();
  }

  async check(): Promise<void> {
    const answersBefore = this.answers;
    const timeout = untracked(this.reachable) ? PROBE_TIMEOUT : RECOVERY_TIMEOUT;
    this.probing = true;
    const answered = await createHttp()
      .get('/health', { timeout })
      .then(serverTimeOf, () => undefined);
    this.probing = false;
    if (answered) this.reportAnswer();
    else if (this.answers === answersBefore) this.reportUnreachable();
  }
}
