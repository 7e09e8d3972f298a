import type { Group, GroupInput } from '@core/types/api/groups';
import type { Edit } from '@core/types/edit-base';
import { conflict, invalid, notFound } from '@core/types/errors';
import { GROUP_COLOURS } from '@core/types/limits/groups';
import { phrase } from '@core/types/messages/phrase';
import { requireOwnGroupName, requireRoomForGroups } from '../../guards/group-names';
import { requireUnchanged } from '../../guards/unchanged';
import { newId } from '../../lib/crypto/ids';
import type { Context } from '../../lib/runtime/context';
import { type Claim, unclaimed } from '../../lib/sends/send-once';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import { idsOf } from '../../utils/collections/patches';
import { toBit } from '../../utils/db/bits';
import { groupKey } from '../../utils/groups/group-names';
import { recordAction } from '../audit/audit.service';
import { useOfGroup } from './groups.extension-points';
import {
  deleteGroupRow,
  type GroupRow,
  insertGroups,
  selectGroupRows,
  selectGroups,
  updateGroup,
} from './groups.queries';
import { changeMembers, lockGroups, membersOfGroups } from './members.service';

export { selectBadges as badgesOf } from './groups.queries';

export async function listGroups(db: Db, member?: string): Promise<Group[]> {
  return (await selectGroups(db, { member })).sort((a, b) => a.name.localeCompare(b.name));
}

export async function getGroup(db: Db, id: string): Promise<Group> {
  const [group] = await selectGroups(db, { id });
  if (!group) throw notFound('group');
  return group;
}

/** Every group's id, by the `groupKey` of its name. */
export async function groupIdsByKey(db: Db): Promise<Map<string, string>> {
  return new Map((await selectGroupRows(db)).map(({ id, name }) => [groupKey(name), id]));
}

/** Call it in a write that stores group ids. It refuses an unknown one, and none is deleted before the commit. */
export async function requireGroups(tx: Tx, ids: readonly string[] = [], field = 'groupIds'): Promise<void> {
  if (ids.length === 0) return;
  await lockGroups(tx);
  const known = new Set(idsOf(await selectGroupRows(tx)));
  if (!ids.every((id) => known.has(id))) throw invalid(phrase('groupRefusal.unknown'), field);
}

const newRow = (id: string, { name, colour, badge = false }: GroupInput, place: number): GroupRow => ({
  id,
  name,
  colour: colour ?? GROUP_COLOURS[place % GROUP_COLOURS.length] ?? GROUP_COLOURS[0],
  badge: toBit(badge),
});

/** The id for each of `names`, which must be valid as a `groupInput`. Missing groups are made, and are no badge. */
export async function findOrCreateGroups(tx: Tx, names: string[]): Promise<Map<string, string>> {
  const found = new Map<string, string>();
  if (names.length === 0) return found;
  await lockGroups(tx);
  const known = await groupIdsByKey(tx);
  const rows: GroupRow[] = [];
  for (const name of new Set(names)) {
    const key = groupKey(name);
    const id = known.get(key) ?? newId();
    if (!known.has(key)) rows.push(newRow(id, { name }, known.size));
    known.set(key, id);
    found.set(name, id);
  }
  requireRoomForGroups(known.size);
  await insertGroups(tx, rows);
  return found;
}

export function createGroup(ctx: Context, input: GroupInput, claim: Claim = unclaimed): Promise<Group> {
  return ctx.write(async (tx) => {
    await lockGroups(tx);
    const others = await selectGroupRows(tx);
    const row = newRow(await claim(tx), input, others.length);
    requireOwnGroupName(row, others);
    requireRoomForGroups(others.length + 1);
    await insertGroups(tx, [row]);
    return getGroup(tx, row.id);
  });
}

export function editGroup(
  ctx: Context,
  id: string,
  { base, ...patch }: Edit<Partial<GroupInput>>,
): Promise<Group> {
  return ctx.write(async (tx) => {
    await lockGroups(tx);
    const before = await getGroup(tx, id);
    requireUnchanged(before, patch, base);
    const row = newRow(id, { ...before, ...patch }, 0);
    requireOwnGroupName(row, await selectGroupRows(tx));
    await updateGroup(tx, row);
    return getGroup(tx, id);
  });
}

export function deleteGroup(ctx: Context, actor: Actor, id: string): Promise<void> {
  return ctx.write(async (tx) => {
    await lockGroups(tx);
    const { name } = await getGroup(tx, id);
    for (const findUse of useOfGroup.handlers(ctx)) {
      const use = await findUse(tx, id);
      if (use) throw conflict('group_in_use', use);
    }
    await changeMembers(ctx, tx, { remove: await membersOfGroups(tx, [id]) });
    await deleteGroupRow(tx, id);
    await recordAction(ctx, tx, actor, 'group.deleted', phrase('groupLog.deleted', { name }));
  });
}
