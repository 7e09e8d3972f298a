import { takeLock } from '../../lib/db/meta';
import { IDS_PER_SIGNAL, topic } from '../../lib/realtime/bus';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import type { Membership, MembershipChanges, NewMembership } from '../../types/groups';
import { chunks } from '../../utils/collections/chunks';
import { refreshSpread } from '../sync/changes.service';
import { hasGroups } from './groups.queries';
import { groupsChanged } from './groups.extension-points';
import {
  deleteMemberships,
  insertMemberships,
  markUnlisted,
  selectMembershipsOf,
  selectUserIds,
} from './members.queries';

export {
  selectGroupsOfPeople as groupsOfPeople,
  selectGroupsOfUsers as groupsOfUsers,
  selectMembers as membersOfGroups,
  selectRegistrationIds as registrationIdsOf,
  selectUserIds as userIdsOf,
} from './members.queries';

/** The ids of users who joined or left a group. */
export const membersChanged = topic<string[]>('members-changed');
/** The ids of users whose apps should refresh every list. */
const refreshWanted = topic<string[]>('refresh-wanted');

/** Up to this many people refresh at once. More are spread, since they may be a part of thousands. */
const FEW = 20;

/** Every write to groups, their members or an audience takes this lock. */
export const lockGroups = (tx: Tx): Promise<void> => takeLock(tx, 'groups');

/** Has these people's apps on this node refresh every list. */
export function askToRefresh(ctx: Context, userIds: string[]): void {
  const spreadMs = userIds.length <= FEW ? 0 : refreshSpread(ctx);
  for (const socket of userIds.flatMap((id) => ctx.realtime.localSocketsOf(id)))
    socket.emit('view:changed', { spreadMs });
}

/** The same on every node, after the commit. */
export async function refreshDevices(ctx: Context, tx: Tx, userIds: string[]): Promise<void> {
  for (const ids of chunks(userIds, IDS_PER_SIGNAL)) await ctx.bus.publish(tx, refreshWanted, ids);
}

export function announceMemberChanges(ctx: Context): void {
  for (const signal of [membersChanged, refreshWanted]) ctx.bus.on(signal, (ids) => askToRefresh(ctx, ids));
}

async function announce(ctx: Context, tx: Tx, changes: MembershipChanges): Promise<void> {
  const people = [...changes.added, ...changes.removed].map(({ registrationId }) => registrationId);
  if (people.length === 0) return;
  for (const ids of chunks([...(await selectUserIds(tx, people)).values()], IDS_PER_SIGNAL))
    await ctx.bus.publish(tx, membersChanged, ids);
  for (const handle of groupsChanged.handlers(ctx)) await handle(ctx, tx, changes);
}

/** The one way in which people join and leave groups. Gives what really changed. */
export async function changeMembers(
  ctx: Context,
  tx: Tx,
  { add = [], remove = [] }: { add?: NewMembership[]; remove?: Membership[] },
): Promise<MembershipChanges> {
  if (add.length + remove.length > 0) await lockGroups(tx);
  await markUnlisted(
    tx,
    add.filter(({ listed }) => !listed),
  );
  const changes = { removed: await deleteMemberships(tx, remove), added: await insertMemberships(tx, add) };
  await announce(ctx, tx, changes);
  return changes;
}

/** A new account joins the groups of its registration. The lock keeps it from missing one that is being given. */
export async function welcomeMember(ctx: Context, tx: Tx, { email }: { email: string }): Promise<void> {
  if (!(await hasGroups(tx))) return;
  await lockGroups(tx);
  await announce(ctx, tx, { added: await selectMembershipsOf(tx, email), removed: [] });
}
