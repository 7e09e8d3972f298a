import { Injectable, signal } from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import { asyncScheduler, Subject, throttleTime } from 'rxjs';

const QUIET_FOR = 4 * SECOND;

/** Tells screen readers of live changes without flooding them: in a burst only the latest is spoken. */
@Injectable({ providedIn: 'root' })
export class Announcer {
  private readonly messages = new Subject<string>();
  /** A new object each time, so that the same words are spoken again. */
  private readonly latest = signal<{ text: string }[]>([]);
  readonly spoken = this.latest.asReadonly();

  constructor() {
    this.messages
      .pipe(throttleTime(QUIET_FOR, asyncScheduler, { leading: true, trailing: true }))
      .subscribe((text) => this.latest.set([{ text }]));
  }

  say(message: string): void {
    this.messages.next(message);
  }
}
