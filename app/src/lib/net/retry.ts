import { MINUTE, SECOND } from '@core/types/limits/common';
import { type Observable, Subject } from 'rxjs';
import { ApiError } from './api-error';
import { Backoff } from './backoff';

/** Says when to repeat a failed refresh. The event that asked for it will not come again. */
export class Retry {
  private readonly times = new Subject<void>();
  private readonly retries = new Backoff({ first: 10 * SECOND, last: 2 * MINUTE });

  readonly due: Observable<void> = this.times;

  async watch<Value>(request: Promise<Value>): Promise<Value> {
    this.retries.cancel();
    try {
      const value = await request;
      this.retries.reset();
      return value;
    } catch (error) {
      // Coming back online refreshes everything anyway.
      if (error instanceof ApiError && error.temporary && error.code !== 'offline')
        this.retries.schedule(() => this.times.next());
      throw error;
    }
  }
}
