import { Injectable, signal } from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import { preferences } from '../storage/preferences';
import { resumed } from '../device/resumed';

const KEY = 'clock-offset';
const COARSE_STEP = 10 * SECOND;

/** The server's time, in epoch milliseconds, whatever the phone's own clock says. */
@Injectable({ providedIn: 'root' })
export class Clock {
  private offsetMs = 0;
  private readonly corrected = signal(0);
  private readonly everySecond = signal(Date.now());
  private readonly everyStep = signal(Date.now());

  /** What to add to the phone's clock to get the server's. */
  readonly offset = this.corrected.asReadonly();
  /** Moves every ten seconds and on the minute: for lists and badges. */
  readonly time = this.everyStep.asReadonly();
  /** Moves every second: for countdowns. */
  readonly second = this.everySecond.asReadonly();

  constructor() {
    setInterval(() => this.tick(), SECOND);
    resumed.subscribe(() => this.tick());
  }

  now(): number {
    return Date.now() + this.offsetMs;
  }

  async restore(): Promise<void> {
    this.correct((await preferences.get<number>(KEY)) ?? 0);
  }

  /** The server read its clock somewhere within the round trip, so a smaller difference is noise. */
  observe(serverTime: number, roundTripMs: number): void {
    const offset = Math.round(serverTime + roundTripMs / 2 - Date.now());
    if (Math.abs(offset - this.offsetMs) <= SECOND + roundTripMs / 2) return;
    this.correct(offset);
    void preferences.set(KEY, offset);
  }

  private correct(offset: number): void {
    this.offsetMs = offset;
    this.corrected.set(offset);
    this.everyStep.set(this.now());
    this.tick();
  }

  private tick(): void {
    const now = this.now();
    this.everySecond.set(now);
    this.everyStep.update((last) =>
      Math.floor(last / COARSE_STEP) === Math.floor(now / COARSE_STEP) ? last : now,
    );
  }
}
