import { tooSoon } from '@core/types/errors';
import { MINUTE } from '@core/types/limits';
import type { Actor } from '../types/actor';
import { isOrganiser } from './access';

const ACTIONS_PER_MINUTE = 1200;

/** A ceiling on one person's writes and socket events on one node, far above what fingers manage. */
export class ActionRate {
  private readonly counts = new Map<string, number>();
  private resetAt = 0;

  require(actor: Actor, now: number): void {
    // Organisers load whole programmes by script.
    if (isOrganiser(actor)) return;
    if (now >= this.resetAt) {
      this.counts.clear();
      this.resetAt = now + MINUTE;
    }
    const count = (this.counts.get(actor.id) ?? 0) + 1;
    this.counts.set(actor.id, count);
    if (count > ACTIONS_PER_MINUTE)
      throw tooSoon('That was too many actions. Wait a minute.', this.resetAt - now);
  }
}
