import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import { findOrCreateGroups } from './groups.service';
import { changeMembers, registrationIdsOf } from './members.service';

/** Puts each address into the groups that a participant list names for it, and makes those that are missing. */
export async function joinListedGroups(ctx: Context, tx: Tx, names: Map<string, string[]>): Promise<void> {
  const groupIds = await findOrCreateGroups(tx, [...new Set([...names.values()].flat())]);
  const registrationIds = await registrationIdsOf(tx, [...names.keys()]);
  const add = [...registrationIds].flatMap(([email, registrationId]) =>
    [...new Set(names.get(email)?.flatMap((name) => groupIds.get(name) ?? []))].map((groupId) => ({
      groupId,
      registrationId,
    })),
  );
  await changeMembers(ctx, tx, { add });
}
