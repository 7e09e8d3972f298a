import { ANYONE, audienceOfGroups } from '@core/guards/session-visibility';
import type { Viewer } from '@core/types/visibility';
import { isOrganiser } from '../../guards/access';
import { signalsLost } from '../../lib/realtime/bus';
import { perContext, type Context } from '../../lib/runtime/context';
import type { CollectionSource } from '../../lib/runtime/feature-shape';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import { groupsOfUsers, membersChanged, membersOfGroups } from './members.service';
import { selectOrganiserIds } from './viewers.queries';

export { admits, namesGroup, selectOrganiserIds as organiserIds } from './viewers.queries';

export type Person = Pick<Actor, 'id' | 'role' | 'viewingAs'>;

/** The sorted group ids of each user who has any. */
export type Memberships = ReadonlyMap<string, string[]>;

/** Read once on each node. After a change, only the people concerned are read again. */
class MembershipCache {
  private known: Promise<Map<string, string[]>> | undefined;

  constructor(private readonly ctx: Context) {
    ctx.bus.on(membersChanged, (userIds) => {
      if (this.known) void this.keep(this.known.then((all) => this.update(all, userIds)));
    });
    ctx.bus.on(signalsLost, () => (this.known = undefined));
  }

  get(): Promise<Memberships> {
    return this.known ?? this.keep(groupsOfUsers(this.ctx.db, null));
  }

  private keep(read: Promise<Map<string, string[]>>): Promise<Memberships> {
    this.known = read;
    read.catch(() => this.known === read && (this.known = undefined));
    return read;
  }

  private async update(all: Map<string, string[]>, userIds: string[]): Promise<Map<string, string[]>> {
    const fresh = await groupsOfUsers(this.ctx.db, userIds);
    for (const id of userIds) all.delete(id);
    for (const [id, groupIds] of fresh) all.set(id, groupIds);
    return all;
  }
}

const cacheOf = perContext((ctx) => new MembershipCache(ctx));

export const currentMemberships = (ctx: Context): Promise<Memberships> => cacheOf(ctx).get();

/** A person as far as their role and groups go. The programme adds their own sessions. */
export const memberOf = (memberships: Memberships, person: Person): Viewer => ({
  ...ANYONE,
  organiser: isOrganiser(person),
  groupIds: person.viewingAs ? [person.viewingAs] : (memberships.get(person.id) ?? ANYONE.groupIds),
});

/** Answers from memory, with no database query. */
export const asMember = async (ctx: Context, person: Person): Promise<Viewer> =>
  memberOf(await currentMemberships(ctx), person);

/** The user ids of these groups' members. */
export async function usersInGroups(db: Db, groupIds: readonly string[]): Promise<string[]> {
  return [...new Set((await membersOfGroups(db, [...groupIds])).flatMap(({ userId }) => userId ?? []))];
}

/** The user ids of everyone who sees what is for these groups. */
export async function admittedUsers(db: Db, groupIds: readonly string[]): Promise<string[]> {
  return [...new Set([...(await usersInGroups(db, groupIds)), ...(await selectOrganiserIds(db))])];
}

/** A collection whose rows have `groupIds`. `load` gives every row, and each device gets those for its person. */
export const byGroups = <Row extends { groupIds?: string[] }>(
  load: (ctx: Context, ids: string[] | null) => Promise<Row[]>,
): CollectionSource<Context, Row> => ({
  load: async (ctx, ids) => (await load(ctx, ids)).filter(({ groupIds }) => !audienceOfGroups(groupIds)),
  restricted: {
    viewer: asMember,
    load: async (ctx, ids) =>
      (await load(ctx, ids)).flatMap((row) => {
        const audience = audienceOfGroups(row.groupIds);
        return audience ? { row, audience } : [];
      }),
  },
});
