import { MINUTE, SECOND } from '@core/types/limits';
import { type Observable, Subject } from 'rxjs';
import { spread } from '../utils/delay';
import { ApiError } from './api-error';

const FIRST_RETRY = 10 * SECOND;
const LAST_RETRY = 2 * MINUTE;

/** Says when to repeat a failed refresh. The event that asked for it will not come again. */
export class Retry {
  private readonly times = new Subject<void>();
  private timer?: ReturnType<typeof setTimeout>;
  private waitMs = FIRST_RETRY;

  readonly due: Observable<void> = this.times;

  async watch<Value>(request: Promise<Value>): Promise<Value> {
    clearTimeout(this.timer);
    try {
      const value = await request;
      this.waitMs = FIRST_RETRY;
      return value;
    } catch (error) {
      // Coming back online refreshes everything anyway.
      if (error instanceof ApiError && error.temporary && error.code !== 'offline') this.schedule();
      throw error;
    }
  }

  private schedule(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.times.next(), spread(this.waitMs));
    this.waitMs = Math.min(2 * this.waitMs, LAST_RETRY);
  }
}
