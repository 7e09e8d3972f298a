/** The time that the forum's rules follow. Tests move it; timers and pacing keep to real time. */
export class Clock {
  private offset = 0;

  now(): number {
    return Date.now() + this.offset;
  }

  /** Goes on running from `at`. */
  set(at: number): void {
    this.offset = at - Date.now();
  }

  advance(milliseconds: number): void {
    this.offset += milliseconds;
  }
}
