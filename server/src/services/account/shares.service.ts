import { isOrganiser } from '../../guards/access';
import { MEMORY_SHARES, TIME_SHARES } from '../../guards/fair-share';
import { perContext, type Context } from '../../lib/runtime/context';
import { MemoryShares, type Claim } from '../../lib/concurrency/memory-shares';
import { Turns } from '../../lib/concurrency/turns';
import type { Actor } from '../../types/actor';
import type { MemoryKind, WorkKind } from '../../types/shares';

type Person = Pick<Actor, 'registrationId' | 'role'>;

const memoryOf = (group: keyof typeof MEMORY_SHARES): Record<MemoryKind, MemoryShares> => ({
  transfers: new MemoryShares(MEMORY_SHARES[group].transfers),
  uploads: new MemoryShares(MEMORY_SHARES[group].uploads),
});

const shares = perContext(() => ({
  time: {
    plain: new Turns(TIME_SHARES.plain),
    costly: new Turns(TIME_SHARES.costly),
    upload: new Turns(TIME_SHARES.upload),
    uploadPiece: new Turns(TIME_SHARES.uploadPiece),
  },
  participants: memoryOf('participants'),
  organisers: memoryOf('organisers'),
}));

/** Runs work within the person's share of this node's time. */
export function inTurn<T>(ctx: Context, person: Person, kind: WorkKind, work: () => Promise<T>): Promise<T> {
  return isOrganiser(person) ? work() : shares(ctx).time[kind].run(person.registrationId, work);
}

/** Counts a transfer towards the person's share of this node's memory. */
export function claimMemory(ctx: Context, person: Person, kind: MemoryKind, evict: () => void): Claim {
  const group = isOrganiser(person) ? 'organisers' : 'participants';
  return shares(ctx)[group][kind].claim(person.registrationId, evict);
}
