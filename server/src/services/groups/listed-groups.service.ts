import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import type { Membership } from '../../types/groups';
import { findOrCreateGroups } from './groups.service';
import { selectListedMemberships } from './members.queries';
import { changeMembers, lockGroups, registrationIdsOf } from './members.service';

const keyOf = ({ groupId, registrationId }: Membership): string => `${groupId} ${registrationId}`;

/**
 * Puts each address into the groups that a participant list names for it, and makes those that are missing.
 * It leaves the other groups that a list gave it.
 */
export async function joinListedGroups(ctx: Context, tx: Tx, names: Map<string, string[]>): Promise<void> {
  await lockGroups(tx);
  const groupIds = await findOrCreateGroups(tx, [...new Set([...names.values()].flat())]);
  const registrationIds = await registrationIdsOf(tx, [...names.keys()]);
  const add = [...registrationIds].flatMap(([email, registrationId]) =>
    [...new Set(names.get(email)?.flatMap((name) => groupIds.get(name) ?? []))].map((groupId) => ({
      groupId,
      registrationId,
      listed: true,
    })),
  );
  const named = new Set(add.map(keyOf));
  const given = await selectListedMemberships(tx, [...registrationIds.values()]);
  await changeMembers(ctx, tx, { add, remove: given.filter((row) => !named.has(keyOf(row))) });
}
