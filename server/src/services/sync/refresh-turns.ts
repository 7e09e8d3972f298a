import { MINUTE, SECOND } from '@core/types/limits/common';

/** An app's refresh is nine requests. At this pace they take about a quarter of a node's time. */
const TURN_MILLISECONDS = 12;
/** A queue this short is not worth a wait. */
const SLACK = 1.2 * SECOND;
const LONGEST_WAIT = 3 * MINUTE;

/** Spaces out the refreshes of apps that connect together, so that their live screens catch up first. */
export class RefreshTurns {
  private queued = 0;
  private lastAt = 0;

  /** Books the next turn, and gives the milliseconds until it. */
  take(now: number): number {
    // A clock that was set back adds no wait.
    const ahead = Math.max(0, this.queued - Math.abs(now - this.lastAt));
    this.queued = Math.min(ahead + TURN_MILLISECONDS, LONGEST_WAIT + SLACK);
    this.lastAt = now;
    return Math.max(0, Math.round(ahead - SLACK));
  }

  /** For a turn that will not be used, or a hall that drops twice would queue behind itself. */
  giveBack(): void {
    this.queued = Math.max(0, this.queued - TURN_MILLISECONDS);
  }
}
