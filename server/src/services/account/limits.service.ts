import type { EventEmitter } from 'node:events';
import { tooSoon } from '@core/types/errors';
import { SECOND } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import { isOrganiser } from '../../guards/access';
import { Allowance } from '../../lib/concurrency/allowance';
import { perContext } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';

/** Rate limits far above manual use. The read limit lets all of a person's devices refresh at once. */
const PERSON_LIMITS = {
  actions: { atOnce: 1200, perMinute: 1200 },
  reads: { atOnce: 600, perMinute: 1200 },
  readsPerCostlyRead: 5,
  sockets: 30,
} as const;

const SOCKET_RETRY = 5 * SECOND;

type Person = Pick<Actor, 'registrationId' | 'role'>;

/** Rate-limits one person on one node. Organisers are exempt, since they load whole programmes by script. */
class PersonLimits {
  private readonly actions = new Allowance(PERSON_LIMITS.actions);
  private readonly reads = new Allowance(PERSON_LIMITS.reads);
  private readonly sockets = new Map<string, number>();

  /** A write, a socket event or a new socket. */
  requireAction(person: Person, now: number): void {
    const wait = !isOrganiser(person) && this.actions.take(person.registrationId, 1, now);
    if (wait) throw tooSoon(phrase('refusal.manyActions'), wait);
  }

  requireRead(person: Person, { costly = false }: { costly?: boolean }, now: number): void {
    const amount = costly ? PERSON_LIMITS.readsPerCostlyRead : 1;
    const wait = !isOrganiser(person) && this.reads.take(person.registrationId, amount, now);
    if (wait) throw tooSoon(phrase('refusal.manyReads'), wait);
  }

  /**
   * Gives a person or a stage link one more socket. The place is held until the transport closes, since
   * a client can leave its namespace and stay connected.
   */
  requireSocket(holderId: string, transport: Pick<EventEmitter, 'once'> & { readyState: string }): void {
    const open = this.sockets.get(holderId) ?? 0;
    if (open >= PERSON_LIMITS.sockets) {
      const message = phrase('refusal.manySockets', { count: open });
      throw tooSoon(message, SOCKET_RETRY, 'too_many_sockets');
    }
    if (transport.readyState === 'closed') return;
    this.sockets.set(holderId, open + 1);
    transport.once('close', () => this.freeSocket(holderId));
  }

  private freeSocket(holderId: string): void {
    const left = (this.sockets.get(holderId) ?? 0) - 1;
    if (left > 0) this.sockets.set(holderId, left);
    else this.sockets.delete(holderId);
  }
}

export const personLimits = perContext(() => new PersonLimits());
