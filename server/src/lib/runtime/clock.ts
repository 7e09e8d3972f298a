/** The current time for the forum's rules. Tests can set it. Timers and throttles use real time. */
export class Clock {
  private offset = 0;

  now(): number {
    return Date.now() + this.offset;
  }

  /** Sets the clock to `at`, from where it keeps running. */
  set(at: number): void {
    this.offset = at - Date.now();
  }

  advance(milliseconds: number): void {
    this.offset += milliseconds;
  }
}
