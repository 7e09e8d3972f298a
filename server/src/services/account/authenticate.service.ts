import { signalsLost } from '../../lib/realtime/bus';
import { perContext, type Context } from '../../lib/runtime/context';
import { hashSecret } from '../../lib/crypto/ids';
import type { Actor } from '../../types/actor';
import { chunks } from '../../utils/collections/chunks';
import { tokenExpiry } from '../../utils/account/token-expiry';
import { findForum } from '../forum/forum.service';
import { usersChanged } from './people-changes.service';
import { selectActors } from './tokens.queries';

/** The cache is cleared when it holds more people than this. */
const CACHED_USERS = 100_000;

/** Caches valid tokens, so that requests need no query. A signal evicts a user's tokens on every node. */
class ActorCache {
  private readonly byHash = new Map<string, Actor>();
  private readonly hashesByUser = new Map<string, Set<string>>();
  private version = 0;
  private batch: { hashes: Set<string>; loaded: Promise<Map<string, Actor>> } | null = null;

  constructor(private readonly ctx: Context) {
    ctx.bus.on(usersChanged, (userIds) => this.drop(userIds));
    ctx.bus.on(signalsLost, () => this.drop([...this.hashesByUser.keys()]));
  }

  async find(hash: string): Promise<Actor | undefined> {
    return this.byHash.get(hash) ?? (await this.loadSoon(hash)).get(hash);
  }

  /** Tokens that are asked for in one turn of the event loop share a query. */
  private loadSoon(hash: string): Promise<Map<string, Actor>> {
    if (!this.batch) {
      const hashes = new Set<string>();
      this.batch = { hashes, loaded: new Promise(setImmediate).then(() => this.load([...hashes])) };
    }
    this.batch.hashes.add(hash);
    return this.batch.loaded;
  }

  private async load(hashes: string[]): Promise<Map<string, Actor>> {
    this.batch = null;
    if (this.hashesByUser.size > CACHED_USERS) this.drop([...this.hashesByUser.keys()]);
    const { version } = this;
    const actors = (
      await Promise.all(chunks(hashes).map((chunk) => selectActors(this.ctx.db, chunk)))
    ).flat();
    // A token may have been revoked while the query ran.
    for (const actor of version === this.version ? actors : []) {
      this.byHash.set(actor.tokenHash, actor);
      this.hashesByUser.set(
        actor.id,
        (this.hashesByUser.get(actor.id) ?? new Set<string>()).add(actor.tokenHash),
      );
    }
    return new Map(actors.map((actor) => [actor.tokenHash, actor]));
  }

  private drop(userIds: string[]): void {
    this.version++;
    for (const userId of userIds) {
      for (const hash of this.hashesByUser.get(userId) ?? []) this.byHash.delete(hash);
      this.hashesByUser.delete(userId);
    }
  }
}

export const actorCache = perContext((ctx) => new ActorCache(ctx));

export async function hasExpired(ctx: Context, actor: Actor): Promise<boolean> {
  const forum = await findForum(ctx);
  return !forum || ctx.clock.now() >= tokenExpiry(actor, forum.endDate);
}

/** The holder of a token as they are now, or `null` if it is not valid now. */
export async function reauthenticate(
  ctx: Context,
  { tokenHash }: Pick<Actor, 'tokenHash'>,
): Promise<Actor | null> {
  const actor = await actorCache(ctx).find(tokenHash);
  return actor && !(await hasExpired(ctx, actor)) ? actor : null;
}

/** The same for an access token as a caller sent it. */
export const authenticate = (ctx: Context, token: unknown): Promise<Actor | null> =>
  typeof token === 'string' ? reauthenticate(ctx, { tokenHash: hashSecret(token) }) : Promise.resolve(null);
