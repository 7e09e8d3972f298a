import { takeLock } from '../../lib/db/meta';
import { IDS_PER_SIGNAL, topic } from '../../lib/realtime/bus';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import type { Membership, MembershipChanges } from '../../types/groups';
import { chunks } from '../../utils/collections/chunks';
import { groupsChanged } from './groups.extension-points';
import { deleteMemberships, insertMemberships } from './members.queries';

export {
  selectGroupsOfPeople as groupsOfPeople,
  selectGroupsOfUsers as groupsOfUsers,
  selectMembers as membersOfGroups,
  selectRegistrationIds as registrationIdsOf,
} from './members.queries';

/** The ids of registrations that joined or left a group. */
export const membersChanged = topic<string[]>('members-changed');

/** A registration id is half as long again as other ids. */
const REGISTRATIONS_PER_SIGNAL = IDS_PER_SIGNAL / 2;

/** Every write to groups, their members or an audience takes this lock. */
export const lockGroups = (tx: Tx): Promise<void> => takeLock(tx, 'groups');

/** The one way in which people join and leave groups. Gives what really changed. */
export async function changeMembers(
  ctx: Context,
  tx: Tx,
  { add = [], remove = [] }: { add?: Membership[]; remove?: Membership[] },
): Promise<MembershipChanges> {
  if (add.length + remove.length > 0) await lockGroups(tx);
  const changes = { removed: await deleteMemberships(tx, remove), added: await insertMemberships(tx, add) };
  const people = new Set([...changes.added, ...changes.removed].map(({ registrationId }) => registrationId));
  if (people.size === 0) return changes;
  for (const ids of chunks([...people], REGISTRATIONS_PER_SIGNAL))
    await ctx.bus.publish(tx, membersChanged, ids);
  for (const handle of groupsChanged.handlers(ctx)) await handle(ctx, tx, changes);
  return changes;
}
