import type { GroupMember } from '@core/types/api/groups';
import { notFound } from '@core/types/errors';
import { email as emailField } from '@core/types/fields';
import { GROUP_LIMITS } from '@core/types/limits/groups';
import { phrase } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import type { Membership } from '../../types/groups';
import { recordAction } from '../audit/audit.service';
import { getGroup } from './groups.service';
import { selectGroupRows } from './groups.queries';
import { selectMemberPage } from './members.queries';
import { changeMembers, groupsOfUsers, lockGroups, registrationIdsOf } from './members.service';

export async function listMembers(
  db: Db,
  groupId: string,
  query: { q?: string; after?: string },
): Promise<{ items: GroupMember[]; next: string | null }> {
  await getGroup(db, groupId);
  const size = GROUP_LIMITS.membersPage;
  const rows = await selectMemberPage(db, groupId, { ...query, limit: size + 1 });
  const items = rows.slice(0, size);
  return { items, next: rows.length > size ? (items.at(-1)?.email ?? null) : null };
}

/** An organiser's change to one group, by address. It is logged, since it gives or takes access. */
export function editMembers(
  ctx: Context,
  actor: Actor,
  groupId: string,
  { add = [], remove = [] }: { add?: string[]; remove?: string[] },
): Promise<{ added: number; removed: number; unknown: string[] }> {
  return ctx.write(async (tx) => {
    await lockGroups(tx);
    const { name } = await getGroup(tx, groupId);
    const named = [...new Set([...add, ...remove])];
    const ids = await registrationIdsOf(tx, named);
    const memberships = (emails: string[]): Membership[] =>
      emails.flatMap((email) => ids.get(email) ?? []).map((registrationId) => ({ groupId, registrationId }));
    const changes = await changeMembers(ctx, tx, { add: memberships(add), remove: memberships(remove) });
    const [added, removed] = [changes.added.length, changes.removed.length];
    if (added + removed > 0) {
      const email = named.length === 1 ? named[0] : undefined;
      const detail = email
        ? phrase(added > 0 ? 'groupLog.joined' : 'groupLog.left', { email, name })
        : phrase('groupLog.changed', { name, added, removed });
      await recordAction(ctx, tx, actor, 'group.members', detail);
    }
    return { added, removed, unknown: named.filter((email) => !ids.has(email)) };
  });
}

export async function setMember(
  ctx: Context,
  actor: Actor,
  params: { id: string; email: string },
  action: 'add' | 'remove',
): Promise<void> {
  const email = emailField.safeParse(params.email).data;
  if (!email) throw notFound('person');
  const { unknown } = await editMembers(ctx, actor, params.id, { [action]: [email] });
  if (unknown.length > 0 && action === 'add') throw notFound('person');
}

export async function exportGroups(ctx: Context, userId: string): Promise<{ groups: { name: string }[] }> {
  const own = (await groupsOfUsers(ctx.db, [userId])).get(userId) ?? [];
  const groups = await selectGroupRows(ctx.db);
  return { groups: groups.filter(({ id }) => own.includes(id)).map(({ name }) => ({ name })) };
}
